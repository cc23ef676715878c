import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test.beforeEach(({ app }) => app.launchApp());

test('acceptance check 10: Finish my line completes a partial line without a fault', async ({
  app,
}) => {
  const staff = await app.createExercise(2);
  await staff.writeLine('A4:h D5 | C5');

  await app.tapButtons('Finish my line');

  await expect(app.getText('11 of 11 bars')).toBeVisible();
  await expect(app.getText('No faults')).toBeVisible();
});

test('acceptance check 10: Finish my line shows the failure message after a fault', async ({
  app,
}) => {
  const staff = await app.createExercise(2);
  await staff.writeLine('D5:h A4 | C5');

  await app.tapButtons('Finish my line');

  await expect(
    app.getText('No valid completion from here; try changing the last note'),
  ).toBeVisible();
});

test('"Write it" writes the hinted suspension', async ({ app }) => {
  const staff = await app.createExercise(4);
  await staff.writeLine('r:h A4 | A4 D5');

  await app.tapButtons('Hint', 'Write it');

  await expect(staff.getSlot(3)).toHaveAccessibleName(/D5, tied, a seventh/);
});

test('one tap applies the previewed fix', async ({ app, page }) => {
  const staff = await app.createExercise(1);
  await staff.writeLine('D5 | C5 | B4');
  await expect(page.getByTestId('suggested-note')).toBeVisible();

  await app.tapButtons('Use C5');

  await expect(app.getText('No findings so far')).toBeVisible();
});
