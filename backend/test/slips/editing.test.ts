import { api } from '@school-family/contract';
import { expect, it } from 'vitest';
import { useWorld } from '../support/world.ts';
import { AGREE, answer, answersSeenBy, classWithSlip, consent, note, slipSeenBy } from './support.ts';

const world = useWorld({ env: { CODES_PER_ADDRESS_PER_HOUR: '100000' } });
const swapped = { questions: [{ ...consent, options: consent.options.toReversed() }] };

async function editable() {
  const scene = await classWithSlip(world);
  const { teacher, mother, id, minjun } = scene;
  return {
    ...scene,
    edit: (body) => teacher.call(api.editPost, { params: { id }, body }),
    answerVersion: (version: number) =>
      mother.attempt(api.answerSlip, { params: { id, childId: minjun }, body: { values: [AGREE], version } }),
    seen: () => mother.call(api.getPost, { params: { id } }),
  };
}

it.each([
  [{ kind: 'news' }, 'slip'],
  [{ slip: { questions: [] } }, 'slip.questions'],
  [{ slip: { questions: Array(11).fill(consent) } }, 'slip.questions'],
  [{ slip: { questions: [{ ...consent, prompt: ' ' }] } }, 'slip.questions.0.prompt'],
  [{ slip: { questions: [{ ...consent, options: [] }] } }, 'slip.questions.0.options'],
  [
    { slip: { questions: [{ ...consent, options: ['동의', '동의 '.normalize('NFD')] }] } },
    'slip.questions.0.options.1',
  ],
  [{ slip: { questions: [consent], dueAt: '2020-03-02T18:00:00+09:00' } }, 'slip.dueAt'],
])('refuses a slip that could not be answered, and posts nothing (%#)', async (fault, field) => {
  const { teacher, params } = await world.classroom();
  const body = { kind: 'notice', title: '소풍', slip: { questions: [consent] }, ...fault } as never;
  const { error } = await teacher.attempt(api.createPost, { params, body });
  expect(Object.keys(error.fields)).toEqual([field]);
  expect((await teacher.call(api.listPosts, { params })).data).toEqual([]);
});

it('asks everyone again when answered questions change, and only once if the edit is repeated', async () => {
  const { teacher, mother, id, minjun, edit, seen } = await editable();
  await answer(mother, id, minjun, AGREE);
  await edit({ slip: swapped });
  expect(await seen()).toMatchObject({ read: false, slip: { state: 'unanswered' } });
  await answer(mother, id, minjun, AGREE);
  await edit({ slip: swapped });
  expect(await slipSeenBy(teacher, id)).toMatchObject({ answeredCount: 1 });
});

it('keeps answers through an edit of the text or the deadline', async () => {
  const { teacher, mother, id, minjun, edit, answerVersion, seen } = await editable();
  const { version } = await seen();
  await answer(mother, id, minjun, AGREE);
  await edit({ body: '오타를 고쳤습니다.' });
  await edit({ slip: { questions: [consent, note], dueAt: '2099-03-02T18:00:00+09:00' } });
  expect(await slipSeenBy(teacher, id)).toMatchObject({
    answeredCount: 1,
    dueAt: '2099-03-02T09:00:00.000Z',
  });
  expect((await answerVersion(version)).status).toBe(200);
});

it.each([
  ['new questions', [{ slip: swapped }]],
  ['a correction', [{ body: '8시에 모입니다.', askToReread: true }]],
  ['a slip that was taken off and replaced', [{ slip: null }, { slip: swapped }]],
])('refuses an answer that was given before %s', async (_name, edits) => {
  const { teacher, id, edit, answerVersion, seen } = await editable();
  const { version } = await seen();
  for (const body of edits) await edit(body);
  expect(await answerVersion(version)).toMatchObject({ status: 409, error: { code: 'slip_changed' } });
  expect((await answersSeenBy(teacher, id))[0]!.values).toBeNull();
  expect((await answerVersion((await seen()).version)).status).toBe(200);
});

it('changes questions quietly while nobody has answered', async () => {
  const { mother, id, edit, seen } = await editable();
  await mother.call(api.markPostRead, { params: { id } });
  await edit({ slip: swapped });
  expect(await seen()).toMatchObject({ read: true, slip: swapped });
});
