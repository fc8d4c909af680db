import { expect, type Page } from '@playwright/test';

import { openApp } from './support';

/** One state of one screen. Each is photographed and audited. */
export interface ScreenState {
  name: string;
  url: string;
  now?: Date;
  /** Steps that lead from `url` to the state. */
  prepare?: (page: Page) => Promise<unknown>;
  /** Text that is visible once the state is reached. Omitted for a state without text. */
  expectedText?: string | RegExp;
}

export async function openScreenState(page: Page, state: ScreenState) {
  await openApp(page, state.url, state.now);
  await state.prepare?.(page);
  if (!state.expectedText) return;
  await expect(page.getByText(state.expectedText).filter({ visible: true }).first()).toBeVisible();
}
