export const BREATHING_DURATION_SECONDS = 120;

export const PREMIUM_PATTERN_IDS = ['box', 'longExhale'] as const;

export type BreathingPatternId = 'reset' | (typeof PREMIUM_PATTERN_IDS)[number];

export type BreathingPhase = 'settle' | 'inhale' | 'holdFull' | 'exhale' | 'holdEmpty';

interface BreathingPattern {
  cycle: { phase: BreathingPhase; durationSeconds: number }[];
  cycleCount: number;
}

/** The time that the cycles leave of `BREATHING_DURATION_SECONDS` is spent settling first. */
const BREATHING_PATTERNS: Record<BreathingPatternId, BreathingPattern> = {
  reset: {
    cycle: [
      { phase: 'inhale', durationSeconds: 4 },
      { phase: 'holdFull', durationSeconds: 4 },
      { phase: 'exhale', durationSeconds: 6 },
    ],
    cycleCount: 8,
  },
  box: {
    cycle: [
      { phase: 'inhale', durationSeconds: 4 },
      { phase: 'holdFull', durationSeconds: 4 },
      { phase: 'exhale', durationSeconds: 4 },
      { phase: 'holdEmpty', durationSeconds: 4 },
    ],
    cycleCount: 7,
  },
  longExhale: {
    cycle: [
      { phase: 'inhale', durationSeconds: 4 },
      { phase: 'exhale', durationSeconds: 8 },
    ],
    cycleCount: 9,
  },
};

export interface BreathingPosition {
  phase: BreathingPhase;
  /** Counts down to 1. */
  phaseSecondsLeft: number;
  /** Counts from 1, and is 0 while settling. */
  cycleNumber: number;
  cycleCount: number;
}

/** Returns the position after `elapsedSeconds`, or `undefined` once the exercise has ended. */
export function getBreathingPosition(
  patternId: BreathingPatternId,
  elapsedSeconds: number,
): BreathingPosition | undefined {
  const { cycle, cycleCount } = BREATHING_PATTERNS[patternId];
  const cycleSeconds = cycle.reduce((total, step) => total + step.durationSeconds, 0);
  let phaseEndSeconds = BREATHING_DURATION_SECONDS - cycleCount * cycleSeconds;
  if (elapsedSeconds < phaseEndSeconds) {
    const phaseSecondsLeft = phaseEndSeconds - elapsedSeconds;
    return { phase: 'settle', phaseSecondsLeft, cycleNumber: 0, cycleCount };
  }
  for (let cycleNumber = 1; cycleNumber <= cycleCount; cycleNumber += 1) {
    for (const { phase, durationSeconds } of cycle) {
      phaseEndSeconds += durationSeconds;
      const phaseSecondsLeft = phaseEndSeconds - elapsedSeconds;
      if (phaseSecondsLeft > 0) return { phase, phaseSecondsLeft, cycleNumber, cycleCount };
    }
  }
  return undefined;
}
