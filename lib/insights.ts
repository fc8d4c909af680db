import { ISO_WEEKDAYS } from './focusWindows';
import { URGE_ACTIONS, URGE_TRIGGERS, type Urge } from './schemas/urge';
import { getMovingAverages, type DayTotal, type TrendPoint } from './strengthTrend';
import { DAY_MS, getLocalDate, type Timestamp } from './time';

export const MIN_URGE_COUNT = 5;

export const INSIGHT_RANGES = ['week', 'month', 'all'] as const;
export type InsightRange = (typeof INSIGHT_RANGES)[number];

const RANGE_DAY_COUNTS: Record<InsightRange, number> = { week: 7, month: 30, all: Infinity };
const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const REPORTED_ACTIONS = URGE_ACTIONS.filter((action) => action !== 'none');

export interface Bucket<Key> {
  key: Key;
  count: number;
}

export interface Insights {
  /** The contact's urges, in any range. */
  totalCount: number;
  /** The contact's urges within the range. The buckets count only these. */
  rangeCount: number;
  hours: Bucket<number>[];
  /** ISO weekdays, Monday first. */
  weekdays: Bucket<number>[];
  triggers: Bucket<Urge['trigger']>[];
  /** Actions on urges that did not end in contact, without `none`. */
  actions: Bucket<Urge['action']>[];
  trend: TrendPoint[];
}

/** Returns the days from 1970-01-01 to the recorded local date of `timestamp`. */
export function getEpochDay(timestamp: Timestamp): number {
  return Date.parse(getLocalDate(timestamp)) / DAY_MS;
}

function addCount<Key>(counts: Map<Key, number>, key: Key, count = 1): void {
  counts.set(key, (counts.get(key) ?? 0) + count);
}

function toBuckets<Key>(keys: readonly Key[], counts: Map<Key, number>): Bucket<Key>[] {
  return keys.map((key) => ({ key, count: counts.get(key) ?? 0 }));
}

/**
 * Buckets the urges of `contactId` by their recorded local time, in one pass. `today` is an epoch
 * day. A range has no upper bound: after a flight west, a recorded date can be later than `today`.
 */
export function computeInsights(
  urges: Urge[],
  contactId: string,
  range: InsightRange,
  today: number,
): Insights {
  const firstDay = today - RANGE_DAY_COUNTS[range] + 1;
  const totalsByDate = new Map<string, DayTotal>();
  const hourCounts = new Map<number, number>();
  const triggerCounts = new Map<Urge['trigger'], number>();
  const actionCounts = new Map<Urge['action'], number>();
  let totalCount = 0;
  let rangeCount = 0;

  for (const urge of urges) {
    if (urge.contactId !== contactId) continue;
    const localDate = getLocalDate(urge.occurredAt);
    let dayTotal = totalsByDate.get(localDate);
    if (!dayTotal) {
      dayTotal = { epochDay: getEpochDay(urge.occurredAt), urgeCount: 0, strengthSum: 0 };
      totalsByDate.set(localDate, dayTotal);
    }
    dayTotal.urgeCount += 1;
    dayTotal.strengthSum += urge.strength;
    totalCount += 1;
    if (dayTotal.epochDay < firstDay) continue;
    rangeCount += 1;
    addCount(hourCounts, Number(urge.occurredAt.slice(11, 13)));
    addCount(triggerCounts, urge.trigger);
    if (!urge.contacted) addCount(actionCounts, urge.action);
  }

  const dayTotals = [...totalsByDate.values()];
  const weekdayCounts = new Map<number, number>();
  for (const { epochDay, urgeCount } of dayTotals) {
    const isoWeekday = new Date(epochDay * DAY_MS).getUTCDay() || 7;
    if (epochDay >= firstDay) addCount(weekdayCounts, isoWeekday, urgeCount);
  }

  return {
    totalCount,
    rangeCount,
    hours: toBuckets(HOURS, hourCounts),
    weekdays: toBuckets(ISO_WEEKDAYS, weekdayCounts),
    triggers: toBuckets(URGE_TRIGGERS, triggerCounts),
    actions: toBuckets(REPORTED_ACTIONS, actionCounts),
    trend: getMovingAverages(dayTotals, today).filter(({ epochDay }) => epochDay >= firstDay),
  };
}

/** Returns the non-empty buckets, largest first. Equal counts keep the order of `buckets`. */
export function rankBuckets<Key>(buckets: Bucket<Key>[]): Bucket<Key>[] {
  return buckets.filter(({ count }) => count > 0).sort((a, b) => b.count - a.count);
}

/** Returns every key that has the largest count. The first one wins a tie. */
export function getPeakKeys<Key>(buckets: Bucket<Key>[]): Key[] {
  const rankedBuckets = rankBuckets(buckets);
  return rankedBuckets
    .filter(({ count }) => count === rankedBuckets[0]?.count)
    .map(({ key }) => key);
}
