import * as v from 'valibot';

import { contactStrings } from '@/constants/strings/contacts';
import { resetStrings } from '@/constants/strings/reset';

import {
  createIntegerSchema,
  createOptionalTextSchema,
  createPastDateTimeSchema,
  createRequiredTextSchema,
  idSchema,
  NOTE_MAX_LENGTH,
  timestampSchema,
} from './fields';

export const NICKNAME_MAX_LENGTH = 40;
export const RELATIONSHIPS = ['ex', 'parent', 'friend', 'coworker', 'other'] as const;

const { form } = contactStrings;

export const contactSchema = v.object({
  id: idSchema,
  nickname: createRequiredTextSchema(form.nickname, NICKNAME_MAX_LENGTH, form.nicknameRequired),
  relationship: v.picklist(RELATIONSHIPS, form.relationshipRequired),
  startAt: timestampSchema,
  reason: createOptionalTextSchema(form.reasonName, NOTE_MAX_LENGTH),
  createdAt: timestampSchema,
  archived: v.boolean(),
});

export const relapseSchema = v.object({
  id: idSchema,
  contactId: idSchema,
  previousStartAt: timestampSchema,
  occurredAt: timestampSchema,
  note: createOptionalTextSchema(resetStrings.note, NOTE_MAX_LENGTH),
});

export const milestoneSchema = v.object({
  id: idSchema,
  contactId: idSchema,
  days: createIntegerSchema(1, 365),
  earnedAt: timestampSchema,
  periodStartAt: timestampSchema,
});

export const guideProgressSchema = v.object({
  contactId: idSchema,
  platformId: idSchema,
  status: v.picklist(['notStarted', 'done', 'na']),
  updatedAt: timestampSchema,
});

/** A contact with everything that must change atomically with it. */
export const contactRecordSchema = v.object({
  ...contactSchema.entries,
  /** Oldest first. */
  relapses: v.array(relapseSchema),
  milestones: v.array(milestoneSchema),
  guideProgress: v.array(guideProgressSchema),
  /** The highest milestone of the current period that needs no further celebration. */
  celebratedDays: createIntegerSchema(0, 365),
});

export type Contact = v.InferOutput<typeof contactSchema>;
export type Relapse = v.InferOutput<typeof relapseSchema>;
export type Milestone = v.InferOutput<typeof milestoneSchema>;
export type GuideProgress = v.InferOutput<typeof guideProgressSchema>;
export type ContactRecord = v.InferOutput<typeof contactRecordSchema>;
export type ContactInput = Pick<Contact, 'nickname' | 'relationship' | 'startAt' | 'reason'>;
export type ResetInput = Pick<Relapse, 'occurredAt' | 'note'>;

export function createContactInputSchema(
  now: number,
  contact?: ContactRecord,
): v.GenericSchema<unknown, ContactInput> {
  const latestRelapse = contact?.relapses.at(-1);
  return v.object({
    ...v.pick(contactSchema, ['nickname', 'relationship', 'reason']).entries,
    startAt: createPastDateTimeSchema(
      form.startName,
      now,
      latestRelapse && { timestamp: latestRelapse.occurredAt, message: form.startBeforeReset },
    ),
  });
}

export function createResetInputSchema(
  now: number,
  contact: Contact,
): v.GenericSchema<unknown, ResetInput> {
  return v.object({
    occurredAt: createPastDateTimeSchema(resetStrings.timeName, now, {
      timestamp: contact.startAt,
      message: resetStrings.timeBeforeStart,
    }),
    note: relapseSchema.entries.note,
  });
}
