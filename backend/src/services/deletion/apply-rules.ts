import type { Change } from '../change.ts';
import { eraseMedia } from '../media/erase.ts';
import { columnRules, tableRules, type ColumnRule } from './rules.ts';

/** Keeps each of the purge's transactions short. A post takes its receipts and inbox rows along. */
const PURGE_BATCH = 500;

async function applyAtOnce(
  { tx, now }: Change,
  { table, column, fate }: ColumnRule,
  id: string,
): Promise<void> {
  const matches = `"${column}" = $1::uuid`;
  if (fate === 'delete') await tx.$executeRawUnsafe(`DELETE FROM "${table}" WHERE ${matches}`, id);
  if (fate === 'clear')
    await tx.$executeRawUnsafe(`UPDATE "${table}" SET "${column}" = NULL WHERE ${matches}`, id);
  if (fate === 'hide')
    await tx.$executeRawUnsafe(
      `UPDATE "${table}" SET "deletedAt" = $2 WHERE ${matches} AND "deletedAt" IS NULL`,
      id,
      now,
    );
}

export async function applyAccountRules(change: Change, userId: string, phone: string | null): Promise<void> {
  for (const rule of columnRules('account')) await applyAtOnce(change, rule, userId);
  for (const [table, { number }] of Object.entries(tableRules))
    if (number) await change.tx.$executeRawUnsafe(`DELETE FROM "${table}" WHERE "${number}" = $1`, phone);
}

export async function applyChildRules(change: Change, childId: string): Promise<void> {
  for (const rule of columnRules('child')) await applyAtOnce(change, rule, childId);
}

export const purgeRules = columnRules('account').filter(({ fate }) => fate === 'hide' || fate === 'purge');

/** Deletes some of the rows that a rule leaves to the purge, and says whether more may remain. */
export async function purgeBatch(
  change: Change,
  { table, column }: ColumnRule,
  userId: string,
): Promise<boolean> {
  const batch = `FROM "${table}" WHERE "${column}" = $1::uuid LIMIT ${PURGE_BATCH}`;
  if (table === 'Media') {
    const rows = await change.tx.$queryRawUnsafe<{ id: string }[]>(`SELECT id ${batch}`, userId);
    await eraseMedia(
      change,
      rows.map(({ id }) => id),
    );
    return rows.length === PURGE_BATCH;
  }
  // Locked first: a row that is updated meanwhile moves, and its old place would match nothing.
  const [found] = await change.tx.$queryRawUnsafe<{ places: string[] }[]>(
    `SELECT ARRAY(SELECT ctid::text ${batch} FOR UPDATE) AS places`,
    userId,
  );
  const places = found?.places ?? [];
  await change.tx.$executeRawUnsafe(`DELETE FROM "${table}" WHERE ctid = ANY($1::text[]::tid[])`, places);
  return places.length === PURGE_BATCH;
}
