import { useMemo } from 'react';
import { useStore } from 'zustand';

import { getEntriesOfKind } from '@/lib/journal';
import type { JournalEntry } from '@/lib/schemas/journalEntry';

import { useRunAction } from './useRunAction';
import { useStores } from './useStores';

/** Returns the entries of `kind`, newest first. */
export function useJournalEntries(kind: JournalEntry['kind']): JournalEntry[] {
  const records = useStore(useStores().journal, (state) => state.records);
  return useMemo(() => getEntriesOfKind(records, kind), [records, kind]);
}

/** Returns a function that deletes an entry and shows `message` with Undo, or else the error. */
export function useDeleteJournalEntry(message: string): (entry: JournalEntry) => Promise<boolean> {
  const { journal, toasts } = useStores();
  const runAction = useRunAction();
  return (entry) =>
    runAction(async () => toasts.show({ message, onUndo: await journal.removeWithUndo(entry) }));
}
