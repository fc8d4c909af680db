import { useEffect, useEffectEvent, useRef } from 'react';

import { journalStrings } from '@/constants/strings/journal';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useStores } from '@/hooks/useStores';
import { hasDraftChanges } from '@/lib/journal';
import type { JournalDraft, JournalEntry } from '@/lib/schemas/journalEntry';

/**
 * Keeps `draft` in the draft store while it differs from `entry`. Returns a function that ends this
 * once the draft is saved or discarded, because a closing keyboard can still commit a correction.
 */
export function useDraftSync(draft: JournalDraft, entry: JournalEntry | undefined): () => void {
  const { journal, toasts } = useStores();
  const { drafts } = journal;
  const isStopped = useRef(false);

  useEffect(() => {
    if (isStopped.current) return;
    if (hasDraftChanges(draft, entry)) drafts.put(draft);
    else drafts.remove(draft.id);
  }, [drafts, draft, entry]);

  // The system can end a backgrounded app before the scheduled write runs.
  useAppStateChange((status) => {
    if (status !== 'active') void drafts.flush();
  });

  const reportKeptDraft = useEffectEvent(async () => {
    await drafts.flush();
    if (!drafts.find(draft.id)) return;
    const isError = drafts.getState().hasWriteError;
    const message = isError ? journalStrings.draftWriteFailed.title : journalStrings.draftKept;
    toasts.show({ message, isError });
  });
  useEffect(() => () => void reportKeptDraft(), []);

  return () => {
    isStopped.current = true;
  };
}
