import { File } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';

import { deviceFiles } from '@/services/device/deviceFiles';

/** File contents by URI. */
const mockContents = new Map();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    get name() {
      return this.uri.split('/').at(-1);
    }
  }
  class File extends Entry {
    static pickFileAsync = jest.fn();
    create() {
      mockContents.set(this.uri, '');
    }
    write(text) {
      mockContents.set(this.uri, text);
    }
    async text() {
      return mockContents.get(this.uri);
    }
    rename(name) {
      mockContents.set(this.uri.replace(/[^/]+$/, name), mockContents.get(this.uri));
      this.delete();
    }
    delete() {
      mockContents.delete(this.uri);
    }
  }
  class Directory extends Entry {
    get exists() {
      return this.list().length > 0;
    }
    list() {
      const uris = [...mockContents.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
      return uris.map((uri) => new File(uri));
    }
    delete() {
      this.list().forEach((file) => file.delete());
    }
  }
  return { File, Directory, Paths: { cache: 'cache', document: 'document' } };
});

const EXPORT_FILE = { name: 'log.csv', mimeType: 'text/csv', text: 'Type' };

beforeEach(() => mockContents.clear());

async function interruptSnapshotWrite() {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('ENOSPC');
  });
  await expect(deviceFiles.writeSnapshot('second')).rejects.toThrow('ENOSPC');
}

test('an export is shared from the cache, and stays there for the receiving app', async () => {
  await deviceFiles.shareExport(EXPORT_FILE);
  expect(Sharing.shareAsync).toHaveBeenCalledWith('cache/exports/log.csv', {
    mimeType: 'text/csv',
  });
  expect(mockContents.get('cache/exports/log.csv')).toBe('Type');
});

test('removing exports keeps the snapshot', async () => {
  await deviceFiles.shareExport(EXPORT_FILE);
  await deviceFiles.writeSnapshot('first');
  await deviceFiles.removeExports();
  expect([...mockContents.values()]).toEqual(['first']);
});

test('one snapshot revision is kept, where no cloud backup reaches', async () => {
  await deviceFiles.writeSnapshot('first');
  await deviceFiles.writeSnapshot('second');
  const expectedDirectory = Platform.OS === 'ios' ? 'cache' : 'document';
  expect([...mockContents]).toEqual([[`${expectedDirectory}/recovery/2.json`, 'second']]);
});

test('the newest revision is read when an older one was left behind', async () => {
  for (let revision = 1; revision <= 9; revision += 1) await deviceFiles.writeSnapshot('older');
  const [olderUri] = mockContents.keys();
  await deviceFiles.writeSnapshot('newest');
  mockContents.set(olderUri, 'older');
  expect(await deviceFiles.readSnapshot()).toBe('newest');
});

test('an interrupted snapshot write leaves the previous snapshot readable', async () => {
  await deviceFiles.writeSnapshot('first');
  await interruptSnapshotWrite();
  expect(await deviceFiles.readSnapshot()).toBe('first');
});

test('removing the snapshot also removes a partial write', async () => {
  await deviceFiles.writeSnapshot('first');
  await interruptSnapshotWrite();
  await deviceFiles.removeSnapshot();
  expect(mockContents.size).toBe(0);
});

test('a canceled picker gives no file', async () => {
  File.pickFileAsync.mockResolvedValue({ canceled: true, result: null });
  expect(await deviceFiles.pickFile()).toBeUndefined();
});

test('releasing a picked file deletes the copy on iOS, and never the original on Android', async () => {
  mockContents.set('picked/backup.json', '{}');
  File.pickFileAsync.mockResolvedValue({ canceled: false, result: new File('picked/backup.json') });
  (await deviceFiles.pickFile()).release();
  expect(mockContents.has('picked/backup.json')).toBe(Platform.OS === 'android');
});
