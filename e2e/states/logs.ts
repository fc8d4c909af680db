import type { ScreenState } from '../screenState';
import { fillField, getControl, press } from '../support';

const LONG_TEXT = 'They said I had imagined the whole evening, and then asked why I was upset. '
  .repeat(27)
  .slice(0, 2000);
const LONG_NOTE = LONG_TEXT.slice(0, 1000);

async function addContact(page) {
  await press(page, 'Start');
  await fillField(page, 'Nickname', 'J');
  await press(page, 'Ex', 'radio');
  await press(page, 'A week ago', 'radio');
  await press(page, 'Start counting');
}

async function fillUrge(page, trigger = 'Loneliness', strength = '7', action = 'Walked') {
  await press(page, trigger, 'radio');
  await press(page, strength, 'radio');
  await press(page, action, 'radio');
}

async function fillLongRedFlag(page) {
  await fillField(page, 'What happened?', LONG_TEXT);
  await press(page, '5', 'radio');
  await press(page, 'Gaslighting', 'radio');
}

async function openRedFlags(page) {
  await press(page, 'Log', 'tab');
  await press(page, 'Red flags', 'tab');
}

async function openReadOnlyLog(page) {
  await press(page, 'J');
  await press(page, 'Archive');
  await press(page, 'J');
  await press(page, 'Show on Home');
  await press(page, 'Log', 'tab');
}

export const states: ScreenState[] = [
  {
    name: 'urge-new',
    url: '/urges/new?scenario=free',
    prepare: (page) => fillUrge(page),
    expectedText: '7 · Strong',
  },
  {
    name: 'urge-errors',
    url: '/urges/new?scenario=free',
    prepare: (page) => press(page, 'Save urge'),
    expectedText: 'Choose what set it off.',
  },
  {
    name: 'urge-time-and-notes',
    url: '/urges/new?scenario=free',
    async prepare(page) {
      await fillUrge(page);
      await press(page, 'Time and notes');
    },
    expectedText: 'More about what you did',
  },
  {
    name: 'urge-reset-offer',
    url: '/urges/new?scenario=free',
    async prepare(page) {
      await fillUrge(page);
      await press(page, 'I contacted them', 'switch');
      await press(page, 'Save urge');
    },
    expectedText: 'Reset your counter?',
  },
  { name: 'urge-edit', url: '/urges/j-urge-2?scenario=free', expectedText: 'Edit urge' },
  {
    name: 'urge-read-only',
    url: '/contacts?scenario=free',
    async prepare(page) {
      await openReadOnlyLog(page);
      await page
        .getByRole('button', { name: /Our song in the car/ })
        .first()
        .click();
    },
    expectedText: 'What set it off?',
  },
  { name: 'red-flag-new', url: '/red-flags/new?scenario=free', expectedText: 'What happened?' },
  {
    name: 'red-flag-errors',
    url: '/red-flags/new?scenario=free',
    prepare: (page) => press(page, 'Save red flag'),
    expectedText: 'Describe what happened.',
  },
  {
    name: 'red-flag-long-text',
    url: '/red-flags/new?scenario=free',
    prepare: fillLongRedFlag,
    expectedText: '2,000 / 2,000',
  },
  {
    name: 'red-flag-edit',
    url: '/red-flags/j-redFlag-1?scenario=free',
    prepare: (page) => getControl(page, 'Delete red flag').scrollIntoViewIfNeeded(),
    expectedText: 'Edit red flag',
  },
  {
    name: 'red-flag-read-only',
    url: '/contacts?scenario=free',
    async prepare(page) {
      await openReadOnlyLog(page);
      await press(page, 'Red flags', 'tab');
      await press(page, 'Gaslighting');
    },
    expectedText: /^Logged/,
  },
  {
    name: 'log-urges-empty',
    url: '/?scenario=fresh',
    async prepare(page) {
      await addContact(page);
      await press(page, 'Log', 'tab');
    },
    expectedText: 'No urges logged',
  },
  {
    name: 'log-urges-5',
    url: '/log?scenario=large&records=7',
    expectedText: 'You rode out 5 urges',
  },
  { name: 'log-urges-60-days', url: '/log?scenario=premium', expectedText: 'of 70 urges' },
  {
    name: 'log-urges-long-text',
    url: '/log?scenario=free',
    async prepare(page) {
      await press(page, 'Log urge');
      await fillUrge(page, 'Their message', '10', 'Told a friend');
      await press(page, 'Time and notes');
      await fillField(page, 'More about what set it off', LONG_NOTE);
      await fillField(page, 'More about what you did', LONG_NOTE);
      await press(page, 'Save urge');
    },
    expectedText: 'of 33 urges',
  },
  {
    name: 'log-urge-deleted',
    url: '/log?scenario=free',
    async prepare(page) {
      await getControl(page, 'Loneliness').first().click();
      await press(page, 'Delete urge');
    },
    expectedText: 'Urge deleted',
  },
  {
    name: 'log-read-only',
    url: '/contacts?scenario=free',
    prepare: openReadOnlyLog,
    expectedText: 'of 32 urges',
  },
  {
    name: 'log-red-flags-empty',
    url: '/?scenario=fresh',
    async prepare(page) {
      await addContact(page);
      await openRedFlags(page);
    },
    expectedText: 'No red flags logged',
  },
  {
    name: 'log-red-flags',
    url: '/?scenario=free',
    prepare: openRedFlags,
    expectedText: 'Came to my work',
  },
  {
    name: 'log-red-flags-filtered',
    url: '/?scenario=free',
    async prepare(page) {
      await openRedFlags(page);
      await page.getByRole('searchbox').fill('messages');
      await press(page, 'Gaslighting', 'checkbox');
    },
    expectedText: '1 of 6 red flags',
  },
  {
    name: 'log-red-flags-no-matches',
    url: '/?scenario=free',
    async prepare(page) {
      await openRedFlags(page);
      await page.getByRole('searchbox').fill('birthday');
    },
    expectedText: 'No matches',
  },
  {
    name: 'log-red-flags-long-text',
    url: '/?scenario=free',
    async prepare(page) {
      await openRedFlags(page);
      await press(page, 'Log red flag');
      await fillLongRedFlag(page);
      await press(page, 'Save red flag');
    },
    expectedText: 'Red flag saved',
  },
  { name: 'why-i-left', url: '/why-i-left?scenario=free', expectedText: 'In your words' },
  {
    name: 'why-i-left-empty',
    url: '/?scenario=fresh',
    async prepare(page) {
      await addContact(page);
      await press(page, 'Why I left');
    },
    expectedText: 'Save reason',
  },
  {
    name: 'why-i-left-long-text',
    url: '/?scenario=fresh',
    async prepare(page) {
      await addContact(page);
      await press(page, 'Log red flag');
      await fillLongRedFlag(page);
      await press(page, 'Save red flag');
      await press(page, 'Why I left');
      await fillField(page, 'Why are you stepping away?', LONG_NOTE);
      await press(page, 'Save reason');
    },
    expectedText: 'In your words',
  },
];
