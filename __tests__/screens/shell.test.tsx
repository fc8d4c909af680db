import * as SplashScreen from 'expo-splash-screen';

import { redirectSystemPath } from '@/app/+native-intent';
import * as quickActions from '@/components/home/QuickActions';

import { buildContact, buildUrge } from '../support/builders';
import { navigateTo, press, renderApp, screen } from '../support/renderApp';
import { createTestServices } from '../support/testServices';

const data = { contacts: [buildContact()], urges: [buildUrge()] };

test('an unknown route offers a way Home', async () => {
  await renderApp({ data, url: '/missing' });
  await press('Go to Home');
  expect(screen.getByRole('timer')).toBeOnTheScreen();
});

test('screens behind onboarding do not open before it', async () => {
  const app = await renderApp();
  await navigateTo('/settings');
  expect(app.getPathname()).toBe('/welcome');
});

test('an incoming link opens the first screen', () => {
  expect(redirectSystemPath({ path: 'leeward://export', initial: true })).toBe('/');
});

test('a crashed screen recovers on retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { QuickActions } = quickActions;
  const renderQuickActions = jest.spyOn(quickActions, 'QuickActions').mockImplementation(() => {
    throw new Error('render failed');
  });
  await renderApp({ data });
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  renderQuickActions.mockImplementation(QuickActions);
  await press('Try again');
  expect(screen.getByRole('timer')).toBeOnTheScreen();
});

describe('when storage cannot be listed at launch', () => {
  async function renderFailedLaunch() {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const services = await createTestServices(data);
    jest
      .spyOn(services.storage, 'getAllKeys')
      .mockRejectedValueOnce(new Error('database is locked'));
    return renderApp({ services });
  }

  test('the splash screen gives way to an error', async () => {
    await renderFailedLaunch();
    expect(SplashScreen.hide).toHaveBeenCalled();
    expect(screen.getByText('Leeward couldn’t open your data')).toBeOnTheScreen();
  });

  test('a retry opens the app', async () => {
    await renderFailedLaunch();
    await press('Try again');
    expect(screen.getByRole('timer')).toBeOnTheScreen();
  });

  test('Safety is still reachable', async () => {
    await renderFailedLaunch();
    await press('Safety');
    expect(screen.getByText('In danger right now?')).toBeOnTheScreen();
  });
});

describe('when one stored value is truncated', () => {
  async function renderDamagedLaunch() {
    const services = await createTestServices(data);
    services.storage.values.set('urges:0', '{"version":1,"da');
    return renderApp({ services });
  }

  test('Home loads with a notice', async () => {
    await renderDamagedLaunch();
    expect(screen.getByRole('timer')).toBeOnTheScreen();
    expect(screen.getByText('Some saved data couldn’t be opened')).toBeOnTheScreen();
  });

  test('a dismissed notice stays dismissed after a restart', async () => {
    const app = await renderDamagedLaunch();
    await press('Dismiss');
    await app.restart();
    expect(screen.queryByText('Some saved data couldn’t be opened')).toBeNull();
  });
});
