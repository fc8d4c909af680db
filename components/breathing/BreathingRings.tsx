import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedProps,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { breathingStrings } from '@/constants/strings/breathing';
import { CHROME_MAX_FONT_SCALE, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { BreathingPhase, BreathingPosition } from '@/lib/breathing';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const DISC_RADIUS = 86;
const MIN_RINGS_WIDTH = 42;
const MAX_WINDOW_HEIGHT_SHARE = 0.41;
const MIN_EXPANSION = 0.2;

/** The share of their full width that the rings reach at the end of each phase. */
const PHASE_EXPANSIONS: Record<BreathingPhase, number> = {
  settle: MIN_EXPANSION,
  inhale: 1,
  holdFull: 1,
  exhale: MIN_EXPANSION,
  holdEmpty: MIN_EXPANSION,
};

const RINGS = [
  { widthShare: 1, opacity: 0.11 },
  { widthShare: 0.65, opacity: 0.17 },
  { widthShare: 0.3, opacity: 0.26 },
];

interface BreathingRingsProps {
  position: BreathingPosition;
  isRunning: boolean;
}

/** The phase and its countdown, in rings that follow the breath unless Reduce Motion is on. */
export function BreathingRings({ position, isRunning }: BreathingRingsProps): ReactElement {
  const { phase, phaseSecondsLeft } = position;
  const { colors } = useTheme();
  const { width, height, fontScale } = useWindowDimensions();
  const isStill = useReducedMotion();
  const expansion = useSharedValue(1);

  const getDurationMs = useEffectEvent(() => phaseSecondsLeft * 1000);
  useEffect(() => {
    if (!isRunning || isStill) return;
    const timing = { duration: getDurationMs(), easing: Easing.inOut(Easing.sin) };
    expansion.set(withTiming(PHASE_EXPANSIONS[phase], timing));
    return () => cancelAnimation(expansion);
  }, [expansion, phase, isRunning, isStill]);

  const discRadius = DISC_RADIUS * Math.min(Math.max(1, fontScale), CHROME_MAX_FONT_SCALE);
  const radius = Math.min(
    width / 2 - SPACING.lg,
    Math.max(discRadius + MIN_RINGS_WIDTH, (height * MAX_WINDOW_HEIGHT_SHARE) / 2),
  );
  const center = { cx: radius, cy: radius };
  const label = isRunning ? breathingStrings.phases[phase] : breathingStrings.paused;

  return (
    <View
      accessible
      role="timer"
      aria-label={label}
      style={[styles.container, { minHeight: radius * 2 }]}
    >
      <Svg width={radius * 2} height={radius * 2} style={styles.rings}>
        <Circle {...center} r={radius - 1} fill="none" stroke={colors.success} opacity={0.25} />
        {RINGS.map(({ widthShare, opacity }) => (
          <Ring
            key={widthShare}
            {...center}
            innerRadius={discRadius}
            maxWidth={(radius - discRadius) * widthShare}
            opacity={opacity}
            expansion={expansion}
          />
        ))}
        <Circle {...center} r={discRadius} fill={colors.surface} />
      </Svg>
      <View style={styles.text}>
        <AppText variant="title" maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}>
          {label}
        </AppText>
        {isRunning && (
          <AppText
            variant="display"
            color="success"
            isTabular
            maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
          >
            {phaseSecondsLeft}
          </AppText>
        )}
      </View>
    </View>
  );
}

interface RingProps {
  cx: number;
  cy: number;
  innerRadius: number;
  maxWidth: number;
  opacity: number;
  expansion: SharedValue<number>;
}

function Ring({ innerRadius, maxWidth, expansion, ...circleProps }: RingProps): ReactElement {
  const { colors } = useTheme();
  const animatedProps = useAnimatedProps(() => ({ r: innerRadius + maxWidth * expansion.get() }));
  return <AnimatedCircle {...circleProps} fill={colors.success} animatedProps={animatedProps} />;
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  rings: { position: 'absolute' },
  text: { alignItems: 'center' },
});
