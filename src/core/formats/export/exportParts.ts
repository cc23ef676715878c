import { sortBy } from '../../collections';
import { notateLine, type NotatedNote } from '../../engraving/notateLine';
import { convertCantusNote, createScore } from '../../engraving/score';
import { getCantus } from '../../exercise/cantus';
import { getCantusClef } from '../../exercise/clefs';
import { findGaps } from '../../exercise/line';
import type { Counterpoint, Line, Note } from '../../exercise/model';
import { createRest } from '../../exercise/note';
import type { Clef } from '../../music/clef';
import {
  DURATION_TICKS,
  DURATIONS,
  getEndTick,
  getOnset,
  getStartTick,
  TICKS_PER_BAR,
  type Duration,
  type Onset,
} from '../../music/duration';

/** One staff of an exported score. Every bar is exactly full. */
export interface ExportPart {
  readonly name: string;
  readonly clef: Clef;
  readonly bars: readonly (readonly NotatedNote[])[];
}

const PART_NAMES = { cantus: 'Cantus firmus', line: 'Counterpoint' };

/** Divides a stretch into values that each start on a multiple of their own length. */
function divideTicks(startTick: number, endTick: number): (Onset & { duration: Duration })[] {
  const duration = DURATIONS.find(
    (candidate) =>
      startTick % DURATION_TICKS[candidate] === 0 &&
      startTick + DURATION_TICKS[candidate] <= endTick,
  );
  return duration
    ? [
        { ...getOnset(startTick), duration },
        ...divideTicks(startTick + DURATION_TICKS[duration], endTick),
      ]
    : [];
}

/** Writes a note across the barline as tied notes, which end by `limitTick` at the latest. */
function splitAtBarline(note: Note, limitTick: number): Note[] {
  if (getEndTick(note) <= note.bar * TICKS_PER_BAR) return [note];
  return divideTicks(getStartTick(note), Math.min(getEndTick(note), limitTick)).map(
    (piece, index) => ({ ...note, ...piece, tiedFromPrevious: index > 0 || note.tiedFromPrevious }),
  );
}

function fillLine(line: Line): Note[] {
  const notes = line.notes.flatMap((note, index) => {
    const next = line.notes[index + 1];
    return splitAtBarline(note, next ? getStartTick(next) : line.barCount * TICKS_PER_BAR);
  });
  const rests = findGaps({ ...line, notes })
    .flatMap(({ startTick, endTick }) => divideTicks(startTick, endTick))
    .map((piece) => createRest(piece, piece.duration, 'unwritten'));
  return sortBy([...notes, ...rests], getStartTick);
}

/** Returns the two parts, the higher one first. */
export function listExportParts(counterpoint: Counterpoint): ExportPart[] {
  const { line, lineClef } = createScore(counterpoint);
  const cantus = getCantus(counterpoint);
  const linePart = {
    name: PART_NAMES.line,
    clef: lineClef,
    bars: notateLine(fillLine(line), line.barCount),
  };
  const cantusPart = {
    name: PART_NAMES.cantus,
    clef: getCantusClef(cantus),
    bars: notateLine(cantus.notes.map(convertCantusNote), line.barCount),
  };
  return counterpoint.position === 'above' ? [linePart, cantusPart] : [cantusPart, linePart];
}
