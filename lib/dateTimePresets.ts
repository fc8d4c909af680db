import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';

import { DAY_MS, HOUR_MS, toTimestamp, type Timestamp } from './time';

const MORNING_HOUR = 8;
const NIGHT_HOUR = 22;

const PRESET_RESOLVERS = {
  now: (now: number) => now,
  justNow: (now: number) => now,
  hourAgo: (now: number) => now - HOUR_MS,
  thisMorning: (now: number) => setHours(startOfDay(now), MORNING_HOUR).getTime(),
  lastNight: (now: number) => setHours(addDays(startOfDay(now), -1), NIGHT_HOUR).getTime(),
  yesterday: (now: number) => now - DAY_MS,
  threeDaysAgo: (now: number) => now - 3 * DAY_MS,
  weekAgo: (now: number) => now - 7 * DAY_MS,
};

export type DateTimePreset = keyof typeof PRESET_RESOLVERS;

/** A form value. A preset stays symbolic until saving, so "Now" means the moment of the save. */
export type DateTimeValue = DateTimePreset | Timestamp;

export function isDateTimePreset(value: DateTimeValue): value is DateTimePreset {
  return Object.hasOwn(PRESET_RESOLVERS, value);
}

export function resolveDateTime(value: DateTimeValue, now: number): Timestamp {
  return isDateTimePreset(value) ? toTimestamp(PRESET_RESOLVERS[value](now)) : value;
}
