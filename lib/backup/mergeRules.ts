import type { ContactRecord } from '@/lib/schemas/contact';
import type { Settings } from '@/lib/schemas/settings';

import { isUnusedPlaceholder } from './orphanedRecords';
import { getNewRecords } from './recordKey';

/**
 * A contact's start, relapses and milestones are one timeline, and the phone's is kept whole.
 * A relapse that only `restored` has was undone here, or covers days that are already counted.
 */
export function mergeContact(
  existing: ContactRecord | undefined,
  restored: ContactRecord,
): ContactRecord {
  if (!existing) return restored;
  const isPlaceholderReplaced = isUnusedPlaceholder(existing) && !isUnusedPlaceholder(restored);
  const contact = isPlaceholderReplaced ? restored : existing;
  const newProgress = getNewRecords(restored.guideProgress, existing.guideProgress);
  if (contact === existing && newProgress.length === 0) return existing;
  return { ...contact, guideProgress: [...existing.guideProgress, ...newProgress] };
}

/** Only a phone that is still at Welcome takes preferences. None takes the lock or entitlement. */
export function getRestoredSettings(existing: Settings, restored: Settings): Partial<Settings> {
  const preferences = existing.onboarded ? existing : restored;
  return {
    onboarded: true,
    theme: preferences.theme,
    hapticsEnabled: preferences.hapticsEnabled,
    breathingHapticsEnabled: preferences.breathingHapticsEnabled,
    breathingTonesEnabled: preferences.breathingTonesEnabled,
    selectedContactId: preferences.selectedContactId,
    safetyCountryCode: existing.safetyCountryCode ?? restored.safetyCountryCode,
    checkedPreparationIds: [
      ...new Set([...existing.checkedPreparationIds, ...restored.checkedPreparationIds]),
    ],
  };
}
