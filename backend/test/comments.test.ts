import { api } from '@school-family/contract';
import { expect, it } from 'vitest';
import { actors, setScene } from './access/scene.ts';
import { useWorld } from './support/world.ts';

const world = useWorld();

async function thread(chosen: boolean) {
  const room = await world.classroom('가', '나');
  const params = { id: (await room.post(chosen ? { audienceChildIds: room.childIds } : {})).id };
  return {
    ...room,
    params,
    say: (person, body, more = {}) => person.attempt(api.createComment, { params, body: { body, ...more } }),
    seenBy: async (person) => (await person.call(api.listComments, { params })).map(({ body }) => body),
  };
}

it('shows comments under a whole-class post to all, and notifies only those concerned', async () => {
  const { teacher, parents, say, seenBy } = await thread(false);
  await say(parents[0], 'Thanks');
  await say(teacher, 'Welcome');
  expect(await seenBy(parents[1])).toEqual(['Thanks', 'Welcome']);
  const told = async (person) =>
    (await person.call(api.listNotifications)).data.filter(({ kind }) => kind === 'comment').length;
  expect(await Promise.all([teacher, ...parents].map(told))).toEqual([1, 1, 0]);
});

it('keeps each family to itself under a post for chosen children', async () => {
  const { teacher, parents, childIds, classId, params, say, seenBy } = await thread(true);
  const partner = await world.signIn();
  await world.enrol(classId, partner, { id: childIds[0] });
  const live = await parents[1].connect();
  await say(parents[0], 'She has a cold');
  await say(teacher, 'Get well');

  expect(await seenBy(partner)).toEqual(['She has a cold', 'Get well']);
  expect(await seenBy(parents[1])).toEqual([]);
  expect((await parents[1].call(api.getPost, { params })).commentCount).toBe(0);
  expect(await world.received(parents[1], live)).toEqual([]);
  expect((await say(parents[1], 'Hello', { childId: childIds[0] })).status).toBe(400);
});

it('makes a teacher say whom they answer once several families have commented', async () => {
  const { teacher, parents, childIds, say, seenBy } = await thread(true);
  await say(parents[0], 'One');
  await say(parents[1], 'Two', { childId: null });
  expect((await say(teacher, 'Answer')).error.fields).toEqual({ childId: 'choose_a_child' });
  await say(teacher, 'For two', { childId: childIds[1] });
  await say(teacher, 'For all', { childId: null });
  expect(await seenBy(parents[0])).toEqual(['One', 'For all']);
  expect(await seenBy(parents[1])).toEqual(['Two', 'For two', 'For all']);
});

it('takes a deleted comment out of the list and the inbox', async () => {
  const { teacher, parents, params, say, seenBy } = await thread(false);
  const { data } = await say(parents[0], 'Oops');
  await parents[0].call(api.deleteComment, { params: { ...params, commentId: data.id } });
  expect(await seenBy(teacher)).toEqual([]);
  expect((await teacher.call(api.listNotifications)).data).toEqual([]);
});

it.each([
  ['the post has private comments', { comments: 'private' }, false],
  ['the parent writes to the teachers alone', {}, true],
])('keeps a thread from three of the five callers when %s', async (_when, options, namesChild) => {
  const scene = await setScene(world);
  const { teacher, parent, otherParent, childId } = scene;
  const params = { id: (await scene.post(options)).id };
  const live = await otherParent.connect();
  await parent.call(api.createComment, {
    params,
    body: { body: '열이 나요', childId: namesChild ? childId : null },
  });
  await teacher.call(api.createComment, { params, body: { body: '살펴볼게요' } });
  expect(await world.received(otherParent, live)).toEqual([]);
  expect((await parent.call(api.listNotifications)).data[0]).toMatchObject({ kind: 'comment' });

  await teacher.call(api.editPost, { params, body: { comments: 'open' } });
  const replies = await Promise.all(
    actors.map((actor) => scene[actor].attempt(api.listComments, { params })),
  );
  expect(replies.map(({ data, status }) => data?.length ?? status)).toEqual([2, 2, 0, 404, 401]);
  expect((await otherParent.call(api.getPost, { params })).commentCount).toBe(0);
  expect(
    (await otherParent.attempt(api.createComment, { params, body: { body: '저도', childId } })).status,
  ).toBe(400);
});

it('takes no comment once they are off, and keeps the earlier ones', async () => {
  const { teacher, parents, params, say, seenBy } = await thread(false);
  await say(parents[0], 'Thanks');
  await teacher.call(api.editPost, { params, body: { comments: 'off' } });
  for (const person of [teacher, parents[0]])
    expect((await say(person, 'More')).error.code).toBe('comments_off');
  expect(await seenBy(parents[1])).toEqual(['Thanks']);
});

it("marks every teacher's comment as a teacher's", async () => {
  const { teacher, parents, classId, params, say } = await thread(false);
  for (const person of [parents[0], teacher, await world.addTeacher(classId)]) await say(person, 'Hello');
  const comments = await parents[1].call(api.listComments, { params });
  expect(comments.map(({ byTeacher }) => byTeacher)).toEqual([false, true, true]);
});
