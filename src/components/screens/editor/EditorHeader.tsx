import EllipsisVerticalIcon from 'lucide-react-native/icons/ellipsis-vertical';
import Redo2Icon from 'lucide-react-native/icons/redo-2';
import ShareIcon from 'lucide-react-native/icons/share';
import Undo2Icon from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { MIN_REGULAR_PHONE_WIDTH, MIN_TABLET_SIZE } from '../../../config/layout';
import { SPACING } from '../../../config/theme';
import { formatSetup, formatSpeciesAndMode } from '../../../core/exercise/exercise';
import type { Exercise } from '../../../core/exercise/model';
import { formatSpecies } from '../../../core/exercise/species';
import { selectHistoryTarget } from '../../../core/state/editorSelectors';
import { navigateHistory } from '../../../core/state/editThunks';
import { selectSaveStatus, type SaveStatus } from '../../../core/state/librarySelectors';
import { AppText } from '../../controls/AppText';
import { commonStyles } from '../../controls/commonStyles';
import { IconButton } from '../../controls/IconButton';
import { ScreenHeader } from '../../controls/Screen';
import { useAppDispatch, useAppSelector } from '../../hooks/useRuntime';
import type { EditorOverlay } from './EditorOverlays';
import { useOpenExercise } from './useOpenExercise';

const SAVE_LABELS: Readonly<Record<SaveStatus, string>> = {
  saved: 'Saved',
  saving: 'Saving',
  failed: 'Not saved',
};

/** Five buttons leave a phone's header room for only part of the description. */
function describeForWidth(exercise: Exercise, width: number): string {
  if (width >= MIN_TABLET_SIZE) return formatSetup(exercise);
  return width >= MIN_REGULAR_PHONE_WIDTH
    ? formatSpeciesAndMode(exercise)
    : formatSpecies(exercise.species);
}

function ExerciseTitle() {
  const exercise = useOpenExercise();
  const { width } = useSafeAreaFrame();
  const saveStatus = useAppSelector((state) => selectSaveStatus(state, exercise.id));
  return (
    <View style={styles.title}>
      <AppText role="heading" variant="heading" numberOfLines={1} isConstrained>
        {exercise.title}
      </AppText>
      <View style={styles.subtitle}>
        <AppText
          variant="footnote"
          color="textSecondary"
          numberOfLines={1}
          isConstrained
          style={commonStyles.shrink}
        >
          {describeForWidth(exercise, width)} ·
        </AppText>
        <AppText
          variant="footnote"
          color={saveStatus === 'failed' ? 'fault' : 'textSecondary'}
          isConstrained
        >
          {SAVE_LABELS[saveStatus]}
        </AppText>
      </View>
    </View>
  );
}

export function EditorHeader({
  onOpenOverlay,
}: {
  onOpenOverlay: (overlay: EditorOverlay) => void;
}) {
  const dispatch = useAppDispatch();
  const canUndo = useAppSelector((state) => selectHistoryTarget(state, 'undo') !== undefined);
  const canRedo = useAppSelector((state) => selectHistoryTarget(state, 'redo') !== undefined);
  return (
    <ScreenHeader>
      <ExerciseTitle />
      <IconButton
        icon={Undo2Icon}
        label="Undo"
        isDisabled={!canUndo}
        onPress={() => dispatch(navigateHistory('undo'))}
      />
      <IconButton
        icon={Redo2Icon}
        label="Redo"
        isDisabled={!canRedo}
        onPress={() => dispatch(navigateHistory('redo'))}
      />
      <IconButton icon={ShareIcon} label="Export" onPress={() => onOpenOverlay('export')} />
      <IconButton
        icon={EllipsisVerticalIcon}
        label="More actions"
        onPress={() => onOpenOverlay('menu')}
      />
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  // The text runs into the blank margins of the buttons on either side.
  title: { flex: 1, marginLeft: -SPACING.tiny, marginRight: -SPACING.small, pointerEvents: 'none' },
  subtitle: { flexDirection: 'row', gap: SPACING.tiny },
});
