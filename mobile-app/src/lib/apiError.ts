import type { ErrorCode } from '@school-family/contract';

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

export function hasCode(error: unknown, ...codes: FailureCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

export function isRetryable(error: unknown): boolean {
  return !(error instanceof ApiError) || error.status === 0 || error.status >= 500;
}

export function isGone(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 403 || error.status === 404);
}
