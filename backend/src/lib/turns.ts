import pLimit, { type LimitFunction } from 'p-limit';

/** Like `pLimit`, with a queue of its own for each key. */
export function turnsByKey(atOnce: number): <T>(key: string, work: () => Promise<T>) => Promise<T> {
  const queues = new Map<string, LimitFunction>();
  return (key, work) => {
    const queue = queues.get(key) ?? pLimit(atOnce);
    queues.set(key, queue);
    const isLast = (): boolean => queue.activeCount === 1 && queue.pendingCount === 0;
    return queue(() => work().finally(() => isLast() && queues.delete(key)));
  };
}
