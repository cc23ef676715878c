import { getItem } from '../collections';
import type { AnalyzedNote, LineContext } from './analysis';
import type { Rule } from './catalogue';
import { getSpeciesRuleIndex } from './ruleIndex';

export interface Violation {
  readonly rule: Rule;
  /** The note at which the rule was evaluated. */
  readonly anchor: AnalyzedNote;
  readonly notes: readonly AnalyzedNote[];
}

/** Compares by note id, so `anchor` may come from another analysis of the line. */
export function includesViolation(
  violations: readonly Violation[],
  rule: Rule,
  anchor: AnalyzedNote,
): boolean {
  return violations.some(
    (violation) => violation.rule === rule && violation.anchor.source.id === anchor.source.id,
  );
}

export function findViolations(
  analyzedNotes: readonly AnalyzedNote[],
  context: LineContext,
  listRules = getSpeciesRuleIndex(context.species),
): Violation[] {
  const violations: Violation[] = [];
  for (const anchor of analyzedNotes) {
    for (const rule of listRules(anchor, context)) {
      const notes = rule.detect(anchor, context);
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
