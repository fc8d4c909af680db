const formatNumber = (value: number): string => value.toLocaleString('en-US');

export const formStrings = {
  characterCount: (count: number, limit: number) =>
    `${formatNumber(count)} / ${formatNumber(limit)}`,
  optional: 'Optional',
  invalidSummary: 'Not saved yet. Check the marked field.',
  tooLong: (label: string, limit: number) =>
    `${label} can have up to ${formatNumber(limit)} characters.`,
  inFuture: (label: string) => `${label} can’t be in the future.`,
  discard: {
    title: 'Discard your changes?',
    message: 'What you entered here isn’t saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  },
  pickDate: 'Pick a date',
  pickerLabel: 'Date and time',
  presets: {
    now: 'Now',
    justNow: 'Just now',
    hourAgo: 'An hour ago',
    thisMorning: 'This morning',
    lastNight: 'Last night',
    yesterday: 'Yesterday',
    threeDaysAgo: '3 days ago',
    weekAgo: 'A week ago',
  },
};
