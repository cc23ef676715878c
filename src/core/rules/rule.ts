import type { Species } from '../exercise/model';
import type { AnalyzedNote, LineContext } from './analysis';

export type Severity = 'fault' | 'caution';
export type RuleSource = 'method' | 'later';
export type RuleTopic =
  'dissonance' | 'suspension' | 'motion' | 'spacing' | 'melody' | 'rhythm' | 'cadence';

/** The notes that break a rule, earliest first; undefined when the rule is kept. */
export type OffendingNotes = readonly AnalyzedNote[] | undefined;

/**
 * The notes at which a rule is evaluated: on a downbeat; on a downbeat with a perfect interval;
 * in the first or last bar; after a leap; or on a tied note and the two notes after it.
 */
export type RuleTrigger = 'downbeat' | 'perfectDownbeat' | 'outerBar' | 'leap' | 'tie';

export interface RuleDefinition<Id extends string> {
  readonly id: Id;
  readonly topic: RuleTopic;
  readonly severity: Severity;
  readonly source: RuleSource;
  /** Pages of the 1725 print. */
  readonly pages?: string;
  readonly species: readonly Species[];
  /**
   * `passage` merges violations that share a note into one finding, and `line` keeps only the
   * last violation. By default each violation is a finding.
   */
  readonly grouping?: 'passage' | 'line';
  readonly appliesToRests?: true;
  /** Without a trigger, the rule is evaluated at every note. */
  readonly trigger?: RuleTrigger;
  /** Looks backward from `note`, the last note that the rule needs. Builds no text. */
  readonly detect: (note: AnalyzedNote, context: LineContext) => OffendingNotes;
}

/** Preserves the literal type of `rule.id`, from which `RuleId` is derived. */
export function defineRule<const Id extends string>(rule: RuleDefinition<Id>): RuleDefinition<Id> {
  return rule;
}
