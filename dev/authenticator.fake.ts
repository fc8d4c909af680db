import type { Authenticator } from '@/services/authenticator';

/** `successOnce` passes the first prompt and cancels the rest, which shows a later Lock Screen. */
export const AUTH_MODES = ['success', 'successOnce', 'cancelled', 'unavailable'] as const;

interface AuthenticatorFake extends Authenticator {
  mode: (typeof AUTH_MODES)[number];
  promptCount: number;
}

export function createAuthenticatorFake(
  mode: AuthenticatorFake['mode'] = 'success',
): AuthenticatorFake {
  const fake: AuthenticatorFake = {
    mode,
    promptCount: 0,
    isAvailable: async () => fake.mode !== 'unavailable',
    async authenticate() {
      fake.promptCount += 1;
      return fake.mode === 'success' || (fake.mode === 'successOnce' && fake.promptCount === 1);
    },
  };
  return fake;
}
