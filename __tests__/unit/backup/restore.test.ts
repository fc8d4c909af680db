import { parseBackup } from '@/lib/backup/parseBackup';
import { ignoreProgress } from '@/lib/batches';
import { previewRestore, restoreBackup } from '@/store/backup/restoreBackup';
import { deleteAllData } from '@/store/deleteAllData';

import {
  buildFullData,
  damageValue,
  exportText,
  getRecords,
  injectWriteFailure,
  launchWithData,
  restoreFile,
} from '../../support/backupSupport';
import {
  buildContact,
  buildFocusWindow,
  buildUrge,
  getTimestampDaysAgo,
  NOW,
} from '../../support/builders';
import { createTestServices, launchStores } from '../../support/testServices';

beforeEach(() => jest.useFakeTimers({ now: NOW }));

async function buildExport(data = buildFullData()) {
  const stores = await launchWithData(data);
  return { stores, text: await exportText(stores), records: getRecords(stores) };
}

async function restoreOnNewPhone(text, data = {}) {
  const stores = await launchWithData(data);
  await restoreFile(stores, text);
  return launchStores(stores.services);
}

test('export, delete all and restoring twice gives the same records with no duplicates', async () => {
  const { stores, text, records } = await buildExport();
  await deleteAllData(stores);
  await restoreFile(stores, text);
  await restoreFile(stores, text);
  expect(getRecords(await launchStores(stores.services))).toEqual(records);
});

test('a restore that fails at any write completes when it is run again', async () => {
  const urges = Array.from({ length: 250 }, () => buildUrge());
  const { text, records } = await buildExport({ ...buildFullData(), urges });
  const probe = await launchWithData();
  const counter = injectWriteFailure(probe.services, -1);
  await restoreFile(probe, text);
  expect(counter.writeCount).toBeGreaterThan(5);

  for (let failingIndex = 0; failingIndex < counter.writeCount; failingIndex += 1) {
    const stores = await launchWithData();
    injectWriteFailure(stores.services, failingIndex);
    await expect(restoreFile(stores, text)).rejects.toMatchObject({ code: 'writeFailed' });
    await restoreFile(await launchStores(stores.services), text);
    expect(getRecords(await launchStores(stores.services))).toEqual(records);
  }
});

test('progress rises to 1 in several steps', async () => {
  const urges = Array.from({ length: 1995 }, () => buildUrge());
  const { text } = await buildExport({ ...buildFullData(), urges });
  const reportProgress = jest.fn(ignoreProgress);
  const backup = await parseBackup(text, NOW, ignoreProgress);
  await restoreBackup(await launchWithData(), backup, reportProgress);
  const percentages = reportProgress.mock.calls.map(([progress]) => Math.round(progress * 100));
  expect([...new Set(percentages)]).toEqual([0, 25, 50, 75, 100]);
});

describe('merging', () => {
  test('keeps the phone’s version of an edited record', async () => {
    const { stores, text, records } = await buildExport();
    await stores.redFlags.save({ ...records.redFlags[0], description: 'Edited' });
    await restoreFile(stores, text);
    expect(getRecords(stores).redFlags).toMatchObject([{ description: 'Edited' }]);
  });

  test('does not apply a reset that was undone after the export', async () => {
    const { stores, text } = await buildExport();
    await stores.contacts.undoReset('j', 'relapse-1');
    await restoreFile(stores, text);
    expect(getRecords(stores).contacts).toMatchObject([
      { startAt: getTimestampDaysAgo(20), relapses: [] },
    ]);
  });

  test('keeps a reset that was made after the export', async () => {
    const { stores, text } = await buildExport();
    await stores.contacts.resetCounter('j', 'relapse-2', { occurredAt: getTimestampDaysAgo(2) });
    const expectedContacts = getRecords(stores).contacts;
    await restoreFile(stores, text);
    expect(getRecords(stores).contacts).toEqual(expectedContacts);
  });

  test('merges guide progress by platform', async () => {
    const buildDataWithProgress = (status, platformIds) => {
      const guideProgress = platformIds.map((platformId) => ({
        contactId: 'j',
        platformId,
        status,
        updatedAt: getTimestampDaysAgo(1),
      }));
      return { ...buildFullData(), contacts: [buildContact({ guideProgress })] };
    };
    const { text } = await buildExport(buildDataWithProgress('done', ['phone', 'email']));
    const stores = await restoreOnNewPhone(text, buildDataWithProgress('na', ['phone']));
    expect(getRecords(stores).contacts[0].guideProgress).toMatchObject([
      { platformId: 'phone', status: 'na' },
      { platformId: 'email', status: 'done' },
    ]);
  });

  test('replaces a placeholder with the real contact', async () => {
    const { text, records } = await buildExport();
    const services = await createTestServices(buildFullData());
    damageValue(services, 'contact:j');
    const stores = await restoreOnNewPhone(await exportText(await launchStores(services)));
    await restoreFile(stores, text);
    expect(getRecords(stores).contacts).toEqual(records.contacts);
  });
});

describe('settings', () => {
  test('the entitlement and the lock never come from a file', async () => {
    const { text } = await buildExport(buildFullData({ lockEnabled: true }));
    expect((await restoreOnNewPhone(text)).settings.getState()).toMatchObject({
      onboarded: true,
      entitlementPremium: false,
      lockEnabled: false,
    });
  });

  test('notification ids never come from a file', async () => {
    const focusWindows = [buildFocusWindow({ notificationIds: ['other-phone'] })];
    const { text } = await buildExport({ ...buildFullData(), focusWindows });
    expect(getRecords(await restoreOnNewPhone(text)).focusWindows[0].notificationIds).toEqual([]);
  });

  test.each([
    ['a new phone takes the file’s theme', {}, 'dark'],
    ['a phone in use keeps its theme', { settings: { onboarded: true, theme: 'light' } }, 'light'],
  ])('%s', async (_name, data, expectedTheme) => {
    const { text } = await buildExport(buildFullData({ theme: 'dark' }));
    expect((await restoreOnNewPhone(text, data)).settings.getState().theme).toBe(expectedTheme);
  });
});

describe('the preview', () => {
  test('counts the records that the phone already has', async () => {
    const { stores, text, records } = await buildExport();
    await stores.urges.remove(records.urges[0]);
    const preview = await previewRestore(stores, await parseBackup(text, NOW, ignoreProgress));
    expect(preview.listCounts).toContainEqual({
      listName: 'urges',
      totalCount: 2,
      existingCount: 1,
    });
  });

  test('counts the resets that will be left out', async () => {
    const { stores, text } = await buildExport();
    await stores.contacts.undoReset('j', 'relapse-1');
    const preview = await previewRestore(stores, await parseBackup(text, NOW, ignoreProgress));
    expect(preview.skippedRelapseCount).toBe(1);
  });
});
