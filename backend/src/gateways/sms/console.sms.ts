import type { SmsGateway } from './sms.gateway.ts';

/** For trying the app without a gateway: the message is printed, with most of the number masked. */
export class ConsoleSms implements SmsGateway {
  async send(to: string, text: string): Promise<void> {
    process.stdout.write(`SMS to ***-****-${to.slice(-4)}: ${text.replace(/[\p{Cc}\s]+/gu, ' ')}\n`);
  }
}
