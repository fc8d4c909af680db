import { redFlagStrings } from '@/constants/strings/redFlags';

import {
  MAX_SEVERITY,
  type RedFlag,
  type RedFlagCategory,
  type RedFlagInput,
} from './schemas/redFlag';
import { createTextMatcher } from './search';
import { toTimestamp } from './time';

export interface RedFlagFilter {
  query: string;
  /** Empty accepts every category. */
  categories: RedFlagCategory[];
}

/** Applies `input`, and sets `updatedAt` only when a field differs. */
export function editRedFlag(redFlag: RedFlag, input: RedFlagInput, now: number): RedFlag {
  const fieldNames = Object.keys(input) as (keyof RedFlagInput)[];
  if (fieldNames.every((name) => input[name] === redFlag[name])) return redFlag;
  return { ...redFlag, ...input, updatedAt: toTimestamp(now) };
}

/** `query` is matched against the description and the category's label. */
export function filterRedFlags(
  redFlags: RedFlag[],
  { query, categories }: RedFlagFilter,
): RedFlag[] {
  if (query === '' && categories.length === 0) return redFlags;
  const matchesQuery = createTextMatcher(query);
  return redFlags.filter(
    ({ category, description }) =>
      (categories.length === 0 || categories.includes(category)) &&
      matchesQuery(`${redFlagStrings.categories[category]} ${description}`),
  );
}

/** Most severe first. Equal severities keep their order. Runs in linear time. */
export function sortBySeverity(redFlags: RedFlag[]): RedFlag[] {
  const buckets = Array.from({ length: MAX_SEVERITY }, (): RedFlag[] => []);
  for (const redFlag of redFlags) buckets[MAX_SEVERITY - redFlag.severity]?.push(redFlag);
  return buckets.flat();
}
