import type { ScreenState } from '../screenState';
import { getVisibleText, press } from '../support';

const INSIGHTS_URL = '/progress?view=insights&scenario=premium';

async function selectContactWithFourUrges(page) {
  await press(page, 'No contact with J');
  await press(page, 'M', 'radio');
}

async function skipTwoWeeks(page) {
  await getVisibleText(page, /^Urges peak around/).waitFor();
  await page.clock.fastForward(14 * 24 * 60 * 60 * 1000);
}

function scrollToText(page, text: RegExp) {
  return getVisibleText(page, text).evaluate((element) => {
    element.style.scrollMarginTop = '56px';
    element.scrollIntoView();
  });
}

export const states: ScreenState[] = [
  { name: 'insights', url: INSIGHTS_URL, expectedText: 'Urges peak around 10 PM' },
  {
    name: 'insights-trend',
    url: INSIGHTS_URL,
    prepare: (page) => scrollToText(page, /^Strength eased/),
    expectedText: '7-day average',
  },
  {
    name: 'insights-rankings',
    url: INSIGHTS_URL,
    prepare: (page) => scrollToText(page, /^Top trigger/),
    expectedText: 'What worked most',
  },
  {
    name: 'insights-week',
    url: INSIGHTS_URL,
    prepare: (page) => press(page, '7 days', 'radio'),
    expectedText: /of your \d urges/,
  },
  {
    name: 'insights-five-urges',
    url: '/progress?view=insights&scenario=large&records=7',
    expectedText: 'of your 5 urges',
  },
  {
    name: 'insights-years',
    url: '/progress?view=insights&scenario=large&records=5000',
    expectedText: 'of your 3500 urges',
  },
  {
    name: 'insights-not-enough-data',
    url: INSIGHTS_URL,
    prepare: selectContactWithFourUrges,
    expectedText: 'After 1 more urge',
  },
  {
    name: 'insights-quiet-range',
    url: INSIGHTS_URL,
    async prepare(page) {
      await skipTwoWeeks(page);
      await press(page, '7 days', 'radio');
    },
    expectedText: 'You logged 0 urges',
  },
  {
    name: 'insights-gap',
    url: INSIGHTS_URL,
    async prepare(page) {
      await skipTwoWeeks(page);
      await press(page, 'Home', 'tab');
      await press(page, 'Log urge');
      await press(page, 'Memory', 'radio');
      await press(page, '9', 'radio');
      await press(page, 'Save urge');
      await press(page, 'Progress', 'tab');
      await press(page, '30 days', 'radio');
      await scrollToText(page, /^Strength rose/);
    },
    expectedText: 'The line pauses',
  },
  {
    name: 'insights-locked',
    url: '/progress?view=insights&scenario=free',
    expectedText: 'Urge insights',
  },
];
