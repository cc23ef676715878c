import { ALL_SPECIES } from '../../exercise/model';
import { getInterval, STEPS } from '../../music/interval';
import type { AnalyzedNote } from '../analysis';
import { getPreviousAttack } from '../queries';
import { defineRule } from '../rule';

/** Returns the note from which the line has moved only in the direction of `move`. */
function findRunStart(note: AnalyzedNote, move: number): AnalyzedNote {
  const previous = getPreviousAttack(note);
  return previous && note.move * move > 0 ? findRunStart(previous, move) : note;
}

export const tritoneOutlineRule = defineRule({
  id: 'tritone-outline',
  topic: 'melody',
  severity: 'caution',
  source: 'later',
  species: ALL_SPECIES,
  detect(note) {
    const turningNote = getPreviousAttack(note);
    if (!turningNote || turningNote.move * note.move >= 0) return undefined;
    const firstNote = findRunStart(turningNote, turningNote.move);
    if (firstNote === getPreviousAttack(turningNote)) return undefined;
    const { stepCount, quality } = getInterval(firstNote.source, turningNote.source);
    return stepCount === STEPS.fourth && quality === 'augmented'
      ? [firstNote, turningNote]
      : undefined;
  },
});
