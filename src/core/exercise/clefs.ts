import { chooseClef, type Clef } from '../music/clef';
import { STEPS } from '../music/interval';
import type { Cantus, Position } from './model';

/** The distances from the cantus at which a counterpoint usually lies. */
const TYPICAL_DISTANCES = [STEPS.third, STEPS.fifth, STEPS.sixth, STEPS.octave];

export function getCantusClef(cantus: Cantus): Clef {
  return chooseClef(cantus.notes.map(({ step }) => step));
}

/** Depends on the cantus and `position` only, so the clef never changes while writing. */
export function getLineClef(cantus: Cantus, position: Position): Clef {
  const direction = position === 'above' ? 1 : -1;
  return chooseClef(
    cantus.notes.flatMap(({ step }) =>
      TYPICAL_DISTANCES.map((distance) => step + direction * distance),
    ),
  );
}
