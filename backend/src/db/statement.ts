import { createHash } from 'node:crypto';
import type pg from 'pg';

export type Statement<Row> = (pool: pg.Pool, ...values: unknown[]) => Promise<Row[]>;

/** A named prepared statement for a hot path. One plan serves all values, so avoid `$1 IS NULL OR …`. */
export function statement<Row extends pg.QueryResultRow>(text: string): Statement<Row> {
  const name = createHash('sha256').update(text).digest('base64url').slice(0, 16);
  return async (pool, ...values) => (await pool.query<Row>({ name, text, values })).rows;
}

export { iso } from './sql.ts';
