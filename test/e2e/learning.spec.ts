import { expect } from '@playwright/test';

import { createScore } from '../../src/core/engraving/score';
import { buildExercise } from '../builders';
import { test } from './support/fixtures';

test.beforeEach(({ app }) => app.launchApp());

test('a new student goes from a guide through an exercise to Fux and the next exercise', async ({
  app,
  page,
}) => {
  await app.tapButtons('Read the first species guide', 'Start a first species exercise');
  const staff = await app.getStaff(createScore(buildExercise({ species: 1, line: '' })));
  await staff.writeLine('D5 | C5 | G4 | A4 | B4 | A4 | C5 | E5 | D5 | C#5 | D5');

  await app.tapButtons('Compare with Fux');
  await expect(app.getText('difference between schools')).toBeVisible();
  await app.tapButtons('Next exercise');

  await expect(page.getByRole('heading', { name: 'Dorian, below' })).toBeVisible();
});

test('Listen highlights the sounding bar of a guide’s example', async ({ app, page }) => {
  await app.tapButtons('Read the first species guide', /^Listen: A fifth to open/);

  await expect(page.getByTestId(/^highlight-bar/)).toHaveCount(1);
});

test('a solution of Fux can be copied into the library', async ({ app }) => {
  await app.tapButtons('Guides', /^Fux’s solutions/, /^Phrygian, above/, 'Copy to library');
  await app.waitUntilSaved();

  await app.tapButtons('Back');

  await expect(app.getButton(/^Fux, figure 11/)).toBeVisible();
});

test('the course links the most broken rule to its page', async ({ app, page }) => {
  await app.launchApp('demo=few');

  await app.tapButtons(/^Course/, /^Leap not recovered/);

  await expect(page.getByRole('heading', { name: 'Leap not recovered' })).toBeVisible();
});
