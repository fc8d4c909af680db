import * as v from 'valibot';

import { contactStrings } from '@/constants/strings/contacts';
import { whyILeftStrings } from '@/constants/strings/whyILeft';

import { createRequiredTextSchema, NOTE_MAX_LENGTH } from './fields';

/** A contact's reason when it is the only field of a form, and so cannot be blank. */
export const reasonInputSchema = v.object({
  reason: createRequiredTextSchema(
    contactStrings.form.reasonName,
    NOTE_MAX_LENGTH,
    whyILeftStrings.reasonRequired,
  ),
});
