import { api } from '@school-family/contract';
import { currentLanguage } from '@/i18n';
import { call } from '@/lib/api';
import { hasCode } from '@/lib/apiError';
import { sentCode } from './codes';

const CODE_LIFETIME_SEC = 300;

export async function sendCode(phone: string): Promise<void> {
  const { resendAfterSec, expiresInSec, ...rest } = await call(api.sendCode, {
    body: { phone, language: currentLanguage() },
  }).catch((error: unknown) => {
    if (!hasCode(error, 'sms_unconfirmed')) throw error;
    return { resendAfterSec: 0, expiresInSec: CODE_LIFETIME_SEC, knownOnly: false, unconfirmed: true };
  });
  const now = Date.now();
  sentCode.set({
    ...rest,
    phone,
    resendAt: now + resendAfterSec * 1000,
    expiresAt: now + expiresInSec * 1000,
  });
}

/** Someone who went back to check their number still has the first code, and a second would be refused. */
export async function ensureCodeSent(phone: string): Promise<void> {
  const last = sentCode.get();
  if (last?.phone !== phone || last.resendAt <= Date.now()) await sendCode(phone);
}
