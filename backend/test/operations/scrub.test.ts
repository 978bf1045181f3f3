import { describe, expect, it, onTestFinished } from 'vitest';
import { advisoryLocks, connect } from '../../src/db/connection.ts';
import { requireSpace, scrubDatabase, scrubNightlyJob } from '../../src/services/operations/scrub.service.ts';
import { World } from '../support/world.ts';
import { embeddedIn, filesHolding, privateFolder, query } from './scratch.ts';

const MARKER = 'Zq7-private-note';

async function databaseWithNotes() {
  const dataDir = await privateFolder();
  const { url } = await embeddedIn(dataDir);
  await query(
    url,
    `CREATE TABLE emptied (note text); CREATE TABLE thinned (note text); CREATE INDEX ON thinned (note);
     INSERT INTO emptied SELECT '${MARKER}' FROM generate_series(1, 50);
     INSERT INTO thinned TABLE emptied UNION ALL SELECT 'stays'; ANALYZE; CHECKPOINT`,
  );
  const deleteNotes = () => query(url, `DELETE FROM emptied; DELETE FROM thinned WHERE note <> 'stays'`);
  const session = await connect(url);
  onTestFinished(() => session.end());
  return { dataDir, url, deleteNotes, session };
}

describe('the scrub', () => {
  it('leaves no deleted text in tables, indexes, statistics or the log, even of an emptied table', async () => {
    const { dataDir, url, deleteNotes } = await databaseWithNotes();
    await deleteNotes();
    await query(url, 'VACUUM ANALYZE');
    expect(await filesHolding(dataDir, MARKER)).not.toEqual([]);
    await scrubDatabase(url, dataDir);
    expect(await filesHolding(dataDir, MARKER)).toEqual([]);
    expect(await query(url, 'TABLE thinned')).toEqual([{ note: 'stays' }]);
  });

  it('waits for a transaction that can still see the deleted rows', async () => {
    const { dataDir, url, deleteNotes, session } = await databaseWithNotes();
    await session.query('BEGIN ISOLATION LEVEL REPEATABLE READ; SELECT 1');
    await deleteNotes();
    const scrubbed = scrubDatabase(url, dataDir);
    const watching = `SELECT FROM pg_stat_activity WHERE query LIKE '%age(backend_xmin)%' AND pid <> pg_backend_pid()`;
    await expect.poll(() => query(url, watching)).toHaveLength(1);
    await session.query('COMMIT');
    await scrubbed;
    expect(await filesHolding(dataDir, MARKER)).toEqual([]);
  });

  it('gives way to a table in use, so that others are served, and then finishes', async () => {
    const { dataDir, url, deleteNotes, session } = await databaseWithNotes();
    await deleteNotes();
    await session.query('BEGIN; LOCK thinned IN ACCESS SHARE MODE');
    const lines: string[] = [];
    const scrubbed = scrubDatabase(url, dataDir, (line) => lines.push(line));
    await expect.poll(() => lines.join()).toContain('Giving way');
    expect(await query(url, 'TABLE thinned')).toEqual([{ note: 'stays' }]);
    await session.query('COMMIT');
    await scrubbed;
    expect(await filesHolding(dataDir, MARKER)).toEqual([]);
  });

  it('waits for a backup to finish', async () => {
    const { dataDir, url, session } = await databaseWithNotes();
    await session.query(`SELECT pg_advisory_lock(${advisoryLocks.maintenance})`);
    const lines: string[] = [];
    const scrubbed = scrubDatabase(url, dataDir, (line) => lines.push(line));
    await expect.poll(() => lines).toEqual([expect.stringContaining('Waiting')]);
    await session.query('SELECT pg_advisory_unlock_all()');
    await scrubbed;
    expect(lines.at(-1)).toBe('Tables rewritten: 2 of 2');
  });

  it('needs room for the largest table and a log of all', () => {
    const tables = [100, 300].map((megabytes) => ({ name: 't', bytes: megabytes * 2 ** 20 }));
    expect(() => requireSpace(tables, 500 * 2 ** 20)).toThrow(
      'needs 764 MB free in DATA_DIR, and there are 500 MB',
    );
    expect(() => requireSpace(tables, 764 * 2 ** 20)).not.toThrow();
  });

  it("runs at night on the embedded database, and never on an operator's own", async () => {
    const { dataDir, url, deleteNotes } = await databaseWithNotes();
    const world = await new World().start({ env: { DATA_DIR: dataDir, DATABASE_URL: url } });
    onTestFinished(() => world.stop());
    await deleteNotes();
    await world.runJob(scrubNightlyJob);
    expect(await filesHolding(dataDir, MARKER)).not.toEqual([]);
    world.ctx.config.isDatabaseEmbedded = true;
    await world.runJob(scrubNightlyJob);
    expect(await filesHolding(dataDir, MARKER)).toEqual([]);
  });
});
