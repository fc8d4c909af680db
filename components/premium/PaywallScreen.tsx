import { router, useIsFocused } from 'expo-router';
import { useCallback, useEffect, useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorText } from '@/components/ui/Field';
import { Footnote } from '@/components/ui/Footnote';
import { Header } from '@/components/ui/Header';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { commonStrings } from '@/constants/strings/common';
import { subscriptionStrings as strings } from '@/constants/strings/subscription';
import { navigateBack } from '@/hooks/navigation';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatter } from '@/hooks/useFormatter';
import { useSetting } from '@/hooks/useSetting';
import type { PlanId } from '@/services/billing';

import { BenefitList } from './BenefitList';
import { PlanPicker } from './PlanPicker';
import { usePaywall } from './usePaywall';

/** `nextPath` is the route that the user asked for. It opens once Premium is granted. */
export function PaywallScreen({ nextPath }: { nextPath?: string }): ReactElement {
  const { plans, runningTask, feedback, isGranted, reloadPlans, purchase, restore } = usePaywall();
  const { formatPrice } = useFormatter();
  const isPremium = useSetting('entitlementPremium');
  const isFocused = useIsFocused();
  const [planId, setPlanId] = useState<PlanId>('ninetyDay');
  const plan = plans?.find(({ id }) => id === planId);
  const price = plan && formatPrice(plan.price, plan.currencyCode);
  const header = <Header title={strings.title} leftAction="close" />;
  useAnnouncement(feedback?.isError ? undefined : feedback?.message);

  const continueFlow = useCallback(
    () => (nextPath ? router.replace(nextPath) : navigateBack()),
    [nextPath],
  );
  useEffect(() => {
    if (isGranted && isFocused) continueFlow();
  }, [isGranted, isFocused, continueFlow]);

  if (isPremium) {
    const { title, message, action } = strings.alreadyPremium;
    return (
      <Screen header={header} footer={<Button label={action} onPress={continueFlow} />}>
        <EmptyState icon="checkmark-circle" tone="success" title={title} message={message} />
      </Screen>
    );
  }

  const isPurchasing = runningTask === 'purchase';
  const isLoading = runningTask === 'loadPlans';
  return (
    <Screen
      header={header}
      footer={
        <>
          {feedback?.isError && <ErrorText message={feedback.message} />}
          {feedback?.isError === false && (
            <AppText variant="label" color="textMuted" isCentered>
              {feedback.message}
            </AppText>
          )}
          {price && (
            <Button
              label={isPurchasing ? strings.purchasing : strings.subscribe(price)}
              isBusy={isPurchasing}
              onPress={() => purchase(planId)}
            />
          )}
          {!plans && !isLoading && <Button label={commonStrings.retry} onPress={reloadPlans} />}
          <Button
            label={strings.restore}
            variant="text"
            isBusy={runningTask === 'restore'}
            isDisabled={isLoading || isPurchasing}
            onPress={restore}
          />
        </>
      }
    >
      <BenefitList />
      {isLoading && <LoadingState />}
      {!plans && !isLoading && (
        <EmptyState icon="cloud-offline-outline" {...strings.plansUnavailable} />
      )}
      {plans && (
        <PlanPicker plans={plans} value={planId} isDisabled={isPurchasing} onChange={setPlanId} />
      )}
      <Footnote
        isCentered
        text={[
          price && strings.renewalTerms(price, strings.renewalPeriods[planId]),
          strings.alwaysFree,
        ]
          .filter(Boolean)
          .join(' ')}
      />
    </Screen>
  );
}
