import type { CounterpointNotation } from '../../exercise/notation';
import type { RuleId } from '../../rules/catalogue';

export interface RuleLesson {
  /** The rule in one sentence, for the lists in the guides. */
  readonly summary: string;
  readonly rationale: string;
  readonly setup: Omit<CounterpointNotation, 'line'>;
  readonly wrongLine: string;
  readonly rightLine: string;
}

export type LessonTable = Partial<Record<RuleId, RuleLesson>>;
