import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceReminders } from '@/services/device/deviceReminders';

import { buildContact, buildFocusWindow } from '../support/builders';
import { createTestServices, launchStores, PREMIUM_SETTINGS } from '../support/testServices';

const mockRequests = new Map();

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  scheduleNotificationAsync: jest.fn(async (request) => {
    mockRequests.set(request.identifier, request);
    return request.identifier;
  }),
  cancelScheduledNotificationAsync: jest.fn(async (id) => void mockRequests.delete(id)),
  getAllScheduledNotificationsAsync: async () => [...mockRequests.values()],
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const NOT_REQUESTED = { status: 'denied', granted: false, canAskAgain: true };
const BLOCKED = { status: 'denied', granted: false, canAskAgain: false };

const reminders = createDeviceReminders();

function getTriggers() {
  return [...mockRequests.values()].map(({ trigger }) => trigger);
}

async function launchWithDeviceReminders(data) {
  const services = await createTestServices({ settings: PREMIUM_SETTINGS, ...data });
  const stores = await launchStores({ ...services, reminders });
  await stores.focusWindows.reminders.reconcile();
  return stores;
}

beforeEach(() => {
  mockRequests.clear();
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  Notifications.getNotificationChannelAsync.mockResolvedValue(null);
});

describe('scheduling', () => {
  test('ISO Monday, Saturday and Sunday become Expo weekdays 2, 7 and 1', async () => {
    await reminders.schedule(buildFocusWindow({ weekdays: [1, 6, 7] }));
    expect(getTriggers().map(({ weekday }) => weekday)).toEqual([2, 7, 1]);
  });

  test('a Monday 22:00 window edited to 21:30 has one trigger, and the old id is cancelled', async () => {
    const focusWindow = buildFocusWindow();
    const { focusWindows } = await launchWithDeviceReminders({ focusWindows: [focusWindow] });
    const [oldId] = mockRequests.keys();
    await focusWindows.save({ ...focusWindow, start: '21:30' });
    expect(getTriggers()).toMatchObject([{ weekday: 2, hour: 21, minute: 30 }]);
    expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([[oldId]]);
  });

  test('a later launch sets the one reminder again at 22:00, with no time zone attached', async () => {
    const { services } = await launchWithDeviceReminders({ focusWindows: [buildFocusWindow()] });
    await (await launchStores(services)).focusWindows.reminders.reconcile();
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
    expect(getTriggers()).toEqual([
      { type: 'weekly', channelId: 'reminders', weekday: 2, hour: 22, minute: 0 },
    ]);
  });

  test('nothing given to the system names the contact, the window or the purpose', async () => {
    await launchWithDeviceReminders({
      contacts: [buildContact({ nickname: 'Sam' })],
      focusWindows: [buildFocusWindow({ name: 'Don’t text Sam' })],
    });
    const payload = JSON.stringify([
      Notifications.scheduleNotificationAsync.mock.calls,
      Notifications.setNotificationChannelAsync.mock.calls,
    ]);
    expect(payload).toContain('A quiet moment');
    expect(payload).not.toMatch(/sam|text|contact|urge|block|focus/i);
  });

  test('a reminder is shown while the app is open', async () => {
    await reminders.schedule(buildFocusWindow());
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
    expect(await handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
    });
  });
});

describe('permission', () => {
  test.each([
    [GRANTED, 'granted'],
    [NOT_REQUESTED, 'denied'],
    [{ ...GRANTED, status: 'denied' }, 'denied'],
  ])('response %j reads as "%s" without a prompt', async (response, expectedPermission) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);
    expect(await reminders.permission()).toBe(expectedPermission);
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test.each([
    [NOT_REQUESTED, 1],
    [GRANTED, 0],
    [BLOCKED, 0],
  ])('a request after response %j prompts %i times', async (response, expectedCount) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);
    await reminders.requestPermission();
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('the channel', () => {
  if (Platform.OS === 'ios') {
    test('it is not created on iOS', async () => {
      await reminders.schedule(buildFocusWindow());
      expect(Notifications.setNotificationChannelAsync).not.toHaveBeenCalled();
    });
    return;
  }

  test('it exists before the prompt', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(NOT_REQUESTED);
    await reminders.requestPermission();
    expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
      Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
    );
  });

  test('switching it off reads as denied', async () => {
    Notifications.getNotificationChannelAsync.mockResolvedValue({
      importance: Notifications.AndroidImportance.NONE,
    });
    expect(await reminders.permission()).toBe('denied');
  });
});
