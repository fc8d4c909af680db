import { fileErrorStrings } from '@/constants/strings/backup';
import { BackupError, type Backup } from '@/lib/backup/backup';
import { parseBackup } from '@/lib/backup/parseBackup';
import { decodeText } from '@/lib/backup/parseEnvelope';
import type { ReportProgress } from '@/lib/batches';
import type { Files, PickedFile } from '@/services/files';

const MAX_FILE_MEGABYTES = 50;
const MAX_FILE_SIZE = MAX_FILE_MEGABYTES * 1024 * 1024;

async function readFileBytes(file: PickedFile): Promise<Uint8Array> {
  if (file.size > MAX_FILE_SIZE) {
    throw new BackupError(
      fileErrorStrings.tooLarge(MAX_FILE_MEGABYTES),
      `file size ${file.size} exceeds ${MAX_FILE_SIZE} bytes`,
    );
  }
  try {
    return await file.readBytes();
  } catch (cause) {
    throw new BackupError(fileErrorStrings.unreadable, 'readBytes failed', { cause });
  }
}

/** Opens the picker and validates the chosen file. Resolves to `undefined` when the user cancels. */
export async function pickBackup(
  files: Files,
  reportProgress: ReportProgress,
): Promise<Backup | undefined> {
  const file = await files.pickFile();
  if (!file) return undefined;
  try {
    await reportProgress(0);
    return await parseBackup(decodeText(await readFileBytes(file)), Date.now(), reportProgress);
  } finally {
    file.release();
  }
}

/** Validates the recovery snapshot. Resolves to `undefined` when there is none. */
export async function readSnapshot(
  files: Files,
  reportProgress: ReportProgress,
): Promise<Backup | undefined> {
  try {
    await reportProgress(0);
    const text = await files.readSnapshot();
    return text === undefined ? undefined : await parseBackup(text, Date.now(), reportProgress);
  } catch (cause) {
    throw new BackupError(fileErrorStrings.snapshotUnreadable, 'snapshot is unreadable', { cause });
  }
}
