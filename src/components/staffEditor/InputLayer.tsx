import { useDeferredValue } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { createPreviewNote } from '../../core/input/noteInput';
import { formatPitch } from '../../core/music/pitch';
import { AccessibleSlots } from './AccessibleSlots';
import { GestureSurface } from './GestureSurface';
import { PreviewLabel } from './PreviewLabel';
import { PreviewNote } from './PreviewNote';
import type { EditableSystemProps } from './staffEditing';
import { useStaffTouches } from './useStaffTouches';

/** Receives input over a system. The preview is its own state, so a drag re-renders no bar. */
export function InputLayer(props: EditableSystemProps) {
  const { layout, system, staffSpace, editing } = props;
  const { score, staves } = layout;
  const dividerY = (score.cantus ? staves.figureY : staves.height) * staffSpace;
  const upperArea = { top: 0, height: dividerY };
  const lowerArea = { top: dividerY, bottom: 0 };
  const [lineArea, cantusArea] =
    score.position === 'above' ? [upperArea, lowerArea] : [lowerArea, upperArea];
  const { handlers, preview } = useStaffTouches(props, lineArea.top);
  const previewProps = preview && {
    layout,
    system,
    staffSpace,
    note: createPreviewNote(score.line, preview.slot, preview.step, editing.inputDuration),
  };
  // The slots draw nothing, so they update after the notes are on screen.
  const slotProps = useDeferredValue(props);

  return (
    <>
      {score.cantus && (
        <Pressable
          role="button"
          aria-label={`Cantus firmus, locked: ${score.cantus.notes.map(formatPitch).join(' ')}`}
          onPress={editing.onCantusPress}
          style={[styles.area, cantusArea]}
        />
      )}
      <View testID="line-staff" style={[styles.area, lineArea]}>
        <AccessibleSlots {...slotProps} />
        <GestureSurface {...handlers} />
      </View>
      {previewProps && <PreviewNote {...previewProps} isSolid={preview.isReleased} />}
      {previewProps && <PreviewLabel {...previewProps} visibleRange={preview.visibleRange} />}
    </>
  );
}

const styles = StyleSheet.create({ area: { position: 'absolute', left: 0, right: 0 } });
