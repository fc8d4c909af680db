import { useId, type ReactElement } from 'react';
import Svg, { Circle, Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { ScenePalette } from './scenePalette';

const STAR_POSITIONS = [
  ['58%', '16%'],
  ['71%', '30%'],
  ['87%', '13%'],
  ['94%', '39%'],
  ['80%', '49%'],
  ['64%', '44%'],
] as const;

/** Stretches to fill its parent, whose bottom edge is the horizon. */
export function Sky({
  palette,
  starOpacity,
}: {
  palette: ScenePalette;
  starOpacity: number;
}): ReactElement {
  const gradientId = useId();
  return (
    <Svg width="100%" height="100%">
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={palette.skyTop} />
          <Stop offset={0.6} stopColor={palette.skyMiddle} />
          <Stop offset={1} stopColor={palette.horizon} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      {starOpacity > 0 &&
        STAR_POSITIONS.map(([x, y]) => (
          <Circle key={x} cx={x} cy={y} r={1.2} fill="#FFFFFF" opacity={starOpacity} />
        ))}
    </Svg>
  );
}
