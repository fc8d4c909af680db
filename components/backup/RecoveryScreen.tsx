import { useState, type ReactElement } from 'react';

import { StandaloneSafety } from '@/components/safety/StandaloneSafety';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useStores } from '@/hooks/useStores';
import { restoreAfterFault } from '@/store/backup/restoreBackup';

import type { BackupSource } from './BackupSummary';
import { RecoveryOptions } from './RecoveryOptions';
import { RestoreFlow } from './RestoreFlow';

/** Replaces the navigator when storage is unexpectedly empty or damaged at launch. */
export function RecoveryScreen(): ReactElement {
  const [view, setView] = useState<'options' | 'safety' | BackupSource>('options');
  const showOptions = (): void => setView('options');
  if (view === 'options')
    return <RecoveryOptions onRestore={setView} onOpenSafety={() => setView('safety')} />;
  if (view === 'safety') return <StandaloneSafety onClose={showOptions} />;
  return <StandaloneRestore source={view} onBack={showOptions} />;
}

function StandaloneRestore({
  source,
  onBack,
}: {
  source: BackupSource;
  onBack: () => void;
}): ReactElement {
  const { recovery } = useStores();
  useHardwareBack(onBack);
  return (
    <RestoreFlow
      initialSource={source}
      restore={restoreAfterFault}
      onBack={onBack}
      onDone={recovery.finish}
    />
  );
}
