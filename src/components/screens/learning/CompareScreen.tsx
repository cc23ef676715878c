import { formatSetup } from '../../../core/exercise/exercise';
import { getFuxSolution } from '../../../core/exercise/fuxSolutions';
import type { Counterpoint } from '../../../core/exercise/model';
import { assessExercise } from '../../../core/learning/assessment';
import { findNextCell } from '../../../core/learning/course';
import { summarizeMelody } from '../../../core/learning/summarizeMelody';
import {
  selectCourse,
  selectExercise,
  selectShowLater,
} from '../../../core/state/librarySelectors';
import { Button } from '../../controls/Button';
import { PageTitle } from '../../controls/PageTitle';
import { ScrollScreen } from '../../controls/Screen';
import { Section } from '../../controls/Section';
import { useAppSelector, useFocusedSelector } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../navigation/routes';
import { useExerciseNavigation } from '../../navigation/useExerciseNavigation';
import { ScoreCard } from '../../score/ScoreCard';
import { FuxCautions } from './FuxCautions';

export function CompareScreen({ route }: ScreenProps<'Compare'>) {
  const solution = getFuxSolution(route.params.figure);
  const exercise = useAppSelector((state) => selectExercise(state, route.params.exerciseId));
  const showLater = useAppSelector(selectShowLater);
  const nextCell = findNextCell(useFocusedSelector(selectCourse), solution);
  const { openCourseCell } = useExerciseNavigation();
  const renderLine = (title: string, counterpoint: Counterpoint) => (
    <Section title={title}>
      <ScoreCard
        counterpoint={counterpoint}
        findings={assessExercise(counterpoint, showLater).findings}
        caption={summarizeMelody(counterpoint)}
      />
    </Section>
  );

  return (
    <ScrollScreen
      footer={
        nextCell && (
          <Button
            label="Next exercise"
            variant="primary"
            isLarge
            onPress={() => openCourseCell(nextCell)}
          />
        )
      }
    >
      <PageTitle
        eyebrow={formatSetup(solution)}
        title="You and Fux"
        subtitle="An exercise has many good answers. Listen for where each line peaks, and how it comes home."
      />
      {exercise && renderLine('Your line', exercise)}
      {renderLine(`${solution.title} · p. ${solution.page}`, solution)}
      <FuxCautions findings={assessExercise(solution, showLater).findings} />
    </ScrollScreen>
  );
}
