import * as v from 'valibot';

import {
  contactRecordSchema,
  contactSchema,
  guideProgressSchema,
  milestoneSchema,
  relapseSchema,
} from './contact';
import { timestampSchema } from './fields';
import { focusWindowSchema } from './focusWindow';
import { journalEntrySchema } from './journalEntry';
import { redFlagSchema } from './redFlag';
import { scriptSchema } from './script';
import { settingsSchema } from './settings';
import { urgeSchema } from './urge';

export const EXPORT_FORMAT = 'leeward-export';
export const EXPORT_VERSION = 1;

/** The schema of one record of each list in an export file. */
export const EXPORT_RECORD_SCHEMAS = {
  contacts: v.object({
    ...contactSchema.entries,
    celebratedDays: v.optional(contactRecordSchema.entries.celebratedDays),
  }),
  relapses: relapseSchema,
  milestones: milestoneSchema,
  guideProgress: guideProgressSchema,
  redFlags: redFlagSchema,
  urges: urgeSchema,
  scripts: scriptSchema,
  journalEntries: journalEntrySchema,
  // Notification ids mean something only on the phone that scheduled them.
  focusWindows: v.pipe(
    v.looseObject({}),
    v.transform((focusWindow): unknown => ({ ...focusWindow, notificationIds: [] })),
    focusWindowSchema,
  ),
};

export type ExportListName = keyof typeof EXPORT_RECORD_SCHEMAS;
export type ExportLists = {
  [Name in ExportListName]: v.InferOutput<(typeof EXPORT_RECORD_SCHEMAS)[Name]>[];
};

export const EXPORT_LIST_NAMES = Object.keys(EXPORT_RECORD_SCHEMAS) as ExportListName[];

/** Recognizes an export of any version. */
export const exportHeaderSchema = v.looseObject({ format: v.literal(EXPORT_FORMAT) });

/** Leaves the records unchecked, so that they can be validated in batches. */
export const exportEnvelopeSchema = v.object({
  version: v.literal(EXPORT_VERSION),
  exportedAt: timestampSchema,
  ...v.entriesFromList(EXPORT_LIST_NAMES, v.array(v.unknown())),
  settings: v.optional(settingsSchema, {}),
});

export type ExportEnvelope = v.InferOutput<typeof exportEnvelopeSchema>;
