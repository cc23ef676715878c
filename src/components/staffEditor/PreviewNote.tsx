import { Animated } from 'react-native';

import { PREVIEW_NOTE_HALF_WIDTH } from '../../config/editor';
import { OPACITIES } from '../../config/theme';
import { positionLoneNote } from '../../core/engraving/barShapes';
import { findTickX } from '../../core/engraving/hitTest';
import { createNoteBody, getMarkRadius, getNoteheadRadius } from '../../core/engraving/noteShapes';
import { createStems } from '../../core/engraving/stemShapes';
import type { Note } from '../../core/exercise/model';
import { findNoteAt } from '../../core/exercise/note';
import { getStartTick } from '../../core/music/duration';
import { commonStyles } from '../controls/commonStyles';
import { ShapeCanvas } from '../score/ShapeCanvas';
import type { SystemProps } from '../score/SystemView';

interface PreviewNoteProps extends SystemProps {
  note: Note;
  /** A hint or a fix stands beside a written note that it would overlap, as in a chord of a second. */
  isSuggestion?: boolean;
  opacity?: Animated.Value;
}

/** A translucent note: the one under the pointer, a hint or a fix. */
export function PreviewNote({
  layout,
  system,
  staffSpace,
  note,
  isSuggestion,
  opacity,
}: PreviewNoteProps) {
  const slotX = findTickX(system, getStartTick(note));
  if (slotX === undefined || note.isRest) return null;
  const writtenNote = isSuggestion && findNoteAt(layout.score.line.notes, getStartTick(note));
  const x =
    writtenNote && Math.abs(writtenNote.step - note.step) <= 1
      ? slotX + getMarkRadius(note) + getNoteheadRadius(note)
      : slotX;
  const { lineStaff, height } = layout.staves;
  const positioned = positionLoneNote(note, PREVIEW_NOTE_HALF_WIDTH, lineStaff, 'accent');
  const shapes = [
    ...createNoteBody(positioned, lineStaff),
    ...createStems([positioned], lineStaff),
  ];
  return (
    <Animated.View
      testID={isSuggestion ? 'suggested-note' : 'preview-note'}
      style={[
        commonStyles.overlay,
        {
          left: (x - PREVIEW_NOTE_HALF_WIDTH) * staffSpace,
          top: 0,
          opacity: opacity ?? OPACITIES.previewNote,
        },
      ]}
    >
      <ShapeCanvas
        shapes={shapes}
        width={2 * PREVIEW_NOTE_HALF_WIDTH}
        height={height}
        staffSpace={staffSpace}
      />
    </Animated.View>
  );
}
