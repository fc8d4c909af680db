import type { ReactElement } from 'react';

import { ExportScreen } from '@/components/backup/ExportScreen';
import { PremiumGate } from '@/components/premium/PremiumGate';

export default function ExportRoute(): ReactElement {
  return (
    <PremiumGate feature="export">
      <ExportScreen />
    </PremiumGate>
  );
}
