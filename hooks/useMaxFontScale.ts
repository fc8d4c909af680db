import { useWindowDimensions } from 'react-native';

/** Returns the largest font scale at which a layout that needs `minWidth` points still fits. */
export function useMaxFontScale(minWidth: number): number {
  return Math.max(1, useWindowDimensions().width / minWidth);
}
