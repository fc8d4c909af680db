import * as LocalAuthentication from 'expo-local-authentication';
import { Platform } from 'react-native';

import { deviceAuthenticator } from '@/services/device/deviceAuthenticator';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2 },
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(async () => ({ success: true })),
  cancelAuthenticate: jest.fn(),
}));

test.each([
  ['NONE', false],
  ['SECRET', true],
  ['BIOMETRIC_WEAK', true],
])('at security level %s, isAvailable is %s', async (levelName, expectedIsAvailable) => {
  LocalAuthentication.getEnrolledLevelAsync.mockResolvedValue(
    LocalAuthentication.SecurityLevel[levelName],
  );
  expect(await deviceAuthenticator.isAvailable()).toBe(expectedIsAvailable);
});

test('the prompt keeps the default passcode fallback', async () => {
  expect(await deviceAuthenticator.authenticate('Unlock')).toBe(true);
  expect(LocalAuthentication.authenticateAsync).toHaveBeenCalledWith({ promptMessage: 'Unlock' });
});

test.each(['user_cancel', 'lockout', 'unknown: -1000'])(
  'error "%s" does not authenticate',
  async (error) => {
    LocalAuthentication.authenticateAsync.mockResolvedValueOnce({ success: false, error });
    expect(await deviceAuthenticator.authenticate('Unlock')).toBe(false);
  },
);

test('a hung prompt is cancelled first, on Android only', async () => {
  await deviceAuthenticator.authenticate('Unlock');
  expect(LocalAuthentication.cancelAuthenticate).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
});
