import { expect } from '@playwright/test';

import { fillField, getControl, getVisibleText, openApp, press, test } from './support';

async function getOuterRingRadius(page) {
  return Number(await page.getByRole('timer').locator('circle').nth(1).getAttribute('r'));
}

test('the rings grow during an inhale', async ({ page }) => {
  await openApp(page, '/breathing?scenario=free');
  await getControl(page, 'Breathe in', 'timer').waitFor();
  const startRadius = await getOuterRingRadius(page);
  await expect.poll(() => getOuterRingRadius(page)).toBeGreaterThan(startRadius + 20);
});

test('the rings stop while the exercise is paused', async ({ page }) => {
  await openApp(page, '/breathing?scenario=free');
  await press(page, 'Pause');
  await page.clock.runFor(200);
  const pausedRadius = await getOuterRingRadius(page);
  await page.clock.runFor(3000);
  expect(await getOuterRingRadius(page)).toBe(pausedRadius);
});

test('a tone plays to its end', async ({ page }) => {
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      this.addEventListener('ended', () => (window.endedToneSeconds = this.duration));
      return play.call(this);
    };
  });
  await openApp(page, '/breathing?scenario=free');
  await press(page, 'Tones', 'switch');
  await expect.poll(() => page.evaluate(() => window.endedToneSeconds)).toBeGreaterThan(0.3);
});

test('a journal draft survives a reload', async ({ page }) => {
  await openApp(page, '/journal/new?scenario=free');
  await fillField(page, 'Your entry', 'Half a thought');
  await page.clock.runFor(1000);
  await page.goto('/journal');
  await press(page, 'Draft');
  await expect(page.getByRole('textbox', { name: 'Your entry' })).toHaveValue('Half a thought');
});

test('a journal of 5,000 entries renders only those near the screen', async ({ page }) => {
  await openApp(page, '/journal?scenario=large&records=50000');
  await getVisibleText(page, 'Slept through').first().waitFor({ timeout: 60_000 });
  expect(await page.getByRole('button').count()).toBeLessThan(100);
});
