import type { ErrorTable } from './errors.ts';

export const submissionErrors = {} as const satisfies ErrorTable;

export const submissionApi = {};
