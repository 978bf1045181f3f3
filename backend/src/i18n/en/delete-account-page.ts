import type { PageWording } from '../page-wording.ts';

export const deleteAccountPage: PageWording = {
  title: 'Delete your account',
  lead: 'You need only your phone number and the code that we text to it. Before anything is deleted, you see what would go and can download a copy. There is no undo.',
  topics: [
    {
      heading: 'What goes',
      points: [
        'Your number, profile, posts, photos, documents, comments, slip answers, requests, recordings, read receipts and notifications, and any child who has no other guardian.',
        'Everyone stops seeing them at once. They are usually erased within a minute, at the latest within 30 days.',
      ],
    },
    {
      heading: 'What stays',
      points: [
        'What belongs to others: a class with other members, a child with another guardian, and recordings that families made for your posts.',
        'A receipt with no personal data, and backups for up to 30 days.',
      ],
    },
    {
      heading: 'If your number has changed',
      points: [
        'An account is under the number that you last gave it. If you can no longer get texts there, ask the operator to delete it.',
      ],
    },
  ],
};
