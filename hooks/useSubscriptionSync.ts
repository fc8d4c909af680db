import { useEffect } from 'react';

import { useStores } from './useStores';

/** Refreshes the entitlement at launch, and applies a lapse to the lock as soon as that is safe. */
export function useSubscriptionSync(): void {
  const { subscription, settings, lock } = useStores();

  useEffect(() => {
    subscription
      .refreshEntitlement()
      .catch((error: unknown) => console.warn('refreshEntitlement failed', error));
  }, [subscription]);

  useEffect(() => {
    // A failed write leaves the lock on, and the next change retries it.
    function disableLapsedLock(): void {
      subscription
        .disableLapsedLock()
        .catch((error: unknown) => console.warn('disableLapsedLock failed', error));
    }
    const unsubscribers = [
      settings.subscribe(disableLapsedLock),
      lock.subscribe(disableLapsedLock),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [subscription, settings, lock]);
}
