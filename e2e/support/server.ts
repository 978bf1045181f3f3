import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { chmod, mkdtemp } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { SmsInbox } from './sms-inbox.ts';

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** The shipped command, as its own process, on an empty data folder. */
export class Server {
  url = '';
  dataDir = '';
  /** All that it has printed. */
  output = '';
  sms = new SmsInbox();
  private build = process.env.E2E_BUILD!;
  private env: NodeJS.ProcessEnv = {};
  private process?: ChildProcess;

  async open(settings: Record<string, string> = {}) {
    const port = await freePort();
    this.url = `http://127.0.0.1:${port}`;
    this.dataDir = await mkdtemp(path.join(this.build, 'data-'));
    await chmod(this.dataDir, 0o755);
    // Nothing else is inherited, so that a DATABASE_URL or a real gateway in the shell is never used.
    this.env = {
      PATH: process.env.PATH,
      HOST: '127.0.0.1',
      PORT: String(port),
      PUBLIC_URL: this.url,
      DATA_DIR: this.dataDir,
      SMS_URL: await this.sms.open(),
      ...settings,
    };
    await this.start();
    return this;
  }

  codeFor(phone: string) {
    return this.sms.codeFor(phone);
  }

  async close() {
    await this.stop();
    this.sms.close();
  }

  /** Starts again after `stop`, at the same address and with the same data. */
  async start() {
    const child = spawn(process.execPath, ['backend/dist/cli/main.js', 'serve'], {
      cwd: this.build,
      env: this.env,
    });
    this.process = child;
    for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (this.output += chunk));
    while (!(await this.isHealthy())) {
      if (!this.isRunning()) throw new Error(`The server did not start:\n${this.output}`);
      await sleep(100);
    }
  }

  async stop() {
    if (!this.isRunning()) return;
    this.process!.kill('SIGTERM');
    await once(this.process!, 'exit');
  }

  private isRunning() {
    return this.process?.exitCode === null && this.process.signalCode === null;
  }

  private isHealthy() {
    return fetch(`${this.url}/health`).then(
      (response) => response.ok,
      () => false,
    );
  }
}
