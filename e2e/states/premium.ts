import type { ScreenState } from '../screenState';
import { getVisibleText, press } from '../support';

async function enableLock(page) {
  await press(page, 'App lock', 'switch');
  await page.getByRole('switch', { name: /App lock/, checked: true }).waitFor();
}

async function lapseWithLock(page) {
  await enableLock(page);
  await page.goto('/?premium=0');
  await press(page, 'J', 'radio');
  await press(page, 'Keep active');
}

export const states: ScreenState[] = [
  { name: 'paywall', url: '/paywall?scenario=free', expectedText: '$5.07 a month' },
  {
    name: 'paywall-loading',
    url: '/paywall?scenario=free&billing=slow',
    expectedText: /^The counter, guides/,
  },
  {
    name: 'paywall-purchasing',
    url: '/paywall?scenario=free&billing=slow',
    prepare: (page) => press(page, 'Subscribe for $14.99'),
    expectedText: 'Waiting for the store',
  },
  {
    name: 'paywall-cancelled',
    url: '/paywall?scenario=free&billing=cancelled',
    prepare: (page) => press(page, 'Subscribe for $14.99'),
    expectedText: 'Nothing was charged',
  },
  {
    name: 'paywall-nothing-to-restore',
    url: '/paywall?scenario=free',
    prepare: (page) => press(page, 'Restore purchases'),
    expectedText: 'no subscription to restore',
  },
  {
    name: 'paywall-unreachable',
    url: '/paywall?scenario=free&billing=unreachable',
    expectedText: 'Store unreachable, try again.',
  },
  {
    name: 'paywall-success',
    url: '/paywall?scenario=free',
    prepare: (page) => press(page, 'Subscribe for $14.99'),
    expectedText: 'Premium is on',
  },
  {
    name: 'paywall-subscribed',
    url: '/paywall?scenario=premium',
    expectedText: 'You have Premium',
  },
  {
    name: 'contact-limit',
    url: '/contacts/new?scenario=free',
    expectedText: 'More than one contact',
  },
  { name: 'lapse-choice', url: '/?scenario=lapsed', expectedText: 'Which contact stays active?' },
  {
    name: 'lapse-notice',
    url: '/settings?scenario=premium',
    prepare: lapseWithLock,
    expectedText: 'The app lock is off',
  },
  {
    name: 'lock-offer',
    url: '/settings?scenario=premium',
    async prepare(page) {
      await lapseWithLock(page);
      await getVisibleText(page, 'The app lock is off').waitFor();
      await page.goto('/?premium=1');
    },
    expectedText: 'Turn the app lock back on?',
  },
  { name: 'settings-free', url: '/settings?scenario=free', expectedText: 'Free plan' },
  {
    name: 'settings-premium-end',
    url: '/settings?scenario=premium',
    prepare: (page) => page.getByText('Leeward 1.').scrollIntoViewIfNeeded(),
    expectedText: 'Last checked',
  },
  {
    name: 'settings-no-passcode',
    url: '/settings?scenario=premium&auth=unavailable',
    expectedText: 'Set a passcode',
  },
  {
    name: 'settings-quick-exit',
    url: '/settings?scenario=free',
    prepare: (page) => press(page, 'Quick exit'),
    expectedText: 'Try it now',
  },
  {
    name: 'settings-delete-all',
    url: '/settings?scenario=free',
    prepare: (page) => press(page, 'Delete all data'),
    expectedText: 'Type DELETE',
  },
  { name: 'privacy', url: '/privacy?scenario=free', expectedText: 'screen lock' },
  {
    name: 'lock-screen',
    url: '/settings?scenario=premium',
    async prepare(page) {
      await enableLock(page);
      await page.goto('/?auth=cancelled');
    },
    expectedText: 'Leeward is locked',
  },
  {
    name: 'lock-passcode-removed',
    url: '/settings?scenario=premium',
    async prepare(page) {
      await enableLock(page);
      await page.goto('/?auth=unavailable');
    },
    expectedText: 'has no passcode',
  },
  {
    name: 'quick-exit',
    url: '/safety?scenario=free',
    async prepare(page) {
      await press(page, 'Quick exit');
      await page.getByRole('button', { name: 'Sunrise over water' }).waitFor();
    },
  },
];
