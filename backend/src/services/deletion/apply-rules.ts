import { listOf, text, time, uuid } from '../../db/columns.ts';
import { sql } from '../../db/sql.ts';
import type { Change } from '../change.ts';
import { eraseMedia } from '../media/erase.ts';
import { columnRules, tableRules, type ColumnRule } from './rules.ts';

/** Keeps each of the purge's transactions short, though a post takes its receipts and inbox rows along. */
const PURGE_BATCH = 500;

/** What a rule does in the request itself. */
function statementsOf(subject: 'account' | 'child'): ((change: Change, id: string) => Promise<unknown>)[] {
  return columnRules(subject).flatMap(({ table, column, fate }) => {
    if (fate === 'purge') return [];
    if (fate === 'hide') {
      const hide = sql({
        takes: { id: uuid, now: time },
        text: ($) =>
          `UPDATE "${table}" SET "deletedAt" = ${$.now} WHERE "${column}" = ${$.id} AND "deletedAt" IS NULL`,
      });
      return ({ tx, now }, id) => hide(tx, { id, now });
    }
    const verb = fate === 'delete' ? `DELETE FROM "${table}"` : `UPDATE "${table}" SET "${column}" = NULL`;
    const apply = sql({ takes: { id: uuid }, text: ($) => `${verb} WHERE "${column}" = ${$.id}` });
    return ({ tx }, id) => apply(tx, { id });
  });
}

const accountStatements = statementsOf('account');
const childStatements = statementsOf('child');
const numberStatements = Object.entries(tableRules).flatMap(([table, { number }]) =>
  number
    ? sql({ takes: { phone: text }, text: ($) => `DELETE FROM "${table}" WHERE "${number}" = ${$.phone}` })
    : [],
);

export async function applyAccountRules(change: Change, userId: string): Promise<void> {
  for (const apply of accountStatements) await apply(change, userId);
}

export async function applyChildRules(change: Change, childId: string): Promise<void> {
  for (const apply of childStatements) await apply(change, childId);
}

export async function applyNumberRules({ tx }: Change, phone: string): Promise<void> {
  for (const apply of numberStatements) await apply(tx, { phone });
}

/** Deletes some of the rows that a rule leaves to the purge, and says whether more may remain. */
type PurgeStep = (change: Change, userId: string) => Promise<boolean>;

const purgeMedia: PurgeStep = async (change, ownerId) => {
  const batch = await change.tx.media.findMany({
    where: { ownerId },
    select: { id: true },
    take: PURGE_BATCH,
  });
  await eraseMedia(
    change,
    batch.map(({ id }) => id),
  );
  return batch.length === PURGE_BATCH;
};

/** Rows are found by `ctid`, since not every table has an id. Locking them keeps an update from changing it. */
function purgeStepOf({ table, column }: ColumnRule): PurgeStep {
  const lockBatch = sql({
    takes: { userId: uuid },
    gives: { place: text },
    text: ($) =>
      `SELECT ctid::text AS place FROM "${table}" WHERE "${column}" = ${$.userId} LIMIT ${PURGE_BATCH} FOR UPDATE`,
  });
  const deleteBatch = sql({
    takes: { places: listOf(text) },
    text: ($) => `DELETE FROM "${table}" WHERE ctid = ANY(${$.places}::tid[])`,
  });
  return async ({ tx }, userId) => {
    const places = (await lockBatch(tx, { userId })).map(({ place }) => place);
    await deleteBatch(tx, { places });
    return places.length === PURGE_BATCH;
  };
}

export const purgeSteps = columnRules('account')
  .filter(({ fate }) => fate === 'hide' || fate === 'purge')
  .map((rule) => (rule.table === 'Media' ? purgeMedia : purgeStepOf(rule)));
