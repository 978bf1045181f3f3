/** A PostgreSQL type with the value that stands for it in TypeScript. Prisma and pg agree on each of these. */
export interface Column<Value> {
  type: string;
  /** Never set; it carries the type. */
  value?: Value;
}

export type Columns = Record<string, Column<unknown>>;
export type ValuesOf<Of extends Columns> = {
  [Name in keyof Of]: Of[Name] extends Column<infer V> ? V : never;
};

export const uuid: Column<string> = { type: 'uuid' };
export const text: Column<string> = { type: 'text' };
export const int: Column<number> = { type: 'integer' };
export const float: Column<number> = { type: 'double precision' };
export const bool: Column<boolean> = { type: 'boolean' };
export const time: Column<Date> = { type: 'timestamp with time zone' };

/** A text with one of a few values. Cast an enum column to text for it. */
export function word<Word extends string>(): Column<Word> {
  return { type: 'text' };
}

/** For a result only. Pass JSON in as a text. */
export function json<Shape>(): Column<Shape> {
  return { type: 'json' };
}

export function listOf<Value>(column: Column<Value>): Column<Value[]> {
  return { type: `${column.type}[]` };
}

export function orNull<Value>(column: Column<Value>): Column<Value | null> {
  return column;
}
