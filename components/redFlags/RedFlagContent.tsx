import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { redFlagStrings } from '@/constants/strings/redFlags';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { MAX_SEVERITY, type RedFlag } from '@/lib/schemas/redFlag';

const SEVERITY_LEVELS = Array.from({ length: MAX_SEVERITY }, (_, index) => index + 1);

interface RedFlagContentProps {
  redFlag: RedFlag;
  /** The formatted date or time. */
  timeLabel: string;
  /** Truncates the description. */
  lineCount?: number;
}

/** What a screen reader says in place of `RedFlagContent`. */
export function getRedFlagLabel(
  { category, severity, description }: RedFlag,
  timeLabel: string,
): string {
  const severityLabel = redFlagStrings.severity(severity, MAX_SEVERITY);
  return [redFlagStrings.categories[category], severityLabel, timeLabel, description].join(', ');
}

export function RedFlagContent({
  redFlag,
  timeLabel,
  lineCount,
}: RedFlagContentProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.content}>
      <View style={styles.headline}>
        <View style={styles.labels}>
          <AppText variant="label" color="redFlag">
            {redFlagStrings.categories[redFlag.category]}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {timeLabel}
          </AppText>
        </View>
        <View style={styles.dots}>
          {SEVERITY_LEVELS.map((level) => (
            <View
              key={level}
              style={[
                styles.dot,
                level <= redFlag.severity
                  ? { backgroundColor: colors.redFlag }
                  : { borderWidth: 1, borderColor: colors.outline },
              ]}
            />
          ))}
        </View>
      </View>
      <AppText numberOfLines={lineCount}>{redFlag.description}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  headline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  dots: { flexDirection: 'row', gap: 3 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill },
});
