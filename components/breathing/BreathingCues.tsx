import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

import { breathingStrings } from '@/constants/strings/breathing';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { playHapticEffect } from '@/hooks/useHaptics';
import { useSetting } from '@/hooks/useSetting';
import type { BreathingPhase } from '@/lib/breathing';

import { playTone } from './playTone';

/** While mounted, keeps the screen awake and marks each `phase` with speech, haptics and a tone. */
export function BreathingCues({ phase }: { phase: BreathingPhase }): null {
  const hasHaptics = useSetting('breathingHapticsEnabled');
  const hasTones = useSetting('breathingTonesEnabled');
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useAnnouncement(breathingStrings.phases[phase]);

  useEffect(() => {
    if (hasHaptics) playHapticEffect('breath');
  }, [hasHaptics, phase]);

  useEffect(() => (hasTones ? playTone(phase) : undefined), [hasTones, phase]);

  return null;
}
