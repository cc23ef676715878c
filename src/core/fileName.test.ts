import { TEMPORARY_FILE_SUFFIX } from '../config/storage';
import { createBaseName } from './fileName';

describe('createBaseName', () => {
  it.each([
    ['Übung <1> & "B♭" / #2', 'Übung 1 & B♭ 2'],
    ['../../etc/passwd', 'etc passwd'],
    ['100%?', '100'],
    ['...', 'Exercise'],
    ['CON', 'Exercise CON'],
  ])('turns %s into %s', (title, expected) => {
    expect(createBaseName(title)).toBe(expected);
  });

  it('keeps the longest temporary file name within 255 bytes', () => {
    expect(
      Buffer.byteLength(`${createBaseName('🎻'.repeat(120))} 1000.json${TEMPORARY_FILE_SUFFIX}`),
    ).toBeLessThanOrEqual(255);
  });
});
