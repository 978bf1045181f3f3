import { api } from '@school-family/contract';
import { describe, expect, it } from 'vitest';
import { upload } from '../support/media.ts';
import { useWorld } from '../support/world.ts';
import {
  admit,
  admitTeacher,
  askForMedicine,
  comment,
  lesson,
  newClass,
  publish,
  record,
  school,
} from './steps.ts';

const world = useWorld();

describe('the preview', () => {
  it("gives a parent's real consequences", async () => {
    const { teacher, parent, classId, childId } = await school(world);
    const partner = await world.signIn();
    const sharedId = await admit(teacher, classId, 'Jiho', parent, partner);
    const task = await lesson(teacher, classId);
    await publish(teacher, classId, { audienceChildIds: [childId] });
    await publish(teacher, classId, { audienceChildIds: [childId, sharedId] });
    await comment(parent, task.id, 'Done');
    const deleted = await publish(teacher, classId);
    await comment(parent, deleted.id, 'Gone with its post');
    await teacher.call(api.deletePost, { params: { id: deleted.id } });
    await record(parent, task.id, childId);
    await askForMedicine(parent, classId, childId);
    await askForMedicine(partner, classId, sharedId);
    await partner.call(api.createRequest, {
      params: { id: classId },
      body: { type: 'home', childId: sharedId, notes: 'Private' },
    });
    const withdrawn = await askForMedicine(parent, classId, sharedId);
    await parent.call(api.withdrawRequest, { params: { id: withdrawn.id } });

    const preview = await parent.call(api.previewDeletion);
    expect(preview).toMatchObject({
      posts: 0,
      photos: 0,
      comments: 1,
      requests: 2,
      recordings: 1,
      openMedicationRequests: 1,
      unattendedMedicationRequests: 0,
      classes: [{ id: classId, outcome: 'continues' }],
      children: [
        { name: 'Jiho', stays: true, posts: 0, requests: 2, isOnlyChildInClass: false },
        { name: 'Minjun', stays: false, posts: 1, requests: 1, recordings: 1, openMedicationRequests: 1 },
      ],
    });
    expect(
      (await world.nobody().attempt(api.getDeletionReceipt, { params: { receiptId: preview.receiptId } }))
        .status,
    ).toBe(404);
    expect((await parent.call(api.deleteMe)).receiptId).toBe(preview.receiptId);
  });

  it("gives a teacher's", async () => {
    const { teacher, parent, classId, childId } = await school(world);
    await newClass(teacher, 'Empty');
    await admitTeacher(teacher, await newClass(teacher, 'Shared'), await world.signIn('Mr Lee'));
    const mediaIds = [
      (await upload(teacher)).id,
      (await upload(teacher)).id,
      (await upload(teacher, 'video')).id,
    ];
    await publish(teacher, classId, { mediaIds });
    const deleted = await publish(teacher, classId, { mediaIds: [(await upload(teacher)).id] });
    await teacher.call(api.deletePost, { params: { id: deleted.id } });
    await record(parent, (await lesson(teacher, classId)).id, childId);
    await askForMedicine(parent, classId, childId);

    expect(await teacher.call(api.previewDeletion)).toMatchObject({
      posts: 2,
      photos: 2,
      clips: 1,
      children: [],
      recordingsKept: 1,
      openMedicationRequests: 0,
      unattendedMedicationRequests: 1,
      classes: [
        { name: 'Empty', outcome: 'erased' },
        { name: 'Shared', outcome: 'continues' },
        { name: 'Sunflower 5', outcome: 'archived' },
      ],
    });
  });
});
