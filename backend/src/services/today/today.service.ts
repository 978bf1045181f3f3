import type { api, ClassToday, ReplyOf } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { bool, json, text, time, uuid } from '../../db/columns.ts';
import { sql } from '../../db/sql.ts';
import { found } from '../../lib/app-error.ts';
import { seoulDate } from '../../lib/seoul.ts';
import type { Caller } from '../access/callers.ts';
import { listClasses } from '../class.service.ts';
import { listPending } from '../invitations/pending.service.ts';
import { childrenOfParent, closingSlips, jsonList, requestsForTeacher } from './needs.ts';

const needsOf = sql({
  takes: { userId: uuid, now: time, date: text },
  gives: {
    needs: json<Pick<ClassToday, 'id' | 'children' | 'requests' | 'closingSlips'>[]>(),
    mayBeInvited: bool,
  },
  text($) {
    const needs = jsonList(`
      SELECT c.id, ${childrenOfParent($)} AS children, ${requestsForTeacher($)} AS requests,
        ${closingSlips($)} AS "closingSlips"
      FROM "Membership" m JOIN "Class" c ON c.id = m."classId" WHERE m."userId" = ${$.userId}`);
    return `
      SELECT ${needs} AS needs, EXISTS (
        SELECT FROM "User" u JOIN "Invitation" i USING (phone) WHERE u.id = ${$.userId} AND i.state = 'pending'
      ) AS "mayBeInvited"`;
  },
});

export async function getToday(ctx: Context, caller: Caller): Promise<ReplyOf<typeof api.getToday>> {
  const now = ctx.clock.now();
  const [classes, [row]] = await Promise.all([
    listClasses(ctx, caller),
    needsOf(ctx.pool, { ...caller, now, date: seoulDate(now) }),
  ]);
  const { needs, mayBeInvited } = found(row);
  return {
    // A class that was joined or left between the two reads is left out.
    classes: classes.flatMap((own) =>
      needs.filter(({ id }) => id === own.id).map((its) => ({ ...own, ...its })),
    ),
    invitedTo: mayBeInvited ? (await listPending(ctx, caller)).map(({ className }) => className) : [],
  };
}
