import type { Authenticator } from '@/services/authenticator';

export const AUTH_MODES = ['success', 'cancelled', 'unavailable'] as const;

export interface AuthenticatorFake extends Authenticator {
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
      return fake.mode === 'success';
    },
  };
  return fake;
}
