import type { Comment, Post, Role } from '@school-family/contract';

/** The child to whose family a comment is private, or null for everyone who sees the post. */
export type Family = Comment['childId'];

export interface Thread {
  family: Family;
  comments: Comment[];
}

/** What was said to everyone first, then each family's thread in the order that they began. */
export function threadsOf(comments: Comment[]): Thread[] {
  return [...new Set([null, ...comments.map(({ childId }) => childId)])]
    .map((family) => ({ family, comments: comments.filter(({ childId }) => childId === family) }))
    .filter((thread) => thread.comments.length > 0);
}

/**
 * Whom someone can write to under a post. Under one for the whole class, `privateTo` holds the families that have
 * written to a teacher in private, or the own children of a parent who is writing in private.
 */
export function familiesOpenTo(
  role: Role,
  { wholeClass, audienceChildIds }: Post,
  privateTo?: string[],
): Family[] {
  if (role === 'parent') return wholeClass ? (privateTo ?? [null]) : audienceChildIds;
  if (wholeClass) return [...(privateTo ?? []), null];
  return audienceChildIds.length > 1 ? [...audienceChildIds, null] : audienceChildIds;
}

/** The children whose families have a private thread. */
export function privateFamiliesIn(comments: Comment[] = []): string[] {
  return threadsOf(comments).flatMap(({ family }) => family ?? []);
}

/** With more than one possible reader nothing is assumed: an answer must never reach the wrong family. */
export function addresseeOf(open: Family[], chosen: Family | undefined): Family | undefined {
  if (chosen !== undefined) return open.includes(chosen) ? chosen : undefined;
  return open.length === 1 ? open[0] : undefined;
}
