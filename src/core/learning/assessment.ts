import { getLine, listIncompleteBars } from '../exercise/line';
import type { Counterpoint } from '../exercise/model';
import { getSoundingNotes } from '../exercise/note';
import { checkExercise } from '../rules/checkExercise';
import { countFindings, filterFindings, type Finding } from '../rules/finding';

/** From least to most advanced. */
export const PROGRESS_LEVELS = ['new', 'started', 'noFaults', 'flawless'] as const;
export type Progress = (typeof PROGRESS_LEVELS)[number];

export interface Assessment {
  readonly findings: readonly Finding[];
  readonly faultCount: number;
  readonly cautionCount: number;
  readonly barCount: number;
  readonly completeBarCount: number;
  readonly isEmpty: boolean;
  readonly isComplete: boolean;
  readonly hasGeneratedNotes: boolean;
  /** What the exercise counts for in the course. */
  readonly progress: Progress;
}

function computeAssessment(exercise: Counterpoint, showLater: boolean): Assessment {
  const line = getLine(exercise);
  const findings = filterFindings(checkExercise(exercise), showLater);
  const faultCount = countFindings(findings, 'fault');
  const completeBarCount = line.barCount - listIncompleteBars(line).length;
  const isComplete = completeBarCount === line.barCount;
  const soundingNotes = getSoundingNotes(line.notes);
  const hasGeneratedNotes = soundingNotes.some(({ isGenerated }) => isGenerated);
  const isPassed = isComplete && faultCount === 0 && !hasGeneratedNotes;
  const passedProgress = findings.length === 0 ? 'flawless' : 'noFaults';
  return {
    findings,
    faultCount,
    cautionCount: findings.length - faultCount,
    barCount: line.barCount,
    completeBarCount,
    isEmpty: soundingNotes.length === 0,
    isComplete,
    hasGeneratedNotes,
    progress: isPassed ? passedProgress : 'started',
  };
}

const cache = new WeakMap<Counterpoint, { showLater: boolean; assessment: Assessment }>();

/** Memoised on the immutable `exercise`, so a large library is checked once. */
export function assessExercise(exercise: Counterpoint, showLater: boolean): Assessment {
  const cached = cache.get(exercise);
  if (cached?.showLater === showLater) return cached.assessment;
  const assessment = computeAssessment(exercise, showLater);
  cache.set(exercise, { showLater, assessment });
  return assessment;
}
