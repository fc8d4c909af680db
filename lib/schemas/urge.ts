import * as v from 'valibot';

import { logStrings } from '@/constants/strings/logs';
import { urgeStrings } from '@/constants/strings/urges';

import {
  createIntegerSchema,
  createOptionalTextSchema,
  createPastDateTimeSchema,
  idSchema,
  NOTE_MAX_LENGTH,
  timestampSchema,
} from './fields';

export const URGE_TRIGGERS = [
  'memory',
  'theirMessage',
  'loneliness',
  'anniversary',
  'socialMedia',
  'other',
] as const;
export const URGE_ACTIONS = [
  'breathed',
  'walked',
  'toldFriend',
  'wroteItDown',
  'waited',
  'other',
  'none',
] as const;
export const MAX_STRENGTH = 10;

const { form } = urgeStrings;

export const urgeSchema = v.object({
  id: idSchema,
  contactId: idSchema,
  occurredAt: timestampSchema,
  trigger: v.picklist(URGE_TRIGGERS, form.triggerRequired),
  triggerNote: createOptionalTextSchema(form.noteName, NOTE_MAX_LENGTH),
  strength: createIntegerSchema(1, MAX_STRENGTH, form.strengthRequired),
  action: v.picklist(URGE_ACTIONS),
  actionNote: createOptionalTextSchema(form.noteName, NOTE_MAX_LENGTH),
  contacted: v.boolean(),
});

export type Urge = v.InferOutput<typeof urgeSchema>;
export type UrgeInput = Omit<Urge, 'id' | 'contactId'>;

export function createUrgeInputSchema(now: number): v.GenericSchema<unknown, UrgeInput> {
  return v.object({
    ...v.omit(urgeSchema, ['id', 'contactId']).entries,
    occurredAt: createPastDateTimeSchema(logStrings.timeName, now),
  });
}
