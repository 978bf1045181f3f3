import DataLoader from 'dataloader';
import type pg from 'pg';
import { int, listOf, type Columns, type ValuesOf } from './columns.ts';
import { sql, type Declaration } from './sql.ts';

/**
 * As `sql`, for a quick statement of at most one row that nearly every request runs. Requests that arrive together
 * share one trip to the database, which costs more than the statement does. Nothing is cached.
 */
export function batchedSql<Takes extends Columns, Gives extends Columns = Record<never, never>>({
  takes = {} as Takes,
  gives,
  text,
}: Declaration<Takes, Gives>): (
  pool: pg.Pool,
  values: ValuesOf<Takes>,
) => Promise<ValuesOf<Gives> | undefined> {
  const names = Object.keys(takes);
  const byName = <Value>(valueOf: (name: string) => Value): Record<keyof Takes, Value> =>
    Object.fromEntries(names.map((name) => [name, valueOf(name)])) as Record<keyof Takes, Value>;

  // OFFSET 0 makes PostgreSQL run the statement once for each call, as it would by itself.
  const forAllCalls = sql<Columns, Columns>({
    takes: byName((name) => listOf(takes[name] as Columns[string])),
    gives: { ...gives, nth: int },
    text: (lists) => `
      SELECT call.nth::int, answer.*
      FROM unnest(${Object.values(lists).join()}) WITH ORDINALITY call("${names.join('", "')}", nth),
        LATERAL (${text(byName((name) => `call."${name}"`))} OFFSET 0) answer`,
  });

  async function answer(
    pool: pg.Pool,
    calls: readonly ValuesOf<Takes>[],
  ): Promise<(ValuesOf<Gives> | undefined)[]> {
    const rows = await forAllCalls(
      pool,
      byName((name) => calls.map((call) => call[name])),
    );
    const byCall = new Map(rows.map((row) => [row.nth, row as ValuesOf<Gives>]));
    return calls.map((_, index) => byCall.get(index + 1));
  }

  const loaders = new WeakMap<pg.Pool, DataLoader<ValuesOf<Takes>, ValuesOf<Gives> | undefined>>();
  return (pool, values) => {
    const loader =
      loaders.get(pool) ??
      new DataLoader((calls: readonly ValuesOf<Takes>[]) => answer(pool, calls), {
        cache: false,
        batchScheduleFn: setImmediate,
      });
    loaders.set(pool, loader);
    return loader.load(values);
  };
}
