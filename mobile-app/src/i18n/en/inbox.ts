import type { NotificationKind } from '@school-family/contract';

type ByKind = Record<NotificationKind, string>;

export const inbox = {
  empty: 'Nothing here yet',
  emptyHint: 'New notices, comments and requests will show up here.',
  unread: 'unread',
  unreadCount: '{{number}} unread',
  allRead: 'All caught up',
  markAllRead: 'Mark all read',
  notYou: 'Not you? Tap to sign out your other devices.',
  wasItYou:
    'Your account was opened on another device. If that was not you, sign out every device but this one.',
  channel: 'Class notifications',
  permission: {
    title: 'Notifications are off',
    message: 'Turn them on so that you do not miss a notice or a request.',
    inBrowser:
      'Allow them for this site in your browser’s settings, so that you do not miss a notice or a request.',
    turnOn: 'Turn on',
  },
  kinds: {
    news: 'Class news',
    notice: 'New notice',
    learning: 'New learning material',
    reminder: 'Reminder to read a notice',
    slip_disputed: 'Guardians answered differently',
    comment: 'New comment',
    submission: 'New recording',
    medication_request: 'Medication request',
    home_message: 'Home message',
    request_updated: 'Your request was updated',
    request_withdrawn: 'A request was withdrawn',
    invitation: 'Invitation to a class',
    invitation_missed: 'An invitee gave a different name',
    class_archived: 'A class was archived',
    new_sign_in: 'Sign-in on another device',
  } satisfies ByKind,
  push: {
    news: 'There is news from your class.',
    notice: 'A new notice has arrived.',
    learning: 'There is new learning material.',
    reminder: 'A notice is waiting to be read.',
    slip_disputed: 'Two guardians answered a slip differently.',
    comment: 'There is a new comment.',
    submission: 'A family sent a recording.',
    medication_request: 'A family sent a medication request.',
    home_message: 'A family sent a message.',
    request_updated: 'A teacher updated your request.',
    request_withdrawn: 'A family withdrew a request.',
    invitation: 'You are invited to a class.',
    invitation_missed: 'An invitation needs checking.',
    class_archived: 'One of your classes was archived.',
    new_sign_in: 'Your account was opened on another device.',
  } satisfies ByKind,
};
