import type { PushToggle } from '@school-family/contract';

export const settings = {
  profile: 'Profile',
  editProfile: 'Edit name and photo',
  children: 'Children',
  childrenHint: 'Rename, or add a sibling',
  notifications: 'Notifications',
  pushHint: 'What you turn off still appears in your inbox.',
  pushes: {
    news: 'Class news',
    notice: 'Notices and reminders',
    learning: 'Learning and recordings',
    comment: 'Comments',
    request: 'Requests and home messages',
    invitation: 'Invitations',
  } satisfies Record<PushToggle, string>,
  followUp: 'Text me what I miss',
  followUpHint:
    'One text when a notice or message stays unread, or a reply is due. Urgent notices and medication requests are always texted.',
  untilIRead: 'Even if another guardian has read it',
  untilIReadHint: 'Get a text about every notice that you have not read yourself.',
  language: 'Language',
  deviceLanguage: 'Device',
  languageHint: 'Text messages come in this language too.',
  account: 'Account',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage:
    'Saved posts, and drafts and recordings not yet sent, are erased from this device. Your account stays as it is.',
  signOutOthers: 'Sign out other devices',
  deleteAccount: 'Delete my account and data',
};
