import * as v from 'valibot';

import { createIntegerSchema, createRequiredTextSchema, idSchema, timestampSchema } from './fields';

export const RED_FLAG_CATEGORIES = [
  'gaslighting',
  'guiltTripping',
  'manipulation',
  'boundaryViolation',
  'other',
] as const;
export const DESCRIPTION_MAX_LENGTH = 2000;
export const MAX_SEVERITY = 5;

export const redFlagSchema = v.object({
  id: idSchema,
  contactId: idSchema,
  category: v.picklist(RED_FLAG_CATEGORIES),
  occurredAt: timestampSchema,
  description: createRequiredTextSchema(
    'Description',
    DESCRIPTION_MAX_LENGTH,
    'Enter a description.',
  ),
  severity: createIntegerSchema(1, MAX_SEVERITY),
  createdAt: v.optional(timestampSchema),
  updatedAt: v.optional(timestampSchema),
});

export type RedFlag = v.InferOutput<typeof redFlagSchema>;
