import type { FocusWindow } from './schemas/focusWindow';

export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const DAY_MINUTES = 24 * 60;
const WEEK_MINUTES = 7 * DAY_MINUTES;

export type FocusSchedule = Pick<FocusWindow, 'weekdays' | 'start' | 'end'>;

export interface TimeOfDay {
  hour: number;
  minute: number;
}

/** Part of one day, in minutes from its midnight. `endMinute` is exclusive. */
interface DaySpan {
  weekday: number;
  startMinute: number;
  endMinute: number;
}

export interface FocusEnd extends TimeOfDay {
  /** Set when the end is 24 hours away or more, so that the time alone would be ambiguous. */
  weekday: number | undefined;
}

/** Parses `HH:mm`. */
export function parseTime(time: string): TimeOfDay {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

/** Returns `HH:mm`. */
export function serializeTime(hour: number, minute = 0): string {
  return [hour, minute].map((value) => String(value).padStart(2, '0')).join(':');
}

export function getNextWeekday(isoWeekday: number): number {
  return (isoWeekday % 7) + 1;
}

/** Whether the window includes any minute of the day after the one on which it starts. */
export function isOvernight({ start, end }: FocusSchedule): boolean {
  return end < start && end !== '00:00';
}

/** Returns the times that cover `peakHour` and one hour on each side of it. */
export function getTimesAroundHour(peakHour: number): Pick<FocusWindow, 'start' | 'end'> {
  return { start: serializeTime((peakHour + 23) % 24), end: serializeTime((peakHour + 2) % 24) };
}

function getMinuteOfDay(time: string): number {
  const { hour, minute } = parseTime(time);
  return hour * 60 + minute;
}

/** Returns what the enabled windows cover, with each overnight occurrence split at midnight. */
export function getDaySpans(focusWindows: FocusWindow[]): DaySpan[] {
  return focusWindows
    .filter(({ enabled }) => enabled)
    .flatMap((focusWindow) => {
      const startMinute = getMinuteOfDay(focusWindow.start);
      const endMinute = getMinuteOfDay(focusWindow.end) || DAY_MINUTES;
      return focusWindow.weekdays.flatMap((weekday) =>
        isOvernight(focusWindow)
          ? [
              { weekday, startMinute, endMinute: DAY_MINUTES },
              { weekday: getNextWeekday(weekday), startMinute: 0, endMinute },
            ]
          : [{ weekday, startMinute, endMinute }],
      );
    });
}

/** Returns the wall-clock minutes from Monday 00:00 to `now`, in the device time zone. */
function getMinuteOfWeek(now: number): number {
  const date = new Date(now);
  return ((date.getDay() + 6) % 7) * DAY_MINUTES + date.getHours() * 60 + date.getMinutes();
}

function getWeekday(minuteOfWeek: number): number {
  return (Math.floor(minuteOfWeek / DAY_MINUTES) % 7) + 1;
}

function findSpan(spans: DaySpan[], minuteOfWeek: number): DaySpan | undefined {
  const minute = minuteOfWeek % DAY_MINUTES;
  return spans.find(
    ({ weekday, startMinute, endMinute }) =>
      weekday === getWeekday(minuteOfWeek) && startMinute <= minute && minute < endMinute,
  );
}

export function isFocusWindowActive(focusWindow: FocusWindow, now: number): boolean {
  return findSpan(getDaySpans([focusWindow]), getMinuteOfWeek(now)) !== undefined;
}

/**
 * Returns the first minute that no window covers, following overlapping and adjacent windows.
 * Returns `undefined` when none is active at `now`, and `never` when they cover the whole week.
 */
export function getFocusEnd(
  focusWindows: FocusWindow[],
  now: number,
): FocusEnd | 'never' | undefined {
  const spans = getDaySpans(focusWindows);
  const currentMinute = getMinuteOfWeek(now);
  let endMinute = currentMinute;
  for (let span = findSpan(spans, endMinute); span; span = findSpan(spans, endMinute)) {
    endMinute += span.endMinute - (endMinute % DAY_MINUTES);
    if (endMinute - currentMinute >= WEEK_MINUTES) return 'never';
  }
  if (endMinute === currentMinute) return undefined;
  return {
    weekday: endMinute - currentMinute >= DAY_MINUTES ? getWeekday(endMinute) : undefined,
    hour: Math.floor(endMinute / 60) % 24,
    minute: endMinute % 60,
  };
}
