import { useMemo, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BAR_OVERLAP, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { ScreenOverlapContext } from './screenPadding';
import { ScreenScrollView } from './ScreenScrollView';
import { ToastOutlet } from './ToastOutlet';

export interface ScreenProps {
  /** A `Header`. It stays fixed, and content scrolls beneath it. */
  header?: ReactNode;
  /** Fixed under the header, such as a `SegmentedControl`. */
  subheader?: ReactNode;
  /** Pinned above the keyboard. Holds the primary button. */
  footer?: ReactNode;
  /** Pass `false` when the child is a `ScreenList` or its own `ScreenScrollView`. */
  isScrollable?: boolean;
  hasTabBar?: boolean;
  children: ReactNode;
}

/** Owns the safe areas, the keyboard, scrolling, the gap between cards and the toast position. */
export function Screen({
  header,
  subheader,
  footer,
  isScrollable = true,
  hasTabBar,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const top = header ? BAR_OVERLAP : 0;
  const bottom = hasTabBar && !footer ? BAR_OVERLAP : 0;
  const overlap = useMemo(() => ({ top, bottom }), [top, bottom]);
  const paddingBottom = hasTabBar ? BAR_OVERLAP : insets.bottom;

  return (
    <View style={[styles.fill, { backgroundColor: colors.background, paddingBottom }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View
          style={[styles.header, { paddingTop: Math.max(insets.top + SPACING.xs, SPACING.md) }]}
        >
          {header}
          {subheader}
        </View>
        <View style={[styles.fill, { marginTop: -top, marginBottom: -bottom }]}>
          <ScreenOverlapContext value={overlap}>
            {isScrollable ? <ScreenScrollView>{children}</ScreenScrollView> : children}
          </ScreenOverlapContext>
          <ToastOutlet bottomOffset={bottom} />
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { zIndex: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});
