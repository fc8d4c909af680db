import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { subscriptionStrings } from '@/constants/strings/subscription';
import { useIsFeatureAvailable } from '@/hooks/usePremium';
import { useRunAction } from '@/hooks/useRunAction';
import { useSetting } from '@/hooks/useSetting';
import { useStores } from '@/hooks/useStores';

/** Says what a lapse changed, or offers the lock again after the user subscribes once more. */
export function SubscriptionNotices(): ReactElement | null {
  const { lapse, lockOffer } = subscriptionStrings;
  const { settings, lock } = useStores();
  const runAction = useRunAction();
  const isLapseNoticePending = useSetting('lapseNoticePending');
  const wasLockDisabled = useSetting('lockDisabledByLapse');
  const isLockAvailable = useIsFeatureAvailable('lock');

  if (isLapseNoticePending) {
    return (
      <Notice
        icon="information-circle"
        title={lapse.title}
        message={wasLockDisabled ? `${lapse.lockOff} ${lapse.changes}` : lapse.changes}
        onDismiss={() => runAction(() => settings.update({ lapseNoticePending: false }))}
      />
    );
  }
  if (!wasLockDisabled || !isLockAvailable) return null;
  return (
    <Notice
      icon="finger-print"
      title={lockOffer.title}
      message={lockOffer.message}
      onDismiss={() => runAction(() => settings.update({ lockDisabledByLapse: false }))}
    >
      <Button
        label={lockOffer.action}
        isSmall
        onPress={() => runAction(() => lock.setLockEnabled(true))}
      />
    </Notice>
  );
}
