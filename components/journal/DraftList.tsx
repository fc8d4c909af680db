import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { SectionHeading } from '@/components/ui/SectionHeading';
import { journalStrings } from '@/constants/strings/journal';
import { useStores } from '@/hooks/useStores';

import { DraftErrorNotice } from './DraftErrorNotice';
import { EntryCard } from './EntryCard';

export function DraftList(): ReactElement {
  const { journal } = useStores();
  const drafts = useStore(journal.drafts, (state) => state.drafts);
  return (
    <>
      <SectionHeading title={journalStrings.drafts} />
      <DraftErrorNotice />
      {drafts.map((draft) => (
        <EntryCard
          key={draft.id}
          entry={draft}
          draftLabel={journal.find(draft.id) ? journalStrings.unsavedChanges : journalStrings.draft}
        />
      ))}
    </>
  );
}
