import { buildExercise, getRuleIds } from '../../../../test/builders';

describe('eighth-placement', () => {
  it('reports an eighth on beat 1', () => {
    const exercise = buildExercise({ species: 5, line: 'A4:e' });

    expect(getRuleIds(exercise)).toContain('eighth-placement');
  });

  it('reports a quarter between beats', () => {
    const exercise = buildExercise({ species: 5, line: 'A4:q B4:e A4:q' });

    expect(getRuleIds(exercise)).toContain('eighth-placement');
  });

  it('does not report eighths on beats 2 and 4', () => {
    const exercise = buildExercise({ species: 5, line: 'A4:q B4:e C5 D5:q C5:e B4' });

    expect(getRuleIds(exercise)).not.toContain('eighth-placement');
  });
});

describe('species-rhythm', () => {
  it('reports a value foreign to the species', () => {
    const exercise = buildExercise({ species: 2, line: 'A4:q' });

    expect(getRuleIds(exercise)).toContain('species-rhythm');
  });

  it('reports a half note in the last bar', () => {
    const exercise = buildExercise({ species: 2, firstBar: 11, line: 'D5:h' });

    expect(getRuleIds(exercise)).toContain('species-rhythm');
  });

  it('reports a tie in species 2', () => {
    const exercise = buildExercise({ species: 2, line: 'r:h A4 | ~A4' });

    expect(getRuleIds(exercise)).toContain('species-rhythm');
  });

  it('reports a first downbeat in species 4', () => {
    const exercise = buildExercise({ species: 4, line: 'A4:h' });

    expect(getRuleIds(exercise)).toContain('species-rhythm');
  });

  it('reports a rest after the opening', () => {
    const exercise = buildExercise({ species: 2, line: 'A4:h r' });

    expect(getRuleIds(exercise)).toContain('species-rhythm');
  });

  it('reports a quarter rest in species 2', () => {
    const exercise = buildExercise({ species: 2, line: 'r:q' });

    expect(getRuleIds(exercise)).toContain('species-rhythm');
  });

  it('does not report an opening quarter rest in species 3', () => {
    const exercise = buildExercise({ species: 3, line: 'r:q A4' });

    expect(getRuleIds(exercise)).not.toContain('species-rhythm');
  });
});

describe('crosses-barline', () => {
  it('reports a whole note on beat 3', () => {
    const exercise = buildExercise({ species: 5, line: 'r:h A4:w' });

    expect(getRuleIds(exercise)).toContain('crosses-barline');
  });

  it('does not report a half note on beat 3', () => {
    const exercise = buildExercise({ species: 5, line: 'r:h A4' });

    expect(getRuleIds(exercise)).not.toContain('crosses-barline');
  });
});

describe('florid-without-short-notes', () => {
  it('reports a complete line of half notes', () => {
    const exercise = buildExercise({
      species: 5,
      cantus: 'D4 G4 F4 E4 D4',
      line: 'r:h D5 | ~D5 E5 | ~E5 D5 | ~D5 C#5 | D5:w',
    });

    expect(getRuleIds(exercise)).toContain('florid-without-short-notes');
  });

  it('does not report a complete line with quarters', () => {
    const exercise = buildExercise({
      species: 5,
      cantus: 'D4 G4 F4 E4 D4',
      line: 'r:h D5 | ~D5 E5 | ~E5:q A4 D5:h | ~D5 C#5 | D5:w',
    });

    expect(getRuleIds(exercise)).not.toContain('florid-without-short-notes');
  });
});

describe('tie-broken', () => {
  it('reports two struck downbeats in a row', () => {
    const exercise = buildExercise({ species: 4, line: 'r:h A4 | D5 A4 | G4' });

    expect(getRuleIds(exercise)).toContain('tie-broken');
  });

  it('does not report one struck downbeat', () => {
    const exercise = buildExercise({ species: 4, line: 'r:h A4 | ~A4 D5 | C5' });

    expect(getRuleIds(exercise)).not.toContain('tie-broken');
  });

  it('does not report a struck downbeat before the last bar', () => {
    const exercise = buildExercise({ species: 4, firstBar: 9, line: '_:h A4 | B4 C#5 | D5:w' });

    expect(getRuleIds(exercise)).not.toContain('tie-broken');
  });
});

describe('weak-beat-half', () => {
  it('reports a half note on beat 2', () => {
    const exercise = buildExercise({ species: 5, line: 'A4:q B4:h' });

    expect(getRuleIds(exercise)).toContain('weak-beat-half');
  });

  it('reports an untied half note after quarters', () => {
    const exercise = buildExercise({ species: 5, line: 'D5:q C5 B4:h | A4' });

    expect(getRuleIds(exercise)).toContain('weak-beat-half');
  });

  it('does not report a tied half note after quarters', () => {
    const exercise = buildExercise({ species: 5, line: 'D5:q B4 A4:h | ~A4' });

    expect(getRuleIds(exercise)).not.toContain('weak-beat-half');
  });

  it('does not report a half note whose next bar is unwritten', () => {
    const exercise = buildExercise({ species: 5, line: 'D5:q C5 B4:h' });

    expect(getRuleIds(exercise)).not.toContain('weak-beat-half');
  });

  it('does not report the resolution of a suspension', () => {
    const exercise = buildExercise({
      species: 5,
      firstBar: 2,
      line: '_:h D5 | ~D5:q G4 C5:h | B4',
    });

    expect(getRuleIds(exercise)).not.toContain('weak-beat-half');
  });
});

describe('eighth-leap', () => {
  it('reports a leap to an eighth', () => {
    const exercise = buildExercise({ species: 5, line: 'A4:q D5:e' });

    expect(getRuleIds(exercise)).toContain('eighth-leap');
  });

  it('reports a leap from an eighth', () => {
    const exercise = buildExercise({ species: 5, line: 'D5:q C5:e B4 D5:h' });

    expect(getRuleIds(exercise)).toContain('eighth-leap');
  });

  it('does not report eighths that move by step', () => {
    const exercise = buildExercise({ species: 5, line: 'D5:q C5:e B4 A4:h' });

    expect(getRuleIds(exercise)).not.toContain('eighth-leap');
  });
});

describe('florid-whole-note', () => {
  it('reports a whole note in an inner bar', () => {
    const exercise = buildExercise({ species: 5, firstBar: 2, line: 'A4' });

    expect(getRuleIds(exercise)).toContain('florid-whole-note');
  });

  it('does not report a whole note in the last bar', () => {
    const exercise = buildExercise({ species: 5, firstBar: 11, line: 'D5' });

    expect(getRuleIds(exercise)).not.toContain('florid-whole-note');
  });
});

describe('tie-from-short-note', () => {
  it('reports a tie from a quarter', () => {
    const exercise = buildExercise({ species: 5, line: 'D5:h B4:q A4 | ~A4' });

    expect(getRuleIds(exercise)).toContain('tie-from-short-note');
  });

  it('does not report a tie from a half note', () => {
    const exercise = buildExercise({ species: 5, line: 'r:h A4 | ~A4:q' });

    expect(getRuleIds(exercise)).not.toContain('tie-from-short-note');
  });
});
