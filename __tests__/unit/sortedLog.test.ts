import * as fc from 'fast-check';

import { createSortedLog, updateSortedLog } from '@/lib/sortedLog';
import { HOUR_MS, toTimestamp } from '@/lib/time';

import { buildUrge, NOW } from '../support/builders';

const getIds = (log) => log.entries.map(({ id }) => id);

function buildHourlyUrges(count) {
  return Array.from({ length: count }, (_, index) =>
    buildUrge({ occurredAt: toTimestamp(NOW - index * HOUR_MS) }),
  );
}

afterEach(() => jest.restoreAllMocks());

test('entries are ordered by instant, not by their recorded local time', () => {
  const records = [
    buildUrge({ id: 'singapore', occurredAt: '2027-01-12T07:30:00+08:00' }),
    buildUrge({ id: 'losAngeles', occurredAt: '2027-01-11T20:00:00-08:00' }),
    buildUrge({ id: 'london', occurredAt: '2027-01-11T23:00:00Z' }),
  ];
  expect(getIds(createSortedLog(records, 'j'))).toEqual(['losAngeles', 'singapore', 'london']);
});

test('records of other contacts are left out', () => {
  const records = [buildUrge({ id: 'own' }), buildUrge({ contactId: 'm' })];
  expect(getIds(createSortedLog(records, 'j'))).toEqual(['own']);
});

test('an unchanged collection returns the same log', () => {
  const log = createSortedLog(buildHourlyUrges(3), 'j');
  expect(updateSortedLog(log, log.records)).toBe(log);
});

test('any sequence of saves and deletes gives the order of a full sort', () => {
  const changeArbitrary = fc.record({
    id: fc.constantFrom(...'abcdefgh'),
    contactId: fc.constantFrom('j', 'm'),
    occurredAt: fc.nat(4).map((hourCount) => toTimestamp(NOW - hourCount * HOUR_MS)),
    isDelete: fc.boolean(),
  });
  function applyChange(records, { isDelete, ...record }) {
    if (isDelete) return records.filter(({ id }) => id !== record.id);
    const index = records.findIndex(({ id }) => id === record.id);
    return index === -1 ? [...records, record] : records.with(index, record);
  }

  fc.assert(
    fc.property(fc.array(fc.array(changeArbitrary, { maxLength: 5 })), (batches) => {
      let log = createSortedLog([], 'j');
      for (const changes of batches) {
        log = updateSortedLog(log, changes.reduce(applyChange, log.records));
        expect(log).toEqual(createSortedLog(log.records, 'j'));
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a bulk change gives the order of a full sort', () => {
  const records = buildHourlyUrges(300);
  const log = updateSortedLog(createSortedLog([], 'j'), [...records].reverse());
  expect(log.entries).toEqual(records);
});

test('adding one record to 50,000 parses a logarithmic number of timestamps', () => {
  const log = createSortedLog(buildHourlyUrges(50_000), 'j');
  const parse = jest.spyOn(Date, 'parse');
  updateSortedLog(log, [...log.records, buildUrge()]);
  expect(parse.mock.calls.length).toBeLessThan(20);
});
