import { api, SOCKET_UNAUTHENTICATED } from '@school-family/contract';
import { describe, expect, it } from 'vitest';
import { DAY } from '../../src/lib/clock.ts';
import { transact } from '../../src/services/change.ts';
import { deleteAccount } from '../../src/services/deletion/account.service.ts';
import { eraseLapsedJob } from '../../src/services/deletion/retention.service.ts';
import { announce, download, fileForm, photo, upload } from '../support/media.ts';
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
  newClass,
  postIds,
  publish,
  receiptState,
  record,
  tablesHolding,
} from './steps.ts';

const world = useWorld();

async function school() {
  const [teacher, parent, neighbour] = [
    await world.signIn('Ms Kim'),
    await world.signIn('Leaver'),
    await world.signIn('Neighbour'),
  ];
  const classId = await newClass(teacher);
  const childId = await admit(teacher, classId, 'Minjun', parent);
  const otherChildId = await admit(teacher, classId, 'Seoa', neighbour);
  return { teacher, parent, neighbour, classId, childId, otherChildId, params: { id: classId } };
}

describe('before the purge has run', () => {
  it('ends every token, socket, device, link and upload', async () => {
    const { teacher, parent, classId, params } = await school();
    await publish(teacher, classId, { mediaIds: [(await upload(teacher)).id] });
    const tablet = await world.signIn('', parent.phone);
    await tablet.call(api.registerDevice, { body: { token: 'tablet', platform: 'ios' } });
    const { closed } = await tablet.connect();
    const [picture] = (await tablet.call(api.listAlbum, { params })).data;
    const bytes = await photo();
    const begun = await announce(tablet, 'photo', bytes.length);

    const before = world.ctx.clock.now().getTime();
    const { receiptId, purgeBy } = await parent.call(api.deleteMe);
    expect(Math.round((Date.parse(purgeBy) - before) / DAY)).toBe(30);
    expect(await receiptState(world, receiptId)).toBe('pending');
    expect(await closed).toBe(SOCKET_UNAUTHENTICATED);
    for (const device of [parent, tablet]) {
      expect((await device.fetch(api.getMe)).status).toBe(401);
      expect(await device.refresh()).toBe(false);
    }
    expect((await download(world, picture!.url)).status).toBe(404);
    expect((await tablet.fetch(api.putUpload, { params: begun, body: fileForm(bytes) })).status).toBe(401);
    expect(
      await world.ctx.prisma.user.findUnique({
        where: { id: parent.id },
        include: { devices: true, uploads: true },
      }),
    ).toMatchObject({
      deletionRequestedAt: expect.any(Date),
      phone: null,
      displayName: '',
      devices: [],
      uploads: [],
    });
  });

  it('takes a parent and their child out of all that the class sees, and tells open screens', async () => {
    const { teacher, parent, neighbour, classId, childId, params } = await school();
    await parent.call(api.updateMe, { body: { avatarMediaId: (await upload(parent)).id } });
    const [notice, task] = [await publish(teacher, classId), await lesson(teacher, classId)];
    const alone = await publish(teacher, classId, {
      audienceChildIds: [childId],
      mediaIds: [(await upload(teacher)).id],
    });
    await parent.call(api.markPostRead, { params: { id: notice.id } });
    await comment(parent, notice.id, 'Thank you');
    await askForMedicine(parent, classId, childId);
    await record(parent, task.id, childId);
    const [seen] = await neighbour.call(api.listComments, { params: { id: notice.id } });
    const [heard] = await teacher.call(api.listSubmissions, { params: { id: task.id } });
    const links = [seen!.author.avatarUrl, heard!.media.url, alone.media[0]!.url];
    for (const link of links) expect((await download(world, link)).status).toBe(200);
    const sockets = [await teacher.connect(), await neighbour.connect()];

    await parent.call(api.deleteMe);
    for (const link of links) expect((await download(world, link)).status).toBe(404);
    expect(await postIds(teacher, classId)).toEqual([task.id, notice.id]);
    expect(await teacher.call(api.getPost, { params: { id: notice.id } })).toMatchObject({
      commentCount: 0,
      readCount: 0,
      audienceCount: 1,
    });
    expect(await teacher.call(api.getClass, { params })).toMatchObject({ unreadCount: 0 });
    expect(await teacher.call(api.countUnreadNotifications)).toEqual({ count: 0 });
    expect(await teacher.call(api.getRoster, { params })).toMatchObject({
      joinedFamilies: 1,
      expectedFamilies: 1,
    });
    const views = await Promise.all([
      ...[
        api.getRoster,
        api.listMemberships,
        api.listInvitations,
        api.listChildren,
        api.listRequests,
        api.listAlbum,
      ].map((view) => teacher.call(view, { params })),
      ...[api.listReads, api.listComments].map((view) => teacher.call(view, { params: { id: notice.id } })),
      teacher.call(api.listSubmissions, { params: { id: task.id } }),
      teacher.call(api.listNotifications),
    ]);
    for (const trace of [parent.id, parent.phone, childId, alone.id, 'Leaver', 'Minjun'])
      expect(JSON.stringify(views)).not.toContain(trace);
    for (const [index, person] of [teacher, neighbour].entries())
      expect(await world.received(person, sockets[index]!)).toContainEqual({
        type: 'class_updated',
        classId,
        targetId: classId,
      });
  });

  it("hides a teacher's posts, archives the class, tells its parents and drops waiting texts", async () => {
    const { teacher, parent, classId, params } = await school();
    const notice = await publish(teacher, classId, { mediaIds: [(await upload(teacher)).id], urgent: true });
    const invitee = await world.signIn();
    await invite(teacher, classId, { phones: [invitee.phone] });
    const [picture] = (await parent.call(api.listAlbum, { params })).data;
    const socket = await parent.connect();

    await teacher.call(api.deleteMe);
    expect(await parent.call(api.getClass, { params })).toMatchObject({
      archived: true,
      createdBy: null,
      unreadCount: 0,
    });
    expect(await postIds(parent, classId)).toEqual([]);
    expect((await parent.call(api.listAlbum, { params })).data).toEqual([]);
    expect((await parent.attempt(api.getPost, { params: { id: notice.id } })).status).toBe(404);
    expect((await download(world, picture!.thumbUrl)).status).toBe(404);
    expect((await parent.call(api.listNotifications)).data).toMatchObject([
      { kind: 'class_archived', actorName: null },
    ]);
    expect(await world.received(parent, socket)).toContainEqual({
      type: 'push',
      kind: 'class_archived',
      targetId: classId,
    });
    expect(await invitee.call(api.listPendingInvitations)).toEqual([]);

    const sent = world.texts.length;
    await world.drainJobs();
    expect(world.texts.slice(sent).filter(({ to }) => [parent.phone, invitee.phone].includes(to))).toEqual(
      [],
    );
    expect((await parent.call(api.listNotifications)).data).toMatchObject([{ kind: 'class_archived' }]);
  });

  it('frees the number for a new, empty account that the purge leaves alone', async () => {
    const { teacher, parent, classId } = await school();
    const stranger = await world.signIn();
    await invite(stranger, await newClass(stranger), { phones: [parent.phone] });
    const { receiptId } = await parent.call(api.deleteMe);

    const anew = await world.signIn('Anew', parent.phone);
    expect(anew.id).not.toBe(parent.id);
    expect(await anew.call(api.getMe)).toMatchObject({ displayName: 'Anew' });
    expect([
      await anew.call(api.listClasses),
      await anew.call(api.listPendingInvitations),
      await anew.call(api.listOwnChildren),
    ]).toEqual([[], [], []]);
    await admit(teacher, classId, 'Minjun', anew);

    await world.drainJobs();
    expect(await receiptState(world, receiptId)).toBe('purged');
    expect(await anew.call(api.listOwnChildren)).toMatchObject([{ name: 'Minjun', classId }]);
  });

  it('does not reset the limit on codes', async () => {
    const person = await world.signIn();
    await person.call(api.deleteMe);
    await world.drainJobs();
    expect((await world.nobody().attempt(api.sendCode, { body: { phone: person.phone } })).status).toBe(429);
  });
});

describe('what stays', () => {
  it('keeps a child with the other guardian, without what the leaver sent', async () => {
    const { teacher, parent, classId, params } = await school();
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
    expect((await partner.call(api.listRequests, { params })).data).toEqual([request]);
    expect([await hasFiles(world, gone.id), await hasFiles(world, kept.id)]).toEqual([false, true]);
  });

  it('takes the child out of a post for several, which never opens to the class', async () => {
    const { teacher, parent, neighbour, classId, childId, otherChildId } = await school();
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
    const { teacher, parent, classId, childId } = await school();
    const siblingId = await admit(teacher, classId, 'Minseo', parent);
    const { id } = await publish(teacher, classId, { audienceChildIds: [childId, siblingId] });
    await parent.call(api.deleteMe);
    expect(await tablesHolding(world, id)).toEqual([]);
  });

  it('lets a second guardian who has not joined yet still join, as a new child', async () => {
    const { teacher, parent, classId } = await school();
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
    const { teacher: founder, parent, classId, childId, params } = await school();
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
    const { teacher, parent, classId } = await school();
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

  it('erases a class when its last member goes, by deleting or by leaving', async () => {
    for (const go of [(person) => person.call(api.deleteMe), leave]) {
      const { teacher, parent, neighbour, classId, childId, params } = await school();
      const picture = await upload(teacher);
      await publish(teacher, classId, { mediaIds: [picture.id] });
      const recording = await record(parent, (await lesson(teacher, classId)).id, childId);
      await teacher.call(api.archiveClass, { params });
      for (const member of [teacher, parent]) await leave(member, classId);
      await world.runJob(eraseLapsedJob);
      expect(await postIds(neighbour, classId)).toHaveLength(2);

      await go(neighbour, classId);
      if (go === leave) await world.runJob(eraseLapsedJob);
      await world.drainJobs();
      expect(await tablesHolding(world, classId, childId)).toEqual([]);
      expect([await hasFiles(world, picture.id), await hasFiles(world, recording.id)]).toEqual([
        false,
        false,
      ]);
    }
  });
});

describe('the preview', () => {
  it("gives a parent's real consequences", async () => {
    const { teacher, parent, classId, childId } = await school();
    const partner = await world.signIn();
    const sharedId = await admit(teacher, classId, 'Jiho', parent, partner);
    const task = await lesson(teacher, classId);
    await publish(teacher, classId, { audienceChildIds: [childId] });
    await publish(teacher, classId, { audienceChildIds: [childId, sharedId] });
    await comment(parent, task.id, 'Done');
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
    const { teacher, parent, classId, childId } = await school();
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

it('gives the same receipt when it is done again, before the purge or after', async () => {
  const person = await world.signIn();
  const ticket = await person.call(api.deleteMe);
  const again = () => transact(world.ctx, (change) => deleteAccount(change, person.id));
  expect(await again()).toEqual(ticket);
  await world.drainJobs();
  expect(await again()).toEqual(ticket);
  expect(await receiptState(world, ticket.receiptId)).toBe('purged');
});
