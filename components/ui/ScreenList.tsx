import type { ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import { useContentPadding } from './screenPadding';

/**
 * A virtualized list for a `Screen` with `isScrollable={false}`. Items own their spacing.
 * Set `initialNumToRender` to the number of items that fill a tall phone.
 */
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
      maxToRenderPerBatch={5}
      windowSize={5}
      {...listProps}
      contentContainerStyle={[{ flexGrow: 1 }, contentPadding, contentContainerStyle]}
    />
  );
}
