import fs from 'node:fs';
import path from 'node:path';

import { getRecords, launchWithData, restoreFile } from '../../support/backupSupport';
import { createTestServices, launchStores } from '../../support/testServices';

// Every later release must open these fixtures. Never edit them; a new version adds its own.
function readFixture(name) {
  return fs.readFileSync(path.join(__dirname, '../../fixtures', name), 'utf8');
}

const storedValues = JSON.parse(readFixture('storage-v1.json'));

/** Both fixtures describe these records. */
const expectedRecords = {
  contacts: [storedValues['contact:j'].data, storedValues['contact:m:alt'].data],
  urges: [...storedValues['urges:0'].data, ...storedValues['urges:2'].data],
  redFlags: storedValues['redFlags:0'].data,
  journal: storedValues['journalEntries:0'].data,
  scripts: storedValues['scripts:0'].data,
  focusWindows: storedValues['focusWindows:0'].data,
};

async function launchStorageVersion1() {
  const services = await createTestServices();
  for (const [key, value] of Object.entries(storedValues))
    services.storage.values.set(key, JSON.stringify(value));
  return launchStores(services);
}

test('storage version 1 opens with every record', async () => {
  expect(getRecords(await launchStorageVersion1())).toMatchObject(expectedRecords);
});

test('storage version 1 opens with every setting', async () => {
  const { settings } = await launchStorageVersion1();
  expect(settings.getState()).toMatchObject(storedValues.settings.data);
});

test('storage version 1 opens with its journal draft', async () => {
  const { drafts } = (await launchStorageVersion1()).journal;
  await drafts.load();
  expect(drafts.find('entry-3')).toEqual(storedValues['journalDraft:entry-3'].data);
});

test('export version 1 restores every record', async () => {
  const stores = await launchWithData();
  await restoreFile(stores, readFixture('export-v1.json'));
  expect(getRecords(stores)).toMatchObject(expectedRecords);
});
