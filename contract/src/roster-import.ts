import type { ErrorTable } from './errors.ts';

export const rosterImportErrors = {} as const satisfies ErrorTable;

export const rosterImportApi = {};
