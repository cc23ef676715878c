import { DEFAULT_SETTINGS } from '../../../config/settings';
import { getItem } from '../../collections';
import type { NotatedNote } from '../../engraving/notateLine';
import { formatDescription } from '../../exercise/exercise';
import type { Exercise, Note } from '../../exercise/model';
import { TICKS_PER_BAR } from '../../music/duration';
import {
  getAlteration,
  getLetter,
  getMidiNumber,
  STEPS_PER_OCTAVE,
  type Pitch,
} from '../../music/pitch';
import { capitalizeText } from '../../text';
import { listExportParts, type ExportPart } from './exportParts';
import { createXmlFields, createXmlNode, serializeXml, type XmlNode } from './xml';

/** MuseScore 3 and 4 both open this version. */
const FORMAT_VERSION = '3.01';
const TICKS_PER_QUARTER = 480;
const CUT_TIME_SUBTYPE = 2;
const CLEF_TYPES = { treble: 'G', treble8vb: 'G8vb', bass: 'F' };

/** MuseScore numbers spellings along the line of fifths, where F natural is 13. */
function getTonalPitchClass({ step, accidental }: Pitch): number {
  return 13 + 'FCGDAEB'.indexOf(getLetter(step)) + STEPS_PER_OCTAVE * getAlteration(accidental);
}

/** Each end of a tie locates the other relative to itself. */
function createTieNode(side: 'prev' | 'next', note: Note, otherEnd: Note): XmlNode {
  const location = createXmlNode(
    'location',
    createXmlFields({
      measures: otherEnd.bar - note.bar,
      fractions: `${(otherEnd.beat - note.beat) * TICKS_PER_BAR}/${TICKS_PER_BAR}`,
    }),
  );
  return createXmlNode(
    'Spanner',
    [side === 'next' && createXmlNode('Tie'), createXmlNode(side, [location])],
    { type: 'Tie' },
  );
}

function createChordNode(
  { note, sign, isTieEnd, isTieStart }: NotatedNote,
  partNotes: readonly Note[],
): XmlNode {
  const durationType = createXmlNode('durationType', note.duration);
  if (note.isRest) {
    return createXmlNode(
      'Rest',
      note.duration === 'whole'
        ? createXmlFields({ durationType: 'measure', duration: '2/2' })
        : [durationType],
    );
  }
  const index = partNotes.indexOf(note);
  return createXmlNode('Chord', [
    durationType,
    createXmlNode('Note', [
      sign &&
        createXmlNode(
          'Accidental',
          createXmlFields({ subtype: `accidental${capitalizeText(sign)}` }),
        ),
      isTieStart && createTieNode('next', note, getItem(partNotes, index + 1)),
      isTieEnd && createTieNode('prev', note, getItem(partNotes, index - 1)),
      ...createXmlFields({ pitch: getMidiNumber(note), tpc: getTonalPitchClass(note) }),
    ]),
  ]);
}

function createPartNode({ name, clef }: ExportPart, partIndex: number): XmlNode {
  return createXmlNode('Part', [
    createXmlNode('Staff', createXmlFields({ defaultClef: CLEF_TYPES[clef] }), {
      id: partIndex + 1,
    }),
    createXmlNode('trackName', name),
    // MuseScore 3 crashes on an Instrument without a Channel.
    createXmlNode('Instrument', [
      ...createXmlFields({ longName: name, trackName: name }),
      createXmlNode('Channel'),
    ]),
  ]);
}

function createTitleFrame(exercise: Exercise): XmlNode {
  return createXmlNode('VBox', [
    createXmlNode('height', 10),
    createXmlNode('Text', createXmlFields({ style: 'Title', text: exercise.title })),
    createXmlNode(
      'Text',
      createXmlFields({ style: 'Subtitle', text: formatDescription(exercise) }),
    ),
  ]);
}

function createMeasureNodes({ bars }: ExportPart, tempoNode: XmlNode | undefined): XmlNode[] {
  const partNotes = bars.flat().map(({ note }) => note);
  const timeSignature = createXmlNode(
    'TimeSig',
    createXmlFields({ subtype: CUT_TIME_SUBTYPE, sigN: 2, sigD: 2 }),
  );
  return bars.map((notes, barIndex) => {
    const chords = notes.map((notated) => createChordNode(notated, partNotes));
    return createXmlNode('Measure', [
      createXmlNode('voice', barIndex === 0 ? [timeSignature, tempoNode, ...chords] : chords),
    ]);
  });
}

/** Returns an uncompressed MuseScore file. `tempo` counts half notes a minute. */
export function exportMuseScore(
  exercise: Exercise,
  tempo: number = DEFAULT_SETTINGS.tempo,
): string {
  const parts = listExportParts(exercise);
  const quartersPerSecond = (tempo * 2) / 60;
  const tempoNode = createXmlNode(
    'Tempo',
    createXmlFields({ tempo: quartersPerSecond, text: `Half note = ${tempo}` }),
  );
  const score = createXmlNode('Score', [
    createXmlNode('Division', TICKS_PER_QUARTER),
    createXmlNode('metaTag', exercise.title, { name: 'workTitle' }),
    ...parts.map(createPartNode),
    createXmlNode(
      'Staff',
      [createTitleFrame(exercise), ...createMeasureNodes(getItem(parts, 0), tempoNode)],
      { id: 1 },
    ),
    createXmlNode('Staff', createMeasureNodes(getItem(parts, 1), undefined), { id: 2 }),
  ]);
  return serializeXml(createXmlNode('museScore', [score], { version: FORMAT_VERSION }));
}
