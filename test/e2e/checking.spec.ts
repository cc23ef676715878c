import { expect } from '@playwright/test';

import { LIGHT_COLORS } from '../../src/config/theme';
import { getCantus } from '../../src/core/exercise/cantus';
import { getFuxSolution } from '../../src/core/exercise/fuxSolutions';
import { test } from './support/fixtures';

test.beforeEach(({ app }) => app.launchApp());

const FAULT_PATH = `path[fill="${LIGHT_COLORS.fault}"]`;

test('acceptance check 1: a fresh install shows "No exercises yet"', async ({ app }) => {
  await expect(app.getText('No exercises yet')).toBeVisible();
});

test('acceptance check 2: parallel fifths in bars 3–4 are red and explained', async ({
  app,
  page,
}) => {
  const staff = await app.createExercise(1);

  await staff.writeLine('A4 | A4 | B4 | A4');

  await expect(page.getByTestId('finding-card')).toContainText(
    /Parallel fifths\s*Method.*Try \w\d in bar/,
  );
  await expect(page.getByTestId('bar-3').locator(FAULT_PATH).first()).toBeAttached();
  await expect(page.getByTestId('bar-4').locator(FAULT_PATH).first()).toBeAttached();
  await expect(page.getByTestId('bar-2').locator(FAULT_PATH)).toHaveCount(0);
});

test('acceptance check 3: a hidden octave is a later-practice caution that Settings can hide', async ({
  app,
  page,
}) => {
  const staff = await app.createExercise(1);
  const amberRings = page.getByTestId('bar-2').locator(`circle[stroke="${LIGHT_COLORS.caution}"]`);
  await staff.writeLine('A4 | F5');
  await expect(app.getButton('Caution: Hidden octaves, bar 2, Later practice')).toBeVisible();
  await expect(amberRings).toHaveCount(1);

  await app.tapButtons('Back', 'Settings');
  await page.getByRole('switch', { name: 'Show later-practice cautions' }).tap();
  await app.tapButtons('Back', /^Dorian, above.*0 cautions/);

  await expect(app.getText('No findings so far')).toBeVisible();
  await expect(amberRings).toHaveCount(0);
});

for (const figure of ['5', '39', '55', '73', '87b']) {
  const solution = getFuxSolution(figure);

  test(`Fux’s figure ${figure}, in species ${solution.species}, can be tapped in without a fault`, async ({
    app,
  }) => {
    test.slow();
    const staff = await app.createExercise(
      solution.species,
      getCantus(solution).mode,
      solution.position,
    );

    await staff.writeNotes(solution.notes);

    await expect(app.getButton('Compare with Fux')).toBeVisible();
  });
}

test('tapping a finding selects its note and scrolls to it', async ({ app, page }) => {
  await app.launchApp('demo=few');

  await app.tapButtons(/^For Thursday/, /^Caution: Leap not recovered/);

  await expect(page.getByTestId('selection-bar-1')).toBeInViewport();
});

test('on a small phone the findings line opens a sheet with the explanation', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await app.launchApp('demo=few');

  await app.tapButtons(/^For Thursday/, /^Findings: 1 fault/, 'Use D5');

  await expect(page.getByRole('dialog')).toContainText('No faults');
});
