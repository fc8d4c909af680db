import type { ScreenState } from '../screenState';
import { getControl, getVisibleText, press } from '../support';

function searchApps(page, query: string) {
  return page.getByRole('searchbox').fill(query);
}

async function archiveContact(page) {
  await press(page, 'J');
  await press(page, 'Archive');
  await getVisibleText(page, 'Contact archived').waitFor();
}

async function openReadOnlyGuides(page) {
  await archiveContact(page);
  await press(page, 'J');
  await press(page, 'Show on Home');
  await press(page, 'Guides', 'tab');
}

export const states: ScreenState[] = [
  { name: 'guides', url: '/guides?scenario=free', expectedText: /4 of \d+ done/ },
  {
    name: 'guides-not-applicable',
    url: '/guides?scenario=premium',
    async prepare(page) {
      await press(page, 'WhatsApp');
      await press(page, 'Not applicable');
    },
    expectedText: 'For J · 1 not applicable',
  },
  {
    name: 'guides-search',
    url: '/guides?scenario=free',
    prepare: (page) => searchApps(page, 'location'),
    expectedText: 'Apple Find My',
  },
  {
    name: 'guides-no-results',
    url: '/guides?scenario=free',
    prepare: (page) => searchApps(page, 'pager'),
    expectedText: 'No guide for that app',
  },
  {
    name: 'guides-no-contact',
    url: '/contacts?scenario=free',
    async prepare(page) {
      await archiveContact(page);
      await page.goto('/guides');
    },
    expectedText: 'Every guide is open to read',
  },
  {
    name: 'guides-read-only',
    url: '/contacts?scenario=free',
    prepare: openReadOnlyGuides,
    expectedText: /4 of \d+ done/,
  },
  { name: 'guide', url: '/guides/whatsapp?scenario=free', expectedText: 'Open app' },
  {
    name: 'guide-end',
    url: '/guides/linkedin?scenario=free',
    prepare: (page) => getVisibleText(page, 'including a new job').scrollIntoViewIfNeeded(),
    expectedText: 'A quieter option',
  },
  { name: 'guide-done', url: '/guides/phone?scenario=free', expectedText: 'Mark not started' },
  {
    name: 'guide-android',
    url: '/guides/messages?scenario=free',
    prepare: (page) => press(page, 'Android', 'tab'),
    expectedText: 'Google Messages',
  },
  {
    name: 'guide-warning',
    url: '/guides/safety-check?scenario=free',
    expectedText: 'Before you start',
  },
  {
    name: 'guide-read-only',
    url: '/contacts?scenario=free',
    async prepare(page) {
      await openReadOnlyGuides(page);
      await press(page, 'WhatsApp');
    },
    expectedText: 'Not started',
  },
  {
    name: 'before-you-block',
    url: '/?scenario=fresh',
    async prepare(page) {
      await press(page, 'Not ready yet?');
      await press(page, 'Make a safety plan', 'checkbox');
    },
    expectedText: 'Cutting contact can raise the danger',
  },
  { name: 'first-90-days', url: '/first-90-days?scenario=free', expectedText: 'This week · 4' },
  {
    name: 'first-90-days-expanded',
    url: '/first-90-days?scenario=free',
    async prepare(page) {
      await press(page, 'Anger may show up');
      await getControl(page, 'Log red flag').scrollIntoViewIfNeeded();
    },
    expectedText: 'Things you once explained away',
  },
  {
    name: 'first-90-days-complete',
    url: '/first-90-days?scenario=large&records=600',
    expectedText: 'Your first 90 days are behind you',
  },
];
