import { useState, type ReactElement, type ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Footnote } from '@/components/ui/Footnote';
import { commonStrings } from '@/constants/strings/common';
import { insightStrings } from '@/constants/strings/insights';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import { MAX_STRENGTH } from '@/lib/schemas/urge';
import { findNearestPoint, getTrendSegments, type TrendPoint } from '@/lib/strengthTrend';
import { DAY_MS } from '@/lib/time';

import { ChartCard } from './ChartCard';
import { Plot, type PlotScale } from './Plot';

const TARGET_POINT_COUNT = 100;

interface StrengthChartProps {
  /** Must not be empty. */
  trend: TrendPoint[];
  /** An epoch day. */
  today: number;
}

/** The moving average of strength. The line and its fill are one path each, however long. */
export function StrengthChart({ trend, today }: StrengthChartProps): ReactElement {
  const strings = insightStrings.strength;
  const { colors } = useTheme();
  const { formatDate } = useFormatter();
  const [selectedDay, setSelectedDay] = useState<number>();
  const segments = getTrendSegments(trend, TARGET_POINT_COUNT);
  const firstPoint = trend[0] as TrendPoint;
  const lastPoint = trend.at(-1) as TrendPoint;
  const lastDay = Math.max(today, lastPoint.epochDay);
  const daySpan = lastDay - firstPoint.epochDay;
  const selectedPoint = findNearestPoint(segments.flat(), selectedDay ?? lastDay);
  const averages = trend.map(({ average }) => average);

  const formatDay = (epochDay: number): string =>
    epochDay === today
      ? commonStrings.today
      : formatDate(new Date(epochDay * DAY_MS).toISOString(), today * DAY_MS);
  const formatPoint = ({ epochDay, average }: TrendPoint): string =>
    strings.point(formatDay(epochDay), average);

  function renderTrend({ getX, getY }: PlotScale): ReactNode {
    const getPointX = ({ epochDay }: TrendPoint): number =>
      getX(daySpan === 0 ? 0.5 : (epochDay - firstPoint.epochDay) / daySpan);
    const paths = segments.map((segment) => {
      const startX = getPointX(segment[0] as TrendPoint);
      const coordinates = segment.map((point) => `${getPointX(point)} ${getY(point.average)}`);
      // Repeating the first coordinate gives a one-day segment a round dot.
      const line = `M${coordinates[0]}L${coordinates.join('L')}`;
      return { line, area: `${line}V${getY(0)}H${startX}Z` };
    });
    return (
      <>
        <Path d={paths.map(({ area }) => area).join('')} fill={colors.success} fillOpacity={0.14} />
        <Path
          d={paths.map(({ line }) => line).join('')}
          fill="none"
          stroke={colors.success}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle
          cx={getPointX(selectedPoint)}
          cy={getY(selectedPoint.average)}
          r={6}
          fill={colors.success}
          stroke={colors.surface}
          strokeWidth={2}
        />
      </>
    );
  }

  return (
    <ChartCard
      headline={
        trend.length === 1
          ? strings.singleDayHeadline(lastPoint.average)
          : strings.headline(firstPoint.average, lastPoint.average)
      }
      detail={strings.detail(formatPoint(selectedPoint))}
    >
      <Plot
        summary={strings.summary(
          formatPoint(firstPoint),
          formatPoint(lastPoint),
          Math.min(...averages),
          Math.max(...averages),
        )}
        maxValue={MAX_STRENGTH}
        axisLabels={[...new Set([firstPoint.epochDay, lastDay])].map(formatDay)}
        axisAlignment={daySpan === 0 ? 'center' : 'ends'}
        onSelect={(position) => setSelectedDay(firstPoint.epochDay + position * daySpan)}
        renderMarks={renderTrend}
      />
      {trend.length <= daySpan && <Footnote text={strings.gapNote} />}
    </ChartCard>
  );
}
