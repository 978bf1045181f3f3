// A dormant account opens to whoever knows a child's name. Someone who took over its number may have read that name
// in an invitation, as part of a class's or a teacher's name. So each invitation leaves hashes of the names in it,
// and an answer that matches one is refused.

import { acceptedAnswers, foldName, invitationRules, limits } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { int, listOf, text, time, uuid } from '../../db/columns.ts';
import { sql } from '../../db/sql.ts';
import { after, DAY } from '../../lib/clock.ts';
import type { Change } from '../change.ts';
import { knownNames } from '../invitations/state.ts';
import { listedName } from '../roster/child-name.ts';

const LONGEST_ANSWER = Math.max(limits.childName, limits.displayName);
const NARROWED_AT_ONCE = 1000;
const UUID_BYTES = 16;

function hashOf(ctx: Context, phone: string, piece: string): number {
  return Buffer.from(ctx.keys.hash('texted-name', `${phone} ${piece}`), 'base64url').readInt32BE();
}

/** "하늘반" gives away "하늘", so every run of letters counts. */
function piecesOf(name: string): string[] {
  const letters = Array.from(foldName(name));
  return letters.flatMap((_, start) =>
    letters.slice(start, start + LONGEST_ANSWER).map((_, i) => letters.slice(start, start + i + 1).join('')),
  );
}

const postponeNarrowing = sql({
  takes: { rowId: uuid, narrowAt: time },
  gives: { id: uuid },
  text: ($) => `
    UPDATE "TextedNames" SET "narrowAt" = ${$.narrowAt} WHERE id = ${$.rowId} AND "narrowAt" IS NOT NULL RETURNING id`,
});

// The lock on the invitation makes a deletion of the number's account either come first or find the new row.
const insertHashes = sql({
  takes: { rowId: uuid, id: uuid, phone: text, hashes: listOf(int), narrowAt: time },
  text: ($) => `
    INSERT INTO "TextedNames" (id, phone, hashes, "narrowAt")
    SELECT ${$.rowId}, phone, ${$.hashes}, ${$.narrowAt}
    FROM "Invitation" WHERE id = ${$.id} AND phone = ${$.phone} FOR KEY SHARE
    ON CONFLICT (id) DO UPDATE SET hashes = ${$.hashes}, "narrowAt" = ${$.narrowAt}`,
});

export async function rememberTexted(
  ctx: Context,
  { id, phone }: { id: string; phone: string },
  names: string[],
): Promise<void> {
  // Derived, so that a retry or a resend with the same names finds its row and adds none.
  const digest = ctx.keys.hash('texted-names-row', JSON.stringify([phone, names]));
  const rowId = Buffer.from(digest, 'base64url').toString('hex', 0, UUID_BYTES);
  const narrowAt = after(ctx.clock.now(), invitationRules.lifetimeDays * DAY);
  if ((await postponeNarrowing(ctx.pool, { rowId, narrowAt })).length > 0) return;
  const hashes = [...new Set(names.flatMap(piecesOf))].map((piece) => hashOf(ctx, phone, piece));
  await insertHashes(ctx.pool, { rowId, id, phone, hashes: hashes.toSorted((a, b) => a - b), narrowAt });
}

export async function neverTexted({ ctx, tx }: Change, phone: string, answers: string[]): Promise<string[]> {
  const texted = new Set(
    (await tx.textedNames.findMany({ where: { phone } })).flatMap(({ hashes }) => hashes),
  );
  return answers.filter((answer) => !texted.has(hashOf(ctx, phone, answer)));
}

/**
 * Once a text can no longer lead to a Join, only what it said of its recipient's own names is worth keeping. For
 * nearly every text that is nothing, and the row goes.
 */
export async function narrowTextedNames(ctx: Context): Promise<void> {
  const { prisma } = ctx;
  const where = { narrowAt: { lte: ctx.clock.now() } };
  const due = await prisma.textedNames.findMany({ where, take: NARROWED_AT_ONCE });
  const users = await prisma.user.findMany({
    where: { phone: { in: due.map(({ phone }) => phone) } },
    include: { guardianships: { include: { child: true } } },
  });
  const ownNames = new Map(
    users.map((user) => [
      user.phone,
      [
        user.displayName,
        ...user.guardianships.flatMap(({ child }) => knownNames(child.homeName, listedName(child))),
      ],
    ]),
  );
  for (const { id, phone, hashes } of due) {
    const own = (ownNames.get(phone) ?? [])
      .flatMap(acceptedAnswers)
      .map((answer) => hashOf(ctx, phone, answer));
    const kept = hashes.filter((hash) => own.includes(hash));
    if (kept.length > 0)
      await prisma.textedNames.updateMany({
        where: { ...where, id },
        data: { hashes: kept, narrowAt: null },
      });
  }
  await prisma.textedNames.deleteMany({ where: { ...where, id: { in: due.map(({ id }) => id) } } });
  if (due.length === NARROWED_AT_ONCE) await narrowTextedNames(ctx);
}

/** When an account leaves a number. Recent texts still count for an account that starts fresh on it. */
export async function forgetTexted(
  { tx }: Change,
  phone: string,
  { keepRecent }: { keepRecent: boolean },
): Promise<void> {
  await tx.textedNames.deleteMany({ where: { phone, ...(keepRecent && { narrowAt: null }) } });
}
