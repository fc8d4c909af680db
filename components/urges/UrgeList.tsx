import { useMemo, type ReactElement } from 'react';

import { LogList } from '@/components/logs/LogList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { urgeStrings } from '@/constants/strings/urges';
import { useIsContactWritable } from '@/hooks/useContacts';
import { useLogEntries } from '@/hooks/useLogEntries';
import { useStores } from '@/hooks/useStores';
import type { ContactRecord } from '@/lib/schemas/contact';

import { UrgeRow } from './UrgeRow';

export function UrgeList({ contact }: { contact: ContactRecord }): ReactElement {
  const { summary, empty, emptyReadOnly } = urgeStrings.list;
  const urges = useLogEntries(useStores().urges, contact.id);
  const isWritable = useIsContactWritable(contact.id);
  const noContactCount = useMemo(
    () => urges.length - urges.filter(({ contacted }) => contacted).length,
    [urges],
  );

  return (
    <LogList
      contact={contact}
      entries={urges}
      Row={UrgeRow}
      initialRowCount={7}
      emptyState={
        <EmptyState
          icon="pulse"
          tone="urge"
          title={empty.title}
          message={isWritable ? empty.message : emptyReadOnly}
        />
      }
    >
      {noContactCount > 0 && (
        <Notice icon="sparkles" tone="success" title={summary(noContactCount, urges.length)} />
      )}
    </LogList>
  );
}
