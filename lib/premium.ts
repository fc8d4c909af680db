import { AppError } from './errors';
import type { Settings } from './schemas/settings';

/** The single table of what needs a subscription. Anything absent from it is free. */
export const PREMIUM_FEATURES = [
  'insights',
  'allScripts',
  'customScripts',
  'breathingPatterns',
  'grounding',
  'reflection',
  'focusWindows',
  'multipleContacts',
  'lock',
  'export',
] as const;

export type PremiumFeature = (typeof PREMIUM_FEATURES)[number];
type Entitlement = Pick<Settings, 'entitlementPremium'>;

export function isFeatureAvailable(feature: PremiumFeature, entitlement: Entitlement): boolean {
  return entitlement.entitlementPremium || !PREMIUM_FEATURES.includes(feature);
}

export function assertFeatureAvailable(feature: PremiumFeature, entitlement: Entitlement): void {
  if (!isFeatureAvailable(feature, entitlement)) {
    throw new AppError('premiumRequired', `feature "${feature}" requires entitlementPremium`);
  }
}
