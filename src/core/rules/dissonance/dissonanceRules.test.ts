import { buildExercise, getRuleIds } from '../../../../test/builders';

describe('dissonant-downbeat', () => {
  it('reports a struck second', () => {
    const exercise = buildExercise({ species: 1, line: 'A4 | G4' });

    expect(getRuleIds(exercise)).toContain('dissonant-downbeat');
  });

  it('reports a fourth over the bass', () => {
    const exercise = buildExercise({ species: 1, position: 'below', line: 'D3 | C4' });

    expect(getRuleIds(exercise)).toContain('dissonant-downbeat');
  });

  it('reports a tie flag between different pitches', () => {
    const exercise = buildExercise({ species: 4, line: 'r:h A4 | ~G4' });

    expect(getRuleIds(exercise)).toContain('dissonant-downbeat');
  });

  it('does not report a fifth below the cantus', () => {
    const exercise = buildExercise({ species: 1, position: 'below', line: 'D4 | Bb3' });

    expect(getRuleIds(exercise)).not.toContain('dissonant-downbeat');
  });

  it('does not report a tied dissonance', () => {
    const exercise = buildExercise({ species: 4, firstBar: 2, line: '_:h D5 | ~D5 C5' });

    expect(getRuleIds(exercise)).not.toContain('dissonant-downbeat');
  });

  it('does not report a dissonance whose preparation is still unwritten', () => {
    const exercise = buildExercise({ species: 4, firstBar: 3, line: 'D5:h C5' });

    expect(getRuleIds(exercise)).not.toContain('dissonant-downbeat');
  });
});

describe('dissonance-approach', () => {
  it('reports a dissonance reached by leap', () => {
    const exercise = buildExercise({ species: 2, line: 'D5:h G4' });

    expect(getRuleIds(exercise)).toContain('dissonance-approach');
  });

  it('reports a dissonance reached by repetition', () => {
    const exercise = buildExercise({ species: 3, line: 'D5:q C5 C5' });

    expect(getRuleIds(exercise)).toContain('dissonance-approach');
  });

  it('does not report a passing note', () => {
    const exercise = buildExercise({ species: 2, line: 'D5:h C5' });

    expect(getRuleIds(exercise)).not.toContain('dissonance-approach');
  });

  it('does not report a neighbour note', () => {
    const exercise = buildExercise({ species: 3, line: 'D5:q C5 D5' });

    expect(getRuleIds(exercise)).not.toContain('dissonance-approach');
  });

  it('does not report a dissonance after a gap', () => {
    const exercise = buildExercise({ species: 2, firstBar: 2, line: '_:h G4' });

    expect(getRuleIds(exercise)).not.toContain('dissonance-approach');
  });
});

describe('dissonance-departure', () => {
  it('reports a dissonance left by leap', () => {
    const exercise = buildExercise({ species: 2, line: 'D5:h C5 | A4' });

    expect(getRuleIds(exercise)).toContain('dissonance-departure');
  });

  it('reports a cambiata that does not step up', () => {
    const exercise = buildExercise({ species: 3, line: 'D5:q C5 A4 F4' });

    expect(getRuleIds(exercise)).toContain('dissonance-departure');
  });

  it('reports a leap of a third from beat 3', () => {
    const exercise = buildExercise({ species: 3, line: 'D4:q D5 C5 A4' });

    expect(getRuleIds(exercise)).toContain('dissonance-departure');
  });

  it('does not report a cambiata on beat 2', () => {
    const exercise = buildExercise({ species: 3, line: 'D5:q C5 A4 B4' });

    expect(getRuleIds(exercise)).not.toContain('dissonance-departure');
  });

  it('does not report a cambiata on beat 4', () => {
    const exercise = buildExercise({ species: 3, line: 'A4:q B4 D5 C5 | A4 B4' });

    expect(getRuleIds(exercise)).not.toContain('dissonance-departure');
  });

  it('does not report a cambiata whose last note is unwritten', () => {
    const exercise = buildExercise({ species: 3, line: 'D5:q C5 A4' });

    expect(getRuleIds(exercise)).not.toContain('dissonance-departure');
  });
});

describe('consecutive-dissonances', () => {
  it('reports two passing dissonances in a row', () => {
    const exercise = buildExercise({
      species: 3,
      mode: 'aeolian',
      firstBar: 3,
      line: 'D4:q E4 F4 G4',
    });

    expect(getRuleIds(exercise)).toContain('consecutive-dissonances');
  });

  it('does not report dissonances with a consonance between', () => {
    const exercise = buildExercise({ species: 3, line: 'D4:q E4 F4 G4' });

    expect(getRuleIds(exercise)).not.toContain('consecutive-dissonances');
  });
});
