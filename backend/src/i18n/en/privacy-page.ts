import type { PageWording } from '../page-wording.ts';

export const privacyPage: PageWording = {
  title: 'Privacy notice',
  lead: 'School Family carries news and notices between a class and its families. This page says what it keeps, why, and for how long.',
  topics: [
    {
      heading: 'What is kept, why, and for how long',
      points: [
        [
          'Your number, name, photo, settings, and when you agreed to the terms',
          'To sign you in, match invitations and show who wrote what. Kept until you delete your account, or for 90 days after the account loses its number.',
        ],
        [
          "Your child's name and class",
          "To deliver what is meant for your child. Teachers see the name on their class list, and you see the name that your family gave. Joining a class is the guardian's consent, and its time is recorded. Kept until you delete the child's data, or for 90 days after the child leaves the class.",
        ],
        [
          'Posts, photos, videos, audio, documents and comments',
          'To share class news. Locations are removed from photos and videos. A document is kept with pictures of its pages and its text, so that it can be read and searched. Kept until they or their author’s account are deleted. What is deleted is hidden at once, and erased within 8 days.',
        ],
        [
          'Answers to reply slips',
          "So that a teacher has each family's answer. Kept until the notice, the account that answered or the child's data is deleted.",
        ],
        [
          'Medication requests, home messages and recordings',
          "So that teachers can care for your child and hear their work. A medication request is health information, and is sent only with your consent. Kept until the sender's account or the child's data is deleted, and you can delete a recording by itself. If that cancels a dose, a note with none of what you wrote stays for 90 days, so that nobody gives it.",
        ],
        [
          'Read receipts and notifications',
          'So that a teacher knows who has read a notice, and a text can follow when you have not. Kept as long as your account and what they are about, and notifications for 90 days at most.',
        ],
        [
          'Invitations',
          "The number, and the child's name, that a teacher entered. One that nobody joined is erased 30 days after it ends, and so is the child's name, unless the teacher has recorded answers on paper for that child.",
        ],
        [
          'Reports and blocks',
          'To deal with abuse. A report is kept until it is dealt with, and a block until you lift it. Both go when either account is deleted.',
        ],
        [
          'Sign-ins and devices',
          'To keep you signed in and notified. Kept until you sign out, or for a year after the last use.',
        ],
        [
          'Keyed hashes of numbers and network addresses',
          'To limit guessing and abuse. They expire within 30 days. A count of each class’s texts is kept for 13 months. Logs hold no names, numbers or content.',
        ],
      ],
    },
    {
      heading: 'Who sees it',
      points: [
        "A class's teachers see its members' names and numbers, its children, read receipts, slip answers, requests and recordings. Only they see a scheduled post before it goes out.",
        'Other families see only your name, photo and the comments that you write to the whole class. Your child’s other guardian shares the child’s posts, private comments, medication requests and recordings, and sees your choices on a slip but not what you typed.',
        'A report goes to the class’s teachers, who are not told who made it. One about a teacher goes to the operator.',
        "Your number goes to the operator's text message provider, to deliver texts. A text never holds a child's name or what a post or request says.",
        'Nothing is sold, and there are no advertisements or trackers.',
      ],
    },
    {
      heading: 'Your choices',
      points: [
        "In Settings you can correct your profile, download your data, delete one child's data, or delete your account. If you have lost your number, ask the operator. A number that was only invited can erase its invitations on the page for deleting an account.",
        'When your child leaves a class, you can download what you saw there for 30 days, unless a teacher removed you as a guardian.',
        'A deleted account is hidden at once and usually erased within a minute, at the latest within 30 days. Backups are encrypted, and lose it within 30 days. Those who could see what went are told how much, but not whose. A receipt with no personal data remains.',
      ],
    },
  ],
};
