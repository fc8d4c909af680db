export interface ScreenProtection {
  /** Keeps the app's content out of the system's app switcher from now on. */
  enable: () => Promise<void>;
}
