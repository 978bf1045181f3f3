/** How long a child who has left a class, or an account that has lost its number, is kept. */
export const LAPSE_DAYS = 90;

/** SQL for whether a "FormerGuardian" still decides about the child's data: they were the last to go, and not barred. */
export function keepsCustody(former: string): string {
  return `(NOT EXISTS (SELECT FROM "Guardian" WHERE "childId" = ${former}."childId")
    AND ${former}."endedAt" = (SELECT max("endedAt") FROM "FormerGuardian" WHERE "childId" = ${former}."childId")
    AND (NOT ${former}.barred OR (${former}."mayEraseChild"
      AND EXISTS (SELECT FROM "Child" WHERE id = ${former}."childId" AND "removedAt" IS NOT NULL))))`;
}

const CUSTODY = `(SELECT "childId", "userId" FROM "Guardian"
  UNION ALL SELECT "childId", "userId" FROM "FormerGuardian" former WHERE ${keepsCustody('former')})`;

/** SQL for the ids of a user's children, each with whether another guardian would keep the child. */
export function childrenOf(userId: string): string {
  return `(SELECT DISTINCT own."childId" AS id, EXISTS (
      SELECT FROM ${CUSTODY} other WHERE other."childId" = own."childId" AND other."userId" <> ${userId}) AS stays
    FROM ${CUSTODY} own WHERE own."userId" = ${userId})`;
}

/** SQL for the ids of the posts that are addressed to some of an array of children, and to nobody else. */
export function postsOnlyFor(childIds: string): string {
  return `(SELECT DISTINCT chosen."postId" AS id FROM "PostAudience" chosen WHERE chosen."childId" = ANY(${childIds})
    AND NOT EXISTS (
      SELECT FROM "PostAudience" other WHERE other."postId" = chosen."postId" AND other."childId" <> ALL(${childIds})))`;
}
