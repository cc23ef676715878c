import BookOpenIcon from 'lucide-react-native/icons/book-open';
import FileInputIcon from 'lucide-react-native/icons/file-input';
import HardDriveIcon from 'lucide-react-native/icons/hard-drive';
import PlusIcon from 'lucide-react-native/icons/plus';
import SettingsIcon from 'lucide-react-native/icons/settings';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../../../config/theme';
import { selectExercises } from '../../../core/state/librarySelectors';
import { refreshLibrary } from '../../../core/state/libraryThunks';
import { AppText } from '../../controls/AppText';
import { Button } from '../../controls/Button';
import { commonStyles } from '../../controls/commonStyles';
import { EmptyState } from '../../controls/EmptyState';
import { IconButton } from '../../controls/IconButton';
import { ScreenFooter, ScreenFrame } from '../../controls/Screen';
import { useAppDispatch, useAppSelector, useFocusedSelector } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../navigation/routes';
import { useImportFile } from '../setup/useImportFile';
import { ExerciseList } from './ExerciseList';
import { LibraryBanners } from './LibraryBanners';
import { LibrarySkeleton } from './LibrarySkeleton';

export function LibraryScreen({ navigation }: ScreenProps<'Library'>) {
  const dispatch = useAppDispatch();
  const importFile = useImportFile();
  const status = useAppSelector((state) => state.library.status);
  const exercises = useFocusedSelector(selectExercises);
  const newButton = (
    <Button
      label="New exercise"
      icon={PlusIcon}
      variant="primary"
      isLarge
      onPress={() => navigation.navigate('NewExercise')}
    />
  );

  function renderEmptyState() {
    if (status === 'unavailable') {
      return (
        <EmptyState
          icon={HardDriveIcon}
          title="Storage is unavailable"
          message="Your exercises could not be read just now. Nothing has been changed or deleted."
        >
          <Button
            label="Try again"
            variant="primary"
            isLarge
            onPress={() => void dispatch(refreshLibrary())}
          />
        </EmptyState>
      );
    }
    if (status !== 'ready') return <LibrarySkeleton />;
    return (
      <>
        <LibraryBanners />
        <EmptyState
          title="No exercises yet"
          message="Choose one of Fux’s melodies and write your own line against it. Every note is checked as you go."
        >
          {newButton}
          <Button
            label="Read the first species guide"
            variant="link"
            isLarge
            onPress={() => navigation.navigate('Guide', { guideId: 1 })}
          />
        </EmptyState>
      </>
    );
  }

  return (
    <ScreenFrame>
      <View style={[commonStyles.contentColumn, styles.header]}>
        <AppText role="heading" variant="display" style={styles.title}>
          Library
        </AppText>
        <IconButton
          icon={BookOpenIcon}
          label="Guides"
          onPress={() => navigation.navigate('Guides')}
        />
        <IconButton icon={FileInputIcon} label="Import MusicXML" onPress={importFile} />
        <IconButton
          icon={SettingsIcon}
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      {exercises.length > 0 ? (
        <>
          <ExerciseList exercises={exercises} />
          <ScreenFooter>{newButton}</ScreenFooter>
        </>
      ) : (
        <ScrollView contentContainerStyle={[commonStyles.contentColumn, styles.emptyContent]}>
          {renderEmptyState()}
        </ScrollView>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.small,
    paddingVertical: SPACING.small,
  },
  title: { flex: 1, paddingLeft: SPACING.tiny },
  emptyContent: { flexGrow: 1, gap: SPACING.medium, paddingBottom: 2 * SPACING.huge },
});
