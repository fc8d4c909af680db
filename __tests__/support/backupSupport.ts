import { ignoreProgress } from '@/lib/batches';
import { resetCounter } from '@/lib/contactChanges';
import { pickBackup } from '@/store/backup/readBackup';
import { restoreBackup } from '@/store/backup/restoreBackup';
import { shareExport } from '@/store/backup/shareExport';

import {
  buildContact,
  buildFocusWindow,
  buildJournalEntry,
  buildRedFlag,
  buildScript,
  buildUrge,
  getTimestampDaysAgo,
  NOW,
} from './builders';
import { createTestServices, launchStores, PREMIUM_SETTINGS } from './testServices';

/** Builds premium seed data with at least one record of every kind. */
export function buildFullData(settings = {}) {
  const guideProgress = [
    { contactId: 'j', platformId: 'instagram', status: 'done', updatedAt: getTimestampDaysAgo(2) },
  ];
  const contact = buildContact({ dayCount: 20, guideProgress });
  return {
    settings: { ...PREMIUM_SETTINGS, ...settings },
    contacts: [resetCounter(contact, 'relapse-1', { occurredAt: getTimestampDaysAgo(10) }, NOW)],
    urges: [buildUrge({ id: 'urge-a' }), buildUrge({ id: 'urge-b', triggerNote: 'Our song' })],
    redFlags: [buildRedFlag({ id: 'redFlag-a', description: 'Mocked me at the café.' })],
    journal: [buildJournalEntry({ id: 'entry-a', contactId: 'j' })],
    scripts: [buildScript({ id: 'script-a' })],
    focusWindows: [buildFocusWindow({ id: 'window-a', remind: false })],
  };
}

export async function launchWithData(data = {}) {
  return launchStores(await createTestServices(data));
}

/** Returns every record in `stores`, under the names that seed data uses. */
export function getRecords(stores) {
  return {
    contacts: stores.contacts.getState().contacts,
    urges: stores.urges.getState().records,
    redFlags: stores.redFlags.getState().records,
    journal: stores.journal.getState().records,
    scripts: stores.scripts.getState().records,
    focusWindows: stores.focusWindows.getState().records,
  };
}

export async function exportText(stores, format = 'json') {
  await shareExport(stores, format, ignoreProgress);
  return stores.services.files.exportedFiles.at(-1).text;
}

export async function restoreFile(stores, content) {
  stores.services.files.pickedContent = content;
  const backup = await pickBackup(stores.services.files, ignoreProgress);
  await restoreBackup(stores, backup, ignoreProgress);
}

/** Truncates the stored value of `key`, which makes it malformed JSON. */
export function damageValue({ storage }, key) {
  storage.values.set(key, storage.values.get(key).slice(0, 20));
}

/** Makes write number `failingIndex` from now on reject. Returns a counter of attempted writes. */
export function injectWriteFailure({ storage }, failingIndex) {
  const counter = { writeCount: 0 };
  for (const methodName of ['setItem', 'multiRemove']) {
    const write = storage[methodName];
    storage[methodName] = async (...parameters) => {
      if (counter.writeCount++ === failingIndex) throw new Error(`write ${failingIndex} failed`);
      return write(...parameters);
    };
  }
  return counter;
}
