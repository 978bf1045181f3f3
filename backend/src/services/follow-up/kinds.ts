import { HOUR, MINUTE } from '../../lib/clock.ts';
import type { Lane } from '../texts/lanes.ts';
import { afterNight, lastChanceBefore } from '../texts/night.ts';

export type FollowUpLane = Exclude<Lane, 'invitation'>;

interface FollowUpRule {
  /** Only the texts of the `unread` lane can be switched off. */
  lane: FollowUpLane;
  /** How long the person has to see the push before a text follows. */
  wait: number;
}

/** The texts that can follow an inbox row. */
export const followUps = {
  unread: { lane: 'unread', wait: 15 * MINUTE },
  reminder: { lane: 'unread', wait: 0 },
  slip: { lane: 'unread', wait: 0 },
  urgent: { lane: 'urgent', wait: 0 },
  medication: { lane: 'medication', wait: 5 * MINUTE },
  dose_cancelled: { lane: 'medication', wait: 0 },
} satisfies Record<string, FollowUpRule>;

export type FollowUpKind = keyof typeof followUps;

export function kindsIn(lane: FollowUpLane): FollowUpKind[] {
  return (Object.keys(followUps) as FollowUpKind[]).filter((kind) => followUps[kind].lane === lane);
}

/** A teacher can remind families of one notice this often. */
export const REMINDER_GAP = HOUR;
const MEDICATION_NIGHT_ENDS = 6;

export interface Timing {
  kind: FollowUpKind;
  textDueAt: Date;
  /** When the gap after the person's last text about something unread is over. */
  gapEndsAt: Date | null;
  /** When the dose that the text is about must be given. */
  doseAt: Date | null;
  /** The deadline of the slip that the text is about. */
  slipDueAt: Date | null;
}

function latest(...times: (Date | null)[]): Date {
  return new Date(Math.max(...times.map((time) => time?.getTime() ?? 0)));
}

/** The first moment, from now on, at which a text may go out. */
export function sendTime({ kind, textDueAt, gapEndsAt, doseAt, slipDueAt }: Timing, now: Date): Date {
  const due = latest(textDueAt, now);
  switch (kind) {
    case 'urgent':
      return due;
    case 'reminder':
      return afterNight(due);
    case 'unread':
      return afterNight(latest(due, gapEndsAt));
    case 'slip': {
      // The gap gives way, since a text that waited past the deadline would be dropped.
      const lastChance = slipDueAt && lastChanceBefore(slipDueAt);
      return afterNight(
        latest(due, lastChance && gapEndsAt && lastChance < gapEndsAt ? lastChance : gapEndsAt),
      );
    }
    case 'medication':
    case 'dose_cancelled': {
      const morning = afterNight(due, MEDICATION_NIGHT_ENDS);
      return doseAt && doseAt < morning ? due : morning;
    }
  }
}
