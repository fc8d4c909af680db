import { commonStrings } from '@/constants/strings/common';

import { DAY_MS, getLocalDate, getWallClock, toTimestamp, type Timestamp } from './time';

const YEARLESS_DATE_MAX_AGE_MS = 300 * DAY_MS;

export interface LocaleSettings {
  languageTag: string;
  /** `undefined` follows the convention of `languageTag`. */
  uses24HourClock: boolean | undefined;
  /** ISO weekday: 1 is Monday, 7 is Sunday. */
  firstWeekday: number;
}

/** Formats timestamps in their recorded local time. Dates far from `now` include the year. */
export interface Formatter {
  /** ISO weekdays in the order of the phone's calendar. */
  weekdays: number[];
  /** "Dec 14" */
  formatDate: (timestamp: Timestamp, now: number) => string;
  /** "9:40 PM" */
  formatTime: (timestamp: Timestamp) => string;
  /** "Dec 14, 9:40 PM" */
  formatDateTime: (timestamp: Timestamp, now: number) => string;
  /** "Today", "Yesterday" or "Saturday, January 9" */
  formatDayHeading: (timestamp: Timestamp, now: number) => string;
  /** "10 PM" or "10:30 PM" */
  formatTimeOfDay: (hour: number, minute?: number) => string;
  /** "$14.99" */
  formatPrice: (amount: number, currencyCode: string) => string;
  /** "Mon" or "Monday" */
  formatWeekday: (isoWeekday: number, width: 'short' | 'long') => string;
}

export function createFormatter(locale: LocaleSettings): Formatter {
  // Constructing an Intl.DateTimeFormat is slow on Hermes, so each is built once, on first use.
  const formatCache = new Map<string, Intl.DateTimeFormat>();

  function formatWallClock(wallClock: Date | number, options: Intl.DateTimeFormatOptions): string {
    const cacheKey = JSON.stringify(options);
    const format =
      formatCache.get(cacheKey) ??
      new Intl.DateTimeFormat(locale.languageTag, { ...options, timeZone: 'UTC' });
    formatCache.set(cacheKey, format);
    return format.format(wallClock);
  }

  const hourOptions: Intl.DateTimeFormatOptions =
    locale.uses24HourClock === undefined
      ? { hour: 'numeric' }
      : { hour: 'numeric', hourCycle: locale.uses24HourClock ? 'h23' : 'h12' };

  function formatDay(
    timestamp: Timestamp,
    now: number,
    options: Intl.DateTimeFormatOptions,
  ): string {
    const wallClock = getWallClock(timestamp);
    const isRecent = Math.abs(now - wallClock.getTime()) < YEARLESS_DATE_MAX_AGE_MS;
    return formatWallClock(wallClock, isRecent ? options : { ...options, year: 'numeric' });
  }

  const formatDate: Formatter['formatDate'] = (timestamp, now) =>
    formatDay(timestamp, now, { month: 'short', day: 'numeric' });

  const formatTime: Formatter['formatTime'] = (timestamp) =>
    formatWallClock(getWallClock(timestamp), { ...hourOptions, minute: '2-digit' });

  return {
    weekdays: [0, 1, 2, 3, 4, 5, 6].map((offset) => ((locale.firstWeekday - 1 + offset) % 7) + 1),
    formatDate,
    formatTime,
    formatDateTime: (timestamp, now) => `${formatDate(timestamp, now)}, ${formatTime(timestamp)}`,
    formatDayHeading(timestamp, now) {
      const ageMs =
        Date.parse(getLocalDate(toTimestamp(now))) - Date.parse(getLocalDate(timestamp));
      if (ageMs === 0) return commonStrings.today;
      if (ageMs === DAY_MS) return commonStrings.yesterday;
      return formatDay(timestamp, now, { weekday: 'long', month: 'long', day: 'numeric' });
    },
    formatTimeOfDay(hour, minute = 0) {
      const showsMinute = minute !== 0 || locale.uses24HourClock === true;
      const options = showsMinute ? { ...hourOptions, minute: '2-digit' as const } : hourOptions;
      // A no-break space keeps the hour and its day period on one line.
      return formatWallClock(Date.UTC(2024, 0, 1, hour, minute), options).replace(' ', '\u00A0');
    },
    formatPrice: (amount, currency) =>
      new Intl.NumberFormat(locale.languageTag, { style: 'currency', currency }).format(amount),
    // 2024-01-01 is a Monday, so the day of the month equals the ISO weekday.
    formatWeekday: (isoWeekday, width) =>
      formatWallClock(Date.UTC(2024, 0, isoWeekday), { weekday: width }),
  };
}
