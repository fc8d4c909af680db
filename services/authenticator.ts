/** The phone's biometrics, with its passcode as the fallback. */
export interface Authenticator {
  /** Whether the phone has a passcode or stronger. */
  isAvailable: () => Promise<boolean>;
  /** Shows the system prompt, replacing any prompt still open. Resolves to `true` only on success. */
  authenticate: (promptMessage: string) => Promise<boolean>;
}
