/** The roster's workbook. The list reader has to know these headings. */
export const roster = {
  sheet: 'Roster',
  child: "Child's name",
  number: (place: number): string => `Guardian phone ${place}`,
  state: 'Notes',
  joined: 'Joined',
  notJoined: 'Not joined',
};
