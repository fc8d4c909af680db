import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { scriptStrings } from '@/constants/strings/scripts';
import { SCRIPT_CATEGORIES, type ScriptCategory } from '@/lib/schemas/script';

interface CategoryTabsProps {
  value: ScriptCategory;
  onChange: (category: ScriptCategory) => void;
}

export function CategoryTabs({ value, onChange }: CategoryTabsProps): ReactElement {
  return (
    <SegmentedControl
      label={scriptStrings.category}
      options={SCRIPT_CATEGORIES}
      optionLabels={scriptStrings.categories}
      value={value}
      onChange={onChange}
    />
  );
}
