import { z } from 'zod';

/** What a number already is to the child of its row. The last four are the ways in which an invitation ends. */
export const numberStatus = z.enum([
  'new',
  'already_invited',
  'already_member',
  'expired',
  'declined',
  'revoked',
  'removed',
]);
export type NumberStatus = z.output<typeof numberStatus>;
