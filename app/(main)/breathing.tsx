import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { BreathingScreen } from '@/components/breathing/BreathingScreen';
import { useIsFeatureAvailable } from '@/hooks/usePremium';
import { PREMIUM_PATTERN_IDS } from '@/lib/breathing';

/** An unknown or locked `pattern` gives the free reset, so this route never shows an upsell. */
export default function BreathingRoute(): ReactElement {
  const { pattern, from } = useLocalSearchParams<{ pattern?: string; from?: string }>();
  const premiumPatternIds = useIsFeatureAvailable('breathingPatterns') ? PREMIUM_PATTERN_IDS : [];
  const patternId = premiumPatternIds.find((id) => id === pattern) ?? 'reset';
  return (
    <BreathingScreen key={patternId} patternId={patternId} hasOpenUrgeForm={from === 'urge'} />
  );
}
