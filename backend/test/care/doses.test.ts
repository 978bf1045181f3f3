import { api, seoulDate } from '@school-family/contract';
import { beforeEach, describe, expect, it } from 'vitest';
import { DAY } from '../../src/lib/clock.ts';
import type { Client } from '../support/client.ts';
import { useWorld } from '../support/world.ts';
import { ask, freshMorning, inboxKinds, later, medication } from './support.ts';

const world = useWorld();
beforeEach(() => freshMorning(world));

async function family() {
  const { teacher, parents, classId, childIds, params } = await world.classroom('Minjun');
  const [mother, father, childId] = [parents[0]!, await world.signIn('Father'), childIds[0]!];
  await world.enrol(classId, father, { id: childId });
  const move = (id: string, state) => teacher.attempt(api.moveRequest, { params: { id }, body: { state } });
  const send = (by: Client, changes = {}) => ask(by, classId, childId, { ...medication, ...changes });
  const textsBefore = world.texts.length;
  return {
    ...{ teacher, mother, father, classId, childId, params, move, send },
    listFor: async (viewer: Client) =>
      (await viewer.call(api.listRequests, { params, query: { withdrawn: 'include' } })).data,
    async accepted() {
      const { id } = await send(mother);
      await move(id, 'acknowledged');
      return id;
    },
    async texted() {
      await later(world);
      return world.texts
        .slice(textsBefore)
        .map(({ to }) => to)
        .sort();
    },
  };
}

it("refuses to complete a later day's dose until that day", async () => {
  const { mother, send, move } = await family();
  const { id } = await send(mother, { date: seoulDate(new Date(world.ctx.clock.now().getTime() + DAY)) });
  await move(id, 'acknowledged');
  expect(await move(id, 'completed')).toMatchObject({ status: 409, error: { code: 'dose_not_due' } });
  await world.advance(DAY);
  expect((await move(id, 'completed')).status).toBe(200);
});

it('warns of a past time and of a dose that is already asked for, and marks both cards until one goes', async () => {
  const { teacher, mother, father, childId, params, send, listFor } = await family();
  const first = await send(mother);
  const again = { medicineName: 'Ear syrup', times: ['9:00', '점심 식후'] };
  expect(
    await father.call(api.checkRequest, { params, body: { ...medication, ...again, childId } }),
  ).toMatchObject({
    pastTimes: ['09:00'],
    sameDoses: [{ id: first.id, parentName: 'Parent 1' }],
  });
  const neighbour = await world.signIn();
  await world.enrol(params.id, neighbour, 'Seoa');
  expect(
    (await neighbour.call(api.checkRequest, { params, body: { ...medication, childId } })).sameDoses,
  ).toEqual([]);

  const second = await send(father, again);
  const marks = async () => (await listFor(teacher)).map(({ sameDoses }) => sameDoses.map(({ id }) => id));
  expect(await marks()).toEqual([[first.id], [second.id]]);
  await father.call(api.withdrawRequest, { params: { id: second.id } });
  expect(await marks()).toEqual([[], []]);
});

it('takes back what a corrected form sent before, also when the two arrive in the wrong order', async () => {
  const { teacher, mother, classId, childId, params } = await family();
  const siblingId = await world.enrol(classId, mother, 'Minseo');
  const attempt = (id: string, revision: number) =>
    mother.attempt(api.createRequest, {
      params,
      body: { ...medication, childId: [childId, siblingId][revision]!, draft: { id, revision } },
    });
  const replies = [
    await attempt('a', 0),
    await attempt('a', 1),
    await attempt('b', 1),
    await attempt('b', 0),
  ];
  expect(replies.map(({ status }) => status)).toEqual([201, 201, 201, 409]);
  const { data } = await teacher.call(api.listRequests, { params });
  expect(data.map((request) => request.childId)).toEqual([siblingId, siblingId]);
});

describe('an acknowledged dose', () => {
  it('that is withdrawn is texted to the teacher, and counts as unread until they confirm it', async () => {
    const { teacher, mother, params, accepted, listFor, texted } = await family();
    const id = await accepted();
    await mother.call(api.withdrawRequest, { params: { id } });
    expect(await texted()).toEqual([teacher.phone]);
    expect(await listFor(teacher)).toMatchObject([{ id, group: 'unconfirmed' }]);
    expect((await teacher.call(api.getClass, { params })).unreadCount).toBe(1);

    await teacher.call(api.confirmWithdrawal, { params: { id } });
    expect(await listFor(mother)).toMatchObject([{ group: 'closed', confirmedByName: 'Teacher' }]);
    expect((await teacher.call(api.getClass, { params })).unreadCount).toBe(0);
  });

  it('is cancelled when its sender is removed, and so is one that nobody had acknowledged', async () => {
    const { teacher, mother, father, childId, params, send, move, accepted, listFor, texted } =
      await family();
    const id = await accepted();
    await send(mother, { medicineName: 'Eye drops' });
    await teacher.call(api.removeGuardian, { params: { ...params, childId, userId: mother.id } });
    expect(await listFor(teacher)).toMatchObject(
      Array(2).fill({ group: 'unconfirmed', cancelReason: 'sender_left' }),
    );
    expect((await move(id, 'completed')).status).toBe(409);
    expect(new Set(await texted())).toEqual(new Set([teacher.phone, father.phone]));
  });

  it("is cancelled with its sender's account, and says so with nothing of the sender", async () => {
    const { teacher, mother, father, childId, accepted, listFor, texted } = await family();
    const id = await accepted();
    await mother.call(api.deleteMe);
    expect(await texted()).toEqual([teacher.phone, father.phone]);
    for (const viewer of [teacher, father]) {
      const [list, inbox] = [await listFor(viewer), await viewer.call(api.listNotifications)];
      expect(list).toMatchObject([
        { id, childId, group: 'unconfirmed', cancelReason: 'data_deleted', times: [] },
      ]);
      expect(inbox.data).toContainEqual(expect.objectContaining({ kind: 'request_cancelled', targetId: id }));
      expect(JSON.stringify([list, inbox])).not.toMatch(
        new RegExp(`${mother.id}|Parent 1|Amoxicillin|7\\.5 ml|Ear`),
      );
    }
  });

  it('still warns the teacher once its child is erased, even if it had been withdrawn before', async () => {
    const { teacher, mother, father, childId, accepted, listFor } = await family();
    const id = await accepted();
    await mother.call(api.withdrawRequest, { params: { id } });
    for (const guardian of [father, mother])
      await guardian.call(api.deleteChildData, { params: { childId } });
    await world.drainJobs();
    expect(await listFor(teacher)).toMatchObject([
      { id, group: 'unconfirmed', childId: null, childName: null, parentId: null, medicineName: null },
    ]);
  });

  it.each(['deletes their account', 'leaves the archived class'])(
    'is closed when the last teacher %s',
    async (how) => {
      const { teacher, mother, father, params, accepted, listFor, texted } = await family();
      const id = await accepted();
      const socket = await mother.connect();
      if (how.startsWith('deletes')) await teacher.call(api.deleteMe);
      else {
        const { membershipId } = await teacher.call(api.archiveClass, { params });
        await teacher.call(api.removeMembership, { params: { ...params, membershipId } });
      }
      expect(await listFor(mother)).toMatchObject([{ id, group: 'closed', cancelReason: 'no_teacher' }]);
      expect(await world.received(mother, socket)).toContainEqual({
        type: 'push',
        kind: 'request_cancelled',
        targetId: id,
      });
      expect(await inboxKinds(father)).toContain('request_cancelled');
      expect(await texted()).toEqual([mother.phone, father.phone]);
    },
  );
});
