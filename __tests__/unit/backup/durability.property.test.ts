import * as fc from 'fast-check';

import { deleteContact } from '@/store/deleteContact';

import { getRecords, injectWriteFailure, launchWithData } from '../../support/backupSupport';
import {
  buildContact,
  buildJournalEntry,
  buildRedFlag,
  buildUrge,
  getTimestampDaysAgo,
  NOW,
} from '../../support/builders';
import { launchStores, PREMIUM_SETTINGS } from '../../support/testServices';

const SEED = 20270111;
const RECORD_INDEXES = [0, 1, 2, 3];

/** The urges fill a page but for two records, so a sequence can cross into the next page. */
const INITIAL_DATA = {
  settings: PREMIUM_SETTINGS,
  contacts: [buildContact(), buildContact({ id: 'm' })],
  urges: Array.from({ length: 98 }, () => buildUrge()),
  redFlags: [buildRedFlag({ contactId: 'm' })],
  journal: [buildJournalEntry({ contactId: 'm' })],
};

/**
 * Each action applies one change and returns the facts that then hold, by the names that
 * `getFacts` uses. `marker` is unique to the step.
 */
const ACTIONS = {
  async saveUrge(stores, id, marker) {
    await stores.urges.save(buildUrge({ id, triggerNote: marker }));
    return { [`urge:${id}`]: marker };
  },
  async removeUrge(stores, id) {
    await stores.urges.remove(buildUrge({ id }));
    return { [`urge:${id}`]: undefined };
  },
  async saveRedFlag(stores, id, marker) {
    await stores.redFlags.save(buildRedFlag({ id, description: marker }));
    return { [`redFlag:${id}`]: marker };
  },
  async removeRedFlag(stores, id) {
    await stores.redFlags.remove(buildRedFlag({ id }));
    return { [`redFlag:${id}`]: undefined };
  },
  async saveJournalEntry(stores, id, marker) {
    await stores.journal.save(buildJournalEntry({ id, body: marker }));
    return { [`entry:${id}`]: marker };
  },
  async resetCounter(stores, _id, marker) {
    await stores.contacts.resetCounter('j', marker, { occurredAt: getTimestampDaysAgo(0) });
    return { [`relapse:${marker}`]: 'j' };
  },
  async deleteContact(stores) {
    await deleteContact(stores, 'm');
    return { 'contact:m': undefined, [`redFlag:${INITIAL_DATA.redFlags[0].id}`]: undefined };
  },
  async updateSettings(stores, _id, marker) {
    await stores.settings.update({ safetyCountryCode: marker });
    return { safetyCountryCode: marker };
  },
};

function getFacts(stores) {
  const { contacts, urges, redFlags, journal } = getRecords(stores);
  return Object.fromEntries([
    ...contacts.map(({ id, nickname }) => [`contact:${id}`, nickname]),
    ...contacts.flatMap(({ relapses }) => relapses.map(({ id }) => [`relapse:${id}`, 'j'])),
    ...urges.map(({ id, triggerNote = '' }) => [`urge:${id}`, triggerNote]),
    ...redFlags.map(({ id, description }) => [`redFlag:${id}`, description]),
    ...journal.map(({ id, body }) => [`entry:${id}`, body]),
    ['safetyCountryCode', stores.settings.getState().safetyCountryCode],
  ]);
}

/** Runs `steps` with one failing write, checks a restart, and returns the count of writes. */
async function runSteps(steps, failingIndex) {
  const stores = await launchWithData(INITIAL_DATA);
  const expectedFacts = getFacts(stores);
  const counter = injectWriteFailure(stores.services, failingIndex);
  const failureCodes = [];
  for (const [stepIndex, [actionName, recordIndex]] of steps.entries()) {
    try {
      const facts = await ACTIONS[actionName](stores, `id-${recordIndex}`, `step-${stepIndex}`);
      Object.assign(expectedFacts, facts);
    } catch (error) {
      failureCodes.push(error.code);
      // Deleting a contact spans several writes, so the user's retry completes it.
      if (actionName === 'deleteContact')
        Object.assign(expectedFacts, await ACTIONS.deleteContact(stores));
    }
  }
  expect(failureCodes).toEqual(failingIndex === undefined ? [] : ['writeFailed']);
  expect(getFacts(await launchStores(stores.services))).toEqual(expectedFacts);
  return counter.writeCount;
}

test('whichever write fails, a restart finds exactly the changes that were reported as saved', async () => {
  jest.useFakeTimers({ now: NOW });
  const step = fc.tuple(
    fc.constantFrom(...Object.keys(ACTIONS), 'saveUrge', 'saveUrge'),
    fc.constantFrom(...RECORD_INDEXES),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 5, maxLength: 20, size: 'max' }),
      async (steps) => {
        const writeCount = await runSteps(steps, undefined);
        for (let failingIndex = 0; failingIndex < writeCount; failingIndex += 1)
          await runSteps(steps, failingIndex);
      },
    ),
    { seed: SEED, numRuns: 40 },
  );
});
