import * as v from 'valibot';

import content from '@/assets/content/helplines.json';
import { findCountryHelplines, getCallUrl } from '@/lib/helplines';

const textSchema = v.pipe(v.string(), v.nonEmpty());
const helplinesSchema = v.array(
  v.strictObject({
    name: textSchema,
    number: v.pipe(v.string(), v.regex(/^\d[\d -]*\d$/)),
    serves: textSchema,
    note: v.optional(textSchema),
  }),
);
const contentSchema = v.strictObject({
  version: v.literal(1),
  countries: v.array(
    v.strictObject({
      code: v.pipe(v.string(), v.regex(/^[A-Z]{2}$/)),
      name: textSchema,
      emergency: helplinesSchema,
      abuse: helplinesSchema,
      abuseNote: v.optional(textSchema),
      crisis: helplinesSchema,
    }),
  ),
});

test('the bundled helplines match their schema', () => {
  expect(v.safeParse(contentSchema, content).issues).toBeUndefined();
});

test('a call link keeps leading zeros and drops separators', () => {
  expect(getCallUrl(findCountryHelplines('GB').abuse[0])).toBe('tel:08082000247');
});
