import type { Role } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { statement } from '../../db/statement.ts';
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

type Standing = { classId: string; role: Role } | { classId: null; role: null };

// Each answers in one round trip: no row when the sign-in has ended, nulls when the target is out of sight.
const sessionExists = statement(`SELECT FROM "Session" WHERE id = $1`);
const standingInClass = statement<Standing>(`
  SELECT m."classId", m.role FROM "Session" s
  LEFT JOIN "Membership" m ON m."userId" = s."userId" AND m."classId" = $2
  WHERE s.id = $1`);
const standingForPost = statement<Standing>(`
  SELECT m."classId", m.role FROM "Session" s
  LEFT JOIN "Post" p ON p.id = $2
  LEFT JOIN "Membership" m ON m."userId" = s."userId" AND ${canSeePost('m', 'p')}
  WHERE s.id = $1`);

function asMember(caller: Caller, standing: Standing | undefined): Member {
  if (!standing) throw new AppError('unauthenticated');
  if (!standing.role) throw new AppError('not_found');
  return { ...caller, ...standing };
}

export async function confirmCaller(ctx: Context, caller: Caller): Promise<Caller> {
  const [session] = await sessionExists(ctx.pool, caller.sessionId);
  if (!session) throw new AppError('unauthenticated');
  return caller;
}

export async function confirmMember(ctx: Context, caller: Caller, classId: string): Promise<Member> {
  const [standing] = await standingInClass(ctx.pool, caller.sessionId, classId);
  return asMember(caller, standing);
}

export async function confirmPostViewer(ctx: Context, caller: Caller, postId: string): Promise<PostViewer> {
  const [standing] = await standingForPost(ctx.pool, caller.sessionId, postId);
  return { ...asMember(caller, standing), postId };
}
