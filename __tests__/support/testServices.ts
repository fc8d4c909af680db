import { createAuthenticatorFake } from '@/dev/authenticator.fake';
import { createBillingFake } from '@/dev/billing.fake';
import { createFilesFake } from '@/dev/files.fake';
import { createRemindersFake } from '@/dev/reminders.fake';
import { seedStorage, type SeedData } from '@/dev/scenarios/seedStorage';
import { createStorageFake } from '@/dev/storage.fake';
import { createStores } from '@/store/createStores';
import { loadCollections, loadStartupStores } from '@/store/loadStores';

export const PREMIUM_SETTINGS = { onboarded: true, entitlementPremium: true };

/** Builds fakes whose storage holds `data`. The billing fake agrees with the stored entitlement. */
export async function createTestServices(data: SeedData = {}) {
  const services = {
    storage: createStorageFake(),
    files: createFilesFake(),
    billing: createBillingFake({ isPremium: data.settings?.entitlementPremium }),
    reminders: createRemindersFake(),
    authenticator: createAuthenticatorFake(),
    screenProtection: { enable: jest.fn(async () => undefined) },
    DateTimePicker: jest.fn(() => null),
  };
  await seedStorage(services, data);
  return services;
}

/** Builds and loads new stores over `services`, as a launch does. */
export async function launchStores(services) {
  const stores = createStores(services);
  await loadStartupStores(stores);
  await loadCollections(stores);
  return stores;
}
