import { MissingFileError } from '../../gateways/storage/storage.gateway.ts';
import { AppError } from '../../lib/app-error.ts';

/** Tells the caller to try again, and keeps the cause for the log. */
export function reportOutage(cause: unknown): never {
  // A file goes only after its row, so one that is missing was erased while this request ran.
  throw Object.assign(new AppError(cause instanceof MissingFileError ? 'not_found' : 'unavailable'), {
    cause,
  });
}
