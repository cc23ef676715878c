import { MAX_CANTUS_BAR_COUNT, MIN_CANTUS_BAR_COUNT } from '../../config/limits';
import type { Score } from '../engraving/score';
import type { Note } from '../exercise/model';
import { validateCantus, type CantusValidation } from '../exercise/validateCantus';
import type { Clef } from '../music/clef';
import { findModeByFinal } from '../music/mode';
import { clampNumber } from '../numbers';
import { checkCantusMelody } from '../rules/checkExercise';
import type { Finding } from '../rules/finding';

/** A cantus that is being entered, as a line of whole notes. */
export function createDraftScore(notes: readonly Note[], clef: Clef): Score {
  // There is always one empty bar to write on, up to the limit.
  const barCount = clampNumber(
    (notes.at(-1)?.bar ?? 0) + 1,
    MIN_CANTUS_BAR_COUNT,
    MAX_CANTUS_BAR_COUNT,
  );
  return { line: { species: 1, barCount, notes }, lineClef: clef, position: 'above' };
}

export function validateDraft(notes: readonly Note[]): CantusValidation {
  const emptyIndex = notes.findIndex(({ bar }, index) => bar !== index + 1);
  if (emptyIndex >= 0) {
    return {
      isValid: false,
      message: `Bar ${emptyIndex + 1} is empty. A cantus has a note in every bar.`,
    };
  }
  return validateCantus(notes);
}

/** Returns the findings of the melodic rules. They only advise, so each one is a caution. */
export function adviseOnDraft(notes: readonly Note[]): Finding[] {
  const leadingNotes = notes.filter(({ bar }, index) => bar === index + 1);
  const mode = leadingNotes[0] && findModeByFinal(leadingNotes[0]);
  return mode
    ? checkCantusMelody(leadingNotes, mode).map((finding) => ({ ...finding, severity: 'caution' }))
    : [];
}
