import { buildExercise, getFinding } from '../../../../test/builders';
import { checkExercise } from '../checkExercise';

describe('explanations', () => {
  it('name the leap into a dissonance and its side', () => {
    const exercise = buildExercise({ species: 2, line: 'D4:h G4' });

    expect(getFinding(exercise, 'dissonance-approach').message).toContain(
      'leaped into by a fourth from below',
    );
  });

  it('name the leap out of a dissonance and its direction', () => {
    const exercise = buildExercise({ species: 2, line: 'D5:h C5 | A4' });

    expect(getFinding(exercise, 'dissonance-departure').message).toContain(
      'left by a leap of a third downward',
    );
  });

  it('say that later textbooks allow a double neighbour', () => {
    const exercise = buildExercise({ species: 3, line: 'D5:q E5 C5 D5' });

    expect(getFinding(exercise, 'dissonance-departure').message).toContain('later textbooks allow');
  });

  it('say that an unresolved suspension was held over and where the line went', () => {
    const exercise = buildExercise({ species: 4, firstBar: 2, line: '_:h D5 | ~D5 E5' });

    expect(getFinding(exercise, 'suspension-resolution').message).toMatch(
      /D5 is held over.*steps up to E5/,
    );
  });

  it('name the notes of both voices in parallel fifths', () => {
    const exercise = buildExercise({ species: 1, line: 'A4 | C5' });

    expect(getFinding(exercise, 'parallel-fifths').message).toContain(
      'from A4 to C5 and the cantus from D4 to F4',
    );
  });
});

describe('the suggestion for B against F', () => {
  it('is B flat below a Lydian cantus', () => {
    const exercise = buildExercise({
      species: 1,
      mode: 'lydian',
      position: 'below',
      firstBar: 4,
      line: 'B2',
    });

    expect(getFinding(exercise, 'dissonant-downbeat').suggestion).toContain('B♭');
  });

  it('is not B flat above the cantus, where that is a fourth', () => {
    const exercise = buildExercise({ species: 1, mode: 'lydian', firstBar: 4, line: 'B3' });

    expect(getFinding(exercise, 'dissonant-downbeat').suggestion).not.toContain('B♭');
  });

  it('is not B flat after an E, where that is a melodic tritone', () => {
    const exercise = buildExercise({
      species: 1,
      mode: 'lydian',
      position: 'below',
      firstBar: 3,
      line: 'E3 | B2',
    });

    expect(checkExercise(exercise).find(({ bar }) => bar === 4).suggestion).not.toContain('B♭');
  });
});
