import { describe, expect, inject, it } from 'vitest';
import { schemaSql } from '../../prisma/schema-sql.ts';
import { migrate } from '../../src/db/migrate.ts';
import { createDatabase } from '../support/database.ts';
import { query } from './scratch.ts';

const emptyDatabase = () => createDatabase(inject('databaseUrl'));

async function shapeOf(url: string) {
  const rows = await query(
    url,
    `SELECT concat_ws(' ', table_name, column_name, udt_name, datetime_precision, is_nullable, column_default) AS part
       FROM information_schema.columns WHERE table_schema = 'public'
     UNION SELECT conname || ' ' || pg_get_constraintdef(oid) FROM pg_constraint
       WHERE connamespace = 'public'::regnamespace AND contype IN ('p', 'f', 'u')
     UNION SELECT enumtypid::regtype || ' ' || enumlabel FROM pg_enum
     -- Those that Prisma cannot describe are written by hand.
     UNION SELECT indexdef FROM pg_indexes WHERE schemaname = 'public' AND indexname NOT LIKE '%_by_hand'
     ORDER BY 1`,
  );
  return rows.map(({ part }) => part);
}

describe('migrations', () => {
  it('lead to the Prisma schema, also when processes start together', async () => {
    const [migrated, declared] = [await emptyDatabase(), await emptyDatabase()];
    await Promise.all([migrate(migrated), migrate(migrated), migrate(migrated)]);
    await query(declared, await schemaSql(declared));
    expect(await shapeOf(declared)).toContain('User phone text YES');
    expect(await shapeOf(migrated)).toEqual(await shapeOf(declared));
  });

  it('change nothing when one fails', async () => {
    const url = await emptyDatabase();
    await query(url, 'CREATE TABLE "Post" (theirs int)');
    const before = await shapeOf(url);
    await expect(migrate(url)).rejects.toThrow('already exists');
    expect(await shapeOf(url)).toEqual(before);
  });

  it('refuse a database from a newer release', async () => {
    const url = await emptyDatabase();
    await migrate(url);
    await query(url, 'INSERT INTO operations.migration (version) VALUES (999)');
    await expect(migrate(url)).rejects.toThrow('newer release');
  });
});
