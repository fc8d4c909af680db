import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { journalStrings } from '@/constants/strings/journal';
import { UNSENT_LETTER_PROMPT_ID } from '@/lib/prompts';

import { PromptSheet } from './PromptSheet';

function openNewEntry(promptId: string): void {
  router.push({ pathname: '/journal/new', params: { promptId } });
}

export function PromptShortcuts(): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          {...journalStrings.starters.prompt}
          icon="bulb-outline"
          onPress={() => setIsSheetOpen(true)}
        />
        <ListRow
          {...journalStrings.starters.letter}
          icon="mail-outline"
          tone="script"
          onPress={() => openNewEntry(UNSENT_LETTER_PROMPT_ID)}
        />
      </RowGroup>
      {isSheetOpen && <PromptSheet onSelect={openNewEntry} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
