import CheckIcon from 'lucide-react-native/icons/check';
import CheckCheckIcon from 'lucide-react-native/icons/check-check';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { findFuxSolution } from '../../../../core/exercise/fuxSolutions';
import type { Exercise } from '../../../../core/exercise/model';
import type { Assessment } from '../../../../core/learning/assessment';
import { findNextCell } from '../../../../core/learning/course';
import { selectCourse } from '../../../../core/state/librarySelectors';
import { AppText } from '../../../controls/AppText';
import { Button } from '../../../controls/Button';
import { Card } from '../../../controls/Card';
import { commonStyles } from '../../../controls/commonStyles';
import { useAppSelector } from '../../../hooks/useRuntime';
import { useAppNavigation } from '../../../navigation/routes';
import { useExerciseNavigation } from '../../../navigation/useExerciseNavigation';
import { CardHeading } from './CardHeading';

function describeResult({ cautionCount, hasGeneratedNotes }: Assessment) {
  if (hasGeneratedNotes) {
    return {
      icon: CheckIcon,
      title: 'Complete, with help',
      message:
        'The blue notes were written for you. Replace them with your own for this exercise to count in the course.',
    };
  }
  if (cautionCount === 0) {
    return {
      icon: CheckCheckIcon,
      title: 'Flawless',
      message: 'Not one fault or caution, from the first note to the cadence.',
    };
  }
  return {
    icon: CheckIcon,
    title: 'Complete, with no faults',
    message: `Your line is correct. The ${cautionCount === 1 ? 'caution below is' : 'cautions below are'} worth a second look.`,
  };
}

/** Shown for a complete line without a fault. */
export function ResultCard({
  exercise,
  assessment,
}: {
  exercise: Exercise;
  assessment: Assessment;
}) {
  const navigation = useAppNavigation();
  const { openCourseCell } = useExerciseNavigation();
  const nextCell = useAppSelector(
    (state) => findNextCell(selectCourse(state), exercise),
    shallowEqual,
  );
  const solution = findFuxSolution(exercise);
  const { icon, title, message } = describeResult(assessment);
  return (
    <Card borderColor="success">
      <CardHeading icon={icon} color="success" title={title} />
      <AppText variant="detail">{message}</AppText>
      <View style={commonStyles.wrappingRow}>
        {solution && (
          <Button
            label="Compare with Fux"
            onPress={() =>
              navigation.navigate('Compare', { exerciseId: exercise.id, figure: solution.figure })
            }
            style={commonStyles.grow}
          />
        )}
        {nextCell && (
          <Button
            label="Next exercise"
            variant="primary"
            onPress={() => openCourseCell(nextCell)}
            style={commonStyles.grow}
          />
        )}
      </View>
    </Card>
  );
}
