import { createDeviceServices } from '@/services/device/createDeviceServices';
import type { Services } from '@/services/services';
import { createDatabase } from '@/storage/database';
import { createSettingsStore } from '@/store/settingsStore';
import { Platform } from 'react-native';

import { createAuthenticatorFake } from './authenticator.fake';
import { createBillingFake } from './billing.fake';
import { createBrowserServices } from './browser/createBrowserServices';
import type { DevOptions } from './devOptions';
import { createFilesFake } from './files.fake';
import { createRemindersFake } from './reminders.fake';
import { buildScenario } from './scenarios/buildScenario';
import { seedStorage } from './scenarios/seedStorage';
import { createStorageFake } from './storage.fake';

async function getIsPremium(
  services: Services,
  { premium, scenario }: DevOptions,
): Promise<boolean> {
  if (premium) return premium === '1';
  if (scenario === 'lapsed') return false;
  const settings = createSettingsStore(createDatabase(services.storage));
  await settings.load();
  return settings.getState().entitlementPremium;
}

/** Builds the services that `options` describe, and seeds their storage if it names a scenario. */
export async function createDevServices(options: DevOptions): Promise<Services> {
  const services = Platform.OS === 'web' ? createBrowserServices() : createDeviceServices();
  if (options.scenario === 'large') {
    services.storage = createStorageFake();
    // The snapshot stays in memory too, or it would outlive the storage that it copies.
    const { hasSnapshot, readSnapshot, writeSnapshot, removeSnapshot } = createFilesFake();
    services.files = {
      ...services.files,
      hasSnapshot,
      readSnapshot,
      writeSnapshot,
      removeSnapshot,
    };
  }
  if (options.reminders !== 'device') services.reminders = createRemindersFake(options.reminders);
  if (options.auth !== 'device') services.authenticator = createAuthenticatorFake(options.auth);
  if (options.scenario)
    await seedStorage(services, buildScenario(options.scenario, Date.now(), options.records));
  services.billing = createBillingFake({
    mode: options.billing,
    isPremium: await getIsPremium(services, options),
  });
  return services;
}
