import { statSync } from 'node:fs';

import { getBreathingPosition } from '@/lib/breathing';

describe('getBreathingPosition', () => {
  test.each([
    ['reset', 0, 'settle', 8, 0],
    ['reset', 7, 'settle', 1, 0],
    ['reset', 8, 'inhale', 4, 1],
    ['reset', 12, 'holdFull', 4, 1],
    ['reset', 16, 'exhale', 6, 1],
    ['reset', 22, 'inhale', 4, 2],
    ['reset', 119, 'exhale', 1, 8],
    ['box', 16, 'exhale', 4, 1],
    ['box', 20, 'holdEmpty', 4, 1],
    ['box', 119, 'holdEmpty', 1, 7],
    ['longExhale', 12, 'inhale', 4, 1],
    ['longExhale', 16, 'exhale', 8, 1],
    ['longExhale', 119, 'exhale', 1, 9],
  ])(
    '%s at %i seconds is %s with %i left in cycle %i',
    (patternId, elapsedSeconds, phase, phaseSecondsLeft, cycleNumber) => {
      expect(getBreathingPosition(patternId, elapsedSeconds)).toMatchObject({
        phase,
        phaseSecondsLeft,
        cycleNumber,
      });
    },
  );

  test.each(['reset', 'box', 'longExhale'])('%s ends at 120 seconds', (patternId) => {
    expect(getBreathingPosition(patternId, 120)).toBeUndefined();
  });
});

test('the tones take less than 30 KB in total', () => {
  const sizes = ['inhale', 'hold', 'exhale'].map(
    (name) => statSync(`assets/audio/${name}.wav`).size,
  );
  expect(sizes.reduce((total, size) => total + size)).toBeLessThan(30_000);
});
