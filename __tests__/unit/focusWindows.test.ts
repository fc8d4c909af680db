import * as fc from 'fast-check';

import { formatFocusEnd, formatSchedule } from '@/lib/focusScheduleText';
import { getFocusEnd, getTimesAroundHour, isFocusWindowActive } from '@/lib/focusWindows';
import { createFormatter } from '@/lib/formatter';

import { buildFocusWindow } from '../support/builders';

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
const DAY_MINUTES = 1440;
const WEEK_MINUTES = 7 * DAY_MINUTES;
const WEEK_START = Date.parse('2027-01-11T00:00:00-05:00');

const formatter = createFormatter({
  languageTag: 'en-US',
  uses24HourClock: false,
  firstWeekday: 1,
});

/** Intl puts a narrow no-break space before AM and PM. */
function normalizeSpaces(text) {
  return text.replace(/\s/g, ' ');
}

describe('activity', () => {
  test.each([
    ['Monday 21:59', '2027-01-11T21:59:59', false],
    ['Monday 22:00', '2027-01-11T22:00:00', true],
    ['Tuesday 01:00', '2027-01-12T01:00:00', true],
    ['Tuesday 06:59', '2027-01-12T06:59:59', true],
    ['Monday 01:00', '2027-01-11T01:00:00', false],
    ['Tuesday 07:00', '2027-01-12T07:00:00', false],
    ['Tuesday 22:00', '2027-01-12T22:00:00', false],
  ])('Monday 22:00 to 07:00 at %s (%s) is active: %s', (_name, localTime, isActive) => {
    expect(isFocusWindowActive(buildFocusWindow(), Date.parse(localTime))).toBe(isActive);
  });

  test.each([
    ['2027-03-14T06:59:00-04:00', true],
    ['2027-03-14T07:00:00-04:00', false],
    ['2027-11-07T06:59:00-05:00', true],
    ['2027-11-07T07:00:00-05:00', false],
  ])('a night with a daylight saving change ends by the wall clock: %s', (timestamp, isActive) => {
    const focusWindow = buildFocusWindow({ weekdays: [6] });
    expect(isFocusWindowActive(focusWindow, Date.parse(timestamp))).toBe(isActive);
  });
});

describe('against a minute-by-minute model of the week', () => {
  const formatMinute = (minute) => new Date(minute * 60_000).toISOString().slice(11, 16);
  // Multiples of six hours make adjacent windows and midnight ends likely.
  const timeArbitrary = fc
    .oneof(fc.nat(DAY_MINUTES - 1), fc.constantFrom(0, 360, 720, 1080))
    .map(formatMinute);
  const windowArbitrary = fc
    .record({
      weekdays: fc.subarray(EVERY_DAY, { minLength: 1 }),
      start: timeArbitrary,
      end: timeArbitrary,
      enabled: fc.constantFrom(true, true, true, false),
    })
    .filter(({ start, end }) => start !== end)
    .map(buildFocusWindow);
  const weekClock = Array.from({ length: WEEK_MINUTES }, (_, minute) => formatMinute(minute));

  /** Walks a clock from each start until it reads the end, and marks every minute on the way. */
  function buildWeekModel(focusWindows) {
    const isActive = new Array(WEEK_MINUTES).fill(false);
    for (const { weekdays, start, end, enabled } of focusWindows) {
      for (const weekday of enabled ? weekdays : []) {
        let minute = weekClock.indexOf(start, (weekday - 1) * DAY_MINUTES);
        for (; weekClock[minute] !== end; minute = (minute + 1) % WEEK_MINUTES) {
          isActive[minute] = true;
        }
      }
    }
    return isActive;
  }

  function getModelEnd(isActive, minute) {
    if (!isActive[minute]) return undefined;
    const remainingMinutes = [...isActive, ...isActive].indexOf(false, minute) - minute;
    if (remainingMinutes < 0) return 'never';
    const endDate = new Date(WEEK_START + (minute + remainingMinutes) * 60_000);
    return {
      weekday: remainingMinutes < DAY_MINUTES ? undefined : endDate.getDay() || 7,
      hour: endDate.getHours(),
      minute: endDate.getMinutes(),
    };
  }

  test('a window is active in exactly the marked minutes', () => {
    fc.assert(
      fc.property(windowArbitrary, (focusWindow) => {
        const mismatchedMinute = buildWeekModel([focusWindow]).findIndex(
          (isActive, minute) =>
            isActive !== isFocusWindowActive(focusWindow, WEEK_START + minute * 60_000),
        );
        expect(mismatchedMinute).toBe(-1);
      }),
      { seed: 20270111, numRuns: 60 },
    );
  });

  test('overlapping windows end at the first unmarked minute', () => {
    fc.assert(
      fc.property(
        fc.array(windowArbitrary, { maxLength: 8 }),
        fc.nat(WEEK_MINUTES - 1),
        (focusWindows, minute) => {
          expect(getFocusEnd(focusWindows, WEEK_START + minute * 60_000)).toEqual(
            getModelEnd(buildWeekModel(focusWindows), minute),
          );
        },
      ),
      { seed: 20270111, numRuns: 500 },
    );
  });
});

describe('text', () => {
  test.each([
    [[1], '22:00', '07:00', 'Mon 10 PM to Tue 7 AM'],
    [[7], '23:30', '00:15', 'Sun 11:30 PM to Mon 12:15 AM'],
    [[3], '09:00', '17:00', 'Wed 9 AM to 5 PM'],
    [[6, 5], '22:00', '07:00', 'Fri and Sat, 10 PM to 7 AM next day'],
    [EVERY_DAY, '21:00', '00:00', 'Every day, 9 PM to midnight'],
  ])('weekdays %j from %s to %s read "%s"', (weekdays, start, end, expectedText) => {
    expect(normalizeSpaces(formatSchedule({ weekdays, start, end }, formatter))).toBe(expectedText);
  });

  test.each([
    [[1], 'Until Tue 10 PM'],
    [EVERY_DAY, 'On all week'],
  ])('adjacent windows on weekdays %j read "%s"', (weekdays, expectedText) => {
    const focusWindows = [
      buildFocusWindow({ weekdays }),
      buildFocusWindow({
        weekdays: weekdays.map((day) => (day % 7) + 1),
        start: '07:00',
        end: '22:00',
      }),
    ];
    const focusEnd = getFocusEnd(focusWindows, Date.parse('2027-01-11T22:00:00'));
    expect(normalizeSpaces(formatFocusEnd(focusEnd, formatter))).toBe(expectedText);
  });
});

test.each([
  [0, '23:00', '02:00'],
  [13, '12:00', '15:00'],
  [23, '22:00', '01:00'],
])('a window around hour %i runs from %s to %s', (peakHour, start, end) => {
  expect(getTimesAroundHour(peakHour)).toEqual({ start, end });
});
