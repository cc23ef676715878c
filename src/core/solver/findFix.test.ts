import { buildExercise, formatLine, getFinding } from '../../../test/builders';
import { generateCorruptions } from '../../../test/generators';
import { listFuxSolutions } from '../exercise/fuxSolutions';
import { formatPitchClass } from '../music/pitch';
import { checkExercise } from '../rules/checkExercise';
import { findFix } from './findFix';

function fixRule(notation, ruleId) {
  const exercise = buildExercise(notation);
  return findFix(exercise, getFinding(exercise, ruleId));
}

describe('findFix on 1,000 one-note corruptions of Fux’s solutions', () => {
  const results = generateCorruptions(listFuxSolutions(), 1000).map(({ exercise, fault }) => ({
    exercise,
    fault,
    fix: findFix(exercise, fault),
  }));
  const fixedResults = results.filter(({ fix }) => fix);
  const listFaultIds = (exercise) =>
    checkExercise(exercise)
      .filter(({ severity }) => severity === 'fault')
      .map(({ id }) => id);

  it('fixes at least 99 per cent', () => {
    expect(fixedResults.length).toBeGreaterThanOrEqual(990);
  });

  it('removes the finding', () => {
    expect(
      fixedResults.filter(({ exercise, fault, fix }) =>
        listFaultIds({ ...exercise, notes: fix.notes }).includes(fault.id),
      ),
    ).toEqual([]);
  });

  it('adds no fault', () => {
    const newFaultIds = fixedResults.flatMap(({ exercise, fix }) =>
      listFaultIds({ ...exercise, notes: fix.notes }).filter(
        (id) => !listFaultIds(exercise).includes(id),
      ),
    );

    expect(newFaultIds).toEqual([]);
  });
});

describe('findFix', () => {
  it('names the alternative with its bar and interval', () => {
    const { proposal, detail } = fixRule({ species: 1, line: 'D5 | C5 | B4' }, 'parallel-fifths');

    expect(proposal + detail).toBe('Try C5 in bar 3, a sixth above the cantus.');
  });

  it('changes only the accidental of a missing leading tone', () => {
    expect(fixRule({ species: 1, firstBar: 10, line: 'C5 | D5' }, 'leading-tone').actionLabel).toBe(
      'Use C♯5',
    );
  });

  it('shortens a note that crosses the barline', () => {
    expect(formatLine(fixRule({ species: 5, line: 'r:h A4:w' }, 'crosses-barline').notes)).toBe(
      'r:h A4:h',
    );
  });

  it('removes a tie that the species does not allow', () => {
    expect(formatLine(fixRule({ species: 1, line: 'A4 | ~A4 | G4' }, 'species-rhythm').notes)).toBe(
      'A4:w | A4:w | G4:w',
    );
  });

  it('adds the tie that an imported suspension lacks', () => {
    expect(
      fixRule({ species: 4, line: 'r:h A4 | ~A4 D5 | D5 C5' }, 'dissonant-downbeat').actionLabel,
    ).toBe('Add tie');
  });

  it('changes two neighbouring pitches when one is not enough', () => {
    const fix = fixRule(
      { species: 1, position: 'below', firstBar: 10, line: 'G3 | F3' },
      'final-interval',
    );

    expect(fix.changedNotes.map(formatPitchClass)).toEqual(['C♯', 'D']);
  });

  it('returns nothing when no small edit helps', () => {
    expect(fixRule({ species: 2, line: 'A4:h r' }, 'species-rhythm')).toBeUndefined();
  });
});
