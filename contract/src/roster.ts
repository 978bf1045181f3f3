import type { ErrorTable } from './errors.ts';

export const rosterErrors = {} as const satisfies ErrorTable;

export const rosterApi = {};
