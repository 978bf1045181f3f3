// Who may send how many texts in 24 hours. Anyone can sign up and be a teacher, so each text is charged to the
// account that caused it: to that account's own share first, which nobody else can touch, and then to a common
// allowance. Sign-in codes have an allowance of their own.

import type { Caps } from '../../config/settings.ts';
import { kindsIn, type FollowUpKind } from '../follow-up/kinds.ts';

export type TextKind = FollowUpKind | 'invitation';
/** The allowance that a text is charged to: its account's own share, or the common one. */
export type PaidFrom = 'share' | 'common';
/** Which limit makes a text wait: the one on a single number, or one on all that the account sends. */
export type Shortage = 'number' | 'account';

export interface Charge {
  kind: TextKind;
  payerKey: string | null;
  numberKey: string | null;
}

export const PRESSING: TextKind[] = [...kindsIn('urgent'), ...kindsIn('medication')];
const TEXTS_TO_ONE_NUMBER = 30;
/** Other texts stop here, which leaves the last third of each limit to the pressing ones. */
const ORDINARY_PART = 2 / 3;
const COMMON_PER_PERSON = 3;
/** The last part of the common allowance goes only to each account's first few texts. */
const KEPT_FOR_NEWCOMERS = 0.4;
const NEWCOMER_TEXTS = 30;

function countersOf({ kind, payerKey, numberKey }: Charge): Record<'number' | 'invited' | 'server', string> {
  const sort = kind === 'invitation' || PRESSING.includes(kind) ? kind : 'follow-up';
  return {
    number: `${payerKey} to ${numberKey}`,
    invited: `${sort} ${payerKey} to ${numberKey}`,
    server: sort,
  };
}

export class Budget {
  private readonly counts = new Map<string, number>();
  private readonly common: number;

  constructor(
    private readonly caps: Caps,
    joinedPeople: number,
  ) {
    this.common = caps.commonTextsPerDay + COMMON_PER_PERSON * joinedPeople;
  }

  spend(charge: Charge, paidFrom: PaidFrom, count = 1): void {
    for (const counter of [...Object.values(countersOf(charge)), paidFrom, `${paidFrom} ${charge.payerKey}`])
      this.counts.set(counter, this.spent(counter) + count);
  }

  /** What pays for one more text from an account with this share, or why nothing can. */
  allowanceFor(charge: Charge, share: number): { paidFrom: PaidFrom } | { shortage: Shortage } {
    const { caps } = this;
    const counters = countersOf(charge);
    const isPressing = PRESSING.includes(charge.kind);
    const isInvitation = charge.kind === 'invitation';
    const part = isPressing ? 1 : ORDINARY_PART;
    if (this.spent(counters.number) >= TEXTS_TO_ONE_NUMBER * part) return { shortage: 'number' };
    if (isInvitation && this.spent(counters.invited) >= caps.invitationTextsPerRecipientPerDay)
      return { shortage: 'number' };
    const ceiling = isInvitation ? caps.invitationTextsPerDay : caps.followUpTextsPerDay;
    if (!isPressing && this.spent(counters.server) >= ceiling) return { shortage: 'account' };

    if (this.spent(`share ${charge.payerKey}`) < Math.floor(share * part)) return { paidFrom: 'share' };
    const drawn = this.spent(`common ${charge.payerKey}`);
    // An account leaves as much as it has taken, so no single one can empty it.
    const mustLeave = drawn < NEWCOMER_TEXTS ? 0 : Math.max(drawn, this.common * KEPT_FOR_NEWCOMERS);
    return this.common - this.spent('common') > mustLeave ? { paidFrom: 'common' } : { shortage: 'account' };
  }

  private spent(counter: string): number {
    return this.counts.get(counter) ?? 0;
  }
}
