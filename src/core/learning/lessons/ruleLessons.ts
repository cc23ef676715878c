import type { Counterpoint } from '../../exercise/model';
import { parseCounterpoint } from '../../exercise/notation';
import type { RuleId } from '../../rules/catalogue';
import { CADENCE_LESSONS } from './cadenceLessons';
import { HARMONY_LESSONS } from './harmonyLessons';
import { MELODY_LESSONS } from './melodyLessons';
import { RHYTHM_LESSONS } from './rhythmLessons';
import type { RuleLesson } from './ruleLesson';
import { SUSPENSION_LESSONS } from './suspensionLessons';

export const RULE_LESSONS: Readonly<Record<RuleId, RuleLesson>> = {
  ...HARMONY_LESSONS,
  ...MELODY_LESSONS,
  ...CADENCE_LESSONS,
  ...SUSPENSION_LESSONS,
  ...RHYTHM_LESSONS,
};

export function getRuleExamples(ruleId: RuleId): { wrong: Counterpoint; right: Counterpoint } {
  const { setup, wrongLine, rightLine } = RULE_LESSONS[ruleId];
  return {
    wrong: parseCounterpoint({ ...setup, line: wrongLine }),
    right: parseCounterpoint({ ...setup, line: rightLine }),
  };
}
