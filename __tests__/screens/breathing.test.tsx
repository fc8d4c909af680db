import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { impactAsync } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import * as Reanimated from 'react-native-reanimated';

import { buildContact } from '../support/builders';
import {
  act,
  advanceTime,
  getControl,
  leaveAndReturn,
  navigateTo,
  press,
  queryControl,
  renderApp,
  screen,
  setAppState,
} from '../support/renderApp';
import { PREMIUM_SETTINGS } from '../support/testServices';

function openBreathing(settings = {}, url = '/breathing') {
  return renderApp({ data: { contacts: [buildContact()], settings }, url });
}

/** Advances one second at a time, so that every phase renders. */
async function advanceSeconds(secondCount) {
  for (let second = 0; second < secondCount; second += 1) await advanceTime(1000);
}

function getPlayers() {
  return createAudioPlayer.mock.results.map(({ value }) => value);
}

describe('the exercise', () => {
  test('"Reset now" on Home starts it in one tap', async () => {
    await renderApp({ data: { contacts: [buildContact()] } });
    await press('Reset now');
    await advanceTime(8000);
    expect(getControl('Breathe in', 'timer')).toBeOnTheScreen();
  });

  test('a late tick shows the phase of the elapsed time', async () => {
    await openBreathing();
    jest.setSystemTime(Date.now() + 44_000);
    await advanceTime(1000);
    expect(getControl('Breathe out', 'timer')).toHaveTextContent('Breathe out5');
    expect(screen.getByText('Breath 3 of 8')).toBeOnTheScreen();
  });

  test('paused time does not count', async () => {
    await openBreathing();
    await advanceTime(10_000);
    await press('Pause');
    await advanceTime(30_000);
    await press('Resume');
    await advanceTime(1000);
    expect(screen.getByText('1:49 left')).toBeOnTheScreen();
  });

  test('it is paused after a return from the background', async () => {
    await openBreathing();
    await advanceTime(10_000);
    await leaveAndReturn(30_000);
    await advanceTime(5000);
    expect(getControl('Paused', 'timer')).toBeOnTheScreen();
    expect(screen.getByText('1:50 left')).toBeOnTheScreen();
  });

  test('the screen stays awake only while it runs', async () => {
    let isAwake = false;
    useKeepAwake.mockImplementation(function useKeepAwakeFake() {
      useEffect(() => {
        isAwake = true;
        return () => void (isAwake = false);
      }, []);
    });
    await openBreathing();
    expect(isAwake).toBe(true);
    await press('Pause');
    expect(isAwake).toBe(false);
  });

  test('screen readers hear each phase once', async () => {
    await openBreathing();
    await advanceSeconds(22);
    expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual([
      'Settle in',
      'Breathe in',
      'Hold',
      'Breathe out',
      'Breathe in',
    ]);
  });

  test.each([
    [false, 1],
    [true, 0],
  ])('with Reduce Motion %s, an inhale starts %i animations', async (isReduced, expectedCount) => {
    Reanimated.useReducedMotion.mockReturnValue(isReduced);
    const withTiming = jest.spyOn(jest.requireMock('react-native-reanimated'), 'withTiming');
    await openBreathing();
    await advanceTime(8000);
    const inhaleCalls = withTiming.mock.calls.filter(([, timing]) => timing?.duration === 4000);
    expect(inhaleCalls).toHaveLength(expectedCount);
  });
});

describe('haptics and tones', () => {
  test('both are off by default', async () => {
    await openBreathing();
    await advanceSeconds(12);
    expect(impactAsync).not.toHaveBeenCalled();
    expect(createAudioPlayer).not.toHaveBeenCalled();
  });

  test('a switch keeps its value after a restart', async () => {
    const app = await openBreathing();
    await press('Tones', 'switch');
    await app.restart({ url: '/breathing' });
    expect(getControl('Tones', 'switch')).toBeChecked();
  });

  test('each phase gives one pulse', async () => {
    await openBreathing({ breathingHapticsEnabled: true });
    await advanceSeconds(16);
    expect(impactAsync).toHaveBeenCalledTimes(4);
  });

  test('each phase plays one tone', async () => {
    await openBreathing({ breathingTonesEnabled: true });
    await advanceSeconds(16);
    expect(getPlayers().map((player) => player.play.mock.calls.length)).toEqual([1, 1, 1, 1]);
  });

  test('tones respect silent mode and mix with other audio', async () => {
    await openBreathing({ breathingTonesEnabled: true });
    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: false,
      interruptionMode: 'mixWithOthers',
    });
  });

  test.each([
    ['the background', () => setAppState('background')],
    ['a quick exit', ({ stores }) => act(() => stores.lock.startQuickExit())],
    ['another screen', () => navigateTo('/safety')],
    ['closing', () => press('Close')],
  ])('%s silences both', async (_name, hideExercise) => {
    const app = await openBreathing({ breathingHapticsEnabled: true, breathingTonesEnabled: true });
    await hideExercise(app);
    await advanceSeconds(12);
    expect(getPlayers().map((player) => player.pause.mock.calls.length)).toEqual([1]);
    expect(impactAsync).toHaveBeenCalledTimes(1);
  });
});

describe('the ending', () => {
  test('Again starts from two minutes', async () => {
    await openBreathing();
    await advanceTime(120_000);
    await press('Again');
    await advanceTime(1000);
    expect(screen.getByText('1:59 left')).toBeOnTheScreen();
  });

  test('Log urge opens the form in place of the exercise', async () => {
    const { getPathname } = await openBreathing();
    await advanceTime(120_000);
    await press('Log urge');
    expect(getPathname()).toBe('/urges/new');
    await press('Close');
    expect(getPathname()).toBe('/');
  });

  test('Log urge returns to the urge form that started the exercise', async () => {
    await openBreathing({}, '/urges/new');
    await press('Loneliness', 'radio');
    await navigateTo('/breathing?from=urge');
    await advanceTime(120_000);
    await press('Log urge');
    expect(getControl('Loneliness', 'radio')).toBeChecked();
  });

  test('Done returns to the previous screen', async () => {
    const { getPathname } = await openBreathing();
    await advanceTime(120_000);
    await press('Done');
    expect(getPathname()).toBe('/');
  });
});

describe('patterns', () => {
  test('Premium opens box breathing from the Toolkit', async () => {
    await openBreathing(PREMIUM_SETTINGS, '/toolkit');
    await press('Box breathing');
    await advanceTime(20_000);
    expect(getControl('Rest', 'timer')).toBeOnTheScreen();
  });

  test('a free user who requests a premium pattern gets the reset and no upsell', async () => {
    await openBreathing({}, '/breathing?pattern=box');
    expect(getControl('Breathing reset', 'heading')).toBeOnTheScreen();
    expect(queryControl(/Premium/)).toBeNull();
  });
});
