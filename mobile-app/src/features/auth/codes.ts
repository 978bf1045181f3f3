import { limits } from '@school-family/contract/limits';
import { createStore } from '@/lib/store';
import { keptCode } from './keptCode';

export interface SentCode {
  phone: string;
  resendAt: number;
  expiresAt: number;
  /** The text service did not say whether it sent the code. */
  unconfirmed?: boolean;
  /** The server texts only numbers with an account or an invitation just now, and does not say if this is one. */
  knownOnly: boolean;
}

/** Whether a code was sent and can still be entered. */
export function isAwaited(sent: SentCode | null): sent is SentCode {
  return !!sent && sent.expiresAt > Date.now();
}

/** The number is never put in the address, and is stored only while its code is awaited. */
export const sentCode = createStore<SentCode | null>(keptCode.load());
sentCode.subscribe(() => keptCode.save(isAwaited(sentCode.get()) ? sentCode.get() : null));
export const challengeToken = createStore<string | null>(null);

export function forgetCode(): void {
  sentCode.set(null);
  challengeToken.set(null);
}

/** The code in what was typed or pasted, which may be the whole text message. */
export function extractCode(input: string): string {
  const text = input.normalize('NFKC');
  const whole = /(?:^|\D)(\d{6})(?!\d)/.exec(text)?.[1];
  return whole ?? text.replace(/\D/g, '').slice(0, limits.codeDigits);
}

/** Keeps the number, so that it need not be typed again. */
export function markCodeSpent(): void {
  const last = sentCode.get();
  sentCode.set(last && { ...last, resendAt: 0, expiresAt: 0 });
}
