import {
  inDosingOrder,
  mayBeSameDose,
  nextDoseAt,
  pastTimes,
  seoulDate,
  type api,
  type BodyOf,
  type FamilyRequest,
  type ReplyOf,
  type SentDose,
} from '@school-family/contract';
import type { Context } from '../../context.ts';
import { AppError, invalidField } from '../../lib/app-error.ts';
import { DAY } from '../../lib/clock.ts';
import type { Member } from '../access/callers.ts';
import { userIdsOf } from '../access/recipients.ts';
import { hold, type Change } from '../change.ts';
import { notify } from '../notify.ts';
import { spendOrRefuse } from '../rate-limit.ts';
import { enterClass, writeOnce } from '../write.ts';
import { markWithdrawn } from './cancel.ts';
import { about, holdRequest, isAttended, refreshViewers } from './changes.ts';
import { getRequest, getRequests } from './list.service.ts';

type NewRequest = BodyOf<typeof api.createRequest>;

function doseOf(parent: Member, body: NewRequest, now: Date): SentDose {
  const date = body.date ?? seoulDate(now);
  if (date < seoulDate(now)) throw invalidField('date', 'date_past');
  const times = inDosingOrder(body.times ?? []);
  return { parentId: parent.userId, medicineName: body.medicineName || null, date, times };
}

export async function checkRequest(
  ctx: Context,
  parent: Member,
  body: NewRequest,
): Promise<ReplyOf<typeof api.checkRequest>> {
  const now = ctx.clock.now();
  const dose = doseOf(parent, body, now);
  if (body.type !== 'medication') return { pastTimes: [], sameDoses: [] };
  const others = await ctx.prisma.request.findMany({
    where: { childId: body.childId, date: dose.date, type: 'medication', withdrawnAt: null },
  });
  const ids = others
    .filter((other) => other.draftId !== body.draft?.id && mayBeSameDose(dose, other))
    .map(({ id }) => id);
  return { pastTimes: pastTimes(dose, now), sameDoses: await getRequests(ctx, parent, ids) };
}

/** The sender never learned that the earlier ones arrived, and has since corrected the form. */
async function withdrawEarlierRevisions(
  change: Change,
  { userId: parentId, classId }: Member,
  draft: NonNullable<NewRequest['draft']>,
): Promise<void> {
  await hold(change, `${parentId} ${draft.id}`);
  const sent = await change.tx.request.findMany({ where: { parentId, classId, draftId: draft.id } });
  for (const { id, draftRevision } of sent) {
    if (draftRevision >= draft.revision) throw new AppError('already_sent');
    if ((await holdRequest(change, id))?.state === 'completed') throw new AppError('request_completed');
    await markWithdrawn(change, id);
  }
}

export async function sendRequest(ctx: Context, parent: Member, body: NewRequest): Promise<FamilyRequest> {
  const { classId, userId } = parent;
  const { type, childId, draft } = body;
  const requestId = await writeOnce(ctx, parent, async (change) => {
    const { tx, now } = change;
    await enterClass(change, parent);
    if (!(await tx.guardian.findFirst({ where: { childId, userId, classId } })))
      throw invalidField('childId');
    if (!(await isAttended(change, classId))) throw new AppError('no_teacher');
    const dose = doseOf(parent, body, now);
    if (draft) await withdrawEarlierRevisions(change, parent, draft);
    const allowance = { name: 'requests', points: ctx.config.caps.requestsPerParentPerDay, windowMs: DAY };
    await spendOrRefuse(change, allowance, userId);

    const request = await tx.request.create({
      data: {
        ...dose,
        classId,
        childId,
        type,
        dose: body.dose || null,
        dueAt: nextDoseAt(dose, now),
        notes: body.notes || null,
        consent: body.consent ?? false,
        draftId: draft?.id,
        draftRevision: draft?.revision,
        createdAt: now,
        updatedAt: now,
      },
    });
    await notify(change, userIdsOf(await refreshViewers(change, request), 'teacher'), {
      ...about(request, type === 'medication' ? 'medication_request' : 'home_message', userId),
      text: type === 'medication' ? 'medication' : 'unread',
    });
    return request.id;
  });
  return getRequest(ctx, parent, requestId);
}
