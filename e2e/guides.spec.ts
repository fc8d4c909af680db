import { expect } from '@playwright/test';

import { getControl, getVisibleText, openApp, press, test } from './support';

test('acceptance 4: marking Instagram done adds 1 to the summary and survives a reload', async ({
  page,
}) => {
  await openApp(page, '/guides?scenario=premium');
  await press(page, 'No contact with J');
  await press(page, 'M', 'radio');
  await expect(getVisibleText(page, /^0 of \d+ done$/)).toBeVisible();
  await press(page, 'Instagram');
  await press(page, 'Mark done');
  await expect(getVisibleText(page, /^1 of \d+ done$/)).toBeVisible();

  await page.reload();
  await expect(getVisibleText(page, /^1 of \d+ done$/)).toBeVisible();
  await expect(getControl(page, 'Instagram done', 'checkbox')).toBeChecked();
});

test('the guide search keeps its focus while the cards above it disappear', async ({ page }) => {
  await openApp(page, '/guides?scenario=free');
  await page.getByRole('searchbox').click();
  await page.keyboard.type('venmo');
  await expect(page.getByRole('searchbox')).toHaveValue('venmo');
  await expect(page.getByRole('checkbox')).toHaveAccessibleName('Venmo done');
});
