// How many sign-in codes go out. Anyone can ask for one to any number, so the limits must bound what a stranger
// can spend without letting a stranger keep anyone out.

import type { Context } from '../../context.ts';
import { bool, listOf, text, time, uuid } from '../../db/columns.ts';
import { sql } from '../../db/sql.ts';
import { AppError } from '../../lib/app-error.ts';
import { DAY, HOUR, SECOND } from '../../lib/clock.ts';
import { refund, spend, type Limit } from '../rate-limit.ts';
import { senderOf } from './senders.ts';
import { joinedPeople, sharesOf } from './shares.ts';

export const RESEND_GAP: Limit = { name: 'code-gap', points: 1, windowMs: 30 * SECOND };
const CODES_PER_JOINED_PERSON = 2;
/** How many codes an IP address can still get for a number whose own limit others have used up. */
const CODES_PER_NEW_ADDRESS = 2;
/** The numbers that one account invited can use this much of the reserve. */
const INVITER_PART = 1 / 4;
/** One number takes no more of its inviter's own quota, so a stranger who knows the number cannot use that up. */
const CODES_PER_INVITEE = 3;

type Spending = [Limit, subject: string];

function daily(name: string, points: number): Limit {
  return { name, points, windowMs: DAY };
}

// A number's sponsors are its own account, and the teachers who have invited it.
const selectTies = sql({
  takes: { phone: text, now: time },
  gives: { isInClassWithFamilies: bool, sponsorIds: listOf(uuid) },
  text: ($) => `
    SELECT EXISTS (
        SELECT FROM "User" u JOIN "Membership" own ON own."userId" = u.id
          JOIN "Membership" m ON m."classId" = own."classId" AND m.role = 'parent'
        WHERE u.phone = ${$.phone}) AS "isInClassWithFamilies",
      ARRAY(
        SELECT id FROM "User" WHERE phone = ${$.phone}
        UNION SELECT ${senderOf('i')} FROM "Invitation" i
        WHERE phone = ${$.phone} AND state = 'pending' AND "expiresAt" > ${$.now}) AS "sponsorIds"`,
});

/** What one request for a code has spent, so that it can be given back if no text goes out. */
export class CodeAllowance {
  private readonly spent: Spending[] = [];

  constructor(
    private readonly ctx: Context,
    private readonly phone: string,
  ) {}

  /** Spends the limits on the number and on the IP address that asks, or throws with the time to wait. */
  async spendOwn(address: string): Promise<void> {
    const { codesPerAddressPerHour, codesPerNumberPerDay } = this.ctx.config.caps;
    const asker = `${this.phone} ${address}`;
    let retryAfterSec =
      (await this.spend(RESEND_GAP, asker)) ||
      (await this.spend({ name: 'code-address', points: codesPerAddressPerHour, windowMs: HOUR }, address));
    if (retryAfterSec === 0) {
      const isNewAddress = await this.fits(daily('code-asker', CODES_PER_NEW_ADDRESS), asker);
      retryAfterSec = await this.spend(daily('code-number', codesPerNumberPerDay), this.phone);
      if (retryAfterSec > 0 && isNewAddress)
        retryAfterSec = await this.spend(daily('code-number-extra', 2 * codesPerNumberPerDay), this.phone);
    }
    if (retryAfterSec === 0) return;
    await this.giveBack();
    throw new AppError('rate_limited', { retryAfterSec });
  }

  /**
   * Spends the server's allowance. A flood of made-up numbers can use up its open part, and then only known and
   * invited numbers are texted. All get the same reply, so that it tells nobody which numbers have an account.
   */
  async spendShared(): Promise<{ knownOnly: boolean; isTexted: boolean }> {
    const { codesPerDay, reservedCodesPerDay } = this.ctx.config.caps;
    if (await this.fits(daily('code-day', codesPerDay))) return { knownOnly: false, isTexted: true };
    const growth = CODES_PER_JOINED_PERSON * (await joinedPeople(this.ctx.pool));
    if (await this.fits(daily('code-growth', growth))) return { knownOnly: false, isTexted: true };
    return { knownOnly: true, isTexted: await this.spendReserve(reservedCodesPerDay + growth) };
  }

  async giveBack(only?: Limit): Promise<void> {
    for (const [limit, subject] of this.spent)
      if (!only || limit === only) await refund(this.ctx, limit, subject);
  }

  /** Whether the number is texted once the open part is used up. */
  private async spendReserve(reserve: number): Promise<boolean> {
    const { ctx, phone } = this;
    const [ties] = await selectTies(ctx.pool, { phone, now: ctx.clock.now() });
    // Guardians and their teachers are held only to the limits on their own number, so no flood keeps them out.
    if (ties?.isInClassWithFamilies) return true;
    const shares = await sharesOf(ctx.pool, { userIds: ties?.sponsorIds ?? [] });
    for (const { countedAs, share } of shares.filter(({ sendsNothing }) => !sendsNothing)) {
      const fromReserve: Spending[] = [
        [daily('code-sponsor', Math.ceil(reserve * INVITER_PART)), countedAs],
        [daily('code-reserve', reserve), 'all'],
      ];
      const fromOwnQuota: Spending[] = [
        [daily('code-quota', share), countedAs],
        [daily('code-invitee', CODES_PER_INVITEE), phone],
      ];
      if ((await this.allFit(fromReserve)) || (await this.allFit(fromOwnQuota))) return true;
    }
    return false;
  }

  /** Spends all of these, or none. */
  private async allFit(spendings: Spending[]): Promise<boolean> {
    const earlier = this.spent.length;
    for (const spending of spendings) {
      if (await this.fits(...spending)) continue;
      for (const taken of this.spent.splice(earlier)) await refund(this.ctx, ...taken);
      return false;
    }
    return true;
  }

  private async spend(limit: Limit, subject: string): Promise<number> {
    const retryAfterSec = await spend(this.ctx, limit, subject);
    if (retryAfterSec === 0) this.spent.push([limit, subject]);
    return retryAfterSec;
  }

  private async fits(limit: Limit, subject = 'all'): Promise<boolean> {
    return (await this.spend(limit, subject)) === 0;
  }
}
