import { ApiError } from '../apiError';

/** Just inside the 60 seconds after which Android gives up. A browser or an iPhone would wait without end. */
export const SILENCE_LIMIT_MS = 55_000;

/**
 * Runs an upload or a download by one rule on every platform: a slow one may take as long as it needs, and one that
 * stops calling `heard` is aborted and fails as a timeout.
 */
export function untilSilent<Result>(
  outer: AbortSignal | undefined,
  transfer: (signal: AbortSignal, heard: () => void) => Promise<Result>,
): Promise<Result> {
  const request = new AbortController();
  const abort = (): void => request.abort();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const heard = (): void => {
    clearTimeout(timer);
    timer = setTimeout(abort, SILENCE_LIMIT_MS);
  };
  return new Promise<Result>((resolve, reject) => {
    // Android never settles a download that is cancelled part way.
    request.signal.addEventListener('abort', () => reject(new ApiError('timeout')));
    if (outer?.aborted) return abort();
    outer?.addEventListener('abort', abort);
    heard();
    transfer(request.signal, heard).then(resolve, reject);
  }).finally(() => {
    clearTimeout(timer);
    outer?.removeEventListener('abort', abort);
  });
}
