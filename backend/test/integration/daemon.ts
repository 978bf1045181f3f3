import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Another program, kept for the length of a test. */
export async function startDaemon(program: string, args: string[], env = process.env) {
  const child = spawn(program, args, { env });
  await once(child, 'spawn');
  const closed = once(child, 'close');
  const daemon = {
    output: '',
    async stop() {
      child.kill('SIGKILL');
      await closed;
    },
  };
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (daemon.output += text));
  return daemon;
}
