import { MINUTE } from '../../lib/clock.ts';

/** Each lane has a job of its own, so that the morning's backlog of unread notices delays no urgent text. */
export type Lane = 'unread' | 'urgent' | 'medication';

interface FollowUpRule {
  lane: Lane;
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
