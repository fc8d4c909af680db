import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';

import { LogList } from '@/components/logs/LogList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footnote } from '@/components/ui/Footnote';
import { redFlagStrings } from '@/constants/strings/redFlags';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLogEntries } from '@/hooks/useLogEntries';
import { useStores } from '@/hooks/useStores';
import { filterRedFlags, type RedFlagFilter } from '@/lib/redFlags';
import type { ContactRecord } from '@/lib/schemas/contact';

import { NoRedFlagsState } from './NoRedFlagsState';
import { RedFlagFilters } from './RedFlagFilters';
import { RedFlagRow } from './RedFlagRow';

const EMPTY_FILTER: RedFlagFilter = { query: '', categories: [] };

export function RedFlagList({ contact }: { contact: ContactRecord }): ReactElement {
  const strings = redFlagStrings.list;
  const redFlags = useLogEntries(useStores().redFlags, contact.id);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  // Deferring the filter lets a keystroke show before thousands of descriptions are searched.
  const deferredFilter = useDeferredValue(filter);
  const matches = useMemo(
    () => filterRedFlags(redFlags, deferredFilter),
    [redFlags, deferredFilter],
  );
  const matchSummary =
    matches.length < redFlags.length
      ? strings.matchCount(matches.length, redFlags.length)
      : undefined;
  useAnnouncement(matchSummary);

  const emptyState =
    redFlags.length === 0 ? (
      <NoRedFlagsState contactId={contact.id} />
    ) : (
      <EmptyState icon="search" {...strings.noMatches}>
        <Button
          label={strings.clearFilters}
          variant="tonal"
          isSmall
          onPress={() => setFilter(EMPTY_FILTER)}
        />
      </EmptyState>
    );

  return (
    <LogList
      contact={contact}
      entries={matches}
      Row={RedFlagRow}
      initialRowCount={4}
      emptyState={emptyState}
    >
      {redFlags.length > 0 && <RedFlagFilters filter={filter} onChange={setFilter} />}
      {matchSummary && <Footnote text={matchSummary} />}
    </LogList>
  );
}
