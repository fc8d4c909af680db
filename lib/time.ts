import { formatISO } from 'date-fns/formatISO';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** ISO 8601 with the UTC offset in force at the event, such as `2027-01-12T07:30:00+08:00`. */
export type Timestamp = string;

/** Formats `instant` (epoch milliseconds) in the device time zone, truncated to seconds. */
export function toTimestamp(instant: number): Timestamp {
  return formatISO(instant);
}

export function toInstant(timestamp: Timestamp): number {
  return Date.parse(timestamp);
}

/** Returns the recorded local date as `YYYY-MM-DD`, whatever the device time zone is now. */
export function getLocalDate(timestamp: Timestamp): string {
  return timestamp.slice(0, 10);
}

/** Returns a `Date` whose UTC fields hold the recorded local date and time. */
export function getWallClock(timestamp: Timestamp): Date {
  return new Date(`${timestamp.slice(0, 19)}Z`);
}

export interface Duration {
  days: number;
  hours: number;
  minutes: number;
}

/** Splits `durationMs` into 24-hour days, hours and minutes. A negative value gives zero. */
export function splitDuration(durationMs: number): Duration {
  const clampedMs = Math.max(0, durationMs);
  return {
    days: Math.floor(clampedMs / DAY_MS),
    hours: Math.floor((clampedMs % DAY_MS) / HOUR_MS),
    minutes: Math.floor((clampedMs % HOUR_MS) / MINUTE_MS),
  };
}
