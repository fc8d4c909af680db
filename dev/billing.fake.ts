import { getMonthlyEquivalent } from '@/lib/plans';
import type { Billing, Plan, PlanId } from '@/services/billing';

export const BILLING_MODES = ['success', 'slow', 'cancelled', 'unreachable'] as const;

const SLOW_DELAY_MS = 3000;

interface BillingFake extends Billing {
  mode: (typeof BILLING_MODES)[number];
  isPremium: boolean;
}

function buildPlan(id: PlanId, price: number): Plan {
  return { id, price, monthlyEquivalent: getMonthlyEquivalent(price, id), currencyCode: 'USD' };
}

export function createBillingFake(
  options: Partial<Pick<BillingFake, 'mode' | 'isPremium'>> = {},
): BillingFake {
  /** `reply` is computed before the delay, as a real store's would be, so a slow reply can be stale. */
  async function sendReply<T>(reply: T): Promise<T> {
    if (fake.mode === 'unreachable') throw new Error('billing fake is in mode "unreachable"');
    if (fake.mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
    return reply;
  }

  const fake: BillingFake = {
    mode: options.mode ?? 'success',
    isPremium: options.isPremium ?? false,
    getPlans: () =>
      sendReply([
        buildPlan('weekly', 2.99),
        buildPlan('ninetyDay', 14.99),
        buildPlan('yearly', 39.99),
      ]),
    async purchase() {
      const outcome = fake.mode === 'cancelled' ? 'cancelled' : 'purchased';
      await sendReply(outcome);
      if (outcome === 'purchased') fake.isPremium = true;
      return outcome;
    },
    restore: () => sendReply({ isPremium: fake.isPremium }),
    getEntitlement: () => sendReply({ isPremium: fake.isPremium }),
  };
  return fake;
}
