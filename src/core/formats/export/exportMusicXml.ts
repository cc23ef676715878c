import { APP_NAME, APP_VERSION } from '../../../config/app';
import { DEFAULT_SETTINGS } from '../../../config/settings';
import type { NotatedNote } from '../../engraving/notateLine';
import type { Exercise } from '../../exercise/model';
import type { Clef } from '../../music/clef';
import { DURATION_TICKS } from '../../music/duration';
import { getAlteration, getLetter, getOctave, type Pitch } from '../../music/pitch';
import { listExportParts, type ExportPart } from './exportParts';
import { createXmlFields, createXmlNode, serializeXml, type XmlNode } from './xml';

const DOCTYPE =
  '<!DOCTYPE score-partwise PUBLIC "-//Recordare//DTD MusicXML 4.0 Partwise//EN" "http://www.musicxml.org/dtds/partwise.dtd">';

const CLEF_FIELDS = {
  treble: { sign: 'G', line: 2 },
  treble8vb: { sign: 'G', line: 2, 'clef-octave-change': -1 },
  bass: { sign: 'F', line: 4 },
};

function createPitchNode({ step, accidental }: Pitch): XmlNode {
  const alteration = getAlteration(accidental);
  return createXmlNode('pitch', [
    createXmlNode('step', getLetter(step)),
    alteration !== 0 && createXmlNode('alter', alteration),
    createXmlNode('octave', getOctave(step)),
  ]);
}

function createNoteNode({ note, sign, isTieEnd, isTieStart, beam }: NotatedNote): XmlNode {
  const createTies = (name: string) => [
    isTieEnd && createXmlNode(name, [], { type: 'stop' }),
    isTieStart && createXmlNode(name, [], { type: 'start' }),
  ];
  return createXmlNode('note', [
    note.isRest
      ? createXmlNode('rest', [], note.duration === 'whole' ? { measure: 'yes' } : {})
      : createPitchNode(note),
    createXmlNode('duration', DURATION_TICKS[note.duration]),
    ...createTies('tie'),
    ...createXmlFields({ voice: 1, type: note.duration }),
    sign && createXmlNode('accidental', sign),
    beam && createXmlNode('beam', beam, { number: 1 }),
    (isTieEnd || isTieStart) && createXmlNode('notations', createTies('tied')),
  ]);
}

function createAttributesNode(clef: Clef): XmlNode {
  return createXmlNode('attributes', [
    createXmlNode('divisions', DURATION_TICKS.quarter),
    createXmlNode('key', createXmlFields({ fifths: 0 })),
    createXmlNode('time', createXmlFields({ beats: 2, 'beat-type': 2 }), { symbol: 'cut' }),
    createXmlNode('clef', createXmlFields(CLEF_FIELDS[clef])),
  ]);
}

function createTempoNode(tempo: number): XmlNode {
  const metronome = createXmlNode(
    'metronome',
    createXmlFields({ 'beat-unit': 'half', 'per-minute': tempo }),
  );
  const quartersPerMinute = tempo * 2;
  return createXmlNode(
    'direction',
    [
      createXmlNode('direction-type', [metronome]),
      createXmlNode('sound', [], { tempo: quartersPerMinute }),
    ],
    { placement: 'above' },
  );
}

function getPartAttributes(partIndex: number) {
  return { id: `P${partIndex + 1}` };
}

function createPartNode({ clef, bars }: ExportPart, partIndex: number, tempo: number): XmlNode {
  const finalBarline = createXmlNode('barline', createXmlFields({ 'bar-style': 'light-heavy' }), {
    location: 'right',
  });
  const measures = bars.map((notes, barIndex) =>
    createXmlNode(
      'measure',
      [
        barIndex === 0 && createAttributesNode(clef),
        barIndex === 0 && partIndex === 0 && createTempoNode(tempo),
        ...notes.map(createNoteNode),
        barIndex === bars.length - 1 && finalBarline,
      ],
      { number: barIndex + 1 },
    ),
  );
  return createXmlNode('part', measures, getPartAttributes(partIndex));
}

/** Returns MusicXML 4.0. `tempo` counts half notes a minute. */
export function exportMusicXml(exercise: Exercise, tempo: number = DEFAULT_SETTINGS.tempo): string {
  const parts = listExportParts(exercise);
  const partList = parts.map(({ name }, index) =>
    createXmlNode('score-part', createXmlFields({ 'part-name': name }), getPartAttributes(index)),
  );
  const content = [
    createXmlNode('work', createXmlFields({ 'work-title': exercise.title })),
    createXmlNode('identification', [
      createXmlNode('encoding', createXmlFields({ software: `${APP_NAME} ${APP_VERSION}` })),
    ]),
    createXmlNode('part-list', partList),
    ...parts.map((part, index) => createPartNode(part, index, tempo)),
  ];
  return serializeXml(createXmlNode('score-partwise', content, { version: '4.0' }), DOCTYPE);
}
