import { execSync } from 'node:child_process';

/** Returns `CHROMIUM_PATH`, or the path of the `chromium` on `PATH`. */
export function findChromium(): string {
  try {
    return process.env.CHROMIUM_PATH ?? execSync('command -v chromium').toString().trim();
  } catch (cause) {
    throw new Error('chromium is not on PATH; install it or set CHROMIUM_PATH', { cause });
  }
}
