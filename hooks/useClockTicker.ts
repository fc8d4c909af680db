import { useEffect } from 'react';

import { MINUTE_MS } from '@/lib/time';

import { useAppStateChange } from './useAppStateChange';
import { useStores } from './useStores';

/** Refreshes the clock store on the minute and on return to the foreground. */
export function useClockTicker(): void {
  const { clock } = useStores();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function tick(): void {
      clock.refresh();
      timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
    }
    tick();
    return () => clearTimeout(timer);
  }, [clock]);

  useAppStateChange((status) => {
    if (status === 'active') clock.refresh();
  });
}
