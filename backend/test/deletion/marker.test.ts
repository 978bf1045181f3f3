import { readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { api } from '@school-family/contract';
import { expect, it, onTestFinished } from 'vitest';
import { loadSecret } from '../../src/config/secret.ts';
import { startEmbeddedDatabase } from '../../src/db/embedded.ts';
import { columnRules, storageRules } from '../../src/services/deletion/rules.ts';
import { openArchive, readSmallFile } from '../../src/services/operations/backup/archive.ts';
import { backUp } from '../../src/services/operations/backup/backup.service.ts';
import { scrubDatabase } from '../../src/services/operations/scrub.service.ts';
import { scratchFolder } from '../support/database.ts';
import { World } from '../support/world.ts';
import { bystanders, markedAccount } from './marked-account.ts';
import { dump, hasFiles, receiptState, storedKeys, tablesHolding } from './steps.ts';

type Markers = Record<string, string | Buffer>;

function foundIn(markers: Markers, bytes: Buffer) {
  return Object.keys(markers).filter((name) => bytes.includes(markers[name]!));
}

async function foundInFolder(markers: Markers, folder: string) {
  const found = new Set<string>();
  for (const entry of await readdir(folder, { recursive: true, withFileTypes: true })) {
    if (!entry.isFile()) continue;
    // PostgreSQL removes files while this runs.
    const bytes = await readFile(path.join(entry.parentPath, entry.name)).catch((error) => {
      if (error.code !== 'ENOENT') throw error;
      return Buffer.alloc(0);
    });
    for (const name of foundIn(markers, bytes)) found.add(name);
  }
  return [...found].sort();
}

/** Makes a backup, and searches it as someone who has its passphrase could. */
async function foundInNewBackup(markers: Markers, { ctx: { config, storage } }: World, shelf: string) {
  const [passphrase, print] = ['sunflower', () => undefined];
  const folder = await backUp(
    { config, storage, secret: await loadSecret(config), passphrase, print },
    shelf,
  );
  const archive = await openArchive(folder, passphrase);
  const contents: Buffer[] = [];
  for (const name of [...archive.sums.keys()].filter((name) => /^(tables|media)\//.test(name))) {
    const bytes = await readSmallFile(archive, name);
    contents.push(name.endsWith('.gz') ? gunzipSync(bytes) : bytes);
  }
  return foundIn(markers, Buffer.concat(contents));
}

/** Leaves out the counters and the queue, which every request moves. */
async function lastingRows(world: World) {
  return (await dump(world)).filter(
    ({ schema, table }) => schema === 'public' && !['RateLimit', 'SignInCode', 'SentText'].includes(table),
  );
}

it('leaves no trace of a person, and all of everyone else', { timeout: 300_000 }, async () => {
  const [dataDir, shelf] = [await scratchFolder(), await scratchFolder()];
  const database = await startEmbeddedDatabase(dataDir);
  const world = await new World().start({ env: { DATA_DIR: dataDir, DATABASE_URL: database.url } });
  onTestFinished(async () => {
    await world.stop();
    await database.stop();
    for (const folder of [dataDir, shelf]) await rm(folder, { recursive: true, force: true });
  });
  const others = await bystanders(world);
  const [rowsBefore, filesBefore] = [await lastingRows(world), await storedKeys(world)];
  const { person, childId, texts, files, kept } = await markedAccount(world, others);
  const pieces = Object.entries(files).map(([name, bytes]) => [name, bytes.subarray(-200, -100)]);
  const markers: Markers = { ...texts, ...Object.fromEntries(pieces) };
  const inDump = async () => foundIn(markers, Buffer.from(JSON.stringify(await dump(world)))).sort();

  // The account reaches every rule, so a table that is added later fails here until it is marked too.
  for (const [subject, id] of [
    ['account', person.id],
    ['child', childId],
  ] as const)
    for (const { table, column } of columnRules(subject)) {
      if (table === 'FormerGuardian' && subject === 'child') continue;
      const { rowCount } = await world.ctx.pool.query(`SELECT FROM "${table}" WHERE "${column}" = $1`, [id]);
      expect(rowCount, `${table}.${column}`).toBeGreaterThan(0);
    }
  await world.ctx.pool.query('ANALYZE');
  expect(await inDump()).toEqual(
    expect.arrayContaining(
      Object.keys(texts).filter((name) => !['textBeforeEdit', 'wrongName'].includes(name)),
    ),
  );
  expect(await foundInFolder(markers, dataDir)).toEqual(Object.keys(markers).sort());
  expect(await foundInNewBackup(markers, world, shelf)).toEqual(
    expect.arrayContaining(['medicine', 'slipAnswer', 'documentText', 'document.pages', 'photo.file']),
  );

  const { receiptId } = await person.call(api.deleteMe);
  await world.drainJobs();
  expect(await receiptState(world, receiptId)).toBe('purged');
  expect(await inDump()).toEqual([]);
  expect(await tablesHolding(world, person.id, childId)).toEqual([]);
  expect(foundIn(markers, Buffer.from(world.logLines.join()))).toEqual([]);
  expect(await foundInFolder(markers, path.join(dataDir, 'media'))).toEqual([]);
  expect(await foundInFolder(markers, dataDir), "PostgreSQL's files before a scrub").toContain('childName');

  await scrubDatabase(database.url, dataDir);
  expect(await foundInFolder(markers, dataDir)).toEqual([]);
  expect(Object.keys(storageRules.dataFolder)).toEqual(expect.arrayContaining(await readdir(dataDir)));
  expect(await foundInNewBackup(markers, world, shelf)).toEqual([]);
  expect(
    await foundInFolder(markers, shelf),
    'the backups and their journal, without the passphrase',
  ).toEqual([]);

  const rowsAfter = await lastingRows(world);
  expect(rowsAfter).toEqual(expect.arrayContaining(rowsBefore));
  const added = rowsAfter.filter(({ json }) => !rowsBefore.some((row) => row.json === json));
  const keptIds = [
    receiptId,
    kept.postId,
    kept.classId,
    kept.recording.id,
    ...kept.requestIds,
    'On paper',
    // What the others are told, and the two cancelled doses that it points at.
    '_erased"',
    'request_cancelled',
    'data_deleted',
    kept.invitationId,
    kept.phone,
    `****-${kept.phone.slice(-4)}`,
  ];
  expect(added.filter(({ json }) => !keptIds.some((id) => json.includes(id)))).toEqual([]);
  expect(keptIds.filter((id) => !added.some(({ json }) => json.includes(id)))).toEqual([]);
  expect((await storedKeys(world)).filter((key) => !key.includes(kept.recording.id))).toEqual(filesBefore);
  expect(await hasFiles(world, kept.recording.id)).toBe(true);
  expect(await world.ctx.prisma.deletionReceipt.findMany()).toEqual([
    { id: receiptId, userId: null, requestedAt: expect.any(Date), purgedAt: expect.any(Date) },
  ]);
});
