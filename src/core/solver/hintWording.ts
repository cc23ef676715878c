import { getBarStartTick } from '../music/duration';
import { formatInterval } from '../music/interval';
import { formatPitch, formatPitchClass } from '../music/pitch';
import type { AnalyzedNote, LineContext } from '../rules/analysis';
import { isCambiataTarget } from '../rules/figures';
import {
  getPreviousAttack,
  isContraryMotion,
  isFinalNote,
  isReachedByLeap,
  isReachedByStep,
} from '../rules/queries';
import { formatHarmony, formatMoveSize } from '../rules/wording/wording';
import { addArticle } from '../text';

export function formatHintTitle(note: AnalyzedNote, context: LineContext): string {
  const value = context.species === 5 ? `, as ${addArticle(note.duration)}` : '';
  if (note.isTied) return `Hold ${formatPitch(note)} into bar ${note.bar}${value}`;
  if (isFinalNote(note, context)) return `End on ${formatPitch(note)}`;
  return `Write ${formatPitch(note)} in bar ${note.bar}${value}`;
}

function formatApproach(note: AnalyzedNote): string {
  if (!note.previous) return 'and the line can continue well from it';
  if (note.move === 0) return 'kept while the harmony moves on';
  const move = isReachedByStep(note) ? 'by step' : `by a leap of ${formatMoveSize(note)}`;
  return isContraryMotion(note) ? `reached ${move} in contrary motion` : `reached ${move}`;
}

/** Returns one sentence on the role that `note` plays in the line. */
export function formatHintReason(note: AnalyzedNote, context: LineContext): string {
  const harmony = formatHarmony(note);
  const previous = getPreviousAttack(note);
  if (isFinalNote(note, context)) return `It is ${harmony}, and brings both voices to rest.`;
  if (note.bar === 1 && !previous) return `It is ${harmony}, a consonance that sets out the mode.`;
  if (note.isSuspension) {
    return `Against the cantus ${formatPitchClass(note.cantusNote)} it becomes ${formatInterval(note.interval)}: a suspension that can then fall one step.`;
  }
  if (note.isTied) return `It stays consonant, ${harmony}, and keeps the syncopation going.`;
  if (note.resolvedSuspension) return `It resolves the suspension down by step, to ${harmony}.`;
  if (note.endTick === getBarStartTick(context.barCount)) {
    return `It is ${harmony}, and leads into the last note.`;
  }
  if (!note.interval.isConsonant) {
    return `It is ${harmony}: a dissonance that passes lightly, by step on a weak beat.`;
  }
  if (isCambiataTarget(note, context)) {
    return `The leap of a third to ${harmony} makes a cambiata, which then steps up.`;
  }
  if (note.duration === 'half' && note.offset > 0 && context.allowsTies) {
    return `It is ${harmony}, and a consonance here can prepare a tie into the next bar.`;
  }
  if (previous && isReachedByLeap(previous) && note.move === -Math.sign(previous.move)) {
    return `It steps back after the leap, to ${harmony}.`;
  }
  return `It is ${harmony}, ${formatApproach(note)}.`;
}
