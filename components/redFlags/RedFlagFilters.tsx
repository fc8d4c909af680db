import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { SearchField } from '@/components/ui/SearchField';
import { redFlagStrings } from '@/constants/strings/redFlags';
import { SPACING } from '@/constants/theme';
import type { RedFlagFilter } from '@/lib/redFlags';
import { RED_FLAG_CATEGORIES, type RedFlagCategory } from '@/lib/schemas/redFlag';

interface RedFlagFiltersProps {
  filter: RedFlagFilter;
  onChange: (filter: RedFlagFilter) => void;
}

export function RedFlagFilters({ filter, onChange }: RedFlagFiltersProps): ReactElement {
  function toggleCategory(category: RedFlagCategory): void {
    const categories = filter.categories.includes(category)
      ? filter.categories.filter((candidate) => candidate !== category)
      : [...filter.categories, category];
    onChange({ ...filter, categories });
  }

  return (
    <>
      <SearchField
        label={redFlagStrings.list.search}
        value={filter.query}
        onChange={(query) => onChange({ ...filter, query })}
      />
      <ScrollView
        horizontal
        role="group"
        aria-label={redFlagStrings.list.filter}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.chips}
      >
        {RED_FLAG_CATEGORIES.map((category) => (
          <Chip
            key={category}
            role="checkbox"
            label={redFlagStrings.categories[category]}
            isSelected={filter.categories.includes(category)}
            onPress={() => toggleCategory(category)}
          />
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SPACING.lg, marginVertical: -3 },
  chips: { gap: 6, paddingHorizontal: SPACING.lg },
});
