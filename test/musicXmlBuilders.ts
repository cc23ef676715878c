import type { Note } from '../src/core/exercise/model';
import { parseLine } from '../src/core/exercise/notation';
import { DURATION_TICKS } from '../src/core/music/duration';
import { getAlteration, getLetter, getOctave } from '../src/core/music/pitch';

// Writes small MusicXML files the way notation programs do, independently of the app's exporter.

export const TEST_CANTUS = 'D4 | F4 | G4 | E4 | D4';

interface NoteOptions {
  readonly divisions?: number;
  /** XML added to the start and to the end of each `note` element. */
  readonly prefix?: string;
  readonly suffix?: string;
}

/** Returns the `note` elements of each bar of `line`, which is in `parseLine` notation. */
export function buildXmlBars(
  line: string,
  { divisions = 2, prefix = '', suffix = '' }: NoteOptions = {},
): string[] {
  const buildNote = (note: Note) => {
    const pitch = `<pitch><step>${getLetter(note.step)}</step><alter>${getAlteration(note.accidental)}</alter><octave>${getOctave(note.step)}</octave></pitch>`;
    const duration = `<duration>${(DURATION_TICKS[note.duration] * divisions) / 2}</duration>`;
    return `<note>${prefix}${note.isRest ? '<rest/>' : pitch}${duration}${note.tiedFromPrevious ? '<tie type="stop"/>' : ''}${suffix}</note>`;
  };
  // Notes are dealt out by token count, so that a bar can be overfull.
  const notes = parseLine(line);
  return line.split('|').map((barText) =>
    notes
      .splice(0, barText.match(/\S+/g)?.length ?? 0)
      .map(buildNote)
      .join(''),
  );
}

/** Joins the bars of two voices, with `separator` between them in each bar. */
export function mergeXmlBars(
  first: string[],
  second: string[],
  separator = '<backup><duration>8</duration></backup>',
): string[] {
  return first.map((bar, index) => `${bar}${separator}${second[index] ?? ''}`);
}

export interface XmlPart {
  readonly bars: readonly string[];
  readonly name?: string;
  readonly divisions?: number;
  readonly meter?: string;
  readonly attributes?: string;
}

function buildPart(
  { bars, divisions = 2, meter = '2/2', attributes = '' }: XmlPart,
  index: number,
): string {
  const [beats, beatType] = meter.split('/');
  const header = `<attributes><divisions>${divisions}</divisions><time><beats>${beats}</beats><beat-type>${beatType}</beat-type></time>${attributes}</attributes>`;
  return `<part id="P${index}">${bars.map((bar, barIndex) => `<measure number="${barIndex + 1}">${barIndex === 0 ? header : ''}${bar}</measure>`).join('\n')}</part>`;
}

export function buildMusicXml(parts: readonly XmlPart[], title = 'Test'): string {
  const partList = parts.map(
    ({ name = '' }, index) =>
      `<score-part id="P${index}"><part-name>${name}</part-name></score-part>`,
  );
  return `<?xml version="1.0"?>\n<score-partwise version="3.1"><movement-title>${title}</movement-title><part-list>${partList.join('')}</part-list>${parts.map(buildPart).join('\n')}</score-partwise>`;
}
