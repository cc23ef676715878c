import { buildExercise } from '../../../test/builders';
import { CLEF_AREA_WIDTH } from '../../config/engraving';
import { getFuxSolution, listFuxSolutions } from '../exercise/fuxSolutions';
import { getSoundingNotes } from '../exercise/note';
import { checkExercise } from '../rules/checkExercise';
import { collectMarks } from '../rules/finding';
import { clampStep, findStaffTarget } from './hitTest';
import { layoutScore } from './layoutScore';
import { createScore } from './score';

const LAYOUTS = [
  ['the editor', { isEditable: true }],
  ['a phone’s reading width', { systemWidth: 40 }],
  ['the page', { systemWidth: 78 }],
];

function listGlyphBoxes(system) {
  return system.bars.flatMap((bar) =>
    bar.shapes
      .filter(({ kind }) => kind === 'glyph')
      .map(({ x, y, glyph }) => ({
        bar: bar.bar,
        left: bar.x + x,
        right: bar.x + x + glyph.width,
        top: y + glyph.top,
        bottom: y + glyph.bottom,
      })),
  );
}

function listCollidingBars({ systems }) {
  const tolerance = 0.01;
  const isOverlap = (first, second) =>
    first.left + tolerance < second.right &&
    second.left + tolerance < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom;
  return systems
    .map(listGlyphBoxes)
    .flatMap((boxes) =>
      boxes
        .filter((box) => boxes.some((other) => other !== box && isOverlap(box, other)))
        .map(({ bar }) => bar),
    );
}

function listClippedBars({ systems, staves }) {
  return systems
    .flatMap(listGlyphBoxes)
    .filter(({ top, bottom }) => top < 0 || bottom > staves.height)
    .map(({ bar }) => bar);
}

describe.each(LAYOUTS)('Fux’s solutions, laid out for %s,', (_, options) => {
  const layouts = listFuxSolutions().map((solution) =>
    layoutScore(createScore(solution), {
      ...options,
      marks: collectMarks(checkExercise(solution)),
    }),
  );

  it('have no colliding glyphs', () => {
    expect(layouts.flatMap(listCollidingBars)).toEqual([]);
  });

  it('have no clipped glyphs', () => {
    expect(layouts.flatMap(listClippedBars)).toEqual([]);
  });
});

describe('layoutScore', () => {
  const layoutEditable = (exercise) => layoutScore(createScore(exercise), { isEditable: true });

  it('offers every note of Fux’s solutions on an empty staff', () => {
    const unreachable = listFuxSolutions().filter((solution) => {
      const { lineRange } = layoutEditable({ ...solution, notes: [] }).staves;
      return getSoundingNotes(solution.notes).some(
        ({ step }) => clampStep(lineRange, step) !== step,
      );
    });

    expect(unreachable).toEqual([]);
  });

  it('keeps the bar widths of an empty line while Fux’s solutions are written', () => {
    const listWidths = (exercise) =>
      layoutEditable(exercise).systems[0].bars.map(({ width }) => width);

    expect(listFuxSolutions().map(listWidths)).toEqual(
      listFuxSolutions().map((solution) => listWidths({ ...solution, notes: [] })),
    );
  });

  it('makes room for a bar of eighths with accidentals', () => {
    const exercise = buildExercise({ species: 5, line: 'A#4:e Bb4 C#5 Db5 A4 B4 C5 D5' });

    expect(listCollidingBars(layoutEditable(exercise))).toEqual([]);
  });

  it('justifies every system to the same width', () => {
    const { systems } = layoutScore(createScore(getFuxSolution('86a')), { systemWidth: 60 });

    expect(new Set(systems.map(({ width }) => (width + CLEF_AREA_WIDTH).toFixed(3)))).toEqual(
      new Set(['60.000']),
    );
  });

  it('draws a fault in a solid ring and a caution in a dashed one', () => {
    const exercise = buildExercise({ species: 1, line: 'A4 | D5' });
    const marks = new Map([
      [exercise.notes[0].id, 'fault'],
      [exercise.notes[1].id, 'caution'],
    ]);

    const rings = layoutScore(createScore(exercise), { marks }).systems[0].bars.flatMap(
      ({ shapes }) => shapes.filter(({ kind }) => kind === 'circle'),
    );

    expect(rings.map(({ color, dash }) => [color, dash !== undefined])).toEqual([
      ['fault', false],
      ['caution', true],
    ]);
  });
});

describe('findStaffTarget', () => {
  const layout = layoutScore(createScore(buildExercise({ species: 2, line: 'A4:h' })), {
    isEditable: true,
  });
  const [system] = layout.systems;
  const { x, y } = system.bars[0].notes[0];

  it('prefers a notehead to the step beside it', () => {
    expect(findStaffTarget(layout, system, { x, y: y - 0.5 }, 'half')).toMatchObject({
      isOnNotehead: true,
      step: 5,
    });
  });

  it('addresses the slot’s note at another pitch', () => {
    expect(findStaffTarget(layout, system, { x, y: y - 1.5 }, 'half')).toMatchObject({
      isOnNotehead: false,
      step: 8,
      slot: { note: { step: 5 } },
    });
  });

  it('addresses the last bar from beyond the final barline', () => {
    expect(findStaffTarget(layout, system, { x: system.width + 5, y }, 'half').slot.tick).toBe(80);
  });
});
