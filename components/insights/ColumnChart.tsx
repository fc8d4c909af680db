import { useState, type ReactElement, type ReactNode } from 'react';
import { Rect } from 'react-native-svg';

import { insightStrings } from '@/constants/strings/insights';
import { useTheme } from '@/hooks/useTheme';
import { mixColors } from '@/lib/color';
import { getPeakKeys, type Bucket } from '@/lib/insights';

import type { AxisLabelsProps } from './AxisLabels';
import { ChartCard } from './ChartCard';
import { Plot, type PlotScale } from './Plot';

const BAR_WIDTH_RATIO = 0.72;
const MIN_BAR_HEIGHT = 3;

interface ColumnChartProps {
  strings: { name: string; headline: (peakLabels: string[]) => string };
  /** In the order that settles a tie. */
  buckets: Bucket<number>[];
  /** Bucket keys from left to right. */
  columnKeys: number[];
  getLabel: (key: number) => string;
  axisLabels: string[];
  axisAlignment: AxisLabelsProps['alignment'];
  children?: ReactNode;
}

/** A card of vertical bars. It highlights the peak until a tap selects another bar. */
export function ColumnChart(props: ColumnChartProps): ReactElement {
  const { strings, buckets, columnKeys, getLabel, axisLabels, axisAlignment, children } = props;
  const { colors } = useTheme();
  const [selectedKey, setSelectedKey] = useState<number>();
  const peakKeys = getPeakKeys(buckets);
  const highlightedKeys = selectedKey === undefined ? peakKeys : [selectedKey];
  const [detailKey = 0] = highlightedKeys;
  const getCount = (key: number): number =>
    buckets.find((bucket) => bucket.key === key)?.count ?? 0;
  const counts = columnKeys.map(getCount);
  const totalCount = counts.reduce((sum, count) => sum + count, 0);
  const filledKeys = columnKeys.filter((key) => getCount(key) > 0);
  const restingColor = mixColors(colors.surface, colors.accent, 0.42);

  function renderBars({ getX, getY }: PlotScale): ReactNode {
    const barWidth = ((getX(1) - getX(0)) / columnKeys.length) * BAR_WIDTH_RATIO;
    return [...new Set([...filledKeys, detailKey])].map((key) => {
      const height = Math.max(MIN_BAR_HEIGHT, getY(0) - getY(getCount(key)));
      return (
        <Rect
          key={key}
          x={getX((columnKeys.indexOf(key) + 0.5) / columnKeys.length) - barWidth / 2}
          y={getY(0) - height}
          width={barWidth}
          height={height}
          rx={Math.min(6, barWidth / 3)}
          fill={highlightedKeys.includes(key) ? colors.accent : restingColor}
        />
      );
    });
  }

  function selectColumn(position: number): void {
    const index = Math.min(columnKeys.length - 1, Math.floor(position * columnKeys.length));
    setSelectedKey(columnKeys[index]);
  }

  return (
    <ChartCard
      headline={strings.headline(peakKeys.map(getLabel))}
      detail={insightStrings.bucketShare(getLabel(detailKey), getCount(detailKey), totalCount)}
    >
      <Plot
        summary={insightStrings.bucketSummary(
          strings.name,
          filledKeys.map((key) => ({ label: getLabel(key), count: getCount(key) })),
        )}
        maxValue={2 * Math.ceil(Math.max(...counts) / 2)}
        axisLabels={axisLabels}
        axisAlignment={axisAlignment}
        onSelect={selectColumn}
        renderMarks={renderBars}
      />
      {children}
    </ChartCard>
  );
}
