import { expect } from '@playwright/test';

import { fillField, openApp, press, test } from './support';

test('acceptance 8: the banner of a Monday night window is active on Tuesday from 01:00 until 07:00', async ({
  page,
}) => {
  const banner = page.getByRole('button', { name: /^Focus window, Until 7\sAM/ });
  await openApp(page, '/?scenario=premium');
  await press(page, 'Toolkit', 'tab');
  await press(page, 'Focus windows');
  await press(page, 'Add focus window');
  await fillField(page, 'Name', 'Nights');
  await press(page, 'Monday', 'checkbox');
  await press(page, 'Save focus window');
  await expect(
    page.getByRole('button', { name: /^Nights, Mon 10\sPM to Tue 7\sAM/ }),
  ).toBeVisible();
  await press(page, 'Back');
  await expect(banner).toBeHidden();

  await page.clock.pauseAt('2027-01-12T01:00:00-05:00');
  await expect(banner).toBeVisible();
  await page.clock.pauseAt('2027-01-12T07:00:00-05:00');
  await expect(banner).toBeHidden();
});
