import * as v from 'valibot';

import { focusWindowStrings } from '@/constants/strings/focusWindows';

import { createIntegerSchema, createRequiredTextSchema, idSchema } from './fields';

export const FOCUS_WINDOW_NAME_MAX_LENGTH = 40;

const strings = focusWindowStrings.form;

export const focusWindowSchema = v.pipe(
  v.object({
    id: idSchema,
    name: createRequiredTextSchema(strings.name, FOCUS_WINDOW_NAME_MAX_LENGTH, strings.nameMissing),
    weekdays: v.pipe(v.array(createIntegerSchema(1, 7)), v.nonEmpty(strings.weekdaysMissing)),
    start: v.pipe(v.string(), v.isoTime()),
    end: v.pipe(v.string(), v.isoTime()),
    remind: v.boolean(),
    enabled: v.boolean(),
    notificationIds: v.array(v.string()),
  }),
  v.forward(
    v.check(({ start, end }) => start !== end, strings.equalTimes),
    ['end'],
  ),
);

export type FocusWindow = v.InferOutput<typeof focusWindowSchema>;
