import { memo, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OptionalContactSwitcher } from '@/components/contacts/ContactSwitcher';
import { ReadOnlyNotice } from '@/components/contacts/ReadOnlyNotice';
import { RowGroupItem } from '@/components/ui/RowGroup';
import { ScreenList } from '@/components/ui/ScreenList';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { useStartOfToday } from '@/hooks/useStartOfToday';
import type { ContactRecord } from '@/lib/schemas/contact';
import type { LogEntry } from '@/lib/sortedLog';
import { getLocalDate, type Timestamp } from '@/lib/time';

interface LogListProps<T extends LogEntry> {
  contact: ContactRecord;
  /** Newest first. */
  entries: T[];
  Row: ComponentType<{ entry: T }>;
  /** How many entries fill the screen. */
  initialRowCount: number;
  emptyState: ReactElement;
  /** Shown above the entries, and scrolls with them. */
  children: ReactNode;
}

/** A virtualized list in which consecutive entries of one recorded local date share a card. */
export function LogList<T extends LogEntry>(props: LogListProps<T>): ReactElement {
  const { contact, entries, Row, initialRowCount, emptyState, children } = props;

  function renderEntry({ item, index }: { item: T; index: number }): ReactElement {
    const isFirst = !isSameLocalDate(item, entries[index - 1]);
    return (
      <View>
        {isFirst && <DayHeading timestamp={item.occurredAt} />}
        <RowGroupItem isFirst={isFirst} isLast={!isSameLocalDate(item, entries[index + 1])}>
          <Row entry={item} />
        </RowGroupItem>
      </View>
    );
  }

  return (
    <ScreenList
      data={entries}
      // Rows hold no state, so keying by index lets a search update them instead of remounting them.
      keyExtractor={(_entry, index) => String(index)}
      renderItem={renderEntry}
      initialNumToRender={initialRowCount}
      ListEmptyComponent={emptyState}
      ListHeaderComponent={
        <View style={styles.header}>
          <OptionalContactSwitcher contact={contact} />
          <ReadOnlyNotice contact={contact} />
          {children}
        </View>
      }
    />
  );
}

function isSameLocalDate(entry: LogEntry, neighbor: LogEntry | undefined): boolean {
  return (
    neighbor !== undefined && getLocalDate(entry.occurredAt) === getLocalDate(neighbor.occurredAt)
  );
}

const DayHeading = memo(function DayHeading({ timestamp }: { timestamp: Timestamp }): ReactElement {
  const title = useFormatter().formatDayHeading(timestamp, useStartOfToday());
  return <SectionHeading title={title} style={styles.dayHeading} />;
});

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  dayHeading: { marginTop: SPACING.lg, marginBottom: SPACING.sm },
});
