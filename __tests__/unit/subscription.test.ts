import { getMonthlyEquivalent } from '@/lib/plans';
import { unreachableBilling } from '@/services/device/unreachableBilling';

import {
  buildContact,
  buildFocusWindow,
  buildJournalEntry,
  buildScript,
  buildUrge,
  getTimestampDaysAgo,
  NOW,
} from '../support/builders';
import { createTestServices, launchStores, PREMIUM_SETTINGS } from '../support/testServices';

beforeEach(() => jest.useFakeTimers({ now: NOW }));

async function launch({ isStoredPremium = false, billing = {}, contacts = [buildContact()] } = {}) {
  const services = await createTestServices({
    contacts,
    settings: isStoredPremium ? PREMIUM_SETTINGS : undefined,
  });
  Object.assign(services.billing, billing);
  return { services, stores: await launchStores(services) };
}

/** Resolves to the settled status of `promise` once the slow billing delay has passed. */
async function settleCall(promise) {
  const settled = Promise.allSettled([promise]);
  await jest.advanceTimersByTimeAsync(3000);
  return (await settled)[0].status;
}

const getIsPremium = (stores) => stores.settings.getState().entitlementPremium;

test.each([
  ['weekly', 2.99, 12.99],
  ['ninetyDay', 14.99, 5.07],
  ['yearly', 39.99, 3.33],
])('the %s plan at %f costs %f a month', (planId, price, expectedMonthlyPrice) => {
  expect(getMonthlyEquivalent(price, planId)).toBeCloseTo(expectedMonthlyPrice, 2);
});

test.each([
  ['success', 'fulfilled', true],
  ['slow', 'fulfilled', true],
  ['cancelled', 'fulfilled', false],
  ['unreachable', 'rejected', false],
])(
  'a purchase in mode %s is %s and leaves premium %s',
  async (mode, expectedStatus, expectedIsPremium) => {
    const { stores } = await launch({ billing: { mode } });
    expect(await settleCall(stores.subscription.purchase('yearly'))).toBe(expectedStatus);
    expect(getIsPremium(stores)).toBe(expectedIsPremium);
  },
);

test.each([
  ['success', 'fulfilled', true],
  ['slow', 'fulfilled', true],
  ['cancelled', 'fulfilled', true],
  ['unreachable', 'rejected', false],
])(
  'a restore in mode %s is %s and leaves premium %s',
  async (mode, expectedStatus, expectedIsPremium) => {
    const { stores } = await launch({ billing: { mode, isPremium: true } });
    expect(await settleCall(stores.subscription.restore())).toBe(expectedStatus);
    expect(getIsPremium(stores)).toBe(expectedIsPremium);
  },
);

test.each([
  ['success', false],
  ['slow', false],
  ['cancelled', false],
  ['unreachable', true],
])(
  'a launch in mode %s after the subscription ended leaves premium %s',
  async (mode, expectedIsPremium) => {
    const { stores } = await launch({ isStoredPremium: true, billing: { mode, isPremium: false } });
    expect(await settleCall(stores.subscription.refreshEntitlement())).toBe('fulfilled');
    expect(getIsPremium(stores)).toBe(expectedIsPremium);
  },
);

test('the entitlement and its check time survive a restart', async () => {
  const { services, stores } = await launch();
  await stores.subscription.purchase('weekly');
  expect((await launchStores(services)).settings.getState()).toMatchObject({
    entitlementPremium: true,
    entitlementCheckedAt: '2027-01-11T12:00:00-05:00',
  });
});

test('a slow reply from before a purchase does not undo it', async () => {
  const { services, stores } = await launch({ billing: { mode: 'slow' } });
  const refresh = stores.subscription.refreshEntitlement();
  services.billing.mode = 'success';
  await stores.subscription.purchase('weekly');
  await settleCall(refresh);
  expect(getIsPremium(stores)).toBe(true);
});

test.each(['getPlans', 'purchase', 'restore', 'getEntitlement'])(
  'the production Billing rejects %s',
  async (methodName) => {
    await expect(unreachableBilling[methodName]('weekly')).rejects.toThrow('no store adapter');
  },
);

test.each([
  [
    'a second contact',
    (stores) =>
      stores.contacts.add('m', {
        nickname: 'M',
        relationship: 'parent',
        startAt: getTimestampDaysAgo(1),
      }),
  ],
  ['a script', (stores) => stores.scripts.save(buildScript())],
  ['a focus window', (stores) => stores.focusWindows.save(buildFocusWindow())],
  ['a reflection', (stores) => stores.journal.save(buildJournalEntry({ kind: 'reflection' }))],
  ['the lock', (stores) => stores.lock.setLockEnabled(true)],
])('the stores refuse %s on the free tier', async (_name, runAction) => {
  const { stores } = await launch();
  await expect(runAction(stores)).rejects.toMatchObject({ code: 'premiumRequired' });
});

test('an archived contact does not count toward the free limit', async () => {
  const { stores } = await launch({ contacts: [buildContact({ archived: true })] });
  await stores.contacts.add('m', {
    nickname: 'M',
    relationship: 'parent',
    startAt: getTimestampDaysAgo(1),
  });
  expect(stores.contacts.getState().contacts).toHaveLength(2);
});

test('after a lapse only the chosen contact accepts changes', async () => {
  const { stores } = await launch({ contacts: [buildContact(), buildContact({ id: 'm' })] });
  await stores.settings.update({ activeContactId: 'm' });
  await stores.urges.save(buildUrge({ contactId: 'm' }));
  await expect(stores.urges.save(buildUrge({ contactId: 'j' }))).rejects.toMatchObject({
    code: 'contactReadOnly',
  });
});
