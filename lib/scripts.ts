import content from '@/assets/content/scripts.json';

import type { Script } from './schemas/script';

export const SCRIPT_AUDIENCES = [
  'anyone',
  'ex',
  'parent',
  'friend',
  'coworker',
  'coParent',
  'intermediary',
] as const;

export interface BuiltInScript extends Script {
  audience: (typeof SCRIPT_AUDIENCES)[number];
  /** One line on when to use the script. */
  usage: string;
}

export const BUILT_IN_SCRIPTS = content.scripts as BuiltInScript[];

export function findBuiltInScript(scriptId: string): BuiltInScript | undefined {
  return BUILT_IN_SCRIPTS.find(({ id }) => id === scriptId);
}

/** Checks the shape, because a restored file can set `builtIn` on a script that the user wrote. */
export function isBuiltInScript(script: Script): script is BuiltInScript {
  return 'usage' in script;
}
