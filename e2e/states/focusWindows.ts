import type { ScreenState } from '../screenState';
import { fillField, press } from '../support';

/** Inside the premium scenario's window, which starts on Fridays and Saturdays at 22:00. */
const FRIDAY_NIGHT = new Date('2027-01-15T23:00:00-05:00');

async function addDailyWindow(page, name: string, startTime: string) {
  await press(page, 'Add focus window');
  await fillField(page, 'Name', name);
  await press(page, 'All days', 'checkbox');
  await press(page, 'Starts');
  await page.getByLabel('Start time').fill(startTime);
  await press(page, 'Save focus window');
}

export const states: ScreenState[] = [
  {
    name: 'focus-empty',
    url: '/focus-windows?scenario=free&premium=1',
    expectedText: 'Plan for the hard hours',
  },
  { name: 'focus-locked', url: '/focus-windows?scenario=free', expectedText: 'See Premium' },
  {
    name: 'focus-list',
    url: '/focus-windows?scenario=premium',
    now: FRIDAY_NIGHT,
    async prepare(page) {
      await addDailyWindow(page, 'Before the alarm, when I reach for phone', '05:30');
    },
    expectedText: 'Every day, 5:30',
  },
  {
    name: 'focus-denied',
    url: '/focus-windows?scenario=premium&reminders=denied',
    expectedText: 'Reminders are off',
  },
  {
    name: 'focus-error',
    url: '/focus-windows?scenario=premium&reminders=error',
    expectedText: 'Reminders couldn’t be updated',
  },
  {
    name: 'focus-over-limit',
    url: '/focus-windows?scenario=premium',
    async prepare(page) {
      for (let index = 0; index < 9; index += 1) {
        await addDailyWindow(page, `Morning ${index + 1}`, `06:0${index}`);
      }
    },
    expectedText: 'Some reminders aren’t set',
  },
  {
    name: 'focus-new-from-peak',
    url: '/progress?view=insights&scenario=premium',
    prepare: (page) => page.getByRole('button', { name: /^Set a focus window/ }).click(),
    expectedText: 'to midnight',
  },
  {
    name: 'focus-errors',
    url: '/focus-windows/new?scenario=premium',
    async prepare(page) {
      await press(page, 'Ends');
      await page.getByLabel('End time').fill('22:00');
      await press(page, 'Save focus window');
    },
    expectedText: 'Choose at least one day.',
  },
  {
    name: 'focus-edit',
    url: '/focus-windows/late-evenings?scenario=premium',
    expectedText: 'Edit focus window',
  },
  { name: 'focus-banner', url: '/?scenario=premium', now: FRIDAY_NIGHT, expectedText: 'Until 7' },
  {
    name: 'focus-banner-log',
    url: '/log?scenario=premium',
    now: FRIDAY_NIGHT,
    expectedText: 'Until 7',
  },
  {
    name: 'focus-banner-insights',
    url: '/progress?view=insights&scenario=premium',
    now: FRIDAY_NIGHT,
    expectedText: 'Urges peak around',
  },
];
