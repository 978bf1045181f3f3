import type { ErrorTable } from './errors.ts';

export const requestErrors = {} as const satisfies ErrorTable;

export const requestApi = {};
