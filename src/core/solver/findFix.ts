import {
  FIX_WINDOW_NOTE_COUNT,
  MAX_FIX_CANDIDATES,
  MAX_FIX_VERIFICATIONS,
} from '../../config/solver';
import { getItem, sortBy, sumBy } from '../collections';
import { applyEdits, type Edit } from '../exercise/edits';
import { getLine } from '../exercise/line';
import type { Counterpoint, Line, Note } from '../exercise/model';
import { analyzeLine } from '../rules/analysis';
import { getRule, type Rule } from '../rules/catalogue';
import type { Finding } from '../rules/finding';
import { findViolations, includesViolation, type Violation } from '../rules/violations';
import { listPairCandidates, listSingleCandidates, type FixCandidate } from './fixCandidates';
import { describeFix, type FixWording } from './fixWording';
import { createSearchSpace, type SearchSpace } from './searchSpace';

export interface Fix extends FixWording {
  readonly edits: readonly Edit[];
  /** The whole line after `edits`. */
  readonly notes: readonly Note[];
  /** The edited notes in their new state, for preview. */
  readonly changedNotes: readonly Note[];
}

interface FixSearch {
  readonly space: SearchSpace;
  readonly line: Line;
  readonly rule: Rule;
  /** The violations that make up the finding. */
  readonly targets: readonly Violation[];
}

/** A new caution outweighs any remaining fault, which outweighs the size of any edit. */
const NEW_CAUTION_COST = 1000;
const REMAINING_FAULT_COST = 50;

/** Returns Infinity when `violations` keep the finding, move it elsewhere or add a fault. */
function getViolationCost(
  { space, rule, targets }: FixSearch,
  violations: readonly Violation[],
): number {
  return sumBy(violations, ({ rule: brokenRule, anchor }) => {
    const isFault = brokenRule.severity === 'fault';
    if (includesViolation(targets, brokenRule, anchor)) return Infinity;
    if (includesViolation(space.writtenViolations, brokenRule, anchor)) {
      return isFault ? REMAINING_FAULT_COST : 0;
    }
    return isFault || brokenRule === rule ? Infinity : NEW_CAUTION_COST;
  });
}

/** Evaluates only the edited notes and the `followingCount` notes after them. */
function getLocalCost(
  search: FixSearch,
  { edits, firstIndex, lastIndex, size }: FixCandidate,
  followingCount: number,
): number {
  const { line, space } = search;
  const evaluatedNotes = line.notes.slice(firstIndex, lastIndex + followingCount + 1);
  // One more note on each side lets the edit form its ties as it would in the whole line.
  const notes = line.notes.slice(Math.max(0, firstIndex - 1), lastIndex + followingCount + 2);
  const result = applyEdits({ ...line, notes }, edits);
  if (result.status === 'refused') return Infinity;
  const startIndex = result.notes.findIndex(({ id }) => id === evaluatedNotes[0]?.id);
  const analyzedNotes = analyzeLine(
    result.notes.slice(startIndex),
    space.context,
    space.writtenLine[firstIndex - 1],
  );
  return (
    size +
    getViolationCost(
      search,
      findViolations(analyzedNotes.slice(0, evaluatedNotes.length), space.context),
    )
  );
}

/** Ranks `candidates` by their local effect, then verifies the best ones on the whole line. */
function chooseFix(search: FixSearch, candidates: readonly FixCandidate[]): Fix | undefined {
  const { context } = search.space;
  const rankedCandidates = sortBy(candidates, ({ size }) => size)
    .slice(0, MAX_FIX_CANDIDATES)
    .map((candidate) => ({
      ...candidate,
      cost: getLocalCost(search, candidate, FIX_WINDOW_NOTE_COUNT),
    }))
    .filter(({ cost }) => cost < Infinity);

  let bestFix: Fix | undefined;
  let bestCost = Infinity;
  for (const { edits } of sortBy(rankedCandidates, ({ cost }) => cost).slice(
    0,
    MAX_FIX_VERIFICATIONS,
  )) {
    const result = applyEdits(search.line, edits);
    if (result.status === 'refused') continue;
    const { notes } = result;
    const cost = getViolationCost(search, findViolations(analyzeLine(notes, context), context));
    if (cost >= bestCost) continue;
    const changedNotes = notes.filter(({ id }) =>
      edits.some((edit) => 'noteId' in edit && edit.noteId === id),
    );
    bestFix = {
      edits,
      notes,
      changedNotes,
      ...describeFix(getItem(edits, 0), changedNotes, context),
    };
    bestCost = cost;
    if (cost < NEW_CAUTION_COST) break;
  }
  return bestFix;
}

/** Returns the index of each note in `targets` and of the note before it. */
function listEditableIndexes({ space, targets }: FixSearch): number[] {
  const notes = targets
    .flatMap(({ anchor, notes }) => [...notes, anchor])
    .flatMap((note) => [note, note.previous ?? note]);
  // Later notes first: of two equal edits, the student expects the more recent note to change.
  return sortBy([...new Set(notes)], ({ endTick }) => -endTick).map((note) =>
    space.writtenLine.indexOf(note),
  );
}

/** Returns the smallest edit that removes `finding` and adds no fault, if there is one. */
export function findFix(exercise: Counterpoint, finding: Finding): Fix | undefined {
  const space = createSearchSpace(exercise);
  const rule = getRule(finding.ruleId);
  const targets = space.writtenViolations.filter(
    (violation) =>
      violation.rule === rule &&
      (rule.grouping === 'line' ||
        violation.notes.every(({ source }) => finding.noteIds.includes(source.id))),
  );
  const search = { space, line: getLine(exercise), rule, targets };
  const singleCandidates = listSingleCandidates(space, listEditableIndexes(search), rule);
  const singleFix = chooseFix(search, singleCandidates);
  if (singleFix) return singleFix;

  const pairCandidates = singleCandidates
    .filter(
      (first) =>
        getItem(first.edits, 0).type === 'setPitch' && getLocalCost(search, first, 0) < Infinity,
    )
    .flatMap((first) => listPairCandidates(space, first));
  return chooseFix(search, pairCandidates);
}
