import {
  createContext,
  use,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  FlatList,
  ScrollView,
  StyleSheet,
  View,
  type FlatListProps,
  type ViewStyle,
} from 'react-native';

import { BAR_OVERLAP, SPACING } from '@/constants/theme';

/** How far the scrolling area extends beneath the header and beneath the tab bar. */
export const ScreenOverlapContext = createContext({ top: 0, bottom: 0 });

interface ScrollViewport {
  /** Height that the header, the footer and the keyboard leave visible. */
  height: number;
  setFocusedField: (field: View | null) => void;
}

const UNMEASURED_HEIGHT = 600;

export const ScrollViewportContext = createContext<ScrollViewport>({
  height: UNMEASURED_HEIGHT,
  setFocusedField: () => undefined,
});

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
  const scrollOffset = useRef(0);
  const [focusedField, setFocusedField] = useState<View | null>(null);
  const [height, setHeight] = useState(UNMEASURED_HEIGHT);

  const revealFocusedField = useCallback(() => {
    if (!contentRef.current) return;
    focusedField?.measureLayout(contentRef.current, (_left, top, _width, fieldHeight) => {
      const minOffset = top + fieldHeight + SPACING.sm - height;
      if (minOffset > scrollOffset.current) scrollRef.current?.scrollTo({ y: minOffset });
    });
  }, [focusedField, height]);
  useEffect(revealFocusedField, [revealFocusedField]);

  const viewport = useMemo(() => ({ height: height - BAR_OVERLAP, setFocusedField }), [height]);

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}

      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={64}
      onScroll={(event) => (scrollOffset.current = event.nativeEvent.contentOffset.y)}
      onLayout={(event) =>
        event.nativeEvent.layout.height > 0 && setHeight(event.nativeEvent.layout.height)
      }
      onContentSizeChange={revealFocusedField}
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
