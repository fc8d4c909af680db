import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { backupStrings } from '@/constants/strings/backup';
import { SPACING } from '@/constants/theme';

export function TaskProgress({
  label,
  progress,
}: {
  label: string;
  progress: number;
}): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={{ gap: SPACING.sm }}
    >
      <ProgressBar progress={progress} />
      <AppText variant="label" color="textMuted" isCentered isTabular>
        {backupStrings.percent(progress)}
      </AppText>
    </View>
  );
}
