const PLAN_DAYS = { weekly: 7, ninetyDay: 90, yearly: 365 } as const;

const AVERAGE_MONTH_DAYS = 365 / 12;

export function getMonthlyEquivalent(price: number, planId: keyof typeof PLAN_DAYS): number {
  return (price * AVERAGE_MONTH_DAYS) / PLAN_DAYS[planId];
}
