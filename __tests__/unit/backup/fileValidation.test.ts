import { ignoreProgress } from '@/lib/batches';
import { pickBackup } from '@/store/backup/readBackup';

import {
  buildFullData,
  exportText,
  getRecords,
  launchWithData,
  restoreFile,
} from '../../support/backupSupport';
import { getTimestampDaysAgo, NOW } from '../../support/builders';

let source;
let text;

beforeAll(async () => {
  jest.useFakeTimers({ now: NOW });
  source = await launchWithData(buildFullData());
  text = await exportText(source);
});

function editFile(mutate) {
  const file = JSON.parse(text);
  mutate(file);
  return JSON.stringify(file);
}

function mapObjects(transform) {
  return JSON.stringify(JSON.parse(text), (_key, value) =>
    value?.constructor === Object ? transform(value) : value,
  );
}

test.each([
  ['a byte-order mark', () => `\uFEFF${text}`],
  [
    'tabs and CRLF',
    () => `${JSON.stringify(JSON.parse(text), null, '\t')}\n`.replaceAll('\n', '\r\n'),
  ],
  [
    'reversed keys',
    () => mapObjects((value) => Object.fromEntries(Object.entries(value).reverse())),
  ],
  ['unknown fields', () => mapObjects((value) => ({ ...value, comment: 'added' }))],
  ['escaped characters', () => text.replace('é', '\\u00e9')],
  [
    'none of the optional fields',
    () =>
      editFile((file) => {
        delete file.settings;
        delete file.contacts[0].celebratedDays;
        delete file.focusWindows[0].notificationIds;
      }),
  ],
])('a file with %s restores the same records', async (_name, getContent) => {
  const stores = await launchWithData();
  await restoreFile(stores, getContent());
  expect(getRecords(stores)).toEqual(getRecords(source));
});

test('relapses in any order are stored oldest first', async () => {
  const stores = await launchWithData();
  const content = editFile((file) =>
    file.relapses.push({
      id: 'earlier',
      contactId: 'j',
      previousStartAt: getTimestampDaysAgo(30),
      occurredAt: getTimestampDaysAgo(20),
    }),
  );
  await restoreFile(stores, content);
  const [{ relapses }] = getRecords(stores).contacts;
  expect(relapses.map(({ id }) => id)).toEqual(['earlier', 'relapse-1']);
});

test.each([
  ['the CSV', () => exportText(source, 'csv'), /spreadsheet.*JSON backup/],
  ['the CSV saved with semicolons', () => '"Type";"Date"\r\n', /spreadsheet.*JSON backup/],
  ['an empty file', () => '', /is empty/],
  ['plain text', () => 'Shopping list', /isn’t a Leeward backup/],
  ['another app’s JSON', () => '{"notes":[]}', /isn’t a Leeward backup/],
  ['a JSON null', () => 'null', /isn’t a Leeward backup/],
  ['a photo', () => Uint8Array.of(0xff, 0xd8, 0xff, 0xe0), /isn’t UTF-8 text/],
  ['a file saved as Latin-1', () => Buffer.from(text, 'latin1'), /save it as UTF-8/],
  ['a truncated file', () => text.slice(0, -40), /cut off/],
  ['a newer version', () => '{"format":"leeward-export","version":2}', /newer Leeward/],
  ['a missing list', () => editFile((file) => delete file.urges), /“urges” part/],
  [
    'an out-of-range value',
    () => editFile((file) => (file.urges[1].strength = 11)),
    /^Urge 2 .* invalid “strength”/,
  ],
  [
    'a dangling reference',
    () => editFile((file) => (file.redFlags[0].contactId = 'absent')),
    /^Red flag 1 belongs to a contact that isn’t in this file/,
  ],
  [
    'a duplicate id',
    () => editFile((file) => file.urges.push(file.urges[0])),
    /^Urge 3 .* same ID/,
  ],
  [
    'duplicate guide progress',
    () => editFile((file) => file.guideProgress.push(file.guideProgress[0])),
    /^Guide mark 2 .* same ID/,
  ],
  [
    'a start before the latest reset',
    () => editFile((file) => (file.contacts[0].startAt = getTimestampDaysAgo(15))),
    /^Contact 1 .* overlap/,
  ],
])('%s is refused with its cause, and changes nothing', async (_name, getContent, expected) => {
  const stores = await launchWithData();
  await expect(restoreFile(stores, await getContent())).rejects.toMatchObject({
    userMessage: expect.stringMatching(expected),
  });
  expect(stores.services.storage.values.size).toBe(0);
});

describe('the picked file', () => {
  function pickFile(overrides) {
    const file = { size: 1, readBytes: jest.fn(), release: jest.fn(), ...overrides };
    return { file, result: pickBackup({ pickFile: async () => file }, ignoreProgress) };
  }

  test('is refused before reading when it is over 50 MB', async () => {
    const { file, result } = pickFile({ size: 50 * 1024 * 1024 + 1 });
    await expect(result).rejects.toMatchObject({ userMessage: expect.stringMatching(/50 MB/) });
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  test('is released after a failed read', async () => {
    const { file, result } = pickFile({ readBytes: () => Promise.reject(new Error('EIO')) });
    await expect(result).rejects.toMatchObject({
      userMessage: expect.stringMatching(/couldn’t be opened/),
    });
    expect(file.release).toHaveBeenCalledTimes(1);
  });
});
