// The embedded database comes without pg_dump, so tables go in and out through COPY.
import { createReadStream } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import pg from 'pg';
import copyStreams from 'pg-copy-streams';
import { addFile, tableFile } from './archive.ts';
import type { Archive, Manifest } from './archive.ts';

type Table = Manifest['tables'][number];

const quoted = pg.escapeIdentifier;
const copyTarget = ({ name, columns }: Table): string =>
  `${quoted(name)} (${columns.map(quoted).join(', ')})`;

export async function listTables(client: pg.Client): Promise<Table[]> {
  const { rows } = await client.query<Table>(`
    SELECT relname AS name, array_agg(attname::text ORDER BY attnum) AS columns
    FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid
    WHERE relnamespace = 'public'::regnamespace AND relkind = 'r'
      AND attnum > 0 AND NOT attisdropped AND attgenerated = ''
    GROUP BY relname ORDER BY relname`);
  return rows;
}

export async function holdsRows(client: pg.Client): Promise<boolean> {
  for (const { name } of await listTables(client)) {
    if ((await client.query(`SELECT FROM ${quoted(name)} LIMIT 1`)).rowCount) return true;
  }
  return false;
}

export async function saveTable(client: pg.Client, archive: Archive, table: Table): Promise<void> {
  const rows = client.query(copyStreams.to(`COPY ${copyTarget(table)} TO STDOUT`));
  await addFile(archive, tableFile(table.name), rows.compose(createGzip()));
}

/** Tables refer to each other in a circle, so the foreign keys come off first, and are checked as they go back. */
export async function loadTables(client: pg.Client, archive: Archive, tables: Table[]): Promise<void> {
  const { rows: keys } = await client.query<{ table: string; name: string; definition: string }>(`
    SELECT conrelid::regclass::text AS table, conname AS name, pg_get_constraintdef(oid) AS definition
    FROM pg_constraint WHERE contype = 'f' AND connamespace = 'public'::regnamespace`);
  for (const key of keys) await client.query(`ALTER TABLE ${key.table} DROP CONSTRAINT ${quoted(key.name)}`);
  for (const table of tables) {
    await pipeline(
      createReadStream(path.join(archive.folder, tableFile(table.name))),
      createGunzip(),
      client.query(copyStreams.from(`COPY ${copyTarget(table)} FROM STDIN`)),
    );
  }
  for (const key of keys) {
    await client.query(`ALTER TABLE ${key.table} ADD CONSTRAINT ${quoted(key.name)} ${key.definition}`);
  }
}
