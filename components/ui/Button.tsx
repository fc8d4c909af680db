import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { Tone } from '@/constants/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `filled` is the screen's one primary action. `muted` is text in the muted color. */
  variant?: 'filled' | 'tonal' | 'text' | 'muted';
  tone?: Tone;
  icon?: IconName;
  isSmall?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const BUTTON_MAX_FONT_SCALE = 1.6;

export function Button(props: ButtonProps): ReactElement {
  const { label, variant = 'filled', tone = 'accent', icon, isSmall, isBusy, isDisabled } = props;
  const { colors } = useTheme();
  const { backgroundColor, color } = (
    {
      filled: { backgroundColor: colors[tone], color: 'onAccent' },
      tonal: { backgroundColor: colors[`${tone}Container`], color: tone },
      text: { backgroundColor: 'transparent', color: tone },
      muted: { backgroundColor: 'transparent', color: 'textMuted' },
    } as const
  )[variant];
  const isTall = !isSmall && (variant === 'filled' || variant === 'tonal');

  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : props.onPress}
      style={[
        styles.button,
        isTall && styles.tall,
        isDisabled && styles.disabled,
        { backgroundColor },
        props.style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={color} />}
      <AppText
        variant={isSmall ? 'label' : 'bodyBold'}
        color={color}
        isCentered
        maxFontSizeMultiplier={BUTTON_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  disabled: { opacity: 0.5 },
  tall: { minHeight: 54 },
  label: { flexShrink: 1 },
});
