import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { packageRoot } from '../../src/config/paths.ts';

export type Settings = Record<string, string>;

/** The built school-family command as a process of its own, with these settings and no others. */
export class Command {
  readonly child: ChildProcessWithoutNullStreams;
  readonly exitCode: Promise<number | null>;
  output = '';

  constructor(
    args: string[],
    settings: Settings = {},
    program = path.join(packageRoot, 'backend/dist/cli/main.js'),
  ) {
    this.child = spawn(process.execPath, [program, ...args], {
      cwd: tmpdir(),
      env: { PATH: process.env.PATH, ...settings },
    });
    for (const stream of [this.child.stdout, this.child.stderr]) {
      stream.setEncoding('utf8').on('data', (text) => (this.output += text));
    }
    this.exitCode = once(this.child, 'close').then(([code]) => code);
  }

  /** Rejects if the command ends without having printed this. */
  async printed(pattern: RegExp) {
    const ended = this.exitCode.then(() => true);
    while (!pattern.test(this.output)) {
      const hasEnded = await Promise.race([ended, once(this.child.stdout, 'data').then(() => false)]);
      if (hasEnded && !pattern.test(this.output))
        throw new Error(`Ended without ${pattern}:\n${this.output}`);
    }
    return pattern.exec(this.output)!;
  }

  stop(signal: NodeJS.Signals = 'SIGTERM') {
    this.child.kill(signal);
    return this.exitCode;
  }
}

export async function runCommand(args: string[], settings?: Settings, program?: string) {
  const command = new Command(args, settings, program);
  return { exitCode: await command.exitCode, output: command.output };
}

export async function serve(settings: Settings, program?: string) {
  const command = new Command(['serve'], { PORT: '0', HOST: '127.0.0.1', ...settings }, program);
  const [, port] = await command.printed(/^Ready: http:\/\/localhost:(\d+)/m);
  return Object.assign(command, { url: `http://127.0.0.1:${port}` });
}
export type ServerProcess = Awaited<ReturnType<typeof serve>>;

export async function freePort() {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}
