import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { expect } from '@playwright/test';

interface Text {
  to: string;
  text: string;
}

const CODE = /(?<![\d:/.])\d{6}(?!\d)/;

/** Stands where the operator's SMS gateway would, and keeps what it is sent. */
export class SmsInbox {
  private texts: Text[] = [];
  private used = new Set<Text>();
  private listener = createServer(async (request, response) => {
    this.texts.push((await json(request)) as Text);
    response.end();
  });

  async open() {
    await once(this.listener.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.listener.address() as AddressInfo).port}/`;
  }

  close() {
    this.listener.close();
    this.listener.closeAllConnections();
  }

  textsTo(phone: string) {
    return this.texts.filter(({ to }) => to === phone).map(({ text }) => text);
  }

  /** Waits for a code that has not been taken yet. */
  async codeFor(phone: string) {
    const fresh = () =>
      this.texts.findLast((sms) => sms.to === phone && CODE.test(sms.text) && !this.used.has(sms));
    await expect.poll(fresh, `a sign-in code for ${phone}`).toBeDefined();
    const sms = fresh()!;
    this.used.add(sms);
    return CODE.exec(sms.text)![0];
  }
}
