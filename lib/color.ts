/** Interpolates two `#RRGGBB` colors. A `ratio` of 0 gives `fromColor` and 1 gives `toColor`. */
export function mixColors(fromColor: string, toColor: string, ratio: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const fromValue = parseInt(fromColor.slice(offset, offset + 2), 16);
    const toValue = parseInt(toColor.slice(offset, offset + 2), 16);
    return Math.round(fromValue + (toValue - fromValue) * ratio)
      .toString(16)
      .padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

/** Returns the tile color of `level` on a scale from 1 to `maxLevel`. */
export function getIntensityColor(
  colors: { surface: string; intensity: string },
  level: number,
  maxLevel: number,
): string {
  return mixColors(colors.surface, colors.intensity, 0.1 + (0.45 * (level - 1)) / (maxLevel - 1));
}
