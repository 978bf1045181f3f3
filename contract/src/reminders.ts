import { z } from 'zod';
import { endpoint } from './endpoint.ts';
import type { ErrorTable } from './errors.ts';

export const reminderErrors = {
  reminded_recently: [429, 'A notice can be reminded once an hour.'],
} as const satisfies ErrorTable;

export const reminderApi = {
  remindUnread: endpoint({
    method: 'post',
    path: '/posts/:id/remind',
    summary: 'Notify the families who have not read a notice',
    reply: z.object({ remindedCount: z.number() }),
  }),
};
