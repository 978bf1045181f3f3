import { randomUUID } from 'node:crypto';
import type { Context } from '../../context.ts';
import { listOf, time, uuid } from '../../db/columns.ts';
import { sql } from '../../db/sql.ts';
import { AppError } from '../../lib/app-error.ts';
import { DAY } from '../../lib/clock.ts';
import type { Change } from '../change.ts';
import { spend } from '../rate-limit.ts';
import { lanes } from '../texts/lanes.ts';

/** Where every invitation leads. It holds no secret: only a verified number can join. */
export function invitationLink(ctx: Context): string {
  return `${ctx.config.publicUrl}/app/invitations`;
}

const insertTexts = sql({
  takes: { ids: listOf(uuid), now: time },
  text: ($) => `
    INSERT INTO "InvitationText" (id, "queuedAt", "textDueAt") SELECT unnest(${$.ids}), ${$.now}, ${$.now}`,
});

/** Queues one text for each number, unless the teacher has invited too many today. Gives each number's `textId`. */
export async function queueTexts(
  change: Change,
  teacherId: string,
  phones: string[],
): Promise<Map<string, string>> {
  const textIds = new Map(phones.map((phone) => [phone, randomUUID()]));
  if (textIds.size === 0) return textIds;
  const points = change.ctx.config.caps.invitationTextsPerTeacherPerDay;
  const retryAfterSec = await spend(
    change,
    { name: 'invitations-by', points, windowMs: DAY },
    teacherId,
    textIds.size,
  );
  if (retryAfterSec > 0) throw new AppError('invitation_limit', { retryAfterSec });
  await insertTexts(change.tx, { ids: [...textIds.values()], now: change.now });
  await change.enqueue(lanes.invitation, {});
  return textIds;
}
