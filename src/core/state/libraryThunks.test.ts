import { buildExercise, formatLine } from '../../../test/builders';
import { openTestEditor, relaunchStore } from '../../../test/openTestEditor';
import { encodeExerciseFile } from '../storage/exerciseFile';
import { selectHistoryTarget, selectOpenExercise } from './editorSelectors';
import { leaveEditor } from './editThunks';
import { selectExercises, selectSaveStatus } from './librarySelectors';
import { deleteExercise, flushSaves, refreshLibrary } from './libraryThunks';

let editor;

const readStoredLines = async () =>
  (await relaunchStore(editor.fileSystem)).exercises.map(({ notes }) => formatLine(notes));
const getSaveStatus = () =>
  editor.selectState((state) => selectSaveStatus(state, state.editor.exerciseId));

beforeEach(async () => {
  jest.useFakeTimers();
  editor = await openTestEditor(buildExercise({ species: 1, line: 'A4' }));
});

afterEach(() => jest.clearAllTimers());

describe('autosave', () => {
  it('writes within a second of an edit', async () => {
    editor.typeKeys('d');
    await jest.advanceTimersByTimeAsync(1000);

    expect(await readStoredLines()).toEqual(['A4:w | D5:w']);
  });

  it('writes within a second while edits keep coming', async () => {
    for (const key of 'dcbabcdedc') {
      editor.typeKeys(key);
      await jest.advanceTimersByTimeAsync(100);
    }

    expect((await readStoredLines())[0]).toContain('A4:w | D5:w');
  });

  it('writes at once on leaving the editor', async () => {
    editor.typeKeys('d');

    editor.dispatch(leaveEditor());
    await jest.advanceTimersByTimeAsync(0);

    expect(await readStoredLines()).toEqual(['A4:w | D5:w']);
  });

  it('does not report an edit made during a write as saved', async () => {
    editor.typeKeys('d');

    const save = editor.dispatch(flushSaves());
    editor.typeKeys('c');
    await save;

    expect(getSaveStatus()).toBe('saving');
  });

  it('does not bring back a deleted exercise', async () => {
    editor.typeKeys('d');

    await editor.dispatch(deleteExercise(editor.selectState(selectOpenExercise).id));
    await jest.advanceTimersByTimeAsync(2000);

    expect(await readStoredLines()).toEqual([]);
  });
});

describe('a failed write', () => {
  beforeEach(async () => {
    editor.fileSystem.injectFailure('fullDisk');
    editor.typeKeys('d');
    await jest.advanceTimersByTimeAsync(1000);
  });

  it('is reported', () => {
    expect(getSaveStatus()).toBe('failed');
  });

  it('keeps the work through leaving the editor and a refresh', async () => {
    editor.dispatch(leaveEditor());
    await editor.dispatch(refreshLibrary());

    expect(formatLine(editor.selectState(selectExercises)[0].notes)).toBe('A4:w | D5:w');
  });

  it('is retried on the next edit', async () => {
    editor.fileSystem.clearFailure();

    editor.typeKeys('c');
    await jest.advanceTimersByTimeAsync(1000);

    expect(await readStoredLines()).toEqual(['A4:w | D5:w | C5:w']);
  });
});

describe('a refresh', () => {
  const canUndo = () =>
    editor.selectState((state) => selectHistoryTarget(state, 'undo')) !== undefined;

  beforeEach(async () => {
    editor.typeKeys('d');
    await editor.dispatch(flushSaves());
  });

  it('keeps the undo history of an unchanged file', async () => {
    await editor.dispatch(refreshLibrary());

    expect(canUndo()).toBe(true);
  });

  it('ends the undo history of a file that another program changed', async () => {
    editor.fileSystem.putFile(
      'Dorian, above.json',
      encodeExerciseFile({ ...editor.selectState(selectOpenExercise), notes: [] }),
    );

    await editor.dispatch(refreshLibrary());

    expect(canUndo()).toBe(false);
  });
});
