import type { ReactElement } from 'react';

import { JournalGate } from '@/components/journal/JournalGate';
import { JournalScreen } from '@/components/journal/JournalScreen';
import { journalStrings } from '@/constants/strings/journal';

export default function JournalRoute(): ReactElement {
  return (
    <JournalGate title={journalStrings.title}>
      <JournalScreen />
    </JournalGate>
  );
}
