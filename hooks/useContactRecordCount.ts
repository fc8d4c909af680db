import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { CollectionStore } from '@/store/collectionStore';

export function useContactRecordCount<T extends { id: string; contactId: string }>(
  store: CollectionStore<T>,
  contactId: string,
): number {
  const records = useStore(store, (state) => state.records);
  return useMemo(
    () => records.filter((record) => record.contactId === contactId).length,
    [records, contactId],
  );
}
