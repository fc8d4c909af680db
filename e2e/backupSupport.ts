import { expect, type Page } from '@playwright/test';
import fs from 'node:fs/promises';

import { press, setPageVisibility } from './support';

/** Presses an export button and returns the downloaded file. */
export async function downloadExport(page: Page, buttonName: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, buttonName)]);
  return { name: download.suggestedFilename(), buffer: await fs.readFile(await download.path()) };
}

export async function chooseFile(page: Page, file: { name: string; buffer: Buffer }) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(page, 'Choose a file'),
  ]);
  await chooser.setFiles({ ...file, mimeType: 'application/octet-stream' });
}

function countSnapshots(page: Page) {
  return page.evaluate(
    () =>
      new Promise((resolve) => {
        const openRequest = indexedDB.open('leeward-files');
        openRequest.onsuccess = () => {
          const request = openRequest.result.transaction('files').objectStore('files').count();
          request.onsuccess = () => resolve(request.result);
        };
      }),
  );
}

/** Backgrounds the app until it has written a snapshot, runs `causeFault` in the page and relaunches. */
export async function relaunchAfterFault(page: Page, causeFault: () => void, url = '/') {
  await page.getByRole('heading').first().waitFor();
  await setPageVisibility(page, 'hidden');
  await expect.poll(() => countSnapshots(page)).toBe(1);
  await page.evaluate(causeFault);
  await page.goto(url);
}
