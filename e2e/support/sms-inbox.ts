import { expect } from '@playwright/test';
import { SmsSink } from '../../backend/test/support/sms-sink.ts';

const CODE = /\b\d{6}\b/;

/** The phones of everyone in a test. */
export class SmsInbox {
  readonly gateway = new SmsSink();
  private taken = new Set<object>();

  textsTo(phone: string) {
    return this.gateway.texts.filter(({ to }) => to === phone).map(({ text }) => text);
  }

  /** Waits for a code that has not been taken yet. */
  async codeFor(phone: string) {
    const fresh = () =>
      this.gateway.texts.findLast((sms) => sms.to === phone && CODE.test(sms.text) && !this.taken.has(sms));
    await expect.poll(fresh, `a sign-in code for ${phone}`).toBeDefined();
    const sms = fresh()!;
    this.taken.add(sms);
    return CODE.exec(sms.text)![0];
  }
}
