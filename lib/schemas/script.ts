import * as v from 'valibot';

import { createRequiredTextSchema, idSchema } from './fields';

export const SCRIPT_CATEGORIES = ['decline', 'assert', 'pause', 'end'] as const;
export const SCRIPT_TITLE_MAX_LENGTH = 60;
export const SCRIPT_BODY_MAX_LENGTH = 1000;

export const scriptSchema = v.object({
  id: idSchema,
  category: v.picklist(SCRIPT_CATEGORIES),
  title: createRequiredTextSchema('Title', SCRIPT_TITLE_MAX_LENGTH, 'Enter a title.'),
  body: createRequiredTextSchema('Script', SCRIPT_BODY_MAX_LENGTH, 'Enter the script.'),
  builtIn: v.boolean(),
  premium: v.boolean(),
});

export type Script = v.InferOutput<typeof scriptSchema>;
