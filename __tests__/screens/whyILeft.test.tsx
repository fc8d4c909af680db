import { buildContact, buildRedFlag, getTimestampDaysAgo } from '../support/builders';
import { fillField, press, queryControl, renderApp, screen } from '../support/renderApp';

const REASON_LABEL = 'Why are you stepping away?';

async function openWhyILeft(data = {}) {
  const app = await renderApp({ data: { contacts: [buildContact()], ...data } });
  await press('Why I left');
  return app;
}

test('one tap from Home shows the reason, then red flags by severity and recency', async () => {
  await openWhyILeft({
    contacts: [buildContact({ reason: 'Text: reason' })],
    redFlags: [
      buildRedFlag({ description: 'Text: older', occurredAt: getTimestampDaysAgo(3) }),
      buildRedFlag({ description: 'Text: newer', occurredAt: getTimestampDaysAgo(2) }),
      buildRedFlag({
        description: 'Text: severe',
        occurredAt: getTimestampDaysAgo(9),
        severity: 5,
      }),
      buildRedFlag({ description: 'Text: other contact', contactId: 'm' }),
    ],
  });
  expect(screen.getAllByText(/^Text:/).map((text) => text.props.children)).toEqual([
    'Text: reason',
    'Text: severe',
    'Text: newer',
    'Text: older',
  ]);
});

describe('without a reason', () => {
  test('one is written in place and stored', async () => {
    const app = await openWhyILeft();
    fillField(REASON_LABEL, ' I want peace. ');
    await press('Save reason');
    expect(screen.getByText('I want peace.')).toBeOnTheScreen();
    const { stores } = await app.restart();
    expect(stores.contacts.getState().contacts).toMatchObject([{ reason: 'I want peace.' }]);
  });

  test('leaving after the save asks nothing', async () => {
    const app = await openWhyILeft();
    fillField(REASON_LABEL, 'I want peace.');
    await press('Save reason');
    await press('Back');
    expect(app.getPathname()).toBe('/');
  });

  test('blank text shows an inline error', async () => {
    await openWhyILeft();
    await press('Save reason');
    expect(screen.getByText('Write a few words first.')).toBeOnTheScreen();
  });

  test('leaving unsaved text asks first', async () => {
    await openWhyILeft();
    fillField(REASON_LABEL, 'I want peace.');
    await press('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a failed write shows an error and keeps the text', async () => {
    const { services } = await openWhyILeft();
    services.storage.shouldFailWrites = true;
    fillField(REASON_LABEL, 'I want peace.');
    await press('Save reason');
    expect(screen.getByText(/^That wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('I want peace.')).toBeOnTheScreen();
  });

  test('a read-only contact is offered no changes', async () => {
    await openWhyILeft({
      settings: { onboarded: true, selectedContactId: 'j' },
      contacts: [buildContact({ archived: true })],
    });
    expect(screen.getByText('No red flags were logged for this contact.')).toBeOnTheScreen();
    expect(queryControl(/^(Save reason|Log red flag)/)).toBeNull();
  });
});
