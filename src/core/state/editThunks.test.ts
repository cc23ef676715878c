import fc from 'fast-check';

import { PROPERTY_OPTIONS, setupArbitrary } from '../../../test/arbitraries';
import { buildExercise, formatLine } from '../../../test/builders';
import { openTestEditor } from '../../../test/openTestEditor';
import { createExercise } from '../exercise/exercise';
import { getLine } from '../exercise/line';
import { canTie } from '../exercise/note';
import { findSlot } from '../exercise/slots';
import { SPECIES_DEFINITIONS } from '../exercise/species';
import { createSlotEdit } from '../input/noteInput';
import { DURATIONS, getEndTick, getStartTick, TICKS_PER_BAR } from '../music/duration';
import { selectHistoryTarget, selectOpenExercise } from './editorSelectors';
import { editLine, runNoteCommand, navigateHistory } from './editThunks';
import { settingsActions } from './settingsSlice';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const openLine = (species, line) => openTestEditor(buildExercise({ species, line }));

describe('hardware keys', () => {
  it('write the nearest note of each letter at the cursor', async () => {
    const editor = await openLine(1, '');

    editor.typeKeys('adGa');

    expect(formatLine(editor.getNotes())).toBe('A4:w | D5:w | G5:w | A5:w');
  });

  it('set flat, sharp and natural on the last note', async () => {
    const editor = await openLine(1, '');

    editor.typeKeys('b-c=d=0');

    expect(formatLine(editor.getNotes())).toBe('Bb4:w | C#5:w | D5:w');
  });

  it('choose values in species 5', async () => {
    const editor = await openLine(5, '');

    editor.typeKeys('4d8cb2a1d');

    expect(formatLine(editor.getNotes())).toBe('D5:q C5:e B4:e A4:h | D5:w');
  });

  it('do not choose values in another species', async () => {
    const editor = await openLine(2, '');

    editor.typeKeys('4a');

    expect(formatLine(editor.getNotes())).toBe('A4:h');
  });

  it('start playback with the space bar', async () => {
    const editor = await openLine(1, 'A4');

    editor.typeKeys(' ');

    expect(editor.audioEngine.isRunning).toBe(true);
  });
});

describe('editing', () => {
  it('deletes backwards when Delete is pressed repeatedly', async () => {
    const editor = await openLine(1, 'A4 | D5 | C5');

    editor.dispatch(runNoteCommand('delete'));
    editor.dispatch(runNoteCommand('delete'));

    expect(formatLine(editor.getNotes())).toBe('A4:w');
  });

  it('gives haptic feedback for writing and deleting', async () => {
    const editor = await openLine(1, '');

    editor.typeKeys('a');
    editor.dispatch(runNoteCommand('delete'));

    expect(editor.haptics.events).toEqual(['write', 'delete']);
  });

  it.each([
    [true, 2],
    [false, 0],
  ])('with soundOnWrite %s sounds %i notes', async (soundOnWrite, expectedCount) => {
    const editor = await openLine(1, '');
    editor.dispatch(settingsActions.updateSettings({ soundOnWrite }));

    editor.typeKeys('a');
    await jest.advanceTimersByTimeAsync(1000);

    expect(editor.audioOutput.listNotes()).toHaveLength(expectedCount);
  });

  it('adds no undo step for an edit that changes nothing', async () => {
    const editor = await openLine(1, 'A4');

    editor.dispatch(runNoteCommand('natural'));

    expect(editor.selectState((state) => selectHistoryTarget(state, 'undo'))).toBeUndefined();
  });

  it('drops the redo steps on a new edit', async () => {
    const editor = await openLine(1, '');
    editor.typeKeys('a');
    editor.dispatch(navigateHistory('undo'));

    editor.typeKeys('d');

    expect(editor.selectState((state) => selectHistoryTarget(state, 'redo'))).toBeUndefined();
  });
});

describe('random edit sequences', () => {
  const tapArbitrary = fc.record({
    pointerTick: fc.double({ min: 0, max: 23.9, noNaN: true }),
    step: fc.integer({ min: 4, max: 6 }),
    duration: fc.constantFrom(...DURATIONS),
  });
  const commandArbitrary = fc.constantFrom(
    'flat',
    'sharp',
    'natural',
    'increment',
    'decrement',
    'delete',
    'toggleTie',
  );
  const gestureArbitrary = fc.oneof(
    { arbitrary: tapArbitrary, weight: 12 },
    { arbitrary: fc.record({ command: commandArbitrary }), weight: 6 },
    { arbitrary: fc.record({ fromTick: fc.nat(24) }), weight: 1 },
  );

  function applyGesture(editor, { command, fromTick, pointerTick, step, duration }) {
    const line = getLine(editor.selectState(selectOpenExercise));
    const inputDuration =
      line.species === 5 ? duration : SPECIES_DEFINITIONS[line.species].defaultDuration;
    if (command) editor.dispatch(runNoteCommand(command));
    else if (fromTick !== undefined) editor.dispatch(editLine({ type: 'clear', fromTick }));
    else {
      editor.dispatch(
        editLine(createSlotEdit(findSlot(line, pointerTick, inputDuration), step, inputDuration)),
      );
    }
  }

  function assertAfterGestures(assertEditor) {
    const property = fc.asyncProperty(
      setupArbitrary,
      fc.array(gestureArbitrary, { maxLength: 40, size: 'max' }),
      async (setup, gestures) => {
        const editor = await openTestEditor(createExercise(setup));
        const initialNotes = editor.getNotes();
        gestures.forEach((gesture) => applyGesture(editor, gesture));
        assertEditor(editor, initialNotes, gestures);
      },
    );
    return fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 200 });
  }

  it('never overlap two notes', () =>
    assertAfterGestures(({ getNotes }) => {
      expect(
        getNotes().filter(
          (note, index, notes) => index > 0 && getStartTick(note) < getEndTick(notes[index - 1]),
        ),
      ).toEqual([]);
    }));

  it('never cross a barline', () =>
    assertAfterGestures(({ getNotes }) => {
      expect(getNotes().filter((note) => getEndTick(note) > note.bar * TICKS_PER_BAR)).toEqual([]);
    }));

  it('leave no stale tie', () =>
    assertAfterGestures(({ getNotes }) => {
      expect(
        getNotes().filter(
          (note, index, notes) => note.tiedFromPrevious && !canTie(notes[index - 1], note),
        ),
      ).toEqual([]);
    }));

  it('restore both ends when everything is undone and redone', () =>
    assertAfterGestures(({ getNotes, dispatch }, initialNotes, gestures) => {
      const finalNotes = getNotes();

      gestures.forEach(() => dispatch(navigateHistory('undo')));
      expect(getNotes()).toEqual(initialNotes);

      gestures.forEach(() => dispatch(navigateHistory('redo')));
      expect(getNotes()).toEqual(finalNotes);
    }));
});
