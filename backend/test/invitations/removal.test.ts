import { api } from '@school-family/contract';
import { describe, expect, it } from 'vitest';
import type { JournalEntry } from '../../src/gateways/journal/journal.gateway.ts';
import { transact } from '../../src/services/change.ts';
import { revokeInvitation } from '../../src/services/invitations/revoke.ts';
import {
  archiveClass,
  removeChild,
  removeMember,
  unlinkGuardian,
} from '../../src/services/roster/removal.ts';
import { download, upload } from '../support/media.ts';
import { useWorld } from '../support/world.ts';
import { manyAccounts, outcomes, people, refusal, row, school } from './school.ts';

const journal: JournalEntry[] = [];
const world = useWorld({
  ...manyAccounts,
  journal: { append: async (entries) => void journal.push(...entries) },
});

describe('removing a guardian', () => {
  it('cuts off posts, media links, inbox rows and sockets at once, and leaves the other guardian be', async () => {
    const { teacher, classId, params, enrol, post, leaving } = await school(world);
    const [removed, staying] = await people(world, 2);
    await enrol('김민준', removed, staying);
    const { id } = await post({ mediaIds: [(await upload(teacher)).id] });
    const [{ url }] = (await removed.call(api.getPost, { params: { id } })).media;
    expect((await download(world, url)).status).toBe(200);
    const connection = await removed.connect();

    await teacher.call(api.removeMembership, await leaving(removed));
    await post();
    expect((await removed.attempt(api.getPost, { params: { id } })).status).toBe(404);
    expect((await download(world, url)).status).toBe(404);
    expect((await removed.call(api.listNotifications)).data).toEqual([]);
    expect(await world.received(removed, connection)).toEqual([
      { type: 'class_updated', classId, targetId: classId },
    ]);
    expect((await staying.call(api.listPosts, { params })).data).toHaveLength(2);
  });

  it('deletes their inbox rows of that class, but none from after they join again', async () => {
    const [here, elsewhere] = [await school(world), await school(world)];
    const [removed, staying] = await people(world, 2);
    await here.enrol('김민준', removed, staying);
    await elsewhere.enrol('김서준', removed);
    const [before, other] = [await here.post(), await elsewhere.post()];

    await here.teacher.call(api.removeMembership, await here.leaving(removed));
    await here.send({ rows: [row('김민준', removed, staying)], overrideRemoved: [removed.phone] });
    await here.join(removed, '민준');
    const after = await here.post();
    await world.drainJobs();

    const postsInInbox = async ({ id: userId }) => {
      const rows = await world.ctx.prisma.notification.findMany({ where: { userId, postId: { not: null } } });
      return new Set(rows.map(({ postId }) => postId));
    };
    expect(await postsInInbox(removed)).toEqual(new Set([other.id, after.id]));
    expect(await postsInInbox(staying)).toEqual(new Set([before.id, after.id]));
  });

  it("closes a sibling's invitation, and later lists skip them until the teacher overrides it", async () => {
    const { teacher, params, enrol, invite, send, leaving, pendingOf, join, families } = await school(world);
    const [removed, staying] = await people(world, 2);
    const childId = await enrol('김민준', removed, staying);
    await invite(row('김서준', removed));
    await teacher.call(api.removeMembership, await leaving(removed));
    expect(await pendingOf(removed)).toEqual([]);

    const rows = [row('김민준', removed, staying)];
    expect(await teacher.call(api.checkInvitations, { params, body: { rows } })).toEqual([
      ['removed', 'already_member'],
    ]);
    expect(outcomes(await send({ rows }))).toEqual(['blocked: removed', 'already_member']);
    expect(outcomes(await send({ phones: [removed.phone] }))).toEqual(['blocked: removed']);
    expect(outcomes(await send({ rows, overrideRemoved: [removed.phone] }))).toEqual([
      'invited',
      'already_member',
    ]);
    expect((await join(removed, '민준')).children).toMatchObject([{ id: childId }]);
    expect(await families()).toContainEqual(['김민준', removed.phone, staying.phone]);
  });

  it('from one child keeps them in the class for the other', async () => {
    const { teacher, params, enrol, post, invite } = await school(world);
    const [mother, father] = await people(world, 2);
    const [childId, siblingId] = [await enrol('김민준', mother, father), await enrol('김서준', father)];
    await post({ audienceChildIds: [childId] });
    const { id } = await post({ audienceChildIds: [siblingId] });
    await teacher.call(api.removeGuardian, { params: { ...params, childId, userId: father.id } });
    expect((await father.call(api.listPosts, { params })).data).toMatchObject([{ id }]);
    expect(outcomes(await invite(row('김민준', father), row('김서준', father)))).toEqual([
      'blocked: removed',
      'already_member',
    ]);
  });

  it('who joined as a number alone asks for the name when they are invited back', async () => {
    const { teacher, inviteOne, join, leaving, on } = await school(world);
    const [parent] = await people(world, 1);
    const { id, familyId } = await inviteOne(null, parent);
    await join(parent, '김민준');
    await teacher.call(api.removeMembership, await leaving(parent));
    expect(await teacher.call(api.resendInvitation, on(id))).toMatchObject({ childName: '김민준', familyId });
    expect((await join(parent, '민준')).children).toMatchObject([{ id: familyId }]);
  });
});

describe('removing a child', () => {
  it("takes out their guardians and invitations, but not a sibling's, and widens no post", async () => {
    const { teacher, params, enrol, invite, post, pendingOf, roster, join } = await school(world);
    const [mother, father, other] = await people(world, 3);
    const childId = await enrol('김민준', mother);
    await enrol('이서연', other);
    const list = [row('김민준', mother, father), row('김서준', mother)];
    await invite(...list);
    await post({ audienceChildIds: [childId] });
    await teacher.call(api.removeChild, { params: { ...params, childId } });

    expect([await mother.call(api.listClasses), await pendingOf(father)]).toEqual([[], []]);
    expect((await other.call(api.listPosts, { params })).data).toEqual([]);
    expect((await post()).audienceCount).toBe(1);
    expect(await roster()).toMatchObject({ joinedFamilies: 1, expectedFamilies: 2 });
    expect(outcomes(await invite(...list))).toEqual([
      'blocked: removed',
      'blocked: removed',
      'already_invited',
    ]);
    expect((await join(mother, '서준')).children).toMatchObject([{ name: '김서준' }]);
  });

  it('works before anyone has joined, and only in the class of the teacher who asks', async () => {
    const [own, other] = [await school(world), await school(world)];
    const { familyId: childId } = await own.inviteOne('김민준', world.newPhone());
    const attempt = await other.teacher.attempt(api.removeChild, { params: { ...other.params, childId } });
    expect(refusal(attempt)).toBe('404 not_found');
    await own.teacher.call(api.removeChild, { params: { ...own.params, childId } });
    expect(await own.roster()).toMatchObject({ expectedFamilies: 0 });
  });
});

it("does not let a teacher reach another class's invitation, member or child through their own class", async () => {
  const [own, other] = [await school(world), await school(world)];
  const [parent, ownParent] = await people(world, 2);
  const [childId, ownChildId] = [await other.enrol('김민준', parent), await own.enrol('김민준', ownParent)];
  const { id: invitationId } = await other.inviteOne('이서연', world.newPhone());
  const params = {
    ...(await other.leaving(parent)).params,
    ...own.params,
    invitationId,
    childId,
    userId: parent.id,
  };
  const body = { childName: 'X', phone: world.newPhone(), duplicateId: ownChildId };
  const { revokeInvitation, resendInvitation, correctInvitationName, correctInvitationNumber } = api;
  const { removeMembership, removeChild, removeGuardian, mergeChildren } = api;
  for (const endpoint of [
    revokeInvitation,
    resendInvitation,
    correctInvitationName,
    correctInvitationNumber,
    removeMembership,
    removeChild,
    removeGuardian,
    mergeChildren,
  ])
    expect((await own.teacher.attempt(endpoint, { params, body })).status, endpoint.path).toBe(404);
  const stealing = { params: { ...params, childId: ownChildId }, body: { duplicateId: childId } };
  expect((await own.teacher.attempt(api.mergeChildren, stealing)).error.fields).toEqual({
    duplicateId: 'invalid',
  });
});

it("revokes a removed teacher's co-teacher invitations, and keeps those to families", async () => {
  const { teacher, classId, params, leaving, invitations } = await school(world);
  const colleague = await world.addTeacher(classId);
  for (const role of ['teacher', 'parent'] as const)
    await colleague.call(api.createInvitations, {
      params,
      body: { role, rows: [row('박지은', world.newPhone())] },
    });
  await teacher.call(api.removeMembership, await leaving(colleague));
  expect(await invitations()).toMatchObject([
    { role: 'teacher', state: 'revoked' },
    { role: 'parent', state: 'pending' },
  ]);
});

it('journals each removal once, however often it is repeated', async () => {
  const { classId, enrol, inviteOne, leaving } = await school(world);
  const [a, b, c] = await people(world, 3);
  const [sharedId, childId] = [await enrol('김민준', a, b), await enrol('이서연', c)];
  const { id: invitationId } = await inviteOne(null, world.newPhone());
  const { membershipId } = (await leaving(a)).params;
  const removeAll = () =>
    transact(world.ctx, async (change) => {
      await removeMember(change, membershipId);
      await unlinkGuardian(change, { childId: sharedId, userId: b.id });
      await removeChild(change, childId);
      await revokeInvitation(change, invitationId);
      await archiveClass(change, classId);
    });

  await removeAll();
  expect(journal.splice(0)).toEqual(
    expect.arrayContaining([
      { kind: 'member_removed', membershipId, how: 'removed' },
      { kind: 'guardian_unlinked', childId: sharedId, userId: b.id, how: 'removed' },
      { kind: 'child_removed', childId },
      { kind: 'invitation_revoked', invitationId },
    ]),
  );
  await removeAll();
  expect(journal).toEqual([]);
});
