import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { deviceScreenProtection } from '@/services/device/deviceScreenProtection';

jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
}));

test('Android sets the secure flag, and iOS the full-strength blur', async () => {
  await deviceScreenProtection.enable();
  expect({
    secureFlagCalls: ScreenCapture.preventScreenCaptureAsync.mock.calls,
    blurCalls: ScreenCapture.enableAppSwitcherProtectionAsync.mock.calls,
  }).toEqual(
    Platform.OS === 'android'
      ? { secureFlagCalls: [[]], blurCalls: [] }
      : { secureFlagCalls: [], blurCalls: [[1]] },
  );
});
