import * as v from 'valibot';

export const versionSchema = v.pipe(v.number(), v.integer(), v.minValue(1));

export const contentIdSchema = v.pipe(v.string(), v.regex(/^[a-z0-9-]+$/));

/** User-facing text: no markup, straight quotes, or words that blame or diagnose. */
export const proseSchema = v.pipe(
  v.string(),
  v.regex(/^[^*'"]+$/),
  v.check((text) => !/relapse|failed|streak|narcissis|victim/i.test(text)),
);

export function getSchemaIssues(schema, content) {
  const { issues = [] } = v.safeParse(schema, content);
  return issues.map((issue) => `${v.getDotPath(issue)}: ${issue.message}`);
}

export function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}
