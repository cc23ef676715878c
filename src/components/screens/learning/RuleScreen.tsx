import { View } from 'react-native';

import { getItem } from '../../../core/collections';
import { ALL_SPECIES } from '../../../core/exercise/model';
import { SPECIES_DEFINITIONS } from '../../../core/exercise/species';
import { getRuleExamples, RULE_LESSONS } from '../../../core/learning/lessons/ruleLessons';
import { formatBarList } from '../../../core/music/duration';
import { getRule, type Rule } from '../../../core/rules/catalogue';
import { checkExercise } from '../../../core/rules/checkExercise';
import { formatRuleSource } from '../../../core/rules/finding';
import { WORDINGS } from '../../../core/rules/wording/wordings';
import { capitalizeText, formatList } from '../../../core/text';
import { AppText } from '../../controls/AppText';
import { Badge } from '../../controls/Badge';
import { commonStyles } from '../../controls/commonStyles';
import { PageTitle } from '../../controls/PageTitle';
import { ScrollScreen } from '../../controls/Screen';
import { Section } from '../../controls/Section';
import { SEVERITY_ICONS } from '../../findings/SeverityIcon';
import type { ScreenProps } from '../../navigation/routes';
import { ScoreCard } from '../../score/ScoreCard';

function formatRuleSpecies({ species }: Rule): string {
  if (species.length === ALL_SPECIES.length) return 'All species';
  return `${formatList(
    species.map((number) => SPECIES_DEFINITIONS[number].shortOrdinal),
    'and',
  )} species`;
}

export function RuleScreen({ route }: ScreenProps<'Rule'>) {
  const { ruleId } = route.params;
  const rule = getRule(ruleId);
  const { summary, rationale } = RULE_LESSONS[ruleId];
  const { wrong, right } = getRuleExamples(ruleId);
  const findings = checkExercise(wrong).filter((finding) => finding.ruleId === ruleId);
  return (
    <ScrollScreen>
      <PageTitle eyebrow={formatRuleSpecies(rule)} title={WORDINGS[ruleId].title} />
      <View style={commonStyles.wrappingRow}>
        <Badge
          tone={rule.severity}
          icon={SEVERITY_ICONS[rule.severity]}
          label={capitalizeText(rule.severity)}
        />
        <Badge label={formatRuleSource(rule)} />
      </View>
      <View style={commonStyles.stack}>
        <AppText variant="heading">{summary}</AppText>
        <AppText variant="prose">{rationale}</AppText>
      </View>
      <Section title={rule.severity === 'fault' ? 'Wrong' : 'Worth reconsidering'}>
        <ScoreCard
          counterpoint={wrong}
          findings={findings}
          caption={`${getItem(findings, 0).title} · ${formatBarList(findings.map(({ bar }) => bar))}`}
          isExcerpt
        />
      </Section>
      <Section title={rule.severity === 'fault' ? 'Right' : 'Better'}>
        <ScoreCard counterpoint={right} caption="The same bars, keeping the rule" isExcerpt />
      </Section>
    </ScrollScreen>
  );
}
