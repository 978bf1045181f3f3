import {
  nextRequestState,
  seoulDate,
  type api,
  type BodyOf,
  type FamilyRequest,
} from '@school-family/contract';
import type { Context } from '../../context.ts';
import type { Request as RequestRow } from '../../db/generated/client.ts';
import { AppError, found, invalidField } from '../../lib/app-error.ts';
import type { Caller } from '../access/callers.ts';
import { userIdsOf } from '../access/recipients.ts';
import type { Change } from '../change.ts';
import { cancelTexts, notify } from '../notify.ts';
import { enterClass, write } from '../write.ts';
import { markConfirmed, markWithdrawn } from './cancel.ts';
import { about, clearFromInbox, holdRequest, refreshViewers } from './changes.ts';
import { confirmRequestViewer, getRequest } from './list.service.ts';

async function asTeacher(
  ctx: Context,
  caller: Caller,
  id: string,
  work: (change: Change, request: RequestRow) => Promise<void>,
): Promise<FamilyRequest> {
  const teacher = await confirmRequestViewer(ctx, caller, id);
  if (teacher.role !== 'teacher') throw new AppError('forbidden');
  await write(ctx, teacher, async (change) => {
    await enterClass(change, teacher, { evenIfArchived: true });
    await work(change, found(await holdRequest(change, id)));
    await clearFromInbox(change, teacher.userId, id);
  });
  return getRequest(ctx, teacher, id);
}

export function moveRequest(
  ctx: Context,
  caller: Caller,
  id: string,
  { state, reply }: BodyOf<typeof api.moveRequest>,
): Promise<FamilyRequest> {
  const teacherId = caller.userId;
  return asTeacher(ctx, caller, id, async (change, request) => {
    const { tx, now } = change;
    if (reply && (request.type !== 'home' || state !== 'acknowledged')) throw invalidField('reply');
    if (request.withdrawnAt) throw new AppError('request_withdrawn');
    // A teacher's own retry is harmless. A second teacher must learn that the dose was already given.
    const isRetry = request.state === state && (request.completedBy ?? request.acknowledgedBy) === teacherId;
    if (isRetry && (!reply || reply === request.reply)) return;
    // An answer is not thrown away because the message was acknowledged while it was being typed.
    const addsReply = !!reply && request.state === state && (isRetry || !request.reply);
    if (state === 'sent' || (nextRequestState[request.state] !== state && !addsReply))
      throw new AppError('wrong_request_state');
    if (state === 'completed' && request.type === 'medication' && request.date > seoulDate(now))
      throw new AppError('dose_not_due');

    const step =
      state === 'acknowledged'
        ? { acknowledgedBy: teacherId, acknowledgedAt: now, reply: reply || null }
        : { completedBy: teacherId, completedAt: now };
    await tx.request.update({ where: { id }, data: { ...step, state, updatedAt: now } });
    change.journal({ kind: 'request_moved', requestId: id, state, teacherId, movedAt: now.toISOString() });
    const family = userIdsOf(await refreshViewers(change, request), 'parent');
    const kind = state === 'completed' ? 'request_completed' : 'request_updated';
    await notify(change, family, about(request, kind, teacherId));
  });
}

export function confirmWithdrawal(ctx: Context, caller: Caller, id: string): Promise<FamilyRequest> {
  return asTeacher(ctx, caller, id, async (change, request) => {
    if (!request.withdrawnAt) throw new AppError('wrong_request_state');
    await markConfirmed(change, {
      requestId: id,
      teacherId: caller.userId,
      confirmedAt: change.now.toISOString(),
    });
  });
}

export async function withdrawRequest(ctx: Context, caller: Caller, id: string): Promise<void> {
  const sender = await confirmRequestViewer(ctx, caller, id);
  await write(ctx, sender, async (change) => {
    await enterClass(change, sender, { evenIfArchived: true });
    const request = found(await holdRequest(change, id));
    if (request.parentId !== sender.userId) throw new AppError('forbidden');
    if (request.state === 'completed') throw new AppError('request_completed');
    await markWithdrawn(change, id);
  });
}

/** No text follows a home message once any teacher has opened it. For medication, that takes an acknowledgement. */
export async function markRequestRead(ctx: Context, caller: Caller, id: string): Promise<void> {
  const viewer = await confirmRequestViewer(ctx, caller, id);
  await write(ctx, viewer, async (change) => {
    await clearFromInbox(change, viewer.userId, id);
    if (viewer.role === 'teacher') await cancelTexts(change, { requestId: id, kind: 'home_message' });
  });
}
