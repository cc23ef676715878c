import { createRange, getItem } from '../src/core/collections';
import { CANTUS_FIRMI, createCantus, createCantusReference } from '../src/core/exercise/cantus';
import { applyEdit } from '../src/core/exercise/edits';
import { createExercise, formatSetup } from '../src/core/exercise/exercise';
import { listFuxSolutions } from '../src/core/exercise/fuxSolutions';
import { getLine } from '../src/core/exercise/line';
import {
  ALL_SPECIES,
  POSITIONS,
  type Cantus,
  type Counterpoint,
  type Exercise,
} from '../src/core/exercise/model';
import { getSoundingNotes } from '../src/core/exercise/note';
import { getInterval, isAugmentedOrDiminished, STEPS } from '../src/core/music/interval';
import { MODES } from '../src/core/music/mode';
import type { Pitch } from '../src/core/music/pitch';
import { checkExercise } from '../src/core/rules/checkExercise';
import type { Finding } from '../src/core/rules/finding';
import { completeLine } from '../src/core/solver/completeLine';
import { getSeededRandom } from '../src/core/solver/random';
import { formatLine } from './builders';

const CANTUS_MOVES = [-1, -1, -1, 1, 1, -2, 2, 3, -3];

/** Generates a valid cantus of `barCount` bars by a seeded walk around the final. */
export function generateCantus(barCount: number, seed: number): Cantus {
  const mode = getItem(MODES, seed % MODES.length);
  const finalStep = getItem(CANTUS_FIRMI[mode].notes, 0).step;
  const createPitch = (step: number): Pitch => ({ step, accidental: 'none' });
  const pitches = [createPitch(finalStep)];
  for (let index = 0; pitches.length < barCount - 2; index++) {
    const previous = getItem(pitches, -1);
    const move = getItem(
      CANTUS_MOVES,
      Math.floor(getSeededRandom(seed, index) * CANTUS_MOVES.length),
    );
    const pitch = createPitch(previous.step + move);
    const isInRange = pitch.step >= finalStep - 1 && pitch.step <= finalStep + STEPS.sixth;
    const repeatsPenultimate = pitches.length === barCount - 3 && pitch.step === finalStep + 1;
    if (
      isInRange &&
      !repeatsPenultimate &&
      !isAugmentedOrDiminished(getInterval(previous, pitch))
    ) {
      pitches.push(pitch);
    }
  }
  return createCantus(mode, [...pitches, createPitch(finalStep + 1), createPitch(finalStep)]);
}

/** Returns an empty exercise on each of `cantusFirmi`, in every species and position. */
export function listEmptyExercises(
  cantusFirmi: readonly Cantus[] = Object.values(CANTUS_FIRMI),
): Exercise[] {
  return ALL_SPECIES.flatMap((species) =>
    cantusFirmi.flatMap((cantus) =>
      POSITIONS.map((position) =>
        createExercise({ species, position, ...createCantusReference(cantus) }),
      ),
    ),
  );
}

/** Returns `exercise` with its gaps filled by the solver. Throws when the solver fails. */
export async function completeExercise<Target extends Counterpoint>(
  exercise: Target,
  seed = 0,
): Promise<Target> {
  const result = await completeLine(exercise, { seed, timeoutMs: Infinity });
  if (result.status !== 'completed') {
    throw new Error(
      `completeLine returned status "${result.status}" for ${formatSetup(exercise)}: ${formatLine(exercise.notes)}`,
    );
  }
  return { ...exercise, notes: result.notes };
}

/** Returns `count` exercises that cycle through Fux's solutions. */
export function generateLibrary(count: number): Exercise[] {
  const solutions = listFuxSolutions();
  return createRange(1, count).map((number) =>
    createExercise({ ...getItem(solutions, number % solutions.length), title: `Study ${number}` }),
  );
}

export interface Corruption {
  readonly exercise: Counterpoint;
  readonly fault: Finding;
}

/** Returns `count` seeded one-note changes of `solutions` that each cause a fault. */
export function generateCorruptions(
  solutions: readonly Counterpoint[],
  count: number,
): Corruption[] {
  const corruptions: Corruption[] = [];
  for (let seed = 0; corruptions.length < count; seed++) {
    const solution = getItem(solutions, seed % solutions.length);
    const notes = getSoundingNotes(solution.notes);
    const note = getItem(notes, Math.floor(getSeededRandom(seed, 0) * notes.length));
    const step = note.step + Math.floor(getSeededRandom(seed, 1) * 9) - 4;
    const accidental = step === note.step ? 'sharp' : undefined;
    const result = applyEdit(getLine(solution), {
      type: 'setPitch',
      noteId: note.id,
      step,
      accidental,
    });
    if (result.status === 'refused') continue;
    const exercise = { ...solution, notes: result.notes };
    const fault = checkExercise(exercise).find(({ severity }) => severity === 'fault');
    if (fault) corruptions.push({ exercise, fault });
  }
  return corruptions;
}
