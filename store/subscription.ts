import { AppError } from '@/lib/errors';
import { isFeatureAvailable } from '@/lib/premium';
import type { Settings } from '@/lib/schemas/settings';
import { toTimestamp } from '@/lib/time';
import type { BillingEntitlement, Plan, PlanId } from '@/services/billing';

import type { LockStore } from './lockStore';
import type { StoreContext } from './storeContext';

/** The entitlement itself lives in the settings store. */
export interface Subscription {
  getPlans: () => Promise<Plan[]>;
  /** Resolves to `false` when the user cancels. */
  purchase: (planId: PlanId) => Promise<boolean>;
  /** Resolves to whether there was a subscription to restore. */
  restore: () => Promise<boolean>;
  /** Keeps the last entitlement when the store is unreachable. */
  refreshEntitlement: () => Promise<void>;
  /** Switches the lock off after a lapse, unless that would open a locked or unattended app. */
  disableLapsedLock: () => Promise<void>;
}

async function callBilling<T>(call: () => Promise<T>): Promise<T> {
  try {
    return await call();
  } catch (cause) {
    throw new AppError('storeUnreachable', 'Billing call was rejected', { cause });
  }
}

function getEntitlementPatch(settings: Settings, isPremium: boolean): Partial<Settings> {
  const patch = { entitlementPremium: isPremium, entitlementCheckedAt: toTimestamp(Date.now()) };
  if (isPremium === settings.entitlementPremium) return patch;
  return { ...patch, lapseNoticePending: !isPremium, activeContactId: undefined };
}

export function createSubscription(
  { services, settings }: StoreContext,
  lock: LockStore,
): Subscription {
  const { billing } = services;
  // Sequence numbers order the replies, so that a slow one cannot overwrite a newer one.
  let lastSequenceNumber = 0;
  let appliedSequenceNumber = 0;

  async function applyEntitlement(sequenceNumber: number, isPremium: boolean): Promise<void> {
    if (sequenceNumber < appliedSequenceNumber) return;
    appliedSequenceNumber = sequenceNumber;
    await settings.update((current) => getEntitlementPatch(current, isPremium));
  }

  async function queryEntitlement(call: () => Promise<BillingEntitlement>): Promise<void> {
    const sequenceNumber = ++lastSequenceNumber;
    const { isPremium } = await callBilling(call);
    await applyEntitlement(sequenceNumber, isPremium);
  }

  function shouldDisableLock(current: Settings): boolean {
    const { isAuthenticated, isAppActive } = lock.getState();
    return (
      current.lockEnabled && !isFeatureAvailable('lock', current) && isAuthenticated && isAppActive
    );
  }

  return {
    getPlans: () => callBilling(() => billing.getPlans()),
    async purchase(planId) {
      if ((await callBilling(() => billing.purchase(planId))) === 'cancelled') return false;
      await applyEntitlement(++lastSequenceNumber, true);
      return true;
    },
    async restore() {
      await queryEntitlement(() => billing.restore());
      return settings.getState().entitlementPremium;
    },
    async refreshEntitlement() {
      try {
        await queryEntitlement(() => billing.getEntitlement());
      } catch (error) {
        const isOffline = error instanceof AppError && error.code === 'storeUnreachable';
        if (!isOffline) throw error;
      }
    },
    async disableLapsedLock() {
      if (!shouldDisableLock(settings.getState())) return;
      await settings.update((current) =>
        shouldDisableLock(current) ? { lockEnabled: false, lockDisabledByLapse: true } : {},
      );
    },
  };
}
