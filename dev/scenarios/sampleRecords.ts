import type { JournalEntry } from '@/lib/schemas/journalEntry';
import type { RedFlag } from '@/lib/schemas/redFlag';
import type { Urge } from '@/lib/schemas/urge';
import { DAY_MS, toTimestamp, type Timestamp } from '@/lib/time';
import { setHours } from 'date-fns/setHours';
import { setMinutes } from 'date-fns/setMinutes';

export interface SampleOptions {
  contactId: string;
  count: number;
  /** The records are spread over this many days before `now`. */
  dayCount: number;
  now: number;
}

const HOURS = [22, 8, 21, 22, 13, 23, 20, 22, 0, 18, 21, 12, 22, 7, 23, 19, 1];
const TRIGGERS = [
  'loneliness',
  'memory',
  'loneliness',
  'theirMessage',
  'socialMedia',
  'loneliness',
  'memory',
  'anniversary',
  'loneliness',
  'socialMedia',
  'memory',
] as const;
const ACTIONS = [
  'walked',
  'breathed',
  'toldFriend',
  'breathed',
  'wroteItDown',
  'waited',
  'breathed',
] as const;
const TRIGGER_NOTES = [
  undefined,
  'Our song in the car',
  undefined,
  undefined,
  'Walked past the café',
];
const RED_FLAGS = [
  ['gaslighting', 5, 'Said the argument never happened. I had the messages open in my hand.'],
  ['boundaryViolation', 4, 'Came to my work after I asked for space.'],
  ['guiltTripping', 3, 'Told me I ruined the evening by seeing my sister.'],
  [
    'manipulation',
    4,
    'Promised to see a counselor the night I packed a bag, then laughed about it a week later.',
  ],
  ['other', 2, 'Made fun of my accent at the café, in front of their friends.'],
  ['boundaryViolation', 3, 'Read my messages while I was in the shower.'],
] as const;
const JOURNAL_BODIES = [
  'Slept through the night for the first time in weeks. Made real breakfast.',
  'I wanted to tell them about my day, and told my sister instead. It was nice to be asked a question back.',
  'A hard evening. I miss who I hoped they were more than who they are.',
];

function pickCyclic<T>(items: readonly T[], index: number): T {
  return items[index % items.length] as T;
}

/** Index 0 is the most recent. */
function getSampleTimestamp(index: number, { count, dayCount, now }: SampleOptions): Timestamp {
  const day = now - Math.floor((index * dayCount) / count) * DAY_MS;
  const instant = setMinutes(setHours(day, pickCyclic(HOURS, index)), (index * 35) % 60).getTime();
  return toTimestamp(instant > now ? instant - DAY_MS : instant);
}

function buildRecords<T>(
  name: string,
  options: SampleOptions,
  build: (index: number, timestamp: Timestamp) => T,
): (T & { id: string; contactId: string })[] {
  const { contactId, count } = options;
  return Array.from({ length: count }, (_, index) => ({
    id: `${contactId}-${name}-${index}`,
    contactId,
    ...build(index, getSampleTimestamp(index, options)),
  })).reverse();
}

export function buildSampleUrges(options: SampleOptions): Urge[] {
  return buildRecords('urge', options, (index, occurredAt) => ({
    occurredAt,
    trigger: pickCyclic(TRIGGERS, index),
    triggerNote: pickCyclic(TRIGGER_NOTES, index),
    strength: Math.round(4 + (4 * index) / options.count) + pickCyclic([1, -1, 2, 0, -2], index),
    action: pickCyclic(ACTIONS, index),
    contacted: index % 40 === 30,
  }));
}

export function buildSampleRedFlags(options: SampleOptions): RedFlag[] {
  return buildRecords('redFlag', options, (index, occurredAt) => {
    const [category, severity, description] = pickCyclic(RED_FLAGS, index);
    return { category, severity, description, occurredAt, createdAt: occurredAt };
  });
}

export function buildSampleJournal(options: SampleOptions): JournalEntry[] {
  return buildRecords('journal', options, (index, createdAt) => ({
    createdAt,
    body: pickCyclic(JOURNAL_BODIES, index),
    kind: 'journal' as const,
  }));
}
