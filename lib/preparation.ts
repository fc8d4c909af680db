import content from '@/assets/content/preparation.json';

export interface PreparationItem {
  /** Stored in the `checkedPreparationIds` setting, so it must never change. */
  id: string;
  title: string;
  detail: string;
}

interface PreparationSection {
  title: string;
  items: PreparationItem[];
}

export const PREPARATION_SECTIONS: PreparationSection[] = content.sections;

export function togglePreparationItem(checkedIds: string[], itemId: string): string[] {
  return checkedIds.includes(itemId)
    ? checkedIds.filter((id) => id !== itemId)
    : [...checkedIds, itemId];
}
