import { formatCount } from './common';

const SEVERITY_NAMES = ['Minor', 'Troubling', 'Hurtful', 'Serious', 'Severe'];

export const redFlagStrings = {
  categories: {
    gaslighting: 'Gaslighting',
    guiltTripping: 'Guilt-tripping',
    manipulation: 'Manipulation',
    boundaryViolation: 'Boundary violation',
    other: 'Other',
  },
  categoryExplanations: {
    gaslighting: 'Made you doubt your own memory',
    guiltTripping: 'Blamed you for how they feel',
    manipulation: 'Steered you with lies or pressure',
    boundaryViolation: 'Ignored your no, or your privacy',
    other: 'It felt wrong, whatever it’s called',
  },
  severityName: (severity: number) => SEVERITY_NAMES[severity - 1] ?? '',
  severity: (severity: number, maxSeverity: number) => `severity ${severity} of ${maxSeverity}`,
  add: 'Log red flag',
  form: {
    editTitle: 'Edit red flag',
    description: 'What happened?',
    descriptionName: 'The description',
    descriptionPlaceholder: 'What they said or did, as you remember it.',
    descriptionRequired: 'Describe what happened. A few words are enough.',
    severity: 'How severe?',
    severityRequired: 'Choose a severity from 1 to 5.',
    category: 'What kind was it?',
    categoryRequired: 'Choose the closest kind.',
    submit: 'Save red flag',
    saved: 'Red flag saved',
    delete: 'Delete red flag',
    deleted: 'Red flag deleted',
    createdAt: (dateTime: string) => `Logged ${dateTime}`,
    updatedAt: (dateTime: string) => `Edited ${dateTime}`,
  },
  list: {
    search: 'Search red flags',
    filter: 'Filter by kind',
    matchCount: (matchCount: number, count: number) =>
      `${matchCount} of ${formatCount(count, 'red flag')}`,
    empty: {
      title: 'No red flags logged',
      message: 'Write down what they said or did. It’s here to reread when you doubt yourself.',
    },
    emptyReadOnly: 'No red flags were logged for this contact.',
    noMatches: { title: 'No matches', message: 'Try other words, or another kind.' },
    clearFilters: 'Show all red flags',
  },
  detailTitle: 'Red flag',
};
