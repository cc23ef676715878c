import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import { View } from 'react-native';

import type { Assessment } from '../../../../core/learning/assessment';
import { formatFindingCounts, type Finding } from '../../../../core/rules/finding';
import type { Severity } from '../../../../core/rules/rule';
import { selectAssessment, selectExpandedFinding } from '../../../../core/state/editorSelectors';
import { AppText } from '../../../controls/AppText';
import { Badge } from '../../../controls/Badge';
import { Card } from '../../../controls/Card';
import { commonStyles } from '../../../controls/commonStyles';
import { Icon } from '../../../controls/Icon';
import { Touchable } from '../../../controls/Touchable';
import { SEVERITY_ICONS } from '../../../findings/SeverityIcon';
import { useAppSelector } from '../../../hooks/useRuntime';
import { FIRST_USE_PROMPT } from './FindingsList';

function summarizeAssessment(
  { findings, faultCount, isEmpty, isComplete }: Assessment,
  expandedFinding: Finding | undefined,
): { summary: string; detail?: string } {
  const finding = expandedFinding ?? findings[0];
  if (isEmpty) return { summary: FIRST_USE_PROMPT };
  if (isComplete && faultCount === 0 && !expandedFinding) {
    return { summary: 'Complete, with no faults' };
  }
  return finding
    ? { summary: `${finding.title} · bar ${finding.bar}`, detail: finding.message }
    : { summary: 'No findings so far' };
}

/** The findings in one line, for a screen too short to list them. */
export function FindingsLine({ onPress }: { onPress: () => void }) {
  const assessment = useAppSelector(selectAssessment);
  const expandedFinding = useAppSelector(selectExpandedFinding);
  if (!assessment) return null;
  const { summary, detail } = summarizeAssessment(assessment, expandedFinding);
  const renderCount = (severity: Severity, count: number) =>
    count > 0 && <Badge tone={severity} icon={SEVERITY_ICONS[severity]} label={String(count)} />;
  return (
    <Touchable
      aria-label={`Findings: ${formatFindingCounts(assessment.findings)}. ${summary}`}
      onPress={onPress}
    >
      <Card>
        <View style={commonStyles.row}>
          {renderCount('fault', assessment.faultCount)}
          {renderCount('caution', assessment.cautionCount)}
          <AppText
            variant="label"
            numberOfLines={detail ? 1 : 2}
            isConstrained
            style={commonStyles.fill}
          >
            {summary}
          </AppText>
          <Icon icon={ChevronUpIcon} size="medium" color="textSecondary" />
        </View>
        {detail !== undefined && (
          <AppText variant="footnote" color="textSecondary" numberOfLines={2} isConstrained>
            {detail}
          </AppText>
        )}
      </Card>
    </Touchable>
  );
}
