import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rename } from 'node:fs/promises';
import path from 'node:path';
import { api } from '@school-family/contract';
import { expect, it } from 'vitest';
import { MINUTE } from '../../src/lib/clock.ts';
import { purgeSteps } from '../../src/services/deletion/apply-rules.ts';
import { purgePending } from '../../src/services/deletion/purge.service.ts';
import { countOverduePurges, purgeJob } from '../../src/services/deletion/receipt.service.ts';
import { upload } from '../support/media.ts';
import { useWorld } from '../support/world.ts';
import { comment, newClass, publish, receiptState, storedKeys, tablesHolding } from './steps.ts';

const world = useWorld();

async function busyTeacher() {
  const { teacher, parents, classId, post } = await world.classroom('Minjun');
  await teacher.call(api.updateMe, { body: { avatarMediaId: (await upload(teacher)).id } });
  const { id } = await post({ mediaIds: [(await upload(teacher)).id, (await upload(teacher, 'video')).id] });
  await comment(parents[0], id, 'Thank you');
  await comment(teacher, id, 'You are welcome');
  await parents[0].call(api.markPostRead, { params: { id } });
  const emptyClassId = await newClass(teacher);
  await publish(teacher, emptyClassId);
  const leftovers = async () => [
    ...(await tablesHolding(world, teacher.id, id, emptyClassId)),
    ...(await storedKeys(world)),
  ];
  return { teacher, classId, leftovers };
}

it('survives kill -9 at every step, and says "purged" only at the end', { timeout: 300_000 }, async () => {
  const { teacher, leftovers } = await busyTeacher();
  const { receiptId } = await teacher.call(api.deleteMe);
  const env = { PATH: process.env.PATH, DATA_DIR: world.dataDir, DATABASE_URL: world.ctx.config.databaseUrl };
  const killAt = async (step: number) => {
    const script = path.join(import.meta.dirname, 'doomed-purge.ts');
    const child = spawn(process.execPath, ['--import', 'tsx', script, String(step)], {
      env,
      stdio: 'inherit',
    });
    expect((await once(child, 'exit'))[1], `step ${step}`).toBe('SIGKILL');
    expect(await receiptState(world, receiptId)).toBe('pending');
  };

  // Before each commit of the account's rows, and of the empty class.
  for (let step = 1; step <= purgeSteps.length + 1; step++) await killAt(step);
  expect(await tablesHolding(world, teacher.id)).toEqual([]);
  // With some of the files removed, and then with all.
  const files = await storedKeys(world);
  await killAt(2);
  expect(await storedKeys(world)).toHaveLength(files.length - 1);
  await killAt(2);
  expect(await storedKeys(world)).toEqual([]);

  await world.drainJobs();
  expect([await receiptState(world, receiptId), await leftovers()]).toEqual(['purged', []]);
});

it('outlasts a storage outage and its own retries, and is reported while overdue', async () => {
  const { teacher, leftovers } = await busyTeacher();
  const [folder, unmounted] = ['media', 'unmounted'].map((name) => path.join(world.dataDir, name));
  const { receiptId } = await teacher.call(api.deleteMe);
  await rename(folder, unmounted);

  for (let tries = 0; tries <= purgeJob.retryLimit; tries++) await world.drainJobs();
  expect(await tablesHolding(world, teacher.id)).toEqual([]);
  expect([await receiptState(world, receiptId), await countOverduePurges(world.ctx)]).toEqual(['pending', 0]);
  await world.advance(11 * MINUTE);
  await rename(unmounted, folder);
  expect((await world.nobody().attempt(api.getHealth)).text).toContain('"overduePurges":1');

  await world.runJob(purgeJob);
  expect([
    await receiptState(world, receiptId),
    await countOverduePurges(world.ctx),
    await leftovers(),
  ]).toEqual(['purged', 0, []]);
});

it('works through more than one batch, with three runs at once', async () => {
  const { teacher, classId, leftovers } = await busyTeacher();
  await world.ctx.pool.query(
    `WITH post AS (
       INSERT INTO "Post" (id, "classId", "authorId", kind, body, "wholeClass", "createdAt")
       SELECT gen_random_uuid(), $1, $2, 'news', 'Hello', true, now() FROM generate_series(1, 1100) RETURNING id)
     INSERT INTO "Media" (id, "ownerId", type, state, use, "mimeType", "sizeBytes", "postId", "createdAt")
     SELECT gen_random_uuid(), $2, 'photo', 'ready', 'post', 'image/jpeg', 1, id, now() FROM post`,
    [classId, teacher.id],
  );
  const { receiptId } = await teacher.call(api.deleteMe);
  await Promise.all([1, 2, 3].map(() => purgePending(world.ctx)));
  expect([await receiptState(world, receiptId), await leftovers()]).toEqual(['purged', []]);
});

it('finishes the others when one account cannot be purged', async () => {
  const [stuck, other] = [await world.signIn(), await world.signIn()];
  await world.ctx.pool.query(
    `CREATE TABLE obstacle (person uuid REFERENCES "User"); INSERT INTO obstacle VALUES ('${stuck.id}')`,
  );
  const tickets = [await stuck.call(api.deleteMe), await other.call(api.deleteMe)];
  const states = () => Promise.all(tickets.map(({ receiptId }) => receiptState(world, receiptId)));
  await expect(purgePending(world.ctx)).rejects.toThrow(/obstacle/);
  expect(await states()).toEqual(['pending', 'purged']);
  await world.ctx.pool.query('DROP TABLE obstacle');
  await purgePending(world.ctx);
  expect(await states()).toEqual(['purged', 'purged']);
});
