// What a guardian can still download after their link to a child has ended. Nothing else shows them any of it.

import { DOWNLOAD_DAYS } from '@school-family/contract';
import { keepsCustody } from '../deletion/custody.ts';

/**
 * SQL for the ended links that still give a download. For 30 days, while `isRecent`, that is all that the guardian
 * saw. After that it is only what is about their child, for as long as the child's data is theirs to delete.
 * Being barred from a class ends every earlier link there too.
 */
export function formerLinks(now: string): string {
  const until = `former."endedAt" + interval '${DOWNLOAD_DAYS} days'`;
  return `(
    SELECT "userId", "classId", "childId", "endedAt", ${until} AS "availableUntil", ${now} < ${until} AS "isRecent"
    FROM "FormerGuardian" former WHERE (${now} < ${until} OR ${keepsCustody('former')}) AND NOT EXISTS (
      SELECT FROM "FormerGuardian" bar WHERE bar."userId" = former."userId" AND bar."classId" = former."classId"
        AND bar.barred AND bar."endedAt" >= former."endedAt"))`;
}

/** Whether a row of `formerLinks` gives a post. */
export function givesPost(link: string, post: string): string {
  return `(${post}."classId" = ${link}."classId" AND ${post}."deletedAt" IS NULL AND ${post}."publishAt" IS NULL
    AND ${post}."createdAt" <= ${link}."endedAt" AND CASE WHEN ${post}."wholeClass" THEN ${link}."isRecent"
      ELSE EXISTS (SELECT FROM "PostAudience" WHERE "postId" = ${post}.id AND "childId" = ${link}."childId") END)`;
}

/** SQL for the user's children, present and former, each with the time until which the user was their guardian. */
export function ownLinks({ userId, now }: Record<'userId' | 'now', string>): string {
  return `(SELECT "classId", "childId", 'infinity'::timestamptz AS "endedAt" FROM "Guardian" WHERE "userId" = ${userId}
    UNION ALL SELECT "classId", "childId", "endedAt" FROM ${formerLinks(now)} link WHERE "userId" = ${userId})`;
}

/**
 * SQL for the title of a post to which something was sent for a child at `sentAt`. An earlier title is not kept, so it
 * is null if the post's last edit came after both that moment and the end of the user's link to the child.
 */
export function titleAsSeen(
  $: Record<'userId' | 'now', string>,
  post: string,
  childId: string,
  sentAt: string,
): string {
  return `CASE WHEN coalesce(${post}."editedAt" <= ${sentAt}, true) OR EXISTS (
    SELECT FROM ${ownLinks($)} own WHERE own."childId" = ${childId} AND ${post}."editedAt" <= own."endedAt"
  ) THEN ${post}.title END`;
}
