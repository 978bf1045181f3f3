import type { PageWording } from '../page-wording.ts';

export const termsPage: PageWording = {
  title: 'Terms of use',
  lead: 'School Family carries notices between teachers and families. You agree to these terms when you sign up. They are between you and the operator of this server.',
  topics: [
    {
      heading: 'Who may use it',
      points: [
        'Adults who teach a class, or are the guardian of a child in it. Use your own number, and join only for a child in your care.',
        'It is free of charge. Your carrier may charge for data.',
      ],
    },
    {
      heading: 'What is not tolerated',
      points: [
        'Abuse, threats, harassment and hate. Anything sexual or violent, and anything that endangers a child.',
        'Passing yourself off as a teacher, a school or a guardian. Advertising, and invitations to people who have nothing to do with your class.',
        "Posting other people's personal details, or work that you have no right to share. Passing on photos of other families' children outside the class.",
      ],
    },
    {
      heading: 'Reporting and blocking',
      points: [
        "You can report any post, comment or class. A report on a parent's comment goes to the class's teachers, and one about a teacher goes to the operator. Only the operator can see who made it.",
        "You can block a person's comments from the menu beside any of them, and undo that in Settings.",
        'What breaks these terms may be deleted, and its author suspended. To object, or to have a suspended account deleted, contact the operator.',
      ],
    },
    {
      heading: 'What you post',
      points: [
        'It stays yours, and you answer for it. The operator stores it only to show it to the people that you sent it to.',
        'You can delete your account and its data at any time, in Settings.',
      ],
    },
    {
      heading: 'In an emergency, call',
      points: [
        'Notifications and texts can be late or lost. Rely on a medication request only once a teacher has acknowledged it, and phone the school about anything urgent.',
      ],
    },
  ],
};
