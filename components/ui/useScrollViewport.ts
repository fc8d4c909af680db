import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type RefObject,
} from 'react';
import { AccessibilityInfo, type ScrollView, type ScrollViewProps, type View } from 'react-native';

import { BAR_OVERLAP, SPACING } from '@/constants/theme';

interface ScrollViewport {
  /** Height that the header, the footer and the keyboard leave visible. */
  height: number;
  /** Keeps `field` visible through later layout changes, until it is set to `null`. */
  setFocusedField: (field: View | null) => void;
  /** Scrolls `view` into the visible area once. Of several calls in one render, the first wins. */
  revealView: (view: View | null) => void;
}

/** Outside a scrolling screen nothing scrolls, so a field stays short enough to clear the keyboard. */
export const ScrollViewportContext = createContext<ScrollViewport>({
  height: 180,
  setFocusedField: () => undefined,
  revealView: () => undefined,
});

const UNMEASURED_HEIGHT = 600;

/** Lets the layout that prompted a reveal settle before the view is measured. */
const REVEAL_DELAY_MS = 50;

interface ScrollViewportController {
  viewport: ScrollViewport;
  scrollViewProps: ScrollViewProps;
}

/** `contentRef` is the scroll view's only child, which views are measured against. */
export function useScrollViewport(
  scrollRef: RefObject<ScrollView | null>,
  contentRef: RefObject<View | null>,
): ScrollViewportController {
  const scrollOffset = useRef(0);
  const revealTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [focusedField, setFocusedField] = useState<View | null>(null);
  const [height, setHeight] = useState(UNMEASURED_HEIGHT);

  /** `edge` is the one that stays visible when `view` is taller than the viewport. */
  const scrollToView = useCallback(
    (view: View | null, edge: 'top' | 'bottom') => {
      if (!contentRef.current) return;
      view?.measureLayout(contentRef.current, (_left, top, _width, viewHeight) => {
        const bottomOffset = top + viewHeight + SPACING.sm - height;
        const topOffset = edge === 'top' ? top - BAR_OVERLAP - SPACING.sm : Infinity;
        const offset = Math.min(topOffset, Math.max(scrollOffset.current, bottomOffset));
        if (offset === scrollOffset.current) return;
        void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) =>
          scrollRef.current?.scrollTo({ y: offset, animated: !isReduced }),
        );
      });
    },
    [contentRef, scrollRef, height],
  );

  const revealFocusedField = useCallback(
    () => scrollToView(focusedField, 'bottom'),
    [scrollToView, focusedField],
  );
  useEffect(revealFocusedField, [revealFocusedField]);
  useEffect(() => () => clearTimeout(revealTimer.current), []);

  const viewport = useMemo<ScrollViewport>(
    () => ({
      height: height - BAR_OVERLAP,
      setFocusedField,
      revealView(view) {
        revealTimer.current ??= setTimeout(() => {
          revealTimer.current = undefined;
          scrollToView(view, 'top');
        }, REVEAL_DELAY_MS);
      },
    }),
    [height, scrollToView],
  );

  return {
    viewport,
    scrollViewProps: {
      scrollEventThrottle: 64,
      onScroll: ({ nativeEvent }) => (scrollOffset.current = nativeEvent.contentOffset.y),
      // A screen that is hidden beneath another reports a height of zero.
      onLayout: ({ nativeEvent }) =>
        nativeEvent.layout.height > 0 && setHeight(nativeEvent.layout.height),
      onContentSizeChange: revealFocusedField,
    },
  };
}
