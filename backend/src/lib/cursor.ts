import type { Page } from '@school-family/contract';
import { invalidField } from './app-error.ts';

interface Position {
  createdAt: string;
  id: string;
}

const CURSOR = /^(\d{1,13})_([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/;

/** The values for `("createdAt", id) < ($n, $m)`. With no cursor, every row lies before them. */
export function readCursor(cursor: string | undefined): [createdAt: string, id: string] {
  if (!cursor) return ['infinity', '00000000-0000-0000-0000-000000000000'];
  const [, time, id] = CURSOR.exec(cursor) ?? [];
  if (!time || !id) throw invalidField('cursor');
  return [new Date(Number(time)).toISOString(), id];
}

/** Takes up to `limit + 1` rows; the extra one only shows that another page follows. */
export function toPage<Row extends Position, Item>(
  rows: Row[],
  limit: number,
  present: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    data: rows.slice(0, limit).map(present),
    nextCursor: last ? `${Date.parse(last.createdAt)}_${last.id}` : null,
  };
}
