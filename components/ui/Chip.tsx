import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useHaptics } from '@/hooks/useHaptics';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function Chip({
  label,
  accessibilityLabel,
  role = 'radio',
  isSelected,
  onPress,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const playHaptic = useHaptics();
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={isSelected}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      style={[styles.target, role === 'radio' && styles.threePerLine]}
    >
      <View
        style={[
          styles.pill,
          isSelected
            ? { backgroundColor: colors.accent, borderColor: colors.accent }
            : { backgroundColor: colors.surface, borderColor: colors.outline },
        ]}
      >
        <AppText variant="label" color={isSelected ? 'onAccent' : 'text'} isCentered>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    flexGrow: 1,
    maxWidth: '100%',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 3,
  },
  threePerLine: { minWidth: '27%' },
  pill: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 9,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.bar,
  },
});
