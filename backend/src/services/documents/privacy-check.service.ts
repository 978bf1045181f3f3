import type { api, BodyOf, PrivacyFinding } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { listOf, text, uuid } from '../../db/columns.ts';
import { sql } from '../../db/sql.ts';
import type { Member } from '../access/callers.ts';
import { canSeeMedia } from '../media/access.ts';
import { mobileNumbersIn, residentNumbersIn } from './private-numbers.ts';

const GUARDIANS_NUMBERS = 3;
/** This many are a list of people even when none is known, as before the class has been invited. */
const ANY_NUMBERS = 10;

const visibleDocuments = sql({
  takes: { userId: uuid, mediaIds: listOf(uuid) },
  gives: { documentName: text, text },
  text: ($) => `
    SELECT f.name AS "documentName", content.text FROM "Media" f JOIN "DocumentContent" content ON content."mediaId" = f.id
    WHERE f.id = ANY(${$.mediaIds}) AND ${canSeeMedia($.userId, 'f')} ORDER BY array_position(${$.mediaIds}, f.id)`,
});

// Only numbers that the teacher's own class lists show, so that the answer cannot reveal who else has an account.
const guardiansAmong = sql({
  takes: { userId: uuid, phones: listOf(text) },
  gives: { phone: text },
  text: ($) => `
    WITH taught AS (SELECT "classId" FROM "Membership" WHERE "userId" = ${$.userId} AND role = 'teacher')
    SELECT person.phone FROM taught JOIN "Membership" m USING ("classId") JOIN "User" person ON person.id = m."userId"
    WHERE m.role = 'parent' AND person.phone = ANY(${$.phones})
    UNION
    SELECT i."listedPhone" FROM taught JOIN "Invitation" i USING ("classId")
    WHERE i.role = 'parent' AND i."listedPhone" = ANY(${$.phones})`,
});

/** Whether the children are one child, or siblings with a guardian in common. */
async function isOneFamily(ctx: Context, classId: string, childIds: string[]): Promise<boolean> {
  if (childIds.length <= 1) return childIds.length === 1;
  const guardians = await ctx.prisma.guardian.groupBy({
    by: 'userId',
    where: { classId, childId: { in: childIds } },
    _count: true,
  });
  return guardians.some(({ _count }) => _count === childIds.length);
}

async function numbersToWarnOf(ctx: Context, { userId }: Member, phones: string[]): Promise<Set<string>> {
  if (phones.length >= ANY_NUMBERS) return new Set(phones);
  const known = phones.length < GUARDIANS_NUMBERS ? [] : await guardiansAmong(ctx.pool, { userId, phones });
  return new Set(known.length < GUARDIANS_NUMBERS ? [] : known.map(({ phone }) => phone));
}

export async function checkPost(
  ctx: Context,
  teacher: Member,
  draft: BodyOf<typeof api.checkPost>,
): Promise<{ findings: PrivacyFinding[] }> {
  if (await isOneFamily(ctx, teacher.classId, [...new Set(draft.audienceChildIds)])) return { findings: [] };
  const places = [
    { documentName: null, text: `${draft.title ?? ''}\n${draft.body}` },
    ...(await visibleDocuments(ctx.pool, { userId: teacher.userId, mediaIds: draft.mediaIds })),
  ].map((place) => ({ ...place, phones: [...mobileNumbersIn(place.text)] }));
  const warnedOf = await numbersToWarnOf(ctx, teacher, [...new Set(places.flatMap(({ phones }) => phones))]);

  const findings = places.flatMap(({ documentName, text, phones }): PrivacyFinding[] => [
    { kind: 'resident_number', documentName, count: residentNumbersIn(text).size },
    { kind: 'phone_numbers', documentName, count: phones.filter((phone) => warnedOf.has(phone)).length },
  ]);
  return { findings: findings.filter(({ count }) => count > 0) };
}
