// The npm copy of PostgreSQL comes without pg_dump, so tables go in and out through COPY.
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import pg from 'pg';
import copyStreams from 'pg-copy-streams';
import { listOf, text } from '../../../db/columns.ts';
import { sql } from '../../../db/sql.ts';
import { addFile, openFile, tableFile, type Archive, type NewArchive } from './archive.ts';
import type { Manifest } from './manifest.ts';

type Table = Manifest['tables'][number];

const quoted = pg.escapeIdentifier;
const copyTarget = ({ name, columns }: Table): string =>
  `${quoted(name)} (${columns.map(quoted).join(', ')})`;

export const listTables = sql({
  gives: { name: text, columns: listOf(text) },
  text: () => `
    SELECT relname::text AS name, array_agg(attname::text ORDER BY attnum) AS columns
    FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid
    WHERE relnamespace = 'public'::regnamespace AND relkind = 'r'
      AND attnum > 0 AND NOT attisdropped AND attgenerated = ''
    GROUP BY relname ORDER BY relname`,
});

const foreignKeys = sql({
  gives: { table: text, name: text, definition: text },
  text: () => `
    SELECT conrelid::regclass::text AS table, conname::text AS name, pg_get_constraintdef(oid) AS definition
    FROM pg_constraint WHERE contype = 'f' AND connamespace = 'public'::regnamespace`,
});

export async function holdsRows(client: pg.Client): Promise<boolean> {
  for (const { name } of await listTables(client, {})) {
    if ((await client.query(`SELECT FROM ${quoted(name)} LIMIT 1`)).rowCount) return true;
  }
  return false;
}

export async function saveTable(client: pg.Client, archive: NewArchive, table: Table): Promise<void> {
  const rows = client.query(copyStreams.to(`COPY ${copyTarget(table)} TO STDOUT`));
  await addFile(archive, tableFile(table.name), rows.compose(createGzip()));
}

/** Tables refer to each other in a circle, so the foreign keys come off first, and are checked as they go back. */
export async function loadTables(client: pg.Client, archive: Archive, tables: Table[]): Promise<void> {
  const keys = await foreignKeys(client, {});
  for (const key of keys) await client.query(`ALTER TABLE ${key.table} DROP CONSTRAINT ${quoted(key.name)}`);
  for (const table of tables) {
    await pipeline(
      (await openFile(archive, tableFile(table.name))).stream,
      createGunzip(),
      client.query(copyStreams.from(`COPY ${copyTarget(table)} FROM STDIN`)),
    );
  }
  for (const key of keys) {
    await client.query(`ALTER TABLE ${key.table} ADD CONSTRAINT ${quoted(key.name)} ${key.definition}`);
  }
}
