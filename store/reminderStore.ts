import { createStore, type StoreApi } from 'zustand/vanilla';

import { isFeatureAvailable } from '@/lib/premium';
import { planReminders, type ReminderPlan } from '@/lib/reminderPlan';
import type { FocusWindow } from '@/lib/schemas/focusWindow';

import type { CollectionStore } from './collectionStore';
import type { StoreContext } from './storeContext';

type ReminderProblem = 'denied' | 'failed' | 'overLimit';

export interface ReminderState {
  /** Why the last reconciliation left a window without its reminders. */
  problem: ReminderProblem | undefined;
}

/** Its promises never reject: a failure sets `problem`, and the next reconciliation retries. */
export interface ReminderStore extends StoreApi<ReminderState> {
  /** Makes the scheduled reminders and each `notificationIds` match the windows. Never prompts. */
  reconcile: () => Promise<void>;
  /** Prompts for permission if the system allows it, then reconciles. */
  requestPermission: () => Promise<void>;
  /** Reconciles whenever the windows load or change, or the entitlement does. */
  watchChanges: () => () => void;
}

interface PlanResult extends ReminderState {
  idsByWindowId: Map<string, string[]>;
}

export function createReminderStore(
  { services, settings }: StoreContext,
  focusWindows: CollectionStore<FocusWindow>,
): ReminderStore {
  const { reminders } = services;
  const store = createStore<ReminderState>(() => ({ problem: undefined }));
  let queueTail = Promise.resolve();

  function reportFailure(error: unknown): void {
    console.warn('reminder reconciliation failed', error);
    store.setState({ problem: 'failed' });
  }

  /** Asks the system what is scheduled: a deleted window takes its `notificationIds` with it. */
  async function cancelAllExcept(keptIds: string[]): Promise<void> {
    const staleIds = (await reminders.getScheduledIds()).filter((id) => !keptIds.includes(id));
    if (staleIds.length > 0) await reminders.cancel(staleIds);
  }

  async function applyPlan(plan: ReminderPlan): Promise<PlanResult> {
    const idsByWindowId = new Map<string, string[]>();
    const isDenied = plan.focusWindows.length > 0 && (await reminders.permission()) === 'denied';
    await cancelAllExcept(isDenied ? [] : plan.reminderIds);
    if (isDenied) return { problem: 'denied', idsByWindowId };

    // Existing reminders are scheduled again, because Android keeps an alarm in its old time zone.
    const results = await Promise.allSettled(
      plan.focusWindows.map(async (focusWindow) => {
        idsByWindowId.set(focusWindow.id, await reminders.schedule(focusWindow));
      }),
    );
    if (results.some(({ status }) => status === 'rejected')) {
      await cancelAllExcept([...idsByWindowId.values()].flat());
      return { problem: 'failed', idsByWindowId };
    }
    return { problem: plan.isOverLimit ? 'overLimit' : undefined, idsByWindowId };
  }

  async function runReconciliation(): Promise<void> {
    await focusWindows.load();
    const isAvailable = isFeatureAvailable('focusWindows', settings.getState());
    const plan = planReminders(isAvailable ? focusWindows.getState().records : []);
    const { problem, idsByWindowId } = await applyPlan(plan);

    const getIds = ({ id }: FocusWindow): string[] => idsByWindowId.get(id) ?? [];
    await focusWindows.updateWhere(
      (focusWindow) => focusWindow.notificationIds.join() !== getIds(focusWindow).join(),
      (focusWindow) => ({ ...focusWindow, notificationIds: getIds(focusWindow) }),
    );
    store.setState({ problem });
  }

  function reconcile(): Promise<void> {
    queueTail = queueTail.then(runReconciliation).catch(reportFailure);
    return queueTail;
  }

  return {
    ...store,
    reconcile,
    requestPermission: () => reminders.requestPermission().then(reconcile, reportFailure),
    watchChanges() {
      const unsubscribers = [
        focusWindows.subscribe(({ records }, previous) => {
          if (records !== previous.records) void reconcile();
        }),
        settings.subscribe(({ entitlementPremium }, previous) => {
          if (entitlementPremium !== previous.entitlementPremium) void reconcile();
        }),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}
