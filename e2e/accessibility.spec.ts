import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { loadScreenStates } from './loadScreenStates';
import { openScreenState } from './screenState';
import { test } from './support';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const state of loadScreenStates()) {
  test(`${state.name} has no axe violation in either theme`, async ({ page }) => {
    await openScreenState(page, state);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 150)));
      const { violations } = await new AxeBuilder({ page }).analyze();
      const summaries = violations.flatMap(({ id, nodes }) =>
        nodes.map((node) => `${colorScheme} ${id}: ${node.html.slice(0, 200)}`),
      );
      expect(summaries).toEqual([]);
    }
  });
}
