import { buildExercise, formatLine } from '../../../test/builders';
import { openTestEditor } from '../../../test/openTestEditor';
import { findAnotherEnding, finishLine, showHint } from './assistanceThunks';
import { selectAssistance, selectSelectedNote } from './editorSelectors';
import { applyFix, leaveEditor, navigateHistory } from './editThunks';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const openLine = (notation = { species: 2, line: 'A4:h D5' }) =>
  openTestEditor(buildExercise(notation));
const CLOSING_LINE = {
  species: 1,
  position: 'below',
  line: 'D3 | D3 | A3 | F3 | E3 | D3 | F3 | C4 | D4 | C#4',
};

describe('Finish my line', () => {
  it('is one undo step', async () => {
    const editor = await openLine();
    await editor.dispatch(finishLine());

    editor.dispatch(navigateHistory('undo'));

    expect(formatLine(editor.getNotes())).toBe('A4:h D5:h');
  });

  it('scrolls to its first note', async () => {
    const editor = await openLine();

    await editor.dispatch(finishLine());

    expect(editor.selectState((state) => state.editor.revealRequest)).toEqual({ tick: 8 });
  });

  it('is cancelled by an edit', async () => {
    const editor = await openLine();

    const search = editor.dispatch(finishLine());
    editor.typeKeys('c');
    await search;

    expect(formatLine(editor.getNotes())).toBe('A4:h D5:h | C5:h');
  });

  it('is cancelled by leaving the editor', async () => {
    const editor = await openLine();

    const search = editor.dispatch(finishLine());
    editor.dispatch(leaveEditor());
    await search;

    expect(editor.getNotes()).toHaveLength(2);
  });

  it('selects the note that blocks it', async () => {
    const editor = await openLine({ species: 1, line: 'A4 | C5 | C5' });

    await editor.dispatch(finishLine());

    expect(editor.selectState(selectSelectedNote).bar).toBe(2);
  });
});

describe('Another ending', () => {
  it('replaces the generated notes', async () => {
    const editor = await openLine();
    await editor.dispatch(finishLine());
    const firstEnding = formatLine(editor.getNotes());

    await editor.dispatch(findAnotherEnding());

    expect(formatLine(editor.getNotes())).not.toBe(firstEnding);
  });

  it('says when there is no other', async () => {
    const editor = await openLine(CLOSING_LINE);
    await editor.dispatch(finishLine());

    await editor.dispatch(findAnotherEnding());

    expect(editor.selectState(selectAssistance).isOnlyOption).toBe(true);
  });
});

describe('Hint', () => {
  it('says when no other note works', async () => {
    const editor = await openLine(CLOSING_LINE);

    editor.dispatch(showHint(1));

    expect(editor.selectState(selectAssistance)).toMatchObject({
      hint: { title: 'End on D4' },
      isOnlyOption: true,
    });
  });
});

describe('a fix of two notes', () => {
  it('is one undo step', async () => {
    const editor = await openLine({ species: 1, position: 'below', firstBar: 10, line: 'G3 | F3' });

    editor.dispatch(applyFix());

    expect(editor.selectState((state) => state.editor.past)).toHaveLength(1);
  });
});
