import { buildContact } from '../support/builders';
import { getControl, press, queryControl, renderApp, screen } from '../support/renderApp';
import { PREMIUM_SETTINGS } from '../support/testServices';

function openRoute(url, settings = {}) {
  return renderApp({ data: { contacts: [buildContact()], settings }, url });
}

describe('the Toolkit tab on the free tier', () => {
  test.each([
    ['Begin breathing reset', '/breathing'],
    ['Journal', '/journal'],
    ['Scripts', '/scripts'],
    ['Grounding', '/paywall'],
    ['Micro-reflection', '/paywall'],
    ['Focus windows', '/paywall'],
    ['Box breathing', '/paywall'],
    ['Long exhale', '/paywall'],
  ])('%s opens %s', async (name, expectedPathname) => {
    const { getPathname } = await openRoute('/toolkit');
    await press(name);
    expect(getPathname()).toBe(expectedPathname);
  });

  test.each(['/grounding', '/reflection', '/reflection/answers'])('%s is locked', async (url) => {
    await openRoute(url);
    expect(getControl('See Premium')).toBeOnTheScreen();
  });
});

describe('grounding', () => {
  async function skipSenses(senseCount) {
    for (let index = 0; index < senseCount; index += 1) await press('Skip');
  }

  test('the steps count down from five things to one', async () => {
    await openRoute('/grounding', PREMIUM_SETTINGS);
    for (const expectedCount of [5, 4, 3, 2, 1]) {
      expect(screen.getAllByRole('checkbox')).toHaveLength(expectedCount);
      await press('Skip');
    }
    expect(screen.getByText('You’re here, right now')).toBeOnTheScreen();
  });

  test('checking every item turns Skip into Next', async () => {
    await openRoute('/grounding', PREMIUM_SETTINGS);
    await skipSenses(3);
    await press('The air around you', 'checkbox');
    expect(queryControl('Next')).toBeNull();
    await press('Your sleeve', 'checkbox');
    expect(getControl('Next')).toBeOnTheScreen();
  });

  test('Back returns to the previous sense with its checks', async () => {
    await openRoute('/grounding', PREMIUM_SETTINGS);
    await press('Something far away', 'checkbox');
    await press('Skip');
    await press('Back to the previous sense');
    expect(getControl('Something far away', 'checkbox')).toBeChecked();
  });

  test('Again starts with nothing checked', async () => {
    await openRoute('/grounding', PREMIUM_SETTINGS);
    await press('Something far away', 'checkbox');
    await skipSenses(5);
    await press('Again');
    expect(screen.getByText('0 of 5 noticed')).toBeOnTheScreen();
  });
});
