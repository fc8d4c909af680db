export const premiumFeatureStrings = {
  insights: {
    title: 'Urge insights',
    message: 'Premium shows when urges hit hardest, what sets them off and what gets you through.',
  },
  allScripts: {
    title: 'Every script',
    message: 'Premium opens scripts for an ex, a parent, a friend, a coworker and a co-parent.',
  },
  customScripts: {
    title: 'Your own scripts',
    message: 'With Premium you write and keep your own. Any you wrote before are still here.',
  },
  breathingPatterns: {
    title: 'More ways to breathe',
    message: 'Premium adds box breathing and a long exhale. The 4-4-6 reset is always free.',
  },
  grounding: {
    title: 'Grounding',
    message: 'Premium guides you back to the room you’re in, one sense at a time.',
  },
  reflection: {
    title: 'Micro-reflection',
    message: 'Premium asks you one question and keeps your one-line answer.',
  },
  focusWindows: {
    title: 'Focus windows',
    message: 'Premium sets quiet hours for your hardest times, with a gentle reminder.',
  },
  multipleContacts: {
    title: 'More than one contact',
    message:
      'The free plan keeps one contact active. Premium gives each person a counter and a log.',
  },
  lock: {
    title: 'App lock',
    message: 'Premium asks for your face, fingerprint or passcode before Leeward opens.',
  },
  export: {
    title: 'Data export',
    message: 'Premium saves your record as a file that you can keep, share or move to a new phone.',
  },
};
