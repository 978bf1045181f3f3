import { canSeeComment, canSeePost, isGuardianOf } from '../access/visibility.ts';

/** A recording is for the child's guardians, and for the class's teachers until its post is deleted. */
export function canHearSubmission(membership: string, submission: string): string {
  return `(${isGuardianOf(membership, `${submission}."childId"`)} OR (${membership}.role = 'teacher' AND EXISTS (
    SELECT FROM "Post" lesson WHERE lesson.id = ${submission}."postId" AND ${canSeePost(membership, 'lesson')})))`;
}

/** Parents meet each other only as one child's guardians, or as authors of what they can read. */
function canSeePerson(viewerId: string, personId: string): string {
  return `(${viewerId} = ${personId}
    OR EXISTS (
      SELECT FROM "Membership" m JOIN "Membership" other ON other."classId" = m."classId"
      WHERE m."userId" = ${viewerId} AND other."userId" = ${personId} AND 'teacher' IN (m.role, other.role))
    OR EXISTS (
      SELECT FROM "Guardian" mine JOIN "Guardian" theirs USING ("childId")
      WHERE mine."userId" = ${viewerId} AND theirs."userId" = ${personId})
    OR EXISTS (
      SELECT FROM "Comment" c JOIN "Post" p ON p.id = c."postId" JOIN "Membership" m ON ${canSeePost('m', 'p')}
      WHERE c."authorId" = ${personId} AND m."userId" = ${viewerId} AND ${canSeeComment('m', 'c')})
    OR EXISTS (
      SELECT FROM "Post" p JOIN "Membership" m ON ${canSeePost('m', 'p')}
      WHERE p."authorId" = ${personId} AND m."userId" = ${viewerId}))`;
}

/** SQL for whether a user may fetch a "Media" row's files now. An unused upload is its owner's alone. */
export function canSeeMedia(viewerId: string, media: string): string {
  return `(${media}.state = 'ready' AND CASE ${media}.use
    WHEN 'post' THEN EXISTS (
      SELECT FROM "Post" p JOIN "Membership" m ON ${canSeePost('m', 'p')}
      WHERE p.id = ${media}."postId" AND m."userId" = ${viewerId})
    WHEN 'recording' THEN EXISTS (
      SELECT FROM "Submission" work JOIN "Membership" m ON ${canHearSubmission('m', 'work')}
      WHERE work."mediaId" = ${media}.id AND m."userId" = ${viewerId})
    WHEN 'avatar' THEN EXISTS (
      SELECT FROM "User" person
      WHERE person."avatarMediaId" = ${media}.id AND person."deletionRequestedAt" IS NULL
        AND ${canSeePerson(viewerId, 'person.id')})
    ELSE ${media}."ownerId" = ${viewerId} END)`;
}
