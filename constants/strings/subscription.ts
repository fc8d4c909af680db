export const subscriptionStrings = {
  title: 'Leeward Premium',
  benefits: {
    insights: 'Urge insights',
    allScripts: 'Every script, plus your own',
    breathingPatterns: 'The full recovery toolkit',
    focusWindows: 'Focus windows',
    multipleContacts: 'More than one contact',
    lock: 'App lock',
    export: 'Data export',
  },
  plansUnavailable: {
    title: 'The plans couldn’t be loaded',
    message: 'Everything free still works.',
  },
  plansLabel: 'Plans',
  planNames: { weekly: 'Weekly', ninetyDay: '90 days', yearly: 'Yearly' },
  renewalPeriods: { weekly: 'week', ninetyDay: '90 days', yearly: 'year' },
  perMonth: (price: string) => `${price} a month`,
  subscribe: (price: string) => `Subscribe for ${price}`,
  purchasing: 'Waiting for the store',
  renewalTerms: (price: string, period: string) =>
    `Renews at ${price} every ${period} until you cancel in your phone’s store.`,
  alwaysFree: 'The counter, guides, logs, milestones and journal are always free.',
  restore: 'Restore purchases',
  purchased: 'Premium is on',
  restored: 'Premium is restored',
  cancelled: 'Nothing was charged.',
  nothingToRestore: 'The store has no subscription to restore for this account.',
  alreadyPremium: {
    title: 'You have Premium',
    message: 'Everything in Leeward is open to you.',
    action: 'Continue',
  },
  lapse: {
    title: 'Premium has ended',
    lockOff: 'The app lock is off.',
    changes:
      'One contact stays active, your own scripts are hidden and focus reminders have stopped. Insights, export and the extra tools are locked. Nothing was deleted.',
  },
  lockOffer: {
    title: 'Turn the app lock back on?',
    message: 'It was switched off when Premium ended.',
    action: 'Turn on the lock',
  },
  contactChoice: {
    title: 'Which contact stays active?',
    message:
      'The free plan keeps one contact active. The others become read-only, and nothing is deleted.',
    open: 'Choose the active contact',
    confirm: 'Keep active',
  },
};
