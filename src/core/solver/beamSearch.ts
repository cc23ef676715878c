import { BEAM_COST_MARGIN } from '../../config/solver';
import {
  addCautionCost,
  compareCosts,
  followBranch,
  listBranches,
  type Branch,
  type Search,
  type SearchNode,
  type SearchTask,
} from './searchNode';

function hasEnding(nodes: readonly SearchNode[], { parent, candidate }: Branch): boolean {
  return nodes.some(
    ({ last }) =>
      last?.step === candidate.step &&
      last.accidental === candidate.accidental &&
      last.startTick === candidate.startTick &&
      last.lastWritten?.step === parent.last?.step,
  );
}

/**
 * Returns the `width` cheapest legal nodes of `branches` with different endings. Rules are the
 * expensive part, so they run in order of style cost and only until the beam is full.
 */
function selectBeam(search: Search, branches: Branch[], width: number): SearchNode[] {
  const cleanNodes: SearchNode[] = [];
  const cautionedNodes: SearchNode[] = [];
  for (const branch of branches.sort(compareCosts)) {
    if (branch.cost > (cleanNodes[0]?.cost ?? Infinity) + BEAM_COST_MARGIN) break;
    if (hasEnding(cleanNodes, branch)) continue;
    const legalNode = followBranch(search, branch);
    if (!legalNode) continue;
    const node = addCautionCost(search, legalNode);
    (node === legalNode ? cleanNodes : cautionedNodes).push(node);
    if (cleanNodes.length === width) break;
  }
  return cleanNodes.concat(cautionedNodes).sort(compareCosts).slice(0, width);
}

/** Returns the cheapest continuation of `root` up to `endTick` that a beam of `width` finds. */
export function* findBestContinuation(
  search: Search,
  root: SearchNode,
  endTick: number,
  width: number,
): SearchTask<SearchNode | undefined> {
  let beam: SearchNode[] = [root];
  // Notes of different lengths compete at the tick on which they end.
  let openBranches: Branch[] = [];
  for (let tick = root.tick; tick < endTick;) {
    openBranches = openBranches.concat(...beam.map((node) => listBranches(search, node)));
    const nextTick = openBranches.reduce(
      (earliest, { candidate }) => Math.min(earliest, candidate.endTick),
      Infinity,
    );
    beam = selectBeam(
      search,
      openBranches.filter(({ candidate }) => candidate.endTick === nextTick),
      width,
    );
    openBranches = openBranches.filter(({ candidate }) => candidate.endTick > nextTick);
    tick = nextTick;
    yield;
  }
  return beam[0];
}
