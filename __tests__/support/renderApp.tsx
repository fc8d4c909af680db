import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, BackHandler } from 'react-native';

import { AppProviders } from '@/components/shell/AppProviders';
import { createStores } from '@/store/createStores';

import { NOW } from './builders';
import { createTestServices } from './testServices';

export { act, fireEvent, screen } from 'expo-router/testing-library';

const appStateListeners = new Set();
const backListeners = new Set();

function captureListeners(emitter, listeners) {
  jest.spyOn(emitter, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

/** Advances the fake clock, and lets the promises and renders that follow settle. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

export async function navigateTo(url) {
  act(() => router.navigate(url));
  await advanceTime();
}

/**
 * Launches the whole app through the real router and stores. Pass `data` to seed new fakes, or
 * `services` to supply your own. `restart` launches it again over the same services.
 */
export async function renderApp({
  data = {},
  services = undefined,
  url = undefined,
  now = NOW,
} = {}) {
  jest.useFakeTimers({ now });
  captureListeners(AppState, appStateListeners);
  captureListeners(BackHandler, backListeners);
  const appServices = services ?? (await createTestServices(data));
  const stores = createStores(appServices);
  const view = renderRouter('./app', {
    wrapper: ({ children }) => <AppProviders stores={stores}>{children}</AppProviders>,
  });
  await advanceTime();
  // An initial URL would be redirected to Home like any incoming link.
  if (url) await navigateTo(url);
  return {
    services: appServices,
    stores,
    getPathname: view.getPathname,
    restart(options = {}) {
      view.unmount();
      return renderApp({ services: appServices, now: Date.now(), ...options });
    },
  };
}

/** Matches an accessible name exactly, or up to the comma that precedes a row's subtitle. */
function toNamePattern(name) {
  return typeof name === 'string'
    ? new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(,|$)`)
    : name;
}

export function getControl(name, role = 'button') {
  return screen.getByRole(role, { name: toNamePattern(name) });
}

export function queryControl(name, role = 'button') {
  return screen.queryByRole(role, { name: toNamePattern(name) });
}

export async function press(name, role = 'button') {
  fireEvent.press(getControl(name, role));
  await advanceTime();
}

export function fillField(label, text) {
  const input = screen.getAllByLabelText(label).find((element) => element.type === 'TextInput');
  fireEvent.changeText(input, text);
}

/** Chooses `date` in the open system picker, which then closes. */
export async function pickDateTime(services, date) {
  const [{ onChange, onClose }] = services.DateTimePicker.mock.lastCall;
  act(() => {
    onChange(new Date(date));
    onClose();
  });
  await advanceTime();
}

export async function setAppState(status) {
  act(() => [...appStateListeners].forEach((listener) => listener(status)));
  await advanceTime();
}

/** Backgrounds the app and returns after `durationMs`, during which no timer runs. */
export async function leaveAndReturn(durationMs) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await setAppState('active');
}

/** Presses Android's Back button. The listener that was added last is asked first. */
export async function pressHardwareBack() {
  act(() => void [...backListeners].reverse().some((listener) => listener()));
  await advanceTime();
}
