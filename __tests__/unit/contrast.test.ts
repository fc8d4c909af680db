import { DARK_COLORS, LIGHT_COLORS, SCENE_COLORS } from '@/constants/colors';
import { getIntensityColor, mixColors } from '@/lib/color';

const MIN_CONTRAST = 4.5;
const TONES = ['accent', 'urge', 'redFlag', 'success', 'script', 'error'];

function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(colorA, colorB) {
  const luminances = [getLuminance(colorA), getLuminance(colorB)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (themeName, colors) => {
  test.each(TONES)('%s is readable on its container, on cards and under button text', (tone) => {
    for (const pairedColor of [
      colors[`${tone}Container`],
      colors.surface,
      colors.background,
      colors.onAccent,
    ]) {
      expect(getContrast(colors[tone], pairedColor)).toBeGreaterThanOrEqual(MIN_CONTRAST);
    }
  });

  test('the strongest intensity tile keeps its number readable', () => {
    expect(getContrast(colors.text, getIntensityColor(colors, 10, 10))).toBeGreaterThanOrEqual(
      MIN_CONTRAST,
    );
  });

  test('the counter is readable on the sky on each of the 90 days', () => {
    const { skyTop, skyMiddle, horizon, farHill } = SCENE_COLORS[themeName];
    for (let day = 0; day <= 90; day++) {
      for (const [dawnColor, morningColor] of [skyTop, skyMiddle, horizon, farHill]) {
        expect(
          getContrast(colors.text, mixColors(dawnColor, morningColor, day / 90)),
        ).toBeGreaterThanOrEqual(MIN_CONTRAST);
      }
    }
  });
});
