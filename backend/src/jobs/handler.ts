import type { Context } from '../context.ts';
import type { JobKind } from '../db/queue.ts';

export interface Attempt {
  /** No retry follows if this one fails. */
  isLast: boolean;
}

export interface JobHandler {
  kind: JobKind;
  run(ctx: Context, payload: object, attempt: Attempt): Promise<unknown>;
}

export function handle<Payload extends object>(
  kind: JobKind<Payload>,
  run: (ctx: Context, payload: Payload, attempt: Attempt) => Promise<unknown>,
): JobHandler {
  return { kind, run: (ctx, payload, attempt) => run(ctx, payload as Payload, attempt) };
}
