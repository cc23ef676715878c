import { buildExercise } from '../../../test/builders';
import { searchExercises } from './searchExercises';

const exercises = [
  buildExercise({ species: 1, line: '', title: 'Übung' }),
  buildExercise({ species: 4, mode: 'lydian', line: '', title: 'Week 2' }),
];

describe('searchExercises', () => {
  it.each([
    ['ubung', ['Übung']],
    ['LYDIAN fourth', ['Week 2']],
    ['  ', ['Übung', 'Week 2']],
    ['fugue', []],
  ])('finds "%s" in %j', (query, expectedTitles) => {
    expect(searchExercises(exercises, query).map(({ title }) => title)).toEqual(expectedTitles);
  });
});
