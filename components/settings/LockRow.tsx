import { useEffect, useState, type ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { settingsStrings } from '@/constants/strings/settings';
import { useIsCovered } from '@/hooks/useLock';
import { openPaywall, useIsFeatureAvailable } from '@/hooks/usePremium';
import { useRunAction } from '@/hooks/useRunAction';
import { useSetting } from '@/hooks/useSetting';
import { useStores } from '@/hooks/useStores';

export function LockRow(): ReactElement {
  const { lock, services } = useStores();
  const runAction = useRunAction();
  const isLockEnabled = useSetting('lockEnabled');
  const isAvailable = useIsFeatureAvailable('lock');
  const isCovered = useIsCovered();
  const [hasPasscode, setHasPasscode] = useState(true);

  // Checks again on each return, since the user may have left to set a passcode.
  useEffect(() => {
    if (!isCovered) void runAction(() => services.authenticator.isAvailable().then(setHasPasscode));
  }, [isCovered, runAction, services]);

  const rowProps = {
    icon: 'finger-print',
    tone: 'redFlag',
    title: settingsStrings.lock,
    subtitle: hasPasscode ? settingsStrings.lockHint : settingsStrings.lockNeedsPasscode,
  } as const;
  if (!isAvailable) return <ListRow {...rowProps} isLocked onPress={() => openPaywall()} />;
  return (
    <SwitchRow
      {...rowProps}
      value={isLockEnabled && hasPasscode}
      isDisabled={!hasPasscode}
      onChange={(lockEnabled) => runAction(() => lock.setLockEnabled(lockEnabled))}
    />
  );
}
