import type { LucideIcon } from 'lucide-react-native';
import CheckIcon from 'lucide-react-native/icons/check';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import PointerIcon from 'lucide-react-native/icons/pointer';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { SPACING, type ColorName } from '../../../../config/theme';
import { getItem } from '../../../../core/collections';
import { groupFindings } from '../../../../core/rules/finding';
import {
  selectAssessment,
  selectAssistance,
  selectExpandedFinding,
  selectValidatedExercise,
} from '../../../../core/state/editorSelectors';
import { revealFinding } from '../../../../core/state/findingThunks';
import { AppText } from '../../../controls/AppText';
import { Badge } from '../../../controls/Badge';
import { Card } from '../../../controls/Card';
import { commonStyles } from '../../../controls/commonStyles';
import { CountBadge } from '../../../findings/CountBadge';
import { FindingRow } from '../../../findings/FindingRow';
import { useAppDispatch, useAppSelector } from '../../../hooks/useRuntime';
import { CardHeading } from './CardHeading';
import { FindingCard } from './FindingCard';
import { ResultCard } from './ResultCard';

export const FIRST_USE_PROMPT = 'Tap the staff to write your first note';

function Prompt({
  icon,
  color,
  title,
  message,
}: {
  icon: LucideIcon;
  color: ColorName;
  title: string;
  message: string;
}) {
  return (
    <Card>
      <CardHeading icon={icon} color={color} title={title} />
      <AppText variant="detail" color="textSecondary">
        {message}
      </AppText>
    </Card>
  );
}

/** The counts, the result of a complete line, and one row or card for each group of findings. */
export function FindingsList({
  onExpandedLayout,
}: {
  onExpandedLayout?: (event: LayoutChangeEvent) => void;
}) {
  const dispatch = useAppDispatch();
  const exercise = useAppSelector(selectValidatedExercise);
  const assessment = useAppSelector(selectAssessment);
  const expandedFinding = useAppSelector(selectExpandedFinding);
  const hasAssistance = useAppSelector((state) => selectAssistance(state) !== undefined);
  if (!exercise || !assessment) return null;
  const { findings, faultCount, cautionCount, completeBarCount, barCount, isComplete, isEmpty } =
    assessment;

  if (isEmpty) {
    return (
      !hasAssistance && (
        <Prompt
          icon={PointerIcon}
          color="accent"
          title={FIRST_USE_PROMPT}
          message="Slide up or down before you let go to find the pitch. Drag a note to move it, or press and hold to delete it."
        />
      )
    );
  }
  return (
    <>
      <View style={[commonStyles.row, styles.summary]}>
        <CountBadge severity="fault" count={faultCount} />
        {faultCount === 0 && <Badge tone="success" icon={CheckIcon} label="No faults" />}
        <CountBadge severity="caution" count={cautionCount} />
        <AppText variant="caption" color="textSecondary" isConstrained style={styles.progress}>
          {completeBarCount} of {barCount} bars
        </AppText>
      </View>
      {isComplete && faultCount === 0 && !hasAssistance && (
        <ResultCard exercise={exercise} assessment={assessment} />
      )}
      {!isComplete && findings.length === 0 && !hasAssistance && (
        <Prompt
          icon={CircleCheckIcon}
          color="success"
          title="No findings so far"
          message="Keep going. Each note is checked as you write it."
        />
      )}
      {groupFindings(findings).map((group) => {
        const first = getItem(group, 0);
        return expandedFinding && group.includes(expandedFinding) ? (
          <View key={`expanded:${first.id}`} onLayout={onExpandedLayout}>
            <FindingCard exercise={exercise} finding={expandedFinding} group={group} />
          </View>
        ) : (
          <FindingRow key={first.id} group={group} onPress={() => dispatch(revealFinding(first))} />
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: SPACING.large },
  progress: { flex: 1, textAlign: 'right' },
});
