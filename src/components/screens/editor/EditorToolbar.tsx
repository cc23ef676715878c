import LightbulbIcon from 'lucide-react-native/icons/lightbulb';
import WandSparklesIcon from 'lucide-react-native/icons/wand-sparkles';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TOOLBAR_GROUP_WIDTH } from '../../../config/layout';
import { BORDER_WIDTH, SPACING } from '../../../config/theme';
import type { NoteCommand } from '../../../core/input/noteInput';
import { finishLine, showHint } from '../../../core/state/assistanceThunks';
import {
  selectAssistance,
  selectIsSelectedNoteTied,
  selectOpenExercise,
  selectSelectedNote,
} from '../../../core/state/editorSelectors';
import { editorActions } from '../../../core/state/editorSlice';
import { runNoteCommand } from '../../../core/state/editThunks';
import { ToolButton } from '../../controls/ToolButton';
import { useAppDispatch, useAppSelector, usePlaybackState } from '../../hooks/useRuntime';
import { createStylesHook } from '../../hooks/useTheme';
import { TempoSlider } from '../../playback/TempoSlider';
import { TransportBar } from '../../playback/TransportBar';
import { NoteButtons, ValueButtons } from '../../staffEditor/NoteButtons';

export type ToolbarGroup = 'values' | 'notes' | 'tempo' | 'actions';

interface EditorToolbarProps {
  groups: readonly ToolbarGroup[];
  /** On a short screen the note buttons make room for a hint's card. */
  isCompact: boolean;
  onOpenPlayback: () => void;
}

export function EditorToolbar({ groups, isCompact, onOpenPlayback }: EditorToolbarProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const isFlorid = useAppSelector((state) => selectOpenExercise(state)?.species === 5);
  const hasSelection = useAppSelector((state) => selectSelectedNote(state) !== undefined);
  const isTied = useAppSelector(selectIsSelectedNoteTied);
  const inputDuration = useAppSelector((state) => state.editor.inputDuration);
  const hasRoom = useAppSelector((state) => !isCompact || selectAssistance(state) === undefined);
  const isPlaying = usePlaybackState(({ status }) => status === 'playing' || status === 'loading');
  const handleCommand = useCallback(
    (command: NoteCommand) => dispatch(runNoteCommand(command)),
    [dispatch],
  );
  const hasTempoGroup = groups.includes('tempo') && !isFlorid;

  const contents: Record<ToolbarGroup, ReactNode> = {
    values: isFlorid && hasRoom && (
      <ValueButtons
        inputDuration={inputDuration}
        isTied={isTied}
        hasSelection={hasSelection}
        onDurationChange={(duration) => dispatch(editorActions.setInputDuration(duration))}
        onCommand={handleCommand}
      />
    ),
    notes:
      hasRoom &&
      (isPlaying && !hasTempoGroup ? (
        <TempoSlider />
      ) : (
        <NoteButtons hasSelection={hasSelection} onCommand={handleCommand} />
      )),
    tempo: hasTempoGroup && <TempoSlider />,
    actions: (
      <TransportBar onOpenOptions={onOpenPlayback}>
        <ToolButton icon={LightbulbIcon} label="Hint" onPress={() => dispatch(showHint())} />
        <ToolButton
          icon={WandSparklesIcon}
          label="Finish my line"
          onPress={() => void dispatch(finishLine())}
        />
      </TransportBar>
    ),
  };

  return (
    <View style={[styles.toolbar, { paddingBottom: Math.max(bottom, SPACING.small) }]}>
      {groups.map(
        (group) =>
          contents[group] && (
            <View key={group} style={styles.group}>
              {contents[group]}
            </View>
          ),
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.small,
    columnGap: SPACING.large,
    paddingTop: SPACING.small,
    paddingHorizontal: SPACING.medium,
    borderTopWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  group: { flexGrow: 1, flexShrink: 1, flexBasis: TOOLBAR_GROUP_WIDTH },
}));
