import SearchIcon from 'lucide-react-native/icons/search';
import SearchXIcon from 'lucide-react-native/icons/search-x';
import XIcon from 'lucide-react-native/icons/x';
import { useCallback, useDeferredValue, useEffect, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import {
  CLOCK_INTERVAL_MS,
  LIST_RENDERING,
  MIN_SEARCHABLE_EXERCISE_COUNT,
} from '../../../config/layout';
import { SPACING } from '../../../config/theme';
import { formatUpdatedTime } from '../../../core/exercise/formatUpdatedTime';
import type { Exercise } from '../../../core/exercise/model';
import { searchExercises } from '../../../core/exercise/searchExercises';
import { commonStyles } from '../../controls/commonStyles';
import { EmptyState } from '../../controls/EmptyState';
import { IconButton } from '../../controls/IconButton';
import { Section } from '../../controls/Section';
import { TextField } from '../../controls/TextField';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useExerciseNavigation } from '../../navigation/useExerciseNavigation';
import { CourseCard } from './CourseCard';
import { ExerciseActions, type ExerciseAction } from './ExerciseActions';
import { ExerciseRow } from './ExerciseRow';
import { LibraryBanners } from './LibraryBanners';

/** The current time, renewed every `CLOCK_INTERVAL_MS`. */
function useCurrentTime(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}

export function ExerciseList({ exercises }: { exercises: readonly Exercise[] }) {
  const now = useCurrentTime();
  const [query, setQuery] = useState('');
  const [action, setAction] = useState<ExerciseAction>();
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(
    () => searchExercises(exercises, deferredQuery),
    [exercises, deferredQuery],
  );
  const openExercise = useStableCallback(useExerciseNavigation().openExercise);
  const openMenu = useCallback((exercise: Exercise) => setAction({ exercise, step: 'menu' }), []);

  const header = (
    <View style={styles.header}>
      <LibraryBanners />
      <CourseCard />
      <Section title="Your exercises">
        {(exercises.length >= MIN_SEARCHABLE_EXERCISE_COUNT || query !== '') && (
          <TextField
            label="Search exercises"
            placeholder="Search by title, species or mode"
            icon={SearchIcon}
            value={query}
            onChangeText={setQuery}
            autoCorrect={false}
            returnKeyType="search"
            trailing={
              query !== '' && (
                <IconButton
                  icon={XIcon}
                  label="Clear search"
                  color="textSecondary"
                  onPress={() => setQuery('')}
                />
              )
            }
          />
        )}
      </Section>
    </View>
  );

  return (
    <>
      <FlatList
        testID="exercise-list"
        data={matches}
        keyExtractor={({ id }) => id}
        extraData={now}
        renderItem={({ item }) => (
          <ExerciseRow
            exercise={item}
            updatedTime={formatUpdatedTime(item.updatedAt, now)}
            onOpen={openExercise}
            onOpenMenu={openMenu}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon={SearchXIcon}
            title="No match"
            message={`No exercise matches “${deferredQuery.trim()}”. Try a title, a species or a mode.`}
          />
        }
        initialNumToRender={LIST_RENDERING.initialRowCount}
        maxToRenderPerBatch={LIST_RENDERING.batchRowCount}
        windowSize={LIST_RENDERING.windowScreenCount}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        automaticallyAdjustKeyboardInsets
        contentContainerStyle={[commonStyles.contentColumn, styles.content]}
      />
      {action && <ExerciseActions action={action} onChange={setAction} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.gutter },
  content: { flexGrow: 1, gap: SPACING.small, paddingBottom: SPACING.small },
});
