import { postToGateway, SMS_TIMEOUT_MS } from './gateway-request.ts';
import type { SmsGateway } from './sms.gateway.ts';

/** Any gateway that takes `POST {"to", "text"}` as JSON and answers 2xx. */
export class HttpSms implements SmsGateway {
  constructor(
    private readonly url: string,
    private readonly timeoutMs = SMS_TIMEOUT_MS,
  ) {}

  send(to: string, text: string): Promise<void> {
    const body = JSON.stringify({ to, text });
    return postToGateway(new URL(this.url), { contentType: 'application/json', body }, this.timeoutMs);
  }
}
