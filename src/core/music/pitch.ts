import { getItem } from '../collections';

export const ACCIDENTALS = ['none', 'flat', 'natural', 'sharp'] as const;
export type Accidental = (typeof ACCIDENTALS)[number];

export interface Pitch {
  /** Diatonic steps from C4. */
  readonly step: number;
  /** `none` sounds as `natural`. */
  readonly accidental: Accidental;
}

export const STEPS_PER_OCTAVE = 7;
export const SEMITONES_PER_OCTAVE = 12;
export const LETTERS = 'CDEFGAB';
/** Semitones from the tonic to each degree of a major scale. */
export const MAJOR_SCALE_SEMITONES = [0, 2, 4, 5, 7, 9, 11];

const MIDDLE_C_OCTAVE = 4;

const SYMBOLS = { none: '', flat: '♭', natural: '', sharp: '♯' };

/** Returns 0 for any C, up to 6 for any B. */
export function getLetterIndex(step: number): number {
  return ((step % STEPS_PER_OCTAVE) + STEPS_PER_OCTAVE) % STEPS_PER_OCTAVE;
}

export function getLetter(step: number): string {
  return LETTERS.charAt(getLetterIndex(step));
}

export function getOctave(step: number): number {
  return MIDDLE_C_OCTAVE + Math.floor(step / STEPS_PER_OCTAVE);
}

function getStep(letter: string, octave: number): number {
  return LETTERS.indexOf(letter) + (octave - MIDDLE_C_OCTAVE) * STEPS_PER_OCTAVE;
}

/** Returns the step named `letter` that is closest to `referenceStep`. */
export function findNearestStep(letter: string, referenceStep: number): number {
  const distanceUp = getLetterIndex(LETTERS.indexOf(letter) - referenceStep);
  return referenceStep + (distanceUp <= 3 ? distanceUp : distanceUp - STEPS_PER_OCTAVE);
}

/** Returns the semitones that `accidental` adds to a natural note. */
export function getAlteration(accidental: Accidental): number {
  if (accidental === 'flat') return -1;
  return accidental === 'sharp' ? 1 : 0;
}

/** Returns undefined unless `alteration` is -1, 0 or 1. */
export function findAccidental(alteration: number): Accidental | undefined {
  return ACCIDENTALS.find((accidental) => getAlteration(accidental) === alteration);
}

export function getMidiNumber({ step, accidental }: Pitch): number {
  const naturalSemitones = getItem(MAJOR_SCALE_SEMITONES, getLetterIndex(step));
  return (
    (getOctave(step) + 1) * SEMITONES_PER_OCTAVE + naturalSemitones + getAlteration(accidental)
  );
}

/** Returns a small integer that is equal for equally spelled pitches. */
export function getPitchKey({ step, accidental }: Pitch): number {
  return step * 3 + getAlteration(accidental);
}

export function isSamePitch(first: Pitch, second: Pitch): boolean {
  return getPitchKey(first) === getPitchKey(second);
}

/** Returns the name without an octave, such as "B♭". */
export function formatPitchClass(pitch: Pitch): string {
  return getLetter(pitch.step) + SYMBOLS[pitch.accidental];
}

/** Returns scientific pitch notation, such as "C♯5". */
export function formatPitch(pitch: Pitch): string {
  return `${formatPitchClass(pitch)}${getOctave(pitch.step)}`;
}

const ACCIDENTALS_BY_SIGN: Record<string, Accidental> = { b: 'flat', n: 'natural', '#': 'sharp' };

/** Parses ASCII pitch notation: "D4", "Bb3", "Bn3" or "C#5". */
export function parsePitch(text: string): Pitch {
  const [, letter, sign = '', octave] = /^([A-G])([bn#]?)(\d)$/.exec(text) ?? [];
  if (!letter) throw new SyntaxError(`text "${text}" is not a pitch such as D4, Bb3 or C#5`);
  return { step: getStep(letter, Number(octave)), accidental: ACCIDENTALS_BY_SIGN[sign] ?? 'none' };
}
