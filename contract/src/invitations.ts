import type { ErrorTable } from './errors.ts';

export const invitationErrors = {} as const satisfies ErrorTable;

export const invitationApi = {};
