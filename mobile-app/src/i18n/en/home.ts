export const home = {
  title: 'Today',
  nothing: 'Nothing needs you right now',
  parentOf: 'Parent of {{names}}',
  kinds: { slip: 'Slip', notice: 'Notice', dose: 'Dose', message: 'Message' },
  unread: 'Not read yet',
  moreUnread: 'More unread notices',
  unanswered: 'Not acknowledged yet',
  todaysDose: 'Today’s dose',
  formerChild: 'A child who has left',
  doseForParent: {
    sent: 'Waiting for the teacher to acknowledge',
    acknowledged: 'The teacher has acknowledged it',
    completed: 'Given',
    cancelled: 'Cancelled, and will not be given',
  },
  doseForTeacher: {
    withdrawn: 'Withdrawn. Do not give it',
    overdue: 'Overdue',
    acknowledged: 'To be given',
  },
};
