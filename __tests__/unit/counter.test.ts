import { createContact, editContact, resetCounter, undoReset } from '@/lib/contactChanges';
import { backfillMilestones, getNextMilestone } from '@/lib/milestones';
import { getDayTotals, getElapsedTime } from '@/lib/periods';
import { DAY_MS, HOUR_MS, toTimestamp } from '@/lib/time';

import { buildContact, getTimestampDaysAgo, NOW } from '../support/builders';

function getMilestoneDays(contact, periodStartAt = contact.startAt) {
  return contact.milestones
    .filter((milestone) => milestone.periodStartAt === periodStartAt)
    .map(({ days }) => days);
}

function resetDaysAgo(contact, dayCount, relapseId = 'relapse') {
  return resetCounter(contact, relapseId, { occurredAt: getTimestampDaysAgo(dayCount) }, NOW);
}

describe('getElapsedTime', () => {
  test.each([
    ['across midnight', '2027-01-10T23:20:00-05:00', '2027-01-11T09:00:00-05:00', [0, 9, 40]],
    [
      'across the spring clock change',
      '2027-03-13T12:00:00-05:00',
      '2027-03-14T12:00:00-04:00',
      [0, 23, 0],
    ],
    ['across time zones', '2027-01-10T12:00:00+08:00', '2027-01-10T20:00:00-08:00', [1, 0, 0]],
    [
      'with the clock before the start',
      '2027-01-11T12:00:00-05:00',
      '2027-01-01T12:00:00-05:00',
      [0, 0, 0],
    ],
  ])('counts elapsed time %s', (_name, startAt, now, [days, hours, minutes]) => {
    expect(getElapsedTime(startAt, Date.parse(now))).toEqual({ days, hours, minutes });
  });
});

describe('milestones', () => {
  test('passing midnight earns none', () => {
    const input = { nickname: 'J', relationship: 'ex', startAt: '2027-01-10T23:20:00-05:00' };
    expect(createContact('j', input, Date.parse('2027-01-11T09:00:00-05:00')).milestones).toEqual(
      [],
    );
  });

  test('the first one comes exactly 24 hours after a reset', () => {
    const contact = resetDaysAgo(buildContact(), 0);
    expect(getMilestoneDays(backfillMilestones(contact, NOW + DAY_MS - 1))).toEqual([]);
    expect(getMilestoneDays(backfillMilestones(contact, NOW + DAY_MS))).toEqual([1]);
  });

  test('a backfilled one is dated at its threshold, not at the launch', () => {
    const contact = backfillMilestones(buildContact({ dayCount: 0 }), NOW + 5 * DAY_MS);
    expect(contact.milestones.map(({ earnedAt }) => earnedAt)).toEqual([
      '2027-01-12T12:00:00-05:00',
      '2027-01-14T12:00:00-05:00',
    ]);
  });

  test('backfilling with nothing new returns the same contact', () => {
    const contact = buildContact();
    expect(backfillMilestones(contact, NOW + HOUR_MS)).toBe(contact);
  });

  test.each([
    [0, 1, 0],
    [22, 30, 0.5],
    [90, 180, 0],
    [365, 730, 0],
    [803, 1095, 0.2],
  ])(
    'at day %i the ring targets day %i with progress %f',
    (dayCount, expectedDays, expectedProgress) => {
      const { days, progress } = getNextMilestone(getTimestampDaysAgo(dayCount), NOW);
      expect([days, progress]).toEqual([expectedDays, expectedProgress]);
    },
  );
});

describe('resetCounter', () => {
  test('a backdated reset splits the milestones between both periods', () => {
    const contact = resetDaysAgo(buildContact({ dayCount: 10 }), 3);
    expect(getElapsedTime(contact.startAt, NOW).days).toBe(3);
    expect(contact.relapses).toHaveLength(1);
    expect(getMilestoneDays(contact)).toEqual([1, 3]);
    expect(getMilestoneDays(contact, getTimestampDaysAgo(10))).toEqual([1, 3, 7]);
  });

  test('a backdated reset removes a milestone that the old period no longer reaches', () => {
    const contact = resetDaysAgo(buildContact({ dayCount: 8 }), 2);
    expect(getMilestoneDays(contact, getTimestampDaysAgo(8))).toEqual([1, 3]);
  });

  test('the total days do not fall', () => {
    const contact = resetDaysAgo(buildContact({ dayCount: 10 }), 2.5);
    expect(getDayTotals(contact, NOW)).toEqual({ currentDays: 2, longestDays: 7, totalDays: 10 });
  });

  test.each([
    [11, 'The time can’t be before this stretch began.'],
    [-1, 'The time can’t be in the future.'],
  ])('a reset %i days ago is refused', (dayCount, expectedMessage) => {
    expect(() => resetDaysAgo(buildContact({ dayCount: 10 }), dayCount)).toThrow(expectedMessage);
  });
});

describe('undoReset', () => {
  test('restores the contact as it was', () => {
    const contact = buildContact({ dayCount: 10 });
    expect(undoReset(resetDaysAgo(contact, 3), 'relapse', NOW)).toEqual(contact);
  });

  test('refuses any reset but the latest', () => {
    const contact = resetDaysAgo(resetDaysAgo(buildContact(), 5, 'first'), 2, 'second');
    expect(() => undoReset(contact, 'first', NOW)).toThrow('is not the latest relapse');
  });
});

describe('editContact', () => {
  test('an earlier start recomputes the period and creates no relapse', () => {
    const contact = undoReset(resetDaysAgo(buildContact(), 3), 'relapse', NOW);
    const editedContact = editContact(
      contact,
      { ...contact, startAt: getTimestampDaysAgo(115) },
      NOW,
    );
    expect(getElapsedTime(editedContact.startAt, NOW).days).toBe(115);
    expect(editedContact.milestones).toHaveLength(7);
    expect(editedContact.relapses).toEqual([]);
  });

  test('the start cannot precede the latest reset', () => {
    const contact = resetDaysAgo(buildContact(), 3);
    const startAt = toTimestamp(NOW - 3 * DAY_MS - 1000);
    expect(() => editContact(contact, { ...contact, startAt }, NOW)).toThrow(
      'before your latest reset',
    );
  });

  test('a cleared reason is removed', () => {
    const contact = buildContact({ reason: 'Enough.' });
    expect(editContact(contact, { ...contact, reason: ' ' }, NOW).reason).toBeUndefined();
  });
});
