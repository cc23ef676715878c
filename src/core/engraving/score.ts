import { getCantus } from '../exercise/cantus';
import { getCantusClef, getLineClef } from '../exercise/clefs';
import { getLine } from '../exercise/line';
import type { CantusNote, Counterpoint, Line, Note, Position } from '../exercise/model';
import { createNote } from '../exercise/note';
import type { Clef } from '../music/clef';

/** What the engraver draws: an editable line and, unless that line is itself one, a cantus. */
export interface Score {
  readonly line: Line;
  readonly lineClef: Clef;
  readonly position: Position;
  readonly cantus?: { readonly notes: readonly CantusNote[]; readonly clef: Clef };
}

export function createScore(counterpoint: Counterpoint): Score {
  const cantus = getCantus(counterpoint);
  const { position } = counterpoint;
  return {
    line: getLine(counterpoint),
    lineClef: getLineClef(cantus, position),
    position,
    cantus: { notes: cantus.notes, clef: getCantusClef(cantus) },
  };
}

/** Returns a cantus note as a whole note, whose id is derived from its bar. */
export function convertCantusNote(cantusNote: CantusNote): Note {
  return createNote({ ...cantusNote, beat: 0, duration: 'whole' }, `cantus-${cantusNote.bar}`);
}
