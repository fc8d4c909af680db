export type PlanId = 'weekly' | 'ninetyDay' | 'yearly';

export interface Plan {
  id: PlanId;
  price: number;
  monthlyEquivalent: number;
  /** ISO 4217. */
  currencyCode: string;
}

export interface BillingEntitlement {
  isPremium: boolean;
}

/** Every call rejects when the store is unreachable or refuses it. */
export interface Billing {
  getPlans: () => Promise<Plan[]>;
  purchase: (planId: PlanId) => Promise<'purchased' | 'cancelled'>;
  restore: () => Promise<BillingEntitlement>;
  getEntitlement: () => Promise<BillingEntitlement>;
}
