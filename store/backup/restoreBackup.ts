import type { Backup } from '@/lib/backup/backup';
import { getRestoredSettings, mergeContact } from '@/lib/backup/mergeRules';
import { getRestorePreview, type RestorePreview } from '@/lib/backup/restorePreview';
import { createBatchRunner, type ReportProgress } from '@/lib/batches';
import type { Stores } from '@/store/createStores';
import { loadCollections } from '@/store/loadStores';

import { collectBackup } from './collectBackup';
import { acknowledgeDamage } from './storageDamage';

export type Restore = (
  stores: Stores,
  backup: Backup,
  reportProgress: ReportProgress,
) => Promise<void>;

export async function previewRestore(stores: Stores, backup: Backup): Promise<RestorePreview> {
  await loadCollections(stores);
  return getRestorePreview(collectBackup(stores), backup);
}

/**
 * Adds what `backup` has and the phone lacks, so an interrupted call can be repeated.
 * Contacts go first, which leaves no dangling reference. `onboarded` goes last, so an interrupted
 * recovery is offered again at the next launch.
 */
export const restoreBackup: Restore = async (stores, backup, reportProgress) => {
  const { contacts, redFlags, urges, journalEntries, scripts, focusWindows } = backup;
  const totalCount = [redFlags, urges, journalEntries, scripts, focusWindows].reduce(
    (sum, records) => sum + records.length,
    0,
  );
  const runInBatches = createBatchRunner(totalCount, reportProgress);
  await reportProgress(0);
  for (const contact of contacts)
    await stores.contacts.merge(contact.id, (existing) => mergeContact(existing, contact));
  await runInBatches(redFlags, stores.redFlags.merge);
  await runInBatches(urges, stores.urges.merge);
  await runInBatches(journalEntries, stores.journal.merge);
  await runInBatches(scripts, stores.scripts.merge);
  await runInBatches(focusWindows, stores.focusWindows.merge);
  await stores.settings.update((existing) => getRestoredSettings(existing, backup.settings));
};

/** Restores `backup` as the user's answer to a storage fault, after which snapshots resume. */
export const restoreAfterFault: Restore = async (stores, backup, reportProgress) => {
  await loadCollections(stores);
  stores.database.resumeWrites();
  await restoreBackup(stores, backup, reportProgress);
  await acknowledgeDamage(stores);
};
