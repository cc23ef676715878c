import ArrowRightIcon from 'lucide-react-native/icons/arrow-right';
import CheckIcon from 'lucide-react-native/icons/check';
import CheckCheckIcon from 'lucide-react-native/icons/check-check';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import PencilIcon from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { COURSE_LABEL_WIDTH } from '../../../config/layout';
import { LARGE_CONTROL_HEIGHT, RADII, SPACING, TOUCH_TARGET_SIZE } from '../../../config/theme';
import { formatDescription } from '../../../core/exercise/exercise';
import { POSITIONS, type Species } from '../../../core/exercise/model';
import { formatSpecies } from '../../../core/exercise/species';
import { formatCourseProgress, type CourseCell } from '../../../core/learning/course';
import { formatMode, MODES } from '../../../core/music/mode';
import { capitalizeText } from '../../../core/text';
import { AppText } from '../../controls/AppText';
import { ListCard } from '../../controls/Card';
import { commonStyles } from '../../controls/commonStyles';
import { Icon } from '../../controls/Icon';
import { Touchable } from '../../controls/Touchable';
import { useColors } from '../../hooks/useTheme';
import { useExerciseNavigation } from '../../navigation/useExerciseNavigation';

export const PROGRESS_STYLES = {
  new: { label: 'Not started', icon: undefined, background: 'surfaceVariant', foreground: 'text' },
  started: {
    label: 'Started',
    icon: PencilIcon,
    background: 'accentContainer',
    foreground: 'accent',
  },
  noFaults: {
    label: 'No faults',
    icon: CheckIcon,
    background: 'successContainer',
    foreground: 'success',
  },
  flawless: {
    label: 'Flawless',
    icon: CheckCheckIcon,
    background: 'success',
    foreground: 'onAccent',
  },
} as const;

const NEXT_CELL_STYLE = {
  icon: ArrowRightIcon,
  background: 'accent',
  foreground: 'onAccent',
} as const;

function Cell({ cell, isNext }: { cell: CourseCell; isNext: boolean }) {
  const colors = useColors();
  const { openCourseCell } = useExerciseNavigation();
  const { icon, background, foreground } = isNext
    ? NEXT_CELL_STYLE
    : PROGRESS_STYLES[cell.progress];
  return (
    <Touchable
      aria-label={`${formatDescription(cell)}: ${PROGRESS_STYLES[cell.progress].label}${isNext ? ', next' : ''}`}
      onPress={() => openCourseCell(cell)}
      style={styles.cell}
    >
      <View style={[commonStyles.center, styles.tile, { backgroundColor: colors[background] }]}>
        {icon && <Icon icon={icon} size="medium" color={foreground} />}
      </View>
    </Touchable>
  );
}

interface CourseGridProps {
  species: Species;
  cells: readonly CourseCell[];
  nextCell: CourseCell | undefined;
}

/** The twelve exercises of one species. It starts folded when the student has not reached it. */
export function CourseGrid({ species, cells, nextCell }: CourseGridProps) {
  const isReached = cells.some((cell) => cell === nextCell || cell.progress !== 'new');
  const [isExpanded = isReached, setIsExpanded] = useState<boolean>();
  return (
    <ListCard>
      <View>
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={[commonStyles.row, styles.heading]}
        >
          <AppText variant="heading" style={commonStyles.fill}>
            {formatSpecies(species)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatCourseProgress(cells)}
          </AppText>
          <Icon
            icon={isExpanded ? ChevronUpIcon : ChevronDownIcon}
            size="medium"
            color="textSecondary"
          />
        </Touchable>
        {isExpanded && (
          <View style={styles.grid}>
            <View aria-hidden style={styles.row}>
              <View style={styles.rowLabel} />
              {MODES.map((mode) => (
                <AppText
                  key={mode}
                  variant="footnote"
                  color="textSecondary"
                  isConstrained
                  style={[commonStyles.fill, commonStyles.centerText]}
                >
                  {formatMode(mode).slice(0, 3)}
                </AppText>
              ))}
            </View>
            {POSITIONS.map((position) => (
              <View key={position} style={styles.row}>
                <AppText
                  variant="footnote"
                  color="textSecondary"
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  isConstrained
                  style={styles.rowLabel}
                >
                  {capitalizeText(position)}
                </AppText>
                {cells
                  .filter((cell) => cell.position === position)
                  .map((cell) => (
                    <Cell key={cell.cantusId} cell={cell} isNext={cell === nextCell} />
                  ))}
              </View>
            ))}
          </View>
        )}
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: LARGE_CONTROL_HEIGHT, paddingHorizontal: SPACING.medium },
  grid: { paddingLeft: SPACING.medium, paddingRight: SPACING.small, paddingBottom: SPACING.small },
  row: { flexDirection: 'row', alignItems: 'center' },
  rowLabel: { width: COURSE_LABEL_WIDTH },
  cell: { flex: 1, padding: SPACING.tiny / 2 },
  tile: { height: TOUCH_TARGET_SIZE, borderRadius: RADII.control },
});
