import { parseXml } from '@rgrove/parse-xml';
import fc from 'fast-check';
import { strToU8 } from 'fflate';

import { exerciseArbitrary, PROPERTY_OPTIONS } from '../../../../test/arbitraries';
import { buildExercise, formatLine } from '../../../../test/builders';
import { sumBy } from '../../collections';
import { formatCantus, getCantus } from '../../exercise/cantus';
import { createExercise, formatSetup } from '../../exercise/exercise';
import { listFuxSolutions } from '../../exercise/fuxSolutions';
import { importMusicXml } from '../import/importMusicXml';
import { findText } from '../import/readDocument';
import { exportMuseScore } from './exportMuseScore';
import { exportMusicXml } from './exportMusicXml';

const reimportExercise = (exercise) => importMusicXml(strToU8(exportMusicXml(exercise))).exercise;
const listTexts = (xml, tag) =>
  [...xml.matchAll(new RegExp(`<${tag}(?: [^>]*)?>([^<]*)</`, 'g'))].map(([, text]) => text);

describe('exportMusicXml', () => {
  it.each(listFuxSolutions())('round-trips figure $figure', (solution) => {
    const summarizeMusic = (exercise) => [
      formatSetup(exercise),
      formatCantus(getCantus(exercise)),
      formatLine(exercise.notes),
    ];

    expect(summarizeMusic(reimportExercise(createExercise(solution)))).toEqual(
      summarizeMusic(solution),
    );
  });

  it('names both parts, the higher one first', () => {
    const xml = exportMusicXml(buildExercise({ species: 1, position: 'below', line: '' }));

    expect(listTexts(xml, 'part-name')).toEqual(['Cantus firmus', 'Counterpoint']);
  });

  it('fills every bar of any exercise exactly', () => {
    const property = fc.property(exerciseArbitrary, (exercise) => {
      const measures = exportMusicXml(exercise).split('<measure ').slice(1);

      expect(
        new Set(measures.map((measure) => sumBy(listTexts(measure, 'duration'), Number))),
      ).toEqual(new Set([8]));
    });

    fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 200 });
  });

  it('writes a note across the barline as tied notes', () => {
    expect(
      formatLine(reimportExercise(buildExercise({ species: 5, line: 'r:h A4:w' })).notes),
    ).toBe('r:h A4:h | ~A4:h');
  });

  it('writes a courtesy natural', () => {
    expect(
      listTexts(exportMusicXml(buildExercise({ species: 3, line: 'Bb4:q B4' })), 'accidental'),
    ).toEqual(['flat', 'natural']);
  });

  it('beams a pair of eighths', () => {
    expect(
      listTexts(exportMusicXml(buildExercise({ species: 5, line: 'D5:q C5:e B4' })), 'beam'),
    ).toEqual(['begin', 'end']);
  });

  it('gives the tempo in half notes', () => {
    expect(
      listTexts(exportMusicXml(buildExercise({ species: 1, line: '' }), 96), 'per-minute'),
    ).toEqual(['96']);
  });
});

describe('exportMuseScore', () => {
  it('spells pitches along the line of fifths', () => {
    const xml = exportMuseScore(buildExercise({ species: 2, line: 'Bb4:h C#5' }));

    expect(listTexts(xml, 'tpc').slice(0, 3)).toEqual(['12', '21', '16']);
  });

  it('locates each end of a tie from the other', () => {
    expect(
      listTexts(exportMuseScore(buildExercise({ species: 4, line: 'r:h A4 | ~A4' })), 'fractions'),
    ).toEqual(['-4/8', '4/8']);
  });
});

describe.each([
  ['MusicXML', exportMusicXml, ['work', 'work-title']],
  ['MuseScore', exportMuseScore, ['Score', 'metaTag']],
])('the title in %s', (_, exportText, titlePath) => {
  const readTitle = (title) =>
    findText(
      parseXml(exportText(buildExercise({ species: 1, line: '', title }))).root,
      ...titlePath,
    );

  it.each(['Übung <1> & "B♭" / #2', ']]><x>&amp;'])('keeps %s as text', (title) => {
    expect(readTitle(title)).toBe(title);
  });

  it('replaces a control character that XML cannot hold', () => {
    expect(readTitle('a\u0001b')).toBe('a b');
  });
});
