import { STYLE_WEIGHTS } from '../../config/solver';
import { getBarStartTick, TICKS_PER_BAR } from '../music/duration';
import { getLetterIndex, LETTERS } from '../music/pitch';
import type { AnalyzedNote, LineContext } from '../rules/analysis';
import { isSeventhBelow } from '../rules/figures';
import { getAttack } from '../rules/queries';
import type { StylePlan } from './stylePlan';

const F_LETTER_INDEX = LETTERS.indexOf('F');
const weights = STYLE_WEIGHTS;

/** `attack` is the struck note that `previous` continues, or `previous` itself. */
function getMoveCost(attack: AnalyzedNote, previous: AnalyzedNote, move: number): number {
  const size = Math.abs(move);
  const isDissonant = !previous.interval.isConsonant;
  // A third down from a dissonance is legal only in a cambiata or an ornament, which Fux favours.
  let cost = isDissonant && move === -2 ? 0 : (weights.move[size] ?? 0);
  if (size > 1 && Math.abs(attack.move) > 1) cost += weights.consecutiveLeaps;
  if (move * attack.move > 1) cost += weights.leapWithoutTurn;
  // Two falling eighths and a step back up are Fux's usual ornament of a resolution.
  const isOrnamentalTurn =
    attack.duration === 'eighth' && move === 1 && attack.previous?.move === -1;
  if (move === -attack.move && !isOrnamentalTurn) {
    cost += weights.undoneMove;
    if (isDissonant && previous.duration === 'half' && !previous.isTied) {
      cost += weights.slowNeighborNote;
    }
  }
  return cost;
}

/** True when the line made the same move three or four notes ago. */
function isRepeatedFigure(previous: AnalyzedNote, note: AnalyzedNote): boolean {
  const thirdLast = previous.previous?.previous;
  const earlier = thirdLast?.step === note.step ? thirdLast : thirdLast?.previous;
  return earlier?.step === note.step && earlier.move === note.step - previous.step;
}

/** True when the line has an F within `noteCount` notes, counting back from `note`. */
function hasRecentF(note: AnalyzedNote | undefined, noteCount: number): boolean {
  if (!note || noteCount === 0) return false;
  return getLetterIndex(note.step) === F_LETTER_INDEX || hasRecentF(note.previous, noteCount - 1);
}

/** A flat is needed against a nearby F, and a sharp in the last bar but one. */
function isAccidentalNeeded(
  previous: AnalyzedNote,
  note: AnalyzedNote,
  context: LineContext,
): boolean {
  if (note.accidental === 'sharp') return note.bar === context.barCount - 1;
  return getLetterIndex(note.cantusNote.step) === F_LETTER_INDEX || hasRecentF(previous, 3);
}

function getTieCost(note: AnalyzedNote): number {
  if (note.interval.isConsonant) return weights.consonantTie;
  // Its fault shows only at the next note, by which time it would have filled the beam.
  return isSeventhBelow(note) ? weights.caution : 0;
}

/** The cadence starts with the note that prepares its suspension, where there is one. */
function isInCadence(note: AnalyzedNote, { barCount, allowsTies }: LineContext): boolean {
  const cadenceTick = getBarStartTick(barCount - 1);
  return allowsTies
    ? note.endTick >= cadenceTick
    : note.startTick > cadenceTick || note.endTick === cadenceTick + TICKS_PER_BAR;
}

/**
 * Returns the style cost of moving from `previous` to `note`. The search calls this for every
 * pair, so `note` is analysed in isolation and its links to earlier notes are not read.
 */
export function getTransitionCost(
  previous: AnalyzedNote,
  note: AnalyzedNote,
  context: LineContext,
  plan: StylePlan,
): number {
  const move = note.step - previous.step;
  const canBeTied =
    context.allowsTies &&
    note.offset === 0 &&
    previous.duration === 'half' &&
    note.bar < context.barCount;
  if (canBeTied && move === 0) return getTieCost(note);

  const attack = previous.isTied ? getAttack(previous) : previous;
  let cost = getMoveCost(attack, previous, move);
  if (isRepeatedFigure(previous, note)) cost += weights.repeatedFigure;
  // The last note is still to come, so it counts as a peak already.
  if (note.step === Math.max(previous.highestStep, plan.finalStep)) cost += weights.repeatedPeak;
  if (canBeTied) cost += weights.missedTie;
  if (move * (note.cantusNote.step - previous.cantusNote.step) > 0) cost += weights.similarMotion;
  if (move < -1 && isInCadence(note, context)) cost += weights.leapDownAtCadence * (move + 1) ** 2;
  if (note.accidental !== 'none' && !isAccidentalNeeded(previous, note, context)) {
    cost += weights.unneededAccidental;
  }
  return cost;
}
