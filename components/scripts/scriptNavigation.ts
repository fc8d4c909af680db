import { router, useLocalSearchParams } from 'expo-router';
import * as v from 'valibot';

import { scriptSchema, type ScriptCategory } from '@/lib/schemas/script';

const categoryParamSchema = v.fallback(scriptSchema.entries.category, 'decline');

/** Returns the route's `category` parameter, or `decline` when it is absent or invalid. */
export function useCategoryParam(): ScriptCategory {
  return v.parse(categoryParamSchema, useLocalSearchParams().category);
}

/** Closes the screens above the script list and selects `category` in it. */
export function returnToScriptList(category: ScriptCategory): void {
  router.dismissTo({ pathname: '/scripts', params: { category } });
}
