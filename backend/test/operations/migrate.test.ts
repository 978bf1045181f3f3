import { describe, expect, inject, it } from 'vitest';
import { schemaSql } from '../../prisma/schema-sql.ts';
import { withConnection } from '../../src/db/connection.ts';
import { applyMigrations, migrate } from '../../src/db/migrate.ts';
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

  it('keep what release 0.1.0 stored', async () => {
    const url = await emptyDatabase();
    await withConnection(url, (client) => applyMigrations(client, '3'));
    await query(
      url,
      `WITH one AS (SELECT gen_random_uuid() AS id),
       a AS (INSERT INTO "User" (id, "createdAt", "lastSeenAt") SELECT id, now(), now() FROM one),
       b AS (INSERT INTO "Class" (id, name, "createdAt") SELECT id, '해바라기', now() FROM one),
       c AS (INSERT INTO "Child" (id, "classId", name, "createdAt") SELECT id, id, '민준', now() FROM one),
       d AS (INSERT INTO "Post" (id, "classId", "authorId", kind, body, "wholeClass", "createdAt")
         SELECT id, id, id, 'notice', '소풍', true, now() FROM one),
       e AS (INSERT INTO "Comment" (id, "postId", "authorId", body, "createdAt") SELECT id, id, id, '네', now() FROM one),
       f AS (INSERT INTO "Media" (id, "ownerId", "postId", type, "mimeType", "sizeBytes", "createdAt")
         SELECT id, id, id, 'photo', 'image/jpeg', 1, now() FROM one)
       INSERT INTO "Request" (id, "classId", "childId", "parentId", type, date, consent, "createdAt", "updatedAt")
         SELECT id, id, id, id, 'medication', '2027-01-05', true, now(), now() FROM one`,
    );
    const stored = () =>
      query(
        url,
        `SELECT to_json(p) AS post, to_json(c) AS comment, to_json(f) AS media, to_json(r) AS request
         FROM "Post" p, "Comment" c, "Media" f, "Request" r`,
      );
    const before = await stored();
    expect(before).toHaveLength(1);
    await migrate(url);
    expect(await stored()).toMatchObject(before);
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
