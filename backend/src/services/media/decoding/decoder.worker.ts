// The program of a decoder process. It is given no setting, secret or path: the server reads and writes for it.
import { createBirpc } from 'birpc';
import { Refusal, type RefusalCode, type Source, type Target, type Task } from './task.ts';
import { startWatchdog, type Bounds } from './watchdog.ts';

// Loaded on first use, so that a process holds only the libraries that its files need.
const decoders = {
  photo: async () => (await import('../processing/photo.ts')).preparePhoto,
  clip: async () => (await import('../processing/clip.ts')).prepareClip,
  document: async () => (await import('../../documents/reading/document.ts')).prepareDocument,
} satisfies Record<string, () => Promise<(task: Task, detail: never) => Promise<object>>>;

export type Decoders = { [Kind in keyof typeof decoders]: Awaited<ReturnType<(typeof decoders)[Kind]>> };

export interface Order {
  kind: keyof Decoders;
  /** The decoder's second argument. */
  detail: unknown;
  sizeBytes: number;
  bounds: Bounds;
  hasMuchMemory: boolean;
}

/** `failed` means that a library threw, which is how they all answer a damaged file. */
export type Outcome = ({ result: object } | { refusal: RefusalCode | 'failed' }) & { isReusable: boolean };

export interface DecoderSide {
  run(order: Order): Promise<Outcome>;
}
export type ServerSide = Pick<Source, 'read'> & Target;

/** A larger message would hold up the server's event loop. */
const MESSAGE_BYTES = 512 * 1024;

/** WebAssembly never gives memory back, so a process that has grown past this is replaced. */
const REUSABLE_BYTES = 240 * 2 ** 20;
/** A process is also replaced after a task that took this much processor time. Starting one costs far less. */
const LONG_TASK_MICROSECONDS = 3e6;

const setBounds = startWatchdog();
const server = createBirpc<ServerSide, DecoderSide>(
  { run },
  {
    post: (message) => process.send?.(message),
    on: (listener) => process.on('message', listener),
    timeout: -1,
  },
);
process.on('disconnect', () => process.exit());
// Ctrl-C and service managers signal every process of the server, which still has requests to finish.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);

/** A library may still read or write after it has failed. By then the server's files are another upload's. */
function taskFor({ sizeBytes, bounds, hasMuchMemory }: Order, ended: AbortSignal): Task {
  async function read(start = 0, end = sizeBytes): Promise<Buffer> {
    const bytes = Buffer.alloc(Math.max(0, Math.min(end, sizeBytes) - start));
    for (let at = 0; at < bytes.length; at += MESSAGE_BYTES) {
      ended.throwIfAborted();
      bytes.set(await server.read(start + at, start + Math.min(at + MESSAGE_BYTES, bytes.length)), at);
    }
    return bytes;
  }
  async function write(bytes: Uint8Array, position: number): Promise<void> {
    ended.throwIfAborted();
    // Output is progress, so each page of a long document gets the whole allowance of time.
    setBounds(bounds);
    await server.write(bytes, position);
  }
  return { source: { sizeBytes, read }, target: { write }, hasMuchMemory };
}

async function run(order: Order): Promise<Outcome> {
  setBounds(order.bounds);
  const decode = await decoders[order.kind]();
  const task = new AbortController();
  const cpuBefore = process.cpuUsage();
  const isWorthKeeping = (): boolean =>
    process.memoryUsage.rss() < REUSABLE_BYTES && process.cpuUsage(cpuBefore).user < LONG_TASK_MICROSECONDS;
  try {
    return {
      result: await decode(taskFor(order, task.signal), order.detail as never),
      isReusable: isWorthKeeping(),
    };
  } catch (error) {
    // WebAssembly that was stopped halfway, by a trap or a full stack, may have left its memory in any state.
    const isBroken = error instanceof WebAssembly.RuntimeError || error instanceof RangeError;
    return {
      refusal: error instanceof Refusal ? error.code : 'failed',
      isReusable: isWorthKeeping() && !isBroken,
    };
  } finally {
    task.abort();
  }
}
