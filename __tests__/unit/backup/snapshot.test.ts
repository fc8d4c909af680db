import { createSnapshotWriter } from '@/store/backup/snapshotWriter';
import { acknowledgeDamage } from '@/store/backup/storageDamage';
import { deleteAllData } from '@/store/deleteAllData';
import { deleteContact } from '@/store/deleteContact';

import {
  buildFullData,
  damageValue,
  exportText,
  launchWithData,
} from '../../support/backupSupport';
import { buildContact, buildUrge, NOW } from '../../support/builders';
import { launchStores } from '../../support/testServices';

beforeEach(() => jest.useFakeTimers({ now: NOW }));

async function launchWithSnapshot(data = buildFullData()) {
  const stores = await launchWithData(data);
  const updateSnapshot = createSnapshotWriter(stores);
  await updateSnapshot();
  return { stores, updateSnapshot, services: stores.services, files: stores.services.files };
}

async function isRecoveryPending(services) {
  return (await launchStores(services)).recovery.getState().isPending;
}

describe('writing', () => {
  test('the snapshot is the export file', async () => {
    const { stores, files } = await launchWithSnapshot();
    expect(files.snapshot).toBe(await exportText(stores));
  });

  test('the free tier has a snapshot too', async () => {
    const { files } = await launchWithSnapshot(buildFullData({ entitlementPremium: false }));
    expect(JSON.parse(files.snapshot).urges).toHaveLength(2);
  });

  test('nothing is written without a change', async () => {
    const { updateSnapshot, files } = await launchWithSnapshot();
    jest.spyOn(files, 'writeSnapshot');
    await updateSnapshot();
    expect(files.writeSnapshot).not.toHaveBeenCalled();
  });

  test('a deleted record leaves the snapshot', async () => {
    const { stores, updateSnapshot, files } = await launchWithSnapshot();
    await stores.urges.removeWhere(({ id }) => id === 'urge-a');
    await updateSnapshot();
    expect(JSON.parse(files.snapshot).urges).toMatchObject([{ id: 'urge-b' }]);
  });

  test('a snapshot that the system purged is written again', async () => {
    const { updateSnapshot, files } = await launchWithSnapshot();
    files.snapshot = undefined;
    await updateSnapshot();
    expect(files.snapshot).toBeDefined();
  });

  test('a failed write is retried by the next call', async () => {
    const { stores, updateSnapshot, files } = await launchWithSnapshot();
    await stores.urges.save(buildUrge());
    jest.spyOn(files, 'writeSnapshot').mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(updateSnapshot()).rejects.toThrow('ENOSPC');
    await updateSnapshot();
    expect(JSON.parse(files.snapshot).urges).toHaveLength(3);
  });

  test('nothing is written before onboarding', async () => {
    expect((await launchWithSnapshot({})).files.snapshot).toBeUndefined();
  });

  test.each([
    ['a damaged page', (services) => damageValue(services, 'urges:0')],
    ['a damaged contact', (services) => damageValue(services, 'contact:j')],
    ['damaged settings', (services) => damageValue(services, 'settings')],
    ['lost settings', (services) => services.storage.values.delete('settings')],
    ['empty storage', (services) => services.storage.values.clear()],
  ])('a load with %s does not replace the snapshot', async (_name, causeFault) => {
    const { services, files } = await launchWithSnapshot();
    const expectedSnapshot = files.snapshot;
    causeFault(services);
    await createSnapshotWriter(await launchStores(services))();
    expect(files.snapshot).toBe(expectedSnapshot);
  });

  test('snapshots resume once the user continues without the damaged page', async () => {
    const { services, files } = await launchWithSnapshot();
    damageValue(services, 'urges:0');
    const stores = await launchStores(services);
    await acknowledgeDamage(stores);
    await createSnapshotWriter(stores)();
    expect(JSON.parse(files.snapshot).urges).toEqual([]);
  });
});

describe('Delete all data', () => {
  test('leaves nothing to recover', async () => {
    const { stores, updateSnapshot, services, files } = await launchWithSnapshot();
    await deleteAllData(stores);
    await updateSnapshot();
    expect(files.snapshot).toBeUndefined();
    expect(await isRecoveryPending(services)).toBe(false);
  });

  test('wins over a snapshot write in flight', async () => {
    const stores = await launchWithData(buildFullData());
    const { files } = stores.services;
    const { writeSnapshot } = files;
    files.writeSnapshot = async (text) => {
      await new Promise((resolve) => setTimeout(resolve, 1000));
      await writeSnapshot(text);
    };
    const update = createSnapshotWriter(stores)();
    await jest.advanceTimersByTimeAsync(500);
    await Promise.all([deleteAllData(stores), update, jest.advanceTimersByTimeAsync(500)]);
    expect(files.snapshot).toBeUndefined();
  });
});

describe('detecting a fault', () => {
  test('a normal launch does not read the snapshot', async () => {
    const { services, files } = await launchWithSnapshot();
    jest.spyOn(files, 'readSnapshot');
    await launchStores(services);
    expect(files.readSnapshot).not.toHaveBeenCalled();
  });

  test('storage that holds only a refreshed entitlement counts as lost', async () => {
    const { services } = await launchWithSnapshot();
    services.storage.values.clear();
    await (await launchStores(services)).subscription.refreshEntitlement();
    expect(await isRecoveryPending(services)).toBe(true);
  });

  test('storage that was emptied before a settings write counts as lost', async () => {
    const { stores, services } = await launchWithSnapshot();
    services.storage.values.clear();
    await stores.settings.update({ theme: 'dark' });
    expect(await isRecoveryPending(services)).toBe(true);
  });

  test('deleting the last contact is not a fault', async () => {
    const { stores, updateSnapshot, services } = await launchWithSnapshot();
    await deleteContact(stores, 'j');
    await updateSnapshot();
    expect(await isRecoveryPending(services)).toBe(false);
  });

  test('a first contact whose settings write failed is not a fault', async () => {
    const { services } = await launchWithSnapshot({ contacts: [buildContact()] });
    expect(await isRecoveryPending(services)).toBe(false);
  });

  test.each([
    ['the only contact', [buildContact()], true],
    ['one of two contacts', [buildContact(), buildContact({ id: 'm' })], false],
  ])('damage to %s', async (_name, contacts, expectedIsPending) => {
    const { services } = await launchWithSnapshot({ ...buildFullData(), contacts });
    damageValue(services, 'contact:j');
    expect(await isRecoveryPending(services)).toBe(expectedIsPending);
  });
});
