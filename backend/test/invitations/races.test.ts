import { api } from '@school-family/contract';
import { describe, expect, it } from 'vitest';
import { useWorld } from '../support/world.ts';
import { manyAccounts, people, row, school } from './school.ts';

const world = useWorld(manyAccounts);
const statuses = (replies: { status: number }[]) => replies.map(({ status }) => status).sort();

/** Starts the requests while the class is locked, so that all have passed their guards before any can go on. */
async function atOnce(classId: string, order: number, ...requests: (() => Promise<{ status: number }>)[]) {
  const holder = await world.ctx.pool.connect();
  await holder.query('SELECT pg_advisory_lock(hashtextextended($1, 0))', [classId]);
  const replies: Promise<{ status: number }>[] = [];
  const waiting = async () => {
    const { rows } = await holder.query(
      `SELECT count(*)::int FROM pg_locks WHERE locktype = 'advisory' AND NOT granted
       AND database = (SELECT oid FROM pg_database WHERE datname = current_database())`,
    );
    return rows[0].count;
  };
  for (const [started, request] of (order > 0 ? requests : requests.toReversed()).entries()) {
    replies[requests.indexOf(request)] = request();
    await expect.poll(waiting).toBe(started + 1);
  }
  await holder.query('SELECT pg_advisory_unlock_all()');
  holder.release();
  return Promise.all(replies);
}

describe.each([1, -1])('at once (order %i)', (order) => {
  it('Join and revoke end as a member with a joined invitation, or as neither', async () => {
    const { teacher, classId, inviteOne, answer, on, invitations } = await school(world);
    const [parent] = await people(world, 1);
    const { id } = await inviteOne('김민준', parent);
    const [joining, revoking] = await atOnce(
      classId,
      order,
      () => answer(parent, id, '김민준'),
      () => teacher.attempt(api.revokeInvitation, on(id)),
    );
    const ending = [
      joining.status,
      revoking.status,
      (await invitations())[0].state,
      (await parent.call(api.listClasses)).length,
    ];
    expect(ending).toEqual(order > 0 ? [201, 409, 'joined', 1] : [409, 200, 'revoked', 0]);
  });

  it('two joins make one member and one child, and cost a sibling no miss', async () => {
    const { classId, invite, answer, childIdsOf, teacher, invitations } = await school(world);
    const [parent] = await people(world, 1);
    const [{ invitation }] = await invite(row('김민준', parent), row('김서준', parent));
    const replies = await atOnce(
      classId,
      order,
      () => answer(parent, invitation!.id, '김민준'),
      () => answer(parent, invitation!.id, '민준'),
    );
    expect(statuses(replies)).toEqual([201, 409]);
    expect([await childIdsOf(parent), await childIdsOf(teacher)]).toMatchObject([
      { length: 1 },
      { length: 2 },
    ]);
    expect(await invitations()).toMatchObject([{ misses: 0 }, { misses: 0 }]);
  });

  it('two guardians get one child', async () => {
    const { classId, invite, answer, childIdsOf, teacher } = await school(world);
    const guardians = await people(world, 2);
    const sent = await invite(row('김민준', ...guardians));
    const joins = guardians.map(
      (guardian, index) => () => answer(guardian, sent[index].invitation!.id, '민준'),
    );
    expect(statuses(await atOnce(classId, order, ...joins))).toEqual([201, 201]);
    for (const person of [teacher, ...guardians])
      expect(await childIdsOf(person)).toEqual([sent[0].invitation!.familyId]);
  });

  it('of two last teachers who leave, or remove each other, one stays', async () => {
    for (const [target, refused] of [
      [0, 409],
      [1, 404],
    ]) {
      const { teacher, classId, leaving } = await school(world);
      const teachers = [teacher, await world.addTeacher(classId)];
      const places = await Promise.all(teachers.map(leaving));
      const requests = teachers.map(
        (one, index) => () => one.attempt(api.removeMembership, places[index ^ target]),
      );
      expect(statuses(await atOnce(classId, order, ...requests))).toEqual([200, refused]);
      const classes = await Promise.all(teachers.map((one) => one.call(api.listClasses)));
      expect(classes.flat()).toMatchObject([{ role: 'teacher', archived: false }]);
    }
  });

  it("a guardian's Join and the child's removal leave nobody in the class", async () => {
    const { teacher, classId, params, invite, join, answer, childIdsOf } = await school(world);
    const [mother, father] = await people(world, 2);
    const [, { invitation }] = await invite(row('김민준', mother, father));
    await join(mother, '민준');
    const removal = { params: { ...params, childId: invitation!.familyId } };
    await atOnce(
      classId,
      order,
      () => answer(father, invitation!.id, '민준'),
      () => teacher.attempt(api.removeChild, removal),
    );
    expect([await childIdsOf(teacher), await father.call(api.listClasses)]).toEqual([[], []]);
  });

  it('one list sent twice invites once', async () => {
    const { teacher, classId, params, invitations } = await school(world);
    const request = { params, body: { rows: [row('김민준', world.newPhone())] } };
    await atOnce(classId, order, ...[1, 2].map(() => () => teacher.attempt(api.createInvitations, request)));
    expect(await invitations()).toHaveLength(1);
  });
});
