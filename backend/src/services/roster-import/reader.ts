import type { ClassList } from '@school-family/contract';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import { AppError } from '../../lib/app-error.ts';
import { SECOND } from '../../lib/clock.ts';
import type { ListInput, Reading } from './reader.worker.ts';

const READ_LIMIT_MS = 30 * SECOND;
const MOST_WAITING = 20;

/** Tests and development run the TypeScript source, and on Node 20 a thread does not inherit its loader. */
function sourceLoader(): string[] {
  const script = `import { register } from '${import.meta.resolve('tsx/esm/api')}'; register();`;
  return ['--import', `data:text/javascript,${encodeURIComponent(script)}`];
}

// An odd list can keep its reader busy for seconds, so lists get a thread whose time and memory are bounded.
const thread = new Piscina<ListInput, Reading>({
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: Infinity,
  resourceLimits: { maxOldGenerationSizeMb: 512 },
  execArgv: import.meta.url.endsWith('.ts') ? sourceLoader() : [],
});
// Waiting here, not in the pool, keeps the wait out of a list's time limit.
const inTurn = pLimit(1);

export async function readList(input: ListInput): Promise<ClassList> {
  const { filename } = await import('./reader.worker.ts');
  if (inTurn.pendingCount >= MOST_WAITING) throw new AppError('unavailable');
  const reading = await inTurn(() =>
    thread.run(input, { filename, signal: AbortSignal.timeout(READ_LIMIT_MS) }),
  ).catch((error: NodeJS.ErrnoException): Reading => {
    if (error.name !== 'AbortError' && error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
    return { refusal: 'list_too_large' };
  });
  if ('refusal' in reading) throw new AppError(reading.refusal);
  return reading.list;
}
