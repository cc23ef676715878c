import { buildExercise, formatLine } from '../../../test/builders';
import { getBarStartTick } from '../music/duration';
import { parsePitch } from '../music/pitch';
import { applyEdit } from './edits';
import { getLine } from './line';
import { parseLine } from './notation';

function write(bar, offset, pitchName, duration) {
  return () => ({
    type: 'write',
    tick: getBarStartTick(bar) + offset,
    step: parsePitch(pitchName).step,
    duration,
  });
}

function editNote(index, fields) {
  return (notes) => ({ noteId: notes[index].id, ...fields });
}

/** Returns the edited line in `parseLine` notation, or the message of a refusal. */
function runEdit(species, text, createEdit) {
  const line = getLine(buildExercise({ species, line: text }));
  const result = applyEdit(line, createEdit(line.notes));
  return result.status === 'applied' ? formatLine(result.notes) : result.message;
}

describe('the opening rest', () => {
  it('appears before a first note on beat 3', () => {
    expect(runEdit(2, '', write(1, 4, 'A4', 'half'))).toBe('r:h A4:h');
  });

  it('is a quarter before a first note on beat 2', () => {
    expect(runEdit(3, '', write(1, 2, 'A4', 'quarter'))).toBe('r:q A4:q');
  });

  it('is replaced by a note written on it', () => {
    expect(runEdit(2, 'r:h A4', write(1, 0, 'D5', 'half'))).toBe('D5:h A4:h');
  });

  it('shrinks when a note is written on its second half', () => {
    expect(runEdit(5, 'r:h A4', write(1, 2, 'D5', 'quarter'))).toBe('r:q D5:q A4:h');
  });

  it('goes with the last note of bar 1', () => {
    expect(runEdit(2, 'r:h A4', editNote(1, { type: 'delete' }))).toBe('');
  });

  it('cannot be written on in species 4', () => {
    expect(runEdit(4, 'r:h', write(1, 0, 'A4', 'half'))).toContain('opens with a half rest');
  });

  it('survives clearing the line in species 4', () => {
    expect(runEdit(4, 'r:h A4 | ~A4', () => ({ type: 'clear', fromTick: 0 }))).toBe('r:h');
  });
});

describe('the last bar', () => {
  it('takes one whole note wherever it is written', () => {
    expect(runEdit(3, '', write(11, 4, 'D5', 'quarter'))).toMatch(/\| D5:w$/);
  });
});

describe('ties in species 4', () => {
  it('form when the downbeat is written second', () => {
    expect(runEdit(4, 'r:h A4', write(2, 0, 'A4', 'half'))).toBe('r:h A4:h | ~A4:h');
  });

  it('form when the downbeat is written first', () => {
    expect(runEdit(4, 'r:h | A4', write(1, 4, 'A4', 'half'))).toBe('r:h A4:h | ~A4:h');
  });

  it('carry the sounding accidental onto the downbeat', () => {
    expect(runEdit(4, 'r:h Bb4', write(2, 0, 'B4', 'half'))).toBe('r:h Bb4:h | ~Bb4:h');
  });

  it.each([1, 2])('go when note %i changes pitch', (index) => {
    expect(
      runEdit(4, 'r:h A4 | ~A4', editNote(index, { type: 'setPitch', step: 8 })),
    ).not.toContain('~');
  });

  it('go when the first note is deleted', () => {
    expect(runEdit(4, 'r:h A4 | ~A4', editNote(1, { type: 'delete' }))).toBe('r:h | A4:h');
  });
});

describe('species 5', () => {
  it('ties a downbeat from a half note', () => {
    expect(runEdit(5, 'r:h A4', write(2, 0, 'A4', 'quarter'))).toBe('r:h A4:h | ~A4:q');
  });

  it('does not tie a downbeat from a quarter', () => {
    expect(runEdit(5, 'r:h D5:q A4', write(2, 0, 'A4', 'quarter'))).toBe('r:h D5:q A4:q | A4:q');
  });

  it('toggles the tie into the selected note', () => {
    expect(runEdit(5, 'r:h A4 | ~A4', editNote(2, { type: 'toggleTie' }))).toBe('r:h A4:h | A4:h');
  });

  it('toggles the tie out of a note that has none into it', () => {
    expect(runEdit(5, 'r:h A4 | A4', editNote(1, { type: 'toggleTie' }))).toBe('r:h A4:h | ~A4:h');
  });

  it('refuses a tie between different pitches', () => {
    expect(runEdit(5, 'r:h A4 | D5', editNote(2, { type: 'toggleTie' }))).toContain('same pitch');
  });

  it('leaves a removed tie removed when another note is written', () => {
    expect(runEdit(5, 'r:h A4 | A4', write(2, 4, 'D5', 'half'))).toBe('r:h A4:h | A4:h D5:h');
  });

  it('refuses a value that would cross the barline', () => {
    expect(runEdit(5, 'A4:h B4:q', write(1, 6, 'A4', 'half'))).toContain('cross the barline');
  });

  it('refuses a value that would overlap another note', () => {
    expect(runEdit(5, '| _:q A4', write(2, 0, 'A4', 'half'))).toContain('run into another note');
  });

  it('changes the pitch of a loaded note across the barline without truncating it', () => {
    expect(runEdit(5, 'r:h A4:w', editNote(1, { type: 'setPitch', step: 8 }))).toBe('r:h D5:w');
  });
});

describe('applyEdit', () => {
  it('does not tie in species 2', () => {
    expect(runEdit(2, 'r:h A4', write(2, 0, 'A4', 'half'))).toBe('r:h A4:h | A4:h');
  });

  it('clears from a tick to the end', () => {
    expect(runEdit(1, 'A4 | A4 | G4', () => ({ type: 'clear', fromTick: 8 }))).toBe('A4:w');
  });

  it('removes the generated flag from an edited note', () => {
    const note = { ...parseLine('A4')[0], isGenerated: true };

    const { editedNote } = applyEdit(
      { species: 1, barCount: 11, notes: [note] },
      { type: 'setPitch', noteId: note.id, step: 8 },
    );

    expect(editedNote).not.toHaveProperty('isGenerated');
  });
});
