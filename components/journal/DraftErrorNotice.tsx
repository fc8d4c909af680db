import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { commonStrings } from '@/constants/strings/common';
import { journalStrings } from '@/constants/strings/journal';
import { useStores } from '@/hooks/useStores';

/** Renders nothing while every draft is stored. */
export function DraftErrorNotice(): ReactElement | null {
  const { drafts } = useStores().journal;
  const hasWriteError = useStore(drafts, (state) => state.hasWriteError);
  if (!hasWriteError) return null;
  return (
    <Notice icon="alert-circle" tone="error" {...journalStrings.draftWriteFailed}>
      <Button label={commonStrings.retry} tone="error" isSmall onPress={drafts.flush} />
    </Notice>
  );
}
