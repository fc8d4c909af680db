import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { commonStrings } from '@/constants/strings/common';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export function LoadingState(): ReactElement {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={commonStrings.loading}
      size="large"
      color={colors.accent}
      style={{ flexGrow: 1, padding: SPACING.xxl }}
    />
  );
}
