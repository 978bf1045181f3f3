import { createHash } from 'node:crypto';
import type pg from 'pg';
import type { Columns, ValuesOf } from './columns.ts';
import type { Transaction } from './database.ts';

/** A change's `tx`, `ctx.pool` outside a change, or a command's own connection. */
export type Connection = Transaction | pg.Pool | pg.Client;

export type Statement<Takes, Row> = (on: Connection, values: Takes) => Promise<Row[]>;
export type RowOf<Of> = Of extends Statement<never, infer Row> ? Row : never;

export interface Declaration<Takes extends Columns, Gives extends Columns> {
  takes?: Takes;
  gives?: Gives;
  /** Gets a placeholder, such as `$1::uuid`, for each value that the statement takes. */
  text: (placeholders: Record<keyof Takes, string>) => string;
}

/** Every declared statement. A test prepares each against the schema, and compares its columns with `gives`. */
export const statements: { text: string; takes: Columns; gives: Columns }[] = [];

/**
 * Declares a query that Prisma cannot express, or runs too slowly. Call it when its module loads, so that the
 * test finds it. On the pool, one plan serves all values, so avoid `$1 IS NULL OR …` in a busy read.
 */
export function sql<
  Takes extends Columns = Record<never, never>,
  Gives extends Columns = Record<never, never>,
>({
  takes = {} as Takes,
  gives = {} as Gives,
  text: write,
}: Declaration<Takes, Gives>): Statement<ValuesOf<Takes>, ValuesOf<Gives>> {
  const placeholders = Object.entries(takes).map(([key, { type }], index) => [key, `$${index + 1}::${type}`]);
  const text = write(Object.fromEntries(placeholders) as Record<keyof Takes, string>);
  const name = createHash('sha256').update(text).digest('base64url').slice(0, 16);
  statements.push({ text, takes, gives });

  return async (on, given) => {
    const values = Object.keys(takes).map((key) => given[key]);
    return '$queryRawUnsafe' in on
      ? on.$queryRawUnsafe<ValuesOf<Gives>[]>(text, ...values)
      : (await on.query<ValuesOf<Gives>>({ name, text, values })).rows;
  };
}

/** SQL for a time as a text in the API's format, which spares making a Date for each row. */
export function iso(column: string): string {
  return `to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
