import { formatCount } from './common';

export const urgeStrings = {
  triggers: {
    memory: 'Memory',
    theirMessage: 'Their message',
    loneliness: 'Loneliness',
    anniversary: 'Anniversary',
    socialMedia: 'Social media',
    other: 'Other',
  },
  actions: {
    breathed: 'Breathed',
    walked: 'Walked',
    toldFriend: 'Told a friend',
    wroteItDown: 'Wrote it down',
    waited: 'Waited',
    other: 'Other',
    none: 'None',
  },
  strengthName(strength: number): string {
    if (strength <= 2) return 'Faint';
    if (strength <= 4) return 'Mild';
    if (strength <= 6) return 'Moderate';
    return strength <= 8 ? 'Strong' : 'Intense';
  },
  add: 'Log urge',
  form: {
    editTitle: 'Edit urge',
    breathe: 'Breathe first',
    trigger: 'What set it off?',
    triggerRequired: 'Choose what set it off.',
    strength: 'How strong?',
    strengthRequired: 'Choose a strength from 1 to 10.',
    action: 'What did you do instead?',
    contacted: 'I contacted them',
    details: 'Time and notes',
    triggerNote: 'More about what set it off',
    triggerNotePlaceholder: 'A song, a place, something they sent…',
    actionNote: 'More about what you did',
    actionNotePlaceholder: 'What helped, even a little?',
    noteName: 'A note',
    submit: 'Save urge',
    saved: 'Urge saved',
    delete: 'Delete urge',
    deleted: 'Urge deleted',
  },
  resetOffer: {
    title: 'Reset your counter?',
    message:
      'Reaching out doesn’t erase the days you’ve done. Your milestones stay either way, and you decide whether this counts.',
    decline: 'Keep my counter',
  },
  list: {
    strength: (strength: number, maxStrength: number) => `strength ${strength} of ${maxStrength}`,
    contacted: 'Contacted them',
    summary: (noContactCount: number, urgeCount: number) =>
      noContactCount === urgeCount
        ? `You rode out ${formatCount(urgeCount, 'urge')}`
        : `You rode out ${noContactCount} of ${urgeCount} urges`,
    empty: {
      title: 'No urges logged',
      message: 'When you want to reach out, log it here first. An urge rises, peaks and passes.',
    },
    emptyReadOnly: 'No urges were logged for this contact.',
  },
  detailTitle: 'Urge',
};
