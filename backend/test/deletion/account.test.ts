import { api, SOCKET_UNAUTHENTICATED } from '@school-family/contract';
import { describe, expect, it } from 'vitest';
import { DAY } from '../../src/lib/clock.ts';
import { transact } from '../../src/services/change.ts';
import { deleteAccount } from '../../src/services/deletion/account.service.ts';
import { lanes } from '../../src/services/texts/lanes.ts';
import type { Client } from '../support/client.ts';
import { announce, download, fileForm, photo, upload } from '../support/media.ts';
import { useWorld } from '../support/world.ts';
import {
  admit,
  askForMedicine,
  comment,
  invite,
  lesson,
  newClass,
  postIds,
  publish,
  receiptState,
  record,
  school,
} from './steps.ts';

const world = useWorld();

async function inboxOf(person: Client) {
  return (await person.call(api.listNotifications)).data.sort((a, b) => a.kind.localeCompare(b.kind));
}

describe('before the purge has run', () => {
  it('ends every token, socket, device, link and upload', async () => {
    const { teacher, parent, classId, params } = await school(world);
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
    const { teacher, parent, neighbour, classId, childId, params } = await school(world);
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
    expect(await inboxOf(teacher)).toMatchObject([
      {
        kind: 'family_erased',
        lost: { children: 1, posts: 1, photos: 1, comments: 1, requests: 1, recordings: 1 },
      },
      { kind: 'request_cancelled' },
    ]);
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
    const { teacher, parent, classId, params } = await school(world);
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
    const news = [
      { kind: 'class_archived', actorName: null },
      { kind: 'teacher_erased', actorName: null, lost: { posts: 1, photos: 1 } },
    ];
    expect(await inboxOf(parent)).toMatchObject(news);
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
    expect(await inboxOf(parent)).toMatchObject(news);
  });

  it('sends nothing that was queued for the number', async () => {
    const { teacher, parent, neighbour, classId } = await school(world);
    await world.drainJobs();
    await publish(teacher, classId, { urgent: true });
    await invite(teacher, await newClass(teacher), { phones: [parent.phone] });
    await parent.call(api.deleteMe);

    const sent = world.texts.length;
    await world.runJob(lanes.urgent);
    await world.drainJobs();
    expect(world.texts.slice(sent).map(({ to }) => to)).toEqual([neighbour.phone]);
  });

  it('frees the number for a new, empty account that the purge leaves alone', async () => {
    const { teacher, parent, classId } = await school(world);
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

it('gives the same receipt when it is done again, before the purge or after', async () => {
  const person = await world.signIn();
  const ticket = await person.call(api.deleteMe);
  const again = () => transact(world.ctx, (change) => deleteAccount(change, person.id));
  expect(await again()).toEqual(ticket);
  await world.drainJobs();
  expect(await again()).toEqual(ticket);
  expect(await receiptState(world, ticket.receiptId)).toBe('purged');
});
