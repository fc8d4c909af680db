import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { ScreenState } from './screenState';

const statesDirectory = path.resolve('e2e/states');
const requireState = createRequire(`${statesDirectory}/`);

/** Returns the `states` export of every file in `e2e/states`. */
export function loadScreenStates(): ScreenState[] {
  return readdirSync(statesDirectory).flatMap((fileName) => requireState(`./${fileName}`).states);
}
