import { errors, type ErrorCode } from '@school-family/contract';

interface Details {
  fields?: Record<string, string>;
  retryAfterSec?: number;
}

/** A refusal that the caller is meant to see. Anything else that is thrown becomes a 5xx. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly details: Details;

  constructor(code: ErrorCode, details: Details = {}) {
    const [status, message] = errors[code];
    const causes = Object.entries(details.fields ?? {}).map(([field, cause]) => `${field}: ${cause}`);
    super(causes.length > 0 ? `${message} (${causes.join(', ')})` : message);
    this.code = code;
    this.status = status;
    this.details = details;
  }
}

export function invalidField(field: string, cause = 'invalid'): AppError {
  return new AppError('invalid_input', { fields: { [field]: cause } });
}

export function found<T>(value: T | null | undefined): T {
  if (value === null || value === undefined) throw new AppError('not_found');
  return value;
}
