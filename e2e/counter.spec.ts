import { expect } from '@playwright/test';

import { fillField, getVisibleText, openApp, press, test } from './support';

test('acceptance 1: a contact added offline shows 3 days and two milestones after a reload', async ({
  page,
  context,
}) => {
  await openApp(page, '/?scenario=fresh');
  await press(page, 'Start');
  await context.setOffline(true);
  await fillField(page, 'Nickname', 'J');
  await press(page, 'Ex', 'radio');
  await press(page, '3 days ago', 'radio');
  await press(page, 'Start counting');
  await expect(page.getByRole('timer')).toHaveAccessibleName(/^3 days, 0 hours/);

  await context.setOffline(false);
  await page.reload();
  await expect(page.getByRole('timer')).toHaveAccessibleName(/^3 days, 0 hours/);
  await press(page, 'Progress', 'tab');
  await expect(page.getByRole('group', { name: /earned/ })).toHaveText([/1 day/, /3 days/]);
});

test('a reset can be undone from its confirmation', async ({ page }) => {
  await openApp(page, '/?scenario=free');
  await press(page, 'Broke contact');
  await press(page, 'Reset counter');
  await press(page, 'Undo reset');
  await expect(getVisibleText(page, 'Reset undone')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveAccessibleName(/^23 days/);
});

test('a failed save scrolls the first invalid field into view', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, '/first-contact?scenario=fresh');
  await fillField(page, 'Why are you stepping away?', 'Enough.');
  await expect(page.getByText('Nickname', { exact: true })).not.toBeInViewport();
  await press(page, 'Start counting');
  await expect(page.getByText('Enter a nickname.')).toBeInViewport();
});
