import { downloadApi } from './downloads.ts';
import { coreErrors } from './errors.ts';
import { accountApi, accountErrors } from './accounts.ts';
import { classApi } from './classes.ts';
import { commentApi } from './comments.ts';
import { deletionApi, deletionErrors } from './deletion.ts';
import { invitationApi, invitationErrors } from './invitations.ts';
import { mediaApi, mediaErrors } from './media.ts';
import { moderationApi, moderationErrors } from './moderation.ts';
import { notificationApi } from './notifications.ts';
import { operationApi, operationErrors } from './operations.ts';
import { postApi, postErrors } from './posts.ts';
import { reminderApi, reminderErrors } from './reminders.ts';
import { requestApi, requestErrors } from './requests.ts';
import { rosterImportApi, rosterImportErrors } from './roster-import.ts';
import { rosterApi, rosterErrors } from './roster.ts';
import { slipApi, slipErrors } from './slips.ts';
import { submissionApi, submissionErrors } from './submissions.ts';
import { todayApi } from './today.ts';

export const api = {
  ...accountApi,
  ...classApi,
  ...commentApi,
  ...deletionApi,
  ...downloadApi,
  ...invitationApi,
  ...mediaApi,
  ...moderationApi,
  ...notificationApi,
  ...operationApi,
  ...postApi,
  ...reminderApi,
  ...requestApi,
  ...rosterImportApi,
  ...rosterApi,
  ...slipApi,
  ...submissionApi,
  ...todayApi,
};

export const errors = {
  ...coreErrors,
  ...accountErrors,
  ...deletionErrors,
  ...invitationErrors,
  ...mediaErrors,
  ...moderationErrors,
  ...operationErrors,
  ...postErrors,
  ...reminderErrors,
  ...requestErrors,
  ...rosterImportErrors,
  ...rosterErrors,
  ...slipErrors,
  ...submissionErrors,
};
export type ErrorCode = keyof typeof errors;
