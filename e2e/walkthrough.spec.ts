import { expect } from '@playwright/test';

import { downloadExport } from './backupSupport';
import { fillField, getControl, getVisibleText, openApp, press, test } from './support';

const DAY_MS = 86_400_000;

async function advanceDays(page, dayCount: number) {
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + dayCount * DAY_MS);
  await page.reload();
}

async function walkFirstDay(page) {
  await press(page, 'Not ready yet?');
  await press(page, 'Make a safety plan', 'checkbox');
  await press(page, 'Back');
  await press(page, 'Start');
  await fillField(page, 'Nickname', 'J');
  await press(page, 'Friend', 'radio');
  await press(page, 'Start counting');

  await press(page, 'Log red flag');
  await fillField(page, 'What happened?', 'Read my messages.');
  await press(page, '4', 'radio');
  await press(page, 'Boundary violation', 'radio');
  await press(page, 'Save red flag');

  await press(page, 'Log urge');
  await press(page, 'Memory', 'radio');
  await press(page, 'Why I left');
  await fillField(page, 'Why are you stepping away?', 'I want peace.');
  await press(page, 'Save reason');
  await press(page, 'Breathe for 2 minutes');
  await press(page, 'Close');
  await press(page, 'Back');
  await press(page, '7', 'radio');
  await press(page, 'Save urge');

  await press(page, 'Scripts');
  await press(page, 'Not meeting up');
  await press(page, 'Back');
  await press(page, 'Back');
  await press(page, 'First 90 days');
  await press(page, 'Back');
  await press(page, 'Safety');
  await press(page, 'Back');

  await press(page, 'Guides', 'tab');
  await press(page, 'WhatsApp');
  await press(page, 'Mark done');
  await press(page, 'Log', 'tab');
  await press(page, 'Red flags', 'tab');
  await press(page, 'Toolkit', 'tab');
  await press(page, 'Journal');
  await press(page, 'New entry');
  await fillField(page, 'Your entry', 'Day one.');
  await press(page, 'Save entry');
  await press(page, 'Back');
  await press(page, 'Home', 'tab');
  await expect(getVisibleText(page, 'Your reason and 1 red flag')).toBeVisible();
}

async function walkResetAndDay90(page) {
  await advanceDays(page, 8);
  await press(page, 'Broke contact');
  await press(page, 'Reset counter');
  await press(page, 'Done');
  await advanceDays(page, 90.1);
  await expect(getVisibleText(page, 'You reached 90 days')).toBeVisible();
  await press(page, 'Next milestone: 180 days');
  await expect(getVisibleText(page, 'Earned 1, 3 and 7 days')).toBeVisible();
}

async function walkPremium(page) {
  await press(page, 'Toolkit', 'tab');
  await press(page, 'Grounding');
  await press(page, 'Subscribe for $14.99');
  await expect(getVisibleText(page, '5 things you can see')).toBeVisible();
  await press(page, 'Close');
  await press(page, 'Micro-reflection');
  await fillField(page, 'Your answer', 'Calm.');
  await press(page, 'Save answer');
  await expect(getVisibleText(page, 'Answer saved')).toBeVisible();
  await press(page, 'Close');
  await press(page, 'Focus windows');
  await press(page, 'Add focus window');
  await fillField(page, 'Name', 'Nights');
  await press(page, 'Friday', 'checkbox');
  await press(page, 'Save focus window');
  await press(page, 'Back');
  await press(page, 'Progress', 'tab');
  await press(page, 'Insights', 'tab');

  await press(page, 'Settings');
  await press(page, 'App lock', 'switch');
  await press(page, 'Export');
  await downloadExport(page, 'Share backup');
  await downloadExport(page, 'Share spreadsheet');
  await press(page, 'Back');
  await press(page, 'Privacy in plain words');
}

async function walkLapseAndDeletion(page) {
  await page.goto('/?premium=0');
  await expect(getVisibleText(page, 'The app lock is off')).toBeVisible();
  await press(page, 'Settings');
  await press(page, 'Delete all data');
  await fillField(page, 'Type DELETE to confirm', 'DELETE');
  await press(page, 'Delete everything');
  await expect(getControl(page, 'Start')).toBeVisible();
}

test('a walk through the whole app makes no request to another origin', async ({
  page,
  baseURL,
}) => {
  test.slow();
  const origins = new Set();
  page.context().on('request', (request) => origins.add(new URL(request.url()).origin));

  await openApp(page, '/?scenario=fresh');
  await walkFirstDay(page);
  await walkResetAndDay90(page);
  await walkPremium(page);
  await walkLapseAndDeletion(page);
  expect([...origins]).toEqual([baseURL]);
});
