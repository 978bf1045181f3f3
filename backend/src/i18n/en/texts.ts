export const texts = {
  code: (code: string) => `${code} is your code. Enter it within 5 minutes, and tell it to nobody.`,
  invitation: (teacher: string, place: string, asTeacher: boolean) =>
    `${teacher || 'A teacher'} invited you to ${place}${asTeacher ? ' as a co-teacher' : ''}. Sign in with this number to join:`,
  // The rest share 90 bytes with a link and the class's name. Keep each within 24, or 30 if it takes a count.
  notice: 'You have a new notice.',
  homeMessage: 'A family wrote to you.',
  reminder: 'Please read the notice.',
  slip: 'Please send your reply.',
  urgent: 'Urgent: please read now.',
  // Even the word "medication" says something about a child's health on a lock screen.
  medication: 'A request awaits you.',
  dose_cancelled: 'A request was cancelled!',
  several: {
    unread: (count: number) => `You have ${count} new messages.`,
    medication: (count: number) => `${count} requests await you.`,
    dose_cancelled: (count: number) => `${count} requests were cancelled!`,
  },
  moreClasses: (count: number) => ` +${count}`,
};
