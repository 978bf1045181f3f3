// Who may see what, as SQL conditions. Every list, count, link and event is filtered by these and nothing else.
// Each takes the aliases of the viewer's "Membership" row and of the row in question.

export function isGuardianOf(membership: string, childId: string): string {
  return `EXISTS (SELECT FROM "Guardian" own WHERE own."childId" = ${childId} AND own."userId" = ${membership}."userId")`;
}

/**
 * Teachers see all of a class's posts. A parent sees those that have gone out, to the whole class or to their child.
 * OFFSET 0 makes PostgreSQL check one post at a time, where it would first load all that the child was ever sent.
 */
export function canSeePost(membership: string, post: string): string {
  return `(${post}."classId" = ${membership}."classId" AND ${post}."deletedAt" IS NULL AND (
    ${membership}.role = 'teacher' OR (${post}."publishAt" IS NULL AND (${post}."wholeClass" OR EXISTS (
      SELECT FROM "PostAudience" chosen
      WHERE chosen."postId" = ${post}.id AND ${isGuardianOf(membership, 'chosen."childId"')} OFFSET 0)))))`;
}

/** For a comment under a post that the viewer can see. */
export function canSeeComment(membership: string, comment: string): string {
  return `(${comment}."deletedAt" IS NULL AND NOT EXISTS (
    SELECT FROM "CommentBlock" block WHERE block."userId" = ${membership}."userId" AND block."authorId" = ${comment}."authorId"
  ) AND (
    ${comment}."childId" IS NULL OR ${membership}.role = 'teacher'
    OR ${isGuardianOf(membership, `${comment}."childId"`)}))`;
}

/** A child's guardians share medication requests; a home message is its sender's alone. */
export function canSeeRequest(membership: string, request: string): string {
  return `(${request}."classId" = ${membership}."classId" AND (
    ${membership}.role = 'teacher' OR (${isGuardianOf(membership, `${request}."childId"`)}
      AND (${request}.type = 'medication' OR ${request}."parentId" = ${membership}."userId"))))`;
}

/** Whether a "Child" row is among those that a post is for, as the class stands now. */
export function isInAudience(child: string, post: string): string {
  return `(${child}."classId" = ${post}."classId" AND ${child}."removedAt" IS NULL AND (
    ${post}."wholeClass" OR EXISTS (
      SELECT FROM "PostAudience" chosen WHERE chosen."postId" = ${post}.id AND chosen."childId" = ${child}.id)))`;
}
