import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { DURATION_MS } from '@/constants/motion';
import { RADIUS } from '@/constants/theme';
import { useHaptics } from '@/hooks/useHaptics';
import { useTheme } from '@/hooks/useTheme';

import { ListRow, type ListRowProps } from './ListRow';

const THUMB_TRAVEL = 20;

/** The drawing of a switch. The pressable around it carries the role and the state. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(
    () => ({
      transform: [
        { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: DURATION_MS.control }) },
      ],
    }),
    [isOn],
  );
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.outline }]}>
      <Animated.View style={[styles.thumb, { backgroundColor: colors.switchThumb }, thumbStyle]} />
    </View>
  );
}

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'isDisabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({
  title,
  subtitle,
  icon,
  tone,
  isDisabled,
  value,
  onChange,
}: SwitchRowProps): ReactElement {
  const playHaptic = useHaptics();
  return (
    <ListRow
      {...{ title, subtitle, icon, tone, isDisabled }}
      role="switch"
      aria-checked={value}
      trailing={
        <View style={isDisabled && styles.disabled}>
          <SwitchIndicator isOn={value} />
        </View>
      }
      onPress={() => {
        playHaptic('selection');
        onChange(!value);
      }}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.35 },
  track: { width: 50, height: 30, padding: 3, borderRadius: RADIUS.pill },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill },
});
