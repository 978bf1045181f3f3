import type { ErrorTable } from './errors.ts';

export const deletionErrors = {} as const satisfies ErrorTable;

export const deletionApi = {};
