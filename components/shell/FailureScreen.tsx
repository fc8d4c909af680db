import { useState, type ReactElement } from 'react';

import { StandaloneSafety } from '@/components/safety/StandaloneSafety';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { commonStrings } from '@/constants/strings/common';

interface FailureScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
}

/** Replaces the navigator after a crash or a failed load, and keeps Safety reachable. */
export function FailureScreen({ title, message, onRetry }: FailureScreenProps): ReactElement {
  const [isSafetyOpen, setIsSafetyOpen] = useState(false);
  if (isSafetyOpen) return <StandaloneSafety onClose={() => setIsSafetyOpen(false)} />;
  return (
    <Screen
      footer={
        <>
          <Button label={commonStrings.retry} onPress={onRetry} />
          <Button
            label={commonStrings.safety}
            variant="text"
            onPress={() => setIsSafetyOpen(true)}
          />
        </>
      }
    >
      <EmptyState icon="cloudy-outline" title={title} message={message} />
    </Screen>
  );
}
