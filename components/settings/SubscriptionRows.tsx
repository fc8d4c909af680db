import { useState, type ReactElement } from 'react';
import { ActivityIndicator, Platform } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { settingsStrings as strings } from '@/constants/strings/settings';
import { subscriptionStrings } from '@/constants/strings/subscription';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatter } from '@/hooks/useFormatter';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { openPaywall } from '@/hooks/usePremium';
import { useRunAction } from '@/hooks/useRunAction';
import { useSetting } from '@/hooks/useSetting';
import { useStores } from '@/hooks/useStores';

const MANAGE_URL =
  Platform.OS === 'android'
    ? 'https://play.google.com/store/account/subscriptions'
    : 'https://apps.apple.com/account/subscriptions';

export function SubscriptionRows(): ReactElement {
  const { subscription, toasts } = useStores();
  const runAction = useRunAction();
  const openUrl = useOpenUrl();
  const now = useCurrentTime();
  const { formatDateTime } = useFormatter();
  const isPremium = useSetting('entitlementPremium');
  const checkedAt = useSetting('entitlementCheckedAt');
  const [isRestoring, setIsRestoring] = useState(false);

  async function restorePurchases(): Promise<void> {
    setIsRestoring(true);
    await runAction(async () => {
      const isRestored = await subscription.restore();
      toasts.show({
        message: isRestored ? subscriptionStrings.restored : subscriptionStrings.nothingToRestore,
      });
    });
    setIsRestoring(false);
  }

  return (
    <RowGroup>
      {isPremium ? (
        <ListRow
          icon="sunny"
          tone="urge"
          title={strings.premiumPlan}
          subtitle={checkedAt && strings.checkedAt(formatDateTime(checkedAt, now))}
        />
      ) : (
        <ListRow
          icon="sunny-outline"
          tone="urge"
          title={strings.freePlan}
          subtitle={strings.freePlanHint}
          onPress={() => openPaywall()}
        />
      )}
      <ListRow
        icon="card-outline"
        title={strings.manageSubscription}
        trailing={<Icon name="open-outline" size={18} color="textMuted" />}
        onPress={() => openUrl(MANAGE_URL, strings.manageFailed)}
      />
      <ListRow
        icon="refresh-outline"
        title={subscriptionStrings.restore}
        trailing={isRestoring ? <ActivityIndicator aria-hidden /> : null}
        isDisabled={isRestoring}
        onPress={restorePurchases}
      />
    </RowGroup>
  );
}
