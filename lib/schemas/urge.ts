import * as v from 'valibot';

import {
  createIntegerSchema,
  createOptionalTextSchema,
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

export const urgeSchema = v.object({
  id: idSchema,
  contactId: idSchema,
  occurredAt: timestampSchema,
  trigger: v.picklist(URGE_TRIGGERS),
  triggerNote: createOptionalTextSchema('Note', NOTE_MAX_LENGTH),
  strength: createIntegerSchema(1, MAX_STRENGTH),
  action: v.picklist(URGE_ACTIONS),
  actionNote: createOptionalTextSchema('Note', NOTE_MAX_LENGTH),
  contacted: v.boolean(),
});

export type Urge = v.InferOutput<typeof urgeSchema>;
