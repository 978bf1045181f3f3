import { api, expandShortPath } from '@school-family/contract';
import { describe, expect, it } from 'vitest';
import { DAY, MINUTE } from '../../src/lib/clock.ts';
import { seoulDate } from '../../src/lib/seoul.ts';
import { useWorld } from '../support/world.ts';
import { ask, homeMessage, inboxKinds, later, medication } from './support.ts';

const world = useWorld({ env: { REQUESTS_PER_PARENT_PER_DAY: '8' } });

async function family() {
  const room = await world.classroom('Minjun', 'Seoa');
  const { classId, params, teacher, parents, childIds } = room;
  const [parent, otherParent] = parents;
  const [childId] = childIds;
  return {
    ...room,
    parent,
    otherParent,
    childId,
    send: (body?: object) => ask(parent, classId, childId, body),
    attempt: (body: object, headers?) =>
      parent.attempt(api.createRequest, { params, body: { ...medication, childId, ...body }, headers }),
    move: (id: string, state, by = teacher) =>
      by.attempt(api.moveRequest, { params: { id }, body: { state } }),
    seenBy: async (person, query = {}) =>
      (await person.call(api.listRequests, { params, query })).data.map(({ id }) => id),
  };
}

describe('sending', () => {
  it('stores a medication request, with its times as HH:mm in order', async () => {
    const { send, parent, childId } = await family();
    expect(await send({ ...medication, times: ['오후 1시', '0900', '', '9:00'] })).toMatchObject({
      ...medication,
      times: ['09:00', '13:00'],
      childId,
      childName: 'Minjun',
      parentId: parent.id,
      state: 'sent',
      acknowledgedAt: null,
    });
  });

  it.each([
    [{ consent: false }, { consent: 'consent_needed' }],
    [{ consent: undefined }, { consent: 'consent_needed' }],
    [{ medicineName: ' ' }, { medicineName: 'required' }],
    [{ dose: undefined }, { dose: 'required' }],
    [{ times: [] }, { times: 'required' }],
    [{ times: [''] }, { times: 'required' }],
    [{ times: ['9:00', '25:00'] }, { 'times.1': 'not_a_time' }],
    [{ times: ['1:00'] }, { 'times.0': 'am_or_pm' }],
    [{ date: '2020-03-02' }, { date: 'date_past' }],
    [{ date: '2099-02-30' }, { date: 'invalid' }],
    [{ type: 'home', medicineName: '', dose: null, times: [], notes: '' }, { notes: 'required' }],
    [{ type: 'home', dose: null, times: null }, { medicineName: 'invalid' }],
  ])('refuses %j', async (change, fields) => {
    const { attempt, teacher } = await family();
    const { status, error } = await attempt(change);
    expect([status, error.fields]).toEqual([400, fields]);
    expect(await inboxKinds(teacher)).toEqual([]);
  });

  it('dates it by the day in Seoul, which before nine is not the day in UTC', async () => {
    await world.advanceToSeoulTime('07:30');
    const { send } = await family();
    const tomorrowInUtc = new Date(world.ctx.clock.now().getTime() + DAY).toISOString().slice(0, 10);
    expect((await send()).date).toBe(tomorrowInUtc);
    const nextWeek = seoulDate(new Date(world.ctx.clock.now().getTime() + 7 * DAY));
    expect((await send({ ...medication, date: nextWeek })).date).toBe(nextWeek);
  });

  it('makes one request of a double tap', async () => {
    const { attempt, teacher } = await family();
    const replies = await Promise.all([1, 2, 3].map(() => attempt({}, { 'Idempotency-Key': 'tap' })));
    expect(new Set(replies.map(({ data }) => data.id)).size).toBe(1);
    expect(await inboxKinds(teacher)).toEqual(['medication_request']);
  });

  it("refuses more than a day's allowance", async () => {
    const { send, attempt } = await family();
    for (let sent = 0; sent < 8; sent++) await send();
    expect(await attempt({})).toMatchObject({ status: 429, error: { code: 'rate_limited' } });
  });

  it('takes none in an archived class, where an open one can still be closed', async () => {
    const { send, attempt, move, classId } = await family();
    const { id } = await send();
    await world.ctx.prisma.class.update({ where: { id: classId }, data: { archived: true } });
    expect((await attempt({})).error.code).toBe('class_archived');
    expect((await move(id, 'acknowledged')).status).toBe(200);
  });
});

describe('who sees it', () => {
  it("shares medication with the child's other guardian, and a home message with teachers only", async () => {
    const { send, seenBy, teacher, parent, otherParent, classId, childId } = await family();
    const spouse = await world.signIn('Spouse');
    await world.enrol(classId, spouse, { id: childId });
    const sockets = await Promise.all([spouse.connect(), otherParent.connect()]);
    const [dose, message] = [await send(), await send(homeMessage)];

    expect(await seenBy(teacher)).toEqual([dose.id, message.id]);
    expect(await seenBy(parent)).toEqual([dose.id, message.id]);
    expect(await seenBy(spouse)).toEqual([dose.id]);
    expect(await seenBy(otherParent)).toEqual([]);
    expect((await spouse.attempt(api.getRequest, { params: { id: message.id } })).status).toBe(404);
    expect((await spouse.attempt(api.withdrawRequest, { params: { id: dose.id } })).status).toBe(403);
    expect(await world.received(spouse, sockets[0])).toEqual([
      { type: 'request_updated', classId, targetId: dose.id },
    ]);
    expect(await world.received(otherParent, sockets[1])).toEqual([]);
  });

  it("hides it once its sender asks for deletion, and a teacher's name once they do", async () => {
    const { send, move, seenBy, teacher, parent, classId } = await family();
    const colleague = await world.addTeacher(classId);
    const { id } = await send();
    await move(id, 'acknowledged', colleague);
    await colleague.call(api.deleteMe);
    expect((await parent.call(api.getRequest, { params: { id } })).acknowledgedByName).toBeNull();
    await parent.call(api.deleteMe);
    expect(await seenBy(teacher)).toEqual([]);
  });

  it('keeps its details out of pushes, the inbox, texts, logs, jobs and stored replies', async () => {
    await world.advanceToSeoulTime('10:00');
    const { attempt, teacher, classId } = await family();
    const socket = await teacher.connect();
    const { data } = await attempt({}, { 'Idempotency-Key': 'once' });
    const messages = await world.received(teacher, socket);
    expect(messages).toEqual([
      { type: 'request_updated', classId, targetId: data.id },
      { type: 'push', kind: 'medication_request', targetId: data.id },
    ]);
    await later(world, 6 * MINUTE);
    const link = new URL(/http\S+/.exec(world.textsTo(teacher.phone).at(-1)!)![0]);
    expect(expandShortPath(link.pathname)).toBe(`/requests/${data.id}`);
    const traces = [
      await teacher.call(api.listNotifications),
      world.texts,
      world.logLines,
      (await world.ctx.pool.query('SELECT data, output FROM pgboss.job')).rows,
      await world.ctx.prisma.storedReply.findMany(),
    ];
    expect(JSON.stringify(traces)).not.toMatch(/Amoxicillin|7\.5 ml|Ear infection|Minjun/);
  });
});

describe('moving it', () => {
  it('goes forwards one step at a time, records who and when, and tells the family', async () => {
    const { send, move, parent, classId } = await family();
    const colleague = await world.addTeacher(classId, 'Ms Lee');
    const { id } = await send();
    const socket = await parent.connect();

    expect((await move(id, 'completed')).error.code).toBe('wrong_request_state');
    expect((await move(id, 'acknowledged')).data).toMatchObject({ state: 'acknowledged', completedAt: null });
    expect(await world.received(parent, socket)).toEqual([
      { type: 'request_updated', classId, targetId: id },
      { type: 'push', kind: 'request_updated', targetId: id },
    ]);
    expect((await move(id, 'sent')).status).toBe(409);
    await move(id, 'completed', colleague);
    expect((await move(id, 'acknowledged')).status).toBe(409);
    expect(await parent.call(api.getRequest, { params: { id } })).toMatchObject({
      state: 'completed',
      acknowledgedByName: 'Teacher',
      acknowledgedAt: expect.any(String),
      completedByName: 'Ms Lee',
      completedAt: expect.any(String),
    });
  });

  it("accepts a teacher's own retry, but lets only one of two teachers complete it", async () => {
    const { send, move, teacher, parent, classId } = await family();
    const colleague = await world.addTeacher(classId);
    const { id } = await send();
    const statuses = async (state, teachers) =>
      (await Promise.all(teachers.map((by) => move(id, state, by)))).map(({ status }) => status).sort();
    expect(await statuses('acknowledged', [teacher, teacher])).toEqual([200, 200]);
    expect(await statuses('completed', [teacher, colleague])).toEqual([200, 409]);
    expect(await inboxKinds(parent)).toEqual(['request_completed', 'request_updated']);
  });

  it("lists withdrawals to confirm, today's doses by time and other open ones first, and pages through that order", async () => {
    await world.advanceToSeoulTime('08:00');
    const { send, move, seenBy, teacher, parent, params } = await family();
    const sent = async (body: object, ...states: string[]) => {
      await world.advance(1000);
      const { id } = await send(body);
      for (const state of states) await move(id, state);
      return id;
    };
    const yesterdays = await sent(medication, 'acknowledged');
    const given = await sent(medication, 'acknowledged', 'completed');
    const answered = await sent(homeMessage, 'acknowledged');
    await world.advance(DAY);
    const inDays = (days: number) => seoulDate(new Date(world.ctx.clock.now().getTime() + days * DAY));
    const withdrawn = await sent(medication, 'acknowledged');
    await parent.call(api.withdrawRequest, { params: { id: withdrawn } });
    const atTen = await sent({ ...medication, times: ['10:00'] }, 'acknowledged');
    const asNeeded = await sent({ ...medication, times: ['필요시'] });
    const atThree = await sent({ ...medication, times: ['15:00'] });
    const afterLunch = await sent({ ...medication, times: ['점심 식후'] });
    const message = await sent(homeMessage);
    const tomorrows = await sent({ ...medication, date: inDays(1) });
    const nextWeeks = await sent({ ...medication, date: inDays(7) });
    const todays = [atTen, afterLunch, atThree, asNeeded];
    const order = [withdrawn, ...todays, message, tomorrows, nextWeeks, yesterdays, answered, given];

    for (const viewer of [teacher, parent]) {
      expect(await seenBy(viewer, { withdrawn: 'include' })).toEqual(order);
      const paged: string[] = [];
      let cursor: string | null | undefined;
      while (cursor !== null) {
        const query = { limit: 2, cursor, withdrawn: 'include' };
        const page = await viewer.call(api.listRequests, { params, query });
        paged.push(...page.data.map(({ id }) => id));
        cursor = page.nextCursor;
      }
      expect(paged).toEqual(order);
    }
  });

  it('answers a home message in a line, which only its sender reads', async () => {
    const { send, move, teacher, parent, classId } = await family();
    const [colleague, { id }] = [await world.addTeacher(classId), await send(homeMessage)];
    const answer = (by, reply: string, on = id) =>
      by.attempt(api.moveRequest, { params: { id: on }, body: { state: 'acknowledged', reply } });
    await move(id, 'acknowledged', colleague);
    expect((await answer(teacher, ' See you\nat four ')).status).toBe(200);
    expect((await answer(colleague, 'At five')).error.code).toBe('wrong_request_state');
    expect(await parent.call(api.getRequest, { params: { id } })).toMatchObject({
      reply: 'See you at four',
      acknowledgedByName: 'Teacher',
    });
    expect((await answer(teacher, 'Fine', (await send()).id)).error.fields).toEqual({ reply: 'invalid' });
  });

  it('clears the inbox row of whoever opens it, without acknowledging it', async () => {
    const { send, teacher } = await family();
    const params = { id: (await send()).id };
    await teacher.call(api.markRequestRead, { params });
    expect(await teacher.call(api.countUnreadNotifications)).toEqual({ count: 0 });
    expect((await teacher.call(api.getRequest, { params })).state).toBe('sent');
  });
});

describe('withdrawing it', () => {
  it('alerts the teachers once, and nobody can act on it afterwards', async () => {
    const { send, move, seenBy, teacher, parent } = await family();
    const { id } = await send();
    await move(id, 'acknowledged');
    const socket = await teacher.connect();
    await parent.call(api.withdrawRequest, { params: { id } });
    await parent.call(api.withdrawRequest, { params: { id } });

    const pushes = (await world.received(teacher, socket)).filter(({ type }) => type === 'push');
    expect(pushes).toEqual([{ type: 'push', kind: 'request_withdrawn', targetId: id }]);
    expect((await move(id, 'completed')).error.code).toBe('request_withdrawn');
    expect((await teacher.call(api.getRequest, { params: { id } })).withdrawnAt).not.toBeNull();
    expect(await seenBy(teacher)).toEqual([]);
    expect(await seenBy(teacher, { withdrawn: 'include' })).toEqual([id]);
  });

  it('is refused once it is completed, also in a race', async () => {
    const { send, move, parent } = await family();
    for (let round = 0; round < 5; round++) {
      const { id } = await send();
      await move(id, 'acknowledged');
      if (round === 0) await move(id, 'completed');
      const replies = await Promise.all([
        move(id, 'completed'),
        parent.attempt(api.withdrawRequest, { params: { id } }),
      ]);
      expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    }
  });
});
