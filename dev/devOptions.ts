import { Platform } from 'react-native';
import * as v from 'valibot';

import { AUTH_MODES } from './authenticator.fake';
import { BILLING_MODES } from './billing.fake';
import { REMINDER_MODES } from './reminders.fake';

/** `device` selects the phone's real implementation, and has no effect in a browser. */
export const DEV_CHOICES = {
  scenario: ['fresh', 'free', 'premium', 'lapsed', 'large'],
  premium: ['1', '0'],
  billing: BILLING_MODES,
  reminders: [...REMINDER_MODES, 'device'],
  auth: [...AUTH_MODES, 'device'],
} as const;

const devOptionsSchema = v.object({
  scenario: v.optional(v.picklist(DEV_CHOICES.scenario)),
  records: v.optional(v.pipe(v.string(), v.digits(), v.transform(Number)), '5000'),
  premium: v.optional(v.picklist(DEV_CHOICES.premium)),
  billing: v.optional(v.picklist(DEV_CHOICES.billing), 'success'),
  reminders: v.optional(v.picklist(DEV_CHOICES.reminders), 'granted'),
  auth: v.optional(v.picklist(DEV_CHOICES.auth), Platform.OS === 'web' ? 'success' : 'device'),
});

export type DevOptions = v.InferOutput<typeof devOptionsSchema>;

/** Reads the options from the URL and removes them from it, so that a reload keeps the data. */
export function consumeDevOptions(): DevOptions {
  if (Platform.OS !== 'web') return v.parse(devOptionsSchema, {});
  const url = new URL(window.location.href);
  const options = v.parse(devOptionsSchema, Object.fromEntries(url.searchParams));
  Object.keys(devOptionsSchema.entries).forEach((name) => url.searchParams.delete(name));
  window.history.replaceState(null, '', url);
  return options;
}
