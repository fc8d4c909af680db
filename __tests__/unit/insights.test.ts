import * as fc from 'fast-check';

import { insightStrings } from '@/constants/strings/insights';
import { computeInsights, getEpochDay, getPeakKeys, rankBuckets } from '@/lib/insights';
import { getMovingAverages, getTrendSegments } from '@/lib/strengthTrend';

import { buildUrge } from '../support/builders';

const TODAY = getEpochDay('2027-01-11T12:00:00-05:00');

/** The expected values below were worked out from this table, not with the code under test. */
const URGES = [
  ['2026-12-12T22:10', 9, 'loneliness', 'walked', false], // Saturday, 30 days before today
  ['2026-12-13T23:59', 8, 'memory', 'breathed', false], // Sunday, 29 days before
  ['2026-12-14T00:00', 4, 'memory', 'breathed', true], // Monday
  ['2027-01-04T22:59', 6, 'loneliness', 'none', false], // Monday, 7 days before
  ['2027-01-05T00:30', 3, 'socialMedia', 'waited', false], // Tuesday, 6 days before
  ['2027-01-10T08:00', 2, 'loneliness', 'walked', false], // Sunday
  ['2027-01-10T13:00', 5, 'memory', 'none', false], // Sunday
].map(([localTime, strength, trigger, action, contacted]) =>
  buildUrge({ occurredAt: `${localTime}:00-05:00`, strength, trigger, action, contacted }),
);

function getInsights(range = 'all', urges = URGES) {
  return computeInsights(urges, 'j', range, TODAY);
}

function getCountsByKey(buckets) {
  return Object.fromEntries(rankBuckets(buckets).map(({ key, count }) => [key, count]));
}

function getTrendRows(trend) {
  return trend.map(({ epochDay, average }) => [epochDay - TODAY, average]);
}

describe('buckets', () => {
  test('23:59 and midnight fall in different hours', () => {
    expect(getCountsByKey(getInsights().hours)).toEqual({ 0: 2, 8: 1, 13: 1, 22: 2, 23: 1 });
  });

  test('Sunday is weekday 7 and ends at midnight', () => {
    expect(getCountsByKey(getInsights().weekdays)).toEqual({ 1: 2, 2: 1, 6: 1, 7: 3 });
  });

  test('triggers rank by count, then in enum order', () => {
    expect(rankBuckets(getInsights().triggers)).toEqual([
      { key: 'memory', count: 3 },
      { key: 'loneliness', count: 3 },
      { key: 'socialMedia', count: 1 },
    ]);
  });

  test('actions omit "none" and urges that ended in contact', () => {
    expect(getCountsByKey(getInsights().actions)).toEqual({ walked: 2, breathed: 1, waited: 1 });
  });

  test('urges of another contact are ignored', () => {
    expect(getInsights('all', [...URGES, buildUrge({ contactId: 'm' })])).toEqual(getInsights());
  });

  test('an urge logged on Tuesday at 07:30 in Singapore stays there in another time zone', () => {
    const insights = getInsights('week', [buildUrge({ occurredAt: '2027-01-12T07:30:00+08:00' })]);
    expect([getPeakKeys(insights.weekdays), getPeakKeys(insights.hours)]).toEqual([[2], [7]]);
  });
});

describe('peaks', () => {
  test('tied hours are listed earliest first', () => {
    expect(getPeakKeys(getInsights().hours)).toEqual([0, 22]);
  });

  test('tied weekdays are listed Monday first', () => {
    expect(getPeakKeys(getInsights('all', URGES.slice(1, 3)).weekdays)).toEqual([1, 7]);
  });

  test('empty buckets have no peak', () => {
    expect(getPeakKeys(getInsights('all', []).hours)).toEqual([]);
  });
});

describe('ranges', () => {
  test.each([
    ['week', 3, { 2: 1, 7: 2 }],
    ['month', 6, { 1: 2, 2: 1, 7: 3 }],
    ['all', 7, { 1: 2, 2: 1, 6: 1, 7: 3 }],
  ])('range "%s" holds %i urges', (range, expectedCount, expectedWeekdays) => {
    const { rangeCount, weekdays } = getInsights(range);
    expect([rangeCount, getCountsByKey(weekdays)]).toEqual([expectedCount, expectedWeekdays]);
  });
});

describe('moving average', () => {
  test('it weights each urge equally and has a gap where seven days hold none', () => {
    expect(getTrendRows(getInsights().trend)).toEqual([
      [-30, 9],
      [-29, 8.5], // (9 + 8) / 2
      ...[-28, -27, -26, -25, -24].map((offset) => [offset, 7]), // (9 + 8 + 4) / 3
      [-23, 6], // (8 + 4) / 2
      [-22, 4],
      [-7, 6],
      ...[-6, -5, -4, -3, -2].map((offset) => [offset, 4.5]), // (6 + 3) / 2
      [-1, 4], // (6 + 3 + 2 + 5) / 4
      [0, 3.3], // (3 + 2 + 5) / 3
    ]);
  });

  test('the first day of a range averages in the urges before the range', () => {
    expect(getTrendRows(getInsights('week').trend)[0]).toEqual([-6, 4.5]);
  });

  test('it reaches an urge whose recorded date is after today', () => {
    const urges = [buildUrge({ occurredAt: '2027-01-12T07:30:00+08:00', strength: 6 })];
    expect(getTrendRows(getInsights('all', urges).trend)).toEqual([[1, 6]]);
  });

  test('it does not depend on the storage order', () => {
    const permutations = fc.shuffledSubarray(URGES, { minLength: URGES.length });
    fc.assert(
      fc.property(permutations, (urges) => {
        expect(getInsights('all', urges).trend).toEqual(getInsights().trend);
      }),
      { seed: 20270111 },
    );
  });

  test('thinning keeps both ends of each segment', () => {
    const segments = getTrendSegments(getInsights().trend, 1);
    expect(segments.map((segment) => segment.map(({ epochDay }) => epochDay - TODAY))).toEqual([
      [-30, -22],
      [-7, 0],
    ]);
  });

  test('ten years of daily urges thin to about the target point count', () => {
    const dayTotals = Array.from({ length: 3650 }, (_, index) => ({
      epochDay: TODAY - index,
      urgeCount: 1,
      strengthSum: 5,
    }));
    expect(getTrendSegments(getMovingAverages(dayTotals, TODAY), 100).flat()).toHaveLength(100);
  });
});

describe('headlines', () => {
  test.each([
    [['10 PM'], 'Urges peak around 10 PM'],
    [['8 AM', '10 PM'], 'Peak hour is a tie: 8 AM and 10 PM'],
    [['1 AM', '2 AM', '3 AM', '4 AM'], 'Peak hour is a tie: 1 AM and 3 others'],
  ])('peaks %j read "%s"', (labels, expectedHeadline) => {
    expect(insightStrings.hours.headline(labels)).toBe(expectedHeadline);
  });

  test.each([
    [7.8, 4.1, 'Strength eased from 7.8 to 4.1'],
    [4, 6.5, 'Strength rose from 4.0 to 6.5'],
    [5, 5, 'No overall change in strength: 5.0'],
  ])('averages %d and %d read "%s"', (firstAverage, lastAverage, expectedHeadline) => {
    expect(insightStrings.strength.headline(firstAverage, lastAverage)).toBe(expectedHeadline);
  });
});
