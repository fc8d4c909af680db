import type { Services } from '@/services/services';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { createAuthenticatorFake } from '@/dev/authenticator.fake';
import { createBillingFake } from '@/dev/billing.fake';
import { createRemindersFake } from '@/dev/reminders.fake';

import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserFiles } from './browserFiles';

export function createBrowserServices(): Services {
  return {
    storage: AsyncStorage,
    files: browserFiles,
    billing: createBillingFake(),
    reminders: createRemindersFake(),
    authenticator: createAuthenticatorFake(),
    // A browser has no app switcher to protect.
    screenProtection: { enable: () => Promise.resolve() },
    DateTimePicker: BrowserDateTimePicker,
  };
}
