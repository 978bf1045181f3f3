export const texts = {
  code: (code: string) => `${code} is your code. Enter it within 5 minutes, and tell it to nobody.`,
  invitation: (teacher: string, place: string, asTeacher: boolean) =>
    `${teacher || 'A teacher'} invited you to ${place}${asTeacher ? ' as a co-teacher' : ''}. Sign in with this number to join:`,
  notice: 'You have an unread notice.',
  homeMessage: 'You have an unread message from a family.',
  urgent: 'Urgent notice. Please read it now.',
  // Even the word "medication" says something about a child's health on a lock screen.
  medication: "A family's request is waiting for you to acknowledge it.",
  bundle: (count: number) => `You have ${count} unread messages.`,
  moreClasses: (count: number) => ` and ${count} more`,
};
