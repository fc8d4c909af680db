import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { commonStrings } from '@/constants/strings/common';
import { MIN_WINDOW_WIDTH, RADIUS, SPACING } from '@/constants/theme';
import { navigateBack } from '@/hooks/navigation';
import { useMaxFontScale } from '@/hooks/useMaxFontScale';
import { useStores } from '@/hooks/useStores';

import { AppText } from './AppText';
import { Card } from './Card';
import { IconButton } from './IconButton';

interface HeaderProps {
  title: string;
  /** `back` for details, `close` for forms and exercises, `none` for tabs. */
  leftAction?: 'back' | 'close' | 'none';
  onLeftAction?: () => void;
  /** Controls at the end of the header. */
  children?: ReactNode;
}

/** The floating title bar. A long press on it starts the quick exit. */
export function Header({
  title,
  leftAction = 'back',
  onLeftAction = navigateBack,
  children,
}: HeaderProps): ReactElement {
  const { lock } = useStores();
  const maxFontScale = useMaxFontScale(MIN_WINDOW_WIDTH);
  const hasLeftAction = leftAction !== 'none';
  return (
    <Pressable accessible={false} tabIndex={-1} onLongPress={lock.startQuickExit}>
      <Card isFlush style={styles.header}>
        {hasLeftAction && (
          <IconButton
            icon={leftAction === 'back' ? 'chevron-back' : 'close'}
            label={commonStrings[leftAction]}
            onPress={onLeftAction}
          />
        )}
        <AppText
          role="heading"
          aria-level={1}
          variant={hasLeftAction ? 'heading' : 'title'}
          maxFontSizeMultiplier={maxFontScale}
          style={[styles.title, !hasLeftAction && styles.leadingTitle]}
        >
          {title}
        </AppText>
        {children}
      </Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.bar,
  },
  title: { flex: 1, paddingVertical: SPACING.sm },
  leadingTitle: { paddingLeft: SPACING.md },
});
