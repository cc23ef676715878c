import CheckIcon from 'lucide-react-native/icons/check';
import CheckCheckIcon from 'lucide-react-native/icons/check-check';
import EllipsisIcon from 'lucide-react-native/icons/ellipsis';
import { memo, type ComponentProps } from 'react';
import { View } from 'react-native';

import { THUMBNAIL_SIZE } from '../../../config/layout';
import { RADII, SPACING } from '../../../config/theme';
import { getCantus } from '../../../core/exercise/cantus';
import { formatSetup } from '../../../core/exercise/exercise';
import type { Exercise } from '../../../core/exercise/model';
import { assessExercise, type Assessment } from '../../../core/learning/assessment';
import { formatFindingCounts } from '../../../core/rules/finding';
import { selectShowLater } from '../../../core/state/librarySelectors';
import { AppText } from '../../controls/AppText';
import { Badge } from '../../controls/Badge';
import { Card } from '../../controls/Card';
import { commonStyles } from '../../controls/commonStyles';
import { IconButton } from '../../controls/IconButton';
import { Touchable } from '../../controls/Touchable';
import { CountBadge } from '../../findings/CountBadge';
import { useAppSelector } from '../../hooks/useRuntime';
import { createStylesHook } from '../../hooks/useTheme';
import { ContourChart } from '../../score/ContourChart';

interface ExerciseRowProps {
  exercise: Exercise;
  updatedTime: string;
  onOpen: (exerciseId: string) => void;
  onOpenMenu: (exercise: Exercise) => void;
}

function getStatusBadge({
  faultCount,
  isComplete,
  progress,
  completeBarCount,
  barCount,
}: Assessment): ComponentProps<typeof Badge> | undefined {
  if (faultCount > 0) return undefined;
  if (progress === 'flawless') return { tone: 'success', icon: CheckCheckIcon, label: 'Flawless' };
  return isComplete
    ? { tone: 'success', icon: CheckIcon, label: 'Complete' }
    : { label: `${completeBarCount} of ${barCount} bars` };
}

export const ExerciseRow = memo(function ExerciseRow({
  exercise,
  updatedTime,
  onOpen,
  onOpenMenu,
}: ExerciseRowProps) {
  const styles = useStyles();
  const assessment = assessExercise(exercise, useAppSelector(selectShowLater));
  const statusBadge = getStatusBadge(assessment);
  const description = `${formatSetup(exercise)} · ${updatedTime}`;
  const label = [
    exercise.title,
    description,
    statusBadge?.label,
    formatFindingCounts(assessment.findings),
  ]
    .filter(Boolean)
    .join(', ');
  return (
    <View testID="exercise-row">
      <Touchable
        aria-label={label}
        onPress={() => onOpen(exercise.id)}
        onLongPress={() => onOpenMenu(exercise)}
      >
        <Card style={styles.card}>
          <View style={styles.thumbnail}>
            <ContourChart
              cantus={getCantus(exercise)}
              notes={exercise.notes}
              findings={assessment.findings.filter(({ severity }) => severity === 'fault')}
              {...THUMBNAIL_SIZE}
            />
          </View>
          <View style={commonStyles.fill}>
            <AppText variant="heading" numberOfLines={2} style={styles.title}>
              {exercise.title}
            </AppText>
            <AppText variant="footnote" color="textSecondary">
              {description}
            </AppText>
            <View style={styles.badges}>
              {statusBadge && <Badge {...statusBadge} />}
              <CountBadge severity="fault" count={assessment.faultCount} />
              <CountBadge severity="caution" count={assessment.cautionCount} />
            </View>
          </View>
        </Card>
      </Touchable>
      <View style={styles.menu}>
        <IconButton
          icon={EllipsisIcon}
          label={`Actions for ${exercise.title}`}
          color="textSecondary"
          onPress={() => onOpenMenu(exercise)}
        />
      </View>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium },
  thumbnail: { borderRadius: RADII.inner, backgroundColor: colors.background },
  title: { marginRight: SPACING.huge },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.tiny, marginTop: SPACING.small },
  menu: { position: 'absolute', top: 0, right: 0 },
}));
