import { Platform } from 'react-native';

import { MINUTE_MS } from '@/lib/time';

import { buildContact } from '../support/builders';
import {
  advanceTime,
  fillField,
  fireEvent,
  getControl,
  leaveAndReturn,
  navigateTo,
  press,
  pressHardwareBack,
  queryControl,
  renderApp,
  screen,
  setAppState,
} from '../support/renderApp';
import { createTestServices, PREMIUM_SETTINGS } from '../support/testServices';

const contacts = [buildContact({ nickname: 'Sam', reason: 'Private reason.' })];

const queryLockScreen = () => screen.queryByText('Leeward is locked');
const queryPrivateText = () => screen.queryAllByText(/Sam|Private reason|\d+ hours/);

/** Launches with the lock on. `authMode` answers the prompt at launch. */
async function renderLockedApp(authMode, billing = {}) {
  const services = await createTestServices({
    contacts,
    settings: { ...PREMIUM_SETTINGS, lockEnabled: true },
  });
  services.authenticator.mode = authMode;
  Object.assign(services.billing, billing);
  return renderApp({ services });
}

/** Launches and unlocks. Later prompts are cancelled. */
async function renderUnlockedApp(billing = {}) {
  const app = await renderLockedApp('success', billing);
  app.services.authenticator.mode = 'cancelled';
  return app;
}

async function unlockApp({ services }) {
  services.authenticator.mode = 'success';
  await press('Unlock');
}

describe('at launch', () => {
  test('no data is rendered before the first unlock', async () => {
    await renderLockedApp('cancelled');
    expect(queryLockScreen()).toBeOnTheScreen();
    expect(screen.queryByText(/Sam/, { includeHiddenElements: true })).toBeNull();
  });

  test('a successful prompt opens Home', async () => {
    await renderLockedApp('success');
    expect(screen.getByRole('timer')).toBeOnTheScreen();
  });

  test('a cancelled prompt is not repeated on return', async () => {
    const { services } = await renderLockedApp('cancelled');
    await leaveAndReturn(5000);
    await leaveAndReturn(2 * MINUTE_MS);
    expect(services.authenticator.promptCount).toBe(1);
  });

  test('Safety opens from the Lock Screen and shows nothing personal', async () => {
    await renderLockedApp('cancelled');
    await press('Safety');
    expect(getControl('Call 911')).toBeOnTheScreen();
    expect(queryPrivateText()).toEqual([]);
  });

  test('a removed passcode opens the app with a notice', async () => {
    await renderLockedApp('unavailable');
    expect(screen.getByText(/this phone has no passcode/)).toBeOnTheScreen();
    expect(getControl('No contact with Sam')).toBeOnTheScreen();
  });
});

describe('on return', () => {
  test('acceptance 9: after 2 minutes the Lock Screen shows and no data does', async () => {
    await renderUnlockedApp();
    await leaveAndReturn(2 * MINUTE_MS);
    expect(queryLockScreen()).toBeOnTheScreen();
    expect(queryPrivateText()).toEqual([]);
  });

  test.each([
    [59_000, false],
    [60_000, true],
    [-60_000, true],
  ])('after %i ms away, locked is %s', async (awayMs, expectedIsLocked) => {
    await renderUnlockedApp();
    await leaveAndReturn(awayMs);
    expect(queryLockScreen() !== null).toBe(expectedIsLocked);
  });

  test('time spent inactive under a system prompt does not lock', async () => {
    await renderUnlockedApp();
    await setAppState('inactive');
    await advanceTime(2 * MINUTE_MS);
    await setAppState('active');
    expect(queryLockScreen()).toBeNull();
  });

  test('a slow passcode prompt that backgrounds the app does not lock it again', async () => {
    const app = await renderLockedApp('cancelled');
    let finishPrompt;
    jest
      .spyOn(app.services.authenticator, 'authenticate')
      .mockReturnValue(new Promise((resolve) => (finishPrompt = resolve)));
    await press('Unlock');
    await setAppState('background');
    await advanceTime(2 * MINUTE_MS);
    finishPrompt(true);
    await advanceTime();
    await setAppState('active');
    expect(queryLockScreen()).toBeNull();
  });

  test('Back, a short absence and a link all leave it locked', async () => {
    await renderUnlockedApp();
    await leaveAndReturn(MINUTE_MS);
    if (Platform.OS === 'android') await pressHardwareBack();
    await leaveAndReturn(5000);
    await navigateTo('/contacts/j');
    expect(queryLockScreen()).toBeOnTheScreen();
    expect(queryPrivateText()).toEqual([]);
  });

  test('an open sheet is hidden too', async () => {
    await renderUnlockedApp();
    await press('No contact with Sam');
    await leaveAndReturn(MINUTE_MS);
    expect(queryPrivateText()).toEqual([]);
  });

  test('a draft survives locking', async () => {
    const app = await renderUnlockedApp();
    await press('Broke contact');
    fillField('Note', 'Half a thought');
    await leaveAndReturn(MINUTE_MS);
    await unlockApp(app);
    expect(screen.getByDisplayValue('Half a thought')).toBeOnTheScreen();
  });
});

describe('the toggle', () => {
  async function openSettings(authMode, lockEnabled = false) {
    const app = await renderApp({
      data: { contacts, settings: { ...PREMIUM_SETTINGS, lockEnabled } },
    });
    app.services.authenticator.mode = authMode;
    await press('Settings');
    return app;
  }

  test.each([
    [false, 'success', true],
    [false, 'cancelled', false],
    [true, 'success', false],
    [true, 'cancelled', true],
  ])(
    'from %s with a %s prompt, lockEnabled becomes %s',
    async (lockEnabled, authMode, expectedLockEnabled) => {
      const { stores } = await openSettings(authMode, lockEnabled);
      await press('App lock', 'switch');
      expect(stores.settings.getState().lockEnabled).toBe(expectedLockEnabled);
    },
  );

  test('is disabled with an explanation when the phone has no passcode', async () => {
    await openSettings('unavailable');
    expect(getControl(/App lock, Set a passcode/, 'switch')).toBeDisabled();
  });
});

describe('a lapse', () => {
  test('reported while locked reveals nothing, even after a restart', async () => {
    const app = await renderLockedApp('cancelled', { isPremium: false });
    const { stores } = await app.restart();
    expect(stores.settings.getState().entitlementPremium).toBe(false);
    expect(queryLockScreen()).toBeOnTheScreen();
    expect(queryPrivateText()).toEqual([]);
  });

  test('reported in the background still locks on return', async () => {
    await renderUnlockedApp({ isPremium: false, mode: 'slow' });
    await setAppState('background');
    await advanceTime(2 * MINUTE_MS);
    await setAppState('active');
    expect(queryLockScreen()).toBeOnTheScreen();
  });

  test('switches the lock off after one more unlock, and says so', async () => {
    const app = await renderLockedApp('cancelled', { isPremium: false });
    await unlockApp(app);
    expect(screen.getByText(/The app lock is off/)).toBeOnTheScreen();
    expect(app.stores.settings.getState().lockEnabled).toBe(false);
  });

  test('followed by a new subscription offers the lock again', async () => {
    const app = await renderLockedApp('success', { isPremium: false });
    app.services.billing.isPremium = true;
    const { stores } = await app.restart();
    await press('Turn on the lock');
    expect(stores.settings.getState().lockEnabled).toBe(true);
  });
});

describe('the privacy cover', () => {
  test.each(['inactive', 'background'])(
    'hides all text on the free tier while the app is %s',
    async (status) => {
      await renderApp({ data: { contacts } });
      await setAppState(status);
      expect(screen.queryAllByText(/./)).toEqual([]);
    },
  );

  test('asks the system to protect the app switcher on the free tier', async () => {
    const { services } = await renderApp({ data: { contacts } });
    expect(services.screenProtection.enable).toHaveBeenCalled();
  });
});

describe('quick exit', () => {
  async function pressAndHold(element) {
    fireEvent(element, 'longPress');
    await advanceTime();
  }

  test('the button on Safety leaves no text on screen', async () => {
    await renderApp({ url: '/safety' });
    await press('Quick exit');
    expect(screen.queryAllByText(/./)).toEqual([]);
  });

  test('a long press on a header leaves no text on screen', async () => {
    await renderApp({ data: { contacts } });
    await pressAndHold(screen.getByRole('heading', { name: 'Home' }));
    expect(screen.queryAllByText(/./)).toEqual([]);
  });

  test('a tap on the scene does not end it', async () => {
    await renderApp({ url: '/safety' });
    await press('Quick exit');
    await press('Sunrise over water');
    expect(queryControl('Quick exit')).toBeNull();
  });

  test('a long press on the scene returns to the same screen', async () => {
    await renderApp({ url: '/safety' });
    await press('Quick exit');
    await pressAndHold(getControl('Sunrise over water'));
    expect(getControl('Call 911')).toBeOnTheScreen();
  });

  test('it engages the lock, and prompts only after the scene is left', async () => {
    const { services } = await renderUnlockedApp();
    await pressAndHold(screen.getByRole('heading', { name: 'Home' }));
    expect(services.authenticator.promptCount).toBe(1);
    await pressAndHold(getControl('Sunrise over water'));
    expect(queryLockScreen()).toBeOnTheScreen();
  });
});
