import { useCallback, useEffect, useRef, useState } from 'react';

import { subscriptionStrings } from '@/constants/strings/subscription';
import { useHaptics } from '@/hooks/useHaptics';
import { useStores } from '@/hooks/useStores';
import { reportError } from '@/lib/errors';
import type { Plan, PlanId } from '@/services/billing';

type PaywallTask = 'loadPlans' | 'purchase' | 'restore';

interface Paywall {
  plans: Plan[] | undefined;
  runningTask: PaywallTask | undefined;
  /** The outcome of the last task, unless it granted Premium. */
  feedback: { message: string; isError: boolean } | undefined;
  isGranted: boolean;
  reloadPlans: () => void;
  purchase: (planId: PlanId) => void;
  restore: () => void;
}

/** Runs one store call at a time, so a second tap cannot start a second purchase. */
export function usePaywall(): Paywall {
  const { subscription, toasts } = useStores();
  const playHaptic = useHaptics();
  const [plans, setPlans] = useState<Plan[]>();
  const [runningTask, setRunningTask] = useState<PaywallTask | undefined>('loadPlans');
  const [feedback, setFeedback] = useState<Paywall['feedback']>();
  const [isGranted, setIsGranted] = useState(false);
  const isBusy = useRef(true);

  const settleTask = useCallback((result: Promise<unknown>) => {
    result
      .catch((error: unknown) => setFeedback({ message: reportError(error), isError: true }))
      .finally(() => {
        isBusy.current = false;
        setRunningTask(undefined);
      });
  }, []);

  useEffect(() => settleTask(subscription.getPlans().then(setPlans)), [settleTask, subscription]);

  function startTask(task: PaywallTask, run: () => Promise<unknown>): void {
    if (isBusy.current) return;
    isBusy.current = true;
    setRunningTask(task);
    setFeedback(undefined);
    settleTask(run());
  }

  async function reportOutcome(
    outcome: Promise<boolean>,
    grantedMessage: string,
    refusedMessage: string,
  ): Promise<void> {
    if (!(await outcome)) return setFeedback({ message: refusedMessage, isError: false });
    playHaptic('success');
    toasts.show({ message: grantedMessage });
    setIsGranted(true);
  }

  const { purchased, cancelled, restored, nothingToRestore } = subscriptionStrings;
  return {
    plans,
    runningTask,
    feedback,
    isGranted,
    reloadPlans: () => startTask('loadPlans', () => subscription.getPlans().then(setPlans)),
    purchase: (planId) =>
      startTask('purchase', () =>
        reportOutcome(subscription.purchase(planId), purchased, cancelled),
      ),
    restore: () =>
      startTask('restore', () => reportOutcome(subscription.restore(), restored, nothingToRestore)),
  };
}
