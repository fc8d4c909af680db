import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { JournalEditor } from '@/components/journal/JournalEditor';
import { JournalGate } from '@/components/journal/JournalGate';
import { journalStrings } from '@/constants/strings/journal';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useRecordId } from '@/hooks/useRecordId';
import { findPrompt } from '@/lib/prompts';
import { toTimestamp } from '@/lib/time';

export default function NewEntryRoute(): ReactElement {
  const promptId = findPrompt(useLocalSearchParams<{ promptId?: string }>().promptId)?.id;
  const id = useRecordId();
  const createdAt = toTimestamp(useCurrentTime());
  return (
    <JournalGate title={journalStrings.newEntry}>
      <JournalEditor initialDraft={{ id, createdAt, promptId, body: '' }} />
    </JournalGate>
  );
}
