import { getItem } from '../collections';
import type { Species } from '../exercise/model';
import { cadenceApproachRule } from './cadence/cadenceApproach';
import { cadenceWithoutSuspensionRule } from './cadence/cadenceWithoutSuspension';
import { finalFifthRule } from './cadence/finalFifth';
import { finalIntervalRule } from './cadence/finalInterval';
import { leadingToneRule } from './cadence/leadingTone';
import { openingIntervalRule } from './cadence/openingInterval';
import { consecutiveDissonancesRule } from './dissonance/consecutiveDissonances';
import { dissonanceApproachRule } from './dissonance/dissonanceApproach';
import { dissonanceDepartureRule } from './dissonance/dissonanceDeparture';
import { dissonantDownbeatRule } from './dissonance/dissonantDownbeat';
import { augmentedOrDiminishedRule } from './melody/augmentedOrDiminished';
import { falseRelationRule } from './melody/falseRelation';
import { foreignAccidentalRule } from './melody/foreignAccidental';
import { leapOverOctaveRule } from './melody/leapOverOctave';
import { octaveLeapRule } from './melody/octaveLeap';
import { oscillationRule } from './melody/oscillation';
import { repeatedClimaxRule } from './melody/repeatedClimax';
import { repeatedNoteRule } from './melody/repeatedNote';
import { tritoneOutlineRule } from './melody/tritoneOutline';
import { unrecoveredLeapRule } from './melody/unrecoveredLeap';
import { wideLeapRule } from './melody/wideLeap';
import { wideRangeRule } from './melody/wideRange';
import { contraryPerfectIntervalsRule } from './motion/contraryPerfectIntervals';
import { downbeatParallelsRule } from './motion/downbeatParallels';
import { downbeatPerfectIntervalsRule } from './motion/downbeatPerfectIntervals';
import { hiddenFifthsRule } from './motion/hiddenFifths';
import { hiddenOctavesRule } from './motion/hiddenOctaves';
import { imperfectRunRule } from './motion/imperfectRun';
import { leapIntoOctaveRule } from './motion/leapIntoOctave';
import { parallelFifthsRule } from './motion/parallelFifths';
import { parallelOctavesRule } from './motion/parallelOctaves';
import { crossesBarlineRule } from './rhythm/crossesBarline';
import { eighthLeapRule } from './rhythm/eighthLeap';
import { eighthPlacementRule } from './rhythm/eighthPlacement';
import { floridWholeNoteRule } from './rhythm/floridWholeNote';
import { floridWithoutShortNotesRule } from './rhythm/floridWithoutShortNotes';
import { speciesRhythmRule } from './rhythm/speciesRhythm';
import { tieBrokenRule } from './rhythm/tieBroken';
import { tieFromShortNoteRule } from './rhythm/tieFromShortNote';
import { weakBeatHalfRule } from './rhythm/weakBeatHalf';
import type { RuleDefinition } from './rule';
import { downbeatUnisonRule } from './spacing/downbeatUnison';
import { excessPerfectIntervalsRule } from './spacing/excessPerfectIntervals';
import { interiorUnisonRule } from './spacing/interiorUnison';
import { voiceCrossingRule } from './spacing/voiceCrossing';
import { wideSpacingRule } from './spacing/wideSpacing';
import { suspensionEarlyResolutionRule } from './suspension/suspensionEarlyResolution';
import { suspensionFifthsRule } from './suspension/suspensionFifths';
import { suspensionOctavesRule } from './suspension/suspensionOctaves';
import { suspensionPreparationRule } from './suspension/suspensionPreparation';
import { suspensionResolutionRule } from './suspension/suspensionResolution';
import { suspensionSeventhBelowRule } from './suspension/suspensionSeventhBelow';
import { suspensionUnresolvedRule } from './suspension/suspensionUnresolved';

/** Faults, then Method cautions, then Later practice cautions. */
const DEFINITIONS = [
  dissonantDownbeatRule,
  dissonanceApproachRule,
  dissonanceDepartureRule,
  parallelFifthsRule,
  parallelOctavesRule,
  downbeatParallelsRule,
  interiorUnisonRule,
  leapOverOctaveRule,
  augmentedOrDiminishedRule,
  openingIntervalRule,
  finalIntervalRule,
  cadenceApproachRule,
  leadingToneRule,
  suspensionPreparationRule,
  suspensionResolutionRule,
  suspensionSeventhBelowRule,
  suspensionOctavesRule,
  eighthPlacementRule,
  speciesRhythmRule,
  crossesBarlineRule,
  wideLeapRule,
  leapIntoOctaveRule,
  foreignAccidentalRule,
  finalFifthRule,
  consecutiveDissonancesRule,
  suspensionUnresolvedRule,
  suspensionEarlyResolutionRule,
  excessPerfectIntervalsRule,
  floridWithoutShortNotesRule,
  tieBrokenRule,
  cadenceWithoutSuspensionRule,
  weakBeatHalfRule,
  hiddenFifthsRule,
  hiddenOctavesRule,
  downbeatPerfectIntervalsRule,
  contraryPerfectIntervalsRule,
  suspensionFifthsRule,
  downbeatUnisonRule,
  imperfectRunRule,
  voiceCrossingRule,
  wideSpacingRule,
  octaveLeapRule,
  unrecoveredLeapRule,
  tritoneOutlineRule,
  falseRelationRule,
  repeatedNoteRule,
  oscillationRule,
  wideRangeRule,
  repeatedClimaxRule,
  eighthLeapRule,
  floridWholeNoteRule,
  tieFromShortNoteRule,
];

export type RuleId = (typeof DEFINITIONS)[number]['id'];
export type Rule = RuleDefinition<RuleId>;

export const RULES: readonly Rule[] = DEFINITIONS;

export function listSpeciesRules(species: Species): readonly Rule[] {
  return RULES.filter((rule) => rule.species.includes(species));
}

export function getRule(ruleId: RuleId): Rule {
  return getItem(
    RULES.filter(({ id }) => id === ruleId),
    0,
  );
}
