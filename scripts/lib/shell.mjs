import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const root = path.resolve(import.meta.dirname, '../..');

export const toolEnv = {
  ...process.env,
  PATH: `${path.join(root, 'node_modules/.bin')}${path.delimiter}${process.env.PATH}`,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  CHECKPOINT_DISABLE: '1',
};

/** Runs a program from a folder of the checkout, and exits if it fails. */
export function run(program, args, { cwd = '.', env, stdio = 'inherit' } = {}) {
  const result = spawnSync(program, args, {
    cwd: path.resolve(root, cwd),
    env: { ...toolEnv, ...env },
    stdio,
  });
  if (result.status === 0) return;
  console.error(`Failed: ${program} ${args.join(' ')}${result.error ? ` (${result.error.message})` : ''}`);
  process.exit(result.status ?? 1);
}

/** npm cannot pass on a kill -9, and the server would live on unseen and keep its port. */
export function stopWithParent() {
  const parent = process.ppid;
  setInterval(() => process.ppid !== parent && process.kill(process.pid, 'SIGTERM'), 200).unref();
}
