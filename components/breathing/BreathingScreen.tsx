import type { ReactElement } from 'react';

import { ExerciseEnding } from '@/components/toolkit/ExerciseEnding';
import { ExerciseProgress } from '@/components/toolkit/ExerciseProgress';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { breathingStrings } from '@/constants/strings/breathing';
import { useRunAction } from '@/hooks/useRunAction';
import { useSetting } from '@/hooks/useSetting';
import { useStores } from '@/hooks/useStores';
import {
  BREATHING_DURATION_SECONDS,
  getBreathingPosition,
  type BreathingPatternId,
} from '@/lib/breathing';

import { BreathingCues } from './BreathingCues';
import { BreathingRings } from './BreathingRings';
import { useBreathingTimer } from './useBreathingTimer';

interface BreathingScreenProps {
  patternId: BreathingPatternId;
  hasOpenUrgeForm: boolean;
}

export function BreathingScreen({
  patternId,
  hasOpenUrgeForm,
}: BreathingScreenProps): ReactElement {
  const { elapsedSeconds, isRunning, togglePause, restart } = useBreathingTimer();
  const position = getBreathingPosition(patternId, elapsedSeconds);
  const { title } = breathingStrings.patterns[patternId];

  if (!position) {
    return (
      <ExerciseEnding
        {...breathingStrings.ending}
        headerTitle={title}
        icon="leaf"
        hasOpenUrgeForm={hasOpenUrgeForm}
        onRestart={restart}
      />
    );
  }

  return (
    <Screen
      header={<Header title={title} leftAction="close" />}
      footer={
        <Button
          label={isRunning ? breathingStrings.pause : breathingStrings.resume}
          icon={isRunning ? 'pause' : 'play'}
          variant={isRunning ? 'tonal' : 'filled'}
          onPress={togglePause}
        />
      }
    >
      {isRunning && <BreathingCues phase={position.phase} />}
      <BreathingRings position={position} isRunning={isRunning} />
      <ExerciseProgress
        label={
          position.phase === 'settle'
            ? breathingStrings.settleHint
            : breathingStrings.cycleProgress(position.cycleNumber, position.cycleCount)
        }
        detail={breathingStrings.timeLeft(BREATHING_DURATION_SECONDS - elapsedSeconds)}
        progress={elapsedSeconds / BREATHING_DURATION_SECONDS}
      />
      <CueSwitches />
    </Screen>
  );
}

function CueSwitches(): ReactElement {
  const { settings } = useStores();
  const runAction = useRunAction();
  const hasHaptics = useSetting('breathingHapticsEnabled');
  const hasTones = useSetting('breathingTonesEnabled');
  return (
    <RowGroup>
      <SwitchRow
        title={breathingStrings.haptics}
        value={hasHaptics}
        onChange={(value) => runAction(() => settings.update({ breathingHapticsEnabled: value }))}
      />
      <SwitchRow
        title={breathingStrings.tones}
        subtitle={hasTones ? breathingStrings.tonesHint : undefined}
        value={hasTones}
        onChange={(value) => runAction(() => settings.update({ breathingTonesEnabled: value }))}
      />
    </RowGroup>
  );
}
