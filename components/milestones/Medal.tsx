import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { MEDAL_COLORS } from '@/constants/colors';

export const MEDAL_SIZE = 62;

export function Medal({ days, size = MEDAL_SIZE }: { days: number; size?: number }): ReactElement {
  const gradientId = useId();
  const center = size / 2;
  return (
    <View aria-hidden style={[styles.medal, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={MEDAL_COLORS.top} />
            <Stop offset={1} stopColor={MEDAL_COLORS.bottom} />
          </LinearGradient>
        </Defs>
        <Circle
          cx={center}
          cy={center}
          r={center - 1}
          fill="none"
          stroke={MEDAL_COLORS.rim}
          strokeWidth={1.25}
        />
        <Circle cx={center} cy={center} r={center - 4} fill={`url(#${gradientId})`} />
      </Svg>
      <AppText variant="heading" allowFontScaling={false} style={styles.days}>
        {days}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  medal: { alignItems: 'center', justifyContent: 'center' },
  days: { color: MEDAL_COLORS.text },
});
