import { createContact } from '@/lib/contactChanges';
import { getHighestMilestoneDays } from '@/lib/milestones';
import { DAY_MS, toTimestamp } from '@/lib/time';

/** Monday noon in New York. */
export const NOW = Date.parse('2027-01-11T12:00:00-05:00');

export function getTimestampDaysAgo(dayCount: number) {
  return toTimestamp(NOW - dayCount * DAY_MS);
}

/** Builds a contact at `dayCount` days whose milestones need no celebration. */
export function buildContact({ id = 'j', nickname = 'J', dayCount = 10, ...overrides } = {}) {
  const input = { nickname, relationship: 'ex', startAt: getTimestampDaysAgo(dayCount) };
  const contact = createContact(id, input, NOW);
  return { ...contact, celebratedDays: getHighestMilestoneDays(contact, NOW), ...overrides };
}

let lastRecordNumber = 0;

export function buildUrge(overrides = {}) {
  return {
    id: `urge-${++lastRecordNumber}`,
    contactId: 'j',
    occurredAt: getTimestampDaysAgo(1),
    trigger: 'memory',
    strength: 5,
    action: 'none',
    contacted: false,
    ...overrides,
  };
}

export function buildRedFlag(overrides = {}) {
  return {
    id: `redFlag-${++lastRecordNumber}`,
    contactId: 'j',
    category: 'gaslighting',
    occurredAt: getTimestampDaysAgo(1),
    description: 'Said it never happened.',
    severity: 3,
    ...overrides,
  };
}

export function buildJournalEntry(overrides = {}) {
  return {
    id: `entry-${++lastRecordNumber}`,
    createdAt: getTimestampDaysAgo(1),
    body: 'Slept well.',
    kind: 'journal',
    ...overrides,
  };
}

export function buildScript(overrides = {}) {
  return {
    id: `script-${++lastRecordNumber}`,
    category: 'decline',
    title: 'Sunday dinner',
    body: 'I won’t be there.',
    builtIn: false,
    premium: true,
    ...overrides,
  };
}

export function buildFocusWindow(overrides = {}) {
  return {
    id: `window-${++lastRecordNumber}`,
    name: 'Late evenings',
    weekdays: [1],
    start: '22:00',
    end: '07:00',
    remind: true,
    enabled: true,
    notificationIds: [],
    ...overrides,
  };
}
