import { NOTEHEAD_HIT_RADIUS } from '../../config/engraving';
import { findMinimum, getItem } from '../collections';
import { findSlot, type Slot } from '../exercise/slots';
import { MIDDLE_LINE_STEPS, type StepRange } from '../music/clef';
import {
  getBarStartTick,
  getOnset,
  getStartTick,
  TICKS_PER_BAR,
  type Duration,
} from '../music/duration';
import { clampNumber } from '../numbers';
import type { BarLayout, ScoreLayout, SystemLayout } from './layoutScore';
import type { Point } from './shapes';

/** What a pointer on the line's staff addresses. */
export interface StaffTarget {
  readonly slot: Slot;
  readonly step: number;
  readonly isOnNotehead: boolean;
}

/** Returns the fractional offset at `x`, where each slot's centre is a whole number. */
function getPointerOffset({ slotXs, width }: BarLayout, x: number): number {
  const offset = slotXs.filter((slotX) => slotX <= x).length - 1;
  if (offset < 0) return 0;
  const startX = getItem(slotXs, offset);
  const fraction = (x - startX) / ((slotXs[offset + 1] ?? width) - startX);
  return fraction < 1 ? offset + fraction : offset;
}

export function clampStep({ lowestStep, highestStep }: StepRange, step: number): number {
  return clampNumber(step, lowestStep, highestStep);
}

/** `point` is relative to the end of the clef area and the top of `system`. */
export function findStaffTarget(
  { score, staves }: ScoreLayout,
  system: SystemLayout,
  point: Point,
  inputDuration: Duration,
): StaffTarget {
  const bar = system.bars.find(({ x, width }) => point.x < x + width) ?? getItem(system.bars, -1);
  const x = point.x - bar.x;
  const hitNotes = bar.notes.filter(
    (positioned) =>
      !positioned.note.isRest &&
      Math.abs(positioned.x - x) <= NOTEHEAD_HIT_RADIUS.x &&
      Math.abs(positioned.y - point.y) <= NOTEHEAD_HIT_RADIUS.y,
  );
  if (hitNotes.length > 0) {
    const { note } = findMinimum(hitNotes, (positioned) => Math.abs(positioned.x - x));
    return { slot: { tick: getStartTick(note), note }, step: note.step, isOnNotehead: true };
  }

  const { lineStaff, lineRange } = staves;
  const step = MIDDLE_LINE_STEPS[lineStaff.clef] + Math.round((lineStaff.middleY - point.y) * 2);
  const pointerTick = getBarStartTick(bar.bar) + getPointerOffset(bar, x);
  return {
    slot: findSlot(score.line, pointerTick, inputDuration),
    step: clampStep(lineRange, step),
    isOnNotehead: false,
  };
}

/** Returns the x of the note or empty slot at `tick`, or undefined when `system` lacks its bar. */
export function findTickX(system: SystemLayout, tick: number): number | undefined {
  const onset = getOnset(tick);
  const bar = system.bars.find((candidate) => candidate.bar === onset.bar);
  if (!bar) return undefined;
  const positioned = bar.notes.find(({ note }) => note.beat === onset.beat);
  return bar.x + (positioned?.x ?? getItem(bar.slotXs, tick % TICKS_PER_BAR));
}
