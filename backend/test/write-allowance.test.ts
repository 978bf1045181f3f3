import { api } from '@school-family/contract';
import { expect, it } from 'vitest';
import { DAY } from '../src/lib/clock.ts';
import { ask } from './care/requests.ts';
import { createClass } from './support/everyday.ts';
import { useWorld } from './support/world.ts';

const world = useWorld({ env: { WRITTEN_MEGABYTES_PER_USER_PER_DAY: '1' } });
const longText = (count: number) => `${count}`.padEnd(5000, '가');

async function repeatUntilRefused(step: (count: number) => Promise<unknown>) {
  async function repeat() {
    for (let count = 0; count < 25; count++) await step(count);
  }
  await expect(repeat()).rejects.toThrow(/429.*rate_limited.*retryAfterSec/);
}

async function fourClasses() {
  const room = await world.classroom('Minjun');
  const otherClassIds: string[] = [];
  for (let count = 0; count < 3; count++) otherClassIds.push(await createClass(room.teacher));
  return { ...room, otherClassIds };
}

it('bounds the edits of a day, and still lets the account see to a dose and delete', async () => {
  const { teacher, parents, classId, childIds, otherClassIds, post } = await fourClasses();
  const params = { id: (await post({ otherClassIds })).id };
  await repeatUntilRefused((count) =>
    teacher.call(api.editPost, { params, body: { body: longText(count), allClasses: true } }),
  );
  expect((await teacher.attempt(api.createComment, { params, body: { body: 'Hi' } })).status).toBe(429);

  const comment = await parents[0].call(api.createComment, { params, body: { body: 'Hi' } });
  const { id } = await ask(parents[0], classId, childIds[0]);
  await teacher.call(api.moveRequest, { params: { id }, body: { state: 'acknowledged' } });
  await teacher.call(api.deleteComment, { params: { ...params, commentId: comment.id } });
  await teacher.call(api.deletePost, { params, query: { allClasses: 'true' } });
  await teacher.call(api.changeRoster, {
    params: { id: classId },
    body: { rows: [], removedChildIds: childIds },
  });
  await world.advance(DAY);
  await post();
});

it('bounds the posts of a day, counting each copy', async () => {
  const { otherClassIds, post } = await fourClasses();
  await repeatUntilRefused((count) => post({ otherClassIds, body: longText(count) }));
});

it('bounds the classes of a day, also after signing up again', async () => {
  const teacher = await world.signIn();
  await repeatUntilRefused(() => createClass(teacher));
  await teacher.call(api.deleteMe);
  const body = { phone: teacher.phone, code: await world.codeFor(teacher.phone) };
  const again = world.nobody().adopt((await world.nobody().attempt(api.verifyCode, { body })).data);
  await expect(createClass(again)).rejects.toThrow('rate_limited');
});
