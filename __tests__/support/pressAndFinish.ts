import { advanceTime, press } from './renderApp';

/** Presses a button, and lets its task run through the timers that it yields to. */
export async function pressAndFinish(name) {
  await press(name);
  await advanceTime(100);
}
