// SQL conditions on the alias of a "Request" row.

/** A teacher has yet to deal with it. The index "Request_needs_teacher_by_hand" has the same condition. */
export function needsTeacher(request: string): string {
  return `(${request}."awaitsConfirmation" OR (${request}."withdrawnAt" IS NULL
    AND (${request}.state = 'sent' OR (${request}.state = 'acknowledged' AND ${request}.type = 'medication'))))`;
}

/** A medication request, for any day, that is neither completed nor withdrawn. */
export function isOpenDose(request: string): string {
  return `(${needsTeacher(request)} AND ${request}.type = 'medication' AND ${request}."withdrawnAt" IS NULL)`;
}

export function isUnansweredMessage(request: string): string {
  return `(${needsTeacher(request)} AND ${request}.type = 'home')`;
}
