import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { commonStrings } from '@/constants/strings/common';
import { CHROME_MAX_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import { navigateBack } from '@/hooks/navigation';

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

export function Header({
  title,
  leftAction = 'back',
  onLeftAction = navigateBack,
  children,
}: HeaderProps): ReactElement {
  const hasLeftAction = leftAction !== 'none';
  return (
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
        maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
        style={[styles.title, !hasLeftAction && styles.leadingTitle]}
      >
        {title}
      </AppText>
      {children}
    </Card>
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
