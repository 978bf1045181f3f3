// Which account a text is from, as SQL. Each takes the alias of the row that it is about.

/** A suspended account, like a store reviewer's sample one, neither gets follow-up texts nor causes any text. */
export function isCutOffFromTexts(user: string): string {
  return `(coalesce(${user}."suspendedAt", ${user}."sampleUntil") IS NOT NULL)`;
}

/** The id of whoever sent an invitation or, once they have left, of the longest-serving teacher who can sign in. */
export function senderOf(invitation: string): string {
  return `(
    SELECT teacher.id FROM "Membership" teaches JOIN "User" teacher ON teacher.id = teaches."userId"
    WHERE teaches."classId" = ${invitation}."classId" AND teaches.role = 'teacher'
    ORDER BY teacher.id IS DISTINCT FROM ${invitation}."invitedBy", teacher."suspendedAt" IS NOT NULL, teaches."joinedAt"
    LIMIT 1)`;
}
