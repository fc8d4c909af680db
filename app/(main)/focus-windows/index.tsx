import type { ReactElement } from 'react';

import { FocusWindowListScreen } from '@/components/focusWindows/FocusWindowListScreen';
import { PremiumGate } from '@/components/premium/PremiumGate';

export default function FocusWindowListRoute(): ReactElement {
  return (
    <PremiumGate feature="focusWindows">
      <FocusWindowListScreen />
    </PremiumGate>
  );
}
