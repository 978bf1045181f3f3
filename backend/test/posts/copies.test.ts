import { api } from '@school-family/contract';
import { expect, it } from 'vitest';
import { download, uploadPhoto } from '../support/everyday.ts';
import { useWorld } from '../support/world.ts';

const world = useWorld();
const slip = { questions: [{ prompt: '참석', type: 'one', options: ['예', '아니요'] }] };

/** A teacher of three classes, and a parent with a child in the first two. */
async function school() {
  const room = await world.classroom('첫째');
  const {
    teacher,
    parents: [parent],
  } = room;
  const otherClassIds: string[] = [];
  for (const name of ['10반', '2반'])
    otherClassIds.push((await teacher.call(api.createClass, { body: { name } })).id);
  await world.enrol(otherClassIds[0], parent, '둘째');
  const postsIn = async (id: string) => (await teacher.call(api.listPosts, { params: { id } })).data;
  const allPosts = async () => (await Promise.all([room.classId, ...otherClassIds].map(postsIn))).flat();
  return { ...room, parent, otherClassIds, allPosts };
}

it('gives each class a copy with its own files, receipts and slip, and lists their counts', async () => {
  const { teacher, parent, childIds, otherClassIds, post, allPosts } = await school();
  const { id } = await post({ otherClassIds, slip, mediaIds: [(await uploadPhoto(teacher)).id] });
  await parent.call(api.answerSlip, { params: { id, childId: childIds[0] }, body: { values: [[0]] } });
  expect(await teacher.call(api.listPostCopies, { params: { id } })).toMatchObject([
    { className: '2반', readCount: 0, audienceCount: 0 },
    { className: '10반', readCount: 0, audienceCount: 1, slip: { answeredCount: 0, childCount: 1 } },
    { className: 'Sunflower 5', readCount: 1, audienceCount: 1, slip: { answeredCount: 1 } },
  ]);
  expect(await parent.call(api.getPost, { params: { id } })).not.toHaveProperty('batchId');

  await teacher.call(api.deletePost, { params: { id } });
  const left = await allPosts();
  expect(left).toHaveLength(2);
  for (const { media } of left) expect((await download(world.url, media[0].url)).length).toBeGreaterThan(0);
});

it('edits and deletes in one class unless asked to do so in all', async () => {
  const { teacher, otherClassIds, post, allPosts } = await school();
  const params = { id: (await post({ otherClassIds })).id };
  await teacher.call(api.editPost, { params, body: { title: 'Ours' } });
  const mediaIds = [(await uploadPhoto(teacher)).id];
  await teacher.call(api.editPost, { params, body: { body: 'At eight', mediaIds, allClasses: true } });
  expect((await allPosts()).map(({ title, body, media }) => [title, body, media.length])).toEqual([
    ['Ours', 'At eight', 1],
    ['Picnic', 'At eight', 1],
    ['Picnic', 'At eight', 1],
  ]);
  await teacher.call(api.deletePost, { params, query: { allClasses: 'true' } });
  expect(await allPosts()).toEqual([]);
});

it('sends to no class unless the caller can post in all of them', async () => {
  const { teacher, childIds, otherClassIds, post, allPosts } = await school();
  const [strange, asParent] = [await world.classroom(), await world.classroom()];
  await world.enrol(asParent.classId, teacher, '셋째');
  await teacher.call(api.archiveClass, { params: { id: otherClassIds[1] } });
  for (const classId of [strange.classId, asParent.classId, otherClassIds[1]])
    await expect(post({ otherClassIds: [otherClassIds[0], classId] })).rejects.toThrow('otherClassIds');
  await expect(post({ otherClassIds: [otherClassIds[0]], audienceChildIds: childIds })).rejects.toThrow(
    'otherClassIds',
  );
  expect(await allPosts()).toEqual([]);
});

it("keeps one class's teacher out of the other classes' copies", async () => {
  const { teacher, classId, otherClassIds, post } = await school();
  const second = await world.addTeacher(classId);
  await world.enrol(otherClassIds[0], second, '넷째');
  const params = { id: (await post({ otherClassIds })).id };
  expect(await second.call(api.listPostCopies, { params })).toMatchObject([{ classId }]);
  await world.ctx.prisma.membership.deleteMany({ where: { classId, userId: teacher.id } });
  await second.call(api.deletePost, { params, query: { allClasses: 'true' } });
  expect((await teacher.call(api.listPosts, { params: { id: otherClassIds[0] } })).data).toHaveLength(1);
});
