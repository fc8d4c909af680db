import { expect } from '@playwright/test';

import { fillField, getVisibleText, openApp, press, test } from './support';
import content from '../assets/content/scripts.json';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

async function copyScript(page, title: string) {
  await press(page, title);
  await press(page, 'Copy');
  await expect(getVisibleText(page, 'Copied. Nothing was sent.')).toBeVisible();
}

function readClipboard(page) {
  return page.evaluate(() => navigator.clipboard.readText());
}

for (const label of ['Decline', 'Assert', 'Pause', 'End']) {
  test(`acceptance 6: ${label} has 3 scripts that copy and the rest are locked`, async ({
    page,
  }) => {
    const scripts = content.scripts.filter(({ category }) => category === label.toLowerCase());
    await openApp(page, '/scripts?scenario=free');
    await press(page, label, 'tab');
    await expect(page.getByRole('button', { name: /, For .*, Premium$/ })).toHaveCount(
      scripts.length - 3,
    );
    for (const { title, body } of scripts.filter(({ premium }) => !premium)) {
      await copyScript(page, title);
      await expect.poll(() => readClipboard(page)).toBe(body);
      await press(page, 'Back');
    }
  });
}

test('an own script reaches the clipboard with its markup and line breaks intact', async ({
  page,
}) => {
  const body = '<b>No</b> *means* "no".\n妈妈 💔';
  await openApp(page, '/scripts?scenario=premium');
  await press(page, 'Write your own');
  await fillField(page, 'Title', 'Mine');
  await fillField(page, 'Script', body);
  await press(page, 'Save script');
  await copyScript(page, 'Mine');
  expect(await readClipboard(page)).toBe(body);
});
