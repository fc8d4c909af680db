import type { Billing } from '../billing';

function rejectCall(): Promise<never> {
  return Promise.reject(new Error('Billing has no store adapter'));
}

/** Grants nothing and lists no prices. Selling Premium needs a store adapter in its place. */
export const unreachableBilling: Billing = {
  getPlans: rejectCall,
  purchase: rejectCall,
  restore: rejectCall,
  getEntitlement: rejectCall,
};
