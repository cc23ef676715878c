import { getItem, groupBy, sortBy } from '../collections';
import { formatCount } from '../text';
import type { Rule, RuleId } from './catalogue';
import type { RuleSource, Severity } from './rule';

export interface Finding {
  /** Stays the same across edits for as long as the rule is broken at the same note. */
  readonly id: string;
  readonly ruleId: RuleId;
  readonly severity: Severity;
  readonly source: RuleSource;
  /** Earliest first. */
  readonly noteIds: readonly string[];
  /** The bar of the last note involved. */
  readonly bar: number;
  readonly title: string;
  readonly message: string;
  readonly suggestion: string;
}

export const SOURCE_LABELS: Readonly<Record<RuleSource, string>> = {
  method: 'Method',
  later: 'Later practice',
};

/** Returns "Method · p. 69", "Method · pp. 49–50" or "Later practice". */
export function formatRuleSource({ source, pages }: Rule): string {
  if (!pages) return SOURCE_LABELS[source];
  return `${SOURCE_LABELS[source]} · ${/^\d+$/.test(pages) ? 'p.' : 'pp.'} ${pages}`;
}

export function filterFindings(
  findings: readonly Finding[],
  showLater: boolean,
): readonly Finding[] {
  return showLater ? findings : findings.filter(({ source }) => source === 'method');
}

export function countFindings(findings: readonly Finding[], severity: Severity): number {
  return findings.filter((finding) => finding.severity === severity).length;
}

/** Returns "1 fault, 3 cautions". */
export function formatFindingCounts(findings: readonly Finding[]): string {
  return `${formatCount(countFindings(findings, 'fault'), 'fault')}, ${formatCount(countFindings(findings, 'caution'), 'caution')}`;
}

/** Returns the severity to mark on each note, by note id. A fault outranks a caution. */
export function collectMarks(findings: readonly Finding[]): Map<string, Severity> {
  const marks = new Map<string, Severity>();
  for (const { noteIds, severity } of findings) {
    for (const noteId of noteIds) {
      if (marks.get(noteId) !== 'fault') marks.set(noteId, severity);
    }
  }
  return marks;
}

/** Returns the rows of a findings list: each fault, then the cautions of each rule, Method first. */
export function groupFindings(findings: readonly Finding[]): Finding[][] {
  const groups = groupBy(findings, ({ severity, id, ruleId }) =>
    severity === 'fault' ? id : ruleId,
  );
  return sortBy([...groups.values()], (group) => Number(getItem(group, 0).source === 'later'));
}
