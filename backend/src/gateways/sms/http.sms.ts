import { callGateway, SMS_TIMEOUT_MS } from './gateway-request.ts';
import type { SmsGateway } from './sms.gateway.ts';

/** Any gateway that takes `POST {"to", "text"}` as JSON and answers 2xx. */
export class HttpSms implements SmsGateway {
  constructor(
    private readonly url: string,
    private readonly timeoutMs = SMS_TIMEOUT_MS,
  ) {}

  send(to: string, text: string): Promise<void> {
    const headers = { 'Content-Type': 'application/json' };
    const request = { method: 'POST', headers, body: JSON.stringify({ to, text }) };
    return callGateway(new URL(this.url), request, this.timeoutMs);
  }
}
