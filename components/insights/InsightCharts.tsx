import { router } from 'expo-router';
import { memo, useDeferredValue, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { insightStrings } from '@/constants/strings/insights';
import { urgeStrings } from '@/constants/strings/urges';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { getPeakKeys, type Insights } from '@/lib/insights';

import { AXIS_HOURS } from './AxisLabels';
import { ChartCard } from './ChartCard';
import { ColumnChart } from './ColumnChart';
import { RankedChart } from './RankedChart';
import { StrengthChart } from './StrengthChart';

interface InsightChartsProps {
  /** `rangeCount` must be above zero. */
  insights: Insights;
  /** An epoch day. */
  today: number;
}

export const InsightCharts = memo(function InsightCharts({
  insights,
  today,
}: InsightChartsProps): ReactElement {
  const { formatTimeOfDay } = useFormatter();
  const isCompact = useIsCompactLayout();
  const [peakHour = 0] = getPeakKeys(insights.hours);
  return (
    <>
      <ColumnChart
        strings={insightStrings.hours}
        buckets={insights.hours}
        columnKeys={insights.hours.map(({ key }) => key)}
        getLabel={(hour) => formatTimeOfDay(hour)}
        axisLabels={AXIS_HOURS.map((hour) => formatTimeOfDay(hour))}
        axisAlignment="start"
      >
        <Button
          label={insightStrings.hours.setFocusWindow(formatTimeOfDay(peakHour))}
          icon={isCompact ? undefined : 'moon-outline'}
          variant="tonal"
          isSmall
          onPress={() =>
            router.push({ pathname: '/focus-windows/new', params: { hour: peakHour } })
          }
        />
      </ColumnChart>
      <StrengthChart trend={insights.trend} today={today} />
      <SecondaryCharts insights={insights} />
    </>
  );
});

/** These start below the fold, so they render after the first frame. */
function SecondaryCharts({ insights }: { insights: Insights }): ReactElement | null {
  const { weekdays, formatWeekday } = useFormatter();
  const isPastFirstFrame = useDeferredValue(true, false);
  if (!isPastFirstFrame) return null;
  return (
    <>
      <ColumnChart
        strings={insightStrings.weekdays}
        buckets={insights.weekdays}
        columnKeys={weekdays}
        getLabel={(weekday) => formatWeekday(weekday, 'long')}
        axisLabels={weekdays.map((weekday) => formatWeekday(weekday, 'short'))}
        axisAlignment="center"
      />
      <RankedChart
        strings={insightStrings.triggers}
        buckets={insights.triggers}
        labels={urgeStrings.triggers}
        tone="script"
      />
      {insights.actions.some(({ count }) => count > 0) ? (
        <RankedChart
          strings={insightStrings.actions}
          buckets={insights.actions}
          labels={urgeStrings.actions}
          tone="success"
        />
      ) : (
        <ChartCard
          headline={insightStrings.actions.emptyHeadline}
          detail={insightStrings.actions.emptyDetail}
        />
      )}
    </>
  );
}
