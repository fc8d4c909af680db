export const resetStrings = {
  title: 'Reset counter',
  introTitle: 'The days you’ve done still count',
  intro: 'The counter starts again. Your milestones and everything you’ve written stay.',
  longest: 'Longest',
  total: 'All days',
  milestones: 'Milestones',
  needNotCount:
    'Contact they started doesn’t have to count. Neither does contact that a court, children or work require. You decide.',
  time: 'When was it?',
  timeName: 'The time',
  timeBeforeStart: 'The time can’t be before this stretch began.',
  note: 'Note',
  notePlaceholder: 'What happened, and what might help next time?',
  confirmationHeader: 'Counter reset',
  confirmationTitle: 'A new stretch has begun',
  confirmationMessage: 'Stepping away often takes more than one try. All of this is still yours.',
  undo: 'Undo reset',
  undoTitle: 'Undo this reset?',
  undoMessage:
    'This stretch and the current one become one again. The reset and its note are removed.',
  undone: 'Reset undone',
};
