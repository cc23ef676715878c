import { getItem, sortBy } from '../collections';
import { createCantus } from '../exercise/cantus';
import { getLine } from '../exercise/line';
import type { Counterpoint, Note } from '../exercise/model';
import type { Mode } from '../music/mode';
import { analyzeLine, createLineContext, type AnalyzedNote, type LineContext } from './analysis';
import { listSpeciesRules } from './catalogue';
import type { Finding } from './finding';
import { createRuleIndex, getSpeciesRuleIndex, type RuleIndex } from './ruleIndex';
import { findViolations, mergeViolations, type Violation } from './violations';
import { WORDINGS } from './wording/wordings';

function createFinding(
  { rule, anchor, notes }: Violation,
  line: readonly AnalyzedNote[],
  context: LineContext,
): Finding {
  const wording = WORDINGS[rule.id];
  const first = getItem(notes, 0);
  const last = getItem(notes, -1);
  const next = line.find(({ previous }) => previous === anchor);
  const {
    title = wording.title,
    message,
    suggestion,
  } = wording.describe({ anchor, notes, first, last, next, context });
  return {
    id: `${rule.id}:${first.source.id}:${rule.grouping ?? anchor.source.id}`,
    ruleId: rule.id,
    severity: rule.severity,
    source: rule.source,
    noteIds: notes.map(({ source }) => source.id),
    bar: last.bar,
    title,
    message,
    suggestion,
  };
}

function checkRules(counterpoint: Counterpoint, ruleIndex: RuleIndex): Finding[] {
  const context = createLineContext(counterpoint);
  const line = analyzeLine(getLine(counterpoint).notes, context);
  const findings = mergeViolations(findViolations(line, context, ruleIndex)).map((violation) =>
    createFinding(violation, line, context),
  );
  return sortBy(findings, ({ severity, bar }) =>
    severity === 'fault' ? bar : context.barCount + bar,
  );
}

/** Returns every finding of a complete or partial line: faults, then cautions, each in bar order. */
export function checkExercise(exercise: Counterpoint): Finding[] {
  return checkRules(exercise, getSpeciesRuleIndex(exercise.species));
}

/** Returns the findings of the melodic rules on a cantus in `mode`, given as whole notes. */
export function checkCantusMelody(notes: readonly Note[], mode: Mode): Finding[] {
  const rules = listSpeciesRules(1).filter(({ topic }) => topic === 'melody');
  return checkRules(
    {
      species: 1,
      position: 'above',
      cantusId: 'custom',
      customCantus: createCantus(mode, notes),
      notes,
    },
    createRuleIndex(rules),
  );
}
