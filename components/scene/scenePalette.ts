import { SCENE_COLORS } from '@/constants/colors';
import { mixColors } from '@/lib/color';

export type ScenePalette = Record<keyof typeof SCENE_COLORS.light, string>;

export function getScenePalette(isDark: boolean, progress: number): ScenePalette {
  const entries = Object.entries(SCENE_COLORS[isDark ? 'dark' : 'light']);
  return Object.fromEntries(
    entries.map(([name, [dawnColor, morningColor]]) => [
      name,
      mixColors(dawnColor, morningColor, progress),
    ]),
  ) as ScenePalette;
}
