import {
  CONTOUR,
  FLORID_CADENCE_RHYTHMS,
  FLORID_OPENING_RHYTHM,
  FLORID_RHYTHMS,
  LOWEST_COMFORTABLE_STEP,
} from '../../config/solver';
import { createRange, getItem, sortBy, sumBy } from '../collections';
import { TICKS_PER_BAR } from '../music/duration';
import { STEPS } from '../music/interval';
import { clampNumber } from '../numbers';
import type { LineContext } from '../rules/analysis';
import { getSeededRandom } from './random';

/** The overall shape that a seed asks of a line. The search follows it where the rules allow. */
export interface StylePlan {
  readonly seed: number;
  /** The step on which the line is meant to end. */
  readonly finalStep: number;
  /** The preferred step at each tick. */
  readonly contour: readonly number[];
  /** The preferred note length at each tick; empty outside species 5. */
  readonly tickCounts: readonly number[];
}

/** A line below closes on the unison, or on the octave where that is not too low. */
function planFinalStep({ cantusNotes, position }: LineContext, seed: number): number {
  const { step } = getItem(cantusNotes, -1);
  if (position === 'above') return step + STEPS.octave;
  const isOctaveComfortable = step - STEPS.octave >= LOWEST_COMFORTABLE_STEP;
  return getSeededRandom(seed, 2) <
    (isOctaveComfortable ? CONTOUR.octaveCloseShare : CONTOUR.lowOctaveCloseShare)
    ? step - STEPS.octave
    : step;
}

/** A wave of random period and phase that bends towards the cadence in its last bars. */
function planContour(
  { cantusNotes, barCount, position }: LineContext,
  seed: number,
  finalStep: number,
): number[] {
  const { distanceFromCantus, amplitude, minPeriodBarCount, maxPeriodBarCount, approachBarCount } =
    CONTOUR;
  const middleStep =
    sumBy(cantusNotes, ({ step }) => step) / barCount + distanceFromCantus[position];
  const periodBarCount =
    minPeriodBarCount + getSeededRandom(seed, 0) * (maxPeriodBarCount - minPeriodBarCount);
  const phase = getSeededRandom(seed, 1);
  return createRange(0, barCount * TICKS_PER_BAR - 1).map((tick) => {
    const elapsedBars = tick / TICKS_PER_BAR;
    const waveStep =
      middleStep + amplitude * Math.sin(2 * Math.PI * (phase + elapsedBars / periodBarCount));
    const waveShare = clampNumber((barCount - 2 - elapsedBars) / approachBarCount, 0, 1);
    return waveShare * waveStep + (1 - waveShare) * (finalStep - 1);
  });
}

function planFloridRhythm(barCount: number, seed: number): number[] {
  const freeBarCount = barCount - 2 - FLORID_CADENCE_RHYTHMS.length;
  const rhythmCount = FLORID_RHYTHMS.length;
  // Sorting by cycle number plus a random fraction shuffles the rhythms within each cycle.
  const shuffledIndexes = sortBy(
    createRange(0, freeBarCount + rhythmCount),
    (index) => Math.floor(index / rhythmCount) + getSeededRandom(seed, index),
  );
  const freeRhythms = shuffledIndexes
    .slice(0, freeBarCount)
    .map((index) => getItem(FLORID_RHYTHMS, index % rhythmCount));
  return [FLORID_OPENING_RHYTHM, ...freeRhythms, ...FLORID_CADENCE_RHYTHMS]
    .flat()
    .flatMap((tickCount) => Array<number>(tickCount).fill(tickCount));
}

export function createStylePlan(context: LineContext, seed: number): StylePlan {
  const finalStep = planFinalStep(context, seed);
  return {
    seed,
    finalStep,
    contour: planContour(context, seed, finalStep),
    tickCounts: context.species === 5 ? planFloridRhythm(context.barCount, seed) : [],
  };
}
