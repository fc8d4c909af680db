import { formatCount, formatList } from './common';

export const milestoneStrings = {
  segments: { milestones: 'Milestones', insights: 'Insights' },
  segmentsLabel: 'Progress view',
  current: 'This stretch',
  longest: 'Longest',
  total: 'All days',
  locked: 'Locked',
  earnedOn: (date: string) => `earned ${date}`,
  dueIn: (time: string) => `In ${time}`,
  earlier: 'Earlier',
  earlierTitle: 'Earlier stretch',
  dateRange: (start: string, end: string) => `${start} to ${end}`,
  earnedSummary(dayCounts: number[]): string {
    if (dayCounts.length === 0) return 'Every hour counted';
    return `Earned ${formatList(dayCounts)} ${dayCounts.at(-1) === 1 ? 'day' : 'days'}`;
  },
  yourNote: 'Your note',
  celebrationTitle: (dayCount: number) => `You reached ${formatCount(dayCount, 'day')}`,
  celebrationMessage: 'This one is yours to keep.',
};

/** Returns the `unitCount` largest units of a duration, starting at its first non-zero unit. */
export function formatDuration(
  duration: { days: number; hours: number; minutes: number },
  unitCount: 1 | 2,
): string {
  const units = [
    [duration.days, 'day'],
    [duration.hours, 'hour'],
    [duration.minutes, 'minute'],
  ] as const;
  const firstIndex = units.findIndex(([count]) => count > 0);
  if (firstIndex === -1) return 'Under a minute';
  return units
    .slice(firstIndex, firstIndex + unitCount)
    .filter(([count]) => count > 0)
    .map(([count, unit]) => formatCount(count, unit))
    .join(', ');
}
