import { useMemo } from 'react';

import { layoutScore, type ScoreLayout } from '../../core/engraving/layoutScore';
import type { Score } from '../../core/engraving/score';
import { collectMarks, type Finding } from '../../core/rules/finding';
import { selectShowFigures } from '../../core/state/librarySelectors';
import { useAppSelector } from '../hooks/useRuntime';

export function useEditableLayout(
  score: Score,
  findings: readonly Finding[],
  systemWidth?: number,
): ScoreLayout {
  const showFigures = useAppSelector(selectShowFigures);
  return useMemo(
    () =>
      layoutScore(score, {
        isEditable: true,
        marks: collectMarks(findings),
        showFigures,
        systemWidth,
      }),
    [score, findings, showFigures, systemWidth],
  );
}
