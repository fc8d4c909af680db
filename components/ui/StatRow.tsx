import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './AppText';

/** Large figures side by side, each above its label. They wrap when the text is large. */
export function StatRow({ stats }: { stats: { label: string; value: number }[] }): ReactElement {
  return (
    <View style={styles.row}>
      {stats.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.stat}
        >
          <AppText variant="figure" isTabular>
            {value}
          </AppText>
          <AppText variant="caption" color="textMuted" isCentered>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  stat: { flexGrow: 1, minWidth: '30%', alignItems: 'center' },
});
