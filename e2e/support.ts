import { test as baseTest, expect, type Page } from '@playwright/test';

/** A Monday evening in the configured time zone. */
export const NOW = new Date('2027-01-11T21:45:00-05:00');

/** Fails any test during which the page logs an error or a warning, or calls another origin. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const problems = [];
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) problems.push(message.text());
    });
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('request', (request) => {
      const { protocol, origin } = new URL(request.url());
      if (protocol !== 'data:' && origin !== baseURL) problems.push(`request to ${request.url()}`);
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

/** Opens `url` with the page's clock running from `now`. */
export async function openApp(page: Page, url: string, now = NOW) {
  await page.clock.install({ time: now });
  await page.goto(url);
}

/** Matches the accessible name exactly, or up to the comma that precedes a row's subtitle. */
export function getControl(
  page: Page,
  name: string,
  role: Parameters<Page['getByRole']>[0] = 'button',
) {
  const escapedName = name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return page.getByRole(role, { name: new RegExp(`^${escapedName}(,|$)`) });
}

export async function press(page: Page, name: string, role?: Parameters<Page['getByRole']>[0]) {
  const control = getControl(page, name, role);
  // A closing sheet stays in the page during its animation, and can hold a control of the same name.
  await expect(control).toHaveCount(1);
  await control.click();
}

export async function fillField(page: Page, name: string, text: string) {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

/** Makes React Native's AppState report `background` or `active`. */
export async function setPageVisibility(page: Page, visibilityState: 'hidden' | 'visible') {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}
