import type { PageWording } from '../page-wording.ts';

export const privacyPage: PageWording = {
  title: 'Privacy notice',
  lead: 'School Family carries news and notices between a class and its families. This page says what it keeps, why, and for how long.',
  topics: [
    {
      heading: 'What is kept, why, and for how long',
      points: [
        [
          'Your number, name, photo and settings',
          'To sign you in, match invitations and show who wrote what. Kept until you delete your account, or for 90 days after the account loses its number.',
        ],
        [
          "Your child's name and class",
          "To deliver what is meant for your child. Joining a class is the guardian's consent, and its time is recorded. Kept until you delete the child's data, or for 90 days after the child leaves the class.",
        ],
        [
          'Posts, photos, videos, audio and comments',
          'To share class news. Locations are removed from photos and videos. Kept until they or their author’s account are deleted. What is deleted is hidden at once, and erased within 8 days.',
        ],
        [
          'Medication requests, home messages and recordings',
          "So that teachers can care for your child and hear their work. A medication request is health information, and is sent only with your consent. Kept until the sender's account or the child's data is deleted.",
        ],
        [
          'Read receipts and notifications',
          'So that a teacher knows who has read a notice, and a text can follow when you have not. Kept as long as your account and what they are about.',
        ],
        [
          'Invitations',
          "The number, and the child's name, that a teacher entered. One that nobody joined is erased 30 days after it ends.",
        ],
        [
          'Sign-ins and devices',
          'To keep you signed in and notified. Kept until you sign out, or for a year after the last use.',
        ],
        [
          'Keyed hashes of numbers and network addresses',
          'To limit guessing and abuse. They expire within 30 days. Logs hold no names, numbers or content.',
        ],
      ],
    },
    {
      heading: 'Who sees it',
      points: [
        "A class's teachers see its members' names and numbers, its children, read receipts, requests and recordings.",
        'Other families see only your name, photo and comments under posts for the whole class. Your child’s other guardian shares the child’s posts, medication requests and recordings.',
        "Your number goes to the operator's text message provider, to deliver texts. A text never holds a child's name or what a post or request says.",
        'Nothing is sold, and there are no advertisements or trackers.',
      ],
    },
    {
      heading: 'Your choices',
      points: [
        "In Settings you can correct your profile, download your data, delete one child's data, or delete your account. If you have lost your number, ask the operator.",
        'A deleted account is hidden at once and usually erased within a minute, at the latest within 30 days. Backups lose it within 30 days. A receipt with no personal data remains.',
      ],
    },
  ],
};
