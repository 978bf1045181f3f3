import { callGateway } from './gateway-request.ts';
import { SMS_TIMEOUT_MS, type SmsGateway } from './sms.gateway.ts';

/** Kannel's `sendsms` interface. The URL already carries `username`, `password` and `from`. */
export class KannelSms implements SmsGateway {
  constructor(private readonly url: string) {}

  send(to: string, text: string): Promise<string> {
    const url = new URL(this.url);
    // Coding 2 is UCS-2, which Hangul needs.
    const message = { to, text, coding: '2', charset: 'UTF-8' };
    for (const [name, value] of Object.entries(message)) url.searchParams.set(name, value);
    return callGateway(url, { method: 'GET' }, SMS_TIMEOUT_MS);
  }
}
