import * as v from 'valibot';

import { createUrgeInputSchema } from '@/lib/schemas/urge';
import { toTimestamp } from '@/lib/time';
import { shouldOfferReset } from '@/lib/urges';

import { buildContact, buildUrge, getTimestampDaysAgo, NOW } from '../support/builders';

describe('shouldOfferReset for a contact at 10 days', () => {
  const contact = buildContact({ dayCount: 10 });
  const buildContactedUrge = (dayCount) =>
    buildUrge({ contacted: true, occurredAt: getTimestampDaysAgo(dayCount) });

  test.each([
    ['a new urge with contact', buildContactedUrge(1), undefined, true],
    ['a new urge without contact', buildUrge(), undefined, false],
    ['contact before the start', buildContactedUrge(11), undefined, false],
    ['contact at the start', buildContactedUrge(10), undefined, false],
    ['an edit that adds contact', buildContactedUrge(1), buildUrge(), true],
    ['an edit that keeps contact', buildContactedUrge(1), buildContactedUrge(2), false],
    [
      'an edit that moves contact past the start',
      buildContactedUrge(9),
      buildContactedUrge(11),
      true,
    ],
  ])('%s', (_name, urge, previousUrge, expectedResult) => {
    expect(shouldOfferReset(contact, urge, previousUrge)).toBe(expectedResult);
  });
});

test.each([
  [{ trigger: undefined }, 'Choose what set it off.'],
  [{ strength: undefined }, 'Choose a strength from 1 to 10.'],
  [{ strength: 11 }, 'Choose a strength from 1 to 10.'],
  [{ occurredAt: toTimestamp(NOW + 1000) }, 'The time can’t be in the future.'],
  [{ actionNote: 'x'.repeat(1001) }, 'A note can have up to 1,000 characters.'],
])('invalid urge input is rejected with a message (%#)', (overrides, expectedMessage) => {
  const { issues } = v.safeParse(createUrgeInputSchema(NOW), buildUrge(overrides));
  expect(issues.map(({ message }) => message)).toEqual([expectedMessage]);
});
