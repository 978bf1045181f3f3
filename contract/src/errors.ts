import { z } from 'zod';

/** Each stable error code with its HTTP status and English message. */
export type ErrorTable = Record<string, readonly [status: number, message: string]>;

export const coreErrors = {
  invalid_input: [400, 'The request is not valid.'],
  unauthenticated: [401, 'Sign in to continue.'],
  forbidden: [403, 'Your role in this class does not allow this.'],
  not_found: [404, 'This does not exist, or you cannot see it.'],
  class_archived: [409, 'This class is archived, so nothing can be added to it.'],
  no_teacher: [409, 'No teacher of this class can read a request now. Call the school.'],
  already_sent: [409, 'An earlier version was already sent with this Idempotency-Key.'],
  too_large: [413, 'The request is too large.'],
  rate_limited: [429, 'Too many requests. Wait and try again.'],
  internal: [500, 'Something went wrong on the server. Try again.'],
  unavailable: [503, 'The server cannot do this right now. Try again.'],
} as const satisfies ErrorTable;

export const errorReply = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
    retryAfterSec: z.number().optional(),
  }),
});
export type ErrorReply = z.output<typeof errorReply>;
