export const slips = {
  sheet: 'Answers',
  child: 'Child',
  state: 'State',
  answeredBy: 'Answered by',
  answeredAt: 'Answered at (Seoul time)',
  states: {
    answered: 'Answered',
    disputed: 'Guardians disagree',
    unanswered: 'No answer',
    notJoined: 'No answer (not joined)',
  },
  teacher: 'A teacher',
  recordedBy: (teacher: string): string => `${teacher} (recorded for the family)`,
};
