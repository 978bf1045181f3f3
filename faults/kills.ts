import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { api } from '@school-family/contract';
import { clusterPid } from '../backend/src/db/embedded-cluster.ts';
import { createStorage } from '../backend/src/gateways/storage/index.ts';
import { mediaIdOfKey } from '../backend/src/services/media/files.ts';
import { download } from '../backend/test/support/everyday.ts';
import { untilPurged } from './school.ts';
import { PersistentClient, until, type Stage } from './stage.ts';
import { PARENTS, startTraffic, type Acknowledged } from './traffic.ts';

const ROUNDS = 20;

/** Kills this stage's PostgreSQL with all its children, as a machine out of memory might. */
async function killDatabase(stage: Stage): Promise<void> {
  const pid = await clusterPid(stage.dataDir);
  assert(pid);
  const table = execFileSync('ps', ['-A', '-o', 'pid=,ppid='], { encoding: 'utf8' });
  const children = [...table.matchAll(/(\d+) +(\d+)/g)].filter(([, , parent]) => Number(parent) === pid);
  for (const victim of [pid, ...children.map(([, child]) => Number(child))]) {
    try {
      process.kill(victim, 'SIGKILL');
    } catch {
      // It noticed that its parent was gone, and left first.
    }
  }
}

async function checkPosts(stage: Stage, { teacher, classId, posts }: Acknowledged): Promise<void> {
  const stored = await stage.query<{ id: string; title: string; photos: number; inboxRows: number }>(
    `SELECT id, title, (SELECT count(*)::int FROM "Media" WHERE "postId" = p.id) AS photos,
       (SELECT count(*)::int FROM "Notification" WHERE "postId" = p.id) AS "inboxRows"
     FROM "Post" p WHERE "classId" = $1 ORDER BY id`,
    [classId],
  );
  const expected = posts
    .map((post) => ({ ...post, inboxRows: PARENTS }))
    .sort((a, b) => (a.id < b.id ? -1 : 1));
  assert.deepEqual(stored, expected, 'each acknowledged post once, with its photos and inbox rows');
  for (const { id } of posts.filter(({ photos }) => photos > 0)) {
    const { media } = await teacher.call(api.getPost, { params: { id } });
    for (const { url, thumbUrl, sizeBytes } of media) {
      assert.equal((await download(teacher.url, url)).length, sizeBytes);
      assert((await download(teacher.url, thumbUrl ?? '')).length > 0);
    }
  }
}

async function checkJoins(stage: Stage, { joins }: Acknowledged): Promise<void> {
  const stored = await stage.query(
    `SELECT m."userId", c.id AS "childId" FROM "Membership" m JOIN "Child" c USING ("classId")
     JOIN "Guardian" g ON g."childId" = c.id AND g."userId" = m."userId" WHERE m."userId" = ANY($1) ORDER BY 1`,
    [joins.map(({ userId }) => userId)],
  );
  assert.deepEqual(
    stored,
    joins.toSorted((a, b) => (a.userId < b.userId ? -1 : 1)),
    'each join once',
  );
}

/** Returns how long the last purge took to finish. One that was under way at a kill waits for its job to expire. */
async function checkDeletions(stage: Stage, { teacher, deletions }: Acknowledged): Promise<number> {
  const startedAt = Date.now();
  for (const { receiptId } of deletions) await untilPurged(teacher, receiptId);
  const seconds = Math.ceil((Date.now() - startedAt) / 1000);
  const left = await stage.query('SELECT FROM "User" WHERE id = ANY($1)', [
    deletions.map(({ userId }) => userId),
  ]);
  assert.equal(left.length, 0, 'no deleted account is left');
  const known = new Set((await stage.query<{ id: string }>('SELECT id FROM "Media"')).map(({ id }) => id));
  for await (const { key } of createStorage(stage).list())
    assert(known.has(mediaIdOfKey(key) ?? ''), `${key} has no row`);
  return seconds;
}

export async function kills(stage: Stage): Promise<string> {
  await stage.start();
  const stopTraffic = await startTraffic(stage);
  const isHealthy = async (): Promise<boolean> => (await fetch(`${stage.server.url}/health`)).ok;
  let slowestRecovery = 0;
  for (let round = 0; round < ROUNDS; round++) {
    // The pause differs each round, so that the kills fall on different steps.
    const pause = 500 + ((round * 137) % 500);
    await sleep(pause);
    await stage.server.stop('SIGKILL');
    await stage.start();
    await sleep(pause);
    await killDatabase(stage);
    slowestRecovery = Math.max(slowestRecovery, await until('the database is back', isHealthy));
  }
  const done = await stopTraffic();
  const purgeSec = await checkDeletions(stage, done);
  await checkPosts(stage, done);
  await checkJoins(stage, done);
  const photos = done.posts.reduce((sum, post) => sum + post.photos, 0);
  return (
    `${ROUNDS} kills of the server and ${ROUNDS} of the database; ${done.posts.length} posts, ${photos} photos, ` +
    `${done.joins.length} joins and ${done.deletions.length} deletions acknowledged, ${PersistentClient.repeated} ` +
    `requests repeated; none lost or doubled. The database was back within ${slowestRecovery} s, and the last ` +
    `purge ended ${purgeSec} s after the traffic.`
  );
}
