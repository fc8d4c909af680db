import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import type { Tone } from '@/constants/colors';
import { insightStrings } from '@/constants/strings/insights';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { getPeakKeys, rankBuckets, type Bucket } from '@/lib/insights';

import { ChartCard } from './ChartCard';

const BAR_HEIGHT = 8;
const MIN_BAR_PERCENT = 3;

interface RankedChartProps<Key extends string> {
  strings: { name: string; detail: string; headline: (peakLabels: string[]) => string };
  /** At least one must have a count above zero. */
  buckets: Bucket<Key>[];
  labels: Record<Key, string>;
  tone: Tone;
}

/** A card of horizontal bars, largest first, each with its label and its count. */
export function RankedChart<Key extends string>(props: RankedChartProps<Key>): ReactElement {
  const { strings, buckets, labels, tone } = props;
  const { colors } = useTheme();
  const rows = rankBuckets(buckets).map(({ key, count }) => ({ label: labels[key], count }));
  const maxCount = Math.max(...rows.map(({ count }) => count));
  const bar = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };

  return (
    <ChartCard
      headline={strings.headline(getPeakKeys(buckets).map((key) => labels[key]))}
      detail={strings.detail}
    >
      <View
        accessible
        role="img"
        aria-label={insightStrings.bucketSummary(strings.name, rows)}
        style={styles.rows}
      >
        {rows.map(({ label, count }) => (
          <View key={label} style={styles.row}>
            <View style={styles.labelLine}>
              <AppText variant="detail" style={styles.label}>
                {label}
              </AppText>
              <AppText variant="label" isTabular>
                {count}
              </AppText>
            </View>
            <Svg width="100%" height={BAR_HEIGHT}>
              <Rect {...bar} width="100%" fill={colors[`${tone}Container`]} />
              <Rect
                {...bar}
                width={`${Math.max(MIN_BAR_PERCENT, (100 * count) / maxCount)}%`}
                fill={colors[tone]}
              />
            </Svg>
          </View>
        ))}
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.md },
  row: { gap: SPACING.xs },
  labelLine: { flexDirection: 'row', gap: SPACING.sm },
  label: { flex: 1 },
});
