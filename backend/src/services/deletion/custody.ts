/**
 * SQL for whose child each child is, as rows of ("childId", "userId"). A child who has left the class has no
 * Guardian rows, and belongs to those who were guardians on leaving.
 */
export const CUSTODY = `(
  SELECT "childId", "userId" FROM "Guardian"
  UNION ALL
  SELECT former."childId", former."userId" FROM "FormerGuardian" former
  JOIN "Child" departed ON departed.id = former."childId" AND former."endedAt" >= departed."removedAt")`;

/** SQL for whether a "Post" row is addressed to one child and nobody else. */
export function isForChildAlone(post: string, childId: string): string {
  return `(${post}.id IN (SELECT "postId" FROM "PostAudience" WHERE "childId" = ${childId})
    AND NOT EXISTS (SELECT FROM "PostAudience" other WHERE other."postId" = ${post}.id AND other."childId" <> ${childId}))`;
}

/** SQL for the ids of a user's children, each with whether another guardian would keep the child. */
export function childrenOf(userId: string): string {
  return `(SELECT DISTINCT own."childId" AS id, EXISTS (
      SELECT FROM ${CUSTODY} other WHERE other."childId" = own."childId" AND other."userId" <> ${userId}) AS stays
    FROM ${CUSTODY} own WHERE own."userId" = ${userId})`;
}
