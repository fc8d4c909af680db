import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Animated, StyleSheet, View } from 'react-native';

import { DURATION_MS } from '@/constants/motion';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const THUMB_TRAVEL = 20;

/**
 * The drawing of a switch. The pressable around it carries the role and the state.
 * It uses React Native's Animated, because loading Reanimated would delay the urge form.
 */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const { colors } = useTheme();
  const toValue = isOn ? THUMB_TRAVEL : 0;
  const [translateX] = useState(() => new Animated.Value(toValue));

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
      const duration = isReduced ? 0 : DURATION_MS.control;
      Animated.timing(translateX, { toValue, duration, useNativeDriver: false }).start();
    });
  }, [toValue, translateX]);

  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.outline }]}>
      <Animated.View
        style={[styles.thumb, { backgroundColor: colors.switchThumb, transform: [{ translateX }] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, height: 30, padding: 3, borderRadius: RADIUS.pill },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill },
});
