import { startOfDay } from 'date-fns/startOfDay';

import { useCurrentTimeSelector } from './useCurrentTime';

/** Returns the latest midnight in epoch milliseconds, so date labels re-render once a day. */
export function useStartOfToday(): number {
  return useCurrentTimeSelector((now) => startOfDay(now).getTime());
}
