import { router, type Href } from 'expo-router';
import { useStore } from 'zustand';

import { isFeatureAvailable, type PremiumFeature } from '@/lib/premium';

import { useStores } from './useStores';

export function useIsFeatureAvailable(feature: PremiumFeature): boolean {
  return useStore(useStores().settings, (settings) => isFeatureAvailable(feature, settings));
}

/** Opens the Paywall. After a purchase it continues to `nextPath`, or goes back without one. */
export function openPaywall(nextPath?: Href & string): void {
  router.push({ pathname: '/paywall', params: nextPath ? { next: nextPath } : {} });
}

/** Opens `path`, through the Paywall unless `isAvailable`. */
export function openPremiumRoute(path: Href & string, isAvailable: boolean): void {
  if (isAvailable) router.push(path);
  else openPaywall(path);
}
