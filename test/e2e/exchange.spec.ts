import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';

import { readSourceScore } from '../../src/core/formats/import/readSourceScore';
import { createDraftScore } from '../../src/core/input/cantusDraft';
import { buildMusicXml, buildXmlBars, TEST_CANTUS } from '../musicXmlBuilders';
import { test } from './support/fixtures';

test.beforeEach(({ app }) => app.launchApp('demo=few'));

async function exportLesson(app, buttonName) {
  const download = app.page.waitForEvent('download');
  await app.tapButtons(/^For Thursday/, 'Export', buttonName);
  const file = await download;
  return { name: file.suggestedFilename(), bytes: readFileSync(await file.path()) };
}

test('acceptance check 12: Export MusicXML shares a .musicxml file with both parts', async ({
  app,
}) => {
  const { name, bytes } = await exportLesson(app, /^MusicXML/);

  expect(name).toBe('For Thursday’s lesson.musicxml');
  expect(
    readSourceScore(bytes).voices.map(({ partName, notes }) => [partName, notes.length]),
  ).toEqual([
    ['Counterpoint', 18],
    ['Cantus firmus', 11],
  ]);
});

test('Export PDF shares a PDF', async ({ app }) => {
  const { bytes } = await exportLesson(app, /^PDF/);

  expect(bytes.toString('latin1', 0, 5)).toBe('%PDF-');
});

test('a share sheet that throws produces the failure message', async ({ app }) => {
  await app.launchApp('demo=few&fail=export');

  await app.tapButtons(/^For Thursday/, 'Export', /^MuseScore/);

  await expect(app.getText('Export failed; try again')).toBeVisible();
});

test('an imported file is reviewed, corrected and checked', async ({ app, page }) => {
  await app.importFile(
    'homework.xml',
    buildMusicXml([
      { bars: buildXmlBars('A4 | C5 | B4 | C#5 | D5') },
      { bars: buildXmlBars(TEST_CANTUS) },
    ]),
  );

  await app.chooseOption('Aeolian', 'Mode');
  await app.tapButtons('Create exercise');

  await expect(page.getByTestId('finding-card')).toContainText('from E4 to G4');
});

test.describe('an own cantus', () => {
  test.beforeEach(async ({ app }) => {
    await app.tapButtons('New exercise', 'Write your own');
    const staff = await app.getStaff(createDraftScore([], 'treble'));
    await staff.writeLine('G4 | B4 | C5 | B4 | A4 | G4');
  });

  test('can be finished by the solver', async ({ app }) => {
    await app.tapButtons('Use this cantus', 'Create', 'Finish my line');

    await expect(app.getText('6 of 6 bars')).toBeVisible();
  });

  test('is offered again', async ({ app, page }) => {
    await app.tapButtons('Use this cantus', 'Create');
    await app.waitUntilSaved();

    await app.tapButtons('Back', 'New exercise');

    await expect(page.getByRole('radio', { name: 'Mixolydian, G · 6 bars' })).toBeVisible();
  });

  test('is discarded only after a question', async ({ app }) => {
    await app.tapButtons('Back', 'Discard');

    await expect(app.getButton('Write your own')).toBeVisible();
  });
});
