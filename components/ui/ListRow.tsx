import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { ColorName, Tone } from '@/constants/colors';
import { commonStrings } from '@/constants/strings/common';
import { SPACING } from '@/constants/theme';
import { useMaxFontScale } from '@/hooks/useMaxFontScale';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Touchable } from './Touchable';

export interface ListRowProps extends Pick<
  ViewProps,
  'role' | 'aria-label' | 'aria-checked' | 'aria-expanded'
> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  subtitleLineCount?: number;
  /** Drawn in a badge of `tone`. */
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. Pass `null` for nothing. */
  trailing?: ReactNode;
  /** Shows a padlock, and says that the row needs Premium. */
  isLocked?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

/** Window width, in scaled text, below which single words would break beside the row's icons. */
const MIN_ROW_WIDTH = 190;

export function ListRow(props: ListRowProps): ReactElement {
  const {
    title,
    titleColor,
    subtitle,
    subtitleLineCount,
    icon,
    tone,
    leading,
    trailing,
    isLocked,
    isDisabled,
    onPress,
    ...accessibilityProps
  } = props;
  const maxFontScale = useMaxFontScale(MIN_ROW_WIDTH);
  const content = (
    <>
      {icon ? <IconBadge name={icon} tone={tone} /> : leading}
      <View style={styles.text}>
        <AppText variant="bodyBold" color={titleColor} maxFontSizeMultiplier={maxFontScale}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="detail"
            color="textMuted"
            numberOfLines={subtitleLineCount}
            maxFontSizeMultiplier={maxFontScale}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
      {trailing === undefined && onPress && (
        <Icon name={isLocked ? 'lock-closed' : 'chevron-forward'} size={18} color="textMuted" />
      )}
    </>
  );
  if (!onPress) {
    return (
      <View {...accessibilityProps} style={styles.row}>
        {content}
      </View>
    );
  }
  const label = [title, subtitle, isLocked && commonStrings.premium].filter(Boolean).join(', ');
  return (
    <Touchable
      aria-label={label}
      {...accessibilityProps}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
