import { z } from 'zod';
import { endpoint } from './endpoint.ts';
import type { ErrorTable } from './errors.ts';

export const reminderErrors = {
  not_a_notice: [409, 'Only a notice can be reminded.'],
  reminded_recently: [429, 'A notice can be reminded once an hour.'],
} as const satisfies ErrorTable;

export const reminderApi = {
  remindUnread: endpoint({
    method: 'post',
    path: '/posts/:id/remind',
    summary: 'Notify the families who have not read a notice',
    /** Counted in children, like the read count. */
    reply: z.object({ remindedCount: z.number() }),
  }),
};
