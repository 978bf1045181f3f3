import { PLACEHOLDER, type SmsRequest } from '../../config/sms-settings.ts';
import { callGateway } from './gateway-request.ts';
import { SMS_TIMEOUT_MS, UnmatchedAnswer, type SmsGateway } from './sms.gateway.ts';

const PLAIN_BODY = '{"to":"{{to}}","text":"{{text}}"}';

const formats = {
  json: { type: 'application/json', escape: (value: string) => JSON.stringify(value).slice(1, -1) },
  form: { type: 'application/x-www-form-urlencoded; charset=UTF-8', escape: encodeURIComponent },
};

/** Any gateway that takes a POST of JSON or of form fields. */
export class HttpSms implements SmsGateway {
  constructor(
    private readonly request: SmsRequest,
    private readonly timeoutMs = SMS_TIMEOUT_MS,
  ) {}

  async send(to: string, text: string): Promise<string> {
    const { url, body: template = PLAIN_BODY, success } = this.request;
    const format = formats[template.startsWith('{') ? 'json' : 'form'];
    const values = { to, national: to.replace('+82', '0'), text };
    const body = template.replace(PLACEHOLDER, (_, name: keyof typeof values) => format.escape(values[name]));
    const headers = new Headers(this.request.headers);
    if (!headers.has('Content-Type')) headers.set('Content-Type', format.type);

    const answer = await callGateway(new URL(url), { method: 'POST', headers, body }, this.timeoutMs);
    if (success && !success.test(answer))
      throw new UnmatchedAnswer(`The SMS gateway's answer does not match SMS_SUCCESS: ${answer}`);
    return answer;
  }
}
