import BookOpenIcon from 'lucide-react-native/icons/book-open';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../../config/theme';
import { getItem } from '../../../core/collections';
import { parseCounterpoint } from '../../../core/exercise/notation';
import { formatSpecies } from '../../../core/exercise/species';
import { findNextCell } from '../../../core/learning/course';
import { GUIDES } from '../../../core/learning/guides/guides';
import { selectCourse } from '../../../core/state/librarySelectors';
import { AppText } from '../../controls/AppText';
import { Banner } from '../../controls/Banner';
import { Button } from '../../controls/Button';
import { PageTitle } from '../../controls/PageTitle';
import { ScrollScreen } from '../../controls/Screen';
import { useFocusedSelector } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../navigation/routes';
import { useExerciseNavigation } from '../../navigation/useExerciseNavigation';
import { ScoreCard } from '../../score/ScoreCard';
import { RuleList } from './RuleList';

export function GuideScreen({ route, navigation }: ScreenProps<'Guide'>) {
  const { eyebrow, title, introduction, sections, species } = GUIDES[route.params.guideId];
  const { openCourseCell, startExercise } = useExerciseNavigation();
  const cells = useFocusedSelector(selectCourse).filter((cell) => cell.species === species);

  function startSpecies(): void {
    const nextCell = findNextCell(cells);
    if (nextCell) openCourseCell(nextCell);
    else startExercise(getItem(cells, 0));
  }

  return (
    <ScrollScreen
      footer={
        <Button
          label={`Start a ${formatSpecies(species).toLowerCase()} exercise`}
          variant="primary"
          isLarge
          onPress={startSpecies}
        />
      }
    >
      <PageTitle eyebrow={eyebrow} title={title} />
      <AppText variant="prose">{introduction}</AppText>
      {route.params.guideId === 1 && (
        <Banner icon={BookOpenIcon} message="New to intervals, motion or modes?">
          <Button
            label="Read Basics"
            variant="link"
            onPress={() => navigation.push('Guide', { guideId: 'basics' })}
          />
        </Banner>
      )}
      {sections.map(({ heading, ideas, rules }) => (
        <Fragment key={heading}>
          <AppText role="heading" variant="title" style={styles.heading}>
            {heading}
          </AppText>
          {ideas.map(({ text, example, caption }) => (
            <Fragment key={caption}>
              <AppText variant="prose">{text}</AppText>
              <ScoreCard counterpoint={parseCounterpoint(example)} caption={caption} isExcerpt />
            </Fragment>
          ))}
          {rules.length > 0 && <RuleList rules={rules} />}
        </Fragment>
      ))}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.medium, marginBottom: -SPACING.small },
});
