import { getItem } from '../collections';
import type { AnalyzedNote, LineContext } from './analysis';
import { listSpeciesRules, type Rule } from './catalogue';
import type { OffendingNotes } from './rule';

export interface Violation {
  readonly rule: Rule;
  /** The note at which the rule was evaluated. */
  readonly anchor: AnalyzedNote;
  readonly notes: readonly AnalyzedNote[];
}

/** Returns the notes with which `note` breaks `rule`, if it does. */
export function applyRule(rule: Rule, note: AnalyzedNote, context: LineContext): OffendingNotes {
  return note.source.isRest && !rule.appliesToRests ? undefined : rule.detect(note, context);
}

export function findViolations(
  analyzedNotes: readonly AnalyzedNote[],
  context: LineContext,
  rules = listSpeciesRules(context.species),
): Violation[] {
  const violations: Violation[] = [];
  for (const anchor of analyzedNotes) {
    for (const rule of rules) {
      const notes = applyRule(rule, anchor, context);
      if (notes) violations.push({ rule, anchor, notes });
    }
  }
  return violations;
}

/** Applies each rule's `grouping` to `violations`, which must be in order of their anchors. */
export function mergeViolations(violations: readonly Violation[]): Violation[] {
  const merged: Violation[] = [];
  const lastIndexByRule = new Map<Rule, number>();
  for (const violation of violations) {
    const { rule, notes } = violation;
    const lastIndex = lastIndexByRule.get(rule) ?? -1;
    const last = merged[lastIndex];
    if (last && rule.grouping === 'line') {
      merged[lastIndex] = violation;
    } else if (rule.grouping === 'passage' && last?.notes.includes(getItem(notes, 0))) {
      merged[lastIndex] = { ...violation, notes: [...new Set([...last.notes, ...notes])] };
    } else {
      lastIndexByRule.set(rule, merged.length);
      merged.push(violation);
    }
  }
  return merged;
}
