import { buildExercise, getRuleIds } from '../../../../test/builders';

describe('suspension-preparation', () => {
  it('reports a tie from a dissonance', () => {
    const exercise = buildExercise({ species: 4, firstBar: 2, line: 'A4:h G4 | ~G4' });

    expect(getRuleIds(exercise)).toContain('suspension-preparation');
  });

  it('does not report a tie from a consonance', () => {
    const exercise = buildExercise({ species: 4, firstBar: 2, line: 'A4:h D5 | ~D5' });

    expect(getRuleIds(exercise)).not.toContain('suspension-preparation');
  });
});

describe('suspension-resolution', () => {
  it('reports a suspension that rises', () => {
    const exercise = buildExercise({ species: 4, firstBar: 2, line: '_:h D5 | ~D5 E5' });

    expect(getRuleIds(exercise)).toContain('suspension-resolution');
  });

  it('reports an ornament that is not followed by the resolution', () => {
    const exercise = buildExercise({ species: 5, firstBar: 2, line: '_:h D5 | ~D5:q G4 B4:h' });

    expect(getRuleIds(exercise)).toContain('suspension-resolution');
  });

  it('reports a resolution in the next bar', () => {
    const exercise = buildExercise({ species: 5, firstBar: 2, line: '_:h D5 | ~D5:w | C5' });

    expect(getRuleIds(exercise)).toContain('suspension-resolution');
  });

  it('does not report a step down', () => {
    const exercise = buildExercise({ species: 4, firstBar: 2, line: '_:h D5 | ~D5 C5' });

    expect(getRuleIds(exercise)).not.toContain('suspension-resolution');
  });

  it('does not report a consonant tie that leaps', () => {
    const exercise = buildExercise({ species: 4, line: 'r:h A4 | ~A4 D5' });

    expect(getRuleIds(exercise)).not.toContain('suspension-resolution');
  });

  it('does not report a resolution after an ornament', () => {
    const exercise = buildExercise({ species: 5, firstBar: 2, line: '_:h D5 | ~D5:q G4 C5:h' });

    expect(getRuleIds(exercise)).not.toContain('suspension-resolution');
  });

  it('does not report a resolution in eighths', () => {
    const exercise = buildExercise({
      species: 5,
      firstBar: 2,
      line: '_:h D5 | ~D5:q C5:e B4 C5:h',
    });

    expect(getRuleIds(exercise)).not.toContain('suspension-resolution');
  });
});

describe('suspension-seventh-below', () => {
  it('reports a seventh under the cantus that falls to the octave', () => {
    const exercise = buildExercise({
      species: 4,
      position: 'below',
      firstBar: 4,
      line: '_:h A3 | ~A3 G3',
    });

    expect(getRuleIds(exercise)).toContain('suspension-seventh-below');
  });

  it('does not report a second under the cantus', () => {
    const exercise = buildExercise({
      species: 4,
      position: 'below',
      firstBar: 2,
      line: '_:h D4 | ~D4 C4',
    });

    expect(getRuleIds(exercise)).not.toContain('suspension-seventh-below');
  });
});

describe('suspension-octaves', () => {
  it('reports octave, ninth, octave', () => {
    const exercise = buildExercise({ species: 4, firstBar: 2, line: '_:h F5 | ~F5 E5' });

    expect(getRuleIds(exercise)).toContain('suspension-octaves');
  });

  it('does not report tenth, ninth, octave', () => {
    const exercise = buildExercise({
      species: 4,
      mode: 'ionian',
      firstBar: 2,
      line: '_:h G5 | ~G5 F5',
    });

    expect(getRuleIds(exercise)).not.toContain('suspension-octaves');
  });
});

describe('suspension-fifths', () => {
  it('reports fifth, fourth, fifth', () => {
    const exercise = buildExercise({
      species: 4,
      position: 'below',
      firstBar: 3,
      line: '_:h A3 | ~A3 G3',
    });

    expect(getRuleIds(exercise)).toContain('suspension-fifths');
  });

  it('does not report sixth, seventh, sixth', () => {
    const exercise = buildExercise({ species: 4, firstBar: 2, line: '_:h D5 | ~D5 C5' });

    expect(getRuleIds(exercise)).not.toContain('suspension-fifths');
  });
});

describe('suspension-unresolved', () => {
  it('reports a suspension with nothing after it', () => {
    const exercise = buildExercise({ species: 4, firstBar: 2, line: '_:h D5 | ~D5' });

    expect(getRuleIds(exercise)).toContain('suspension-unresolved');
  });

  it('does not report a consonant tie with nothing after it', () => {
    const exercise = buildExercise({ species: 4, line: 'r:h A4 | ~A4' });

    expect(getRuleIds(exercise)).not.toContain('suspension-unresolved');
  });
});

describe('suspension-early-resolution', () => {
  it('reports a return to the held note on beat 3', () => {
    const exercise = buildExercise({ species: 5, firstBar: 2, line: '_:h D5 | ~D5:q C5 D5 E5' });

    expect(getRuleIds(exercise)).toContain('suspension-early-resolution');
  });

  it('reports a return to the held note after two eighths', () => {
    const exercise = buildExercise({
      species: 5,
      firstBar: 2,
      line: '_:h D5 | ~D5:q C5:e D5 E5:h',
    });

    expect(getRuleIds(exercise)).toContain('suspension-early-resolution');
  });

  it('does not report a line that continues downward', () => {
    const exercise = buildExercise({ species: 5, firstBar: 2, line: '_:h D5 | ~D5:q C5 B4 A4' });

    expect(getRuleIds(exercise)).not.toContain('suspension-early-resolution');
  });
});
