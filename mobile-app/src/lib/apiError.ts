import { errorReply, type ErrorCode } from '@school-family/contract';

export type FailureCode = ErrorCode | 'network' | 'timeout';

export class ApiError extends Error {
  override name = 'ApiError';
  readonly code: FailureCode;
  /** 0 when no reply came. */
  readonly status: number;
  readonly fields: Record<string, string>;
  readonly retryAfterSec?: number;

  constructor(
    code: FailureCode,
    status = 0,
    details: { fields?: Record<string, string>; retryAfterSec?: number } = {},
  ) {
    super(code);
    this.code = code;
    this.status = status;
    this.fields = details.fields ?? {};
    this.retryAfterSec = details.retryAfterSec;
  }
}

/**
 * A reply without our envelope comes from a proxy or a Wi-Fi portal. Its 401 or 404 says nothing about the
 * sign-in or the post, so it counts as the server being unavailable.
 */
export function apiErrorFrom(status: number, body: unknown): ApiError {
  const refusal = errorReply.safeParse(body).data?.error;
  if (refusal) return new ApiError(refusal.code as ErrorCode, status, refusal);
  return status === 413 ? new ApiError('too_large', status) : new ApiError('unavailable', 503);
}

export function hasCode(error: unknown, ...codes: FailureCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

export function isRetryable(error: unknown): boolean {
  return !(error instanceof ApiError) || error.status === 0 || error.status >= 500;
}

export function isGone(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 403 || error.status === 404);
}
