import { buildExercise, getRuleIds } from '../../../../test/builders';

describe('opening-interval', () => {
  it('reports an opening third', () => {
    const exercise = buildExercise({ species: 1, line: 'F4' });

    expect(getRuleIds(exercise)).toContain('opening-interval');
  });

  it('reports a third after the opening rest', () => {
    const exercise = buildExercise({ species: 2, line: 'r:h F4' });

    expect(getRuleIds(exercise)).toContain('opening-interval');
  });

  it('reports an opening fifth below', () => {
    const exercise = buildExercise({ species: 1, position: 'below', line: 'G3' });

    expect(getRuleIds(exercise)).toContain('opening-interval');
  });

  it('does not report an opening fifth above', () => {
    const exercise = buildExercise({ species: 1, line: 'A4' });

    expect(getRuleIds(exercise)).not.toContain('opening-interval');
  });

  it('does not report a third after an unwritten downbeat', () => {
    const exercise = buildExercise({ species: 2, line: '_:h F4' });

    expect(getRuleIds(exercise)).not.toContain('opening-interval');
  });
});

describe('final-interval', () => {
  it('reports a closing third', () => {
    const exercise = buildExercise({ species: 1, firstBar: 11, line: 'F4' });

    expect(getRuleIds(exercise)).toContain('final-interval');
  });

  it('reports a closing fifth below', () => {
    const exercise = buildExercise({ species: 1, position: 'below', firstBar: 11, line: 'G3' });

    expect(getRuleIds(exercise)).toContain('final-interval');
  });

  it('does not report a closing fifth above', () => {
    const exercise = buildExercise({ species: 1, firstBar: 11, line: 'A4' });

    expect(getRuleIds(exercise)).not.toContain('final-interval');
  });
});

describe('final-fifth', () => {
  it('reports a closing fifth above', () => {
    const exercise = buildExercise({ species: 1, firstBar: 11, line: 'A4' });

    expect(getRuleIds(exercise)).toContain('final-fifth');
  });

  it('does not report a closing octave', () => {
    const exercise = buildExercise({ species: 1, firstBar: 11, line: 'D5' });

    expect(getRuleIds(exercise)).not.toContain('final-fifth');
  });
});

describe('cadence-approach', () => {
  it('reports a leap to the closing octave', () => {
    const exercise = buildExercise({ species: 1, firstBar: 10, line: 'G4 | D5' });

    expect(getRuleIds(exercise)).toContain('cadence-approach');
  });

  it('does not report a step from below', () => {
    const exercise = buildExercise({ species: 1, firstBar: 10, line: 'C#5 | D5' });

    expect(getRuleIds(exercise)).not.toContain('cadence-approach');
  });

  it('does not report a last note after a gap', () => {
    const exercise = buildExercise({ species: 1, firstBar: 11, line: 'D5' });

    expect(getRuleIds(exercise)).not.toContain('cadence-approach');
  });
});

describe('leading-tone', () => {
  it('reports a whole tone in Dorian', () => {
    const exercise = buildExercise({ species: 1, firstBar: 10, line: 'C5 | D5' });

    expect(getRuleIds(exercise)).toContain('leading-tone');
  });

  it('reports a semitone in Phrygian', () => {
    const exercise = buildExercise({ species: 1, mode: 'phrygian', firstBar: 9, line: 'D#5 | E5' });

    expect(getRuleIds(exercise)).toContain('leading-tone');
  });

  it('does not report a semitone in Dorian', () => {
    const exercise = buildExercise({ species: 1, firstBar: 10, line: 'C#5 | D5' });

    expect(getRuleIds(exercise)).not.toContain('leading-tone');
  });

  it('does not report a whole tone in Phrygian', () => {
    const exercise = buildExercise({ species: 1, mode: 'phrygian', firstBar: 9, line: 'D5 | E5' });

    expect(getRuleIds(exercise)).not.toContain('leading-tone');
  });
});

describe('cadence-without-suspension', () => {
  it('reports a consonance that opens the last bar but one', () => {
    const exercise = buildExercise({ species: 4, firstBar: 10, line: 'B4:h C#5' });

    expect(getRuleIds(exercise)).toContain('cadence-without-suspension');
  });

  it('does not report a suspension that opens the last bar but one', () => {
    const exercise = buildExercise({ species: 4, firstBar: 9, line: '_:h D5 | ~D5 C#5' });

    expect(getRuleIds(exercise)).not.toContain('cadence-without-suspension');
  });
});
