import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/hooks/useTheme';

export const AXIS_MAX_FONT_SCALE = 1.15;

/** The labeled hours of an axis that spans one day. */
export const AXIS_HOURS = [0, 6, 12, 18];

export interface AxisLabelsProps {
  labels: string[];
  /** `start` and `center` place each label in an equal column. `ends` spreads them edge to edge. */
  alignment: 'start' | 'center' | 'ends';
}

/** Decorative: the chart's summary carries the values. */
export function AxisLabels({ labels, alignment }: AxisLabelsProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.axis}>
      {labels.map((label) => (
        <AppText
          key={label}
          variant="caption"
          color="textMuted"
          isCentered={alignment === 'center'}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={AXIS_MAX_FONT_SCALE}
          style={[
            alignment !== 'ends' && styles.column,
            alignment === 'start' && [styles.tick, { borderColor: colors.divider }],
          ]}
        >
          {label}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  column: { flex: 1 },
  tick: { borderLeftWidth: 1, paddingLeft: 3 },
});
