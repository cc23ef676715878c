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
