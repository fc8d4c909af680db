import { findPrompt } from './prompts';
import type { JournalDraft, JournalEntry } from './schemas/journalEntry';
import { createTextMatcher } from './search';
import { toInstant } from './time';

/** Returns the entries of `kind`, newest first. Within one second, the last stored comes first. */
export function getEntriesOfKind(
  entries: JournalEntry[],
  kind: JournalEntry['kind'],
): JournalEntry[] {
  return entries
    .filter((entry) => entry.kind === kind)
    .map((entry) => ({ entry, instant: toInstant(entry.createdAt) }))
    .reverse()
    .sort((itemA, itemB) => itemB.instant - itemA.instant)
    .map(({ entry }) => entry);
}

/** Returns the `entries` whose prompt and body together contain every word of `query`. */
export function searchEntries(entries: JournalEntry[], query: string): JournalEntry[] {
  if (query.trim() === '') return entries;
  const isMatch = createTextMatcher(query);
  return entries.filter(({ promptId, body }) =>
    isMatch(`${findPrompt(promptId)?.text ?? ''} ${body}`),
  );
}

/** Whether `draft` has text, and differs from the saved `entry` if there is one. */
export function hasDraftChanges(draft: JournalDraft, entry: JournalEntry | undefined): boolean {
  const body = draft.body.trim();
  if (body === '') return false;
  return (
    body !== entry?.body || draft.promptId !== entry.promptId || draft.contactId !== entry.contactId
  );
}

/** Matches code points, so that no surrogate pair is split. */
const EXCERPT_PATTERN = /^[^]{0,240}/u;

/** Returns the start of `body` on one line, with an ellipsis when text was left out. */
export function getExcerpt(body: string): string {
  const text = body.trim();
  const start = EXCERPT_PATTERN.exec(text)?.[0] ?? '';
  return start.replace(/\s+/g, ' ') + (start.length < text.length ? '…' : '');
}
