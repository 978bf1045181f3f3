import { api } from '@school-family/contract';
import { describe, expect, it } from 'vitest';
import { DAY } from '../../src/lib/clock.ts';
import { eraseLapsedJob } from '../../src/services/deletion/retention.service.ts';
import { upload } from '../support/media.ts';
import { useWorld } from '../support/world.ts';
import {
  accept,
  admit,
  admitTeacher,
  askForMedicine,
  comment,
  hasFiles,
  invite,
  leave,
  lesson,
  postIds,
  publish,
  record,
  school,
  tablesHolding,
} from './steps.ts';

const world = useWorld();

describe('what stays', () => {
  it('keeps a child with the other guardian, without what the leaver sent', async () => {
    const { teacher, parent, classId, params } = await school(world);
    const partner = await world.signIn('Partner');
    const childId = await admit(teacher, classId, 'Jiho', parent, partner);
    const [task, note] = [
      await lesson(teacher, classId),
      await publish(teacher, classId, { audienceChildIds: [childId] }),
    ];
    const [gone, kept] = [await record(parent, task.id, childId), await record(partner, task.id, childId)];
    await askForMedicine(parent, classId, childId);
    const request = await askForMedicine(partner, classId, childId);

    await parent.call(api.deleteMe);
    await world.drainJobs();
    expect(await partner.call(api.listChildren, { params })).toMatchObject([
      { id: childId, parentUserId: partner.id },
    ]);
    expect(await postIds(partner, classId)).toEqual([note.id, task.id]);
    expect((await partner.call(api.listRequests, { params })).data).toEqual([{ ...request, sameDoses: [] }]);
    expect([await hasFiles(world, gone.id), await hasFiles(world, kept.id)]).toEqual([false, true]);
  });

  it('takes the child out of a post for several, which never opens to the class', async () => {
    const { teacher, parent, neighbour, classId, childId, otherChildId } = await school(world);
    const outsider = await world.signIn();
    await admit(teacher, classId, 'Doyun', outsider);
    const { id } = await publish(teacher, classId, { audienceChildIds: [childId, otherChildId] });
    await comment(teacher, id, 'About Minjun', childId);
    await comment(neighbour, id, 'About Seoa');

    await parent.call(api.deleteMe);
    expect(await teacher.call(api.getPost, { params: { id } })).toMatchObject({
      audienceChildIds: [otherChildId],
      commentCount: 1,
    });
    expect(await postIds(outsider, classId)).toEqual([]);
    await neighbour.call(api.deleteMe);
    expect([await postIds(outsider, classId), await postIds(teacher, classId)]).toEqual([[], []]);
  });

  it('erases a post that was for two children who both go', async () => {
    const { teacher, parent, classId, childId } = await school(world);
    const siblingId = await admit(teacher, classId, 'Minseo', parent);
    const { id } = await publish(teacher, classId, { audienceChildIds: [childId, siblingId] });
    await parent.call(api.deleteMe);
    expect(await tablesHolding(world, id)).toEqual([]);
  });

  it('lets a second guardian who has not joined yet still join, as a new child', async () => {
    const { teacher, parent, classId } = await school(world);
    const partner = await world.signIn();
    const [first, second] = await invite(teacher, classId, {
      rows: [{ childName: 'Jiho', phones: [parent.phone, partner.phone] }],
    });
    const erasedId = await accept(parent, first!, 'Jiho');
    await publish(teacher, classId, { audienceChildIds: [erasedId] });

    await parent.call(api.deleteMe);
    await world.drainJobs();
    expect([erasedId, '']).not.toContain(await accept(partner, second!, 'Jiho'));
    expect(await postIds(partner, classId)).toEqual([]);
  });

  it('carries a class on under its other teacher, with invitations and requests', async () => {
    const { teacher: founder, parent, classId, childId, params } = await school(world);
    const [colleague, invitee] = [await world.signIn('Mr Lee'), await world.signIn()];
    await admitTeacher(founder, classId, colleague);
    const [pending] = await invite(founder, classId, { phones: [invitee.phone] });
    const kept = await publish(colleague, classId);
    await publish(founder, classId);
    const request = await askForMedicine(parent, classId, childId);
    await founder.call(api.moveRequest, { params: { id: request.id }, body: { state: 'acknowledged' } });

    await founder.call(api.deleteMe);
    expect(await parent.call(api.getRequest, { params: { id: request.id } })).toMatchObject({
      state: 'acknowledged',
      acknowledgedByName: null,
    });
    await world.drainJobs();
    expect(world.textsTo(invitee.phone).join()).not.toContain('Ms Kim');
    expect(await colleague.call(api.getClass, { params })).toMatchObject({
      archived: false,
      createdBy: null,
    });
    await accept(invitee, pending!, 'Doyun');
    expect(await postIds(invitee, classId)).toEqual([kept.id]);
    expect(await tablesHolding(world, founder.id, founder.phone)).toEqual([]);
  });

  it('takes posts and comments out of a class that the person had left', async () => {
    const { teacher, parent, classId } = await school(world);
    const colleague = await world.signIn('Mr Lee');
    await admitTeacher(teacher, classId, colleague);
    const kept = await publish(teacher, classId);
    await publish(colleague, classId);
    await comment(colleague, kept.id, 'Goodbye');
    await leave(colleague, classId);
    const socket = await parent.connect();

    await colleague.call(api.deleteMe);
    expect((await parent.call(api.listPosts, { params: { id: classId } })).data).toMatchObject([
      { id: kept.id, commentCount: 0 },
    ]);
    expect(await world.received(parent, socket)).toContainEqual({
      type: 'class_updated',
      classId,
      targetId: classId,
    });
  });

  it('erases a class once its last member has gone, by deleting or by leaving, and no family can still download from it', async () => {
    for (const go of [(person) => person.call(api.deleteMe), leave]) {
      const { teacher, parent, neighbour, classId, childId, params } = await school(world);
      const picture = await upload(teacher);
      await publish(teacher, classId, { mediaIds: [picture.id] });
      const recording = await record(parent, (await lesson(teacher, classId)).id, childId);
      await teacher.call(api.archiveClass, { params });
      for (const member of [teacher, parent]) await leave(member, classId);
      await world.runJob(eraseLapsedJob);
      expect(await postIds(neighbour, classId)).toHaveLength(2);

      await go(neighbour, classId);
      await world.runJob(eraseLapsedJob);
      await world.drainJobs();
      expect(await hasFiles(world, picture.id)).toBe(true);
      await world.advance(30 * DAY);
      await world.runJob(eraseLapsedJob);
      await world.drainJobs();
      expect(await tablesHolding(world, classId, childId)).toEqual([]);
      expect([await hasFiles(world, picture.id), await hasFiles(world, recording.id)]).toEqual([
        false,
        false,
      ]);
    }
  });
});
