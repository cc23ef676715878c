import { expect } from '@playwright/test';

import { buildExercise } from '../builders';
import { test } from './support/fixtures';
import { readPreviewFile, writePreviewFiles } from './support/previewFiles';

const LESSON_MENU = 'Actions for For Thursday’s lesson';

test.beforeEach(({ app }) => app.launchApp('demo=few'));

test('acceptance check 11: a corrupt file is set aside intact and the others load', async ({
  app,
  page,
}) => {
  const corruptText = (await readPreviewFile(page, 'Florid sketch.json')).slice(0, 300);
  await writePreviewFiles(page, { 'Florid sketch.json': corruptText });

  await app.launchApp();

  await expect(app.getText('1 unreadable file was set aside')).toBeVisible();
  await expect(page.getByTestId('exercise-row')).toHaveCount(4);
  expect(await readPreviewFile(page, 'set-aside/Florid sketch.json')).toBe(corruptText);
});

test('an exercise is autosaved and reopens after a relaunch', async ({ app }) => {
  const staff = await app.createExercise(1, 'ionian');
  await staff.writeLine('G4');
  await expect(staff.getSlot(1)).toHaveAccessibleName(/G4/);
  await app.waitUntilSaved();

  await app.launchApp();
  await app.tapButtons(/^Ionian, above/);

  await expect(staff.getSlot(1)).toHaveAccessibleName(/G4/);
});

test('renaming changes the row', async ({ app, page }) => {
  await app.tapButtons(LESSON_MENU, 'Rename');
  await page.getByRole('textbox', { name: 'Title' }).fill('Übung <1>');

  await app.tapButtons('Save');

  await expect(app.getButton(/^Übung <1>/)).toBeVisible();
});

test('a title past the limit is refused beside the field', async ({ app, page }) => {
  await app.tapButtons(LESSON_MENU, 'Rename');

  await page.getByRole('textbox', { name: 'Title' }).fill('x'.repeat(121));

  await expect(page.getByRole('alert')).toContainText('up to 120 characters');
});

test('typing a new title in the Editor writes no notes', async ({ app, page }) => {
  await app.tapButtons(/^Florid sketch/, 'More actions', 'Rename');
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeFocused();

  await page.keyboard.type('a faded cage\n');

  await expect(page.getByRole('heading', { name: 'a faded cage' }).first()).toBeVisible();
  await expect(app.getButton('Undo')).toBeDisabled();
});

test('duplicating puts a copy at the top', async ({ app, page }) => {
  await app.tapButtons(LESSON_MENU, 'Duplicate');

  await expect(page.getByTestId('exercise-row').first()).toContainText(
    'For Thursday’s lesson (copy)',
  );
});

test('deleting removes the exercise after confirmation', async ({ app, page }) => {
  await app.tapButtons(LESSON_MENU, 'Delete');
  await page
    .getByRole('dialog', { name: 'Delete this exercise?' })
    .getByRole('button', { name: 'Delete' })
    .tap();
  await expect(page.getByTestId('exercise-row')).toHaveCount(4);

  await app.launchApp();

  await expect(page.getByTestId('exercise-row')).toHaveCount(4);
});

test('a sheet closes from its backdrop and opens again', async ({ app, page }) => {
  await app.tapButtons(LESSON_MENU);
  await expect(app.getButton('Duplicate')).toBeInViewport();

  await app.getButton('Dismiss the sheet').tap({ position: { x: 100, y: 100 } });
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await app.tapButtons(LESSON_MENU);

  await expect(app.getButton('Duplicate')).toBeInViewport();
});

test('the library shows an added file on returning to the foreground', async ({ app, page }) => {
  await expect(page.getByTestId('exercise-row')).toHaveCount(5);
  await writePreviewFiles(page, {
    'Added.json': JSON.stringify(buildExercise({ species: 1, line: 'A4', title: 'From a friend' })),
  });

  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  await expect(app.getText('From a friend')).toBeVisible();
});

test('a setting survives a relaunch', async ({ app, page }) => {
  await app.tapButtons('Settings');
  await app.chooseOption('Horn', 'My line');

  await app.launchApp();
  await app.tapButtons('Settings');

  await expect(page.getByRole('radio', { name: 'Horn' }).first()).toBeChecked();
});
