import { chmod, mkdtemp } from 'node:fs/promises';
import path from 'node:path';
import { freePort, serve, type ServerProcess, type Settings } from '../../backend/test/support/command.ts';
import { SmsInbox } from './sms-inbox.ts';

/** The shipped command, as its own process, on an empty data folder. */
export class Server {
  url = '';
  dataDir = '';
  sms = new SmsInbox();
  private build: string;
  private settings: Settings = {};
  private runs: ServerProcess[] = [];

  /** `build` is a built checkout, or a copy of one. */
  constructor(build = process.env.E2E_BUILD!) {
    this.build = build;
  }

  /** All that it has printed. */
  get output() {
    return this.runs.map(({ output }) => output).join('');
  }

  async open(settings: Settings = {}) {
    const PORT = String(await freePort());
    this.url = `http://127.0.0.1:${PORT}`;
    this.dataDir = await mkdtemp(path.join(process.env.E2E_BUILD!, 'data-'));
    await chmod(this.dataDir, 0o755);
    const SMS_URL = (await this.sms.gateway.start()).url;
    this.settings = { PORT, PUBLIC_URL: this.url, DATA_DIR: this.dataDir, SMS_URL, ...settings };
    await this.start();
    return this;
  }

  codeFor(phone: string) {
    return this.sms.codeFor(phone);
  }

  async close() {
    await this.stop();
    this.sms.gateway.stop();
  }

  /** Starts again after `stop`, at the same address and with the same data. */
  async start() {
    this.runs.push(await serve(this.settings, path.join(this.build, 'backend/dist/cli/main.js')));
  }

  /** Connections are still accepted, and nothing is answered. */
  async whileFrozen(work: () => Promise<void>) {
    const { child } = this.runs.at(-1)!;
    child.kill('SIGSTOP');
    await work().finally(() => child.kill('SIGCONT'));
  }

  async stop() {
    await this.runs.at(-1)?.stop();
  }
}
