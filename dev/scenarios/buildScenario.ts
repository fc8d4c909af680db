import { createContact, resetCounter } from '@/lib/contactChanges';
import type { ContactRecord } from '@/lib/schemas/contact';
import { DAY_MS, HOUR_MS, MINUTE_MS, toTimestamp } from '@/lib/time';

import type { DevOptions } from '@/dev/devOptions';

import {
  buildSampleJournal,
  buildSampleRedFlags,
  buildSampleUrges,
  type SampleOptions,
} from './sampleRecords';
import type { SeedData } from './seedStorage';

const LARGE_SCENARIO_RECORDS_PER_DAY = 5.5;
const LARGE_SCENARIO_MAX_DAYS = 3650;

/** Builds a contact at `dayCount` days, with one earlier period of 10 days. */
function buildPrimaryContact(dayCount: number, now: number): ContactRecord {
  const resetInstant = now - dayCount * DAY_MS - 14 * HOUR_MS - 32 * MINUTE_MS;
  const firstInstant = resetInstant - 10 * DAY_MS;
  const reason = 'I stopped recognizing myself. I want to trust my own memory again.';
  const contact = createContact(
    'j',
    { nickname: 'J', relationship: 'ex', startAt: toTimestamp(firstInstant), reason },
    firstInstant,
  );
  const note = 'Answered a call from a number I didn’t know, and stayed on.';
  const guideProgress = ['phone', 'messages', 'instagram', 'facebook'].map((platformId) => ({
    contactId: contact.id,
    platformId,
    status: 'done' as const,
    updatedAt: contact.startAt,
  }));
  return resetCounter(
    { ...contact, guideProgress },
    'j-relapse',
    { occurredAt: toTimestamp(resetInstant), note },
    now,
  );
}

function buildFreeScenario(now: number): SeedData {
  const sample = { contactId: 'j', dayCount: 33, now };
  return {
    settings: { onboarded: true },
    contacts: [buildPrimaryContact(23, now)],
    urges: buildSampleUrges({ ...sample, count: 32 }),
    redFlags: buildSampleRedFlags({ ...sample, count: 6, dayCount: 60 }),
    journal: buildSampleJournal({ ...sample, count: 3 }),
  };
}

function buildPremiumScenario(now: number): SeedData {
  const sample = { contactId: 'j', dayCount: 60, now };
  const secondContact = createContact(
    'm',
    { nickname: 'M', relationship: 'parent', startAt: toTimestamp(now - 8 * DAY_MS) },
    now,
  );
  return {
    settings: { onboarded: true, entitlementPremium: true },
    contacts: [buildPrimaryContact(50, now), { ...secondContact, celebratedDays: 7 }],
    urges: [
      ...buildSampleUrges({ ...sample, count: 70 }),
      ...buildSampleUrges({ contactId: 'm', count: 4, dayCount: 8, now }),
    ],
    redFlags: [
      ...buildSampleRedFlags({ ...sample, count: 6 }),
      ...buildSampleRedFlags({ ...sample, contactId: 'm', count: 2 }),
    ],
    journal: buildSampleJournal({ ...sample, count: 3 }),
    scripts: [
      {
        id: 'own-script',
        category: 'decline',
        title: 'Sunday dinner',
        body: 'I won’t be at dinner on Sunday.',
        builtIn: false,
        premium: true,
      },
    ],
    focusWindows: [
      {
        id: 'late-evenings',
        name: 'Late evenings',
        weekdays: [5, 6],
        start: '22:00',
        end: '07:00',
        remind: true,
        enabled: true,
        notificationIds: [],
      },
    ],
  };
}

function buildLargeScenario(now: number, recordCount: number): SeedData {
  const dayCount = Math.min(
    LARGE_SCENARIO_MAX_DAYS,
    Math.ceil(recordCount / LARGE_SCENARIO_RECORDS_PER_DAY),
  );
  const getSample = (share: number): SampleOptions => ({
    contactId: 'j',
    dayCount,
    now,
    count: Math.round(recordCount * share),
  });
  return {
    settings: { onboarded: true, entitlementPremium: true },
    contacts: [buildPrimaryContact(dayCount, now)],
    urges: buildSampleUrges(getSample(0.7)),
    redFlags: buildSampleRedFlags(getSample(0.2)),
    journal: buildSampleJournal(getSample(0.1)),
  };
}

/** `lapsed` stores the premium data; the billing fake then reports the lapse at launch. */
export function buildScenario(
  name: NonNullable<DevOptions['scenario']>,
  now: number,
  recordCount: number,
): SeedData {
  switch (name) {
    case 'fresh':
      return {};
    case 'free':
      return buildFreeScenario(now);
    case 'premium':
    case 'lapsed':
      return buildPremiumScenario(now);
    case 'large':
      return buildLargeScenario(now, recordCount);
  }
}
