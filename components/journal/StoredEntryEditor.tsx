import { useState, type ReactElement } from 'react';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useStores } from '@/hooks/useStores';

import { JournalEditor } from './JournalEditor';

/** Opens the draft with `id`, or else the entry. Both are read once, so deleting shows no error. */
export function StoredEntryEditor({ id }: { id: string }): ReactElement {
  const { journal } = useStores();
  const [entry] = useState(() => journal.find(id));
  const [initialDraft] = useState(() => journal.drafts.find(id) ?? entry);
  if (!initialDraft || entry?.kind === 'reflection') return <NotFoundScreen />;
  return <JournalEditor initialDraft={initialDraft} entry={entry} />;
}
