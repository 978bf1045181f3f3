export const letter = {
  print: 'Print a letter for families',
  failed: 'The letter could not be printed. Try again.',
  kind: 'Letter to families',
  title: 'News from {{className}} now comes to your phone',
  greeting:
    'Dear families, from now on our notices, photos and reply slips come through {{appName}}. Joining takes a minute, costs nothing, and needs no app to be installed.',
  genuineTitle: 'The invitation text is really from us',
  genuine:
    'You will get a text that names {{teacher}} and {{className}}. You can trust it if its link begins with this address:',
  never:
    'Joining never asks for money, bank details or a resident registration number. Tell nobody your six-digit code.',
  howTitle: 'How to join',
  open: "Tap the link in the text, or point your phone's camera at this code.",
  signIn: 'Enter the mobile number that you gave us, then the six-digit code that is texted to it.',
  join: "Enter your name and your child's, and you are in.",
  privacy:
    'Only invited numbers can join. If no text came, your number has changed, or another guardian would like to join, please tell the teacher.',
  signature: '{{teacher}}, {{className}}',
};
