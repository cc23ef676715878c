import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { OPACITIES, RADII, SPACING, TOUCH_TARGET_SIZE } from '../../../config/theme';
import { groupBy } from '../../../core/collections';
import { formatSpecies } from '../../../core/exercise/species';
import { findNextCell, formatCourseProgress, isCellDone } from '../../../core/learning/course';
import { formatMode } from '../../../core/music/mode';
import { selectCourse } from '../../../core/state/librarySelectors';
import { AppText } from '../../controls/AppText';
import { commonStyles } from '../../controls/commonStyles';
import { Icon } from '../../controls/Icon';
import { Touchable } from '../../controls/Touchable';
import { useFocusedSelector } from '../../hooks/useRuntime';
import { createStylesHook } from '../../hooks/useTheme';
import { useAppNavigation } from '../../navigation/routes';
import { useExerciseNavigation } from '../../navigation/useExerciseNavigation';

/** Leads to the next exercise of the course and, from its progress bar, to the course itself. */
export function CourseCard() {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { openCourseCell } = useExerciseNavigation();
  const cells = useFocusedSelector(selectCourse);
  const nextCell = findNextCell(cells);
  const openCourse = () => navigation.navigate('Course');
  const progressText = formatCourseProgress(cells);

  return (
    <View style={styles.card}>
      <Touchable
        onPress={() => (nextCell ? openCourseCell(nextCell) : openCourse())}
        style={[commonStyles.row, styles.main]}
      >
        <View style={[commonStyles.fill, commonStyles.tightStack]}>
          <AppText variant="overline" color="onAccent">
            {nextCell ? 'Next in the course' : 'The course'}
          </AppText>
          <AppText variant="title" color="onAccent">
            {nextCell
              ? `${formatSpecies(nextCell.species)}, ${formatMode(nextCell.cantusId)}`
              : 'Every exercise done'}
          </AppText>
          <AppText variant="caption" color="onAccent">
            {nextCell ? `Write ${nextCell.position} the cantus · ${progressText}` : progressText}{' '}
            done
          </AppText>
        </View>
        <Icon icon={ChevronRightIcon} color="onAccent" />
      </Touchable>
      <Touchable
        aria-label={`Course, ${progressText} done`}
        onPress={openCourse}
        style={styles.progress}
      >
        {[...groupBy(cells, ({ species }) => species)].map(([species, speciesCells]) => (
          <View key={species} style={styles.segment}>
            <View style={[styles.fill, styles.track]} />
            <View
              style={[
                styles.fill,
                {
                  width: `${(100 * speciesCells.filter(isCellDone).length) / speciesCells.length}%`,
                },
              ]}
            />
          </View>
        ))}
        <AppText variant="detailStrong" color="onAccent" isConstrained style={styles.link}>
          Course
        </AppText>
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { borderRadius: RADII.card, backgroundColor: colors.accent },
  main: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.gutter },
  progress: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    paddingHorizontal: SPACING.gutter,
  },
  segment: { flex: 1, height: SPACING.tiny, borderRadius: RADII.pill, overflow: 'hidden' },
  fill: { position: 'absolute', height: '100%', backgroundColor: colors.onAccent },
  track: { width: '100%', opacity: OPACITIES.track },
  link: { marginLeft: SPACING.small },
}));
