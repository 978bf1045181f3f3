import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { api } from '@school-family/contract';
import { Client } from './client.ts';

/** The far end of SMS_URL: it keeps what it is sent, and can be made to fail or hang. */
export class SmsSink {
  /** For SMS_SUCCESS, without which a server takes `error-in-200` for a success. */
  static SUCCESS = '"result":"ok"';
  url = '';
  texts: { to: string; text: string; authorization?: string }[] = [];
  /** `slow` delivers and never answers; `hang` does neither. */
  behaviour: 'accept' | 'fail' | 'error-in-200' | 'hang' | 'slow' = 'accept';
  private numbers = 0;
  private server = createServer(async (req, res) => {
    const message = (await json(req).catch(() => undefined)) as { to: string; text: string } | undefined;
    if (!message || this.behaviour === 'hang') return;
    if (this.behaviour === 'fail') return void res.writeHead(502).end();
    if (this.behaviour === 'error-in-200') return void res.end('{"result":"out of credit"}');
    this.texts.push({ ...message, authorization: req.headers.authorization });
    if (this.behaviour === 'accept') res.end(`{${SmsSink.SUCCESS}}`);
  });

  async start() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${(this.server.address() as AddressInfo).port}/send`;
    return this;
  }

  stop() {
    this.server.close().closeAllConnections();
  }

  newPhone() {
    return `+82106${String(++this.numbers).padStart(7, '0')}`;
  }

  codeFor(phone: string) {
    return this.texts
      .findLast(({ to, text }) => to === phone && /\b\d{6}\b/.test(text))!
      .text.match(/\b\d{6}\b/)![0];
  }

  /** Signs in to a server that sends its texts here. */
  async signIn(serverUrl: string, displayName = 'Someone', phone = this.newPhone()) {
    const client = new Client(serverUrl);
    await client.call(api.sendCode, { body: { phone } });
    const reply = await client.call(api.verifyCode, { body: { phone, code: this.codeFor(phone) } });
    if (!('user' in reply)) throw new Error('The account is dormant');
    client.adopt(reply);
    if (reply.needsProfile) await client.call(api.updateMe, { body: { displayName } });
    return client;
  }
}
