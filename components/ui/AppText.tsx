import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { TYPOGRAPHY, type TextVariant } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives digits equal widths, for numbers that tick. */
  isTabular?: boolean;
}

/** Large variants scale less than body text, as in the system's own type ramp. */
const MAX_SCALED_FONT_SIZE = 40;

export function AppText(props: AppTextProps): ReactElement {
  const { variant = 'body', color = 'text', isCentered, isTabular, style, ...textProps } = props;
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={Math.max(1, MAX_SCALED_FONT_SIZE / TYPOGRAPHY[variant].fontSize)}
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], minWidth: 0, maxWidth: '100%' },
        isCentered && { textAlign: 'center' },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
