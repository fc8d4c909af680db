import type { ContactRecord, Relapse } from './schemas/contact';
import { splitDuration, toInstant, type Duration, type Timestamp } from './time';

/** One uninterrupted span of no contact. */
export interface Period {
  startAt: Timestamp;
  durationMs: number;
  /** The relapse that ended the period; `undefined` for the current period. */
  relapse?: Relapse;
}

type EarlierPeriod = Required<Period>;

export function getElapsedTime(startAt: Timestamp, now: number): Duration {
  return splitDuration(now - toInstant(startAt));
}

export function getCurrentPeriod({ startAt }: ContactRecord, now: number): Period {
  return { startAt, durationMs: Math.max(0, now - toInstant(startAt)) };
}

/** Oldest first. Time after `now` is excluded, so a clock set back never counts the future. */
export function getEarlierPeriods(contact: ContactRecord, now: number): EarlierPeriod[] {
  return contact.relapses.map((relapse) => {
    const endInstant = Math.min(toInstant(relapse.occurredAt), now);
    const durationMs = Math.max(0, endInstant - toInstant(relapse.previousStartAt));
    return { startAt: relapse.previousStartAt, durationMs, relapse };
  });
}

export function getPeriods(contact: ContactRecord, now: number): Period[] {
  return [...getEarlierPeriods(contact, now), getCurrentPeriod(contact, now)];
}

interface DayTotals {
  currentDays: number;
  longestDays: number;
  totalDays: number;
}

export function getDayTotals(contact: ContactRecord, now: number): DayTotals {
  const durations = getPeriods(contact, now).map((period) => period.durationMs);
  return {
    currentDays: getElapsedTime(contact.startAt, now).days,
    longestDays: splitDuration(Math.max(...durations)).days,
    totalDays: splitDuration(durations.reduce((sum, durationMs) => sum + durationMs, 0)).days,
  };
}
