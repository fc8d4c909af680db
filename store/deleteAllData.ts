import type { Stores } from './createStores';

/** Removes every record, setting and file. Only the entitlement stays, so Premium still works offline. */
export async function deleteAllData(stores: Stores): Promise<void> {
  const { database, settings, toasts } = stores;
  const { files } = stores.services;
  const { entitlementPremium, entitlementCheckedAt } = settings.getState();
  // The files go first: a snapshot that outlived an interrupted call would be offered for recovery.
  await files.removeExports();
  await files.removeSnapshot();
  await database.clear();
  // `clear` waited for any snapshot write in flight.
  await files.removeSnapshot();
  // A pending Undo would bring a deleted record back.
  toasts.dismiss();
  if (entitlementPremium) await settings.update({ entitlementPremium, entitlementCheckedAt });
}
