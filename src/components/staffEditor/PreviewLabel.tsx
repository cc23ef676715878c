import { View } from 'react-native';

import { PREVIEW_LABEL } from '../../config/editor';
import { RADII, SPACING } from '../../config/theme';
import { findTickX } from '../../core/engraving/hitTest';
import { getStepY } from '../../core/engraving/staves';
import type { Note } from '../../core/exercise/model';
import { formatPreviewLabel } from '../../core/input/slotDescription';
import { getStartTick } from '../../core/music/duration';
import { clampNumber } from '../../core/numbers';
import { AppText } from '../controls/AppText';
import { commonStyles } from '../controls/commonStyles';
import { createStylesHook } from '../hooks/useTheme';
import type { SystemProps } from '../score/SystemView';
import type { PointerPreview } from './useStaffTouches';

interface PreviewLabelProps extends SystemProps {
  note: Note;
  visibleRange: PointerPreview['visibleRange'];
}

/** Names the note under the finger, above it and within the visible part of the score. */
export function PreviewLabel({
  layout,
  system,
  staffSpace,
  note,
  visibleRange,
}: PreviewLabelProps) {
  const styles = useStyles();
  const { width, rise } = PREVIEW_LABEL;
  const centeredLeft = (findTickX(system, getStartTick(note)) ?? 0) * staffSpace - width / 2;
  const left = clampNumber(centeredLeft, visibleRange.left, visibleRange.right - width);
  const top = Math.max(0, getStepY(layout.staves.lineStaff, note.step) * staffSpace - rise);
  return (
    <View style={[commonStyles.overlay, commonStyles.center, { left, top, width }]}>
      <View style={styles.label}>
        <AppText variant="detailStrong" color="onAccent" numberOfLines={1} isConstrained>
          {formatPreviewLabel(layout.score, note)}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  label: {
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.tiny,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
}));
