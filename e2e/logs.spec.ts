import { expect } from '@playwright/test';

import { fillField, getControl, getVisibleText, openApp, press, test } from './support';

/** The status bar and home indicator of a 390x844 phone, which the browser lacks. */
const SAFE_AREA_HEIGHT = 81;

test('acceptance 3: an urge with contact resets the counter and keeps the milestones', async ({
  page,
}) => {
  await openApp(page, '/?scenario=fresh');
  await press(page, 'Start');
  await fillField(page, 'Nickname', 'J');
  await press(page, 'Ex', 'radio');
  await press(page, 'Pick a date', 'radio');
  await page.getByLabel('Date and time').fill('2027-01-01T12:00');
  await press(page, 'Start counting');
  await expect(page.getByRole('timer')).toHaveAccessibleName(/^10 days/);

  await press(page, 'Log urge');
  await press(page, 'Memory', 'radio');
  await press(page, '9', 'radio');
  await press(page, 'I contacted them', 'switch');
  await press(page, 'Save urge');
  await press(page, 'Reset counter');
  await expect(getVisibleText(page, 'The days you’ve done still count')).toBeVisible();
  await press(page, 'Reset counter');
  await press(page, 'Done');

  await page.reload();
  await expect(page.getByRole('timer')).toHaveAccessibleName(/^0 days/);
  await press(page, 'Progress', 'tab');
  await expect(getVisibleText(page, 'Earned 1, 3 and 7 days')).toBeVisible();
});

test('the urge form fits a 390x844 phone without scrolling', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 - SAFE_AREA_HEIGHT });
  await openApp(page, '/urges/new?scenario=free');
  for (const name of ['Why I left', 'Time and notes', 'Save urge']) {
    await expect(getControl(page, name)).toBeInViewport({ ratio: 1 });
  }
});

test('expanding Time and notes scrolls its fields into view', async ({ page }) => {
  await openApp(page, '/urges/new?scenario=free');
  await press(page, 'Time and notes');
  await expect(page.getByRole('textbox', { name: 'More about what you did' })).toBeInViewport();
});

test('a 2,000-character red flag stays editable in the space above a small phone’s keyboard', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, '/?scenario=free');
  await press(page, 'Log red flag');
  await press(page, 'Gaslighting', 'radio');
  await press(page, '5', 'radio');
  await fillField(page, 'What happened?', 'word '.repeat(400));
  // The browser shows no keyboard, so the window shrinks by the height of one.
  await page.setViewportSize({ width: 320, height: 308 });
  await expect(page.getByRole('textbox', { name: 'What happened?' })).toBeInViewport({ ratio: 1 });
  await press(page, 'Save red flag');
  await expect(getVisibleText(page, 'Your reason and 7 red flags')).toBeVisible();
});
