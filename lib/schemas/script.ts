import * as v from 'valibot';

import { scriptStrings } from '@/constants/strings/scripts';

import { createRequiredTextSchema, idSchema } from './fields';

export const SCRIPT_CATEGORIES = ['decline', 'assert', 'pause', 'end'] as const;
export const SCRIPT_TITLE_MAX_LENGTH = 60;
export const SCRIPT_BODY_MAX_LENGTH = 1000;

const { form } = scriptStrings;

export const scriptSchema = v.object({
  id: idSchema,
  category: v.picklist(SCRIPT_CATEGORIES),
  title: createRequiredTextSchema(form.title, SCRIPT_TITLE_MAX_LENGTH, form.titleRequired),
  body: createRequiredTextSchema(form.body, SCRIPT_BODY_MAX_LENGTH, form.bodyRequired),
  builtIn: v.boolean(),
  premium: v.boolean(),
});

export const scriptInputSchema = v.pick(scriptSchema, ['category', 'title', 'body']);

export type Script = v.InferOutput<typeof scriptSchema>;
export type ScriptCategory = Script['category'];
