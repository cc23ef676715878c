import { parseLine } from '../exercise/notation';
import { notateLine } from './notateLine';

const listField = (text, field) =>
  notateLine(parseLine(text), 2)
    .flat()
    .map((notated) => notated[field]);

describe('accidental signs', () => {
  it('include a courtesy natural after an accidental in the bar', () => {
    expect(listField('Bb4:q A4 B4 B4', 'sign')).toEqual(['flat', undefined, 'natural', undefined]);
  });

  it('are not repeated within a bar', () => {
    expect(listField('C#5:q B4 C#5', 'sign')).toEqual(['sharp', undefined, undefined]);
  });

  it('are repeated after a barline', () => {
    expect(listField('Bb4 | Bb4', 'sign')).toEqual(['flat', 'flat']);
  });

  it('skip a tied note and return on the next one', () => {
    expect(listField('r:h Bb4 | ~Bb4:q A4 Bb4', 'sign')).toEqual([
      undefined,
      'flat',
      undefined,
      undefined,
      'flat',
    ]);
  });
});

describe('beams', () => {
  it('join the two eighths of a beat', () => {
    expect(listField('D5:q C5:e B4', 'beam')).toEqual([undefined, 'begin', 'end']);
  });

  it('do not join eighths of different beats', () => {
    expect(listField('_:e C5 B4', 'beam')).toEqual([undefined, undefined]);
  });
});
