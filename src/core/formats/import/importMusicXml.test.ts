import { strToU8, zipSync } from 'fflate';

import { formatLine } from '../../../../test/builders';
import {
  buildMusicXml,
  buildXmlBars,
  mergeXmlBars,
  TEST_CANTUS,
} from '../../../../test/musicXmlBuilders';
import { formatCantus, getCantus } from '../../exercise/cantus';
import { formatSetup } from '../../exercise/exercise';
import { listModeOptions, listReadings } from './importChoices';
import { createImport, importMusicXml } from './importMusicXml';
import { readSourceScore } from './readSourceScore';

const LINE = 'A4:w | D5:w | B4:w | C#5:w | D5:w';
const linePart = { bars: buildXmlBars(LINE) };
const cantusPart = { bars: buildXmlBars(TEST_CANTUS) };
const plainText = buildMusicXml([linePart, cantusPart]);
const EXPECTED = `1st species · Dorian · above; D4 F4 G4 E4 D4; ${LINE}`;

const summarizeImport = ({ exercise }) =>
  `${formatSetup(exercise)}; ${formatCantus(getCantus(exercise))}; ${formatLine(exercise.notes)}`;
const importParts = (...parts) => importMusicXml(strToU8(buildMusicXml(parts)));
const buildKey = (fifths) => `<key><fifths>${fifths}</fifths></key>`;
const changeBars = (change) => [linePart, cantusPart].map(({ bars }) => ({ bars: change(bars) }));
const lengthenLastNote = (bars, prefix = '') =>
  bars.with(4, prefix + bars[4].replace('<duration>8', '<duration>16'));
const buildVoices = (tag) =>
  mergeXmlBars(
    buildXmlBars(LINE, { suffix: `<${tag}>1</${tag}>` }),
    buildXmlBars(TEST_CANTUS, { suffix: `<${tag}>2</${tag}>` }),
  );

describe('the same exercise is read from', () => {
  it.each([
    ['two parts', [linePart, cantusPart]],
    ['parts in the wrong order', [cantusPart, linePart]],
    ['two staves of one part', [{ bars: buildVoices('staff') }]],
    ['two voices on one staff', [{ bars: buildVoices('voice') }]],
    [
      'two-note chords',
      [{ bars: mergeXmlBars(cantusPart.bars, buildXmlBars(LINE, { prefix: '<chord/>' }), '') }],
    ],
    [
      '4/4',
      [
        { ...linePart, meter: '4/4' },
        { ...cantusPart, meter: '4/4' },
      ],
    ],
    [
      'other divisions',
      [{ bars: buildXmlBars(LINE, { divisions: 10080 }), divisions: 10080 }, cantusPart],
    ],
    [
      'an octave clef',
      [
        linePart,
        {
          ...cantusPart,
          attributes: '<clef><sign>G</sign><clef-octave-change>-1</clef-octave-change></clef>',
        },
      ],
    ],
    [
      'a clarinet in B flat',
      [
        {
          bars: buildXmlBars('B4 | E5 | C#5 | D#5 | E5'),
          attributes: `${buildKey(2)}<transpose><diatonic>-1</diatonic><chromatic>-2</chromatic></transpose>`,
        },
        cantusPart,
      ],
    ],
    [
      'a key signature',
      [
        { bars: buildXmlBars('D5 | G5 | E5 | F#5 | G5'), attributes: buildKey(-1) },
        { bars: buildXmlBars('G4 | Bb4 | C5 | A4 | G4'), attributes: buildKey(-1) },
      ],
    ],
    ['a final breve', changeBars(lengthenLastNote)],
    [
      'a final breve in 4/2',
      changeBars((bars) =>
        lengthenLastNote(
          bars,
          '<attributes><time><beats>4</beats><beat-type>2</beat-type></time></attributes>',
        ),
      ),
    ],
    [
      'a final note tied over two bars',
      [{ bars: buildXmlBars(`${LINE} | ~D5`) }, { bars: buildXmlBars(`${TEST_CANTUS} | ~D4`) }],
    ],
    ['empty bars at the end', changeBars((bars) => [...bars, ...buildXmlBars('r |'.repeat(40))])],
    [
      'lyrics and markings',
      [
        {
          bars: buildXmlBars(LINE, {
            suffix: '<notations><fermata/></notations><lyric><text>la&nbsp;</text></lyric>',
          }),
        },
        cantusPart,
      ],
    ],
    ['a score with an empty third part', [linePart, { bars: buildXmlBars('r | r') }, cantusPart]],
  ])('%s', (_, parts) => {
    expect(summarizeImport(importParts(...parts))).toBe(EXPECTED);
  });

  it.each([
    ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${plainText}`)],
    ['UTF-16LE', Buffer.from(`\ufeff${plainText}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\ufeff${plainText}`, 'utf16le').swap16()],
    [
      'a compressed file',
      zipSync({
        'score.xml': strToU8(plainText),
        'META-INF/container.xml': strToU8(
          '<container><rootfiles><rootfile full-path="score.xml"/></rootfiles></container>',
        ),
      }),
    ],
  ])('%s', (_, bytes) => {
    expect(summarizeImport(importMusicXml(new Uint8Array(bytes)))).toBe(EXPECTED);
  });
});

describe('importMusicXml', () => {
  it('takes a single voice as a cantus to write against', () => {
    expect(summarizeImport(importParts(cantusPart))).toBe(
      '1st species · Dorian · above; D4 F4 G4 E4 D4; ',
    );
  });

  it('trusts a part’s name when either voice could be the cantus', () => {
    const { exercise } = importParts(
      { ...cantusPart, name: 'Cantus firmus' },
      { bars: buildXmlBars('D3 | D3 | B2 | E3 | D3') },
    );

    expect(exercise.position).toBe('below');
  });

  it('decodes character references in the title', () => {
    expect(
      importMusicXml(strToU8(buildMusicXml([cantusPart], '&#201;tude &amp; more'))).exercise.title,
    ).toBe('Étude & more');
  });

  it('has no warning for a plain file', () => {
    expect(importParts(linePart, cantusPart).warnings).toEqual([]);
  });

  it.each([
    [
      'transposed down 5 semitones, to Dorian',
      [{ bars: buildXmlBars('G4 | Bb4 | C5 | A4 | G4'), attributes: buildKey(-1) }],
    ],
    ['written as one whole note', changeBars(lengthenLastNote)],
    ['rests in bar 2', [{ bars: buildXmlBars('A4 | r | B4 | C#5 | D5') }, cantusPart]],
    [
      'unison in bars 1, 5',
      [
        {
          bars: mergeXmlBars(
            cantusPart.bars,
            buildXmlBars('| D4 | B3 | C#4 |', { prefix: '<chord/>' }),
            '',
          ),
        },
      ],
    ],
  ])('warns "%s"', (expected, parts) => {
    expect(importParts(...parts).warnings).toEqual([expect.stringContaining(expected)]);
  });
});

describe('correcting the mode', () => {
  const score = readSourceScore(strToU8(plainText));

  it('offers the modes in which the cantus needs no foreign accidental', () => {
    expect(listModeOptions(score, 1)).toEqual(['dorian', 'aeolian']);
  });

  it('transposes both voices', () => {
    const result = createImport(score, { ...listReadings(score)[0], mode: 'aeolian' });

    expect(summarizeImport(result)).toBe(
      '1st species · Aeolian · above; A3 C4 D4 B3 A3; E4:w | A4:w | F#4:w | G#4:w | A4:w',
    );
  });
});
