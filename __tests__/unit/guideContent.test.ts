import * as v from 'valibot';

import platformContent from '@/assets/content/platforms.json';
import preparationContent from '@/assets/content/preparation.json';
import weeklyNoteContent from '@/assets/content/weeklyNotes.json';
import { GUIDE_GROUPS, GUIDES } from '@/lib/guides';
import { PREPARATION_SECTIONS } from '@/lib/preparation';
import { FREE_TOOL_PATHS, WEEKLY_NOTES } from '@/lib/weeklyNotes';

import {
  contentIdSchema,
  findDuplicates,
  getSchemaIssues,
  proseSchema,
  versionSchema,
} from '../support/contentSchemas';

/** Text that `InstructionText` renders, where asterisks come in pairs. */
const markedProseSchema = v.pipe(
  v.string(),
  v.regex(/^[^*]*(\*[^*]+\*[^*]*)*$/),
  v.transform((text) => text.replaceAll('*', '')),
  proseSchema,
);

const instructionsSchema = v.strictObject({
  warning: v.optional(proseSchema),
  saveFirst: markedProseSchema,
  steps: v.pipe(v.array(markedProseSchema), v.minLength(3)),
  visibleEffects: markedProseSchema,
  limits: markedProseSchema,
  quieterOption: v.optional(markedProseSchema),
});

const guideSchema = v.strictObject({
  ...instructionsSchema.entries,
  id: contentIdSchema,
  version: versionSchema,
  name: proseSchema,
  group: v.picklist(GUIDE_GROUPS),
  icon: v.string(),
  keywords: v.optional(proseSchema),
  deepLink: v.optional(v.string()),
  android: v.optional(instructionsSchema),
});

describe('platforms.json', () => {
  const instructionSets = GUIDES.flatMap((guide) =>
    guide.android ? [guide, guide.android] : guide,
  );

  test('matches its schema', () => {
    const schema = v.strictObject({
      version: versionSchema,
      platforms: v.pipe(v.array(guideSchema), v.minLength(32)),
    });
    expect(getSchemaIssues(schema, platformContent)).toEqual([]);
  });

  test('has unique ids', () => {
    expect(findDuplicates(GUIDES.map(({ id }) => id))).toEqual([]);
  });

  test('covers the core platforms', () => {
    const expectedIds = [
      'phone',
      'messages',
      'whatsapp',
      'instagram',
      'facebook',
      'tiktok',
      'snapchat',
      'linkedin',
    ];
    expect(GUIDES.map(({ id }) => id)).toEqual(expect.arrayContaining(expectedIds));
  });

  test('has a guide in every group', () => {
    expect(new Set(GUIDES.map(({ group }) => group))).toEqual(new Set(GUIDE_GROUPS));
  });

  test('has no link that can start a call or a message', () => {
    for (const { deepLink } of GUIDES.filter((guide) => guide.deepLink)) {
      expect(deepLink).toMatch(/^[a-z0-9-]+:\/\/(open)?$/);
      expect(deepLink).not.toMatch(/^(tel|sms|imessage|facetime|mailto|callto)/);
    }
  });

  test('says for every block that the other person can or may notice', () => {
    for (const { visibleEffects } of instructionSets) {
      expect(visibleEffects).toMatch(/they (can|may)|their messages may|assume they will/i);
    }
  });

  test('warns before every guide that stops location sharing', () => {
    const locationGuides = GUIDES.filter(({ group }) => group === 'location');
    expect(locationGuides.filter(({ warning }) => !warning)).toEqual([]);
  });
});

describe('preparation.json', () => {
  test('matches its schema', () => {
    const itemSchema = v.strictObject({
      id: contentIdSchema,
      title: proseSchema,
      detail: proseSchema,
    });
    const schema = v.strictObject({
      version: versionSchema,
      sections: v.array(v.strictObject({ title: proseSchema, items: v.array(itemSchema) })),
    });
    expect(getSchemaIssues(schema, preparationContent)).toEqual([]);
  });

  test('has unique ids', () => {
    const ids = PREPARATION_SECTIONS.flatMap(({ items }) => items.map(({ id }) => id));
    expect(findDuplicates(ids)).toEqual([]);
  });
});

describe('weeklyNotes.json', () => {
  test('matches its schema', () => {
    const noteSchema = v.strictObject({
      week: v.number(),
      title: proseSchema,
      body: proseSchema,
      suggestion: proseSchema,
      tool: v.picklist(Object.keys(FREE_TOOL_PATHS)),
    });
    const schema = v.strictObject({ version: versionSchema, notes: v.array(noteSchema) });
    expect(getSchemaIssues(schema, weeklyNoteContent)).toEqual([]);
  });

  test('holds weeks 1 to 13 in order', () => {
    expect(WEEKLY_NOTES.map(({ week }) => week)).toEqual([
      1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13,
    ]);
  });
});
