import type { LucideIcon } from 'lucide-react-native';
import BookOpenIcon from 'lucide-react-native/icons/book-open';
import FeatherIcon from 'lucide-react-native/icons/feather';
import GraduationCapIcon from 'lucide-react-native/icons/graduation-cap';
import { StyleSheet, View } from 'react-native';

import { ROW_LEADING_WIDTH } from '../../../config/layout';
import { FUX_SOLUTION_TABLE } from '../../../core/exercise/fuxSolutionTable';
import { ALL_SPECIES } from '../../../core/exercise/model';
import { formatSpecies, SPECIES_DEFINITIONS } from '../../../core/exercise/species';
import { formatCourseProgress } from '../../../core/learning/course';
import { selectCourse } from '../../../core/state/librarySelectors';
import { ListCard } from '../../controls/Card';
import { Icon } from '../../controls/Icon';
import { ListRow } from '../../controls/ListRow';
import { PageTitle } from '../../controls/PageTitle';
import { ScrollScreen } from '../../controls/Screen';
import { Section } from '../../controls/Section';
import { useFocusedSelector } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../navigation/routes';
import { SpeciesGlyph } from '../../score/SpeciesGlyph';

function LeadingIcon({ icon }: { icon: LucideIcon }) {
  return (
    <View style={styles.leading}>
      <Icon icon={icon} color="accent" />
    </View>
  );
}

export function GuidesScreen({ navigation }: ScreenProps<'Guides'>) {
  const cells = useFocusedSelector(selectCourse);
  return (
    <ScrollScreen>
      <PageTitle
        title="Guides"
        subtitle="Fux teaches counterpoint in five steps, called species. Each adds one kind of rhythm."
      />
      <Section title="Start here">
        <ListCard>
          <ListRow
            title="Basics"
            subtitle="Intervals, consonance, motion and modes"
            leading={<LeadingIcon icon={BookOpenIcon} />}
            onPress={() => navigation.navigate('Guide', { guideId: 'basics' })}
          />
        </ListCard>
      </Section>
      <Section title="The five species">
        <ListCard>
          {ALL_SPECIES.map((species) => (
            <ListRow
              key={species}
              title={formatSpecies(species)}
              subtitle={SPECIES_DEFINITIONS[species].summary}
              leading={<SpeciesGlyph species={species} color="accent" />}
              onPress={() => navigation.navigate('Guide', { guideId: species })}
            />
          ))}
        </ListCard>
      </Section>
      <Section title="Practise and compare">
        <ListCard>
          <ListRow
            title="Course"
            subtitle={`${formatCourseProgress(cells)} exercises done`}
            leading={<LeadingIcon icon={GraduationCapIcon} />}
            onPress={() => navigation.navigate('Course')}
          />
          <ListRow
            title="Fux’s solutions"
            subtitle={`${FUX_SOLUTION_TABLE.length} worked examples from 1725`}
            leading={<LeadingIcon icon={FeatherIcon} />}
            onPress={() => navigation.navigate('Solutions')}
          />
        </ListCard>
      </Section>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ leading: { width: ROW_LEADING_WIDTH, alignItems: 'center' } });
