import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/theme';
import { useHaptics } from '@/hooks/useHaptics';
import { useTheme } from '@/hooks/useTheme';

import { AXIS_MAX_FONT_SCALE, AxisLabels, type AxisLabelsProps } from './AxisLabels';

const PLOT_HEIGHT = 112;
/** The first frame is drawn at this width and stretched to fit, so that it is never blank. */
const UNMEASURED_WIDTH = 300;
/** Keeps a marker at the edge of the plot inside the SVG. */
const PLOT_INSET = 8;

export interface PlotScale {
  /** Maps a position from 0 to 1 onto the horizontal axis. */
  getX: (position: number) => number;
  getY: (value: number) => number;
}

interface PlotProps {
  /** Read by screen readers in place of the drawing. */
  summary: string;
  /** An even number, so that the middle grid line has an integer label. */
  maxValue: number;
  axisLabels: string[];
  axisAlignment: AxisLabelsProps['alignment'];
  /** Receives the horizontal position of a tap, from 0 to 1. */
  onSelect: (position: number) => void;
  renderMarks: (scale: PlotScale) => ReactNode;
}

/** Labeled axes and grid lines around SVG marks. The whole drawing is one touch target. */
export function Plot(props: PlotProps): ReactElement {
  const { summary, maxValue, axisLabels, axisAlignment, onSelect, renderMarks } = props;
  const { colors } = useTheme();
  const playHaptic = useHaptics();
  const [width, setWidth] = useState(UNMEASURED_WIDTH);
  const innerWidth = width - 2 * PLOT_INSET;
  const gridValues = [maxValue, maxValue / 2, 0];
  const getX: PlotScale['getX'] = (position) => PLOT_INSET + position * innerWidth;
  const getY: PlotScale['getY'] = (value) =>
    PLOT_INSET + (1 - value / maxValue) * (PLOT_HEIGHT - 2 * PLOT_INSET);

  function selectAt(locationX: number): void {
    playHaptic('selection');
    onSelect(Math.min(1, Math.max(0, (locationX - PLOT_INSET) / innerWidth)));
  }

  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.valueAxis}>
        {gridValues.map((value) => (
          <AppText
            key={value}
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={AXIS_MAX_FONT_SCALE}
          >
            {value}
          </AppText>
        ))}
      </View>
      <View style={styles.fill}>
        <View
          accessible
          role="img"
          aria-label={summary}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width || UNMEASURED_WIDTH)}
          onStartShouldSetResponder={() => true}
          onResponderRelease={(event) => selectAt(event.nativeEvent.locationX)}
          style={styles.target}
        >
          <Svg
            width="100%"
            height={PLOT_HEIGHT}
            viewBox={`0 0 ${width} ${PLOT_HEIGHT}`}
            preserveAspectRatio="none"
          >
            {gridValues.map((value) => (
              <Line
                key={value}
                x1={getX(0)}
                x2={getX(1)}
                y1={getY(value)}
                y2={getY(value)}
                stroke={colors.divider}
              />
            ))}
            {renderMarks({ getX, getY })}
          </Svg>
        </View>
        <View style={styles.positionAxis}>
          <AxisLabels labels={axisLabels} alignment={axisAlignment} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginRight: -PLOT_INSET },
  fill: { flex: 1 },
  valueAxis: {
    height: PLOT_HEIGHT,
    minWidth: SPACING.lg,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  positionAxis: { paddingHorizontal: PLOT_INSET },
  // `locationX` is relative to the touched view, so the marks must not receive touches.
  target: { height: PLOT_HEIGHT, pointerEvents: 'box-only' },
});
