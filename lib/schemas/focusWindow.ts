import * as v from 'valibot';

import { createIntegerSchema, createRequiredTextSchema, idSchema } from './fields';

export const FOCUS_WINDOW_NAME_MAX_LENGTH = 40;

export const focusWindowSchema = v.object({
  id: idSchema,
  name: createRequiredTextSchema('Name', FOCUS_WINDOW_NAME_MAX_LENGTH, 'Enter a name.'),
  weekdays: v.pipe(v.array(createIntegerSchema(1, 7)), v.nonEmpty()),
  start: v.pipe(v.string(), v.isoTime()),
  end: v.pipe(v.string(), v.isoTime()),
  remind: v.boolean(),
  enabled: v.boolean(),
  notificationIds: v.array(v.string()),
});

export type FocusWindow = v.InferOutput<typeof focusWindowSchema>;
