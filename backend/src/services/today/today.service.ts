import { type api, type ClassToday, type ReplyOf, type Role } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { json, text, time, uuid } from '../../db/columns.ts';
import { sql } from '../../db/sql.ts';
import { seoulDate } from '../../lib/seoul.ts';
import type { Caller } from '../access/callers.ts';
import { listClasses } from '../class.service.ts';
import { listPending } from '../invitations/pending.service.ts';
import { childrenOfParent, closingSlips, requestsForTeacher } from './needs.ts';

const takes = { userId: uuid, now: time, date: text };

function fromClassesOf(userId: string, role: Role): string {
  return `FROM "Membership" m JOIN "Class" c ON c.id = m."classId" WHERE m."userId" = ${userId} AND m.role = '${role}'`;
}

const needsAsParent = sql({
  takes,
  gives: { id: uuid, children: json<ClassToday['children']>() },
  text: ($) => `SELECT c.id, ${childrenOfParent($)} AS children ${fromClassesOf($.userId, 'parent')}`,
});

const needsAsTeacher = sql({
  takes,
  gives: {
    id: uuid,
    requests: json<ClassToday['requests']>(),
    closingSlips: json<ClassToday['closingSlips']>(),
  },
  text: ($) => `
    SELECT c.id, ${requestsForTeacher($)} AS requests, ${closingSlips($)} AS "closingSlips"
    ${fromClassesOf($.userId, 'teacher')}`,
});

/** Nearly always there is none, and the fuller query for the list is then spared. */
const anyInvitation = sql({
  takes: { userId: uuid },
  text: ($) => `
    SELECT FROM "User" u JOIN "Invitation" i USING (phone) WHERE u.id = ${$.userId} AND i.state = 'pending' LIMIT 1`,
});

export async function getToday(ctx: Context, caller: Caller): Promise<ReplyOf<typeof api.getToday>> {
  const now = ctx.clock.now();
  const values = { ...caller, now, date: seoulDate(now) };
  const [classes, [mayBeInvited]] = await Promise.all([
    listClasses(ctx, caller),
    anyInvitation(ctx.pool, caller),
  ]);
  const roles = new Set(classes.map(({ role }) => role));
  const [asParent, asTeacher, invitations] = await Promise.all([
    roles.has('parent') ? needsAsParent(ctx.pool, values) : [],
    roles.has('teacher') ? needsAsTeacher(ctx.pool, values) : [],
    mayBeInvited ? listPending(ctx, caller) : [],
  ]);
  const needs = new Map([...asParent, ...asTeacher].map((row) => [row.id, row]));
  return {
    classes: classes.map((own) => ({
      ...own,
      children: [],
      requests: [],
      closingSlips: [],
      ...needs.get(own.id),
    })),
    invitedTo: invitations.map(({ className }) => className),
  };
}
