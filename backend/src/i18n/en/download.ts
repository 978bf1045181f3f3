export const download = {
  title: 'My School Family data',
  about:
    'Times are in Seoul time. data.json holds all of this, with your read receipts, notifications and sign-ins.',
  back: 'All my data',
  classes: 'Classes',
  children: 'Children',
  requests: 'Requests',
  recordings: 'Recordings',
  comments: 'My comments',
  uploads: 'Profile photo and other uploads',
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
  },
  missing: 'The server no longer had these files. They may have been deleted during the download.',
};
