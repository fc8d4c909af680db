import { createStores } from '@/store/createStores';
import { deleteAllData } from '@/store/deleteAllData';
import { loadCollections, loadStartupStores } from '@/store/loadStores';

import { buildFocusWindow } from '../support/builders';
import { createTestServices, PREMIUM_SETTINGS } from '../support/testServices';

const MONDAY_WINDOW = buildFocusWindow();
const MONDAY_ID = 'weekly-1-22:00';

/** The fakes resolve in microtasks, so one macrotask outlasts every queued reconciliation. */
function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

async function createWatchedStores(services) {
  const stores = createStores(services);
  await loadStartupStores(stores);
  stores.focusWindows.reminders.watchChanges();
  return stores;
}

async function launchWithWindows(focusWindows = [MONDAY_WINDOW], mode = 'granted') {
  const services = await createTestServices({ settings: PREMIUM_SETTINGS, focusWindows });
  services.reminders.mode = mode;
  const stores = await createWatchedStores(services);
  await loadCollections(stores);
  await flushPromises();
  return { ...stores, stores, fake: services.reminders };
}

function getStoredIds(focusWindows) {
  return focusWindows.getState().records.map(({ notificationIds }) => notificationIds);
}

afterEach(() => jest.restoreAllMocks());

describe('at launch', () => {
  test('a stored window is scheduled and keeps the ids', async () => {
    const { fake, focusWindows } = await launchWithWindows();
    expect(await fake.getScheduledIds()).toEqual([MONDAY_ID]);
    expect(getStoredIds(focusWindows)).toEqual([[MONDAY_ID]]);
  });

  test('permission is not requested', async () => {
    const { fake } = await launchWithWindows([MONDAY_WINDOW], 'denied');
    expect(fake.permissionRequestCount).toBe(0);
  });

  test('nothing is written when the ids are current', async () => {
    const { database } = await launchWithWindows([
      buildFocusWindow({ notificationIds: [MONDAY_ID] }),
    ]);
    expect(database.status.getState().revision).toBe(0);
  });

  test('a reconciliation before the windows have loaded cancels nothing', async () => {
    const { services, fake } = await launchWithWindows();
    const cancel = jest.spyOn(fake, 'cancel');
    await (await createWatchedStores(services)).focusWindows.reminders.reconcile();
    expect(cancel).not.toHaveBeenCalled();
  });

  test('reminders stay scheduled when the windows fail to load', async () => {
    const { services, fake } = await launchWithWindows();
    const stores = await createWatchedStores(services);
    jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(services.storage, 'getAllKeys').mockRejectedValue(new Error('I/O error'));
    await stores.focusWindows.reminders.reconcile();
    expect(await fake.getScheduledIds()).toEqual([MONDAY_ID]);
  });
});

describe('after a change', () => {
  test('a start edited to 21:30 replaces the old reminder', async () => {
    const { fake, focusWindows } = await launchWithWindows();
    await focusWindows.save({ ...MONDAY_WINDOW, start: '21:30' });
    expect([...fake.scheduledReminders.values()]).toEqual([
      { id: 'weekly-1-21:30', weekday: 1, hour: 21, minute: 30 },
    ]);
  });

  test.each([
    [
      'switching off',
      ({ focusWindows }) => focusWindows.save({ ...MONDAY_WINDOW, enabled: false }),
    ],
    [
      'unsetting remind',
      ({ focusWindows }) => focusWindows.save({ ...MONDAY_WINDOW, remind: false }),
    ],
    ['deleting', ({ focusWindows }) => focusWindows.remove(MONDAY_WINDOW)],
    ['a lapse', ({ settings }) => settings.update({ entitlementPremium: false })],
    ['deleting all data', deleteAllData],
  ])('%s leaves nothing scheduled', async (_name, applyChange) => {
    const { fake, stores } = await launchWithWindows();
    await applyChange(stores);
    await flushPromises();
    expect(await fake.getScheduledIds()).toEqual([]);
  });

  test('subscribing again restores the reminders', async () => {
    const { fake, settings } = await launchWithWindows();
    await settings.update({ entitlementPremium: false });
    await flushPromises();
    await settings.update({ entitlementPremium: true });
    await flushPromises();
    expect(await fake.getScheduledIds()).toEqual([MONDAY_ID]);
  });

  test('a restored window is scheduled', async () => {
    const { fake, focusWindows } = await launchWithWindows([]);
    await focusWindows.merge([MONDAY_WINDOW]);
    await flushPromises();
    expect(await fake.getScheduledIds()).toEqual([MONDAY_ID]);
  });

  test('deleting all data while a window is being scheduled leaves no reminder or page', async () => {
    const { fake, focusWindows, services, stores } = await launchWithWindows([]);
    const { schedule } = fake;
    jest.spyOn(fake, 'schedule').mockImplementationOnce(async (focusWindow) => {
      await deleteAllData(stores);
      return schedule(focusWindow);
    });
    await focusWindows.save(MONDAY_WINDOW);
    await flushPromises();
    expect(await fake.getScheduledIds()).toEqual([]);
    expect(await services.storage.getAllKeys()).toEqual(['settings']);
  });

  test.each([
    [{}, 1],
    [{ remind: false }, 0],
    [{ enabled: false }, 0],
  ])('saving a window with %j requests permission %i times', async (overrides, expectedCount) => {
    const { fake, focusWindows } = await launchWithWindows([]);
    await focusWindows.save(buildFocusWindow(overrides));
    expect(fake.permissionRequestCount).toBe(expectedCount);
  });
});

describe('windows that start together', () => {
  test('they share one reminder', async () => {
    const { focusWindows } = await launchWithWindows([MONDAY_WINDOW, buildFocusWindow()]);
    expect(getStoredIds(focusWindows)).toEqual([[MONDAY_ID], [MONDAY_ID]]);
  });

  test('deleting one keeps the reminder of the other', async () => {
    const { fake, focusWindows } = await launchWithWindows([MONDAY_WINDOW, buildFocusWindow()]);
    await focusWindows.remove(MONDAY_WINDOW);
    await flushPromises();
    expect(await fake.getScheduledIds()).toEqual([MONDAY_ID]);
  });
});

describe('problems', () => {
  test.each([
    ['denied', 'denied'],
    ['error', 'failed'],
  ])('mode "%s" saves the window without ids or reminders', async (mode, expectedProblem) => {
    const { fake, focusWindows } = await launchWithWindows([], mode);
    await focusWindows.save(buildFocusWindow({ weekdays: [1, 2] }));
    expect(getStoredIds(focusWindows)).toEqual([[]]);
    expect(await fake.getScheduledIds()).toEqual([]);
    expect(focusWindows.reminders.getState().problem).toBe(expectedProblem);
  });

  test('a window that fails does not cancel the reminders of another', async () => {
    const { fake, focusWindows } = await launchWithWindows();
    const { schedule } = fake;
    jest.spyOn(fake, 'schedule').mockImplementation(async (focusWindow) => {
      if (focusWindow.id !== MONDAY_WINDOW.id) throw new Error('schedule failed');
      return schedule(focusWindow);
    });
    await focusWindows.save(buildFocusWindow({ weekdays: [2] }));
    expect(await fake.getScheduledIds()).toEqual([MONDAY_ID]);
  });

  test('a failed permission request does not fail the save', async () => {
    const { fake, focusWindows } = await launchWithWindows([]);
    jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(fake, 'requestPermission').mockRejectedValue(new Error('no activity'));
    await expect(focusWindows.save(MONDAY_WINDOW)).resolves.toBeUndefined();
  });

  test('a window that would exceed 60 reminders is left out whole', async () => {
    const { focusWindows } = await launchWithWindows(
      Array.from({ length: 9 }, (_, index) =>
        buildFocusWindow({ weekdays: [1, 2, 3, 4, 5, 6, 7], start: `1${index}:00` }),
      ),
    );
    expect(getStoredIds(focusWindows).map((ids) => ids.length)).toEqual([
      7, 7, 7, 7, 7, 7, 7, 7, 0,
    ]);
    expect(focusWindows.reminders.getState().problem).toBe('overLimit');
  });
});
