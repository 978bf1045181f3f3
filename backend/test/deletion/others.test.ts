import { api } from '@school-family/contract';
import { describe, expect, it } from 'vitest';
import { MINUTE } from '../../src/lib/clock.ts';
import { freshMorning, later } from '../care/support.ts';
import { uploadDocument } from '../support/documents.ts';
import { upload } from '../support/media.ts';
import { useWorld } from '../support/world.ts';
import { admit, invite, leave, publish, receiptState, school, tablesHolding } from './steps.ts';

const world = useWorld();

it('lets the only teacher of an archived class warn its families, and then tells each what it lost', async () => {
  await freshMorning(world);
  const { teacher, parent, neighbour, classId, childId, params } = await school(world);
  const transferred = await world.signIn();
  await admit(teacher, classId, 'Minseo', parent);
  await admit(teacher, classId, 'Doyun', transferred);
  const mediaIds = [(await upload(teacher)).id, (await uploadDocument(teacher)).id];
  await publish(teacher, classId, { kind: 'news', mediaIds });
  await publish(teacher, classId, {
    kind: 'news',
    audienceChildIds: [childId],
    mediaIds: [(await upload(teacher)).id],
  });
  await leave(transferred, classId);
  await teacher.call(api.archiveClass, { params });
  const previewed = async () => (await teacher.call(api.previewDeletion)).classes;
  expect(await previewed()).toMatchObject([
    {
      outcome: 'archived',
      families: 2,
      posts: 2,
      photos: 2,
      documents: 1,
      postsLeft: 0,
      canNotify: true,
      notice: null,
    },
  ]);

  const warn = () => teacher.call(api.sendDownloadNotice, { params, body: { language: 'ko' } });
  const [{ postId }, again] = await Promise.all([warn(), warn()]);
  expect(again).toEqual({ postId });
  expect((await parent.call(api.getPost, { params: { id: postId } })).body).toContain(
    'http://school.test/app/download',
  );
  await parent.call(api.markPostRead, { params: { id: postId } });
  const sent = world.texts.length;
  await later(world, 16 * MINUTE);
  expect(world.texts.slice(sent).map(({ to }) => to)).toEqual([neighbour.phone]);
  expect(await previewed()).toMatchObject([{ notice: { id: postId, readCount: 2, audienceCount: 3 } }]);

  await teacher.call(api.deleteMe);
  await world.drainJobs();
  const newest = async (person) => (await person.call(api.listNotifications)).data[0];
  expect(await Promise.all([parent, neighbour, transferred].map(newest))).toMatchObject([
    { kind: 'teacher_erased', actorName: null, lost: { posts: 3, photos: 2, documents: 1 } },
    { kind: 'teacher_erased', lost: { posts: 2, photos: 1, documents: 1 } },
    { kind: 'teacher_erased', lost: { posts: 1, photos: 1, documents: 1 } },
  ]);
});

describe('a preview that no longer holds', () => {
  it('deletes nothing, for a child or for the account, until the new one is confirmed', async () => {
    const { teacher, parent, classId } = await school(world);
    const partner = await world.signIn();
    const childId = await admit(teacher, classId, 'Jiho', parent, partner);
    const childIn = ({ children }) => children.find(({ id }) => id === childId);
    const unlink = (preview) =>
      parent.attempt(api.deleteChildData, {
        params: { childId },
        query: { previewed: childIn(preview).fingerprint },
      });
    const stale = await parent.call(api.previewDeletion);
    await leave(partner, classId);

    const refusals = [
      await unlink(stale),
      await parent.attempt(api.deleteMe, { query: { previewed: stale.fingerprint } }),
    ];
    expect(refusals).toMatchObject(Array(2).fill({ status: 409, error: { code: 'consequences_changed' } }));
    const fresh = await parent.call(api.previewDeletion);
    expect([childIn(stale).stays, childIn(fresh).stays]).toEqual([true, false]);

    const receipt = { outcome: 'erased', receiptId: childIn(fresh).receiptId };
    expect([(await unlink(fresh)).data, (await unlink(fresh)).data]).toEqual([receipt, receipt]);
    expect((await partner.attempt(api.deleteChildData, { params: { childId } })).status).toBe(404);
  });
});

describe('a number with no account', () => {
  const verify = async (phone: string) =>
    world.nobody().call(api.verifyForDeletion, { body: { phone, code: await world.codeFor(phone) } });
  const erase = (phone: string, { numberToken }) =>
    world.nobody().attempt(api.eraseInvitations, { body: { phone, numberToken } });

  it("gets none, and can erase its invitations without touching the other guardian's", async () => {
    const { teacher, classId, params } = await school(world);
    const [phone, partnerPhone] = [world.newPhone(), world.newPhone()];
    const rows = [
      { childName: 'Listed Alone', phones: [phone] },
      { childName: 'Shared', phones: [phone, partnerPhone] },
    ];
    await invite(teacher, classId, { rows });
    await world.drainJobs();
    const reply = await verify(phone);
    expect(reply).toEqual({ invitations: 2, numberToken: expect.any(String) });
    expect(await world.ctx.prisma.user.count({ where: { phone } })).toBe(0);
    expect((await erase(partnerPhone, reply)).status).toBe(401);

    const { data } = await erase(phone, reply);
    expect((await erase(phone, reply)).data).toEqual(data);
    await world.drainJobs();
    expect(await receiptState(world, data.receiptId)).toBe('purged');
    expect(await tablesHolding(world, phone, 'Listed Alone')).toEqual([]);
    const pending = (await teacher.call(api.listInvitations, { params })).filter(
      ({ state }) => state === 'pending',
    );
    expect(pending).toMatchObject([{ phone: partnerPhone, childName: 'Shared' }]);
    expect((await teacher.call(api.listNotifications)).data).toMatchObject([
      { kind: 'family_erased', lost: { children: 1 } },
    ]);

    await world.advance(16 * MINUTE);
    expect((await erase(phone, reply)).status).toBe(401);
  });

  it('is told apart from one with an account, which is signed in', async () => {
    const person = await world.signIn();
    expect(await verify(person.phone)).toMatchObject({ user: { id: person.id } });
  });
});
