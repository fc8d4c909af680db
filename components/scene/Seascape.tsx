import { useId, type ReactElement } from 'react';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import type { ScenePalette } from './scenePalette';

const WIDTH = 358;
const HEIGHT = 228;
const SUN = { x: 268, radius: 27, lowestY: 166, highestY: 92 };

export const WATER_HEIGHT = 64;

function getSunY(progress: number): number {
  return SUN.lowestY + (SUN.highestY - SUN.lowestY) * progress;
}

/** Returns the distance from the bottom of the artwork to the top of the sun. */
export function getSunAltitude(progress: number): number {
  return HEIGHT - getSunY(progress) + SUN.radius;
}

interface SeascapeProps {
  palette: ScenePalette;
  /** From 0 (sun on the horizon) to 1 (sun fully risen). */
  progress: number;
  glowOpacity: number;
  hasNearHill: boolean;
}

/** The sun, hills, water and boat, on a transparent sky. */
export function Seascape({
  palette,
  progress,
  glowOpacity,
  hasNearHill,
}: SeascapeProps): ReactElement {
  const id = useId();
  const sunY = getSunY(progress);
  return (
    <Svg
      width="100%"
      height={HEIGHT}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="xMidYMax slice"
    >
      <Defs>
        <LinearGradient id={`${id}water`} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={palette.waterTop} />
          <Stop offset={1} stopColor={palette.waterBottom} />
        </LinearGradient>
        <RadialGradient id={`${id}glow`}>
          <Stop offset={0.2} stopColor={palette.glow} stopOpacity={glowOpacity} />
          <Stop offset={0.6} stopColor={palette.glow} stopOpacity={glowOpacity / 3} />
          <Stop offset={1} stopColor={palette.glow} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={SUN.x} cy={sunY} r={92} fill={`url(#${id}glow)`} />
      <Circle cx={SUN.x} cy={sunY} r={SUN.radius} fill={palette.sun} />
      <Path d="M0 148C40 136 96 146 190 165H0Z" fill={palette.farHill} />
      <Path d="M288 165C316 152 328 116 358 108V165Z" fill={palette.farHill} />
      <Rect
        y={HEIGHT - WATER_HEIGHT}
        width={WIDTH}
        height={WATER_HEIGHT}
        fill={`url(#${id}water)`}
      />
      <Path
        d="M240 173H296M250 183H286M260 193H276"
        stroke={palette.sun}
        strokeWidth={3}
        strokeLinecap="round"
        opacity={0.75}
      />
      {hasNearHill && <Path d="M292 228C302 190 326 164 358 154V228Z" fill={palette.nearHill} />}
      <Path d="M166 152V192H187C185 176 178 162 166 152Z" fill="#FFFFFF" />
      <Path d="M163 161V192H147Z" fill="#FFFFFF" opacity={0.82} />
      <Path d="M143 195H190L183 203H150Z" fill={palette.hull} />
      <Path
        d="M150 208H184"
        stroke={palette.hull}
        strokeWidth={2}
        strokeLinecap="round"
        opacity={0.2}
      />
    </Svg>
  );
}
