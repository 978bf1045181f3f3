import { isInAudience } from '../access/visibility.ts';

/** SQL for whether a "Child" row is in a post's audience, and none of its guardians has opened the post. */
export function isUnreadFor(child: string, post: string): string {
  return `(${isInAudience(child, post)} AND NOT EXISTS (
    SELECT FROM "Guardian" reader JOIN "ReadReceipt" receipt USING ("userId")
    WHERE reader."childId" = ${child}.id AND receipt."postId" = ${post}.id))`;
}
