import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { commonStrings } from '@/constants/strings/common';
import { premiumFeatureStrings } from '@/constants/strings/premiumFeatures';
import { openPaywall, useIsFeatureAvailable } from '@/hooks/usePremium';
import type { PremiumFeature } from '@/lib/premium';

import { FEATURE_ICONS } from './featureIcons';

/** Describes a locked `feature`, with a way to the Paywall. */
export function LockedState({ feature }: { feature: PremiumFeature }): ReactElement {
  return (
    <EmptyState {...FEATURE_ICONS[feature]} {...premiumFeatureStrings[feature]}>
      <Button label={commonStrings.seePremium} onPress={() => openPaywall()} />
    </EmptyState>
  );
}

export function LockedScreen({ feature }: { feature: PremiumFeature }): ReactElement {
  return (
    <Screen header={<Header title={commonStrings.premium} />}>
      <LockedState feature={feature} />
    </Screen>
  );
}

/** Wraps a route, so that no link or stale history entry reaches a locked `feature`. */
export function PremiumGate({
  feature,
  children,
}: {
  feature: PremiumFeature;
  children: ReactNode;
}): ReactNode {
  return useIsFeatureAvailable(feature) ? children : <LockedScreen feature={feature} />;
}
