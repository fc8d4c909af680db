import * as v from 'valibot';

import { idSchema, timestampSchema } from './fields';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export const settingsSchema = v.object({
  onboarded: v.optional(v.boolean(), false),
  lockEnabled: v.optional(v.boolean(), false),
  entitlementPremium: v.optional(v.boolean(), false),
  entitlementCheckedAt: v.optional(timestampSchema),
  lapseNoticePending: v.optional(v.boolean(), false),
  /** Set when a lapse switched the lock off, until the user answers the offer to turn it on. */
  lockDisabledByLapse: v.optional(v.boolean(), false),
  theme: v.optional(v.picklist(THEME_PREFERENCES), 'system'),
  hapticsEnabled: v.optional(v.boolean(), true),
  breathingHapticsEnabled: v.optional(v.boolean(), false),
  breathingTonesEnabled: v.optional(v.boolean(), false),
  /** The contact that the tabs show. */
  selectedContactId: v.optional(idSchema),
  /** The contact that stays writable when the free tier holds several. */
  activeContactId: v.optional(idSchema),
  /** Overrides the phone's region on Safety. */
  safetyCountryCode: v.optional(v.string()),
  /** Ticked items of the "Before you block" checklist. */
  checkedPreparationIds: v.optional(v.array(idSchema), []),
  /** Damaged storage keys that the user has already been told about. */
  acknowledgedDamagedKeys: v.optional(v.array(v.string()), []),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = v.parse(settingsSchema, {});
