export const moderation = {
  terms: 'Terms of use',
  agreement: 'By continuing, you agree to the terms of use.',
  report: { post: 'Report this post', comment: 'Report or block', class: 'Report this class' },
  commentMenu: 'Report or block {{name}}',
  whoReads:
    'A report about a parent goes to the class’s teachers, and one about a teacher or a class goes to the operator. Only the operator can see who made it.',
  reason: 'What is wrong?',
  chooseReason: 'Choose a reason.',
  reasons: {
    abuse: 'Abuse or bullying',
    harmful: 'Harmful to children',
    privacy: 'Personal details',
    spam: 'Spam or impersonation',
    other: 'Something else',
  },
  note: 'Details (optional)',
  send: 'Send report',
  sentTo: { teachers: 'Your report went to the teachers', operator: 'Your report went to the operator' },
  block: {
    action: 'Block this person’s comments',
    title: 'Block comments by {{name}}?',
    message: 'You will see none of their comments, and they are not told. You can undo this in Settings.',
    teacherMessage:
      'You will see none of this teacher’s comments, their answers to you included. Notices still arrive. You can undo this in Settings.',
    confirm: 'Block',
    done: 'Blocked comments by {{name}}',
    list: 'Blocked comments',
    undo: 'Unblock',
    undoFor: 'Unblock {{name}}',
  },
  reports: {
    title: 'Reported comments',
    empty: 'No reports are waiting',
    seePost: 'See it under its post',
    keep: 'Leave it',
    delete: 'Delete comment',
  },
  errors: {
    account_suspended:
      'This account has been suspended. To object, or to have it deleted, contact the operator named in the terms of use.',
  },
};
