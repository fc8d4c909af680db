import { buildFullData, damageValue, getRecords } from '../support/backupSupport';
import { buildFocusWindow } from '../support/builders';
import { pressAndFinish } from '../support/pressAndFinish';
import {
  getControl,
  leaveAndReturn,
  press,
  queryControl,
  renderApp,
  screen,
} from '../support/renderApp';

const TITLE = 'Let’s get your record back';

const emptyStorage = (services) => services.storage.values.clear();
const damageSettings = (services) => damageValue(services, 'settings');
const damagePage = (services) => damageValue(services, 'urges:0');

/** Uses the app, leaves it so that it writes a snapshot, causes a fault, and launches it again. */
async function launchAfterFault(causeFault, settings = {}) {
  const app = await renderApp({ data: buildFullData(settings) });
  await leaveAndReturn(1000);
  const expectedRecords = getRecords(app.stores);
  causeFault(app.services);
  return { ...(await app.restart()), expectedRecords };
}

async function restoreSnapshot() {
  await pressAndFinish('Use the recovery copy');
  await pressAndFinish('Restore');
  await press('Done');
}

describe('the recovery screen', () => {
  test('replaces Welcome when storage comes back empty', async () => {
    await launchAfterFault(emptyStorage);
    expect(screen.getByText(TITLE)).toBeVisible();
    expect(queryControl('Start')).toBeNull();
  });

  test.each([
    ['empty storage', emptyStorage],
    ['damaged settings', damageSettings],
    ['a damaged contact', (services) => damageValue(services, 'contact:j')],
  ])('the snapshot brings everything back after %s', async (_name, causeFault) => {
    const app = await launchAfterFault(causeFault);
    await restoreSnapshot();
    expect(screen.getByRole('timer')).toHaveAccessibleName(/^10 days/);

    const { stores } = await app.restart();
    expect(screen.getByRole('timer')).toBeVisible();
    expect(getRecords(stores)).toEqual(app.expectedRecords);
  });

  test('reminders are scheduled for restored focus windows', async () => {
    const app = await renderApp({
      data: { ...buildFullData(), focusWindows: [buildFocusWindow()] },
    });
    await leaveAndReturn(1000);
    emptyStorage(app.services);
    const { stores } = await app.restart();
    await restoreSnapshot();
    expect(getRecords(stores).focusWindows[0].notificationIds).toHaveLength(1);
  });

  test('a read error suggests a relaunch first, and the snapshot still restores', async () => {
    await launchAfterFault(({ storage }) => {
      const { multiGet } = storage;
      storage.multiGet = async (keys) =>
        (await multiGet(keys)).map(([key, value]) => [key, key === 'settings' ? null : value]);
    });
    expect(screen.getByText('Try this first')).toBeVisible();
    await restoreSnapshot();
    expect(screen.getByRole('timer')).toBeVisible();
  });

  test('writes nothing until the user chooses', async () => {
    const { services } = await launchAfterFault(emptyStorage);
    const expectedSnapshot = services.files.snapshot;
    await leaveAndReturn(1000);
    expect(services.storage.values.size).toBe(0);
    expect(services.files.snapshot).toBe(expectedSnapshot);
  });

  test('returns after an interrupted restore', async () => {
    const app = await launchAfterFault(emptyStorage);
    const { setItem } = app.services.storage;
    app.services.storage.setItem = (key, value) =>
      key === 'urges:0' ? Promise.reject(new Error('ENOSPC')) : setItem(key, value);
    await pressAndFinish('Use the recovery copy');
    await pressAndFinish('Restore');
    await app.restart();
    expect(screen.getByText(TITLE)).toBeVisible();
  });

  test('a file can be used instead, with a warning about the snapshot', async () => {
    const { services } = await launchAfterFault(emptyStorage);
    services.files.pickedContent = services.files.snapshot;
    await press('Restore from a file');
    await pressAndFinish('Choose a file');
    expect(screen.getByText(/also has a recovery copy/)).toBeVisible();
    await pressAndFinish('Restore');
    await press('Done');
    expect(screen.getByRole('timer')).toBeVisible();
  });

  test('a confirmed fresh start removes the snapshot and opens Welcome', async () => {
    const { services } = await launchAfterFault(emptyStorage);
    await press('Start fresh');
    await press('Delete and start fresh');
    expect(getControl('Start')).toBeVisible();
    expect(services.files.snapshot).toBeUndefined();
  });

  test('continuing without restoring keeps what is readable, and does not ask again', async () => {
    const app = await launchAfterFault(damageSettings);
    await press('Continue without restoring');
    await press('Continue');
    await app.restart();
    expect(screen.getByRole('timer')).toHaveAccessibleName(/^10 days/);
  });

  test('an unreadable snapshot is reported and not offered', async () => {
    await launchAfterFault((services) => {
      emptyStorage(services);
      services.files.snapshot = '{"format":';
    });
    expect(screen.getByText(/recovery copy couldn’t be opened/)).toBeVisible();
    expect(queryControl('Use the recovery copy')).toBeNull();
  });

  test('Safety is one tap away', async () => {
    await launchAfterFault(emptyStorage);
    await press('Safety');
    expect(getControl('Quick exit')).toBeVisible();
  });
});

describe('the lock during recovery', () => {
  function withCancelledPrompt(causeFault) {
    return (services) => {
      causeFault(services);
      services.authenticator.mode = 'cancelled';
    };
  }

  test.each([
    ['empty storage', emptyStorage],
    ['damaged settings', damageSettings],
    [
      'damaged settings with no snapshot',
      (services) => {
        damageSettings(services);
        services.files.snapshot = undefined;
      },
    ],
  ])('comes first after %s', async (_name, causeFault) => {
    await launchAfterFault(withCancelledPrompt(causeFault), { lockEnabled: true });
    expect(screen.getByText('Leeward is locked')).toBeVisible();
    expect(screen.queryByText(TITLE, { includeHiddenElements: true })).toBeNull();
  });

  test('does not prompt when it was off', async () => {
    const { services } = await launchAfterFault(emptyStorage);
    expect(services.authenticator.promptCount).toBe(0);
  });

  test('is on again afterward, even with the store unreachable', async () => {
    const app = await launchAfterFault(
      (services) => {
        emptyStorage(services);
        services.billing.mode = 'unreachable';
      },
      { lockEnabled: true },
    );
    await restoreSnapshot();
    await leaveAndReturn(1000);
    app.services.authenticator.mode = 'cancelled';
    await app.restart();
    expect(screen.getByText('Leeward is locked')).toBeVisible();
  });
});

describe('Home’s notice for a damaged page', () => {
  test('restores the page from the snapshot, and then goes away', async () => {
    const { stores, expectedRecords } = await launchAfterFault(damagePage);
    await restoreSnapshot();
    expect(getRecords(stores)).toEqual(expectedRecords);
    expect(screen.queryByText('Some saved data couldn’t be opened')).toBeNull();
  });

  test('asks before giving up the snapshot', async () => {
    const { services } = await launchAfterFault(damagePage);
    await press('Dismiss');
    await leaveAndReturn(1000);
    expect(screen.getByText('Continue without restoring?')).toBeVisible();
    expect(JSON.parse(services.files.snapshot).urges).toHaveLength(2);
  });
});
