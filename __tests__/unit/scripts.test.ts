import * as v from 'valibot';

import content from '@/assets/content/scripts.json';
import { SCRIPT_CATEGORIES, scriptSchema } from '@/lib/schemas/script';
import { BUILT_IN_SCRIPTS, SCRIPT_AUDIENCES } from '@/lib/scripts';

import { buildScript } from '../support/builders';
import {
  contentIdSchema,
  findDuplicates,
  getSchemaIssues,
  proseSchema,
  versionSchema,
} from '../support/contentSchemas';
import { createTestServices, launchStores } from '../support/testServices';

describe('scripts.json', () => {
  test('matches its schema', () => {
    const builtInScriptSchema = v.strictObject({
      ...scriptSchema.entries,
      id: contentIdSchema,
      title: v.pipe(scriptSchema.entries.title, proseSchema),
      body: v.pipe(scriptSchema.entries.body, proseSchema),
      builtIn: v.literal(true),
      audience: v.picklist(SCRIPT_AUDIENCES),
      usage: proseSchema,
    });
    const schema = v.strictObject({
      version: versionSchema,
      scripts: v.array(builtInScriptSchema),
    });
    expect(getSchemaIssues(schema, content)).toEqual([]);
  });

  test.each(['id', 'title', 'body'])('has no repeated %s', (field) => {
    expect(findDuplicates(BUILT_IN_SCRIPTS.map((script) => script[field]))).toEqual([]);
  });

  test('has bodies of one to three sentences, with no question or blank', () => {
    for (const { body } of BUILT_IN_SCRIPTS) expect(body).toMatch(/^([^.?![\]{}_]+\.){1,3}$/);
  });

  describe.each(SCRIPT_CATEGORIES)('%s', (category) => {
    const scripts = BUILT_IN_SCRIPTS.filter((script) => script.category === category);

    test('has at least 12 scripts', () => {
      expect(scripts.length).toBeGreaterThanOrEqual(12);
    });

    test('covers every audience', () => {
      expect(new Set(scripts.map(({ audience }) => audience))).toEqual(new Set(SCRIPT_AUDIENCES));
    });

    test('has 3 free scripts that name no relationship', () => {
      const audiences = scripts.filter(({ premium }) => !premium).map(({ audience }) => audience);
      expect(audiences).toEqual(Array(3).fill(expect.stringMatching(/^(anyone|intermediary)$/)));
    });
  });
});

describe('the script store', () => {
  test.each(['save', 'remove'])('rejects %s without the entitlement', async (action) => {
    const script = buildScript();
    const { scripts } = await launchStores(await createTestServices({ scripts: [script] }));
    await expect(scripts[action]({ ...script, title: 'Changed' })).rejects.toMatchObject({
      code: 'premiumRequired',
    });
    expect(scripts.getState().records).toEqual([script]);
  });
});
