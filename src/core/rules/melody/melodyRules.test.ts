import { buildExercise, getRuleIds } from '../../../../test/builders';

describe('leap-over-octave', () => {
  it('reports a ninth', () => {
    const exercise = buildExercise({ species: 1, firstBar: 3, line: 'G4 | A5' });

    expect(getRuleIds(exercise)).toContain('leap-over-octave');
  });

  it('does not report an octave', () => {
    const exercise = buildExercise({ species: 1, line: 'D4 | D5' });

    expect(getRuleIds(exercise)).not.toContain('leap-over-octave');
  });

  it('does not report notes on either side of an unwritten bar', () => {
    const exercise = buildExercise({ species: 1, line: 'D4 | | G5' });

    expect(getRuleIds(exercise)).not.toContain('leap-over-octave');
  });
});

describe('augmented-or-diminished', () => {
  it('reports a tritone', () => {
    const exercise = buildExercise({ species: 1, firstBar: 4, line: 'F4 | B4' });

    expect(getRuleIds(exercise)).toContain('augmented-or-diminished');
  });

  it('reports an augmented second', () => {
    const exercise = buildExercise({ species: 1, mode: 'aeolian', firstBar: 10, line: 'F4 | G#4' });

    expect(getRuleIds(exercise)).toContain('augmented-or-diminished');
  });

  it('reports a chromatic semitone', () => {
    const exercise = buildExercise({ species: 1, firstBar: 9, line: 'C5 | C#5' });

    expect(getRuleIds(exercise)).toContain('augmented-or-diminished');
  });

  it('does not report a perfect fourth', () => {
    const exercise = buildExercise({ species: 1, firstBar: 4, line: 'F4 | Bb4' });

    expect(getRuleIds(exercise)).not.toContain('augmented-or-diminished');
  });
});

describe('wide-leap', () => {
  it('reports a major sixth', () => {
    const exercise = buildExercise({ species: 1, firstBar: 4, line: 'F4 | D5' });

    expect(getRuleIds(exercise)).toContain('wide-leap');
  });

  it('reports a seventh', () => {
    const exercise = buildExercise({ species: 1, line: 'D4 | C5' });

    expect(getRuleIds(exercise)).toContain('wide-leap');
  });

  it('does not report a minor sixth', () => {
    const exercise = buildExercise({ species: 1, line: 'A4 | F5' });

    expect(getRuleIds(exercise)).not.toContain('wide-leap');
  });
});

describe('foreign-accidental', () => {
  it('reports a sharp that is not the raised seventh', () => {
    const exercise = buildExercise({ species: 1, firstBar: 4, line: 'F#4' });

    expect(getRuleIds(exercise)).toContain('foreign-accidental');
  });

  it('reports the raised seventh before the last four bars', () => {
    const exercise = buildExercise({ species: 1, firstBar: 7, line: 'C#5' });

    expect(getRuleIds(exercise)).toContain('foreign-accidental');
  });

  it('reports B flat in Ionian', () => {
    const exercise = buildExercise({ species: 1, mode: 'ionian', firstBar: 4, line: 'Bb4' });

    expect(getRuleIds(exercise)).toContain('foreign-accidental');
  });

  it('does not report the raised seventh in the last four bars', () => {
    const exercise = buildExercise({ species: 1, firstBar: 8, line: 'C#5' });

    expect(getRuleIds(exercise)).not.toContain('foreign-accidental');
  });

  it('does not report B flat in Dorian', () => {
    const exercise = buildExercise({ species: 1, firstBar: 5, line: 'Bb4' });

    expect(getRuleIds(exercise)).not.toContain('foreign-accidental');
  });

  it('does not report an explicit natural', () => {
    const exercise = buildExercise({ species: 1, firstBar: 5, line: 'Bn4' });

    expect(getRuleIds(exercise)).not.toContain('foreign-accidental');
  });
});

describe('octave-leap', () => {
  it('reports an octave', () => {
    const exercise = buildExercise({ species: 1, line: 'D4 | D5' });

    expect(getRuleIds(exercise)).toContain('octave-leap');
  });

  it('does not report a sixth', () => {
    const exercise = buildExercise({ species: 1, line: 'A4 | F5' });

    expect(getRuleIds(exercise)).not.toContain('octave-leap');
  });
});

describe('unrecovered-leap', () => {
  it('reports a fourth followed by a step the same way', () => {
    const exercise = buildExercise({ species: 1, line: 'A4 | D5 | E5' });

    expect(getRuleIds(exercise)).toContain('unrecovered-leap');
  });

  it('does not report a fourth followed by a step back', () => {
    const exercise = buildExercise({ species: 1, line: 'A4 | D5 | C5' });

    expect(getRuleIds(exercise)).not.toContain('unrecovered-leap');
  });

  it('does not report a third', () => {
    const exercise = buildExercise({ species: 1, firstBar: 2, line: 'A4 | C5 | D5' });

    expect(getRuleIds(exercise)).not.toContain('unrecovered-leap');
  });

  it('does not report a step back after a tie', () => {
    const exercise = buildExercise({ species: 4, firstBar: 2, line: 'A4:h D5 | ~D5 C5' });

    expect(getRuleIds(exercise)).not.toContain('unrecovered-leap');
  });

  it('does not report the leaps of an ornamented suspension', () => {
    const exercise = buildExercise({
      species: 5,
      firstBar: 2,
      line: '_:h D5 | ~D5:q G4 C5:h | D5',
    });

    expect(getRuleIds(exercise)).not.toContain('unrecovered-leap');
  });
});

describe('tritone-outline', () => {
  it('reports a run from F to B that turns', () => {
    const exercise = buildExercise({ species: 3, firstBar: 2, line: 'F4:q G4 A4 B4 | G4' });

    expect(getRuleIds(exercise)).toContain('tritone-outline');
  });

  it('does not report a run that continues past B', () => {
    const exercise = buildExercise({ species: 3, firstBar: 2, line: 'F4:q G4 A4 B4 | C5 B4' });

    expect(getRuleIds(exercise)).not.toContain('tritone-outline');
  });

  it('does not report a single leap of a tritone', () => {
    const exercise = buildExercise({ species: 1, firstBar: 4, line: 'F4 | B4 | A4' });

    expect(getRuleIds(exercise)).not.toContain('tritone-outline');
  });
});

describe('false-relation', () => {
  it('reports C, D, C sharp', () => {
    const exercise = buildExercise({ species: 1, firstBar: 8, line: 'C5 | D5 | C#5' });

    expect(getRuleIds(exercise)).toContain('false-relation');
  });

  it('does not report C, D, C', () => {
    const exercise = buildExercise({ species: 1, firstBar: 8, line: 'C5 | D5 | C5' });

    expect(getRuleIds(exercise)).not.toContain('false-relation');
  });
});

describe('repeated-note', () => {
  it('reports two equal half notes', () => {
    const exercise = buildExercise({ species: 2, line: 'A4:h A4' });

    expect(getRuleIds(exercise)).toContain('repeated-note');
  });

  it('reports three equal whole notes', () => {
    const exercise = buildExercise({ species: 1, firstBar: 4, line: 'D5 | D5 | D5' });

    expect(getRuleIds(exercise)).toContain('repeated-note');
  });

  it('does not report two equal whole notes', () => {
    const exercise = buildExercise({ species: 1, line: 'A4 | A4' });

    expect(getRuleIds(exercise)).not.toContain('repeated-note');
  });

  it('does not report a tie', () => {
    const exercise = buildExercise({ species: 4, line: 'r:h A4 | ~A4' });

    expect(getRuleIds(exercise)).not.toContain('repeated-note');
  });

  it('does not report an anticipated resolution', () => {
    const exercise = buildExercise({ species: 5, firstBar: 2, line: '_:h D5 | ~D5:q C5 C5:h' });

    expect(getRuleIds(exercise)).not.toContain('repeated-note');
  });
});

describe('oscillation', () => {
  it('reports five alternating notes', () => {
    const exercise = buildExercise({ species: 3, line: 'A4:q B4 A4 B4 | A4' });

    expect(getRuleIds(exercise)).toContain('oscillation');
  });

  it('does not report four alternating notes', () => {
    const exercise = buildExercise({ species: 3, line: 'A4:q B4 A4 B4 | C5' });

    expect(getRuleIds(exercise)).not.toContain('oscillation');
  });
});

describe('wide-range', () => {
  it('reports an eleventh', () => {
    const exercise = buildExercise({ species: 1, line: 'D4 | D5 | G5' });

    expect(getRuleIds(exercise)).toContain('wide-range');
  });

  it('does not report a tenth', () => {
    const exercise = buildExercise({ species: 1, line: 'D4 | D5 | C5 | F5' });

    expect(getRuleIds(exercise)).not.toContain('wide-range');
  });
});

describe('repeated-climax', () => {
  it('reports a complete line with two peaks', () => {
    const exercise = buildExercise({
      species: 1,
      cantus: 'D4 F4 G4 E4 D4',
      line: 'D5 | C5 | B4 | C#5 | D5',
    });

    expect(getRuleIds(exercise)).toContain('repeated-climax');
  });

  it('does not report a complete line with one peak', () => {
    const exercise = buildExercise({
      species: 1,
      cantus: 'D4 F4 G4 E4 D4',
      line: 'A4 | A4 | B4 | C#5 | D5',
    });

    expect(getRuleIds(exercise)).not.toContain('repeated-climax');
  });

  it('does not report a partial line', () => {
    const exercise = buildExercise({ species: 1, line: 'D5 | D5' });

    expect(getRuleIds(exercise)).not.toContain('repeated-climax');
  });
});
