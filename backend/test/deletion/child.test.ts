import { api } from '@school-family/contract';
import { describe, expect, it } from 'vitest';
import { DAY } from '../../src/lib/clock.ts';
import { releaseNumber } from '../../src/services/auth/number.service.ts';
import { transact } from '../../src/services/change.ts';
import { eraseLapsedJob } from '../../src/services/deletion/retention.service.ts';
import { upload } from '../support/media.ts';
import { useWorld } from '../support/world.ts';
import {
  accept,
  admit,
  askForMedicine,
  comment,
  hasFiles,
  invite,
  leave,
  lesson,
  newClass,
  postIds,
  publish,
  receiptState,
  record,
  tablesHolding,
} from './steps.ts';

const world = useWorld();
let children = 0;

/** A child with all that a child can have. */
async function family(guardianCount = 1) {
  const teacher = await world.signIn('Ms Kim');
  const classId = await newClass(teacher);
  const guardians = await Promise.all(Array.from({ length: guardianCount }, () => world.signIn()));
  const [parent, partner] = guardians;
  const name = `Child number ${++children}.`;
  const childId = await admit(teacher, classId, name, ...guardians);
  const picture = await upload(teacher);
  const note = await publish(teacher, classId, { audienceChildIds: [childId], mediaIds: [picture.id] });
  await comment(parent, note.id, `Thanks from ${name}`);
  await askForMedicine(parent, classId, childId, { notes: `For ${name}` });
  const recording = await record(parent, (await lesson(teacher, classId)).id, childId);
  const traces = async () => [
    ...(await tablesHolding(world, name, childId, note.id)),
    ...((await hasFiles(world, picture.id)) || (await hasFiles(world, recording.id)) ? ['files'] : []),
  ];
  return { teacher, parent, partner, classId, childId, name, note, traces };
}

describe("deleting a child's data", () => {
  it('erases the child with a receipt, and keeps the account and the sibling', async () => {
    const { teacher, parent, classId, childId, traces } = await family();
    await admit(teacher, classId, 'Sibling', parent);
    const { outcome, receiptId } = await parent.call(api.deleteChildData, { params: { childId } });
    expect([outcome, await receiptState(world, receiptId), await traces()]).toEqual([
      'erased',
      'pending',
      ['files'],
    ]);
    await world.drainJobs();
    expect([await receiptState(world, receiptId), await traces()]).toEqual(['purged', []]);
    expect(await parent.call(api.listOwnChildren)).toMatchObject([{ name: 'Sibling' }]);
    expect(await postIds(parent, classId)).toHaveLength(1);
  });

  it('ends the membership with the last child, and takes the name off a pending invitation too', async () => {
    const teacher = await world.signIn();
    const [parent, partner, classId] = [await world.signIn(), await world.signIn(), await newClass(teacher)];
    const [id] = await invite(teacher, classId, {
      rows: [{ childName: 'Only Child', phones: [parent.phone, partner.phone] }],
    });
    await parent.call(api.deleteChildData, { params: { childId: await accept(parent, id!, 'Only Child') } });
    expect([await parent.call(api.listClasses), await partner.call(api.listPendingInvitations)]).toEqual([
      [],
      [],
    ]);
    expect(await tablesHolding(world, 'Only Child')).toEqual([]);
    await admit(teacher, classId, 'Only Child', parent);
  });

  it('only unlinks while another guardian remains', async () => {
    const { parent, partner, classId, childId, note, traces } = await family(2);
    const before = await traces();
    expect(await parent.call(api.deleteChildData, { params: { childId } })).toEqual({
      outcome: 'unlinked',
      receiptId: null,
    });
    await world.drainJobs();
    expect((await traces()).sort()).toEqual(before.sort());
    expect(await postIds(partner, classId)).toContain(note.id);
    expect(await parent.call(api.listClasses)).toEqual([]);
    expect((await parent.attempt(api.deleteChildData, { params: { childId } })).status).toBe(404);

    expect((await partner.call(api.deleteChildData, { params: { childId } })).outcome).toBe('erased');
    await world.drainJobs();
    expect(await traces()).toEqual([]);
  });
});

describe('a child who has left the class', () => {
  it('goes with the account of the guardian who left', async () => {
    const { parent, classId, name, traces } = await family();
    await leave(parent, classId);
    expect((await parent.call(api.previewDeletion)).children).toMatchObject([
      { name, hasLeftClass: true, stays: false },
    ]);
    await parent.call(api.deleteMe);
    await world.drainJobs();
    expect(await traces()).toEqual([]);
  });

  it('waits for the second guardian, who can delete the data and keep the account', async () => {
    const { teacher, parent, partner, classId, childId, traces } = await family(2);
    await teacher.call(api.removeChild, { params: { id: classId, childId } });
    await partner.call(api.deleteMe);
    await world.drainJobs();
    expect(await traces()).toEqual(expect.arrayContaining(['Child', 'Request', 'Submission', 'files']));
    expect((await parent.call(api.deleteChildData, { params: { childId } })).outcome).toBe('erased');
    await world.drainJobs();
    expect(await traces()).toEqual([]);
  });

  it('is not in the hands of a wrong guardian, even if nobody else had joined', async () => {
    const { teacher, parent: stranger, classId, childId, note } = await family();
    await teacher.call(api.removeGuardian, { params: { id: classId, childId, userId: stranger.id } });
    expect((await stranger.call(api.previewDeletion)).children).toEqual([]);
    await stranger.call(api.deleteMe);
    expect(await postIds(teacher, classId)).toContain(note.id);
  });

  it('is not in the hands of someone who was removed earlier', async () => {
    const { teacher, parent, partner: stranger, classId, childId, traces } = await family(2);
    await teacher.call(api.removeGuardian, { params: { id: classId, childId, userId: stranger.id } });
    await world.advance(1000);
    await leave(parent, classId);
    expect((await stranger.call(api.previewDeletion)).children).toEqual([]);
    expect((await stranger.attempt(api.deleteChildData, { params: { childId } })).status).toBe(404);
    await parent.call(api.deleteMe);
    await world.drainJobs();
    expect(await traces()).toEqual([]);
  });
});

it('erases a removed child, and an account that lost its number, after 90 days and no sooner', async () => {
  const [removed, lost, present] = [await family(), await family(), await family()];
  await removed.teacher.call(api.removeChild, { params: { id: removed.classId, childId: removed.childId } });
  await transact(world.ctx, (change) => releaseNumber(change, lost.parent.id));
  const heir = await world.signIn('New owner', lost.parent.phone);
  const sweepAfter = async (days: number) => {
    await world.advance(days * DAY);
    await world.runJob(eraseLapsedJob);
    await world.drainJobs();
  };

  await sweepAfter(89);
  for (const { traces } of [removed, lost]) expect(await traces()).toContain('Child');
  await invite(present.teacher, present.classId, { phones: [heir.phone] });
  await sweepAfter(1);
  expect([await removed.traces(), await lost.traces(), await tablesHolding(world, lost.parent.id)]).toEqual([
    [],
    [],
    [],
  ]);
  expect(await present.traces()).toEqual(expect.arrayContaining(['Child', 'files']));
  expect(await heir.call(api.listPendingInvitations)).toHaveLength(1);
});
