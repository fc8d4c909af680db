import { router } from 'expo-router';

import { buildContact } from '../support/builders';
import { press, renderApp, screen } from '../support/renderApp';

async function openWeeklyNotes(dayCount) {
  const app = await renderApp({ data: { contacts: [buildContact({ dayCount })] } });
  await press('First 90 days');
  return app;
}

test('only the current week is open and marked', async () => {
  await openWeeklyNotes(23);
  expect(screen.getByText('This week · 4 of 13')).toBeVisible();
  expect(screen.getByText(/^Many people rehearse/)).toBeVisible();
  expect(screen.getAllByRole('button', { expanded: false, name: /Week \d+$/ })).toHaveLength(12);
});

test('another week expands on a press', async () => {
  await openWeeklyNotes(23);
  await press('Anger may show up');
  expect(screen.getByText(/^Things you once explained away/)).toBeVisible();
});

test('from day 90 every note is listed and none is current', async () => {
  await openWeeklyNotes(90);
  expect(screen.getByText('Your first 90 days are behind you')).toBeVisible();
  expect(screen.getAllByRole('button', { name: /Week \d+$/ })).toHaveLength(13);
});

test('a link to a tool opens it', async () => {
  const app = await openWeeklyNotes(30);
  await press('Open Scripts');
  expect(app.getPathname()).toBe('/scripts');
});

test('a link to a tab closes the notes and selects that tab', async () => {
  const app = await openWeeklyNotes(10);
  await press('Open Guides');
  expect(app.getPathname()).toBe('/guides');
  expect(router.canDismiss()).toBe(false);
});
