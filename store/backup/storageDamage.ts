import type { Settings } from '@/lib/schemas/settings';
import type { DatabaseStatus } from '@/storage/database';
import type { StoreContext } from '@/store/storeContext';

/** Whether a stored value is unreadable and the user has yet to decide what to do about it. */
export function hasUnresolvedDamage(
  { damagedKeys, isWritePaused }: DatabaseStatus,
  { acknowledgedDamagedKeys }: Settings,
): boolean {
  return isWritePaused || damagedKeys.some((key) => !acknowledgedDamagedKeys.includes(key));
}

/** Records that the user carries on with what is readable. Writes and snapshots then resume. */
export async function acknowledgeDamage({ database, settings }: StoreContext): Promise<void> {
  database.resumeWrites();
  await settings.update({ acknowledgedDamagedKeys: database.status.getState().damagedKeys });
}
