import type { ErrorTable } from './errors.ts';

export const operationErrors = {} as const satisfies ErrorTable;

export const operationApi = {};
