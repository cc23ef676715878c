import {
  HINT_BEAM_WIDTH,
  HINT_CANDIDATE_COUNT,
  HINT_LOOKAHEAD_TICK_COUNTS,
} from '../../config/solver';
import { sortBy } from '../collections';
import type { Edit } from '../exercise/edits';
import { findNextEmptyTick, getLine, type TickRange } from '../exercise/line';
import type { Counterpoint, Note } from '../exercise/model';
import { getFirstWritableTick } from '../exercise/openingRest';
import { DURATION_TICKS, getBarStartTick } from '../music/duration';
import { findLegalContinuation } from './backtracking';
import { findBestContinuation } from './beamSearch';
import { findDeadEnd } from './deadEnd';
import { formatHintReason, formatHintTitle } from './hintWording';
import { runTask } from './runTask';
import {
  addCautionCost,
  compareCosts,
  createRootNode,
  createSearch,
  followBranch,
  listBranches,
  type Search,
  type SearchNode,
} from './searchNode';
import { createSearchSpace, type SearchSpace } from './searchSpace';

export interface Hint {
  /** The proposed note, for preview. `edit` writes it. */
  readonly note: Note;
  readonly edit: Edit;
  readonly title: string;
  readonly reason: string;
}

export interface HintOptions {
  /** The cursor. Defaults to the first empty tick. */
  readonly tick?: number;
  /** 0 for the best note, 1 for the next best, and so on. */
  readonly rank?: number;
}

/** One plan for all hints, so that successive hints follow one contour. */
const HINT_SEED = 1;

/** Orders the legal notes at `tick` by the cost of the best few notes that can follow each. */
function rankCandidates(search: Search, tick: number): SearchNode[] {
  const { space } = search;
  const lookaheadTickCount = HINT_LOOKAHEAD_TICK_COUNTS[space.context.species];
  const horizonTick = Math.min(
    space.endTick,
    Math.ceil((tick + lookaheadTickCount) / DURATION_TICKS.half) * DURATION_TICKS.half,
  );
  const endTick =
    horizonTick >= getBarStartTick(space.context.barCount) ? space.endTick : horizonTick;
  const candidates = listBranches(search, createRootNode(space, tick))
    .filter(({ candidate }) => !candidate.source.isRest)
    .flatMap((branch) => followBranch(search, branch) ?? [])
    .map((node) => addCautionCost(search, node))
    .sort(compareCosts);
  const getLookaheadCost = (node: SearchNode) =>
    runTask(findBestContinuation(search, node, endTick, HINT_BEAM_WIDTH))?.cost ?? Number.MAX_VALUE;
  return [
    ...sortBy(candidates.slice(0, HINT_CANDIDATE_COUNT), getLookaheadCost),
    ...candidates.slice(HINT_CANDIDATE_COUNT),
  ];
}

/** Returns up to `count` of the best notes at `tick` from which `search` can reach `endTick`. */
function listViableCandidates(
  search: Search,
  tick: number,
  endTick: number,
  count: number,
): SearchNode[] {
  const viableCandidates: SearchNode[] = [];
  for (const candidate of rankCandidates(search, tick)) {
    if (runTask(findLegalContinuation(search, candidate, endTick))) {
      viableCandidates.push(candidate);
    }
    if (viableCandidates.length === count) break;
  }
  return viableCandidates;
}

/** Prefers notes that can close on the octave, then on any interval, then that fill the gap. */
function listHintCandidates(space: SearchSpace, tick: number, count: number): SearchNode[] {
  const octaveSearch = createSearch(space, HINT_SEED, ({ id }) => id === 'final-fifth');
  const lenientSearch = createSearch(space, HINT_SEED);
  let deadEnd: TickRange | undefined;
  for (const search of [octaveSearch, lenientSearch]) {
    deadEnd = runTask(findDeadEnd(search));
    const candidates = deadEnd ? [] : listViableCandidates(search, tick, space.endTick, count);
    if (candidates.length > 0) return candidates;
  }
  const [gap, nextGap] = space.gaps.filter(({ endTick }) => endTick > tick);
  if (gap === deadEnd) return [];
  return listViableCandidates(lenientSearch, tick, nextGap?.startTick ?? space.endTick, count);
}

/** Returns undefined when the line is complete, or has no legal note of that `rank`. */
export function suggestHint(
  exercise: Counterpoint,
  { tick = 0, rank = 0 }: HintOptions = {},
): Hint | undefined {
  const emptyTick = findNextEmptyTick(
    getLine(exercise),
    Math.max(tick, getFirstWritableTick(exercise.species)),
  );
  if (emptyTick === undefined) return undefined;
  const space = createSearchSpace(exercise);
  const note = listHintCandidates(space, emptyTick, rank + 1)[rank]?.last;
  if (!note) return undefined;
  const { step, accidental, duration } = note;
  return {
    note: note.source,
    edit: { type: 'write', tick: emptyTick, step, accidental, duration },
    title: formatHintTitle(note, space.context),
    reason: formatHintReason(note, space.context),
  };
}
