import * as LocalAuthentication from 'expo-local-authentication';
import { Platform } from 'react-native';

import type { Authenticator } from '../authenticator';

export const deviceAuthenticator: Authenticator = {
  // hasHardwareAsync and isEnrolledAsync ignore passcodes, so the enrolled level decides.
  isAvailable: async () =>
    (await LocalAuthentication.getEnrolledLevelAsync()) > LocalAuthentication.SecurityLevel.NONE,

  async authenticate(promptMessage) {
    // An Android prompt can hang, and then cancels every later one.
    if (Platform.OS === 'android') await LocalAuthentication.cancelAuthenticate();
    // The defaults include the passcode fallback; biometricsSecurityLevel "strong" crashes Android 9 and 10.
    const result = await LocalAuthentication.authenticateAsync({ promptMessage });
    return result.success;
  },
};
