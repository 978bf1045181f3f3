import type { Context } from '../context.ts';
import { bool, text, uuid } from '../db/columns.ts';
import type { Prisma } from '../db/generated/client.ts';
import { sql } from '../db/sql.ts';
import { AppError } from '../lib/app-error.ts';
import type { Caller, Member } from './access/callers.ts';
import { hold, transact, type Change, type LockMode } from './change.ts';
import { chargeTo, kilobytesOf } from './write-allowance.ts';

// The allowance goes by number, so that deleting the account and signing up again does not renew it.
const holderOfSession = sql({
  takes: { sessionId: uuid },
  gives: { number: text },
  text: ($) => `
    SELECT coalesce(u.phone, u.id::text) AS number FROM "Session" s JOIN "User" u ON u.id = s."userId"
    WHERE s.id = ${$.sessionId}`,
});

/**
 * A change made by a signed-in person. Deleting an account holds its lock exclusively, so this either
 * commits before the deletion, which then sees it, or is refused.
 */
export function write<T>(
  ctx: Context,
  caller: Caller,
  work: (change: Change) => Promise<T>,
  accountLock: LockMode = 'shared',
): Promise<T> {
  return transact(ctx, async (change) => {
    await hold(change, caller.userId, accountLock);
    const [holder] = await holderOfSession(change.tx, caller);
    if (!holder) throw new AppError('unauthenticated');
    return work({ ...change, charge: chargeTo(change, holder.number) });
  });
}

/**
 * A `write` that happens once for each Idempotency-Key. Its result is stored for a repeat, so it must hold
 * ids and outcomes only: build the reply from it afterwards. The key is forgotten after a week, unless
 * `lastsWithPost` names a post to keep it with.
 */
export function writeOnce<T extends Prisma.InputJsonValue>(
  ctx: Context,
  caller: Caller,
  work: (change: Change) => Promise<T>,
  lastsWithPost?: (result: T) => string,
): Promise<T> {
  const { userId, idempotency } = caller;
  if (!idempotency) return write(ctx, caller, work);
  const { key, bodyHash } = idempotency;
  return write(ctx, caller, async (change) => {
    await hold(change, `${userId} ${key}`);
    const first = await change.tx.storedReply.findUnique({ where: { userId_key: { userId, key } } });
    if (first && first.bodyHash !== bodyHash) throw new AppError('already_sent');
    if (first) return first.result as T;
    const result = await work(change);
    // A class list's result has an outcome for each row, even if it added nothing else.
    if (Array.isArray(result) && result.length > 0) await change.charge(kilobytesOf(result));
    await change.tx.storedReply.create({
      data: { userId, key, bodyHash, result, postId: lastsWithPost?.(result), createdAt: change.now },
    });
    return result;
  });
}

interface ClassEntry {
  /** `exclusive` to change who belongs to the class; `shared` to rely on it. */
  lock?: LockMode;
  /** For deleting, removing and leaving, which still work in an archived class. */
  evenIfArchived?: boolean;
}

const classOfMember = sql({
  takes: { classId: uuid, userId: uuid, role: text },
  gives: { archived: bool },
  text: ($) => `
    SELECT c.archived FROM "Membership" m JOIN "Class" c ON c.id = m."classId"
    WHERE m."classId" = ${$.classId} AND m."userId" = ${$.userId} AND m.role::text = ${$.role}`,
});

/** Locks the class, then checks again that the member still has the role that the route's guard saw. */
export async function enterClass(change: Change, member: Member, entry: ClassEntry = {}): Promise<void> {
  await hold(change, member.classId, entry.lock ?? 'shared');
  const [current] = await classOfMember(change.tx, member);
  if (!current) throw new AppError('not_found');
  if (current.archived && !entry.evenIfArchived) throw new AppError('class_archived');
}
