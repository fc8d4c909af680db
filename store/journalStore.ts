import { assertFeatureAvailable } from '@/lib/premium';
import { journalEntrySchema, type JournalEntry } from '@/lib/schemas/journalEntry';

import { createCollectionStore, type CollectionStore } from './collectionStore';
import type { StoreContext } from './storeContext';

export type JournalStore = CollectionStore<JournalEntry>;

export function createJournalStore({ database, settings }: StoreContext): JournalStore {
  return createCollectionStore({
    database,
    name: 'journalEntries',
    schema: journalEntrySchema,
    assertCanSave: (entry) => {
      if (entry.kind === 'reflection') assertFeatureAvailable('reflection', settings.getState());
    },
  });
}
