import { resolveDateTime } from '@/lib/dateTimePresets';
import { createFormatter } from '@/lib/formatter';

import { NOW } from '../support/builders';

const usFormatter = createFormatter({
  languageTag: 'en-US',
  uses24HourClock: false,
  firstWeekday: 7,
});
const normalizeSpaces = (text) => text.replace(/\s/g, ' ');

test('a timestamp shows its recorded local time, not the time in the device zone', () => {
  expect(normalizeSpaces(usFormatter.formatDateTime('2027-01-12T07:30:00+08:00', NOW))).toBe(
    'Jan 12, 7:30 AM',
  );
});

test('the 24-hour setting overrides the convention of the locale', () => {
  const formatter = createFormatter({
    languageTag: 'en-US',
    uses24HourClock: true,
    firstWeekday: 1,
  });
  expect(formatter.formatTime('2027-01-12T00:05:00+08:00')).toBe('00:05');
});

test('a date from about a year ago includes the year', () => {
  expect(usFormatter.formatDate('2026-01-20T12:00:00-05:00', NOW)).toBe('Jan 20, 2026');
});

test.each([
  ['2027-01-11T00:00:00-05:00', 'Today'],
  ['2027-01-10T23:59:00-05:00', 'Yesterday'],
  ['2027-01-09T12:00:00-05:00', 'Saturday, January 9'],
])('the day heading of %s is "%s"', (timestamp, expectedHeading) => {
  expect(usFormatter.formatDayHeading(timestamp, NOW)).toBe(expectedHeading);
});

test('weekdays start on the first weekday of the phone', () => {
  expect(usFormatter.weekdays).toEqual([7, 1, 2, 3, 4, 5, 6]);
});

test.each([
  ['threeDaysAgo', '2027-03-12T11:00:00-05:00'],
  ['lastNight', '2027-03-14T22:00:00-04:00'],
  ['thisMorning', '2027-03-15T08:00:00-04:00'],
])(
  'preset %s resolves to %s on the day after the spring clock change',
  (preset, expectedTimestamp) => {
    expect(resolveDateTime(preset, Date.parse('2027-03-15T12:00:00-04:00'))).toBe(
      expectedTimestamp,
    );
  },
);
