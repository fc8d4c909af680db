import { useEffect, useState } from 'react';

import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useStores } from '@/hooks/useStores';
import { createSnapshotWriter } from '@/store/backup/snapshotWriter';

/** Removes old export files at launch, and updates the snapshot on leaving the foreground. */
export function BackupTasks(): null {
  const stores = useStores();
  const [updateSnapshot] = useState(() => createSnapshotWriter(stores));

  useEffect(() => {
    stores.services.files
      .removeExports()
      .catch((error: unknown) => console.warn('removeExports failed', error));
  }, [stores]);

  // `inactive` counts, because iOS can end the app from the app switcher in that state.
  useAppStateChange((status) => {
    if (status === 'active') return;
    // A failure keeps the previous snapshot, and the next call retries.
    updateSnapshot().catch((error: unknown) => console.warn('updateSnapshot failed', error));
  });

  return null;
}
