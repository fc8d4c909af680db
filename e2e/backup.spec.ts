import { expect } from '@playwright/test';

import { chooseFile, downloadExport, relaunchAfterFault } from './backupSupport';
import { fillField, getVisibleText, openApp, press, test } from './support';

function parseRecords({ buffer }) {
  const { exportedAt, settings, ...records } = JSON.parse(buffer.toString());
  return records;
}

test('a downloaded export restores the same records after Delete all data', async ({ page }) => {
  await openApp(page, '/settings?scenario=premium');
  await press(page, 'Export');
  const file = await downloadExport(page, 'Share backup');
  expect(parseRecords(file).urges).toHaveLength(74);

  await press(page, 'Back');
  await press(page, 'Delete all data');
  await fillField(page, 'Type DELETE to confirm', 'DELETE');
  await press(page, 'Delete everything');
  await press(page, 'Restore from a file');
  await chooseFile(page, file);
  await press(page, 'Restore');
  await press(page, 'Done');
  await expect(page.getByRole('timer')).toHaveAccessibleName(/^50 days/);

  await page.goto('/export');
  expect(parseRecords(await downloadExport(page, 'Share backup'))).toEqual(parseRecords(file));
});

test('the downloaded CSV is UTF-8 with a byte-order mark', async ({ page }) => {
  await openApp(page, '/export?scenario=premium');
  const { buffer } = await downloadExport(page, 'Share spreadsheet');
  expect(buffer.toString()).toMatch(/^\uFEFFType,Date,[^]*café/);
});

test('the snapshot restores the counter after storage is emptied', async ({ page }) => {
  await openApp(page, '/?scenario=free');
  await relaunchAfterFault(page, () => localStorage.clear());
  await press(page, 'Use the recovery copy');
  await press(page, 'Restore');
  await press(page, 'Done');
  await expect(page.getByRole('timer')).toHaveAccessibleName(/^23 days/);
});

test('seeding a scenario drops the snapshot', async ({ page }) => {
  await openApp(page, '/?scenario=free');
  await relaunchAfterFault(page, () => localStorage.clear(), '/?scenario=fresh');
  await expect(getVisibleText(page, 'Count the days')).toBeVisible();
});
