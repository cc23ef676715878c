import { CADENCE_FORMULAS, LOWEST_COMFORTABLE_STEP, STYLE_WEIGHTS } from '../../config/solver';
import { getItem } from '../collections';
import { SPECIES_DEFINITIONS } from '../exercise/species';
import { MIDDLE_LINE_STEPS } from '../music/clef';
import { DURATION_TICKS, getBarStartTick, TICKS_PER_BAR } from '../music/duration';
import { STEPS } from '../music/interval';
import { getLeadingTone } from '../music/mode';
import { getLetterIndex } from '../music/pitch';
import type { AnalyzedNote, LineContext } from '../rules/analysis';
import { isInnerBar } from '../rules/queries';
import { getSeededRandom } from './random';
import type { SearchSpace } from './searchSpace';
import type { StylePlan } from './stylePlan';

/** Separates the jitter of one tick from that of the next. */
const JITTER_INDEXES_PER_TICK = 64;

/** Steps from the middle line of a staff to its first ledger line. */
const FIRST_LEDGER_DISTANCE = 6;

function getRegisterCost(note: AnalyzedNote, { clef }: SearchSpace, plan: StylePlan): number {
  const deviation = Math.abs(note.step - getItem(plan.contour, note.startTick));
  const barFraction = (note.endTick - note.startTick) / TICKS_PER_BAR;
  const excess = Math.max(0, Math.abs(note.step - MIDDLE_LINE_STEPS[clef]) - FIRST_LEDGER_DISTANCE);
  const depth = Math.max(0, LOWEST_COMFORTABLE_STEP - note.step);
  return (
    deviation * barFraction * STYLE_WEIGHTS.contourDeviation +
    (excess + depth) * STYLE_WEIGHTS.extremeRegister
  );
}

function getHarmonyCost({ interval, offset }: AnalyzedNote): number {
  let cost = Math.max(0, interval.stepCount - STEPS.tenth) * STYLE_WEIGHTS.stepBeyondTenth;
  if (interval.stepCount === STEPS.unison) cost += STYLE_WEIGHTS.unison;
  if (offset === 0 && interval.perfectClass === 'fifth') cost += STYLE_WEIGHTS.downbeatFifth;
  if (offset === 0 && interval.perfectClass === 'octave') cost += STYLE_WEIGHTS.downbeatOctave;
  return cost;
}

function getRhythmCost(
  { startTick, endTick }: AnalyzedNote,
  { openingRest }: SearchSpace,
  plan: StylePlan,
): number {
  const tickCount = endTick - startTick;
  const cost =
    (plan.tickCounts[startTick] ?? tickCount) === tickCount ? 0 : STYLE_WEIGHTS.rhythmDeviation;
  return startTick === 0 && openingRest ? cost + STYLE_WEIGHTS.missingOpeningRest : cost;
}

/** Compares the notes before the last bar with Fux's formula, in any octave. */
function getCadenceCost(
  note: AnalyzedNote,
  { species, position, mode, barCount, cantusNotes }: LineContext,
): number {
  if (note.bar < barCount - 3 || note.bar === barCount) return 0;
  const finalStep = getItem(cantusNotes, -1).step;
  const leadingTone = getLeadingTone(mode, finalStep);
  const isSeventhDegree = getLetterIndex(note.step - leadingTone.step) === 0;
  const isLeadingTone = isSeventhDegree && note.accidental === leadingTone.accidental;
  const slotTickCount = DURATION_TICKS[SPECIES_DEFINITIONS[species].defaultDuration];
  const remainingSlotCount = Math.floor((getBarStartTick(barCount) - note.endTick) / slotTickCount);
  if (remainingSlotCount === 0) return isLeadingTone ? 0 : STYLE_WEIGHTS.missedLeadingTone;

  const degree = CADENCE_FORMULAS[species][position].at(-1 - remainingSlotCount);
  // Just before the formula, the natural seventh would clash with its raised form.
  const isDeviation =
    degree === undefined
      ? isSeventhDegree && !isLeadingTone
      : getLetterIndex(note.step - finalStep - degree) !== 0;
  return isDeviation ? STYLE_WEIGHTS.cadenceDeviation : 0;
}

/** Returns the style cost of `note` that does not depend on the notes before it. */
export function getNoteCost(note: AnalyzedNote, space: SearchSpace, plan: StylePlan): number {
  if (note.source.isRest) return 0;
  return (
    getRegisterCost(note, space, plan) +
    (isInnerBar(note, space.context) ? getHarmonyCost(note) : 0) +
    getRhythmCost(note, space, plan) +
    getCadenceCost(note, space.context) +
    STYLE_WEIGHTS.jitter *
      getSeededRandom(plan.seed, note.startTick * JITTER_INDEXES_PER_TICK + note.step)
  );
}
