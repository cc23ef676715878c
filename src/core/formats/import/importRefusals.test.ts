import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';

import { PROPERTY_OPTIONS } from '../../../../test/arbitraries';
import { buildMusicXml, buildXmlBars, TEST_CANTUS } from '../../../../test/musicXmlBuilders';
import { MAX_IMPORT_FILE_BYTES } from '../../../config/limits';
import { createExercise } from '../../exercise/exercise';
import { getFuxSolution } from '../../exercise/fuxSolutions';
import { InputError } from '../../InputError';
import { checkExercise } from '../../rules/checkExercise';
import { decodeExerciseFile, encodeExerciseFile } from '../../storage/exerciseFile';
import { exportMusicXml } from '../export/exportMusicXml';
import { importMusicXml } from './importMusicXml';
import { pickImport } from './pickImport';

const cantusPart = { bars: buildXmlBars(TEST_CANTUS) };
const CONTAINER = '<container><rootfiles><rootfile full-path="score.xml"/></rootfiles></container>';
const compressScore = (text) =>
  zipSync({ 'META-INF/container.xml': strToU8(CONTAINER), 'score.xml': strToU8(text) });
const buildSecondBar = (options) => ({ bars: buildXmlBars('| A4:h', options) });
const appendToBar = (index, xml) => ({
  bars: cantusPart.bars.with(index, cantusPart.bars[index] + xml),
});

describe('importMusicXml names the cause and the bar', () => {
  it.each([
    ['Bar 3 has a third voice', [buildSecondBar(), { bars: buildXmlBars('| | B4') }, cantusPart]],
    ['Bar 1 has a 3/4 time signature', [{ ...cantusPart, meter: '3/4' }]],
    ['Bar 2 has a tuplet', [buildSecondBar({ suffix: '<time-modification/>' }), cantusPart]],
    ['Bar 2 has a dotted note', [buildSecondBar({ suffix: '<dot/>' }), cantusPart]],
    ['Bar 2 has a grace or cue note', [buildSecondBar({ prefix: '<grace/>' }), cantusPart]],
    ['Bar 2 has a value other than', [{ ...buildSecondBar(), divisions: 16 }, cantusPart]],
    ['Bar 2 holds more than', [{ bars: buildXmlBars('| A4:h A4 A4') }, cantusPart]],
    [
      'Bar 2 has no whole note for the cantus',
      [{ bars: buildXmlBars('D4 | F4:h E4 | G4:w | E4 | D4') }],
    ],
    [
      'Bar 3 ends on a double barline',
      [appendToBar(2, '<barline><bar-style>light-heavy</bar-style></barline>')],
    ],
    [
      'Bar 3 changes the key signature',
      [appendToBar(2, '<attributes><key><fifths>2</fifths></key></attributes>')],
    ],
    ['bar 4 needs E4', [{ bars: buildXmlBars('D4 | F4 | E4 | C4 | D4') }]],
    ['bar 33, past the limit', [{ bars: buildXmlBars(`${'D4 |'.repeat(31)} E4 | D4`) }]],
    ['no notes', [{ bars: buildXmlBars('r | r') }]],
  ])('%s', (expected, parts) => {
    expect(() => importMusicXml(strToU8(buildMusicXml(parts)))).toThrow(expected);
  });
});

describe('importMusicXml refuses', () => {
  const text = buildMusicXml([cantusPart]);
  const oversizedText = text.padEnd(MAX_IMPORT_FILE_BYTES + 1);

  it.each([
    ['an empty file', strToU8(''), 'empty'],
    ['a PDF', strToU8('%PDF-1.7'), 'not MusicXML'],
    ['other XML', strToU8('<museScore version="3.01"/>'), 'not MusicXML'],
    ['another kind of archive', zipSync({ 'notes.txt': strToU8('text') }), 'not MusicXML'],
    ['a truncated file', strToU8(text.slice(0, 400)), 'cut short'],
    ['a truncated archive', compressScore(text).slice(0, 300), 'cut short'],
    ['a file over 5 MB', strToU8(oversizedText), '5 MB'],
    ['an archive that expands past 5 MB', compressScore(oversizedText), '5 MB'],
  ])('%s', (_, bytes, expected) => {
    expect(() => importMusicXml(bytes)).toThrow(expected);
  });
});

describe('pickImport', () => {
  it('refuses an oversized file without reading it', async () => {
    const readBytes = jest.fn();

    await pickImport({ pickFile: async () => ({ name: 'film.mov', byteCount: 2e9, readBytes }) });

    expect(readBytes).not.toHaveBeenCalled();
  });
});

describe('a mutated file', () => {
  const text = exportMusicXml(createExercise(getFuxSolution('88b')));

  /** A successful import must also be a file that the library can reopen. */
  function getOutcome(bytes) {
    let exercise;
    try {
      ({ exercise } = importMusicXml(bytes));
    } catch (error) {
      return error instanceof InputError ? 'refused' : error;
    }
    checkExercise(decodeExerciseFile(encodeExerciseFile(exercise)));
    return 'imported';
  }

  it.each([
    ['plain', strToU8(text)],
    ['compressed', compressScore(text)],
  ])('with a changed byte in %s form is imported or refused', (_, bytes) => {
    const property = fc.property(fc.nat(bytes.length - 1), fc.nat(255), (index, value) => {
      expect(['imported', 'refused']).toContain(getOutcome(bytes.with(index, value)));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('with changed or missing elements is imported or refused', () => {
    const lines = text.split('\n');
    const valueArbitrary = fc.constantFrom(undefined, '', '0', '-1', '0.5', '3', '16', '1e99', 'H');
    const property = fc.property(
      fc.array(fc.tuple(fc.nat(lines.length - 1), valueArbitrary), { minLength: 1, maxLength: 4 }),
      (mutations) => {
        const mutatedLines = [...lines];
        for (const [index, value] of mutations) {
          mutatedLines[index] = lines[index].replace(/(<[^>]+>)[^<]+(<\/.*)/, (_, start, end) =>
            value === undefined ? '' : start + value + end,
          );
        }

        expect(['imported', 'refused']).toContain(getOutcome(strToU8(mutatedLines.join('\n'))));
      },
    );

    fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 1500 });
  });
});
