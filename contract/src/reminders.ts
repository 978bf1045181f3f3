import { z } from 'zod';
import { endpoint } from './endpoint.ts';
import type { ErrorTable } from './errors.ts';
import { id, timestamp } from './fields.ts';

export const reminderErrors = {
  not_a_notice: [409, 'Only a notice that has gone out can be reminded.'],
  reminded_recently: [429, 'A notice can be reminded once an hour.'],
} as const satisfies ErrorTable;

const textProblem = z.enum([
  'switched_off',
  /** The account is long unused or suspended, or has lost its number. */
  'dormant',
  /** The text waits for the day's allowance. */
  'capped',
  /** The gateway refused the text, which will be tried again. */
  'failed',
  /** The gateway did not say whether it took the text. */
  'unconfirmed',
]);

const guardianRead = z.object({
  userId: id,
  displayName: z.string(),
  phone: z.string().nullable(),
  readAt: timestamp.nullable(),
  textedAt: timestamp.nullable(),
  /** When the next text about the post goes out, if one is waiting. */
  textDueAt: timestamp.nullable(),
  textProblem: textProblem.nullable(),
});
export type GuardianRead = z.output<typeof guardianRead>;

const listedChild = z.object({ childId: id, name: z.string() });

export const readList = z.object({
  readCount: z.number(),
  audienceCount: z.number(),
  notJoinedCount: z.number(),
  /** Children whose family has not joined, and so cannot have read it. */
  notJoined: z.array(listedChild.extend({ phones: z.array(z.string()) })),
  remindedAt: timestamp.nullable(),
  children: z.array(listedChild.extend({ readAt: timestamp.nullable(), guardians: z.array(guardianRead) })),
});
export type ReadList = z.output<typeof readList>;

export const reminderPlan = z.object({
  /** If so, a reminder is for those who have not answered. Otherwise it is for those who have not read. */
  hasOpenSlip: z.boolean(),
  /** Children who share a guardian are one family. */
  familyCount: z.number(),
  /** `texted` is false where no guardian can get a text, and only a push goes out. */
  children: z.array(listedChild.extend({ texted: z.boolean() })),
  /** Set at night. By day the texts go at once. */
  textsHeldUntil: timestamp.nullable(),
  /** Earlier texts about this notice are waiting for an allowance or for the gateway. */
  textsAreDelayed: z.boolean(),
  remindedAt: timestamp.nullable(),
  /** How long until the notice can be reminded again. */
  waitSec: z.number(),
});
export type ReminderPlan = z.output<typeof reminderPlan>;

export const reminderApi = {
  listReads: endpoint({
    method: 'get',
    path: '/posts/:id/reads',
    summary: 'Who has read a post, who has not, and whom a text cannot reach',
    reply: readList,
  }),
  previewReminder: endpoint({
    method: 'get',
    path: '/posts/:id/remind',
    summary: 'Whom a reminder would reach, and when',
    reply: reminderPlan,
  }),
  remindUnread: endpoint({
    method: 'post',
    path: '/posts/:id/remind',
    summary: "Notify the families who have not answered a notice's open slip, or else who have not read it",
    /** Counted in families. */
    reply: z.object({ remindedCount: z.number() }),
  }),
};
