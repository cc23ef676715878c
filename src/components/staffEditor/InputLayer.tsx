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

/** The preview is this component's own state, so a drag re-renders no bar. */
function TouchLayer({
  area,
  ...props
}: EditableSystemProps & { area: { top: number; height: number } }) {
  const { layout, system, staffSpace, editing } = props;
  const { handlers, preview, previewOpacity } = useStaffTouches(props, area.top);
  const note =
    preview &&
    createPreviewNote(layout.score.line, preview.slot, preview.step, editing.inputDuration);
  const systemProps = { layout, system, staffSpace };
  return (
    <>
      <View style={[styles.area, area]}>
        <GestureSurface height={area.height} {...handlers} />
      </View>
      {note && <PreviewNote {...systemProps} note={note} opacity={previewOpacity} />}
      {note && preview && (
        <PreviewLabel {...systemProps} note={note} visibleRange={preview.visibleRange} />
      )}
    </>
  );
}

/** Receives input over a system: on the line's staff to write, and on the cantus to explain. */
export function InputLayer(props: EditableSystemProps) {
  const {
    layout: { score, staves },
    staffSpace,
    editing,
  } = props;
  const dividerY = (score.cantus ? staves.figureY : staves.height) * staffSpace;
  const upperArea = { top: 0, height: dividerY };
  const lowerArea = { top: dividerY, height: staves.height * staffSpace - dividerY };
  const [lineArea, cantusArea] =
    score.position === 'above' ? [upperArea, lowerArea] : [lowerArea, upperArea];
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
      </View>
      <TouchLayer {...props} area={lineArea} />
    </>
  );
}

const styles = StyleSheet.create({ area: { position: 'absolute', left: 0, right: 0 } });
