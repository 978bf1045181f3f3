import { readFile } from 'node:fs/promises';
import type pg from 'pg';
import { expect, it } from 'vitest';
import { storageRules, tableRules, type TableRule } from '../../src/services/deletion/rules.ts';
import { useWorld } from '../support/world.ts';

const world = useWorld();
const rules: Record<string, TableRule> = tableRules;

async function liveColumns(db: pg.Pool | pg.PoolClient) {
  const { rows } = await db.query(`
    SELECT t.relname AS table, a.attname AS column, format_type(a.atttypid, NULL) AS type, a.attnotnull AS required,
      target.relname AS target, key.confdeltype = 'c' AS cascades,
      EXISTS (SELECT FROM pg_index i WHERE i.indrelid = t.oid AND i.indkey[0] = a.attnum) AS indexed
    FROM pg_class t JOIN pg_attribute a ON a.attrelid = t.oid AND a.attnum > 0 AND NOT a.attisdropped
    LEFT JOIN pg_constraint key ON key.conrelid = t.oid AND key.contype = 'f' AND a.attnum = ANY(key.conkey)
    LEFT JOIN pg_class target ON target.oid = key.confrelid
    WHERE t.relnamespace = 'public'::regnamespace AND t.relkind IN ('r', 'p', 'm')`);
  return rows;
}

/** An id with no key behind it could be anyone's. */
function mayPointAtPerson({ column, type, target }) {
  if (target) return ['User', 'Child'].includes(target);
  return (
    (type.startsWith('uuid') && column !== 'id') ||
    (/phone(?!.*At$)|(user|child|parent|author|owner|teacher)Ids?$|By$/i.test(column) && type !== 'boolean')
  );
}

async function undeclared(db: pg.Pool | pg.PoolClient) {
  const gaps = (await liveColumns(db)).flatMap((live) => {
    const { account, child, number, goesWith, stays, covered } = rules[live.table] ?? {};
    if (!(account || child || number || goesWith || stays)) return [live.table];
    const named = live.column in { ...account, ...child, ...covered } || live.column === number;
    return mayPointAtPerson(live) && !named ? [`${live.table}.${live.column}`] : [];
  });
  return [...new Set(gaps)].sort();
}

it('has a rule for every table, and for every column that points at a person', async () => {
  expect(await undeclared(world.ctx.pool)).toEqual([]);
});

it('notices a new table, a new key, a bare id and a number', async () => {
  const db = await world.ctx.pool.connect();
  try {
    await db.query(`BEGIN; CREATE TABLE "Diary" (entry text);
      ALTER TABLE "Post" ADD pinner uuid REFERENCES "User", ADD mentions uuid[], ADD "contactPhone" text`);
    expect(await undeclared(db)).toEqual(['Diary', 'Post.contactPhone', 'Post.mentions', 'Post.pinner']);
  } finally {
    await db.query('ROLLBACK');
    db.release();
  }
});

it('has only rules that the schema can carry out, without a scan', async () => {
  const columns = await liveColumns(world.ctx.pool);
  for (const [table, rule] of Object.entries(rules)) {
    const own = columns.filter((live) => live.table === table);
    const live = (name) => own.find(({ column }) => column === name);
    expect(own, table).not.toEqual([]);
    for (const [target, fates] of Object.entries({ User: rule.account, Child: rule.child }))
      for (const [column, fate] of Object.entries(fates ?? {})) {
        const label = `${table}.${column}`;
        const hasNoKey = table === target;
        expect(live(column), label).toMatchObject({ indexed: true, target: hasNoKey ? null : target });
        if (fate === 'clear') expect(live(column).required, label).toBe(false);
        if (fate === 'hide') expect(live('deletedAt'), label).toBeDefined();
      }
    for (const parent of rule.goesWith ?? [])
      expect(
        own.some(({ target, cascades }) => target === parent && cascades),
        `${table} with ${parent}`,
      ).toBe(true);
  }
});

it('has a rule for every other schema', async () => {
  const { rows } = await world.ctx.pool.query(
    `SELECT DISTINCT schemaname FROM pg_stat_user_tables WHERE schemaname <> 'public'`,
  );
  expect(rows.map(({ schemaname }) => schemaname).sort()).toEqual(Object.keys(storageRules.schemas).sort());
});

it('has every table in the manual', async () => {
  const manual = await readFile(new URL('../../../docs/deletion.md', import.meta.url), 'utf8');
  expect(Object.keys(rules).filter((table) => !manual.includes(`\`${table}\``))).toEqual([]);
});
