import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Touchable } from '@/components/ui/Touchable';
import { homeStrings } from '@/constants/strings/home';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useCurrentTimeSelector } from '@/hooks/useCurrentTime';
import { FIRST_PHASE_DAYS } from '@/lib/milestones';
import { getElapsedTime } from '@/lib/periods';
import type { Timestamp } from '@/lib/time';

export function FirstPhaseBar({ startAt }: { startAt: Timestamp }): ReactElement {
  const dayCount = useCurrentTimeSelector((now) => getElapsedTime(startAt, now).days);
  const isComplete = dayCount >= FIRST_PHASE_DAYS;
  const progressText = isComplete
    ? homeStrings.firstPhaseComplete
    : homeStrings.firstPhaseProgress(dayCount);
  return (
    <Touchable
      aria-label={`${homeStrings.firstPhase}, ${progressText}`}
      onPress={() => router.push('/first-90-days')}
      style={styles.target}
    >
      <ProgressBar
        progress={dayCount / FIRST_PHASE_DAYS}
        tone={isComplete ? 'success' : 'accent'}
      />
      <View style={styles.captionLine}>
        <AppText variant="caption" color="textMuted" style={styles.title}>
          {homeStrings.firstPhase}
        </AppText>
        <AppText variant="captionBold" color="textMuted">
          {progressText}
        </AppText>
        <Icon name="chevron-forward" size={14} color="textMuted" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    gap: 6,
    paddingHorizontal: SPACING.lg,
    paddingTop: 2,
    paddingBottom: 14,
  },
  captionLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flex: 1 },
});
