import { buildExercise, getFindingLabels } from '../../../test/builders';
import { listEmptyExercises } from '../../../test/generators';
import { applyEdit } from '../exercise/edits';
import { getFuxSolution } from '../exercise/fuxSolutions';
import { findGaps, getLine } from '../exercise/line';
import { getBarStartTick } from '../music/duration';
import { formatPitch } from '../music/pitch';
import { suggestHint } from './suggestHint';

function followHints(exercise) {
  const hint = suggestHint(exercise);
  return hint
    ? followHints({ ...exercise, notes: applyEdit(getLine(exercise), hint.edit).notes })
    : exercise;
}

describe('suggestHint', () => {
  it.each(listEmptyExercises())(
    'leads to a complete line without faults in species $species, $title',
    (exercise) => {
      const result = followHints(exercise);

      expect({
        gaps: findGaps(getLine(result)),
        faults: getFindingLabels(result, 'fault'),
      }).toEqual({ gaps: [], faults: [] });
    },
  );

  it('offers the leading tone, the one note that can close on the octave', () => {
    const exercise = buildExercise({
      species: 1,
      line: 'A4 | A4 | G4 | A4 | B4 | C5 | C5 | B4 | A4',
    });

    expect(formatPitch(suggestHint(exercise).note)).toBe('C♯5');
  });

  it('leads into a suspension in species 4', () => {
    const exercise = buildExercise({ species: 4, line: 'r:h A4 | ~A4 D5' });

    expect(suggestHint(exercise)).toMatchObject({
      title: 'Hold D5 into bar 3',
      reason: expect.stringContaining('suspension'),
    });
  });

  it('names the value in species 5', () => {
    const hint = suggestHint(buildExercise({ species: 5, line: 'r:h A4' }));

    expect(hint.title).toContain(hint.note.duration);
  });

  it('works after an earlier fault', () => {
    expect(suggestHint(buildExercise({ species: 1, line: 'A4 | C5' })).note.bar).toBe(3);
  });

  it('works before a dead end in a later gap', () => {
    const exercise = buildExercise({ species: 1, position: 'below', firstBar: 10, line: 'G3' });

    expect(suggestHint(exercise).note.bar).toBe(1);
  });

  it('writes at the cursor', () => {
    const exercise = buildExercise({ species: 1, line: '| A4' });

    expect(suggestHint(exercise, { tick: getBarStartTick(3) }).note.bar).toBe(3);
  });

  it('offers another note for the next rank', () => {
    const exercise = buildExercise({ species: 1, line: 'A4' });

    expect(suggestHint(exercise, { rank: 1 }).note.step).not.toBe(suggestHint(exercise).note.step);
  });

  it('offers nothing at a dead end', () => {
    const exercise = buildExercise({ species: 1, position: 'below', firstBar: 10, line: 'G3' });

    expect(suggestHint(exercise, { tick: getBarStartTick(11) })).toBeUndefined();
  });

  it('offers nothing for a complete line', () => {
    expect(suggestHint(getFuxSolution('5'))).toBeUndefined();
  });
});
