import * as v from 'valibot';

import { editRedFlag, filterRedFlags, sortBySeverity } from '@/lib/redFlags';
import { createRedFlagInputSchema } from '@/lib/schemas/redFlag';
import { toTimestamp } from '@/lib/time';

import { buildRedFlag, getTimestampDaysAgo, NOW } from '../support/builders';

const getIds = (redFlags) => redFlags.map(({ id }) => id);

describe('filterRedFlags', () => {
  const redFlags = [
    buildRedFlag({ id: 'a', category: 'gaslighting', description: 'Lied about the Café.' }),
    buildRedFlag({ id: 'b', category: 'manipulation', description: 'Waited at the cafe.' }),
    buildRedFlag({ id: 'c', category: 'other', description: 'Called 妈妈 (twice).' }),
  ];

  test.each([
    ['', [], ['a', 'b', 'c']],
    ['CAFE', [], ['a', 'b']],
    ['café', [], ['a', 'b']],
    ['妈妈 (', [], ['c']],
    ['gaslight', [], ['a']],
    ['', ['gaslighting', 'other'], ['a', 'c']],
    ['cafe', ['manipulation'], ['b']],
    ['birthday', [], []],
  ])('query %j with categories %j matches %j', (query, categories, expectedIds) => {
    expect(getIds(filterRedFlags(redFlags, { query, categories }))).toEqual(expectedIds);
  });
});

test('sortBySeverity puts the most severe first and keeps the order of ties', () => {
  const redFlags = Object.entries({ a: 1, b: 3, c: 5, d: 3 }).map(([id, severity]) =>
    buildRedFlag({ id, severity }),
  );
  expect(getIds(sortBySeverity(redFlags))).toEqual(['c', 'b', 'd', 'a']);
});

describe('editRedFlag', () => {
  const redFlag = buildRedFlag({ createdAt: getTimestampDaysAgo(1) });
  const input = v.parse(createRedFlagInputSchema(NOW), redFlag);

  test('a change sets updatedAt and keeps createdAt', () => {
    expect(editRedFlag(redFlag, { ...input, severity: 5 }, NOW)).toEqual({
      ...redFlag,
      severity: 5,
      updatedAt: toTimestamp(NOW),
    });
  });

  test('identical input sets no updatedAt', () => {
    expect(editRedFlag(redFlag, input, NOW)).toEqual(redFlag);
  });
});

test.each([
  [{ description: ' \n ' }, 'Describe what happened. A few words are enough.'],
  [{ description: 'x'.repeat(2001) }, 'The description can have up to 2,000 characters.'],
  [{ category: undefined }, 'Choose the closest kind.'],
  [{ severity: 6 }, 'Choose a severity from 1 to 5.'],
  [{ occurredAt: toTimestamp(NOW + 1000) }, 'The time can’t be in the future.'],
])('invalid red-flag input is rejected with a message (%#)', (overrides, expectedMessage) => {
  const { issues } = v.safeParse(createRedFlagInputSchema(NOW), buildRedFlag(overrides));
  expect(issues.map(({ message }) => message)).toEqual([expectedMessage]);
});
