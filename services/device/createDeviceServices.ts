import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { Services } from '../services';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { deviceAuthenticator } from './deviceAuthenticator';
import { deviceFiles } from './deviceFiles';
import { createDeviceReminders } from './deviceReminders';
import { deviceScreenProtection } from './deviceScreenProtection';
import { IosDateTimePicker } from './IosDateTimePicker';
import { unreachableBilling } from './unreachableBilling';

export function createDeviceServices(): Services {
  return {
    storage: AsyncStorage,
    files: deviceFiles,
    billing: unreachableBilling,
    reminders: createDeviceReminders(),
    authenticator: deviceAuthenticator,
    screenProtection: deviceScreenProtection,
    DateTimePicker: Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker,
  };
}
