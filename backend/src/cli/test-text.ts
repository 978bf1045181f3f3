import { inspect } from 'node:util';
import { formatPhone, parsePhone } from '@school-family/contract';
import type { Config } from '../config/config.ts';
import { OperatorError } from '../config/operator-error.ts';
import { createSmsGateway } from '../gateways/sms/index.ts';
import { mayHaveArrived } from '../gateways/sms/sms.gateway.ts';

/** Hangul, a line break, quotes and an ampersand, so that a mistake in encoding shows on the phone. */
const SAMPLE = '시험 문자입니다.\nTest "text" & more';

/** fetch says only "fetch failed", and keeps the reason in its cause. */
function reasonOf(error: unknown): string {
  if (!(error instanceof Error)) return inspect(error);
  const own = error.message || String((error as NodeJS.ErrnoException).code);
  return error.cause ? `${own}: ${reasonOf(error.cause)}` : own;
}

/** It needs no database, so a gateway can be tried before the server's first start. */
export async function testText(config: Config, number: string): Promise<void> {
  const parsed = parsePhone(number);
  if (!parsed.ok) throw new OperatorError(`${number} is not a Korean mobile number, such as 010-1234-5678.`);
  const gateway = await createSmsGateway(config);
  const answer = await gateway.send(parsed.phone, SAMPLE).catch((error: unknown) => {
    const verdict = mayHaveArrived(error)
      ? 'No answer came, so the text may or may not arrive.'
      : 'Not sent.';
    throw new OperatorError(`${verdict}\n${reasonOf(error)}`);
  });
  if (!config.sms)
    return console.log('No SMS gateway is set, so the text was only printed. Set SMS_URL or SMS_MODULE.');
  console.log(`Sent to ${formatPhone(parsed.phone)}. The gateway answered:`);
  console.log(answer || '(nothing)');
}
