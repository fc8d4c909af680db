import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { useIsContentVisible } from '@/hooks/useLock';
import { BREATHING_DURATION_SECONDS } from '@/lib/breathing';

interface BreathingTimer {
  elapsedSeconds: number;
  isRunning: boolean;
  togglePause: () => void;
  restart: () => void;
}

/**
 * Counts whole seconds from mount. Each tick reads the clock, so a late timer adds no drift.
 * Pauses when the screen is hidden or unfocused, and stays paused until `togglePause`.
 */
export function useBreathingTimer(): BreathingTimer {
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const [isPaused, setIsPaused] = useState(false);
  const isFocused = useIsFocused();
  const isVisible = useIsContentVisible() && isFocused;
  if (!isVisible && !isPaused) setIsPaused(true);
  const isRunning = !isPaused && elapsedSeconds < BREATHING_DURATION_SECONDS;

  const getStartInstant = useEffectEvent(() => Date.now() - elapsedSeconds * 1000);
  useEffect(() => {
    if (!isRunning) return;
    const startInstant = getStartInstant();
    let timer = setTimeout(tick, 1000);
    function tick(): void {
      const elapsedMs = Math.max(0, Date.now() - startInstant);
      setElapsedSeconds(Math.floor(elapsedMs / 1000));
      timer = setTimeout(tick, 1000 - (elapsedMs % 1000));
    }
    return () => clearTimeout(timer);
  }, [isRunning]);

  return {
    elapsedSeconds,
    isRunning,
    togglePause: () => setIsPaused(!isPaused),
    restart() {
      setElapsedSeconds(0);
      setIsPaused(false);
    },
  };
}
