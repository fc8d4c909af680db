import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { AXIS_HOURS, AXIS_MAX_FONT_SCALE, AxisLabels } from '@/components/insights/AxisLabels';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { focusWindowStrings } from '@/constants/strings/focusWindows';
import { RADIUS, SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import { DAY_MINUTES, getDaySpans } from '@/lib/focusWindows';
import type { FocusWindow } from '@/lib/schemas/focusWindow';

const WEEKDAY_WIDTH = 42;
const TRACK_HEIGHT = 10;

function toDayPercent(minuteCount: number): DimensionValue {
  return `${(100 * minuteCount) / DAY_MINUTES}%`;
}

/** Draws the hours that the enabled windows cover. Decorative: each row states its schedule. */
export function WeekOverview({ focusWindows }: { focusWindows: FocusWindow[] }): ReactElement {
  const { colors } = useTheme();
  const { weekdays, formatWeekday, formatTimeOfDay } = useFormatter();
  const spans = getDaySpans(focusWindows);
  return (
    <Card aria-hidden style={styles.card}>
      <AppText variant="bodyBold">{focusWindowStrings.yourWeek}</AppText>
      {weekdays.map((weekday) => (
        <View key={weekday} style={styles.day}>
          <AppText
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={AXIS_MAX_FONT_SCALE}
            style={styles.weekday}
          >
            {formatWeekday(weekday, 'short')}
          </AppText>
          <View style={[styles.track, { backgroundColor: colors.scriptContainer }]}>
            {spans
              .filter((span) => span.weekday === weekday)
              .map(({ startMinute, endMinute }, index) => (
                <View
                  key={index}
                  style={[
                    styles.span,
                    {
                      left: toDayPercent(startMinute),
                      width: toDayPercent(endMinute - startMinute),
                      backgroundColor: colors.script,
                    },
                  ]}
                />
              ))}
          </View>
        </View>
      ))}
      <View style={styles.axis}>
        <AxisLabels labels={AXIS_HOURS.map((hour) => formatTimeOfDay(hour))} alignment="start" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  day: { flexDirection: 'row', alignItems: 'center' },
  weekday: { width: WEEKDAY_WIDTH },
  track: { flex: 1, height: TRACK_HEIGHT, borderRadius: RADIUS.pill, overflow: 'hidden' },
  span: { position: 'absolute', height: TRACK_HEIGHT, minWidth: 2 },
  axis: { paddingLeft: WEEKDAY_WIDTH },
});
