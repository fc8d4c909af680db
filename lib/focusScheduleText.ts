import { formatList } from '@/constants/strings/common';
import { focusWindowStrings } from '@/constants/strings/focusWindows';

import {
  getNextWeekday,
  isOvernight,
  parseTime,
  type FocusEnd,
  type FocusSchedule,
} from './focusWindows';
import type { Formatter } from './formatter';

const strings = focusWindowStrings.schedule;

/** Formats an `HH:mm` value in the phone's convention. */
export function formatStoredTime(time: string, formatter: Formatter): string {
  const { hour, minute } = parseTime(time);
  return formatter.formatTimeOfDay(hour, minute);
}

/** "Mon 10 PM to Tue 7 AM", or "Fri and Sat, 10 PM to 7 AM next day" */
export function formatSchedule(schedule: FocusSchedule, formatter: Formatter): string {
  const formatWeekday = (weekday: number): string => formatter.formatWeekday(weekday, 'short');
  const weekdays = formatter.weekdays.filter((weekday) => schedule.weekdays.includes(weekday));
  const start = formatStoredTime(schedule.start, formatter);
  const end =
    schedule.end === '00:00' ? strings.midnight : formatStoredTime(schedule.end, formatter);

  const [onlyWeekday] = weekdays.length === 1 ? weekdays : [];
  if (onlyWeekday) {
    return strings.range(
      `${formatWeekday(onlyWeekday)} ${start}`,
      isOvernight(schedule) ? `${formatWeekday(getNextWeekday(onlyWeekday))} ${end}` : end,
    );
  }
  const days = weekdays.length === 7 ? strings.everyDay : formatList(weekdays.map(formatWeekday));
  return `${days}, ${strings.range(start, isOvernight(schedule) ? strings.nextDay(end) : end)}`;
}

/** "Until 7 AM", or "Until Wed 7 AM" */
export function formatFocusEnd(focusEnd: FocusEnd | 'never', formatter: Formatter): string {
  const { until, allWeek } = focusWindowStrings.banner;
  if (focusEnd === 'never') return allWeek;
  const { weekday, hour, minute } = focusEnd;
  const time = formatter.formatTimeOfDay(hour, minute);
  return until(weekday ? `${formatter.formatWeekday(weekday, 'short')} ${time}` : time);
}
