import { loadScreenStates } from './loadScreenStates';
import { openScreenState } from './screenState';
import { test } from './support';

const VARIANTS = [
  { colorScheme: 'light', viewport: { width: 390, height: 844 } },
  { colorScheme: 'dark', viewport: { width: 390, height: 844 } },
  { colorScheme: 'light', viewport: { width: 320, height: 568 } },
  { colorScheme: 'dark', viewport: { width: 320, height: 568 } },
];

test.use({ contextOptions: { reducedMotion: 'reduce' }, deviceScaleFactor: 2 });

for (const state of loadScreenStates()) {
  test(state.name, async ({ page }) => {
    await openScreenState(page, state);
    for (const { colorScheme, viewport } of VARIANTS) {
      await page.setViewportSize(viewport);
      await page.emulateMedia({ colorScheme });
      await page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 150)));
      await page.screenshot({
        path: `screenshots/${colorScheme}-${viewport.width}/${state.name}.png`,
      });
    }
  });
}
