import type { ScreenState } from '../screenState';
import { fillField, press } from '../support';

async function addContact(page, nickname: string, startDateTime: string) {
  await press(page, 'Start');
  await fillField(page, 'Nickname', nickname);
  await press(page, 'Ex', 'radio');
  await press(page, 'Pick a date', 'radio');
  await page.getByLabel('Date and time').fill(startDateTime);
  await press(page, 'Start counting');
}

async function archiveContact(page) {
  await press(page, 'J');
  await press(page, 'Archive');
}

export const states: ScreenState[] = [
  { name: 'welcome', url: '/?scenario=fresh', expectedText: 'A sheltered place' },
  {
    name: 'contact-new',
    url: '/?scenario=fresh',
    prepare: (page) => press(page, 'Start'),
    expectedText: 'Nickname',
  },
  {
    name: 'contact-errors',
    url: '/first-contact?scenario=fresh',
    prepare: (page) => press(page, 'Start counting'),
    expectedText: 'Enter a nickname.',
  },
  { name: 'contact-edit', url: '/contacts/j?scenario=free', expectedText: 'Edit contact' },
  {
    name: 'contact-discard',
    url: '/contacts/j?scenario=free',
    async prepare(page) {
      await fillField(page, 'Nickname', 'Jo');
      await press(page, 'Close');
    },
    expectedText: 'Discard your changes?',
  },
  { name: 'home', url: '/?scenario=free', expectedText: 'Your reason and 6 red flags' },
  {
    name: 'home-day-0',
    url: '/?scenario=fresh',
    prepare: (page) => addContact(page, 'J', '2027-01-11T21:00'),
    expectedText: 'Next milestone: 1 day',
  },
  {
    name: 'home-day-90',
    url: '/?scenario=fresh',
    prepare: (page) => addContact(page, 'J', '2026-10-13T09:00'),
    expectedText: 'You reached 90 days',
  },
  {
    name: 'home-long-values',
    url: '/?scenario=fresh',
    prepare: (page) =>
      addContact(page, 'Wolfeschlegelsteinhausenbergerdorff Jun.', '2024-04-16T09:00'),
    expectedText: 'Next milestone: 3 years',
  },
  {
    name: 'home-no-contact',
    url: '/contacts?scenario=free',
    async prepare(page) {
      await archiveContact(page);
      await press(page, 'Back');
    },
    expectedText: 'No one to count from',
  },
  {
    name: 'home-read-only',
    url: '/contacts?scenario=free',
    async prepare(page) {
      await archiveContact(page);
      await page.getByRole('button', { name: /Read-only/ }).click();
      await press(page, 'Show on Home');
    },
    expectedText: 'This contact is archived',
  },
  {
    name: 'home-damaged-data',
    url: '/?scenario=free',
    async prepare(page) {
      await page.getByRole('timer').waitFor();
      await page.evaluate(() => localStorage.setItem('urges:0', '{"version":1,"da'));
      await page.reload();
    },
    expectedText: 'couldn’t be opened',
  },
  {
    name: 'contact-switcher',
    url: '/?scenario=premium',
    prepare: (page) => press(page, 'No contact with J'),
    expectedText: 'Manage contacts',
  },
  { name: 'contact-list', url: '/contacts?scenario=premium', expectedText: 'Parent · 8 days' },
  {
    name: 'contact-actions',
    url: '/contacts?scenario=premium',
    prepare: (page) => press(page, 'J'),
    expectedText: 'Show on Home',
  },
  {
    name: 'contact-delete',
    url: '/contacts?scenario=premium',
    async prepare(page) {
      await press(page, 'J');
      await press(page, 'Delete contact');
    },
    expectedText: '70 urges',
  },
  { name: 'reset', url: '/reset?scenario=free', expectedText: 'still count' },
  {
    name: 'reset-confirmation',
    url: '/reset?scenario=free',
    prepare: (page) => press(page, 'Reset counter'),
    expectedText: 'A new stretch has begun',
  },
  { name: 'milestones', url: '/progress?scenario=free', expectedText: 'Earned 1, 3 and 7 days' },
  { name: 'earlier-period', url: '/periods/j-relapse?scenario=free', expectedText: 'Your note' },
  { name: 'safety', url: '/safety?scenario=free', expectedText: 'Call 911' },
  {
    name: 'safety-countries',
    url: '/safety?scenario=free',
    prepare: (page) => press(page, 'United States'),
    expectedText: 'Where are you?',
  },
  {
    name: 'safety-fallback',
    url: '/safety?scenario=free',
    async prepare(page) {
      await press(page, 'United States');
      await press(page, 'Another country', 'radio');
    },
    expectedText: 'In Europe',
  },
  { name: 'not-found', url: '/missing?scenario=free', expectedText: 'Nothing here' },
];
