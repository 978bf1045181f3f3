import { randomUUID } from 'node:crypto';
import { firstSpoken } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { jobKind } from '../../db/queue.ts';
import { catalogues } from '../../i18n/index.ts';
import type { TextState } from '../../db/generated/client.ts';
import { AppError } from '../../lib/app-error.ts';
import { DAY } from '../../lib/clock.ts';
import { nameForSms } from '../../lib/sms-name.ts';
import { rememberTexted } from '../auth/texted-names.ts';
import { transact, type Change } from '../change.ts';
import { refund, spend, type Limit } from '../rate-limit.ts';
import { tellTeachers } from './announce.ts';
import { knownNames, pendingAt } from './state.ts';

interface TextJob {
  textId: string;
}

export const invitationTextJob = jobKind<TextJob>('invitation-text', { retryLimit: 10, concurrency: 20 });

function daily(name: string, points: number): Limit {
  return { name, points, windowMs: DAY };
}

/** Where every invitation leads. It holds no secret: only a verified number can join. */
export function invitationLink(ctx: Context): string {
  return `${ctx.config.publicUrl}/app/invitations`;
}

/** Queues one text for each number, if the teacher's daily cap allows them all. Gives each number's `textId`. */
export async function queueTexts(
  change: Change,
  teacherId: string,
  phones: string[],
): Promise<Map<string, string>> {
  const textIds = new Map(phones.map((phone) => [phone, randomUUID()]));
  if (textIds.size === 0) return textIds;
  const cap = daily('invitations-by', change.ctx.config.caps.invitationTextsPerTeacherPerDay);
  const retryAfterSec = await spend(change, cap, teacherId, textIds.size);
  if (retryAfterSec > 0) throw new AppError('invitation_limit', { retryAfterSec });
  await change.enqueue(invitationTextJob, ...[...textIds.values()].map((textId) => ({ textId })));
  return textIds;
}

/** Sends within the recipient's cap and the overall one. A text that is not sent uses up neither. */
async function sendWithinCaps(
  ctx: Context,
  phone: string,
  send: () => Promise<void>,
): Promise<'sent' | 'capped'> {
  const { invitationTextsPerRecipientPerDay, invitationTextsPerDay } = ctx.config.caps;
  const perRecipient = daily('invitations-to', invitationTextsPerRecipientPerDay);
  const overall = daily('invitations', invitationTextsPerDay);
  if ((await spend(ctx, perRecipient, phone)) > 0) return 'capped';
  if ((await spend(ctx, overall, 'all')) > 0) {
    await refund(ctx, perRecipient, phone);
    return 'capped';
  }
  try {
    await send();
    return 'sent';
  } catch (error) {
    await refund(ctx, perRecipient, phone);
    await refund(ctx, overall, 'all');
    throw error;
  }
}

/** Written at the last moment, so a revoked invitation is never texted and no name waits in the queue. */
export async function sendInvitationText(ctx: Context, { textId }: TextJob): Promise<void> {
  const invitation = await ctx.prisma.invitation.findFirst({
    where: { textId, textState: { in: ['queued', 'failed'] }, ...pendingAt(ctx.clock.now()) },
    include: { class: true, inviter: true },
  });
  if (!invitation?.phone) return;
  const { id, phone, role, inviter, classId } = invitation;
  const { name: className, institutionName } = invitation.class;

  async function record(textState: TextState): Promise<void> {
    await transact(ctx, async (change) => {
      await change.tx.invitation.updateMany({ where: { textId }, data: { textState } });
      const wentAsExpected = invitation?.textState === 'queued' && textState === 'sent';
      if (!wentAsExpected) await tellTeachers(change, classId);
    });
  }

  async function deliver(): Promise<void> {
    // To the teacher, a number that blocked them from an earlier one must look like any other, caps included.
    const block = inviter && { teacherId: inviter.id, user: { phone } };
    if (block && (await ctx.prisma.invitationBlock.count({ where: block }))) return;
    const teacher = nameForSms(inviter?.displayName ?? '');
    const places = knownNames(institutionName, className).map(nameForSms);
    await rememberTexted(ctx, { id, phone }, [teacher, ...places]);
    const language = firstSpoken([inviter?.language, 'ko']);
    await ctx.sms.send(
      phone,
      `${catalogues[language].texts.invitation(teacher, places.join(', '), role === 'teacher')} ${invitationLink(ctx)}`,
    );
  }

  const outcome = await sendWithinCaps(ctx, phone, deliver).catch(async (error: unknown) => {
    await record('failed');
    throw error;
  });
  await record(outcome);
}
