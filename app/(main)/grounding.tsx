import type { ReactElement } from 'react';

import { GroundingScreen } from '@/components/grounding/GroundingScreen';
import { PremiumGate } from '@/components/premium/PremiumGate';

export default function GroundingRoute(): ReactElement {
  return (
    <PremiumGate feature="grounding">
      <GroundingScreen />
    </PremiumGate>
  );
}
