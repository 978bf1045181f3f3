import {
  limits,
  type api,
  type BodyOf,
  type Child,
  type Role,
  type SchoolClass,
} from '@school-family/contract';
import type { Context } from '../context.ts';
import { bool, int, orNull, text, uuid, word } from '../db/columns.ts';
import { iso, sql } from '../db/sql.ts';
import { found } from '../lib/app-error.ts';
import type { Caller, Member } from './access/callers.ts';
import { membersOfClass } from './access/recipients.ts';
import { canSeePost } from './access/visibility.ts';
import { tellInvitees } from './invitations/announce.ts';
import { hasRead } from './posts/read-counts.ts';
import { needsTeacher } from './requests/conditions.ts';
import { nameFor } from './roster/child-name.ts';
import { refreshClass } from './roster/refresh.ts';
import { journalEdit } from './operations/journal/edits.ts';
import { enterClass, write, writeOnce } from './write.ts';

/** What a new class is charged. Far more than its rows take, since each class adds to its teacher's every list. */
const CLASS_KILOBYTES = 100;

// Each part looks at a bounded number of rows, so an old class costs no more than a new one.
const UNREAD_COUNT = `least(${limits.unreadCount},
  (SELECT count(*) FROM (
      SELECT p.id, p.kind, p."authorId" FROM "Post" p
      WHERE ${canSeePost('m', 'p')} AND p."createdAt" > coalesce(m."seenAt", m."joinedAt")
      ORDER BY p."createdAt" DESC LIMIT ${limits.unreadCount}) p
    WHERE p."authorId" <> m."userId" AND (m.role = 'teacher' OR p.kind <> 'notice' AND NOT ${hasRead('m', 'p')}))
  + CASE m.role
    WHEN 'parent' THEN (SELECT count(*) FROM (
        SELECT p.id FROM "Post" p WHERE ${canSeePost('m', 'p')} AND p.kind = 'notice'
        ORDER BY p."createdAt" DESC LIMIT ${limits.unreadCount}) p
      WHERE NOT ${hasRead('m', 'p')})
    ELSE (SELECT count(*) FROM "Request" r WHERE r."classId" = m."classId"
      AND ${needsTeacher('r')} AND (r.state = 'sent' OR r."awaitsConfirmation"))
  END)::int`;

const schoolClass = {
  id: uuid,
  name: text,
  institutionName: orNull(text),
  createdBy: orNull(uuid),
  createdAt: text,
  archived: bool,
  role: word<Role>(),
  membershipId: uuid,
  unreadCount: int,
};
const CLASSES = `
  SELECT c.id, c.name, c."institutionName", c."createdBy", ${iso('c."createdAt"')} AS "createdAt", c.archived,
    m.role::text, m.id AS "membershipId", ${UNREAD_COUNT} AS "unreadCount"
  FROM "Membership" m JOIN "Class" c ON c.id = m."classId"`;
const allClasses = sql({
  takes: { userId: uuid },
  gives: schoolClass,
  text: ($) => `${CLASSES} WHERE m."userId" = ${$.userId} ORDER BY c.archived, m."joinedAt" DESC, c.id`,
});
const oneClass = sql({
  takes: { userId: uuid, classId: uuid },
  gives: schoolClass,
  text: ($) => `${CLASSES} WHERE m."userId" = ${$.userId} AND m."classId" = ${$.classId}`,
});

export function listClasses(ctx: Context, caller: Caller): Promise<SchoolClass[]> {
  return allClasses(ctx.pool, caller);
}

export async function getClass(ctx: Context, { userId }: Caller, classId: string): Promise<SchoolClass> {
  const [own] = await oneClass(ctx.pool, { userId, classId });
  return found(own);
}

export async function createClass(
  ctx: Context,
  caller: Caller,
  { name, institutionName }: BodyOf<typeof api.createClass>,
): Promise<SchoolClass> {
  const classId = await writeOnce(ctx, caller, async (change) => {
    const { tx, now } = change;
    await change.charge(CLASS_KILOBYTES);
    const created = await tx.class.create({
      data: {
        name,
        institutionName: institutionName || null,
        createdBy: caller.userId,
        createdAt: now,
        memberships: { create: { userId: caller.userId, role: 'teacher', joinedAt: now } },
      },
    });
    return created.id;
  });
  return getClass(ctx, caller, classId);
}

export async function renameClass(
  ctx: Context,
  teacher: Member,
  { name, institutionName }: BodyOf<typeof api.renameClass>,
): Promise<SchoolClass> {
  const { classId } = teacher;
  await write(ctx, teacher, async (change) => {
    await enterClass(change, teacher);
    await change.tx.class.update({
      where: { id: classId },
      data: { name, institutionName: institutionName === '' ? null : institutionName },
    });
    await journalEdit(change, 'Class', classId);
    await refreshClass(change, classId, await membersOfClass(change.tx, classId));
    await tellInvitees(change, await change.tx.invitation.findMany({ where: { classId, state: 'pending' } }));
  });
  return getClass(ctx, teacher, classId);
}

export async function markClassSeen(ctx: Context, { classId, userId }: Member): Promise<void> {
  await ctx.prisma.membership.updateMany({ where: { classId, userId }, data: { seenAt: ctx.clock.now() } });
}

export async function listChildren(ctx: Context, { classId, userId, role }: Member): Promise<Child[]> {
  const children = await ctx.prisma.child.findMany({
    where: {
      classId,
      removedAt: null,
      unnamed: false,
      guardians: role === 'parent' ? { some: { userId } } : undefined,
    },
    include: { guardians: { orderBy: [{ createdAt: 'asc' }, { userId: 'asc' }] } },
    orderBy: [{ name: 'asc' }, { createdAt: 'asc' }],
  });
  return children.map((child) => ({
    id: child.id,
    classId,
    name: nameFor(role, child),
    parentUserId: child.guardians[0]?.userId ?? null,
  }));
}
