import * as v from 'valibot';

import { journalStrings } from '@/constants/strings/journal';
import { reflectionStrings } from '@/constants/strings/reflection';

import { createRequiredTextSchema, idSchema, timestampSchema } from './fields';

export const JOURNAL_BODY_MAX_LENGTH = 20_000;
export const REFLECTION_MAX_LENGTH = 200;

const sharedFields = {
  id: idSchema,
  contactId: v.optional(idSchema),
  createdAt: timestampSchema,
  promptId: v.optional(idSchema),
};

export const journalInputSchema = v.object({
  contactId: sharedFields.contactId,
  promptId: sharedFields.promptId,
  body: createRequiredTextSchema(
    journalStrings.editor.body,
    JOURNAL_BODY_MAX_LENGTH,
    journalStrings.editor.bodyEmpty,
  ),
});

export const reflectionInputSchema = v.object({
  body: createRequiredTextSchema(
    reflectionStrings.answer,
    REFLECTION_MAX_LENGTH,
    reflectionStrings.answerEmpty,
  ),
});

export const journalEntrySchema = v.variant('kind', [
  v.object({ ...sharedFields, ...journalInputSchema.entries, kind: v.literal('journal') }),
  v.object({ ...sharedFields, ...reflectionInputSchema.entries, kind: v.literal('reflection') }),
]);

/** Unsaved text, exactly as typed. `id` is that of the entry which it edits or will become. */
export const journalDraftSchema = v.object({ ...sharedFields, body: v.string() });

export type JournalEntry = v.InferOutput<typeof journalEntrySchema>;
export type JournalDraft = v.InferOutput<typeof journalDraftSchema>;
