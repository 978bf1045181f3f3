/** Every code on an error and its causes. pg, Prisma and its adapter each keep them in a different place. */
function codesOf(error: unknown): string[] {
  if (typeof error !== 'object' || error === null) return [];
  const { code, originalCode, kind, meta, cause, driverAdapterError } = error as Record<string, unknown>;
  const own = [code, originalCode, kind].filter((value) => typeof value === 'string');
  return [...own, ...[meta, cause, driverAdapterError].flatMap(codesOf)];
}

function hasCode(error: unknown, pattern: RegExp): boolean {
  return codesOf(error).some((code) => pattern.test(code));
}

export function isDeadlock(error: unknown): boolean {
  return hasCode(error, /^(?:40P01|40001|P2034)$/);
}

export function isDuplicate(error: unknown): boolean {
  return hasCode(error, /^(?:23505|P2002)$/);
}

/** A row that the request relied on was deleted while it ran. */
export function isRowGone(error: unknown): boolean {
  return hasCode(error, /^(?:23503|P2003|P2025)$/);
}

export function isOutage(error: unknown): boolean {
  return (
    hasCode(error, /^(?:ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|08...|53...|57P0.|P10..|P2024|P2028)$/) ||
    // The embedded database's socket file is missing while it is down.
    (error as NodeJS.ErrnoException | null)?.syscall === 'connect' ||
    // pg reports these lost connections with a message and no error code.
    (error instanceof Error && /Connection terminated|not queryable|timeout exceeded/.test(error.message))
  );
}
