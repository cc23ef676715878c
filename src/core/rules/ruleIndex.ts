import { getItem } from '../collections';
import { ALL_SPECIES, type Species } from '../exercise/model';
import type { AnalyzedNote, LineContext } from './analysis';
import { listSpeciesRules, type Rule } from './catalogue';
import { isReachedByLeap } from './queries';
import type { RuleTrigger } from './rule';

const TRIGGER_BITS: Readonly<Record<RuleTrigger, number>> = {
  downbeat: 1,
  perfectDownbeat: 2,
  outerBar: 4,
  leap: 8,
  tie: 16,
};
const REST_MASK = 32;

/** Returns the rules that can apply to `note`. Most notes need about a third of them. */
export type RuleIndex = (note: AnalyzedNote, context: LineContext) => readonly Rule[];

function getTriggerMask(note: AnalyzedNote, context: LineContext): number {
  if (note.source.isRest) return REST_MASK;
  let mask = 0;
  if (note.offset === 0) mask |= TRIGGER_BITS.downbeat;
  if (note.offset === 0 && note.interval.perfectClass) mask |= TRIGGER_BITS.perfectDownbeat;
  if (note.bar === 1 || note.bar === context.barCount) mask |= TRIGGER_BITS.outerBar;
  if (isReachedByLeap(note)) mask |= TRIGGER_BITS.leap;
  if (note.isTied || note.previous?.isTied || note.previous?.previous?.isTied) {
    mask |= TRIGGER_BITS.tie;
  }
  return mask;
}

function isTriggered({ trigger, appliesToRests }: Rule, mask: number): boolean {
  if (mask === REST_MASK) return appliesToRests === true;
  return !trigger || (mask & TRIGGER_BITS[trigger]) !== 0;
}

export function createRuleIndex(rules: readonly Rule[]): RuleIndex {
  const rulesByMask = Array<readonly Rule[] | undefined>(REST_MASK + 1).fill(undefined);
  return (note, context) => {
    const mask = getTriggerMask(note, context);
    return (rulesByMask[mask] ??= rules.filter((rule) => isTriggered(rule, mask)));
  };
}

const SPECIES_RULE_INDEXES = ALL_SPECIES.map((species) =>
  createRuleIndex(listSpeciesRules(species)),
);

export function getSpeciesRuleIndex(species: Species): RuleIndex {
  return getItem(SPECIES_RULE_INDEXES, species - 1);
}
