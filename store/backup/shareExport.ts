import { exportStrings } from '@/constants/strings/backup';
import { BackupError } from '@/lib/backup/backup';
import { resolveOrphanedRecords } from '@/lib/backup/orphanedRecords';
import { serializeBackup } from '@/lib/backup/serializeBackup';
import { serializeLogCsv } from '@/lib/backup/serializeLogCsv';
import type { ReportProgress } from '@/lib/batches';
import { assertFeatureAvailable } from '@/lib/premium';
import { getLocalDate } from '@/lib/time';
import type { Stores } from '@/store/createStores';
import { loadCollections } from '@/store/loadStores';

import { collectBackup } from './collectBackup';

/** The names say nothing about the app or its purpose. */
const EXPORT_FORMATS = {
  json: { baseName: 'backup', mimeType: 'application/json', serialize: serializeBackup },
  csv: { baseName: 'log', mimeType: 'text/csv', serialize: serializeLogCsv },
};

export type ExportFormat = keyof typeof EXPORT_FORMATS;

/** Writes one export file and hands it to the share sheet. */
export async function shareExport(
  stores: Stores,
  format: ExportFormat,
  reportProgress: ReportProgress,
): Promise<void> {
  assertFeatureAvailable('export', stores.settings.getState());
  await reportProgress(0);
  await loadCollections(stores);
  const backup = resolveOrphanedRecords(collectBackup(stores));
  const { baseName, mimeType, serialize } = EXPORT_FORMATS[format];
  const text = await serialize(backup, reportProgress);
  await reportProgress(1);
  const name = `${baseName}-${getLocalDate(backup.exportedAt)}.${format}`;
  try {
    await stores.services.files.shareExport({ name, mimeType, text });
  } catch (cause) {
    throw new BackupError(exportStrings.shareFailed, `shareExport("${name}") failed`, { cause });
  }
}
