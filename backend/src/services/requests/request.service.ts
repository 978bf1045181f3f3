import {
  nextRequestState,
  seoulDate,
  type api,
  type BodyOf,
  type FamilyRequest,
  type NotificationKind,
  type RequestState,
  type Role,
} from '@school-family/contract';
import type { Context } from '../../context.ts';
import type { Request as RequestRow } from '../../db/generated/client.ts';
import { AppError, found, invalidField } from '../../lib/app-error.ts';
import { DAY } from '../../lib/clock.ts';
import type { Caller, Member } from '../access/callers.ts';
import { userIdsOf, type Recipient } from '../access/recipients.ts';
import { canSeeRequest } from '../access/visibility.ts';
import { hold, type Change } from '../change.ts';
import { requestTextDueAt } from '../follow-up/schedule.ts';
import { notify, type Subject } from '../notify.ts';
import { spendOrRefuse } from '../rate-limit.ts';
import { enterClass, write, writeOnce } from '../write.ts';
import { confirmRequestViewer, getRequest } from './list.service.ts';

/** Refreshes every screen that shows the request, and returns who can see it. */
async function tellViewers(change: Change, request: RequestRow, role?: Role): Promise<string[]> {
  const viewers = await change.tx.$queryRawUnsafe<Recipient[]>(
    `SELECT m."userId", m.role::text FROM "Request" r JOIN "Membership" m ON ${canSeeRequest('m', 'r')}
     WHERE r.id = $1::uuid`,
    request.id,
  );
  change.emit(userIdsOf(viewers), {
    type: 'request_updated',
    classId: request.classId,
    targetId: request.id,
  });
  return userIdsOf(viewers, role);
}

function about({ id, classId }: RequestRow, kind: NotificationKind, actorId: string): Subject {
  return { kind, targetId: id, requestId: id, classId, actorId };
}

/** The request as it stands, which nobody else can move or withdraw until the change ends. */
async function holdRequest(change: Change, id: string): Promise<RequestRow | null> {
  await hold(change, id);
  return change.tx.request.findUnique({ where: { id } });
}

export async function sendRequest(
  ctx: Context,
  parent: Member,
  draft: BodyOf<typeof api.createRequest>,
): Promise<FamilyRequest> {
  const { classId, userId } = parent;
  const { type, childId } = draft;
  const requestId = await writeOnce(ctx, parent, async (change) => {
    const { tx, now } = change;
    await enterClass(change, parent);
    if (!(await tx.guardian.findFirst({ where: { childId, userId, classId } })))
      throw invalidField('childId');
    const date = draft.date ?? seoulDate(now);
    if (date < seoulDate(now)) throw invalidField('date', 'date_past');
    const allowance = { name: 'requests', points: ctx.config.caps.requestsPerParentPerDay, windowMs: DAY };
    await spendOrRefuse(ctx, allowance, userId);

    const request = await tx.request.create({
      data: {
        classId,
        childId,
        parentId: userId,
        type,
        medicineName: draft.medicineName || null,
        dose: draft.dose || null,
        times: [...new Set(draft.times)].filter(Boolean).sort(),
        date,
        notes: draft.notes || null,
        consent: draft.consent ?? false,
        createdAt: now,
        updatedAt: now,
      },
    });
    await notify(change, await tellViewers(change, request, 'teacher'), {
      ...about(request, type === 'medication' ? 'medication_request' : 'home_message', userId),
      textDueAt: requestTextDueAt(type, now),
    });
    return request.id;
  });
  return getRequest(ctx, parent, requestId);
}

export async function moveRequest(
  ctx: Context,
  caller: Caller,
  id: string,
  state: RequestState,
): Promise<FamilyRequest> {
  const teacher = await confirmRequestViewer(ctx, caller, id);
  if (teacher.role !== 'teacher') throw new AppError('forbidden');
  await write(ctx, teacher, async (change) => {
    const { tx, now } = change;
    await enterClass(change, teacher, { evenIfArchived: true });
    const request = found(await holdRequest(change, id));
    if (request.withdrawnAt) throw new AppError('request_withdrawn');
    // One's own retry is harmless. A second teacher must learn that the dose was already given.
    if (request.state === state && (request.completedBy ?? request.acknowledgedBy) === teacher.userId) return;
    if (nextRequestState[request.state] !== state) throw new AppError('wrong_request_state');

    const step =
      state === 'acknowledged'
        ? { acknowledgedBy: teacher.userId, acknowledgedAt: now }
        : { completedBy: teacher.userId, completedAt: now };
    await tx.request.update({ where: { id }, data: { ...step, state, updatedAt: now } });
    await clearFromInbox(change, teacher.userId, id);
    const family = await tellViewers(change, request, 'parent');
    await notify(change, family, about(request, 'request_updated', teacher.userId));
  });
  return getRequest(ctx, teacher, id);
}

/** Takes a request back and alerts all who can see it. It does nothing the second time. */
export async function markWithdrawn(change: Change, requestId: string): Promise<void> {
  const { tx, now } = change;
  const request = await holdRequest(change, requestId);
  if (!request || request.withdrawnAt) return;
  await tx.request.update({ where: { id: requestId }, data: { withdrawnAt: now, updatedAt: now } });
  const viewers = await tellViewers(change, request);
  await notify(change, viewers, about(request, 'request_withdrawn', request.parentId));
  change.journal({ kind: 'request_withdrawn', requestId });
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

async function clearFromInbox(change: Change, userId: string, requestId: string): Promise<void> {
  const { count } = await change.tx.notification.updateMany({
    where: { requestId, userId, readAt: null },
    data: { readAt: change.now },
  });
  if (count > 0) change.emit([userId], { type: 'inbox' });
}

/** A home message is read once any teacher has opened it. Medication must be acknowledged. */
export async function markRequestRead(ctx: Context, caller: Caller, id: string): Promise<void> {
  const viewer = await confirmRequestViewer(ctx, caller, id);
  await write(ctx, viewer, async (change) => {
    await clearFromInbox(change, viewer.userId, id);
    if (viewer.role !== 'teacher') return;
    await change.tx.notification.updateMany({
      where: { requestId: id, kind: 'home_message' },
      data: { textDueAt: null },
    });
  });
}
