import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import { SCENE_COLORS } from '@/constants/colors';
import { useTheme } from '@/hooks/useTheme';
import { mixColors } from '@/lib/color';

const WIDTH = 358;
const HEIGHT = 228;
const HORIZON_Y = 164;
const SUN = { x: 268, radius: 27, lowestY: 166, highestY: 92 };
const STARS = [
  [206, 26],
  [254, 50],
  [312, 22],
  [336, 64],
  [286, 80],
  [228, 72],
] as const;

interface SceneProps {
  /** From 0 (dawn) to 1 (morning). */
  progress: number;
  /** Raises the horizon by adding open water below the artwork. */
  isFullScreen?: boolean;
}

/** Fills its parent with a sunrise over water. */
export const Scene = memo(function Scene({ progress, isFullScreen }: SceneProps): ReactElement {
  const { isDark } = useTheme();
  const id = useId();
  const palette = SCENE_COLORS[isDark ? 'dark' : 'light'];
  const getColor = (name: keyof typeof palette): string =>
    mixColors(palette[name][0], palette[name][1], progress);
  const sunY = SUN.lowestY + (SUN.highestY - SUN.lowestY) * progress;

  return (
    <View aria-hidden style={[styles.scene, { backgroundColor: getColor('skyTop') }]}>
      <View style={styles.canvas}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
          preserveAspectRatio="xMidYMax slice"
        >
          <Defs>
            <LinearGradient id={`${id}sky`} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={getColor('skyTop')} />
              <Stop offset={0.6} stopColor={getColor('skyMiddle')} />
              <Stop offset={1} stopColor={getColor('horizon')} />
            </LinearGradient>
            <LinearGradient id={`${id}water`} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={getColor('waterTop')} />
              <Stop offset={1} stopColor={getColor('waterBottom')} />
            </LinearGradient>
            <RadialGradient id={`${id}glow`}>
              <Stop offset={0.2} stopColor={getColor('glow')} stopOpacity={isDark ? 0.7 : 0.95} />
              <Stop offset={0.6} stopColor={getColor('glow')} stopOpacity={isDark ? 0.2 : 0.4} />
              <Stop offset={1} stopColor={getColor('glow')} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Rect width={WIDTH} height={HORIZON_Y + 1} fill={`url(#${id}sky)`} />
          {isDark && (
            <G fill="#FFFFFF" opacity={0.75 - 0.55 * progress}>
              {STARS.map(([x, y]) => (
                <Circle key={x} cx={x} cy={y} r={1.2} />
              ))}
            </G>
          )}
          <Circle cx={SUN.x} cy={sunY} r={92} fill={`url(#${id}glow)`} />
          <Circle cx={SUN.x} cy={sunY} r={SUN.radius} fill={getColor('sun')} />
          <Path d="M0 148C40 136 96 146 190 165H0Z" fill={getColor('farHill')} />
          <Path d="M288 165C316 152 328 116 358 108V165Z" fill={getColor('farHill')} />
          <Rect y={HORIZON_Y} width={WIDTH} height={HEIGHT - HORIZON_Y} fill={`url(#${id}water)`} />
          <Path
            d="M240 173H296M250 183H286M260 193H276"
            stroke={getColor('sun')}
            strokeWidth={3}
            strokeLinecap="round"
            opacity={0.75}
          />
          {!isFullScreen && (
            <Path d="M292 228C302 190 326 164 358 154V228Z" fill={getColor('nearHill')} />
          )}
          <Path d="M166 146V186H187C185 170 178 156 166 146Z" fill="#FFFFFF" />
          <Path d="M163 155V186H147Z" fill="#FFFFFF" opacity={0.82} />
          <Path d="M143 189H190L183 197H150Z" fill={getColor('hull')} />
          <Path
            d="M150 202H184"
            stroke={getColor('hull')}
            strokeWidth={2}
            strokeLinecap="round"
            opacity={0.2}
          />
        </Svg>
      </View>
      {isFullScreen && (
        <View style={[styles.openWater, { backgroundColor: getColor('waterBottom') }]} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  scene: { position: 'absolute', inset: 0, justifyContent: 'flex-end', overflow: 'hidden' },
  openWater: { height: '28%', marginTop: -1 },
  canvas: { height: HEIGHT },
});
