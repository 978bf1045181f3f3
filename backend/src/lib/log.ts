import { pino, type DestinationStream, type Logger } from 'pino';

export type { Logger };

/** An error without its message, which may quote a row, a number or what someone typed. */
export function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, meta } = error as { code?: unknown; meta?: { code?: unknown } };
  const frames = error.stack?.slice(error.stack.indexOf(error.message) + error.message.length);
  return {
    type: error.constructor.name,
    code,
    databaseCode: meta?.code,
    frames: frames?.match(/(?<=^ {4}at ).*/gm) ?? [],
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

/** Log errors as `log.error({ err }, 'what failed')`: without a text of ours, pino would use the error's. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    { level, serializers: { err: describeError }, timestamp: pino.stdTimeFunctions.isoTime },
    destination,
  );
}
