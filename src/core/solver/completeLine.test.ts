import { buildExercise, formatLine, getFindingLabels } from '../../../test/builders';
import { completeExercise, generateCantus, listEmptyExercises } from '../../../test/generators';
import { createRange } from '../collections';
import { listFuxSolutions } from '../exercise/fuxSolutions';
import { getLine, isLineComplete } from '../exercise/line';
import { completeLine } from './completeLine';
import { findDeadEnd } from './deadEnd';
import { createSearch } from './searchNode';
import { createSearchSpace } from './searchSpace';

function isSolved(exercise) {
  return isLineComplete(getLine(exercise)) && getFindingLabels(exercise, 'fault').length === 0;
}

async function listUnsolvedLines(exercises) {
  const completions = [];
  for (const exercise of exercises) completions.push(await completeExercise(exercise));
  return completions
    .filter((completion) => !isSolved(completion))
    .map(({ notes }) => formatLine(notes));
}

describe('completeLine', () => {
  it.each(listFuxSolutions())('completes every prefix of figure $figure', async (solution) => {
    const prefixes = solution.notes.map((_, index) => ({
      ...solution,
      notes: solution.notes.slice(0, index),
    }));

    expect(await listUnsolvedLines(prefixes)).toEqual([]);
  });

  it.each(listFuxSolutions())(
    'completes figure $figure with a run of inner bars removed',
    async (solution) => {
      const { barCount } = getLine(solution);
      const exercises = [1, 2, 4].flatMap((runLength) =>
        createRange(2, barCount - runLength).map((firstBar) => ({
          ...solution,
          notes: solution.notes.filter(({ bar }) => bar < firstBar || bar >= firstBar + runLength),
        })),
      );

      expect(await listUnsolvedLines(exercises)).toEqual([]);
    },
  );

  it.each([5, 9, 20, 32])(
    'completes generated cantus firmi of %i bars in every mode',
    async (barCount) => {
      const exercises = listEmptyExercises(
        createRange(0, 5).map((seed) => generateCantus(barCount, seed)),
      );

      expect(await listUnsolvedLines(exercises)).toEqual([]);
    },
  );

  it('keeps the written notes and marks only its own as generated', async () => {
    const exercise = buildExercise({ species: 2, line: 'A4:h D5 | | C5 G4' });

    const { notes } = await completeLine(exercise);

    expect(notes.filter((note) => !note.isGenerated)).toEqual(exercise.notes);
  });

  it('prepares and ties a written dissonant downbeat', async () => {
    const exercise = buildExercise({ species: 4, line: 'r:h | | D5 C5' });

    const { notes } = await completeLine(exercise);

    expect(formatLine(notes)).toContain('D5:h | ~D5:h C5:h');
  });

  it('gives the same line for the same seed', async () => {
    const exercise = buildExercise({ species: 3, line: '' });

    const [first, second] = await Promise.all([
      completeExercise(exercise, 7),
      completeExercise(exercise, 7),
    ]);

    expect(formatLine(first.notes)).toBe(formatLine(second.notes));
  });

  it('gives another line for the next seed', async () => {
    const exercise = buildExercise({ species: 3, line: '' });

    const [first, second] = await Promise.all([
      completeExercise(exercise, 7),
      completeExercise(exercise, 8),
    ]);

    expect(formatLine(first.notes)).not.toBe(formatLine(second.notes));
  });

  it('points to the note of a written fault', async () => {
    const exercise = buildExercise({ species: 1, line: 'A4 | C5 | C5' });

    expect(await completeLine(exercise)).toEqual({
      status: 'blocked',
      noteId: exercise.notes[1].id,
    });
  });

  it('points to a last bar but one that cannot close', async () => {
    const exercise = buildExercise({
      species: 3,
      position: 'below',
      firstBar: 10,
      line: 'C4:q B3 A3 G3',
    });

    expect(await completeLine(exercise)).toEqual({
      status: 'blocked',
      noteId: exercise.notes[3].id,
    });
  });

  it('points to a suspension that no consonance can prepare', async () => {
    const exercise = buildExercise({ species: 4, firstBar: 9, line: 'F#4:h' });

    expect(await completeLine(exercise)).toEqual({
      status: 'blocked',
      noteId: exercise.notes[0].id,
    });
  });

  it('stops when its signal is aborted', async () => {
    const result = await completeLine(buildExercise({ species: 5, line: '' }), {
      signal: AbortSignal.abort(),
    });

    expect(result).toEqual({ status: 'cancelled' });
  });

  it('stops at its timeout', async () => {
    const result = await completeLine(buildExercise({ species: 5, line: '' }), { timeoutMs: 0 });

    expect(result).toEqual({ status: 'timedOut' });
  });
});

describe('findDeadEnd', () => {
  it('refutes a dead end in the last bars without searching the bars before it', () => {
    const exercise = buildExercise({
      species: 5,
      position: 'below',
      firstBar: 10,
      line: 'C4:h G3',
    });

    const steps = [...findDeadEnd(createSearch(createSearchSpace(exercise), 0))];

    expect(steps.length).toBeLessThan(10);
  });
});
