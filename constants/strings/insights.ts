import { formatCount, formatList } from './common';

const MAX_NAMED_TIE_COUNT = 3;

/** Builds a headline from the labels that share the largest count. */
function createPeakHeadline(
  formatPeak: (label: string) => string,
  tiePrefix: string,
): (labels: string[]) => string {
  return (labels) => {
    const [firstLabel = '', ...otherLabels] = labels;
    if (otherLabels.length === 0) return formatPeak(firstLabel);
    const names =
      labels.length > MAX_NAMED_TIE_COUNT ? [firstLabel, `${otherLabels.length} others`] : labels;
    return `${tiePrefix} is a tie: ${formatList(names)}`;
  };
}

export const insightStrings = {
  rangeLabel: 'Time range',
  ranges: { week: '7 days', month: '30 days', all: 'All' },
  notEnoughData: {
    title: 'Not enough data yet',
    message: (missingCount: number) =>
      `After ${formatCount(missingCount, 'more urge')}, your patterns show here.`,
    rangeMessage: (rangeName: string, urgeCount: number, missingCount: number) =>
      `You logged ${formatCount(urgeCount, 'urge')} in the last ${rangeName}. Charts need ${missingCount} more, or a longer range.`,
    logUrge: 'Log urge',
    showAll: 'Show all urges',
  },
  bucketShare: (label: string, count: number, total: number) =>
    `${label}: ${count} of your ${total} urges`,
  bucketSummary: (chartName: string, buckets: { label: string; count: number }[]) =>
    `${chartName}. ${buckets.map(({ label, count }) => `${label}: ${formatCount(count, 'urge')}`).join('. ')}.`,
  hours: {
    name: 'Urges by hour',
    headline: createPeakHeadline((hour) => `Urges peak around ${hour}`, 'Peak hour'),
    setFocusWindow: (hour: string) => `Set a focus window for ${hour}`,
  },
  weekdays: {
    name: 'Urges by weekday',
    headline: createPeakHeadline((weekday) => `Urges peak on ${weekday}`, 'Peak day'),
  },
  triggers: {
    name: 'Urges by trigger',
    headline: createPeakHeadline((trigger) => `Top trigger: ${trigger}`, 'Top trigger'),
    detail: 'How many urges each one set off',
  },
  actions: {
    name: 'Actions that worked',
    headline: createPeakHeadline((action) => `What worked most: ${action}`, 'What worked most'),
    detail: 'How many urges passed without contact',
    emptyHeadline: 'What works will show here',
    emptyDetail: 'When an urge passes, add what you did instead.',
  },
  strength: {
    headline(firstAverage: number, lastAverage: number): string {
      const change = `from ${firstAverage.toFixed(1)} to ${lastAverage.toFixed(1)}`;
      if (lastAverage < firstAverage) return `Strength eased ${change}`;
      if (lastAverage > firstAverage) return `Strength rose ${change}`;
      return `No overall change in strength: ${lastAverage.toFixed(1)}`;
    },
    singleDayHeadline: (average: number) => `Average strength is ${average.toFixed(1)}`,
    point: (date: string, average: number) => `${date}: ${average.toFixed(1)} out of 10`,
    detail: (point: string) => `${point}, 7-day average`,
    summary: (firstPoint: string, lastPoint: string, lowest: number, highest: number) =>
      `7-day average of strength. ${firstPoint}. ${lastPoint}. Lowest ${lowest.toFixed(1)}, highest ${highest.toFixed(1)}.`,
    gapNote: 'The line pauses after 7 days without an urge.',
  },
};
