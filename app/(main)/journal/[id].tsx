import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { JournalGate } from '@/components/journal/JournalGate';
import { StoredEntryEditor } from '@/components/journal/StoredEntryEditor';
import { journalStrings } from '@/constants/strings/journal';

export default function EntryRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <JournalGate title={journalStrings.editor.editTitle}>
      <StoredEntryEditor key={id} id={id} />
    </JournalGate>
  );
}
