import { findMinimum, sumBy } from '../collections';
import type { Pitch } from './pitch';

const CLEFS = ['treble', 'bass', 'treble8vb'] as const;
export type Clef = (typeof CLEFS)[number];

/** The step on the middle staff line: B4, D3 and B3. */
export const MIDDLE_LINE_STEPS: Readonly<Record<Clef, number>> = {
  treble: 6,
  bass: -6,
  treble8vb: -1,
};

/** Steps from the middle line to an outer staff line. */
const OUTER_LINE_DISTANCE = 4;

/** Steps from the middle line to the space beyond the second ledger line. */
const WRITABLE_DISTANCE = 9;

export interface StepRange {
  readonly lowestStep: number;
  readonly highestStep: number;
}

export function countLedgerLines(step: number, clef: Clef): number {
  const distance = Math.abs(step - MIDDLE_LINE_STEPS[clef]) - OUTER_LINE_DISTANCE;
  return distance > 0 ? Math.floor(distance / 2) : 0;
}

/** Returns the clef that shows `steps` with the fewest ledger lines. */
export function chooseClef(steps: readonly number[]): Clef {
  return findMinimum(CLEFS, (clef) => sumBy(steps, (step) => countLedgerLines(step, clef)));
}

/** Returns the steps that the editor offers on a staff, widened to include `pitches`. */
export function getWritableRange(clef: Clef, pitches: readonly Pitch[]): StepRange {
  const steps = pitches.map((pitch) => pitch.step);
  return {
    lowestStep: Math.min(MIDDLE_LINE_STEPS[clef] - WRITABLE_DISTANCE, ...steps),
    highestStep: Math.max(MIDDLE_LINE_STEPS[clef] + WRITABLE_DISTANCE, ...steps),
  };
}
