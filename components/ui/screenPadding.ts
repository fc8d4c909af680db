import { createContext, use } from 'react';
import type { ViewStyle } from 'react-native';

import { SPACING } from '@/constants/theme';

/** How far the scrolling area extends beneath the header and beneath the tab bar. */
export const ScreenOverlapContext = createContext({ top: 0, bottom: 0 });

export function useContentPadding(): ViewStyle {
  const { top, bottom } = use(ScreenOverlapContext);
  return {
    paddingTop: top && top + SPACING.md,
    paddingBottom: bottom + SPACING.md,
    paddingHorizontal: SPACING.lg,
  };
}
