import type { ReactElement } from 'react';

import { JournalGate } from '@/components/journal/JournalGate';
import { AnswersScreen } from '@/components/reflection/AnswersScreen';
import { ReflectionScreen } from '@/components/reflection/ReflectionScreen';
import { reflectionStrings } from '@/constants/strings/reflection';
import { useIsFeatureAvailable } from '@/hooks/usePremium';

export default function ReflectionRoute(): ReactElement {
  const canAnswer = useIsFeatureAvailable('reflection');
  return (
    <JournalGate title={reflectionStrings.title}>
      {canAnswer ? <ReflectionScreen /> : <AnswersScreen />}
    </JournalGate>
  );
}
