import { createContext, use, useRef, type ReactElement, type ReactNode } from 'react';
import {
  FlatList,
  ScrollView,
  StyleSheet,
  View,
  type FlatListProps,
  type ViewStyle,
} from 'react-native';

import { SPACING } from '@/constants/theme';

import { ScrollViewportContext, useScrollViewport } from './useScrollViewport';

/** How far the scrolling area extends beneath the header and beneath the tab bar. */
export const ScreenOverlapContext = createContext({ top: 0, bottom: 0 });

function useContentPadding(): ViewStyle {
  const { top, bottom } = use(ScreenOverlapContext);
  return {
    paddingTop: top && top + SPACING.md,
    paddingBottom: bottom + SPACING.md,
    paddingHorizontal: SPACING.lg,
  };
}

/** A screen's scrolling content. Keeps the focused text field inside the visible area. */
export function ScreenScrollView({ children }: { children: ReactNode }): ReactElement {
  const contentPadding = useContentPadding();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const { viewport, scrollViewProps } = useScrollViewport(scrollRef, contentRef);
  return (
    <ScrollView
      {...scrollViewProps}
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.fill}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.fill, styles.content, contentPadding]}
      >
        <ScrollViewportContext value={viewport}>{children}</ScrollViewportContext>
      </View>
    </ScrollView>
  );
}

/** A virtualized list for a `Screen` with `isScrollable={false}`. Items own their spacing. */
export function ScreenList<Item>({
  contentContainerStyle,
  ...listProps
}: FlatListProps<Item>): ReactElement {
  const contentPadding = useContentPadding();
  return (
    <FlatList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      initialNumToRender={10}
      windowSize={7}
      {...listProps}
      contentContainerStyle={[styles.fill, contentPadding, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  content: { gap: SPACING.md },
});
