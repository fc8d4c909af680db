import * as v from 'valibot';

import { logStrings } from '@/constants/strings/logs';
import { redFlagStrings } from '@/constants/strings/redFlags';

import {
  createIntegerSchema,
  createPastDateTimeSchema,
  createRequiredTextSchema,
  idSchema,
  timestampSchema,
} from './fields';

export const RED_FLAG_CATEGORIES = [
  'gaslighting',
  'guiltTripping',
  'manipulation',
  'boundaryViolation',
  'other',
] as const;
export const DESCRIPTION_MAX_LENGTH = 2000;
export const MAX_SEVERITY = 5;

const { form } = redFlagStrings;

export const redFlagSchema = v.object({
  id: idSchema,
  contactId: idSchema,
  category: v.picklist(RED_FLAG_CATEGORIES, form.categoryRequired),
  occurredAt: timestampSchema,
  description: createRequiredTextSchema(
    form.descriptionName,
    DESCRIPTION_MAX_LENGTH,
    form.descriptionRequired,
  ),
  severity: createIntegerSchema(1, MAX_SEVERITY, form.severityRequired),
  createdAt: v.optional(timestampSchema),
  updatedAt: v.optional(timestampSchema),
});

export type RedFlag = v.InferOutput<typeof redFlagSchema>;
export type RedFlagCategory = RedFlag['category'];
export type RedFlagInput = Pick<RedFlag, 'category' | 'occurredAt' | 'description' | 'severity'>;

export function createRedFlagInputSchema(now: number): v.GenericSchema<unknown, RedFlagInput> {
  return v.object({
    ...v.pick(redFlagSchema, ['category', 'description', 'severity']).entries,
    occurredAt: createPastDateTimeSchema(logStrings.timeName, now),
  });
}
