export const auth = {
  welcome: {
    headline: 'Class news,\nstraight home',
    subline: 'Notices, photos and news from your child’s class, all in one place.',
    invited: 'To see your invitation, sign in with the number that you gave the teacher.',
    start: 'Get started',
    noPassword: 'All you need is your mobile number.',
  },
  number: {
    title: 'What is your number?',
    intro: 'We will text you a code. If you are new here, this also signs you up.',
    label: 'Phone number',
    send: 'Send code',
  },
  code: {
    title: 'Check your messages',
    intro: 'We sent a code to {{phone}}. It works for 5 minutes.',
    label: '6-digit code',
    verify: 'Verify',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{wait}}',
    resent: 'We sent a new code.',
    knownOnly:
      'We are very busy, so today codes go only to numbers that have an account or an invitation. If none comes, try again tomorrow.',
  },
  challenge: {
    title: 'Is this your account?',
    intro:
      'This number has an account that has not been used for a long time. Numbers change hands, so we ask one question first.',
    label: 'Your child’s name',
    hint: 'If the account has no child, enter the name on its profile.',
    open: 'Open my account',
  },
  fresh: {
    intro: 'New to this number, or never used this app?',
    start: 'Start a new account',
    title: 'Start a new account?',
    message:
      'The old account loses this number and cannot be opened with it again. You start with no classes.',
    confirm: 'Start new',
  },
  profile: {
    title: 'Set up your profile',
    intro: 'Your classes see this name and photo. The photo is optional.',
    name: 'Your name',
    nameHint: 'For example, “Kim Seoyeon” or “Minjun’s mom”.',
    otherNumber: 'Use another number',
  },
  change: {
    title: 'Change my number',
    intro:
      'Your classes, children and posts all stay. {{phone}} will no longer open this account, and your other devices are signed out.',
    label: 'New phone number',
    done: 'Your number is now {{phone}}.',
  },
  others: {
    title: 'Sign out other devices?',
    message:
      'They are signed out, and erase what they saved when they next connect. This device stays signed in.',
    confirm: 'Sign them out',
    done: 'Your other devices are signed out.',
  },
  errors: {
    wrong_code: 'The code is wrong or has expired.',
    code_locked: 'Too many wrong codes. Try again in {{wait}}, or ask for a new code.',
    sms_failed: 'The code could not be sent. Try again.',
    sms_unconfirmed: 'Texts are slow just now. Enter the code if it arrives, or ask for a new one.',
    wrong_answer: 'That name does not match.',
    challenge_locked: 'Too many wrong answers. Try again in {{wait}}, or start a new account.',
    challenge_expired: 'This sign-in has expired. Ask for a new code.',
    number_taken: 'That number already has an account. Accounts cannot be merged, so nothing was changed.',
    same_number: 'That is already your number.',
  },
};
