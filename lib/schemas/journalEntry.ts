import * as v from 'valibot';

import { createRequiredTextSchema, idSchema, timestampSchema } from './fields';

export const JOURNAL_BODY_MAX_LENGTH = 20_000;

export const journalEntrySchema = v.object({
  id: idSchema,
  contactId: v.optional(idSchema),
  createdAt: timestampSchema,
  promptId: v.optional(idSchema),
  body: createRequiredTextSchema(
    'Entry',
    JOURNAL_BODY_MAX_LENGTH,
    'Write something in your entry first.',
  ),
  kind: v.picklist(['journal', 'reflection']),
});

export type JournalEntry = v.InferOutput<typeof journalEntrySchema>;
