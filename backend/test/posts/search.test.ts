import { api } from '@school-family/contract';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { actors, setScene } from '../access/scene.ts';
import { pdf, uploadDocument } from '../support/documents.ts';
import { useWorld } from '../support/world.ts';

const world = useWorld();
const titles = async (person, params, query) =>
  (await person.call(api.listPosts, { params, query })).data.map(({ title }) => title);

it('finds words however they are spaced, in titles, texts and documents', async () => {
  const { teacher, parents, params, post } = await world.classroom('가');
  await post({ title: '현장 체험학습', body: '도시락을\n준비해 주세요.' });
  await post({ kind: 'news', title: null, body: '소나무 아래 풍선 Family Day 100%' });
  const menu = await uploadDocument(teacher, await pdf([['급식 안내'], ['알레르기 유발 식품 Nut Free']]));
  await post({ title: '식단표', mediaIds: [menu.id] });

  const results = {
    현장체험: ['현장 체험학습'],
    '체험 학습': ['현장 체험학습'],
    '도시락 현장': ['현장 체험학습'],
    ['을준비'.normalize('NFD')]: ['현장 체험학습'],
    유발식품: ['식단표'],
    '식단 급식': ['식단표'],
    'NUT fr ee': ['식단표'],
    familyDAY: [null],
    '0%': [null],
    '소 풍': [],
    '도시락 급식': [],
    '%%': [],
    '.*': [],
    '(\\': [],
  };
  for (const [q, expected] of Object.entries(results))
    expect(await titles(parents[0], params, { q }), q).toEqual(expected);
  expect(await titles(teacher, params, { q: '풍선', kind: 'notice' })).toEqual([]);
});

it('finds any stretch of a text, whatever is done to its spaces', async () => {
  const { teacher, params, post } = await world.classroom();
  const letters = fc.array(fc.constantFrom(...'소풍안내aB1%_\\.*[(^$|?+-🌻①'), {
    minLength: 2,
    maxLength: 12,
  });
  const gaps = fc.infiniteStream(fc.constantFrom('', '', ' ', '\n', '\u3000', '\u00a0'));
  const property = fc.asyncProperty(letters, gaps, async (stretch, gap) => {
    const spaced = () => stretch.map((letter) => letter + gap.next().value).join('');
    const { id } = await post({ body: `앞${spaced()}뒤` });
    const { data } = await teacher.call(api.listPosts, { params, query: { q: spaced(), limit: 1 } });
    expect(data[0]?.id).toBe(id);
  });
  await fc.assert(property, { seed: 17, numRuns: 40 });
});

it('finds a post for one child for none of the five callers but its family and the teacher', async () => {
  const scene = await setScene(world);
  const report = await uploadDocument(scene.teacher, await pdf([['상담 기록']]));
  await scene.post({ title: '투약 확인', audienceChildIds: [scene.childId], mediaIds: [report.id] });
  await scene.teacher.call(api.deletePost, { params: { id: (await scene.post({ title: '투약 상담' })).id } });
  for (const q of ['투약', '상담']) {
    const request = { params: { id: scene.classId }, query: { q } };
    const replies = await Promise.all(actors.map((actor) => scene[actor].attempt(api.listPosts, request)));
    expect(replies.map(({ data, status }) => data?.length ?? status)).toEqual([1, 1, 0, 404, 401]);
  }
});

it('lists up to five pinned notices, each for those who can see it', async () => {
  const { teacher, parents, childIds, params, post } = await world.classroom('가', '나');
  const pin = async ({ id }, pinned = true) =>
    teacher.attempt(api.pinPost, { params: { id }, body: { pinned } });
  const own = await post({ title: 'Private', audienceChildIds: [childIds[0]] });
  await pin(own);
  expect(await titles(parents[0], params, { only: 'pinned' })).toEqual(['Private']);
  expect(await titles(parents[1], params, { only: 'pinned' })).toEqual([]);
  expect((await pin(await post({ kind: 'news' }))).status).toBe(400);

  const replies = await Promise.all([1, 2, 3, 4, 5].map(async () => pin(await post())));
  expect(replies.flatMap(({ error }) => error?.code ?? [])).toEqual(['pin_limit']);
  expect((await pin(own, false)).data).toMatchObject({ pinned: false, editedAt: null });
  expect((await pin(await post())).status).toBe(200);
});
