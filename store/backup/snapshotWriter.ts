import { resolveOrphanedRecords } from '@/lib/backup/orphanedRecords';
import { serializeBackup } from '@/lib/backup/serializeBackup';
import type { Stores } from '@/store/createStores';
import { loadCollections } from '@/store/loadStores';

import { collectBackup } from './collectBackup';
import { hasUnresolvedDamage } from './storageDamage';

/**
 * Returns a function that brings the recovery snapshot up to date. Its first call always writes,
 * because the previous launch may have ended between a change and its snapshot.
 * It uses no timer, since Android suspends timers in the background.
 */
export function createSnapshotWriter(stores: Stores): () => Promise<void> {
  const { database, settings, contacts, recovery, services } = stores;
  let savedRevision: number | undefined;

  const isLoadIntact = (): boolean =>
    !recovery.getState().isPending &&
    !hasUnresolvedDamage(database.status.getState(), settings.getState());

  return async () => {
    await loadCollections(stores);
    // Adding the first contact takes two writes. A snapshot beside an unset flag would look like
    // lost storage at the next launch.
    const lacksOnboardedFlag =
      !settings.getState().onboarded && contacts.getState().contacts.length > 0;
    if (lacksOnboardedFlag && isLoadIntact())
      await settings.update(() => ({ onboarded: contacts.getState().contacts.length > 0 }));

    // Inside the queue no change is half applied, and `database.clear` waits for the write.
    await database.enqueue(async () => {
      if (!settings.getState().onboarded || !isLoadIntact()) return;
      const { revision } = database.status.getState();
      if (revision === savedRevision && (await services.files.hasSnapshot())) return;
      await services.files.writeSnapshot(
        serializeBackup(resolveOrphanedRecords(collectBackup(stores))),
      );
      savedRevision = revision;
    });
  };
}
