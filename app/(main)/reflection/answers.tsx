import type { ReactElement } from 'react';

import { JournalGate } from '@/components/journal/JournalGate';
import { AnswersScreen } from '@/components/reflection/AnswersScreen';
import { reflectionStrings } from '@/constants/strings/reflection';

export default function AnswersRoute(): ReactElement {
  return (
    <JournalGate title={reflectionStrings.pastAnswers}>
      <AnswersScreen />
    </JournalGate>
  );
}
