import { expect } from '@playwright/test';

import { createScore } from '../../src/core/engraving/score';
import { buildExercise } from '../builders';
import { test } from './support/fixtures';

test.use({ viewport: { width: 1280, height: 900 }, hasTouch: false, isMobile: false });

test.beforeEach(({ app }) => app.launchApp());

test('a desktop browser shows the preview at phone size, centred', async ({ page }) => {
  expect(await page.locator('body').boundingBox()).toEqual({
    x: 445,
    y: 28,
    width: 390,
    height: 844,
  });
});

test('a mouse writes by clicking and changes pitch by dragging', async ({ app, page }) => {
  await app.getButton('New exercise').click();
  await app.getButton('Create').click();
  const staff = await app.getStaff(createScore(buildExercise({ species: 1, line: '' })));
  const { x, y } = await staff.locatePitch(1, 0, 'A4');

  await page.mouse.click(x, y);
  await expect(staff.getSlot(1)).toHaveAccessibleName(/A4/);
  await page.mouse.down();
  await page.mouse.move(x, y - 21, { steps: 4 });
  await page.mouse.up();

  await expect(staff.getSlot(1)).toHaveAccessibleName(/D5/);
});
