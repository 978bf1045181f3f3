import { limits, type api, type BodyOf, type Child, type SchoolClass } from '@school-family/contract';
import type { Context } from '../context.ts';
import { iso, statement } from '../db/statement.ts';
import { found } from '../lib/app-error.ts';
import type { Caller, Member } from './access/callers.ts';
import { canSeePost } from './access/visibility.ts';
import { hasRead } from './posts/read-counts.ts';
import { writeOnce } from './write.ts';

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
    ELSE (SELECT count(*) FROM "Request" r WHERE r."classId" = m."classId" AND r.state = 'sent' AND r."withdrawnAt" IS NULL)
  END)::int`;

const OWN_CLASSES = `
  SELECT c.id, c.name, c."institutionName", c."createdBy", ${iso('c."createdAt"')} AS "createdAt", c.archived,
    m.role, m.id AS "membershipId", ${UNREAD_COUNT} AS "unreadCount"
  FROM "Membership" m JOIN "Class" c ON c.id = m."classId"
  WHERE m."userId" = $1`;
const allClasses = statement<SchoolClass>(`${OWN_CLASSES} ORDER BY c.archived, m."joinedAt" DESC, c.id`);
const oneClass = statement<SchoolClass>(`${OWN_CLASSES} AND m."classId" = $2`);

export function listClasses(ctx: Context, caller: Caller): Promise<SchoolClass[]> {
  return allClasses(ctx.pool, caller.userId);
}

export async function getClass(ctx: Context, caller: Caller, classId: string): Promise<SchoolClass> {
  const [own] = await oneClass(ctx.pool, caller.userId, classId);
  return found(own);
}

export async function createClass(
  ctx: Context,
  caller: Caller,
  { name, institutionName }: BodyOf<typeof api.createClass>,
): Promise<SchoolClass> {
  const classId = await writeOnce(ctx, caller, async ({ tx, now }) => {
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

export async function markClassSeen(ctx: Context, { classId, userId }: Member): Promise<void> {
  await ctx.prisma.membership.updateMany({ where: { classId, userId }, data: { seenAt: ctx.clock.now() } });
}

export async function listChildren(ctx: Context, { classId, userId, role }: Member): Promise<Child[]> {
  const children = await ctx.prisma.child.findMany({
    where: { classId, removedAt: null, guardians: role === 'parent' ? { some: { userId } } : undefined },
    include: { guardians: { orderBy: [{ createdAt: 'asc' }, { userId: 'asc' }] } },
    orderBy: [{ name: 'asc' }, { createdAt: 'asc' }],
  });
  return children.map(({ id, name, guardians }) => ({
    id,
    classId,
    name,
    parentUserId: guardians[0]?.userId ?? null,
  }));
}
