import { getItem, groupBy, sortBy } from '../../collections';
import type { InputError } from '../../InputError';
import { getEndTick, getStartTick } from '../../music/duration';
import { createBarError, type SourceNote } from './readPart';

export interface SeparatedVoices {
  /** Top to bottom, each in order of onset. */
  readonly voices: SourceNote[][];
  /** Bars in which a single note among two-note chords was given to both voices. */
  readonly unisonBars: number[];
}

export function createThirdVoiceError(bar: number): InputError {
  return createBarError(bar, 'has a third voice. Only one or two voices can be imported.');
}

/** Returns the first of `notes` that starts before its predecessor ends. */
function findOverlap(notes: readonly SourceNote[]): SourceNote | undefined {
  return notes.find(
    (note, index) => index > 0 && getStartTick(note) < getEndTick(getItem(notes, index - 1)),
  );
}

function splitChords(notes: readonly SourceNote[]): SeparatedVoices {
  const chords = [...groupBy(notes, getStartTick).values()].map((chord) =>
    sortBy(chord, ({ semitone }) => -semitone),
  );
  const voices = [
    chords.map((chord) => getItem(chord, 0)),
    chords.map((chord) => getItem(chord, -1)),
  ];
  const extraNote = chords.find((chord) => chord.length > 2)?.[0];
  if (extraNote) throw createThirdVoiceError(extraNote.bar);
  const overlap = voices.map(findOverlap).find(Boolean);
  if (overlap) {
    throw createBarError(
      overlap.bar,
      'has separate voices on a staff that also has chords. Use one or the other.',
    );
  }
  return {
    voices,
    unisonBars: chords.filter((chord) => chord.length === 1).map((chord) => getItem(chord, 0).bar),
  };
}

/** Separates the notes of one staff into voices, by voice number or by splitting its chords. */
export function separateVoices(staffNotes: readonly SourceNote[]): SeparatedVoices {
  const notes = sortBy(staffNotes, getStartTick);
  if (!findOverlap(notes)) return { voices: [notes], unisonBars: [] };
  const voices = sortBy([...groupBy(notes, ({ voice }) => voice)], ([voice]) => Number(voice)).map(
    ([, voiceNotes]) => voiceNotes,
  );
  return voices.some(findOverlap) ? splitChords(notes) : { voices, unisonBars: [] };
}
