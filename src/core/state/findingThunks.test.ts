import { buildExercise } from '../../../test/builders';
import { openTestEditor } from '../../../test/openTestEditor';
import { selectExpandedFinding, selectFindings } from './editorSelectors';
import { focusNote, revealFinding } from './findingThunks';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const openLine = (line) => openTestEditor(buildExercise({ species: 1, line }));

describe('validation', () => {
  it.each([
    [140, 0],
    [160, 1],
  ])('%i ms after a faulty edit has %i findings', async (elapsedMs, expectedCount) => {
    const editor = await openLine('A4');

    editor.typeKeys('c');
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(editor.selectState(selectFindings)).toHaveLength(expectedCount);
  });

  it('expands a new fault', async () => {
    const editor = await openLine('A4');

    editor.typeKeys('c');
    await jest.advanceTimersByTimeAsync(200);

    expect(editor.selectState(selectExpandedFinding).title).toBe('Parallel fifths');
  });

  it('neither moves the selection nor scrolls', async () => {
    const editor = await openLine('| C5');
    editor.typeKeys('a');
    const { selectedNoteId, revealRequest } = editor.selectState((state) => state.editor);

    await jest.advanceTimersByTimeAsync(200);

    expect(editor.selectState((state) => state.editor.selectedNoteId)).toBe(selectedNoteId);
    expect(editor.selectState((state) => state.editor.revealRequest)).toBe(revealRequest);
  });

  it('keeps open the finding that the student chose', async () => {
    const editor = await openLine('A4 | C5');
    editor.dispatch(revealFinding(editor.selectState(selectFindings)[0]));

    editor.typeKeys('d');
    await jest.advanceTimersByTimeAsync(200);

    expect(editor.selectState(selectExpandedFinding).title).toBe('Parallel fifths');
  });
});

describe('selecting a note', () => {
  it('opens its finding', async () => {
    const editor = await openLine('D4 | D5 | C5');

    editor.dispatch(focusNote(editor.getNotes()[1]));

    expect(editor.selectState(selectExpandedFinding).ruleId).toBe('octave-leap');
  });

  it('makes Play start from its bar', async () => {
    const editor = await openLine('D4 | D5 | C5');
    editor.dispatch(focusNote(editor.getNotes()[1]));

    editor.audioEngine.togglePlayback();
    await jest.advanceTimersByTimeAsync(300);

    expect(editor.audioEngine.getState().bar).toBe(2);
  });
});
