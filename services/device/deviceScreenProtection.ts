import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenProtection } from '../screenProtection';

const MAX_BLUR_INTENSITY = 1;

export const deviceScreenProtection: ScreenProtection = {
  // Android captures Recents before JavaScript can draw a cover. Only FLAG_SECURE blanks it, and
  // that flag also blocks screenshots.
  enable: () =>
    Platform.OS === 'android'
      ? ScreenCapture.preventScreenCaptureAsync()
      : ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
};
