import { MAX_BACKTRACKING_EVALUATIONS } from '../../config/solver';
import {
  compareCosts,
  followBranch,
  listBranches,
  type Search,
  type SearchNode,
  type SearchTask,
} from './searchNode';

/**
 * Returns the first legal continuation of `root` up to `endTick`, trying notes in order of style
 * cost. Returns undefined when there is none within `MAX_BACKTRACKING_EVALUATIONS`.
 */
export function* findLegalContinuation(
  search: Search,
  root: SearchNode,
  endTick: number,
): SearchTask<SearchNode | undefined> {
  if (root.tick >= endTick) return root;
  const listCheapestLast = (node: SearchNode) =>
    listBranches(search, node).sort(compareCosts).reverse();
  const stack = listCheapestLast(root);
  for (let count = 0; count < MAX_BACKTRACKING_EVALUATIONS; count++) {
    const branch = stack.pop();
    if (!branch) break;
    const node = followBranch(search, branch);
    if (!node) continue;
    if (node.tick >= endTick) return node;
    stack.push(...listCheapestLast(node));
    yield;
  }
  return undefined;
}
