import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_UNFOLDED_CAUTION_COUNT } from '../../../config/layout';
import { SPACING } from '../../../config/theme';
import { RULE_LESSONS } from '../../../core/learning/lessons/ruleLessons';
import type { Rule } from '../../../core/rules/catalogue';
import { formatRuleSource } from '../../../core/rules/finding';
import { WORDINGS } from '../../../core/rules/wording/wordings';
import { formatCount } from '../../../core/text';
import { AppText } from '../../controls/AppText';
import { Badge } from '../../controls/Badge';
import { Button } from '../../controls/Button';
import { ListCard } from '../../controls/Card';
import { commonStyles } from '../../controls/commonStyles';
import { Section } from '../../controls/Section';
import { Touchable } from '../../controls/Touchable';
import { SeverityIcon } from '../../findings/SeverityIcon';
import { useAppNavigation } from '../../navigation/routes';

function RuleRow({ rule }: { rule: Rule }) {
  const navigation = useAppNavigation();
  const { title } = WORDINGS[rule.id];
  const { summary } = RULE_LESSONS[rule.id];
  const source = formatRuleSource(rule);
  return (
    <Touchable
      aria-label={`${title}, ${rule.severity}, ${source}. ${summary}`}
      onPress={() => navigation.navigate('Rule', { ruleId: rule.id })}
      style={styles.row}
    >
      <View style={styles.heading}>
        <View style={[commonStyles.row, commonStyles.shrink]}>
          <SeverityIcon severity={rule.severity} />
          <AppText variant="bodyStrong" style={commonStyles.shrink}>
            {title}
          </AppText>
        </View>
        <Badge label={source} />
      </View>
      <AppText variant="detail" color="textSecondary">
        {summary}
      </AppText>
    </Touchable>
  );
}

/** A long list starts with its faults only, since those are what a line must avoid. */
export function RuleList({ rules }: { rules: readonly Rule[] }) {
  const faults = rules.filter(({ severity }) => severity === 'fault');
  const cautionCount = rules.length - faults.length;
  const [showsCautions, setShowsCautions] = useState(cautionCount <= MAX_UNFOLDED_CAUTION_COUNT);
  return (
    <Section title="What the checker looks for">
      <ListCard>
        {(showsCautions ? rules : faults).map((rule) => (
          <RuleRow key={rule.id} rule={rule} />
        ))}
        {!showsCautions && (
          <Button
            label={`Show ${formatCount(cautionCount, 'caution')}`}
            icon={ChevronDownIcon}
            variant="link"
            onPress={() => setShowsCautions(true)}
          />
        )}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.medium, gap: SPACING.tiny },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.tiny,
  },
});
