import { BEAM_WIDTHS, REWIND_BAR_COUNTS } from '../../config/solver';
import { getItem } from '../collections';
import type { TickRange } from '../exercise/line';
import type { Counterpoint, Note } from '../exercise/model';
import { createNote } from '../exercise/note';
import { getBarStartTick, getOnset } from '../music/duration';
import type { AnalyzedNote } from '../rules/analysis';
import { findLegalContinuation } from './backtracking';
import { findBestContinuation } from './beamSearch';
import { findDeadEnd } from './deadEnd';
import { runTaskInSlices, type Interruption, type SliceOptions } from './runTask';
import {
  createRootNode,
  createSearch,
  type Search,
  type SearchNode,
  type SearchTask,
} from './searchNode';
import { CANDIDATE_ID, createSearchSpace } from './searchSpace';

type SearchOutcome =
  | { readonly status: 'completed'; readonly notes: Note[] }
  /** `noteId` is the written note that the student should look at. */
  | { readonly status: 'blocked'; readonly noteId: string | undefined };

export type CompletionResult = SearchOutcome | Interruption;

export interface CompletionOptions extends SliceOptions {
  /** Equal seeds give equal lines. */
  readonly seed?: number;
}

function collectNotes(lastNote: AnalyzedNote | undefined): Note[] {
  const notes: Note[] = [];
  for (let note = lastNote; note; note = note.lastWritten) {
    const { source, isTied } = note;
    if (source.id === CANDIDATE_ID) notes.push({ ...createNote(source), isGenerated: true });
    else {
      notes.push(
        source.tiedFromPrevious === isTied ? source : { ...source, tiedFromPrevious: isTied },
      );
    }
  }
  return notes.reverse();
}

/** Returns the note before `gap` when no notes can follow it, otherwise the note after `gap`. */
function* findBlockingNote(search: Search, gap: TickRange): SearchTask<Note | undefined> {
  const root = createRootNode(search.space, gap.startTick);
  const continuation = yield* findLegalContinuation(search, root, gap.endTick);
  return (continuation && search.space.writtenNotes.get(gap.endTick)) ?? root.last?.source;
}

/** Returns the node of `line` that is `barCount` bars before its first caution. */
function rewindLine(line: SearchNode, barCount: number, root: SearchNode): SearchNode {
  const tick = getBarStartTick(getOnset(getItem(line.cautionTicks, 0)).bar - barCount);
  let { last } = line;
  while (last && last.startTick >= tick) last = last.lastWritten;
  return tick <= root.tick ? root : { ...root, last, tick };
}

/**
 * Searches with a beam. While the line has a caution, searches again from an earlier bar with a
 * new plan, and finally backtracks with every caution forbidden.
 */
function* findLowCostLine(search: Search, root: SearchNode): SearchTask<SearchNode | undefined> {
  const { space, plan } = search;
  const width = BEAM_WIDTHS[space.context.species];
  let best = yield* findBestContinuation(search, root, space.endTick, width);
  for (const [index, barCount] of REWIND_BAR_COUNTS.entries()) {
    if (best?.cautionTicks.length === 0) break;
    const start = best ? rewindLine(best, barCount, root) : root;
    // Without `best`, every line of the last beam ran into a fault, so the next one is wider.
    const retryWidth = best ? width : width * (index + 2);
    const line = yield* findBestContinuation(
      createSearch(space, plan.seed + index + 1),
      start,
      space.endTick,
      retryWidth,
    );
    if (line && line.cautionTicks.length <= (best?.cautionTicks.length ?? Infinity)) best = line;
  }
  if (best?.cautionTicks.length === 0) return best;
  const strictSearch = createSearch(space, plan.seed, () => true);
  return (yield* findLegalContinuation(strictSearch, root, space.endTick)) ?? best;
}

function* searchCompletion(exercise: Counterpoint, seed: number): SearchTask<SearchOutcome> {
  const space = createSearchSpace(exercise);
  const fault = space.writtenViolations.find(({ rule }) => rule.severity === 'fault');
  if (fault) return { status: 'blocked', noteId: fault.anchor.source.id };

  // Each seed reserves one plan for the first search and one for each retry.
  const search = createSearch(space, seed * (REWIND_BAR_COUNTS.length + 1));
  const deadEnd = yield* findDeadEnd(search);
  if (deadEnd) return { status: 'blocked', noteId: (yield* findBlockingNote(search, deadEnd))?.id };

  // A beam can miss every legal line, so backtracking is the fallback.
  const root = createRootNode(space, space.gaps[0]?.startTick ?? space.endTick);
  const line =
    (yield* findLowCostLine(search, root)) ??
    (yield* findLegalContinuation(search, root, space.endTick));
  return line
    ? { status: 'completed', notes: collectNotes(line.last) }
    : { status: 'blocked', noteId: exercise.notes.at(-1)?.id };
}

/** Fills every gap of `exercise` without a fault, keeping its written notes. */
export function completeLine(
  exercise: Counterpoint,
  options: CompletionOptions = {},
): Promise<CompletionResult> {
  return runTaskInSlices(searchCompletion(exercise, options.seed ?? 0), options);
}
