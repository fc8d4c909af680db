import * as v from 'valibot';

import { AppError } from './errors';
import { backfillMilestones, getHighestMilestoneDays } from './milestones';
import {
  createContactInputSchema,
  createResetInputSchema,
  type ContactInput,
  type ContactRecord,
  type ResetInput,
} from './schemas/contact';
import { toTimestamp } from './time';

export function createContact(id: string, input: ContactInput, now: number): ContactRecord {
  const contact: ContactRecord = {
    ...v.parse(createContactInputSchema(now), input),
    id,
    createdAt: toTimestamp(now),
    archived: false,
    relapses: [],
    milestones: [],
    guideProgress: [],
    celebratedDays: 0,
  };
  return backfillMilestones(contact, now);
}

export function editContact(
  contact: ContactRecord,
  input: ContactInput,
  now: number,
): ContactRecord {
  const editedContact = { ...contact, ...v.parse(createContactInputSchema(now, contact), input) };
  const celebratedDays = Math.min(
    contact.celebratedDays,
    getHighestMilestoneDays(editedContact, now),
  );
  return backfillMilestones({ ...editedContact, celebratedDays }, now);
}

/** Milestones that a reset or its undo brings into the current period are not celebrated. */
function switchPeriod(contact: ContactRecord, now: number): ContactRecord {
  return backfillMilestones(
    { ...contact, celebratedDays: getHighestMilestoneDays(contact, now) },
    now,
  );
}

export function resetCounter(
  contact: ContactRecord,
  relapseId: string,
  input: ResetInput,
  now: number,
): ContactRecord {
  const relapse = {
    ...v.parse(createResetInputSchema(now, contact), input),
    id: relapseId,
    contactId: contact.id,
    previousStartAt: contact.startAt,
  };
  return switchPeriod(
    { ...contact, startAt: relapse.occurredAt, relapses: [...contact.relapses, relapse] },
    now,
  );
}

/** `relapseId` must name the latest relapse, so a repeated undo cannot remove an earlier one. */
export function undoReset(contact: ContactRecord, relapseId: string, now: number): ContactRecord {
  const relapse = contact.relapses.at(-1);
  if (relapse?.id !== relapseId) {
    throw new AppError('recordMissing', `relapseId "${relapseId}" is not the latest relapse`);
  }
  return switchPeriod(
    { ...contact, startAt: relapse.previousStartAt, relapses: contact.relapses.slice(0, -1) },
    now,
  );
}
