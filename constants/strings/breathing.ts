export const breathingStrings = {
  patterns: {
    reset: { title: 'Breathing reset', summary: '2 minutes · in 4, hold 4, out 6' },
    box: { title: 'Box breathing', summary: 'In 4, hold 4, out 4, hold 4' },
    longExhale: { title: 'Long exhale', summary: 'In 4, out 8, no holding' },
  },
  phases: {
    settle: 'Settle in',
    inhale: 'Breathe in',
    holdFull: 'Hold',
    exhale: 'Breathe out',
    holdEmpty: 'Rest',
  },
  paused: 'Paused',
  pause: 'Pause',
  resume: 'Resume',
  settleHint: 'Let your shoulders drop',
  cycleProgress: (cycleNumber: number, cycleCount: number) =>
    `Breath ${cycleNumber} of ${cycleCount}`,
  timeLeft: (seconds: number) =>
    `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')} left`,
  haptics: 'Haptics',
  tones: 'Tones',
  tonesHint: 'Quiet while your phone is on silent',
  ending: {
    title: 'You gave yourself two minutes',
    message: 'Notice how you feel now. Nothing has to be decided or answered right away.',
  },
};
