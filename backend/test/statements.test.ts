import { readdirSync } from 'node:fs';
import path from 'node:path';
import type pg from 'pg';
import { expect, it } from 'vitest';
import { int, uuid } from '../src/db/columns.ts';
import { withConnection } from '../src/db/connection.ts';
import { statements } from '../src/db/sql.ts';
import { useWorld } from './support/world.ts';

const world = useWorld();

for (const folder of ['services', 'realtime'].map((name) => path.join(import.meta.dirname, '../src', name)))
  for (const file of readdirSync(folder, { recursive: true, encoding: 'utf8' }))
    if (/(?<!\.worker|\.d)\.ts$/.test(file)) await import(path.join(folder, file));

/** Has PostgreSQL parse a statement and describe its result, without running it. */
function describeResult(client: pg.Client, text: string) {
  return new Promise<pg.FieldDef[]>((resolve, reject) => {
    let columns: pg.FieldDef[] = [];
    client.query({
      submit(connection) {
        connection.parse({ name: '', text, types: [] }, true);
        connection.describe({ type: 'S' }, true);
        connection.sync();
      },
      handleRowDescription: ({ fields }) => (columns = fields),
      handleError: reject,
      handleReadyForQuery: () => resolve(columns),
    });
  });
}

function faultsOf(declared: typeof statements) {
  return withConnection(world.ctx.config.databaseUrl, async (client) => {
    const { rows } = await client.query('SELECT oid, format_type(oid, NULL) AS name FROM pg_type');
    const typeNames = new Map(rows.map(({ oid, name }) => [oid, name]));
    const faults: { fault: string; text: string }[] = [];
    for (const { text, gives } of declared) {
      try {
        const fields = await describeResult(client, text);
        const real = fields.map(({ name, dataTypeID }) => `${name}: ${typeNames.get(dataTypeID)}`);
        const stated = Object.entries(gives).map(([name, { type }]) => `${name}: ${type}`);
        const onlyIn = (one: string[], other: string[]) => one.filter((each) => !other.includes(each)).join();
        if (onlyIn(real, stated) || onlyIn(stated, real))
          faults.push({ fault: `gives ${onlyIn(real, stated)}, declares ${onlyIn(stated, real)}`, text });
      } catch (error) {
        faults.push({ fault: error.message, text });
      }
    }
    return faults;
  });
}

it('every statement fits the schema, and gives the columns that it declares', async () => {
  expect(statements.length).toBeGreaterThan(5);
  expect(await faultsOf(statements)).toEqual([]);
});

it('a renamed column, and a result of another type, would be found', async () => {
  const faults = await faultsOf([
    { text: 'SELECT "writerId" FROM "Post"', takes: {}, gives: { writerId: uuid } },
    { text: 'SELECT count(*) FROM "Post"', takes: {}, gives: { count: int } },
  ]);
  expect(faults.map(({ fault }) => fault)).toEqual([
    'column "writerId" does not exist',
    'gives count: bigint, declares count: integer',
  ]);
});
