import { buildExercise } from '../../../test/builders';
import { formatBarList } from '../music/duration';
import { checkExercise } from './checkExercise';
import { groupFindings } from './finding';

describe('groupFindings', () => {
  const listRows = (notation) =>
    groupFindings(checkExercise(buildExercise(notation))).map(
      (group) => `${group[0].ruleId} ${formatBarList(group.map(({ bar }) => bar))}`,
    );

  it('gives each fault its own row', () => {
    expect(listRows({ species: 1, line: 'A4 | C5 | B4' })).toEqual([
      'parallel-fifths bar 2',
      'parallel-fifths bar 3',
    ]);
  });

  it('folds the cautions of one rule', () => {
    expect(listRows({ species: 2, line: 'A4:h D5 | A4 B4 | C5 G4 | A4 D5 | B4' })).toEqual([
      'unrecovered-leap bars 1, 4',
    ]);
  });

  it('lists Method cautions before Later practice', () => {
    expect(listRows({ species: 1, line: 'D4 | D5 | C#5' })).toEqual([
      'foreign-accidental bar 3',
      'octave-leap bar 2',
    ]);
  });
});
