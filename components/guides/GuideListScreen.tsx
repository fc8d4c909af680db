import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TabScreen } from '@/components/shell/TabScreen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScreenList } from '@/components/ui/ScreenList';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { guideStrings } from '@/constants/strings/guides';
import { SPACING } from '@/constants/theme';
import { useSelectedContact } from '@/hooks/useContacts';
import { searchGuides } from '@/lib/guides';

import { GuideOverview } from './GuideOverview';
import { GuideRow } from './GuideRow';

const INITIAL_SECTION_COUNT = 2;

export function GuideListScreen(): ReactElement {
  const contact = useSelectedContact();
  const [query, setQuery] = useState('');
  return (
    <TabScreen tab="guides" isScrollable={false}>
      <ScreenList
        data={searchGuides(query)}
        keyExtractor={({ group }) => group}
        initialNumToRender={INITIAL_SECTION_COUNT}
        ListHeaderComponent={
          <View style={styles.header}>
            {/* Hidden during a search, so that the results fit above the keyboard. */}
            {query === '' && <GuideOverview contact={contact} />}
            <SearchField label={guideStrings.search} value={query} onChange={setQuery} />
          </View>
        }
        ListEmptyComponent={
          <EmptyState icon="search-outline" {...guideStrings.noResults}>
            <Button label={guideStrings.showAll} variant="tonal" onPress={() => setQuery('')} />
          </EmptyState>
        }
        renderItem={({ item: { group, guides } }) => (
          <View style={styles.section}>
            <SectionHeading title={guideStrings.groups[group]} />
            <RowGroup>
              {guides.map((guide) => (
                <GuideRow key={guide.id} guide={guide} contact={contact} />
              ))}
            </RowGroup>
          </View>
        )}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  section: { gap: SPACING.md, paddingTop: SPACING.md },
});
