import { groupBy, sortBy } from '../collections';
import { ALL_SPECIES, POSITIONS, type Exercise, type ExerciseSetup } from '../exercise/model';
import { MODES, type Mode } from '../music/mode';
import type { RuleId } from '../rules/catalogue';
import { assessExercise, PROGRESS_LEVELS, type Progress } from './assessment';

export interface CourseCell extends ExerciseSetup {
  readonly cantusId: Mode;
  readonly progress: Progress;
  /** The most advanced attempt; of equally advanced ones, the newest. */
  readonly exerciseId: string | undefined;
}

export interface RuleFrequency {
  readonly ruleId: RuleId;
  readonly count: number;
}

function getSetupKey({ species, cantusId, position }: ExerciseSetup): string {
  return `${species}:${cantusId}:${position}`;
}

export function isCellDone({ progress }: CourseCell): boolean {
  return progress === 'noFaults' || progress === 'flawless';
}

/** Returns "15 of 60". */
export function formatCourseProgress(cells: readonly CourseCell[]): string {
  return `${cells.filter(isCellDone).length} of ${cells.length}`;
}

/** Derives the 60 cells, in Fux's order, from `exercises`, which must be newest first. */
export function deriveCourse(exercises: readonly Exercise[], showLater: boolean): CourseCell[] {
  const attemptsByKey = groupBy(exercises, getSetupKey);
  const setups = ALL_SPECIES.flatMap((species) =>
    MODES.flatMap((cantusId) => POSITIONS.map((position) => ({ species, cantusId, position }))),
  );
  const getProgress = (exercise: Exercise) => assessExercise(exercise, showLater).progress;
  return setups.map((setup) => {
    const [best] = sortBy(
      attemptsByKey.get(getSetupKey(setup)) ?? [],
      (attempt) => -PROGRESS_LEVELS.indexOf(getProgress(attempt)),
    );
    return { ...setup, progress: best ? getProgress(best) : 'new', exerciseId: best?.id };
  });
}

/** Returns the first cell that is not done, searching on from `current` and wrapping around. */
export function findNextCell(
  cells: readonly CourseCell[],
  current?: ExerciseSetup,
): CourseCell | undefined {
  const currentIndex = cells.findIndex(
    (cell) => current && getSetupKey(cell) === getSetupKey(current),
  );
  return [...cells.slice(currentIndex + 1), ...cells.slice(0, Math.max(0, currentIndex))].find(
    (cell) => !isCellDone(cell),
  );
}

/** Returns the rules that `exercises` break, most frequent first. */
export function listRuleFrequencies(
  exercises: readonly Exercise[],
  showLater: boolean,
): RuleFrequency[] {
  const findings = exercises.flatMap((exercise) => assessExercise(exercise, showLater).findings);
  const frequencies = [...groupBy(findings, ({ ruleId }) => ruleId)].map(
    ([ruleId, { length }]) => ({ ruleId, count: length }),
  );
  return sortBy(frequencies, ({ count }) => -count);
}
