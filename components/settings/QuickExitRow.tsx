import { useState, type ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { commonStrings } from '@/constants/strings/common';
import { lockStrings } from '@/constants/strings/lock';
import { settingsStrings } from '@/constants/strings/settings';
import { useStores } from '@/hooks/useStores';

export function QuickExitRow(): ReactElement {
  const { lock } = useStores();
  const [isOpen, setIsOpen] = useState(false);
  const { paragraphs, action } = settingsStrings.quickExitSheet;
  return (
    <>
      <ListRow
        icon="exit-outline"
        title={lockStrings.quickExit}
        subtitle={settingsStrings.quickExitHint}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ConfirmSheet
          title={lockStrings.quickExit}
          message={paragraphs.join('\n\n')}
          confirmLabel={action}
          cancelLabel={commonStrings.done}
          onConfirm={lock.startQuickExit}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
