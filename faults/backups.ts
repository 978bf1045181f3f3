import assert from 'node:assert/strict';
import { rename } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { api } from '@school-family/contract';
import { DAY } from '../backend/src/lib/clock.ts';
import { backupName, listBackups } from '../backend/src/services/operations/backup/shelf.ts';
import { postNotice } from '../backend/test/support/everyday.ts';
import { upload, wave } from '../backend/test/support/media.ts';
import { ownDisk } from './rigs.ts';
import { checkRestored, openSchool, untilHealth } from './school.ts';
import type { Stage } from './stage.ts';
import { startTraffic } from './traffic.ts';

export async function fullBackupDisk(stage: Stage): Promise<string> {
  const shelf = await stage.folder();
  const disk = ownDisk(stage, shelf, 8);
  const school = await openSchool(stage);
  const { teacher, leaver, classId } = school;
  await stage.command('backup', shelf);
  await stage.command('backup', shelf);
  const [old, recent] = await listBackups(shelf);
  assert(old && recent);
  await rename(old.folder, path.join(shelf, backupName(1, new Date(Date.now() - 29 * DAY), old.fingerprint)));

  await postNotice(teacher, classId, 'Song', [(await upload(teacher, 'audio', wave(120))).id]);
  await disk.fill();
  await assert.rejects(stage.command('backup', shelf), /no space left/);
  assert.deepEqual(await listBackups(shelf), [recent]);
  assert.equal((await stage.health()).backup.state, 'failed');

  // A new process starts a new journal file. The last one still had room in its final block.
  await stage.server.stop();
  await stage.start();
  await disk.fill();
  await leaver.call(api.deleteMe);
  assert.equal((await stage.health()).backup.journalCopy, 'behind');
  await disk.free();
  const seconds = await untilHealth(
    stage,
    'that the journal is copied',
    ({ backup }) => backup.journalCopy === 'ok',
  );
  await stage.restoreOnNewDisk(shelf);
  await checkRestored(stage, school);
  return (
    'The backup failed and /health said so; the expired one was removed and the good one kept. A deletion went ' +
    `through, reached the disk ${seconds} s after it had room, and held in a restore.`
  );
}

export async function lostDataDisk(stage: Stage): Promise<string> {
  const shelf = await stage.folder();
  const school = await openSchool(stage);
  const stopTraffic = await startTraffic(stage);
  await sleep(2000);
  const POSTS = `SELECT id, (SELECT count(*) FROM "Media" WHERE "postId" = p.id) FROM "Post" p WHERE title <> 'Leaving'`;
  const posts = await stage.query<{ id: string }>(`${POSTS} ORDER BY id`);
  await stage.command('backup', shelf);
  await school.leaver.call(api.deleteMe);
  const { deletions } = await stopTraffic();

  await stage.restoreOnNewDisk(shelf);
  await checkRestored(stage, school);
  const deleted = deletions.map(({ userId }) => userId);
  assert.deepEqual(await stage.query('SELECT FROM "User" WHERE id = ANY($1)', [deleted]), []);
  assert.deepEqual(
    await stage.query(`${POSTS} AND id = ANY($1) ORDER BY id`, [posts.map(({ id }) => id)]),
    posts,
  );
  return (
    `From the backup folder alone, all ${posts.length} posts from before a backup under load came back, and none ` +
    `of the ${deleted.length + 1} accounts deleted before, during or after it.`
  );
}
