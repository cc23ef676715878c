import GraduationCapIcon from 'lucide-react-native/icons/graduation-cap';
import { View } from 'react-native';

import { FREQUENT_RULE_COUNT } from '../../../config/layout';
import { ALL_SPECIES } from '../../../core/exercise/model';
import { findNextCell, formatCourseProgress } from '../../../core/learning/course';
import { getRule } from '../../../core/rules/catalogue';
import { WORDINGS } from '../../../core/rules/wording/wordings';
import { selectCourse, selectRuleFrequencies } from '../../../core/state/librarySelectors';
import { formatCount } from '../../../core/text';
import { Badge } from '../../controls/Badge';
import { Banner } from '../../controls/Banner';
import { ListCard } from '../../controls/Card';
import { commonStyles } from '../../controls/commonStyles';
import { ListRow } from '../../controls/ListRow';
import { PageTitle } from '../../controls/PageTitle';
import { ScrollScreen } from '../../controls/Screen';
import { Section } from '../../controls/Section';
import { SeverityIcon } from '../../findings/SeverityIcon';
import { useFocusedSelector } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../navigation/routes';
import { CourseGrid, PROGRESS_STYLES } from './CourseGrid';

export function CourseScreen({ navigation }: ScreenProps<'Course'>) {
  const cells = useFocusedSelector(selectCourse);
  const frequentRules = useFocusedSelector(selectRuleFrequencies).slice(0, FREQUENT_RULE_COUNT);
  const nextCell = findNextCell(cells);
  const { started, noFaults, flawless } = PROGRESS_STYLES;
  return (
    <ScrollScreen>
      <PageTitle
        title="Course"
        subtitle={`Each species on all six melodies, above and below, in Fux’s order. ${formatCourseProgress(cells)} done.`}
      />
      {!nextCell && (
        <Banner
          icon={GraduationCapIcon}
          tone="success"
          message="You have finished two-part counterpoint. For a new challenge, write a cantus of your own."
        />
      )}
      <View style={commonStyles.stack}>
        {ALL_SPECIES.map((species) => (
          <CourseGrid
            key={species}
            species={species}
            cells={cells.filter((cell) => cell.species === species)}
            nextCell={nextCell}
          />
        ))}
      </View>
      <View style={[commonStyles.wrappingRow, commonStyles.center]}>
        <Badge tone="accent" icon={started.icon} label={started.label} />
        <Badge tone="success" icon={noFaults.icon} label={noFaults.label} />
        <Badge tone="success" icon={flawless.icon} label={flawless.label} />
      </View>
      {frequentRules.length > 0 && (
        <Section title="Rules you break most often">
          <ListCard>
            {frequentRules.map(({ ruleId, count }) => (
              <ListRow
                key={ruleId}
                title={WORDINGS[ruleId].title}
                subtitle={`${formatCount(count, 'time')} in your exercises`}
                leading={<SeverityIcon severity={getRule(ruleId).severity} />}
                onPress={() => navigation.navigate('Rule', { ruleId })}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </ScrollScreen>
  );
}
