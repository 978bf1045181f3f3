// Records what a release stores, for releases.test.ts. Needs pg_dump 18 on the PATH.
//   npx tsx backend/test/operations/releases/record.ts VERSION /path/to/its/backend/dist/cli/main.js
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cp, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { runCommand, serve } from '../../support/command.ts';
import { SmsSink } from '../../support/sms-sink.ts';
import { playSchool } from './school.ts';
import { viewOf, type Recording } from './views.ts';

const [version, program] = process.argv.slice(2);
const folder = await mkdtemp(path.join(tmpdir(), 'release-'));
const inFolder = (...names: string[]): string => path.join(folder, ...names);
const shell = (script: string): unknown => execFileSync('sh', ['-ec', script], { cwd: folder });

const sms = await new SmsSink().start();
const settings = { DATA_DIR: inFolder('live'), SMS_URL: sms.url, PUBLIC_URL: 'http://school.test' };
await mkdir(settings.DATA_DIR);
await writeFile(inFolder('live/secret'), 'a-made-up-secret-that-guards-only-test-data\n');
const server = await serve(settings, program);
try {
  const { people, untexted } = await playSchool(server.url, sms, async () => {
    const { exitCode, output } = await runCommand(['backup', inFolder('backups')], settings, program);
    assert.equal(exitCode, 0, output);
  });
  // Lets the jobs run that clear inboxes and purge the deleted account.
  await sleep(5000);
  const recording: Recording = { recordedAt: new Date().toISOString(), people: {}, untexted };
  for (const [role, { phone, refreshToken, accessToken }] of people)
    recording.people[role] = { phone, refreshToken, view: await viewOf(server.url, accessToken) };
  await writeFile(inFolder('recording.json'), JSON.stringify(recording));

  // The database is kept as SQL, which takes a hundredth of the space of its files.
  shell(
    'pg_dump --inserts --no-owner -h "$PWD/live/postgres" -U school_family | grep -v "^.\\(un\\)\\?restrict " > database.sql',
  );
  // The npm copy of PostgreSQL gives each column an option of its own, which other builds refuse in SQL.
  shell(`sed -i '/ SET (pg_attver=/d' database.sql`);
  for (const name of ['secret', 'media', 'journal'])
    await cp(inFolder('live', name), inFolder('data', name), { recursive: true });
  // A manifest names the journal's folder, which is particular to this run.
  shell(`cd backups/school-family-*
    sed -i 's|${settings.DATA_DIR}|/lost-disk|' manifest.json
    sed -i "s|.*  manifest.json|$(sha256sum manifest.json)|" SHA256SUMS`);
  shell(
    'tar --owner=0 --group=0 --numeric-owner -czf release.tar.gz recording.json database.sql data backups',
  );
  await cp(inFolder('release.tar.gz'), path.join(import.meta.dirname, `${version}.tar.gz`));
} finally {
  await server.stop();
  sms.stop();
  await rm(folder, { recursive: true });
}
