import { expect } from '@playwright/test';

import { getVisibleText, openApp, press, test } from './support';
import content from '../assets/content/weeklyNotes.json';
import { weeklyNoteStrings } from '../constants/strings/weeklyNotes';

const EXPECTED_HEADINGS = {
  breathing: 'Breathing reset',
  guides: 'Guides',
  journal: 'New entry',
  milestones: 'Progress',
  redFlag: 'Log red flag',
  scripts: 'Scripts',
  unsentLetter: 'New entry',
  urge: 'Log urge',
  whyILeft: 'Why I left',
};

for (const [tool, expectedHeading] of Object.entries(EXPECTED_HEADINGS)) {
  test(`a weekly note opens ${tool} on the free tier`, async ({ page }) => {
    await openApp(page, '/?scenario=free');
    await press(page, 'First 90 days');
    await getVisibleText(page, content.notes.find((note) => note.tool === tool).title).click();
    await press(page, weeklyNoteStrings.tools[tool]);
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(expectedHeading);
  });
}
