import { createRange, getItem, groupBy, sortBy, sumBy } from '../../collections';
import type { Cantus, Position, Species } from '../../exercise/model';
import { validateCantus } from '../../exercise/validateCantus';
import { InputError } from '../../InputError';
import type { Duration } from '../../music/duration';
import { STEPS } from '../../music/interval';
import { findModalAccidental, MODES, type Mode } from '../../music/mode';
import { findAccidental } from '../../music/pitch';
import { countFifths, createBarError, type SourceNote } from './readPart';
import type { SourceScore, SourceVoice } from './readSourceScore';
import { findModeShift, getShiftedAlteration, shiftNote } from './transposition';

/** How a `SourceScore` is read as an exercise. The review screen can change each value. */
export interface ImportChoices {
  /** Index into `SourceScore.voices`. */
  readonly cantusIndex: number;
  readonly mode: Mode;
  readonly position: Position;
  readonly species: Species;
}

const CANTUS_NAME_PATTERN = /cantus|\bc\.? ?f\b/i;

/** A value that fills more than this share of the written bars decides the species. */
const DOMINANT_BAR_SHARE = 0.75;
const SYNCOPATED_BAR_SHARE = 1 / 3;

export function getLineNotes(score: SourceScore, cantusIndex: number): readonly SourceNote[] {
  return score.voices[1 - cantusIndex]?.notes ?? [];
}

/** Returns the voice `cantusIndex` as a cantus in `mode`. Throws when it cannot be one. */
export function readCantus(score: SourceScore, cantusIndex: number, mode: Mode): Cantus {
  const { notes } = getItem(score.voices, cantusIndex);
  const shift = findModeShift(getItem(notes, -1), mode);
  const validation = validateCantus(notes.map((note) => shiftNote(note, shift)));
  if (validation.isValid) return validation.cantus;
  throw new InputError(
    validation.message +
      (countFifths(shift) === 0
        ? ''
        : ' These names are the notes after transposing to white notes.'),
  );
}

/** Returns the mode whose transposition to white notes cancels the key signature. */
function guessMode(score: SourceScore, cantusIndex: number): Mode {
  const finalNote = getItem(getItem(score.voices, cantusIndex).notes, -1);
  const mode = MODES.find(
    (candidate) => countFifths(findModeShift(finalNote, candidate)) + score.fifths === 0,
  );
  if (!mode) {
    throw createBarError(
      finalNote.bar,
      'ends the cantus on a note that is not the final of one of the six modes.',
    );
  }
  return mode;
}

/** Returns the guessed mode and each other one in which the cantus needs no accidental but B♭. */
export function listModeOptions(score: SourceScore, cantusIndex: number): Mode[] {
  const { notes } = getItem(score.voices, cantusIndex);
  const guessedMode = guessMode(score, cantusIndex);
  return MODES.filter((mode) => {
    const shift = findModeShift(getItem(notes, -1), mode);
    const isModal = (note: SourceNote) =>
      ['none', findModalAccidental(note.step + shift.step, mode, Infinity) ?? 'none'].includes(
        findAccidental(getShiftedAlteration(note, shift)) ?? '',
      );
    return mode === guessedMode || notes.every(isModal);
  });
}

function guessSpecies(notes: readonly SourceNote[], barCount: number): Species {
  const bars = [
    ...groupBy(
      notes.filter(({ bar }) => bar < barCount),
      ({ bar }) => bar,
    ).values(),
  ];
  const isDominant = (duration: Duration) =>
    bars.filter((barNotes) => barNotes.every((note) => note.duration === duration)).length >
    bars.length * DOMINANT_BAR_SHARE;
  if (bars.length === 0 || isDominant('whole')) return 1;
  if (isDominant('quarter')) return 3;
  if (!isDominant('half')) return 5;
  return notes.filter(({ isTieEnd }) => isTieEnd).length >= bars.length * SYNCOPATED_BAR_SHARE
    ? 4
    : 2;
}

/** Goes by the mean distance from the cantus, and by staff order where the voices interweave. */
function guessPosition(score: SourceScore, cantusIndex: number): Position {
  const lineNotes = getLineNotes(score, cantusIndex);
  if (lineNotes.length === 0) return score.hasEmptyLowerPart ? 'below' : 'above';
  const cantusNotes = getItem(score.voices, cantusIndex).notes;
  const meanDistance =
    sumBy(lineNotes, ({ step, bar }) => step - getItem(cantusNotes, bar - 1).step) /
    lineNotes.length;
  const isAbove = Math.abs(meanDistance) < STEPS.third ? cantusIndex === 1 : meanDistance > 0;
  return isAbove ? 'above' : 'below';
}

/** Returns the reading with voice `cantusIndex` as the cantus. Throws when it cannot be one. */
function guessChoices(score: SourceScore, cantusIndex: number): ImportChoices {
  const { notes } = getItem(score.voices, cantusIndex);
  const irregularBar = createRange(1, score.barCount).find(
    (bar) => notes[bar - 1]?.bar !== bar || notes[bar - 1]?.duration !== 'whole',
  );
  if (irregularBar || notes.length === 0) {
    throw createBarError(
      irregularBar ?? 1,
      'has no whole note for the cantus firmus. One voice must have a whole note in every bar, and a file can hold only one exercise.',
    );
  }
  const mode = guessMode(score, cantusIndex);
  readCantus(score, cantusIndex, mode);
  return {
    cantusIndex,
    mode,
    position: guessPosition(score, cantusIndex),
    species: guessSpecies(getLineNotes(score, cantusIndex), score.barCount),
  };
}

/** Returns one reading for each voice that can be the cantus, the likeliest first. */
export function listReadings(score: SourceScore): ImportChoices[] {
  const getLikelihood = ({ partName, notes }: SourceVoice) =>
    notes.filter(({ duration }) => duration === 'whole').length +
    Number(CANTUS_NAME_PATTERN.test(partName));
  // Of two equally likely voices, the lower one comes first.
  const indexes = sortBy(
    [...score.voices.keys()].reverse(),
    (index) => -getLikelihood(getItem(score.voices, index)),
  );
  const errors: unknown[] = [];
  const readings = indexes.flatMap((index) => {
    try {
      return guessChoices(score, index);
    } catch (error) {
      errors.push(error);
      return [];
    }
  });
  if (readings.length === 0) throw errors[0];
  return readings;
}
