import { expect } from '@playwright/test';

import { getVisibleText, openApp, press, test } from './support';

test('acceptance 7: the charts appear once a fifth urge is logged', async ({ page }) => {
  await openApp(page, '/?scenario=premium');
  await press(page, 'No contact with J');
  await press(page, 'M', 'radio');
  await press(page, 'Progress', 'tab');
  await press(page, 'Insights', 'tab');
  await expect(getVisibleText(page, 'Not enough data yet')).toBeVisible();

  await press(page, 'Log urge');
  await press(page, 'Memory', 'radio');
  await press(page, '5', 'radio');
  await press(page, 'Save urge');
  await expect(page.getByRole('img', { name: /^(Urges by|7-day average|Actions)/ })).toHaveCount(5);
});

test('a tap on the hour chart shows the value of the nearest hour', async ({ page }) => {
  await openApp(page, '/progress?view=insights&scenario=premium');
  await page.getByRole('img', { name: /^Urges by hour/ }).click({ position: { x: 2, y: 20 } });
  await expect(getVisibleText(page, '12 AM: 4 of your 70 urges')).toBeVisible();
});
