import { z } from 'zod';
import { id } from './fields.ts';

/** What a `targetId` points at, for each kind of push and inbox row. */
export const notificationTargets = {
  news: 'post',
  notice: 'post',
  learning: 'post',
  reminder: 'post',
  slip_due: 'post',
  slip_disputed: 'post',
  comment: 'post',
  submission: 'post',
  medication_request: 'request',
  home_message: 'request',
  request_updated: 'request',
  request_completed: 'request',
  request_withdrawn: 'request',
  request_cancelled: 'request',
  invitation: 'invitation',
  invitation_missed: 'invitation',
  class_archived: 'class',
  report: 'class',
  teacher_erased: 'class',
  family_erased: 'class',
  download_offered: 'download',
  new_sign_in: 'account',
} as const;
export type NotificationKind = keyof typeof notificationTargets;
export const notificationKind = z.enum(Object.keys(notificationTargets) as [NotificationKind]);

/** The switches in Settings, and the pushes that each one silences. Inbox rows are written regardless. */
export const pushToggles = {
  news: ['news'],
  notice: ['notice', 'reminder', 'slip_due', 'slip_disputed'],
  learning: ['learning', 'submission'],
  comment: ['comment'],
  request: [
    'medication_request',
    'home_message',
    'request_updated',
    'request_completed',
    'request_withdrawn',
  ],
  invitation: ['invitation', 'invitation_missed'],
} as const satisfies Record<string, readonly NotificationKind[]>;
export type PushToggle = keyof typeof pushToggles;
export const pushToggle = z.enum(Object.keys(pushToggles) as [PushToggle]);

export const classEvent = z.object({
  type: z.enum([
    'new_post',
    'post_updated',
    'post_deleted',
    'comment',
    /** An answer changed, for a child that the caller can see. */
    'slip_updated',
    'submission',
    'request_updated',
    /** The caller's pending invitations changed. */
    'invitation',
    /** For teachers: the class's invitations, children or members changed. */
    'roster_updated',
    /** Anything in the class may have changed, access to it included: refetch all of it. */
    'class_updated',
  ]),
  classId: id,
  targetId: id,
});
export type ClassEvent = z.output<typeof classEvent>;

export const serverMessage = z.union([
  classEvent,
  z.object({
    type: z.literal('read_count'),
    classId: id,
    targetId: id,
    readCount: z.number(),
    audienceCount: z.number(),
  }),
  z.object({ type: z.literal('push'), kind: notificationKind, targetId: id }),
  /** `ready` comes again when the server may have missed events. `inbox` stands in for a silenced push. */
  z.object({ type: z.enum(['ready', 'pong', 'inbox']) }),
]);
export type ServerMessage = z.output<typeof serverMessage>;

export const clientMessage = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), accessToken: z.string() }),
  z.object({ type: z.literal('ping') }),
]);
export type ClientMessage = z.output<typeof clientMessage>;

/** The close code for a token that is expired or whose sign-in has ended. */
export const SOCKET_UNAUTHENTICATED = 4401;
