export const download = {
  title: 'My School Family data',
  about:
    'Times are in Seoul time. data.json holds all of this, with your read receipts, notifications and sign-ins.',
  back: 'All my data',
  sections: {
    classes: 'Classes',
    children: 'Children',
    answers: 'Reply slips',
    requests: 'Requests',
    recordings: 'Recordings',
    comments: 'My comments',
    uploads: 'Profile photo and other uploads',
  },
  question: 'Reply slip',
  editedSinceLeaving: 'The text is left out, because it was changed after you left the class.',
  scheduled: 'Scheduled',
  none: 'None',
  photo: 'Photo',
  roles: { teacher: 'Teacher', parent: 'Parent', left: 'Left' },
  postKinds: { news: 'News', notice: 'Notice', learning: 'Learning' },
  requestTypes: { medication: 'Medication request', home: 'Home message' },
  requestStates: {
    sent: 'Sent',
    acknowledged: 'Acknowledged',
    completed: 'Completed',
    withdrawn: 'Withdrawn',
    cancelled: 'Cancelled',
  },
  missing: 'The server no longer had these files. They may have been deleted during the download.',
  notice: {
    title: 'Please download what you want to keep',
    body: (link: string): string =>
      `I will soon delete my account. Every post, photo and document that I put up in this class will be erased with it.\n\nPlease download anything that you want to keep now, under Settings, "Download my data", or here:\n${link}`,
  },
};
