import type { Stores } from './createStores';

/** Removes every record and setting. Only the entitlement stays, so Premium still works offline. */
export async function deleteAllData({ database, settings, toasts }: Stores): Promise<void> {
  const { entitlementPremium, entitlementCheckedAt } = settings.getState();
  await database.clear();
  // A pending Undo would bring a deleted record back.
  toasts.dismiss();
  if (entitlementPremium) await settings.update({ entitlementPremium, entitlementCheckedAt });
}
