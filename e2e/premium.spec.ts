import { expect } from '@playwright/test';

import {
  fillField,
  getControl,
  getVisibleText,
  openApp,
  press,
  setPageVisibility,
  test,
} from './support';

const LONG_PRESS = { delay: 900 };

test('acceptance 2: a second contact on the free tier opens the Paywall', async ({ page }) => {
  await openApp(page, '/?scenario=free');
  await press(page, 'No contact with J');
  await press(page, 'Add a contact');
  await expect(page.getByRole('heading', { name: 'Leeward Premium' })).toBeVisible();
  await press(page, 'Close');
  await press(page, 'No contact with J');
  await expect(page.getByRole('radio')).toHaveCount(1);
});

test('acceptance 9: after 2 minutes away the Lock Screen hides all data', async ({ page }) => {
  await openApp(page, '/settings?scenario=premium');
  await press(page, 'App lock', 'switch');
  await expect(getControl(page, 'App lock', 'switch')).toBeChecked();
  await page.goto('/?auth=successOnce');
  await expect(page.getByRole('timer')).toBeVisible();

  await setPageVisibility(page, 'hidden');
  await page.clock.fastForward('02:00');
  await setPageVisibility(page, 'visible');
  await expect(page.getByRole('heading', { name: 'Leeward is locked' })).toBeVisible();
  expect(await page.locator('body').ariaSnapshot()).not.toMatch(/No contact|days/);
});

test('acceptance 10: typing DELETE returns to Welcome, also after a reload', async ({ page }) => {
  await openApp(page, '/settings?scenario=premium');
  await press(page, 'Delete all data');
  await fillField(page, 'Type DELETE to confirm', 'DELETE');
  await press(page, 'Delete everything');
  await expect(getControl(page, 'Start')).toBeVisible();
  await page.reload();
  await expect(getControl(page, 'Start')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual(['settings']);
});

test('acceptance 11: after a lapse the other contact is read-only and keeps its log', async ({
  page,
}) => {
  await openApp(page, '/?scenario=lapsed');
  await press(page, 'M', 'radio');
  await press(page, 'Keep active');
  await press(page, 'No contact with M');
  await press(page, 'J', 'radio');
  await expect(
    getVisibleText(page, 'The free plan keeps one contact active. Everything'),
  ).toBeVisible();
  await expect(getVisibleText(page, 'Your reason and 6 red flags')).toBeVisible();
});

test('a long press on the header hides everything until the scene is held', async ({ page }) => {
  await openApp(page, '/?scenario=free');
  await page.getByRole('heading', { name: 'Home' }).click(LONG_PRESS);
  await expect(page.getByRole('timer')).toHaveCount(0);
  await getControl(page, 'Sunrise over water').click(LONG_PRESS);
  await expect(page.getByRole('timer')).toBeVisible();
});
