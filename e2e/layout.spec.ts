import { expect } from '@playwright/test';

import { findClippedText, findSmallTargets } from './layoutAudit';
import { loadScreenStates } from './loadScreenStates';
import { openScreenState } from './screenState';
import { fillField, getControl, getVisibleText, openApp, press, test } from './support';

test.use({ contextOptions: { reducedMotion: 'reduce' }, viewport: { width: 320, height: 568 } });

for (const state of loadScreenStates()) {
  test(`${state.name} fits a 320 pt phone`, async ({ page }) => {
    await openScreenState(page, state);
    expect({
      clippedText: await findClippedText(page),
      smallTargets: await findSmallTargets(page),
    }).toEqual({ clippedText: [], smallTargets: [] });
  });
}

test.describe('at 200% text, with a 40-character nickname and 1,000 days', () => {
  /** Unlike a phone, this also doubles the text whose scaling the app caps. Icons keep their size. */
  function doubleTextSize(page) {
    return page.locator('[dir=auto]:not([aria-hidden=true])').evaluateAll((elements) => {
      for (const element of elements) element.style.zoom = '2';
    });
  }

  test.beforeEach(async ({ page }) => {
    await openApp(page, '/first-contact?scenario=fresh');
    await fillField(page, 'Nickname', 'W'.repeat(40));
    await press(page, 'Ex', 'radio');
    await press(page, 'Pick a date', 'radio');
    await page.getByLabel('Date and time').fill('2024-04-16T09:00');
    await press(page, 'Start counting');
    await expect(page.getByRole('timer')).toHaveAccessibleName(/^1000 days/);
  });

  test('Safety opens from Home', async ({ page }) => {
    await doubleTextSize(page);
    await press(page, 'Safety');
    await expect(getVisibleText(page, 'In danger right now?')).toBeVisible();
  });

  test('all ten strengths and Save are reachable', async ({ page }) => {
    await press(page, 'Log urge');
    await press(page, 'Memory', 'radio');
    await doubleTextSize(page);
    for (let strength = 1; strength <= 10; strength++) {
      await press(page, String(strength), 'radio');
      await expect(getControl(page, String(strength), 'radio')).toBeChecked();
    }
    await press(page, 'Save urge');
    await expect(getVisibleText(page, 'Urge saved')).toBeVisible();
  });
});
