import { getCurrentPeriod, getPeriods, type Period } from './periods';
import type { ContactRecord, Milestone } from './schemas/contact';
import {
  DAY_MS,
  MINUTE_MS,
  splitDuration,
  toInstant,
  toTimestamp,
  type Duration,
  type Timestamp,
} from './time';

export const MILESTONE_DAYS = [1, 3, 7, 14, 30, 60, 90, 180, 365] as const;

/** Length of the opening phase that Home's bar and scene track. */
export const FIRST_PHASE_DAYS = 90;

export const YEAR_DAYS = 365;

/** Returns the milestones that `period` reached, reusing stored records where they exist. */
export function getPeriodMilestones(contact: ContactRecord, period: Period): Milestone[] {
  const startInstant = toInstant(period.startAt);
  return MILESTONE_DAYS.filter((days) => days * DAY_MS <= period.durationMs).map(
    (days) =>
      contact.milestones.find(
        (milestone) =>
          milestone.days === days && toInstant(milestone.periodStartAt) === startInstant,
      ) ?? {
        id: `${contact.id}:${startInstant}:${days}`,
        contactId: contact.id,
        days,
        earnedAt: toTimestamp(startInstant + days * DAY_MS),
        periodStartAt: period.startAt,
      },
  );
}

/** Returns the day count of the current period's highest milestone, or 0. */
export function getHighestMilestoneDays(contact: ContactRecord, now: number): number {
  return getPeriodMilestones(contact, getCurrentPeriod(contact, now)).at(-1)?.days ?? 0;
}

/**
 * Makes `contact.milestones` equal to the milestones that its periods reached by `now`.
 * Returns the same object when they already are.
 */
export function backfillMilestones(contact: ContactRecord, now: number): ContactRecord {
  const milestones = getPeriods(contact, now).flatMap((period) =>
    getPeriodMilestones(contact, period),
  );
  const isUnchanged =
    milestones.length === contact.milestones.length &&
    milestones.every((milestone, index) => milestone === contact.milestones[index]);
  return isUnchanged ? contact : { ...contact, milestones };
}

interface NextMilestone {
  days: number;
  /** From 0 at the previous milestone to 1 at this one. */
  progress: number;
  remainingTime: Duration;
}

/** Past the last milestone, the target is the next full year. */
export function getNextMilestone(startAt: Timestamp, now: number): NextMilestone {
  const elapsedMs = Math.max(0, now - toInstant(startAt));
  const elapsedDays = elapsedMs / DAY_MS;
  const fullYearDays = Math.floor(elapsedDays / YEAR_DAYS) * YEAR_DAYS;
  const days =
    MILESTONE_DAYS.find((threshold) => threshold > elapsedDays) ?? fullYearDays + YEAR_DAYS;
  const previousDays = Math.max(
    fullYearDays,
    ...MILESTONE_DAYS.filter((threshold) => threshold <= elapsedDays),
  );
  const remainingMinutes = Math.ceil((days * DAY_MS - elapsedMs) / MINUTE_MS);
  return {
    days,
    progress: (elapsedDays - previousDays) / (days - previousDays),
    remainingTime: splitDuration(remainingMinutes * MINUTE_MS),
  };
}
