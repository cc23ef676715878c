import BookOpenIcon from 'lucide-react-native/icons/book-open';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../../config/theme';
import { getItem } from '../../../../core/collections';
import type { Exercise } from '../../../../core/exercise/model';
import { createFindingPassages } from '../../../../core/playback/passage';
import { SOURCE_LABELS, type Finding } from '../../../../core/rules/finding';
import { selectFix } from '../../../../core/state/editorSelectors';
import { editorActions } from '../../../../core/state/editorSlice';
import { applyFix } from '../../../../core/state/editThunks';
import { revealFinding } from '../../../../core/state/findingThunks';
import { capitalizeText } from '../../../../core/text';
import { AppText } from '../../../controls/AppText';
import { Badge } from '../../../controls/Badge';
import { Button } from '../../../controls/Button';
import { Card } from '../../../controls/Card';
import { commonStyles } from '../../../controls/commonStyles';
import { Touchable } from '../../../controls/Touchable';
import { SEVERITY_ICONS } from '../../../findings/SeverityIcon';
import { useAppDispatch, useAppSelector } from '../../../hooks/useRuntime';
import { useAppNavigation } from '../../../navigation/routes';
import { ExcerptButton } from '../../../playback/ExcerptButton';
import { CardHeading } from './CardHeading';

interface FindingCardProps {
  exercise: Exercise;
  finding: Finding;
  /** `finding` and the other cautions of its rule. */
  group: readonly Finding[];
}

export function FindingCard({ exercise, finding, group }: FindingCardProps) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const fix = useAppSelector(selectFix);
  const { severity, title, message, suggestion, source, ruleId } = finding;
  const nextFinding = getItem(group, (group.indexOf(finding) + 1) % group.length);

  return (
    <Card testID="finding-card" borderColor={severity}>
      <Touchable
        aria-expanded
        aria-label={`${capitalizeText(severity)}: ${title}, ${SOURCE_LABELS[source]}`}
        onPress={() => dispatch(editorActions.setExpansion(undefined))}
        style={styles.heading}
      >
        <CardHeading icon={SEVERITY_ICONS[severity]} color={severity} title={title}>
          <Badge label={SOURCE_LABELS[source]} />
        </CardHeading>
      </Touchable>
      <AppText variant="detail">
        {message}{' '}
        <AppText variant="detailStrong" color="accent">
          {fix?.proposal ?? suggestion}
        </AppText>
        {fix?.detail}
      </AppText>
      <View style={commonStyles.wrappingRow}>
        {fix && (
          <Button
            label={fix.actionLabel}
            variant="primary"
            onPress={() => dispatch(applyFix())}
            style={commonStyles.grow}
          />
        )}
        <ExcerptButton
          excerptId={finding.id}
          label="Hear it"
          createPassages={() => createFindingPassages(exercise, finding, fix)}
          style={commonStyles.grow}
        />
        <Button
          label="Rule"
          icon={BookOpenIcon}
          onPress={() => navigation.navigate('Rule', { ruleId })}
          style={commonStyles.grow}
        />
      </View>
      {group.length > 1 && (
        <Button
          variant="link"
          label={`${group.indexOf(finding) + 1} of ${group.length} · next in bar ${nextFinding.bar}`}
          onPress={() => dispatch(revealFinding(nextFinding))}
          style={styles.next}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The touch target reaches into the card's padding.
  heading: { marginVertical: -SPACING.medium, paddingVertical: SPACING.medium },
  next: { marginBottom: -SPACING.small, marginTop: -SPACING.tiny },
});
