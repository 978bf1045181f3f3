import { api } from '@school-family/contract';
import { expect, it } from 'vitest';
import { after, DAY, HOUR } from '../../src/lib/clock.ts';
import { sendDuePostsJob } from '../../src/services/posts/schedule.service.ts';
import { actors, setScene } from '../access/scene.ts';
import { uploadPhoto } from '../support/everyday.ts';
import { useWorld } from '../support/world.ts';

const world = useWorld();
const later = (ms: number) => after(world.ctx.clock.now(), ms).toISOString();
const titles = async (person, params, query = {}) =>
  (await person.call(api.listPosts, { params, query })).data.map(({ title }) => title);

async function wait(ms: number) {
  await world.advance(ms);
  await Promise.all([1, 2, 3].map(() => world.runJob(sendDuePostsJob)));
}

it('shows a waiting post to none of the five callers but the teacher', async () => {
  const scene = await setScene(world);
  const { teacher, parent, classId } = scene;
  const live = await parent.connect();
  const before = await parent.call(api.listClasses);
  const { id } = await scene.post({
    title: '깜짝 소풍',
    publishAt: later(HOUR),
    mediaIds: [(await uploadPhoto(teacher)).id],
  });

  const body = { body: '네' };
  for (const endpoint of [api.getPost, api.listComments, api.markPostRead, api.createComment]) {
    const request = { params: { id }, body: endpoint === api.createComment ? body : undefined };
    const replies = await Promise.all(actors.map((actor) => scene[actor].attempt(endpoint, request)));
    expect(
      replies.map(({ status }) => status < 300 || status),
      endpoint.path,
    ).toEqual([true, 404, 404, 404, 401]);
  }
  const params = { id: classId };
  for (const query of [{}, { kind: 'notice' }, { q: '깜짝' }, { only: 'scheduled' }] as const) {
    const replies = await Promise.all(
      actors.map((actor) => scene[actor].attempt(api.listPosts, { params, query })),
    );
    expect(replies.map((reply) => JSON.stringify(reply).includes(id))).toEqual([
      true,
      false,
      false,
      false,
      false,
    ]);
  }
  expect((await parent.call(api.listAlbum, { params })).data).toEqual([]);
  expect(await parent.call(api.listClasses)).toEqual(before);
  expect(await world.received(parent, live)).toEqual([]);
});

it('sends it once at its time, to the top of the timeline, with no sign of earlier edits', async () => {
  const {
    teacher,
    parents: [parent],
    params,
    post,
  } = await world.classroom('가');
  const { id } = await post({ title: 'Draft', publishAt: later(HOUR) });
  await post({ title: 'Meanwhile' });
  await teacher.call(api.editPost, {
    params: { id },
    body: { title: 'Final', publishAt: later(2 * HOUR), askToReread: true },
  });
  await wait(HOUR);
  expect(await titles(parent, params)).toEqual(['Meanwhile']);

  await wait(HOUR);
  expect(await titles(parent, params)).toEqual(['Final', 'Meanwhile']);
  expect(await parent.call(api.getPost, { params: { id } })).toMatchObject({
    publishAt: null,
    editedAt: null,
  });
  const inbox = await parent.call(api.listNotifications);
  expect(inbox.data.filter(({ targetId }) => targetId === id)).toHaveLength(1);
});

it('can be sent early or cancelled, but not taken back', async () => {
  const {
    teacher,
    parents: [parent],
    params,
    post,
  } = await world.classroom('가');
  const [early, cancelled] = [
    await post({ title: 'Early', publishAt: later(HOUR) }),
    await post({ publishAt: later(HOUR) }),
  ];
  const edit = (publishAt) =>
    teacher.attempt(api.editPost, { params: { id: early.id }, body: { publishAt } });
  await Promise.all([edit(null), edit(null)]);
  expect((await edit(later(DAY))).error.code).toBe('already_published');
  await teacher.call(api.deletePost, { params: { id: cancelled.id } });
  await wait(2 * HOUR);
  expect(await titles(parent, params)).toEqual(['Early']);
  expect((await parent.call(api.listNotifications)).data).toHaveLength(1);
});

it('holds back the post of a teacher who has left, and one in an archived class', async () => {
  const [left, archived] = [await world.classroom('가'), await world.classroom('나')];
  for (const { post } of [left, archived]) await post({ publishAt: later(HOUR) });
  await world.addTeacher(left.classId);
  await world.ctx.prisma.membership.deleteMany({ where: { userId: left.teacher.id } });
  await archived.teacher.call(api.archiveClass, { params: archived.params });
  await wait(2 * HOUR);
  for (const { parents, params } of [left, archived]) expect(await titles(parents[0], params)).toEqual([]);
});

it('refuses a time that has passed or is years away, an urgent notice, and a slip that would be closed by then', async () => {
  const { teacher, post } = await world.classroom();
  await expect(post({ publishAt: later(-HOUR) })).rejects.toThrow('publishAt: in_the_past');
  await expect(post({ publishAt: later(800 * DAY) })).rejects.toThrow('publishAt: too_far_ahead');
  await expect(post({ publishAt: later(HOUR), urgent: true })).rejects.toThrow('urgent: invalid');
  const slip = { questions: [{ prompt: '메모', type: 'text' }], dueAt: later(DAY) };
  const { id } = await post({ publishAt: later(HOUR), slip });
  const moving = teacher.call(api.editPost, { params: { id }, body: { publishAt: later(2 * DAY) } });
  await expect(moving).rejects.toThrow('deadline_too_early');
});
