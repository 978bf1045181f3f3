import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { turnsByKey } from '../src/lib/turns.ts';
import { confirmPostViewer } from '../src/services/access/callers.ts';
import { readAccessToken } from '../src/services/auth/access-token.ts';
import { useWorld } from './support/world.ts';

const world = useWorld();

it('callers whose guards share one statement each get their own answer', async () => {
  const { teacher, parents, childIds, post } = await world.classroom('김민준', '이서연');
  const { id } = await post({ audienceChildIds: [childIds[1]] });
  const [asTeacher, asOther, asChosen] = [teacher, ...parents].map(({ accessToken }) =>
    readAccessToken(world.ctx, accessToken),
  );
  const signedOut = { ...asChosen, sessionId: randomUUID() };
  const answers = await Promise.all(
    [signedOut, asOther, asTeacher, signedOut, asChosen, asOther].map((caller) =>
      confirmPostViewer(world.ctx, caller, id).then(
        ({ role }) => role,
        ({ code }) => code,
      ),
    ),
  );
  expect(answers).toEqual([
    'unauthenticated',
    'not_found',
    'teacher',
    'unauthenticated',
    'parent',
    'not_found',
  ]);
});

it("one account's tasks take turns, also after a failure, and keep no other account waiting", async () => {
  const inTurn = turnsByKey(2);
  const running = new Map();
  const start = (key, name) =>
    inTurn(key, () => new Promise((_, fail) => running.set(name, fail))).catch(() => running.delete(name));
  for (const name of ['a1', 'a2', 'a3', 'b1']) void start(name[0], name);
  await setImmediate();
  expect([...running.keys()]).toEqual(['a1', 'a2', 'b1']);

  running.get('a1')();
  running.get('a2')();
  await setImmediate();
  for (const name of ['a4', 'a5']) void start('a', name);
  await setImmediate();
  expect([...running.keys()]).toEqual(['b1', 'a3', 'a4']);
});
