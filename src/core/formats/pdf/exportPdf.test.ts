import { PDFDocument, PDFPage } from '@cantoo/pdf-lib';

import { buildExercise } from '../../../../test/builders';
import { loadFontFromDisk } from '../../../../test/fakes/createFakeServices';
import { completeExercise } from '../../../../test/generators';
import { createExercise } from '../../exercise/exercise';
import { getFuxSolution } from '../../exercise/fuxSolutions';
import { checkExercise } from '../../rules/checkExercise';
import { exportPdf } from './exportPdf';

async function listDrawnText(exercise, options) {
  const drawText = jest.spyOn(PDFPage.prototype, 'drawText');
  await exportPdf(exercise, loadFontFromDisk, options);
  const texts = drawText.mock.calls.map(([text]) => text);
  drawText.mockRestore();
  return texts;
}

const loadPages = async (exercise, options) =>
  (await PDFDocument.load(await exportPdf(exercise, loadFontFromDisk, options))).getPages();
const buildTitled = (title) => buildExercise({ species: 1, line: 'A4 | C5', title });

describe('exportPdf', () => {
  it('fits Fux’s longest solution on one page of A4 width and Letter height', async () => {
    const pages = await loadPages(createExercise(getFuxSolution('86a')));

    expect(pages.map((page) => page.getSize())).toEqual([{ width: 595, height: 792 }]);
  });

  it('continues a long list of findings on further pages', async () => {
    const exercise = buildExercise({ species: 3, line: 'G4:q C#5 E4 Bb4 |'.repeat(5) });

    expect(
      (await loadPages(exercise, { findings: checkExercise(exercise) })).length,
    ).toBeGreaterThan(2);
  });

  it('lists a finding with its source tag', async () => {
    const exercise = buildTitled('Fifths');

    expect(await listDrawnText(exercise, { findings: checkExercise(exercise) })).toContain(
      'Fault in bar 2 · Method · pp. 49–50',
    );
  });

  it('identifies generated notes', async () => {
    const exercise = await completeExercise(buildExercise({ species: 1, line: 'A4' }));

    expect((await listDrawnText(exercise)).filter((text) => text === '*')).toHaveLength(10);
  });

  it.each(['Übung <1> & "x" / #2', 'Άσκηση', 'Упражнение'])(
    'prints the title %s',
    async (title) => {
      expect((await listDrawnText(buildTitled(title)))[0]).toBe(title);
    },
  );

  it('draws a flat in a title as an outline between two runs of text', async () => {
    expect((await listDrawnText(buildTitled('In B♭ major'))).slice(0, 2)).toEqual([
      'In B',
      ' major',
    ]);
  });

  it('replaces a title that the font cannot draw with the description', async () => {
    expect((await listDrawnText(buildTitled('対位法')))[0]).toBe('First species, Dorian, above');
  });
});
