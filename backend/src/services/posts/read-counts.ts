import { isInAudience } from '../access/visibility.ts';
import { hasJoined } from '../roster/child-name.ts';

/** SQL for whether a member has opened a post. With EXISTS, PostgreSQL may first load all of their receipts. */
export function hasRead(membership: string, post: string): string {
  return `((SELECT true FROM "ReadReceipt" r WHERE r."postId" = ${post}.id AND r."userId" = ${membership}."userId") IS NOT NULL)`;
}

// "12/18 read", as SQL. Both count children, and a child has read once any guardian has.

export function audienceCountOf(post: string): string {
  return `(SELECT count(*)::int FROM "Child" k WHERE ${isInAudience('k', post)} AND ${hasJoined('k')})`;
}

export function readCountOf(post: string): string {
  return `(SELECT count(DISTINCT k.id)::int FROM "ReadReceipt" r
    JOIN "Guardian" g ON g."userId" = r."userId" AND g."classId" = ${post}."classId"
    JOIN "Child" k ON k.id = g."childId"
    WHERE r."postId" = ${post}.id AND ${isInAudience('k', post)})`;
}
