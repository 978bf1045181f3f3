import { Worker } from 'node:worker_threads';

export interface Bounds {
  /** The process's resident memory, which counts native code and WebAssembly too. */
  megabytes: number;
  /** Processor time. Unlike the clock's, it does not run out sooner on a busy machine. */
  cpuSeconds: number;
}

/** The signal that ends a process whose time is up. Nothing handles it, and it leaves no core dump. */
export const OUT_OF_TIME = 'SIGALRM';

// A decoder can block the main thread for ever, so the check needs a thread of its own.
const CHECK_FOR_EVER = `
  const ceilings = require('node:worker_threads').workerData;
  setInterval(() => {
    if (process.memoryUsage.rss() > ceilings[0]) process.kill(process.pid, 'SIGKILL');
    if (process.cpuUsage().user > ceilings[1]) process.kill(process.pid, '${OUT_OF_TIME}');
  }, 25);`;

/** Returns a function that sets this process's bounds from that moment on. The process is killed once it passes one. */
export function startWatchdog(): (bounds: Bounds) => void {
  const ceilings = new Float64Array(new SharedArrayBuffer(16)).fill(Infinity);
  new Worker(CHECK_FOR_EVER, { eval: true, execArgv: [], workerData: ceilings }).unref();
  return ({ megabytes, cpuSeconds }) =>
    ceilings.set([megabytes * 2 ** 20, process.cpuUsage().user + cpuSeconds * 1e6]);
}
