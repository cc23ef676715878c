import type { XmlElement } from '@rgrove/parse-xml';

import { InputError } from '../../InputError';
import {
  DURATION_TICKS,
  findDuration,
  TICKS_PER_BAR,
  type Duration,
  type Onset,
} from '../../music/duration';
import {
  getMidiNumber,
  parsePitch,
  SEMITONES_PER_OCTAVE,
  STEPS_PER_OCTAVE,
} from '../../music/pitch';
import { findChild, findText, listChildren } from './readDocument';

/** A pitch of any spelling, or a distance between two such pitches. */
export interface SpelledPitch {
  readonly step: number;
  readonly semitone: number;
}

/** A note at sounding pitch, where `semitone` is its MIDI number. */
export interface SourceNote extends SpelledPitch, Onset {
  readonly duration: Duration;
  /** True for a note longer than a whole note, whose `duration` is then `whole`. */
  readonly isBreve: boolean;
  readonly isTieEnd: boolean;
  readonly staff: string;
  readonly voice: string;
}

export interface SourcePart {
  readonly notes: SourceNote[];
  /** Key signatures at concert pitch; `fifths` is negative for flats. */
  readonly keys: { bar: number; fifths: number }[];
  /** Bars that end on a double or final barline. */
  readonly sectionEndBars: number[];
  /** Time signatures other than 2/2 and 4/4. */
  readonly foreignMeters: { bar: number; meter: string }[];
  transposition: SpelledPitch;
  /** The part's `divisions`: units of `duration` in a quarter note. */
  divisions: number;
}

const SUPPORTED_METERS = ['2/2', '4/4'];

export function createBarError(bar: number, problem: string): InputError {
  return new InputError(`Bar ${bar} ${problem}`);
}

function readAttributes(element: XmlElement, bar: number, part: SourcePart): void {
  part.divisions = Number(findText(element, 'divisions') ?? part.divisions);
  const transpose = findChild(element, 'transpose');
  if (transpose) {
    const readAmount = (name: string) => Number(findText(transpose, name) ?? 0);
    const octaveCount = readAmount('octave-change');
    part.transposition = {
      step: readAmount('diatonic') + octaveCount * STEPS_PER_OCTAVE,
      semitone: readAmount('chromatic') + octaveCount * SEMITONES_PER_OCTAVE,
    };
  }
  const writtenFifths = findText(element, 'key', 'fifths');
  if (writtenFifths) {
    part.keys.push({ bar, fifths: Number(writtenFifths) + countFifths(part.transposition) });
  }
  const beats = findText(element, 'time', 'beats');
  const meter = `${beats}/${findText(element, 'time', 'beat-type')}`;
  if (beats && !SUPPORTED_METERS.includes(meter)) part.foreignMeters.push({ bar, meter });
}

/** Returns how far `distance` moves a key along the circle of fifths. */
export function countFifths(distance: SpelledPitch): number {
  return STEPS_PER_OCTAVE * distance.semitone - SEMITONES_PER_OCTAVE * distance.step;
}

/** Multiplies before it divides, which keeps the result exact for any `divisions`. */
function readTickCount(element: XmlElement, bar: number, { divisions }: SourcePart): number {
  const tickCount = (Number(findText(element, 'duration')) * DURATION_TICKS.quarter) / divisions;
  if (!Number.isFinite(tickCount)) {
    throw createBarError(bar, 'has a note without a readable length.');
  }
  return tickCount;
}

function readPitch(element: XmlElement, bar: number, { transposition }: SourcePart): SpelledPitch {
  const pitch = findChild(element, 'pitch');
  const name = `${findText(pitch, 'step')}${findText(pitch, 'octave')}`;
  if (!/^[A-G]\d$/.test(name)) throw createBarError(bar, 'has a note without a readable pitch.');
  const natural = parsePitch(name);
  const step = natural.step + transposition.step;
  const semitone =
    getMidiNumber(natural) + Number(findText(pitch, 'alter') ?? 0) + transposition.semitone;
  if (!Number.isInteger(step) || !Number.isInteger(semitone)) {
    throw createBarError(bar, 'has a note between the semitones.');
  }
  return { step, semitone };
}

function assertPlainNote(element: XmlElement, bar: number): void {
  if (findChild(element, 'grace') ?? findChild(element, 'cue')) {
    throw createBarError(bar, 'has a grace or cue note, which species counterpoint does not use.');
  }
  if (findChild(element, 'time-modification')) {
    throw createBarError(bar, 'has a tuplet, which species counterpoint does not use.');
  }
}

function readNote(
  element: XmlElement,
  bar: number,
  offset: number,
  tickCount: number,
  part: SourcePart,
): SourceNote {
  // A final breve often gets a time signature of its own.
  const isBreve = offset === 0 && tickCount >= 2 * TICKS_PER_BAR;
  const [foreignMeter] = part.foreignMeters;
  if (foreignMeter && !(isBreve && foreignMeter.bar === bar)) {
    throw createBarError(
      foreignMeter.bar,
      `has a ${foreignMeter.meter} time signature. Only 2/2 and 4/4 can be imported.`,
    );
  }
  if (findChild(element, 'dot')) {
    throw createBarError(bar, 'has a dotted note. Write it as two tied notes.');
  }
  const duration = isBreve ? 'whole' : findDuration(tickCount);
  if (!duration || !Number.isInteger(offset)) {
    throw createBarError(bar, 'has a value other than a whole, half, quarter or eighth.');
  }
  if (offset < 0 || offset + DURATION_TICKS[duration] > TICKS_PER_BAR) {
    throw createBarError(bar, 'holds more than its time signature allows.');
  }

  const ties = [
    ...listChildren(element, 'tie'),
    ...listChildren(findChild(element, 'notations'), 'tied'),
  ];
  return {
    ...readPitch(element, bar, part),
    bar,
    beat: offset / TICKS_PER_BAR,
    duration,
    isBreve,
    isTieEnd: ties.some(({ attributes }) => attributes.type === 'stop'),
    staff: findText(element, 'staff') ?? '1',
    voice: findText(element, 'voice') ?? '1',
  };
}

function readMeasure(measure: XmlElement, bar: number, part: SourcePart): void {
  let offset = 0;
  let chordOffset = 0;
  for (const element of listChildren(measure)) {
    if (element.name === 'attributes') readAttributes(element, bar, part);
    if (element.name === 'backup') offset = Math.max(0, offset - readTickCount(element, bar, part));
    if (element.name === 'forward') offset += readTickCount(element, bar, part);
    if (element.name === 'barline' && findText(element, 'bar-style')?.startsWith('light-')) {
      part.sectionEndBars.push(element.attributes.location === 'left' ? bar - 1 : bar);
    }
    if (element.name !== 'note') continue;

    assertPlainNote(element, bar);
    const tickCount = readTickCount(element, bar, part);
    if (!findChild(element, 'chord')) {
      chordOffset = offset;
      offset += tickCount;
    }
    if (!findChild(element, 'rest')) {
      part.notes.push(readNote(element, bar, chordOffset, tickCount, part));
    }
  }
}

/** Reads the notes of a `part` element. Lyrics, dynamics and other markings are ignored. */
export function readPart(element: XmlElement): SourcePart {
  const part: SourcePart = {
    notes: [],
    keys: [],
    sectionEndBars: [],
    foreignMeters: [],
    transposition: { step: 0, semitone: 0 },
    divisions: 1,
  };
  listChildren(element, 'measure').forEach((measure, index) =>
    readMeasure(measure, index + 1, part),
  );
  return part;
}
