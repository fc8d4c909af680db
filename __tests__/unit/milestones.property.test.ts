import * as fc from 'fast-check';

import { editContact, resetCounter, undoReset } from '@/lib/contactChanges';
import { backfillMilestones } from '@/lib/milestones';
import { DAY_MS, HOUR_MS, toTimestamp } from '@/lib/time';

import { buildContact, NOW } from '../support/builders';

const THRESHOLDS = [1, 3, 7, 14, 30, 60, 90, 180, 365];

const hoursArbitrary = fc.oneof(fc.nat(200), fc.nat(10_000));
const stepsArbitrary = fc.array(
  fc.record({
    type: fc.constantFrom('reset', 'undo', 'edit', 'advanceClock', 'rewindClock'),
    hours: hoursArbitrary,
  }),
  { maxLength: 25 },
);

/** Applies `step`, or leaves the contact alone when the step is out of bounds. */
function applyStep({ contact, now }, { type, hours }, stepIndex) {
  const instant = now - hours * HOUR_MS;
  const latestRelapse = contact.relapses.at(-1);
  if (type === 'advanceClock' || type === 'rewindClock') {
    const changedNow = type === 'advanceClock' ? now + hours * HOUR_MS : instant;
    return { contact: backfillMilestones(contact, changedNow), now: changedNow };
  }
  if (type === 'reset' && instant >= Date.parse(contact.startAt)) {
    return {
      contact: resetCounter(
        contact,
        `relapse-${stepIndex}`,
        { occurredAt: toTimestamp(instant) },
        now,
      ),
      now,
    };
  }
  if (type === 'undo' && latestRelapse)
    return { contact: undoReset(contact, latestRelapse.id, now), now };
  if (type === 'edit' && (!latestRelapse || instant >= Date.parse(latestRelapse.occurredAt))) {
    return {
      contact: editContact(contact, { ...contact, startAt: toTimestamp(instant) }, now),
      now,
    };
  }
  return { contact, now };
}

function assertAfterAnySteps(assertState) {
  fc.assert(
    fc.property(stepsArbitrary, (steps) =>
      assertState(steps.reduce(applyStep, { contact: buildContact(), now: NOW })),
    ),
    { seed: 20270111, numRuns: 500 },
  );
}

const getKey = (startAt, days) => `${Date.parse(startAt)}:${days}`;
const getStoredKeys = (contact) =>
  contact.milestones.map(({ periodStartAt, days }) => getKey(periodStartAt, days));

test('no period holds a milestone twice', () => {
  assertAfterAnySteps(({ contact }) => {
    expect(new Set(getStoredKeys(contact)).size).toBe(contact.milestones.length);
  });
});

test('each period holds exactly the milestones that it reached', () => {
  assertAfterAnySteps(({ contact, now }) => {
    const spans = contact.relapses.map(({ previousStartAt, occurredAt }) => [
      previousStartAt,
      Date.parse(occurredAt),
    ]);
    const expectedKeys = [...spans, [contact.startAt, now]].flatMap(([startAt, endInstant]) =>
      THRESHOLDS.filter(
        (days) => Date.parse(startAt) + days * DAY_MS <= Math.min(endInstant, now),
      ).map((days) => getKey(startAt, days)),
    );
    expect(getStoredKeys(contact)).toEqual(expectedKeys);
  });
});

test('every milestone is dated at its period start plus its threshold', () => {
  assertAfterAnySteps(({ contact }) => {
    for (const { earnedAt, periodStartAt, days } of contact.milestones) {
      expect(Date.parse(earnedAt) - Date.parse(periodStartAt)).toBe(days * DAY_MS);
    }
  });
});
