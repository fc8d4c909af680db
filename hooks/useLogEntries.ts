import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { createSortedLog, updateSortedLog, type LogEntry } from '@/lib/sortedLog';
import type { CollectionStore } from '@/store/collectionStore';

/**
 * Returns the contact's records, newest first. It follows `store` only while the screen is
 * focused, so a save on another screen costs this one nothing.
 */
export function useLogEntries<T extends LogEntry>(
  store: CollectionStore<T>,
  contactId: string,
): T[] {
  const [log, setLog] = useState(() => createSortedLog(store.getState().records, contactId));
  if (log.contactId !== contactId) setLog(createSortedLog(store.getState().records, contactId));

  useFocusEffect(
    useCallback(() => {
      function refreshLog(): void {
        const { records } = store.getState();
        setLog((previousLog) => updateSortedLog(previousLog, records));
      }
      refreshLog();
      return store.subscribe(refreshLog);
    }, [store]),
  );

  return log.entries;
}
