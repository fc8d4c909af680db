import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/constants/theme';

interface ExerciseProgressProps {
  label: string;
  detail: string;
  /** From 0 to 1. */
  progress: number;
}

export function ExerciseProgress({ label, detail, progress }: ExerciseProgressProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <AppText variant="bodyBold">{label}</AppText>
        <AppText variant="detail" color="textMuted" isTabular>
          {detail}
        </AppText>
      </View>
      <ProgressBar progress={progress} tone="success" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
