import { api, limits } from '@school-family/contract';
import { currentLanguage } from '@/i18n';
import { call } from '@/lib/api';
// Run with the sign-in screen, and not by the tap that sends the first request.
import '@/lib/http';
import { createStore } from '@/lib/store';
import { onWipe } from '@/lib/wipe';

export interface SentCode {
  phone: string;
  resendAt: number;
  /** The server texts only numbers with an account or an invitation just now, and does not say if this is one. */
  knownOnly: boolean;
}

/** In memory only: a number belongs in no address bar and on no disk before it has signed in. */
export const sentCode = createStore<SentCode | null>(null);
export const challengeToken = createStore<string | null>(null);

export function forgetCode(): void {
  sentCode.set(null);
  challengeToken.set(null);
}
onWipe(forgetCode);

export async function sendCode(phone: string): Promise<void> {
  const { resendAfterSec, knownOnly } = await call(api.sendCode, {
    body: { phone, language: currentLanguage() },
  });
  sentCode.set({ phone, resendAt: Date.now() + resendAfterSec * 1000, knownOnly });
}

/** Someone who went back to check their number still has the first code, and a second would be refused. */
export async function ensureCodeSent(phone: string): Promise<void> {
  const last = sentCode.get();
  if (last?.phone !== phone || last.resendAt <= Date.now()) await sendCode(phone);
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
  sentCode.set(last && { ...last, resendAt: 0 });
}
