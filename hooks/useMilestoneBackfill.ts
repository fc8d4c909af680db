import { useEffect } from 'react';

import { useStores } from './useStores';

/** Records passed milestones at launch and at every clock refresh. */
export function useMilestoneBackfill(): void {
  const { clock, contacts } = useStores();
  useEffect(() => {
    // Screens derive milestones from the periods, so a failed write loses nothing and the next
    // refresh retries it.
    function backfill(): void {
      contacts
        .backfillMilestones()
        .catch((error: unknown) => console.warn('backfillMilestones failed', error));
    }
    backfill();
    return clock.subscribe(backfill);
  }, [clock, contacts]);
}
