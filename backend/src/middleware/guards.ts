import type { Role } from '@school-family/contract';
import type { Request } from 'express';
import type { Context } from '../context.ts';
import { AppError } from '../lib/app-error.ts';
import {
  confirmCaller,
  confirmMember,
  confirmPostViewer,
  type Caller,
  type Member,
} from '../services/access/callers.ts';
import { readAccessToken } from '../services/auth/access-token.ts';

/** Decides who may call a route, and says who is calling. `id` is the path's `:id`. No route is without one. */
export type Guard<Who> = (ctx: Context, req: Request, id: string) => Promise<Who>;

export const open: Guard<null> = async () => null;

function bearer<Who>(confirm: (ctx: Context, caller: Caller, id: string) => Promise<Who>): Guard<Who> {
  return (ctx, req, id) => {
    const token = /^Bearer (.+)$/i.exec(req.headers.authorization ?? '')?.[1] ?? '';
    return confirm(ctx, readAccessToken(ctx, token), id);
  };
}

function only<Who extends Member>(role: Role, guard: Guard<Who>): Guard<Who> {
  return async (...request) => {
    const member = await guard(...request);
    if (member.role !== role) throw new AppError('forbidden');
    return member;
  };
}

export const signedIn = bearer(confirmCaller);
export const classMember = bearer(confirmMember);
export const classTeacher = only('teacher', classMember);
export const classParent = only('parent', classMember);
export const postViewer = bearer(confirmPostViewer);
export const postTeacher = only('teacher', postViewer);
export const postParent = only('parent', postViewer);
