import { PROBE_TICK_COUNTS } from '../../config/solver';
import { getItem, sortBy } from '../collections';
import type { TickRange } from '../exercise/line';
import { getSlotTickCount } from '../exercise/species';
import { DURATION_TICKS, getBarStartTick } from '../music/duration';
import { findLegalContinuation } from './backtracking';
import { createRootNode, type Search, type SearchTask } from './searchNode';
import type { SearchSpace } from './searchSpace';

/** Returns the stretches that test `gap`: its endings with the notes after it, and its start. */
function listProbes({ context, gaps, endTick }: SearchSpace, gap: TickRange): TickRange[] {
  const followingEndTick = gaps[gaps.indexOf(gap) + 1]?.startTick ?? endTick;
  // Every candidate lies within one aligned block, so a probe from a block's start omits none.
  const blockTickCount = Math.max(DURATION_TICKS.half, getSlotTickCount(context.species));
  const endingTicks = PROBE_TICK_COUNTS.map((tickCount) => {
    const blockStartTick = Math.floor((gap.endTick - tickCount) / blockTickCount) * blockTickCount;
    return Math.max(gap.startTick, Math.min(blockStartTick, getBarStartTick(context.barCount)));
  });
  return [
    ...[...new Set(endingTicks)].map((startTick) => ({ startTick, endTick: followingEndTick })),
    {
      startTick: gap.startTick,
      endTick: Math.min(gap.endTick, gap.startTick + getItem(PROBE_TICK_COUNTS, -1)),
    },
  ];
}

/**
 * Returns a gap that no legal notes can fill. Rules are silent about unwritten notes, so a stretch
 * that fails on its own fails in every line. Testing short stretches first refutes a dead end in
 * a few evaluations, where a search from the first bar would try every way of reaching it.
 */
export function* findDeadEnd(search: Search): SearchTask<TickRange | undefined> {
  const { space } = search;
  for (const gap of sortBy(space.gaps, ({ startTick, endTick }) => endTick - startTick)) {
    for (const { startTick, endTick } of listProbes(space, gap)) {
      const continuation = yield* findLegalContinuation(
        search,
        createRootNode(space, startTick),
        endTick,
      );
      if (!continuation) return gap;
    }
  }
  return undefined;
}
