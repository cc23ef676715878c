import { STYLE_WEIGHTS } from '../../config/solver';
import type { Note } from '../exercise/model';
import { STEPS } from '../music/interval';
import type { AnalyzedNote, LineContext } from '../rules/analysis';
import { listSpeciesRules, type Rule } from '../rules/catalogue';
import { createRuleIndex, type RuleIndex } from '../rules/ruleIndex';
import { includesViolation } from '../rules/violations';
import { appendNote, listCandidates } from './candidates';
import { getNoteCost } from './noteCost';
import type { SearchSpace } from './searchSpace';
import { createStylePlan, type StylePlan } from './stylePlan';
import { getTransitionCost } from './transitionCost';

/** A partial line: `last` links back through every earlier note. */
export interface SearchNode {
  readonly last: AnalyzedNote | undefined;
  /** The tick at which the next note starts. */
  readonly tick: number;
  readonly cost: number;
  /** The start tick of the note at which each caution arose, earliest first. */
  readonly cautionTicks: readonly number[];
}

/** One way to continue `parent`, with the total style cost. No rule has seen it yet. */
export interface Branch {
  readonly parent: SearchNode;
  readonly candidate: AnalyzedNote;
  readonly cost: number;
}

export interface Search {
  readonly space: SearchSpace;
  readonly plan: StylePlan;
  /** Rules that reject a note. */
  readonly forbiddenRules: RuleIndex;
  /** Rules that add `STYLE_WEIGHTS.caution` to the cost of a note. */
  readonly costlyRules: RuleIndex;
  /** Caches `getNoteCost` of each candidate, by start tick. */
  readonly scoredCandidates: Map<number, readonly Omit<Branch, 'parent'>[]>;
}

/** A computation that pauses between steps, so that its caller can slice or cancel it. */
export type SearchTask<Result> = Generator<void, Result, void>;

/** Faults are always forbidden, and so is each caution for which `forbidsCaution` is true. */
export function createSearch(
  space: SearchSpace,
  seed: number,
  forbidsCaution?: (rule: Rule) => boolean,
): Search {
  const rules = listSpeciesRules(space.context.species);
  const isForbidden = (rule: Rule) => rule.severity === 'fault' || forbidsCaution?.(rule);
  return {
    space,
    plan: createStylePlan(space.context, seed),
    forbiddenRules: createRuleIndex(rules.filter(isForbidden)),
    costlyRules: createRuleIndex(rules.filter((rule) => !isForbidden(rule))),
    scoredCandidates: new Map(),
  };
}

/** Returns the node that continues the written notes at `tick`. */
export function createRootNode({ writtenLine }: SearchSpace, tick: number): SearchNode {
  const last = writtenLine.filter(({ startTick }) => startTick < tick).at(-1);
  return { last, tick, cost: 0, cautionTicks: [] };
}

function listScoredCandidates({ space, plan, scoredCandidates }: Search, tick: number) {
  const scored =
    scoredCandidates.get(tick) ??
    listCandidates(space, tick).map((candidate) => ({
      candidate,
      cost: getNoteCost(candidate, space, plan),
    }));
  scoredCandidates.set(tick, scored);
  return scored;
}

/** Penalises a note before `written` that would add or remove the student's tie. */
function getTieChangeCost(previous: AnalyzedNote, written: Note, context: LineContext): number {
  return appendNote(written, previous, context).isTied === written.tiedFromPrevious
    ? 0
    : STYLE_WEIGHTS.changedWrittenTie;
}

/** Returns the written note after `parent`, or else every candidate within an octave of it. */
export function listBranches(search: Search, parent: SearchNode): Branch[] {
  const { context, writtenNotes } = search.space;
  const { last, tick } = parent;
  const written = writtenNotes.get(tick);
  const previous = last?.endTick === tick && !last.source.isRest ? last : undefined;
  const maxMove = written ? Infinity : STEPS.octave;
  const baseCost =
    parent.cost + (previous && written ? getTieChangeCost(previous, written, context) : 0);
  const branches: Branch[] = [];
  for (const { candidate, cost } of listScoredCandidates(search, tick)) {
    if (previous && Math.abs(candidate.step - previous.step) > maxMove) continue;
    const transitionCost = previous
      ? getTransitionCost(previous, candidate, context, search.plan)
      : 0;
    branches.push({ parent, candidate, cost: baseCost + cost + transitionCost });
  }
  return branches;
}

export function compareCosts(left: { cost: number }, right: { cost: number }): number {
  return left.cost - right.cost;
}

/** Counts the rules that `note` breaks and the written notes did not, up to `limit`. */
function countNewViolations(
  { context, writtenViolations }: SearchSpace,
  listRules: RuleIndex,
  note: AnalyzedNote,
  limit: number,
): number {
  let count = 0;
  for (const rule of listRules(note, context)) {
    if (rule.detect(note, context) && !includesViolation(writtenViolations, rule, note)) count++;
    if (count === limit) break;
  }
  return count;
}

/** Returns the node that `branch` leads to, or undefined when it breaks a forbidden rule. */
export function followBranch(
  { space, forbiddenRules }: Search,
  { parent, candidate, cost }: Branch,
): SearchNode | undefined {
  const note = appendNote(candidate.source, parent.last, space.context);
  if (countNewViolations(space, forbiddenRules, note, 1) > 0) return undefined;
  return { last: note, tick: note.endTick, cost, cautionTicks: parent.cautionTicks };
}

export function addCautionCost({ space, costlyRules }: Search, node: SearchNode): SearchNode {
  const { last, tick, cost, cautionTicks } = node;
  const count = last && countNewViolations(space, costlyRules, last, Infinity);
  if (!count) return node;
  return {
    last,
    tick,
    cost: cost + count * STYLE_WEIGHTS.caution,
    cautionTicks: cautionTicks.concat(Array<number>(count).fill(last.startTick)),
  };
}
