import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RestoreFlow } from '@/components/backup/RestoreFlow';
import { navigateBack, navigateHome } from '@/hooks/navigation';
import { restoreAfterFault, restoreBackup } from '@/store/backup/restoreBackup';

export default function RestoreRoute(): ReactElement {
  const isSnapshot = useLocalSearchParams<{ source?: string }>().source === 'snapshot';
  return (
    <RestoreFlow
      initialSource={isSnapshot ? 'snapshot' : 'file'}
      restore={isSnapshot ? restoreAfterFault : restoreBackup}
      onBack={navigateBack}
      onDone={navigateHome}
    />
  );
}
