import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { useContentPadding } from './screenPadding';
import { ScrollViewportContext, useScrollViewport } from './useScrollViewport';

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

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  content: { gap: SPACING.md },
});
