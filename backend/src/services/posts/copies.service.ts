import type { PostCopy, PostSlip } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { bool, int, json, orNull, text, uuid } from '../../db/columns.ts';
import { sql, type RowOf } from '../../db/sql.ts';
import { found } from '../../lib/app-error.ts';
import type { PostViewer } from '../access/callers.ts';
import { canSeePost } from '../access/visibility.ts';
import type { Change } from '../change.ts';
import { slipOfPost } from '../slips/conditions.ts';
import { enterClass } from '../write.ts';
import { audienceCountOf, readCountOf } from './read-counts.ts';
import { isDeletableBy } from './timeline.service.ts';

const viewer = { postId: uuid, userId: uuid };

/** SQL for a post and its copies `p`, in the classes `c` where the user has a teacher's membership `m`. */
function taughtCopies($: Record<keyof typeof viewer, string>): string {
  return `"Post" p JOIN "Class" c ON c.id = p."classId"
    JOIN "Membership" m ON m."userId" = ${$.userId} AND m.role = 'teacher' AND ${canSeePost('m', 'p')}
    WHERE p.id = ${$.postId} OR p."batchId" = (SELECT "batchId" FROM "Post" WHERE id = ${$.postId})`;
}

const countsOfCopies = sql({
  takes: viewer,
  gives: {
    id: uuid,
    classId: uuid,
    className: text,
    readCount: int,
    audienceCount: int,
    slip: orNull(json<PostSlip>()),
  },
  text: ($) => `
    SELECT p.id, p."classId", c.name AS "className", ${slipOfPost('m', 'p', 'teacher')} AS slip,
      ${readCountOf('p')} AS "readCount", ${audienceCountOf('p')} AS "audienceCount"
    FROM ${taughtCopies($)}`,
});

const byName = new Intl.Collator('ko', { numeric: true });

export async function listCopies(ctx: Context, teacher: PostViewer): Promise<PostCopy[]> {
  const copies = await countsOfCopies(ctx.pool, teacher);
  return copies.sort((one, other) => byName.compare(one.className, other.className));
}

const selectCopies = sql({
  takes: viewer,
  gives: { id: uuid, classId: uuid, archived: bool, deletable: bool },
  text: ($) => `
    SELECT p.id, p."classId", c.archived, ${isDeletableBy('m', 'p')} AS deletable
    FROM ${taughtCopies($)} ORDER BY p."classId"`,
});

interface Reach {
  allClasses?: boolean;
  evenIfArchived?: boolean;
}

/** Enters the class of the teacher's post, or of each of its copies, and returns the posts there. */
export async function enterCopies(
  change: Change,
  teacher: PostViewer,
  { allClasses, evenIfArchived }: Reach,
): Promise<RowOf<typeof selectCopies>[]> {
  const copies = (await selectCopies(change.tx, teacher)).filter(
    ({ id, archived }) => id === teacher.postId || (allClasses && (evenIfArchived || !archived)),
  );
  found(copies.find(({ id }) => id === teacher.postId));
  for (const { classId } of copies) await enterClass(change, { ...teacher, classId }, { evenIfArchived });
  return copies;
}
