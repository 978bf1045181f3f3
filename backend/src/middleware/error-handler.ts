import type { ErrorReply } from '@school-family/contract';
import type { ErrorRequestHandler } from 'express';
import { isOutage, isRowGone } from '../db/failures.ts';
import { AppError, invalidField } from '../lib/app-error.ts';
import type { Logger } from '../lib/log.ts';
import { REQUEST_ID } from './request-log.ts';

function asAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  if (error instanceof URIError) return invalidField('path');
  if (isRowGone(error)) return new AppError('not_found');
  return new AppError(isOutage(error) ? 'unavailable' : 'internal');
}

export function errorHandler(log: Logger): ErrorRequestHandler {
  return (err: unknown, _req, res, _next) => {
    const { status, code, message, details } = asAppError(err);
    if (status >= 500) log.error({ err, requestId: res.getHeader(REQUEST_ID) }, 'request failed');
    // A reply that has begun can only be cut off, so that the client does not take it as whole.
    if (res.headersSent) return void res.destroy();
    if (status === 429) res.setHeader('Retry-After', details.retryAfterSec ?? 1);
    res
      .status(status)
      .type('json')
      .json({ error: { code, message, ...details } } satisfies ErrorReply);
  };
}
