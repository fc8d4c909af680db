import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';

import type { Files } from '../files';

const SNAPSHOT_NAME_PATTERN = /^\d+\.json$/;

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

function getSnapshotDirectory(): Directory {
  // iCloud backs up the document directory. Android backups are off for the whole app.
  return new Directory(Platform.OS === 'ios' ? Paths.cache : Paths.document, 'recovery');
}

function removeDirectory(directory: Directory): void {
  if (directory.exists) directory.delete();
}

/** Returns the revision numbers of the completely written snapshots, newest first. */
function listSnapshotRevisions(): number[] {
  const directory = getSnapshotDirectory();
  return (directory.exists ? directory.list() : [])
    .filter(({ name }) => SNAPSHOT_NAME_PATTERN.test(name))
    .map(({ name }) => parseInt(name, 10))
    .sort((revisionA, revisionB) => revisionB - revisionA);
}

function getSnapshotFile(revision: number): File {
  return new File(getSnapshotDirectory(), `${revision}.json`);
}

function writeFile(file: File, text: string): void {
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
}

export const deviceFiles: Files = {
  async shareExport({ name, mimeType, text }) {
    const file = new File(getExportDirectory(), name);
    writeFile(file, text);
    // The file stays: on Android this resolves before the receiving app has read it.
    await Sharing.shareAsync(file.uri, { mimeType });
  },

  removeExports: async () => removeDirectory(getExportDirectory()),

  async pickFile() {
    // Providers report inconsistent MIME types for JSON, so a filter could hide the right file.
    const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
    if (!file) return undefined;
    return {
      size: file.size,
      readBytes: () => file.bytes(),
      release() {
        // iOS hands over a copy. On Android this is the user's own file.
        if (Platform.OS === 'ios') file.delete();
      },
    };
  },

  hasSnapshot: async () => listSnapshotRevisions().length > 0,

  async readSnapshot() {
    const [revision] = listSnapshotRevisions();
    return revision === undefined ? undefined : getSnapshotFile(revision).text();
  },

  async writeSnapshot(text) {
    // `write` is not atomic and `move` deletes its target first, so each revision gets a new name.
    const previousRevisions = listSnapshotRevisions();
    const file = new File(getSnapshotDirectory(), 'partial');
    writeFile(file, text);
    file.rename(getSnapshotFile((previousRevisions[0] ?? 0) + 1).name);
    previousRevisions.forEach((revision) => getSnapshotFile(revision).delete());
  },

  removeSnapshot: async () => removeDirectory(getSnapshotDirectory()),
};
