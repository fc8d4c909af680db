import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { BreathingPhase } from '@/lib/breathing';

const HOLD_TONE: number = require('@/assets/audio/hold.wav');

const PHASE_TONES: Record<BreathingPhase, number> = {
  settle: HOLD_TONE,
  inhale: require('@/assets/audio/inhale.wav'),
  holdFull: HOLD_TONE,
  exhale: require('@/assets/audio/exhale.wav'),
  holdEmpty: HOLD_TONE,
};

/**
 * Plays the tone of `phase` over any other audio, unless the phone is on silent. Returns a function
 * that stops it and frees its player. A failure is only logged, since the screen shows the phase.
 */
export function playTone(phase: BreathingPhase): () => void {
  let stopPlayer: (() => void) | undefined;
  let isStopped = false;
  setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' })
    .then(() => {
      if (isStopped) return;
      const player = createAudioPlayer(PHASE_TONES[phase]);
      stopPlayer = () => {
        player.pause();
        player.remove();
        player.release();
      };
      player.play();
    })
    .catch((error: unknown) => console.warn(`tone for phase "${phase}" failed`, error));
  return () => {
    isStopped = true;
    stopPlayer?.();
  };
}
