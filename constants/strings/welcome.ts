export const welcomeStrings = {
  tagline: 'A sheltered place for your first 90 days of no contact.',
  count: { title: 'Count the days', subtitle: 'And keep every one you earn' },
  urge: { title: 'Get through the urge', subtitle: 'Breathe, and reread why you left' },
  privacy: { title: 'Stays on this phone', subtitle: 'No account, no tracking, no ads' },
  saferPhone: 'If someone may be watching this phone, use a safer one.',
  start: 'Start',
  beforeYouBlock: { title: 'Not ready yet?', subtitle: 'See what to do before you block' },
  restore: { title: 'Restore from a file', subtitle: 'Bring your record from another phone' },
};
