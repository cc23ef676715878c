import { buildExercise, getRuleIds } from '../../../../test/builders';

describe('interior-unison', () => {
  it('reports a unison in an inner bar', () => {
    const exercise = buildExercise({ species: 1, line: 'A4 | F4' });

    expect(getRuleIds(exercise)).toContain('interior-unison');
  });

  it('does not report an octave in an inner bar', () => {
    const exercise = buildExercise({ species: 1, line: 'A4 | F5' });

    expect(getRuleIds(exercise)).not.toContain('interior-unison');
  });

  it('does not report a unison in the first bar', () => {
    const exercise = buildExercise({ species: 1, line: 'D4' });

    expect(getRuleIds(exercise)).not.toContain('interior-unison');
  });
});

describe('downbeat-unison', () => {
  it('reports a struck unison on a downbeat', () => {
    const exercise = buildExercise({ species: 2, line: 'A4:h G4 | F4' });

    expect(getRuleIds(exercise)).toContain('downbeat-unison');
  });

  it('does not report a unison on a weak beat', () => {
    const exercise = buildExercise({ species: 2, firstBar: 2, line: 'A4:h F4' });

    expect(getRuleIds(exercise)).not.toContain('downbeat-unison');
  });

  it('does not report a tied unison', () => {
    const exercise = buildExercise({ species: 4, firstBar: 4, line: '_:h G4 | ~G4' });

    expect(getRuleIds(exercise)).not.toContain('downbeat-unison');
  });
});

describe('excess-perfect-intervals', () => {
  it('reports two perfect intervals in three inner bars', () => {
    const exercise = buildExercise({
      species: 1,
      cantus: 'D4 F4 G4 E4 D4',
      line: 'D5 | C5 | G5 | C#5 | D5',
    });

    expect(getRuleIds(exercise)).toContain('excess-perfect-intervals');
  });

  it('does not report one perfect interval in three inner bars', () => {
    const exercise = buildExercise({
      species: 1,
      cantus: 'D4 F4 G4 E4 D4',
      line: 'D5 | C5 | B4 | C#5 | D5',
    });

    expect(getRuleIds(exercise)).not.toContain('excess-perfect-intervals');
  });

  it('does not report a partial line', () => {
    const exercise = buildExercise({
      species: 1,
      cantus: 'D4 F4 G4 E4 D4',
      line: 'D5 | C5 | G5 | C#5',
    });

    expect(getRuleIds(exercise)).not.toContain('excess-perfect-intervals');
  });
});

describe('voice-crossing', () => {
  it('reports an upper line under the cantus', () => {
    const exercise = buildExercise({ species: 1, line: 'D4 | D4' });

    expect(getRuleIds(exercise)).toContain('voice-crossing');
  });

  it('reports a lower line over the cantus', () => {
    const exercise = buildExercise({ species: 1, position: 'below', line: 'D4 | A4' });

    expect(getRuleIds(exercise)).toContain('voice-crossing');
  });

  it('does not report a unison', () => {
    const exercise = buildExercise({ species: 1, line: 'D4 | F4' });

    expect(getRuleIds(exercise)).not.toContain('voice-crossing');
  });
});

describe('wide-spacing', () => {
  it('reports a thirteenth', () => {
    const exercise = buildExercise({ species: 1, firstBar: 4, line: 'B5' });

    expect(getRuleIds(exercise)).toContain('wide-spacing');
  });

  it('does not report a twelfth', () => {
    const exercise = buildExercise({ species: 1, firstBar: 4, line: 'A5' });

    expect(getRuleIds(exercise)).not.toContain('wide-spacing');
  });
});
