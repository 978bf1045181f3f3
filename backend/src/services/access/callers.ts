import type { Role } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { batchedSql } from '../../db/batched-sql.ts';
import { orNull, uuid, word, type ValuesOf } from '../../db/columns.ts';
import { AppError } from '../../lib/app-error.ts';
import { canSeePost } from './visibility.ts';

export interface Caller {
  userId: string;
  sessionId: string;
  /** Keyed hashes of the request's Idempotency-Key and body, for `writeOnce`. */
  idempotency?: { key: string; bodyHash: string };
}

export interface Member extends Caller {
  classId: string;
  role: Role;
}

export interface PostViewer extends Member {
  postId: string;
}

const findSession = batchedSql({
  takes: { sessionId: uuid },
  text: ($) => `SELECT FROM "Session" WHERE id = ${$.sessionId}`,
});

// These two give no row when the sign-in has ended, and nulls when the caller cannot see the class or the post.
const membership = { classId: orNull(uuid), role: orNull(word<Role>()) };
const membershipInClass = batchedSql({
  takes: { sessionId: uuid, classId: uuid },
  gives: membership,
  text: ($) => `
    SELECT m."classId", m.role::text FROM "Session" s
    LEFT JOIN "Membership" m ON m."userId" = s."userId" AND m."classId" = ${$.classId}
    WHERE s.id = ${$.sessionId}`,
});
const membershipForPost = batchedSql({
  takes: { sessionId: uuid, postId: uuid },
  gives: membership,
  text: ($) => `
    SELECT m."classId", m.role::text FROM "Session" s
    LEFT JOIN "Post" p ON p.id = ${$.postId}
    LEFT JOIN "Membership" m ON m."userId" = s."userId" AND ${canSeePost('m', 'p')}
    WHERE s.id = ${$.sessionId}`,
});

function asMember(caller: Caller, row: ValuesOf<typeof membership> | undefined): Member {
  if (!row) throw new AppError('unauthenticated');
  const { classId, role } = row;
  if (!classId || !role) throw new AppError('not_found');
  return { ...caller, classId, role };
}

export async function confirmCaller(ctx: Context, caller: Caller): Promise<Caller> {
  const session = await findSession(ctx.pool, caller);
  if (!session) throw new AppError('unauthenticated');
  return caller;
}

export async function confirmMember(ctx: Context, caller: Caller, classId: string): Promise<Member> {
  const row = await membershipInClass(ctx.pool, { ...caller, classId });
  return asMember(caller, row);
}

export async function confirmPostViewer(ctx: Context, caller: Caller, postId: string): Promise<PostViewer> {
  const row = await membershipForPost(ctx.pool, { ...caller, postId });
  return { ...asMember(caller, row), postId };
}
