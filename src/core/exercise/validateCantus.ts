import { MAX_CANTUS_BAR_COUNT, MIN_CANTUS_BAR_COUNT } from '../../config/limits';
import { getItem } from '../collections';
import { findModeByFinal } from '../music/mode';
import { formatPitch, formatPitchClass, isSamePitch, type Pitch } from '../music/pitch';
import { createCantus } from './cantus';
import type { Cantus } from './model';

export type CantusValidation =
  | { readonly isValid: true; readonly cantus: Cantus }
  | { readonly isValid: false; readonly message: string };

function rejectCantus(message: string): CantusValidation {
  return { isValid: false, message };
}

/** Checks what every cantus needs for a cadence to be possible. `message` is user-facing. */
export function validateCantus(pitches: readonly Pitch[]): CantusValidation {
  if (pitches.length < MIN_CANTUS_BAR_COUNT || pitches.length > MAX_CANTUS_BAR_COUNT) {
    return rejectCantus(
      `A cantus needs ${MIN_CANTUS_BAR_COUNT} to ${MAX_CANTUS_BAR_COUNT} notes. This one has ${pitches.length}.`,
    );
  }
  const first = getItem(pitches, 0);
  const penultimate = getItem(pitches, -2);
  const final = getItem(pitches, -1);
  const mode = findModeByFinal(final);
  if (!mode) {
    return rejectCantus(
      `The cantus ends on ${formatPitchClass(final)} in bar ${pitches.length}. It must end on the final of a mode: D, E, F, G, A or C.`,
    );
  }
  if (findModeByFinal(first) !== mode) {
    return rejectCantus(
      `The cantus starts on ${formatPitchClass(first)} in bar 1 but ends on ${formatPitchClass(final)}. It must start and end on the same final.`,
    );
  }
  const expectedPenultimate: Pitch = { step: final.step + 1, accidental: 'none' };
  if (!isSamePitch(penultimate, expectedPenultimate)) {
    return rejectCantus(
      `The cantus must reach its last note by step from above, so bar ${pitches.length - 1} needs ${formatPitch(expectedPenultimate)}, not ${formatPitch(penultimate)}.`,
    );
  }
  return { isValid: true, cantus: createCantus(mode, pitches) };
}
