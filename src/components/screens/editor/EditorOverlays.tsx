import { useIsFocused } from '@react-navigation/native';
import { memo, useCallback, useDeferredValue } from 'react';

import { FINDINGS_SHEET_HEIGHT_SHARE } from '../../../config/layout';
import type { Exercise } from '../../../core/exercise/model';
import { handleEditorKey } from '../../../core/state/editThunks';
import { Sheet } from '../../controls/Sheet';
import { RenameDialog } from '../../exercise/RenameDialog';
import { useAppDispatch } from '../../hooks/useRuntime';
import { PlaybackSheet } from '../../playback/PlaybackSheet';
import { HardwareKeyInput } from '../../staffEditor/HardwareKeyInput';
import { EditorMenu } from './EditorMenu';
import { ExportSheet } from './ExportSheet';
import { FindingsList } from './feedback/FindingsList';
import { useOpenExercise } from './useOpenExercise';

export type EditorOverlay = 'menu' | 'rename' | 'playback' | 'export' | 'findings';

interface EditorOverlaysProps {
  overlay: EditorOverlay | undefined;
  onChange: (overlay: EditorOverlay | undefined) => void;
}

const Sheets = memo(function Sheets({
  exercise,
  overlay,
  onChange,
}: EditorOverlaysProps & { exercise: Exercise }) {
  const closeOverlay = () => onChange(undefined);
  return (
    <>
      <EditorMenu
        exercise={exercise}
        isOpen={overlay === 'menu'}
        onClose={closeOverlay}
        onRename={() => onChange('rename')}
      />
      <PlaybackSheet isOpen={overlay === 'playback'} onClose={closeOverlay} />
      <ExportSheet exercise={exercise} isOpen={overlay === 'export'} onClose={closeOverlay} />
      <Sheet
        title="Findings"
        isOpen={overlay === 'findings'}
        onClose={closeOverlay}
        maxHeightShare={FINDINGS_SHEET_HEIGHT_SHARE}
      >
        <FindingsList />
      </Sheet>
      {overlay === 'rename' && <RenameDialog exercise={exercise} onClose={closeOverlay} />}
    </>
  );
});

/** The Editor's sheets and dialogs, and its keyboard input while none of them is open. */
export function EditorOverlays({ overlay, onChange }: EditorOverlaysProps) {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  // Closed sheets need not hold up the drawing of an edit.
  const exercise = useDeferredValue(useOpenExercise());
  const handleKey = useCallback((key: string) => dispatch(handleEditorKey(key)), [dispatch]);
  return (
    <>
      {isFocused && !overlay && <HardwareKeyInput onKey={handleKey} />}
      <Sheets exercise={exercise} overlay={isFocused ? overlay : undefined} onChange={onChange} />
    </>
  );
}
