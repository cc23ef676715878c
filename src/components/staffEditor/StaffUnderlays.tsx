import { View, type ViewStyle } from 'react-native';

import {
  CURSOR_SIZE,
  RELATION_THICKNESS,
  SELECTION_PADDING,
  STAFF_LABEL_OFFSETS,
} from '../../config/editor';
import { BORDER_WIDTH, OPACITIES, RADII, SPACING, type ColorName } from '../../config/theme';
import { findTickX } from '../../core/engraving/hitTest';
import { getMarkRadius } from '../../core/engraving/noteShapes';
import { layoutRelation } from '../../core/engraving/relation';
import type { Point } from '../../core/engraving/shapes';
import { getStepY } from '../../core/engraving/staves';
import type { Note } from '../../core/exercise/model';
import { getStartTick } from '../../core/music/duration';
import type { Finding } from '../../core/rules/finding';
import { AppText } from '../controls/AppText';
import { commonStyles } from '../controls/commonStyles';
import type { Size } from '../hooks/useMeasuredSize';
import { createStylesHook, useColors } from '../hooks/useTheme';
import type { SystemProps } from '../score/SystemView';

/** Returns the style of a box of `size` around `center`. Both are in staff spaces. */
function getBoxStyle(center: Point, { width, height }: Size, staffSpace: number): ViewStyle {
  return {
    left: (center.x - width / 2) * staffSpace,
    top: (center.y - height / 2) * staffSpace,
    width: width * staffSpace,
    height: height * staffSpace,
  };
}

export function Cursor({ layout, system, staffSpace, tick }: SystemProps & { tick: number }) {
  const styles = useStyles();
  const x = findTickX(system, tick);
  if (x === undefined) return null;
  return (
    <View
      testID="cursor"
      style={[
        commonStyles.overlay,
        styles.cursor,
        getBoxStyle({ x, y: layout.staves.lineStaff.middleY }, CURSOR_SIZE, staffSpace),
      ]}
    />
  );
}

export function SelectionHighlight({
  layout,
  system,
  staffSpace,
  note,
}: SystemProps & { note: Note }) {
  const styles = useStyles();
  const x = findTickX(system, getStartTick(note));
  if (x === undefined) return null;
  const { lineStaff } = layout.staves;
  const y = note.isRest ? lineStaff.middleY : getStepY(lineStaff, note.step);
  const diameter = 2 * (getMarkRadius(note) + SELECTION_PADDING);
  return (
    <View
      testID={`selection-bar-${note.bar}`}
      style={[
        commonStyles.overlay,
        styles.selection,
        getBoxStyle({ x, y }, { width: diameter, height: diameter }, staffSpace),
      ]}
    />
  );
}

export function RelationStrokes({
  layout,
  system,
  staffSpace,
  finding,
}: SystemProps & { finding: Finding }) {
  const colors = useColors();
  const styles = useStyles();
  return layoutRelation(layout, system, finding).map(({ start, end }, index) => {
    const center = { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
    const size = {
      width: Math.hypot(end.x - start.x, end.y - start.y),
      height: RELATION_THICKNESS,
    };
    const transform = [{ rotate: `${Math.atan2(end.y - start.y, end.x - start.x)}rad` }];
    return (
      <View
        key={index}
        style={[
          commonStyles.overlay,
          styles.stroke,
          getBoxStyle(center, size, staffSpace),
          { transform, backgroundColor: colors[finding.severity] },
        ]}
      />
    );
  });
}

/** Names the staves of an exercise that has no notes yet. */
export function StaffLabels({ layout, staffSpace }: SystemProps) {
  const styles = useStyles();
  const { lineStaff, cantusStaff } = layout.staves;
  if (!cantusStaff) return null;
  const { above, below } = STAFF_LABEL_OFFSETS;
  // Each label goes where its staff has room: the bar numbers are directly over a cantus on top.
  const cantusLabelY = cantusStaff.middleY + (layout.score.position === 'above' ? above : below);
  const renderLabel = (text: string, y: number, color: ColorName) => (
    <AppText
      variant="tag"
      color={color}
      isConstrained
      style={[
        commonStyles.overlay,
        styles.label,
        {
          top: y * staffSpace,
        },
      ]}
    >
      {text}
    </AppText>
  );
  return (
    <>
      {renderLabel('Your line', lineStaff.middleY + above, 'accent')}
      {renderLabel('Cantus firmus', cantusLabelY, 'textSecondary')}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  cursor: {
    borderRadius: RADII.inner,
    borderWidth: BORDER_WIDTH,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.accentContainer,
    opacity: OPACITIES.previewNote,
  },
  selection: {
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
    opacity: OPACITIES.selection,
  },
  stroke: { borderRadius: RADII.pill, opacity: OPACITIES.relation },
  label: { paddingHorizontal: SPACING.tiny, backgroundColor: colors.surface },
}));
