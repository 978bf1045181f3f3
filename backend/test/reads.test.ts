import { api } from '@school-family/contract';
import { expect, it } from 'vitest';
import { MINUTE } from '../src/lib/clock.ts';
import { useWorld } from './support/world.ts';

const world = useWorld();

it('counts children, read once any guardian has opened the notice, and tells the teacher live', async () => {
  const {
    teacher,
    parents,
    childIds,
    classId,
    params: inClass,
    post,
  } = await world.classroom('가', '나', '다');
  const secondGuardian = await world.signIn('Second');
  await world.enrol(classId, secondGuardian, { id: childIds[0] });
  await world.enrol(classId, parents[1], '라');
  const params = { id: (await post()).id };
  const live = await teacher.connect();

  await parents[2].call(api.listPosts, { params: inClass });
  await parents[2].call(api.getPost, { params });
  await Promise.all(
    [parents[0], secondGuardian, parents[1], teacher].map((reader) =>
      reader.call(api.markPostRead, { params }),
    ),
  );

  const counts = { readCount: 3, audienceCount: 4 };
  await expect
    .poll(() => live.messages.at(-1))
    .toEqual({ type: 'read_count', classId, targetId: params.id, ...counts });
  expect(await teacher.call(api.getPost, { params })).toMatchObject(counts);
  const list = await teacher.call(api.listReads, { params });
  expect(
    list.children.map(({ name, readAt, guardians }) => [name, readAt !== null, guardians.length]),
  ).toEqual([
    ['가', true, 2],
    ['나', true, 1],
    ['다', false, 1],
    ['라', true, 1],
  ]);
});

it('keeps the time of the first opening', async () => {
  const { teacher, parents, post } = await world.classroom('가');
  const params = { id: (await post()).id };
  await parents[0].call(api.markPostRead, { params });
  const first = await teacher.call(api.listReads, { params });
  await world.advance(MINUTE);
  await parents[0].call(api.markPostRead, { params });
  expect(await teacher.call(api.listReads, { params })).toEqual(first);
});

it('restarts the count only when the teacher asks families to read again', async () => {
  const {
    teacher,
    parents: [parent],
    post,
  } = await world.classroom('가');
  const params = { id: (await post()).id };
  await parent.call(api.markPostRead, { params });
  expect((await teacher.call(api.editPost, { params, body: { body: 'Typo' } })).readCount).toBe(1);
  expect(
    (await teacher.call(api.editPost, { params, body: { body: 'New day', askToReread: true } })).readCount,
  ).toBe(0);
  expect((await parent.call(api.listNotifications)).data).toMatchObject([{ kind: 'notice', readAt: null }]);
});

it('counts news as unread until the timeline is seen, and a notice until it is opened', async () => {
  const {
    teacher,
    parents: [parent],
    params,
    post,
  } = await world.classroom('가');
  const unread = async (person) => (await person.call(api.listClasses))[0].unreadCount;
  const notice = await post();
  await post({ kind: 'news' });
  expect([await unread(parent), await unread(teacher)]).toEqual([2, 0]);
  await parent.call(api.markClassSeen, { params });
  await parent.call(api.markNotificationsRead, { body: {} });
  expect(await unread(parent)).toBe(1);
  await parent.call(api.markPostRead, { params: { id: notice.id } });
  expect(await unread(parent)).toBe(0);
});

it('writes the inbox row but sends no push for a kind that is switched off', async () => {
  const {
    parents: [parent],
    post,
  } = await world.classroom('가');
  await parent.call(api.updateMe, { body: { mutedPushes: ['news'] } });
  const live = await parent.connect();
  await post({ kind: 'news' });
  await post();
  expect((await world.received(parent, live)).map(({ type }) => type)).toEqual([
    'new_post',
    'inbox',
    'new_post',
    'push',
  ]);
  expect(await parent.call(api.countUnreadNotifications)).toEqual({ count: 2 });
});
