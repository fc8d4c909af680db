import { useEffect } from 'react';

import { useClockTicker } from '@/hooks/useClockTicker';
import { useMilestoneBackfill } from '@/hooks/useMilestoneBackfill';
import { useReminderSync } from '@/hooks/useReminderSync';
import { useRunAction } from '@/hooks/useRunAction';
import { useStores } from '@/hooks/useStores';
import { useSubscriptionSync } from '@/hooks/useSubscriptionSync';
import { loadCollections } from '@/store/loadStores';

/** Runs the work that continues for as long as the app is open. */
export function BackgroundTasks(): null {
  const stores = useStores();
  const runAction = useRunAction();
  useClockTicker();
  useMilestoneBackfill();
  useSubscriptionSync();
  useReminderSync();

  useEffect(() => {
    // The timer lets the first screen draw before the pages are parsed.
    const timer = setTimeout(() => runAction(() => loadCollections(stores)));
    return () => clearTimeout(timer);
  }, [runAction, stores]);

  return null;
}
