import type { ReactElement } from 'react';

import { SPACING } from '@/constants/theme';

import { AppText } from './AppText';

export function Footnote({
  text,
  isCentered,
}: {
  text: string;
  isCentered?: boolean;
}): ReactElement {
  return (
    <AppText
      variant="caption"
      color="textMuted"
      isCentered={isCentered}
      style={{ paddingHorizontal: SPACING.xs }}
    >
      {text}
    </AppText>
  );
}
