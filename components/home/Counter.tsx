import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { homeStrings } from '@/constants/strings/home';
import { CHROME_MAX_FONT_SCALE, SPACING } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { getElapsedTime } from '@/lib/periods';
import type { Timestamp } from '@/lib/time';

export function Counter({ startAt }: { startAt: Timestamp }): ReactElement {
  const { days, hours, minutes } = getElapsedTime(startAt, useCurrentTime());
  const dayUnit = homeStrings.dayUnit(days);
  const hoursAndMinutes = homeStrings.hoursAndMinutes(hours, minutes);
  return (
    <View accessible role="timer" aria-label={`${days} ${dayUnit}, ${hoursAndMinutes}`}>
      <View style={styles.dayLine}>
        <AppText variant="counter" isTabular maxFontSizeMultiplier={1.15}>
          {days}
        </AppText>
        <AppText variant="title" maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}>
          {dayUnit}
        </AppText>
      </View>
      <AppText variant="bodyBold" isTabular maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}>
        {hoursAndMinutes}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  dayLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.sm,
  },
});
