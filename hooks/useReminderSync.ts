import { useEffect } from 'react';

import { useAppStateChange } from './useAppStateChange';
import { useStores } from './useStores';

/**
 * Reconciles reminders when the windows load or change, when the entitlement changes, and on return
 * to the foreground, where the permission or the time zone may have changed.
 */
export function useReminderSync(): void {
  const { reminders } = useStores().focusWindows;
  useEffect(() => reminders.watchChanges(), [reminders]);
  useAppStateChange((status) => {
    if (status === 'active') void reminders.reconcile();
  });
}
