import { router } from 'expo-router';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { journalStrings } from '@/constants/strings/journal';
import { SPACING } from '@/constants/theme';
import { useJournalEntries } from '@/hooks/useJournalEntries';
import { useStores } from '@/hooks/useStores';
import { searchEntries } from '@/lib/journal';

import { DraftList } from './DraftList';
import { EntryCard } from './EntryCard';
import { PromptShortcuts } from './PromptShortcuts';

export function JournalScreen(): ReactElement {
  const entries = useJournalEntries('journal');
  const hasDrafts = useStore(useStores().journal.drafts, ({ drafts }) => drafts.length > 0);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(() => searchEntries(entries, deferredQuery), [entries, deferredQuery]);
  const isSearching = query !== '';

  const listHeader = (
    <View style={styles.items}>
      {(entries.length > 0 || isSearching) && (
        <SearchField label={journalStrings.search} value={query} onChange={setQuery} />
      )}
      {!isSearching && (
        <>
          <PromptShortcuts />
          {hasDrafts && <DraftList />}
          {entries.length > 0 && <SectionHeading title={journalStrings.entries} />}
        </>
      )}
    </View>
  );

  function renderEmptyState(): ReactElement | null {
    if (isSearching) return <EmptyState icon="search" {...journalStrings.noMatches} />;
    return hasDrafts ? null : <EmptyState icon="create" {...journalStrings.empty} />;
  }

  return (
    <Screen
      header={<Header title={journalStrings.title} />}
      footer={
        <Button
          label={journalStrings.newEntry}
          icon="add"
          onPress={() => router.push('/journal/new')}
        />
      }
      isScrollable={false}
    >
      <ScreenList
        data={matches}
        initialNumToRender={4}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <EntryCard entry={item} />}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={renderEmptyState()}
        contentContainerStyle={styles.items}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  items: { gap: SPACING.md },
});
