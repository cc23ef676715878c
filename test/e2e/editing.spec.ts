import { expect } from '@playwright/test';

import { LONG_PRESS_DURATION_MS } from '../../src/config/editor';
import { test } from './support/fixtures';

test.beforeEach(({ app }) => app.launchApp());

const listSlotLabels = (page) =>
  page
    .getByTestId('line-staff')
    .getByRole('slider')
    .evaluateAll((slots) => slots.map((slot) => slot.ariaLabel));

test('acceptance check 5: species 4 opens with a rest and takes only the second half of bar 1', async ({
  app,
}) => {
  const staff = await app.createExercise(4);

  await staff.tapPitch(1, 0, 'A4');
  await expect(app.getText('opens with a half rest')).toBeVisible();
  await staff.tapPitch(1, 4, 'A4');

  await expect(staff.getSlot(1, 4)).toHaveAccessibleName(/A4/);
  await expect(staff.getSlot(1, 0)).toHaveAccessibleName(/rest/);
});

test('acceptance check 6: a repeated downbeat ties, and dragging it up removes the tie', async ({
  app,
}) => {
  const staff = await app.createExercise(4);
  await staff.writeLine('r:h A4 | A4');
  await expect(staff.getSlot(2)).toHaveAccessibleName(/A4, tied/);

  await staff.dragTouch(await staff.locatePitch(2, 0, 'A4'), await staff.locatePitch(2, 0, 'B4'));

  await expect(staff.getSlot(2)).toHaveAccessibleName(/^Bar 2, B4, an augmented fourth/);
});

test('acceptance check 7: a tap just before the end of a half note writes on beat 3', async ({
  app,
  page,
}) => {
  const staff = await app.createExercise(5);
  await staff.tapPitch(3, 0, 'G4');
  const { x, y } = await staff.locatePitch(3, 4, 'C5');

  await page.touchscreen.tap(x - 18, y);

  await expect(staff.getSlot(3, 4)).toHaveAccessibleName(/C5, half note/);
  await expect(staff.getSlot(3, 0)).toHaveAccessibleName(/G4, half note/);
});

test('acceptance check 8: five undos and five redos restore the notes', async ({ app, page }) => {
  const staff = await app.createExercise(1);
  await staff.writeLine('A4 | A4 | G4 | A4 | B4');
  await expect(staff.getSlot(5)).toHaveAccessibleName(/B4/);
  const labels = await listSlotLabels(page);

  await app.tapButtons(...Array(5).fill('Undo'));
  await expect(staff.getSlot(1)).toHaveAccessibleName(/empty/);
  await app.tapButtons(...Array(5).fill('Redo'));

  await expect.poll(() => listSlotLabels(page)).toEqual(labels);
});

test('a touch previews the note, and sliding adjusts it before release', async ({ app }) => {
  const staff = await app.createExercise(1);
  const start = await staff.locatePitch(1, 0, 'A4');

  await staff.startTouch(start);
  await expect(app.getText('A4 · fifth')).toBeVisible();
  await staff.moveTouch(start, { x: start.x, y: start.y - 21 });
  await expect(app.getText('D5 · octave')).toBeVisible();
  await staff.endTouch();

  await expect(staff.getSlot(1)).toHaveAccessibleName('Bar 1, D5, an octave above the cantus');
});

test('a long touch on an empty slot still writes', async ({ app, page }) => {
  const staff = await app.createExercise(1);

  await staff.startTouch(await staff.locatePitch(1, 0, 'A4'));
  await page.waitForTimeout(2 * LONG_PRESS_DURATION_MS);
  await staff.endTouch();

  await expect(staff.getSlot(1)).toHaveAccessibleName(/A4/);
});

test('a drag over several steps is one undo step', async ({ app }) => {
  const staff = await app.createExercise(1);
  await staff.writeLine('A4');
  await staff.dragTouch(await staff.locatePitch(1, 0, 'A4'), await staff.locatePitch(1, 0, 'F5'));
  await expect(staff.getSlot(1)).toHaveAccessibleName(/F5/);

  await app.tapButtons('Undo');

  await expect(staff.getSlot(1)).toHaveAccessibleName(/A4/);
});

test('tapping an occupied slot at another pitch moves the note', async ({ app }) => {
  const staff = await app.createExercise(1);
  await staff.writeLine('A4');

  await staff.tapPitch(1, 0, 'D5');

  await expect(staff.getSlot(1)).toHaveAccessibleName(/D5/);
});

test('tapping a notehead selects it for the buttons', async ({ app }) => {
  const staff = await app.createExercise(1);
  await staff.writeLine('A4 | D5');

  await staff.tapPitch(1, 0, 'A4');
  await app.tapButtons('Up a step');

  await expect(staff.getSlot(1)).toHaveAccessibleName(/B4/);
});

test('pressing and holding a note deletes it', async ({ app }) => {
  const staff = await app.createExercise(1);
  await staff.writeLine('A4');

  await staff.startTouch(await staff.locatePitch(1, 0, 'A4'));
  await expect(staff.getSlot(1)).toHaveAccessibleName(/empty/);
  await staff.endTouch();

  await expect(app.getText('Tap the staff to write your first note')).toBeVisible();
});

test('dragging sideways scrolls and writes nothing', async ({ app, page }) => {
  const staff = await app.createExercise(3);
  const start = await staff.locatePitch(1, 4, 'A4');

  await staff.dragTouch(start, { x: start.x - 140, y: start.y + 3 });

  await expect
    .poll(() => page.getByTestId('score-scroller').evaluate((element) => element.scrollLeft))
    .toBeGreaterThan(80);
  await expect(app.getButton('Undo')).toBeDisabled();
});

test('hovering shows the preview note', async ({ app, page }) => {
  const staff = await app.createExercise(1);
  const { x, y } = await staff.locatePitch(2, 0, 'D5');

  await page.mouse.move(x, y, { steps: 3 });

  await expect(app.getText('D5 · sixth')).toBeVisible();
});

test('a touch on the cantus says that it is locked', async ({ app, page }) => {
  const staff = await app.createExercise(1);
  const { x, y } = await staff.locatePitch(1, 0, 'B4');

  await page.touchscreen.tap(x, y + 130);

  await expect(app.getText('The cantus firmus is locked')).toBeVisible();
});

test('a value that does not fit is refused with an explanation', async ({ app }) => {
  const staff = await app.createExercise(5);

  await staff.writeLine('A4:h D5:w');

  await expect(app.getText('A whole note would cross the barline')).toBeVisible();
});

test('the keyboard works after a button and a sheet have been used', async ({ app, page }) => {
  const staff = await app.createExercise(1);
  await page.keyboard.type('a');
  await app.tapButtons('Up a step', 'More actions', 'Close');

  await page.keyboard.type('-');

  await expect(staff.getSlot(1)).toHaveAccessibleName(/B flat 4/);
});

test('the cursor stays in view while the line grows', async ({ app, page }) => {
  await app.createExercise(3);

  await page.keyboard.type('defgabcdedbc');

  await expect(page.getByTestId('cursor')).toBeInViewport({ ratio: 0.9 });
});

test('tapping the overview strip jumps to that part of the score', async ({ app, page }) => {
  await app.createExercise(3);

  await page.getByTestId('overview-strip').tap({ position: { x: 350, y: 20 } });

  await expect(page.getByTestId('bar-11')).toBeInViewport();
});

test('an edit redraws only its own bar', async ({ app, page }) => {
  const staff = await app.createExercise(1);
  await staff.writeLine('A4 | A4');
  const changedBars = await page.evaluateHandle(() => {
    const testIds = new Set();
    for (const bar of document.querySelectorAll('[data-testid^="bar-"]')) {
      new MutationObserver(() => testIds.add(bar.dataset.testid)).observe(bar, {
        subtree: true,
        childList: true,
        attributes: true,
      });
    }
    return testIds;
  });

  await staff.tapPitch(3, 0, 'G4');
  await app.getText('3 of 11 bars').waitFor();

  expect(await changedBars.evaluate((testIds) => [...testIds])).toEqual(['bar-3']);
});

for (const [device, viewport] of Object.entries({
  'a phone in landscape': { width: 844, height: 390 },
  'a tablet': { width: 1180, height: 820 },
})) {
  test(`notes land on the tapped pitch on ${device}`, async ({ app, page }) => {
    await page.setViewportSize(viewport);
    const staff = await app.createExercise(2, 'dorian', 'below');

    await staff.tapPitch(9, 4, 'A3');

    await expect(staff.getSlot(9, 4)).toHaveAccessibleName(/A3/);
  });
}
