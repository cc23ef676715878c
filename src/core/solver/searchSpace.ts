import { getCantus } from '../exercise/cantus';
import { getLineClef } from '../exercise/clefs';
import { findGaps, getLine, type TickRange } from '../exercise/line';
import type { Counterpoint, Note } from '../exercise/model';
import { createRest, getSoundingNotes } from '../exercise/note';
import { getWritableRange, type Clef, type StepRange } from '../music/clef';
import { getOnset, getStartTick, TICKS_PER_BAR } from '../music/duration';
import {
  analyzeLine,
  createLineContext,
  type AnalyzedNote,
  type LineContext,
} from '../rules/analysis';
import { findViolations, type Violation } from '../rules/violations';

/** Everything about one exercise that stays fixed during a search. */
export interface SearchSpace {
  readonly context: LineContext;
  readonly clef: Clef;
  readonly range: StepRange;
  readonly endTick: number;
  readonly gaps: readonly TickRange[];
  /** The written notes by start tick. */
  readonly writtenNotes: ReadonlyMap<number, Note>;
  readonly writtenLine: readonly AnalyzedNote[];
  /** What the written notes break by themselves. No choice of the search can remove these. */
  readonly writtenViolations: readonly Violation[];
  /** The rest with which Fux opens this species, if he does. */
  readonly openingRest: Note | undefined;
  /** Caches `listCandidates`, by start tick. */
  readonly candidates: Map<number, readonly AnalyzedNote[]>;
}

/** The id of every candidate. A note gets a UUID only when it is kept. */
export const CANDIDATE_ID = 'candidate';

export function createSearchSpace(counterpoint: Counterpoint): SearchSpace {
  const { species, position } = counterpoint;
  const line = getLine(counterpoint);
  const { notes } = line;
  const context = createLineContext(counterpoint);
  const clef = getLineClef(getCantus(counterpoint), position);
  const writtenLine = analyzeLine(notes, context);
  return {
    context,
    clef,
    range: getWritableRange(clef, getSoundingNotes(notes)),
    endTick: context.barCount * TICKS_PER_BAR,
    gaps: findGaps(line),
    writtenNotes: new Map(notes.map((note) => [getStartTick(note), note])),
    writtenLine,
    writtenViolations: findViolations(writtenLine, context),
    openingRest:
      species === 1 || species === 3 ? undefined : createRest(getOnset(0), 'half', CANDIDATE_ID),
    candidates: new Map(),
  };
}
