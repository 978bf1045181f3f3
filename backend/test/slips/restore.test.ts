import { api } from '@school-family/contract';
import { expect, it } from 'vitest';
import { school } from '../operations/school.ts';
import { openInstallation, succeed } from '../operations/scratch.ts';
import { posterIn } from '../support/world.ts';
import { AGREE, answer, answersSeenBy, consent, REFUSE } from './support.ts';

it('a restore brings back no consent that was overturned, and undoes no block or suspension', async () => {
  const { env, world, shelf, teacher, classId, family } = await school();
  const [kept, disputed, overruled] = [await family('가온'), await family('나온'), await family('다온')];
  const father = await world.signIn('나온 아빠');
  await world.enrol(classId, father, { id: disputed.childId });
  const { id } = await posterIn(teacher, classId)({ slip: { questions: [consent] } });
  for (const parent of [kept, disputed, overruled]) await answer(parent, id, parent.childId, AGREE);
  const comment = await father.call(api.createComment, { params: { id }, body: { body: '험한 말' } });
  await succeed(['backup', shelf], env);

  await answer(teacher, id, kept.childId, AGREE);
  await answer(father, id, disputed.childId, REFUSE);
  await answer(teacher, id, overruled.childId, REFUSE);
  await teacher.call(api.blockCommenter, { params: { id, commentId: comment.id } });
  await succeed(['suspend', father.phone], env);
  await world.stop();
  await succeed(['restore', shelf, '--replace'], env);

  const restored = await openInstallation(env);
  const back = await restored.signIn('', teacher.phone);
  expect((await answersSeenBy(back, id)).map(({ values }) => values)).toEqual([[AGREE], null, null]);
  expect(await back.call(api.listComments, { params: { id } })).toEqual([]);
  await expect(restored.signIn('', father.phone)).rejects.toThrow('account_suspended');
}, 180_000);
