import Papa from 'papaparse';

import { deleteAllData } from '@/store/deleteAllData';

import {
  buildFullData,
  damageValue,
  exportText,
  getRecords,
  launchWithData,
  restoreFile,
} from '../../support/backupSupport';
import {
  buildContact,
  buildJournalEntry,
  buildRedFlag,
  buildUrge,
  NOW,
} from '../../support/builders';
import { createTestServices, launchStores, PREMIUM_SETTINGS } from '../../support/testServices';

const AWKWARD_TEXTS = ['She said, "no"\nthen left', '=1+1', '- called again', '妈妈 💔'];

beforeEach(() => jest.useFakeTimers({ now: NOW }));

async function exportLogs(logs, format) {
  const data = { settings: PREMIUM_SETTINGS, contacts: [buildContact()], ...logs };
  return exportText(await launchWithData(data), format);
}

async function exportCsvRows(logs) {
  return Papa.parse(await exportLogs(logs, 'csv'), { header: true, skipEmptyLines: true }).data;
}

function buildRedFlags(descriptions) {
  return descriptions.map((description) => buildRedFlag({ description }));
}

describe('the JSON file', () => {
  test('holds every entity under the documented names', async () => {
    const data = buildFullData();
    const [{ relapses, milestones, guideProgress, ...contact }] = data.contacts;
    expect(JSON.parse(await exportText(await launchWithData(data)))).toEqual({
      format: 'leeward-export',
      version: 1,
      exportedAt: '2027-01-11T12:00:00-05:00',
      contacts: [contact],
      relapses,
      milestones,
      guideProgress,
      redFlags: data.redFlags,
      urges: data.urges,
      scripts: data.scripts,
      journalEntries: data.journal,
      focusWindows: data.focusWindows,
      settings: expect.objectContaining(PREMIUM_SETTINGS),
    });
  });

  test('keeps text exactly', async () => {
    const file = JSON.parse(await exportLogs({ redFlags: buildRedFlags(AWKWARD_TEXTS) }, 'json'));
    expect(file.redFlags.map(({ description }) => description)).toEqual(AWKWARD_TEXTS);
  });

  test('restores the logs of a damaged contact under an archived placeholder', async () => {
    const data = buildFullData();
    const services = await createTestServices(data);
    damageValue(services, 'contact:j');
    const target = await launchWithData();
    await restoreFile(target, await exportText(await launchStores(services)));
    expect(getRecords(target)).toMatchObject({
      contacts: [{ id: 'j', nickname: 'Recovered contact', archived: true }],
      redFlags: data.redFlags,
      urges: data.urges,
    });
  });

  test('unlinks a journal entry whose contact is gone', async () => {
    const journal = [buildJournalEntry({ contactId: 'deleted' })];
    const file = JSON.parse(await exportLogs({ journal }, 'json'));
    expect(file.journalEntries).toEqual([{ ...journal[0], contactId: undefined }]);
  });
});

describe('the CSV file', () => {
  test('lists both logs oldest first, with labels and the recorded local time', async () => {
    const text = await exportLogs(
      {
        redFlags: [
          buildRedFlag({ category: 'guiltTripping', occurredAt: '2027-01-04T19:00:00-05:00' }),
        ],
        urges: [
          buildUrge({
            occurredAt: '2027-01-05T07:30:00+08:00',
            trigger: 'theirMessage',
            action: 'toldFriend',
            actionNote: 'Ana',
          }),
        ],
      },
      'csv',
    );
    expect(text.split('\r\n').slice(1)).toEqual([
      'Urge,2027-01-05,07:30,UTC+08:00,J,,,,Their message,,5,Told a friend,Ana,No',
      'Red flag,2027-01-04,19:00,UTC-05:00,J,Guilt-tripping,3,Said it never happened.,,,,,,',
      '',
    ]);
  });

  test('starts with a byte-order mark and the header, even with no entries', async () => {
    expect(await exportLogs({}, 'csv')).toMatch(/^\uFEFFType,Date,Time,.*Contacted them\r\n$/);
  });

  test('gives each awkward description one record', async () => {
    const rows = await exportCsvRows({ redFlags: buildRedFlags(AWKWARD_TEXTS) });
    expect(rows.map((row) => row.Description)).toEqual([
      'She said, "no"\nthen left',
      "'=1+1",
      "'- called again",
      '妈妈 💔',
    ]);
  });

  test.each(['=1+1\nsecond line', '+1 555\r\n0100', '@home', '＝1+1'])(
    'escapes the formula %j',
    async (description) => {
      const [row] = await exportCsvRows({ redFlags: buildRedFlags([description]) });
      expect(row.Description).toBe(`'${description}`);
    },
  );

  test('escapes a nickname that is a formula', async () => {
    const contacts = [buildContact({ nickname: '=A1' })];
    const [row] = await exportCsvRows({ contacts, urges: [buildUrge()] });
    expect(row.Contact).toBe("'=A1");
  });

  test('has one record per entry across batches', async () => {
    const urges = Array.from({ length: 1201 }, () => buildUrge());
    expect(await exportCsvRows({ urges })).toHaveLength(1201);
  });
});

test('both files have neutral names and their MIME types', async () => {
  const stores = await launchWithData(buildFullData());
  await exportText(stores, 'json');
  await exportText(stores, 'csv');
  expect(stores.services.files.exportedFiles).toMatchObject([
    { name: 'backup-2027-01-11.json', mimeType: 'application/json' },
    { name: 'log-2027-01-11.csv', mimeType: 'text/csv' },
  ]);
});

test('the free tier cannot export', async () => {
  const stores = await launchWithData(buildFullData({ entitlementPremium: false }));
  await expect(exportText(stores)).rejects.toMatchObject({ code: 'premiumRequired' });
});

test('Delete all data removes export files', async () => {
  const stores = await launchWithData(buildFullData());
  await exportText(stores);
  await deleteAllData(stores);
  expect(stores.services.files.exportedFiles).toEqual([]);
});
