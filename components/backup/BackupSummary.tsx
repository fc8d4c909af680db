import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { backupStrings, restoreStrings } from '@/constants/strings/backup';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatter } from '@/hooks/useFormatter';
import type { ListCount } from '@/lib/backup/restorePreview';
import type { Timestamp } from '@/lib/time';

export type BackupSource = keyof typeof restoreStrings.sources;

const LIST_ICONS = {
  contacts: { icon: 'people-outline', tone: 'accent' },
  redFlags: { icon: 'flag-outline', tone: 'redFlag' },
  urges: { icon: 'pulse-outline', tone: 'urge' },
  journalEntries: { icon: 'create-outline', tone: 'success' },
  scripts: { icon: 'chatbubble-ellipses-outline', tone: 'script' },
  focusWindows: { icon: 'moon-outline', tone: 'accent' },
} as const;

export function BackupSourceCard({
  source,
  exportedAt,
}: {
  source: BackupSource;
  exportedAt: Timestamp;
}): ReactElement {
  const dateTime = useFormatter().formatDateTime(exportedAt, useCurrentTime());
  return (
    <Card isFlush>
      <ListRow
        icon={source === 'file' ? 'document-outline' : 'help-buoy-outline'}
        tone="success"
        title={restoreStrings.sources[source]}
        subtitle={restoreStrings.savedAt(dateTime)}
      />
    </Card>
  );
}

function describeExistingCount({ totalCount, existingCount }: ListCount): string | undefined {
  if (existingCount === 0) return undefined;
  return existingCount === totalCount
    ? restoreStrings.allExisting
    : restoreStrings.existingCount(existingCount);
}

/** Lists how many records of each kind a backup holds. Contacts show even when there are none. */
export function BackupCounts({ listCounts }: { listCounts: ListCount[] }): ReactElement {
  return (
    <RowGroup>
      {listCounts
        .filter(({ listName, totalCount }) => totalCount > 0 || listName === 'contacts')
        .map((listCount) => {
          const title = backupStrings.listName(listCount.listName);
          const count = listCount.totalCount.toLocaleString();
          return (
            <ListRow
              key={listCount.listName}
              {...LIST_ICONS[listCount.listName]}
              role="group"
              aria-label={`${title}: ${count}`}
              title={title}
              subtitle={describeExistingCount(listCount)}
              trailing={
                <AppText variant="heading" isTabular>
                  {count}
                </AppText>
              }
            />
          );
        })}
    </RowGroup>
  );
}
