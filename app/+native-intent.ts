/** Every incoming link opens the first screen, so another app cannot choose what Leeward shows. */
export function redirectSystemPath(): string {
  return '/';
}
