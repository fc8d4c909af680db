import type { ComponentType } from 'react';

import type { Authenticator } from './authenticator';
import type { Billing } from './billing';
import type { DateTimePickerProps } from './dateTimePicker';
import type { Files } from './files';
import type { KeyValueStorage } from './keyValueStorage';
import type { Reminders } from './reminders';
import type { ScreenProtection } from './screenProtection';

/** Every capability that needs a phone or a store. The entry point chooses the implementations. */
export interface Services {
  storage: KeyValueStorage;
  files: Files;
  billing: Billing;
  reminders: Reminders;
  authenticator: Authenticator;
  screenProtection: ScreenProtection;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
