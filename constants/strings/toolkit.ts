export const toolkitStrings = {
  begin: 'Begin',
  beginLabel: 'Begin breathing reset',
  journal: { title: 'Journal', subtitle: 'With a prompt or a blank page' },
  grounding: { title: 'Grounding', subtitle: '5-4-3-2-1, one sense at a time' },
  reflection: { title: 'Micro-reflection', subtitle: 'One question, one line' },
  boundaries: 'Boundaries',
  scripts: { title: 'Scripts', subtitle: 'Decline, assert, pause, end' },
  focusWindows: { title: 'Focus windows', subtitle: 'Quiet hours for hard times' },
  morePatterns: 'More ways to breathe',
  again: 'Again',
  logUrge: 'Log urge',
};
