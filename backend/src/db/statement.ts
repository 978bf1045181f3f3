import { createHash } from 'node:crypto';
import type pg from 'pg';

export type Statement<Row> = (pool: pg.Pool, ...values: unknown[]) => Promise<Row[]>;

/** A named prepared statement for a hot path. One plan serves all values, so avoid `$1 IS NULL OR …`. */
export function statement<Row extends pg.QueryResultRow>(text: string): Statement<Row> {
  const name = createHash('sha256').update(text).digest('base64url').slice(0, 16);
  return async (pool, ...values) => (await pool.query<Row>({ name, text, values })).rows;
}

/** SQL for a time in the API's format, which spares making a Date for each row. */
export function iso(column: string): string {
  return `to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
