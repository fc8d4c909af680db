import * as fc from 'fast-check';

import { createContact, resetCounter } from '@/lib/contactChanges';
import { RELATIONSHIPS } from '@/lib/schemas/contact';
import { RED_FLAG_CATEGORIES } from '@/lib/schemas/redFlag';
import { SCRIPT_CATEGORIES } from '@/lib/schemas/script';
import { URGE_ACTIONS, URGE_TRIGGERS } from '@/lib/schemas/urge';

import { exportText, getRecords, launchWithData, restoreFile } from '../../support/backupSupport';
import { getTimestampDaysAgo, NOW } from '../../support/builders';
import { launchStores, PREMIUM_SETTINGS } from '../../support/testServices';

const SEED = 20270111;

const optional = (arbitrary) => fc.option(arbitrary, { nil: undefined });
const listOf = (fields) =>
  fc.uniqueArray(fc.record({ id: fc.uuid(), ...fields }, { noNullPrototype: true }), {
    selector: ({ id }) => id,
  });

const text = fc
  .string({
    unit: fc.oneof(
      fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
      fc.constantFrom('"', '\\', ',', '\n', '\r', '=', '\uFEFF', '\u2028', '\uD83D', '妈', '💔'),
    ),
    maxLength: 20,
  })
  .map((value) => value.trim())
  .filter(Boolean);

const timestamp = fc
  .tuple(fc.integer({ min: 0, max: NOW }), fc.constantFrom('Z', '+08:00', '-05:00', '+05:45'))
  .map(([instant, offset]) => new Date(instant).toISOString().slice(0, 19) + offset);

const timeOfDay = fc.constantFrom('00:00', '07:00', '22:30', '23:59');

/** Each value of `dayCounts` starts a period, so repeated values give periods of zero length. */
function toContact({ id, dayCounts, note, archived, platformIds, ...input }) {
  const [startAt, ...resetTimestamps] = [...dayCounts]
    .sort((a, b) => b - a)
    .map(getTimestampDaysAgo);
  const contact = resetTimestamps.reduce(
    (previous, occurredAt, index) =>
      resetCounter(previous, `${id}-${index}`, { occurredAt, note }, NOW),
    createContact(id, { ...input, startAt }, NOW),
  );
  const guideProgress = platformIds.map((platformId) => ({
    contactId: id,
    platformId,
    status: 'done',
    updatedAt: startAt,
  }));
  return { ...contact, archived, guideProgress };
}

const contacts = listOf({
  nickname: text,
  relationship: fc.constantFrom(...RELATIONSHIPS),
  reason: optional(text),
  note: optional(text),
  archived: fc.boolean(),
  dayCounts: fc.array(fc.constantFrom(0, 1, 5, 40, 400), { minLength: 1, maxLength: 5 }),
  platformIds: fc.subarray(['phone', 'email', 'instagram']),
})
  .filter((inputs) => inputs.length > 0)
  .map((inputs) => inputs.map(toContact).sort((a, b) => (a.id < b.id ? -1 : 1)));

const dataSet = contacts.chain((contactList) => {
  const contactId = fc.constantFrom(...contactList.map(({ id }) => id));
  return fc.record({
    contacts: fc.constant(contactList),
    urges: listOf({
      contactId,
      occurredAt: timestamp,
      trigger: fc.constantFrom(...URGE_TRIGGERS),
      triggerNote: optional(text),
      strength: fc.integer({ min: 1, max: 10 }),
      action: fc.constantFrom(...URGE_ACTIONS),
      actionNote: optional(text),
      contacted: fc.boolean(),
    }),
    redFlags: listOf({
      contactId,
      category: fc.constantFrom(...RED_FLAG_CATEGORIES),
      occurredAt: timestamp,
      description: text,
      severity: fc.integer({ min: 1, max: 5 }),
      createdAt: optional(timestamp),
      updatedAt: optional(timestamp),
    }),
    journal: listOf({
      contactId: optional(contactId),
      createdAt: timestamp,
      promptId: optional(fc.uuid()),
      body: text,
      kind: fc.constantFrom('journal', 'reflection'),
    }),
    scripts: listOf({
      category: fc.constantFrom(...SCRIPT_CATEGORIES),
      title: text,
      body: text,
      builtIn: fc.constant(false),
      premium: fc.constant(true),
    }),
    focusWindows: listOf({
      name: text,
      weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
      start: timeOfDay,
      end: timeOfDay,
      remind: fc.boolean(),
      enabled: fc.boolean(),
      notificationIds: fc.constant([]),
    }).filter((focusWindows) => focusWindows.every(({ start, end }) => start !== end)),
  });
});

test('any data set survives export, restore and a restart exactly', async () => {
  await fc.assert(
    fc.asyncProperty(dataSet, async (records) => {
      const source = await launchWithData({ settings: PREMIUM_SETTINGS, ...records });
      const target = await launchWithData();
      await restoreFile(target, await exportText(source));
      expect(getRecords(await launchStores(target.services))).toEqual(records);
    }),
    { seed: SEED, numRuns: 100 },
  );
});
