import { fork, type ChildProcess } from 'node:child_process';
import { getPriority, setPriority } from 'node:os';
import path from 'node:path';
import { createBirpc, type BirpcReturn } from 'birpc';
import { MINUTE } from '../../../lib/clock.ts';
import type { DecoderSide, Order, Outcome, ServerSide } from './decoder.worker.ts';
import type { Source, Target } from './task.ts';
import { OUT_OF_TIME } from './watchdog.ts';

export interface Files {
  source: Source;
  target: Target;
}

const LONGEST_TASK_MS = 5 * MINUTE;
/** When every core is busy, the server and its database go before a decoder. */
const NICER_BY = 5;
const LOWEST_PRIORITY = 19;

// Tests and development run the TypeScript source. In the bundle, the worker is an entry of its own.
const extension = path.extname(import.meta.filename);
const PROGRAM = path.join(import.meta.dirname, `decoder.worker${extension}`);
const LOADER = extension === '.ts' ? ['--import', import.meta.resolve('tsx')] : [];

// These keep a decoder small: garbage goes sooner, only the busiest WebAssembly is compiled a second
// time, and the C library gives large blocks back to the system.
const THRIFTY_FLAGS = ['--expose-gc', '--max-semi-space-size=2', '--wasm-tiering-budget=500000000'];
const THRIFTY_ENV = { MALLOC_MMAP_THRESHOLD_: '1048576', MALLOC_ARENA_MAX: '2' };

function outcomeOfDeath(signal: NodeJS.Signals | null): Outcome {
  if (!signal) return { refusal: 'failed', isReusable: false };
  return { refusal: signal === OUT_OF_TIME ? 'media_too_complex' : 'needs_much_memory', isReusable: false };
}

/**
 * A child process that decodes one file at a time. A thread would not do: it shares the server's memory, cannot be
 * stopped inside native code, and takes the server along when that code crashes.
 */
export class DecoderProcess {
  private readonly child: ChildProcess;
  private readonly remote: BirpcReturn<DecoderSide, ServerSide>;
  private current?: Files & { resolve(outcome: Outcome): void; reject(error: unknown): void };

  constructor() {
    this.child = fork(PROGRAM, {
      execArgv: [...LOADER, ...THRIFTY_FLAGS],
      env: THRIFTY_ENV,
      serialization: 'advanced',
      // The libraries' warnings quote the file's own text.
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    });
    if (this.child.pid) setPriority(this.child.pid, Math.min(getPriority() + NICER_BY, LOWEST_PRIORITY));
    this.child.on('exit', (_code, signal) => this.current?.resolve(outcomeOfDeath(signal)));
    this.child.on('error', (error) => this.current?.reject(error));
    this.remote = createBirpc<DecoderSide, ServerSide>(
      {
        read: (start, end) => this.useFiles(({ source }) => source.read(start, end)),
        write: (bytes, position) => this.useFiles(({ target }) => target.write(bytes, position)),
      },
      {
        // A message fails only when the process has died, which its exit reports.
        post: (message) => this.child.send(message, () => undefined),
        on: (listener) => this.child.on('message', listener),
        timeout: -1,
      },
    );
    // An idle decoder must not keep the server from exiting.
    this.child.unref();
    this.child.channel?.unref();
  }

  get isAlive(): boolean {
    return this.child.connected && !this.child.killed;
  }

  /** Rejects if the fault is the server's, such as a full disk. */
  async run(order: Order, files: Files): Promise<Outcome> {
    const deadline = setTimeout(() => this.child.kill(OUT_OF_TIME), LONGEST_TASK_MS);
    try {
      return await new Promise((resolve, reject) => {
        this.current = { ...files, resolve, reject };
        this.remote.run(order).then(resolve, reject);
      });
    } catch (error) {
      this.end();
      throw error;
    } finally {
      clearTimeout(deadline);
      this.current = undefined;
    }
  }

  end(): void {
    this.child.kill('SIGKILL');
  }

  private async useFiles<T>(use: (files: Files) => Promise<T>): Promise<T> {
    const { current } = this;
    if (!current) throw new Error('The task has ended.');
    const using = use(current);
    using.catch(current.reject);
    return using;
  }
}
