import { chooseFile, downloadExport, relaunchAfterFault } from '../backupSupport';
import type { ScreenState } from '../screenState';
import { getControl, press } from '../support';

/** Exports the current scenario, then chooses that file for a restore in `targetScenario`. */
async function chooseExport(page, targetScenario, buttonName = 'Share backup') {
  const file = await downloadExport(page, buttonName);
  await page.goto(`/restore?scenario=${targetScenario}`);
  await chooseFile(page, file);
}

/** Holds a task at its third progress report, by dropping the timer that it yields to. */
function suspendTask(page) {
  return page.evaluate(() => {
    const { setTimeout } = window;
    let yieldCount = 0;
    window.setTimeout = (callback, delayMs) =>
      delayMs === undefined && ++yieldCount > 2 ? 0 : setTimeout(callback, delayMs);
  });
}

const emptyStorage = () => localStorage.clear();

export const states: ScreenState[] = [
  { name: 'export', url: '/export?scenario=premium', expectedText: 'Full backup' },
  { name: 'export-locked', url: '/export?scenario=free', expectedText: 'Data export' },
  {
    name: 'export-progress',
    url: '/export?scenario=large',
    async prepare(page) {
      await getControl(page, 'Share spreadsheet').waitFor();
      await suspendTask(page);
      await press(page, 'Share spreadsheet');
    },
    expectedText: /^\d\d%$/,
  },
  {
    name: 'export-failed',
    url: '/export?scenario=premium',
    async prepare(page) {
      await page.evaluate(() => {
        URL.createObjectURL = () => {
          throw new Error('ENOSPC');
        };
      });
      await press(page, 'Share backup');
    },
    expectedText: 'The file wasn’t shared',
  },
  { name: 'restore', url: '/restore?scenario=fresh', expectedText: 'Bring your record back' },
  {
    name: 'restore-reading',
    url: '/restore?scenario=fresh',
    async prepare(page) {
      await page.evaluate(() => {
        Blob.prototype.arrayBuffer = () => new Promise(() => undefined);
      });
      await chooseFile(page, { name: 'backup.json', buffer: Buffer.from('{}') });
    },
    expectedText: 'Checking your record',
  },
  {
    name: 'restore-wrong-file',
    url: '/export?scenario=premium',
    prepare: (page) => chooseExport(page, 'fresh', 'Share spreadsheet'),
    expectedText: 'This is the spreadsheet',
  },
  {
    name: 'restore-preview',
    url: '/export?scenario=premium',
    prepare: (page) => chooseExport(page, 'fresh'),
    expectedText: 'What it holds',
  },
  {
    name: 'restore-preview-merge',
    url: '/export?scenario=large&records=5000',
    prepare: (page) => chooseExport(page, 'premium'),
    expectedText: '70 already here',
  },
  {
    name: 'restore-progress',
    url: '/export?scenario=large',
    async prepare(page) {
      await chooseExport(page, 'fresh');
      await getControl(page, 'Restore').waitFor();
      await suspendTask(page);
      await press(page, 'Restore');
    },
    expectedText: /^\d\d%$/,
  },
  {
    name: 'restore-interrupted',
    url: '/export?scenario=premium',
    async prepare(page) {
      await chooseExport(page, 'fresh');
      await getControl(page, 'Restore').waitFor();
      await page.evaluate(() => {
        Storage.prototype.setItem = () => {
          throw new Error('ENOSPC');
        };
      });
      await press(page, 'Restore');
    },
    expectedText: 'Restore didn’t finish',
  },
  {
    name: 'restore-done',
    url: '/export?scenario=premium',
    async prepare(page) {
      await chooseExport(page, 'fresh');
      await press(page, 'Restore');
    },
    expectedText: 'Your record is back',
  },
  {
    name: 'recovery',
    url: '/?scenario=free',
    prepare: (page) => relaunchAfterFault(page, emptyStorage),
    expectedText: 'Leeward kept a recovery copy',
  },
  {
    name: 'recovery-fresh-start',
    url: '/?scenario=free',
    async prepare(page) {
      await relaunchAfterFault(page, emptyStorage);
      await press(page, 'Start fresh');
    },
    expectedText: 'Start fresh?',
  },
  {
    name: 'recovery-no-snapshot',
    url: '/?scenario=free',
    async prepare(page) {
      await page.getByRole('timer').waitFor();
      await page.evaluate(() => localStorage.setItem('contact:j', '{'));
      await page.reload();
    },
    expectedText: 'If you exported a backup',
  },
  {
    name: 'home-damaged-with-snapshot',
    url: '/?scenario=free',
    prepare: (page) => relaunchAfterFault(page, () => localStorage.setItem('urges:0', '{')),
    expectedText: 'Use the recovery copy',
  },
];
