import { memo, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { CLEF_AREA_WIDTH } from '../../config/engraving';
import {
  createStaffLines,
  type ScoreLayout,
  type SystemLayout,
} from '../../core/engraving/layoutScore';
import type { Staves } from '../../core/engraving/staves';
import { createStylesHook } from '../hooks/useTheme';
import { ShapeCanvas } from './ShapeCanvas';

export interface SystemProps {
  layout: ScoreLayout;
  system: SystemLayout;
  /** Points to the staff space. */
  staffSpace: number;
}

/** Staff lines are views under the bars, so that they have no seams at the barlines. */
const StaffLines = memo(function StaffLines({
  middleY,
  staffSpace,
}: {
  middleY: number;
  staffSpace: number;
}) {
  const styles = useStyles();
  return createStaffLines(middleY, 0).map(({ y, height }) => (
    <View
      key={y}
      style={[
        styles.staffLine,
        { top: y * staffSpace, height: Math.max(1, Math.floor(height * staffSpace)) },
      ]}
    />
  ));
});

function renderStaffLines({ orderedStaves }: Staves, staffSpace: number) {
  return orderedStaves.map(({ middleY }) => (
    <StaffLines key={middleY} middleY={middleY} staffSpace={staffSpace} />
  ));
}

export function ClefArea({ layout, staffSpace }: Omit<SystemProps, 'system'>) {
  return (
    <View
      style={{ width: CLEF_AREA_WIDTH * staffSpace, height: layout.staves.height * staffSpace }}
    >
      {renderStaffLines(layout.staves, staffSpace)}
      <ShapeCanvas
        shapes={layout.clefShapes}
        left={0}
        width={CLEF_AREA_WIDTH}
        height={layout.staves.height}
        staffSpace={staffSpace}
      />
    </View>
  );
}

interface SystemViewProps extends SystemProps, PropsWithChildren {
  /** Drawn under the staff lines; `children` are drawn over the notes. */
  underlay?: ReactNode;
}

/** The bars of one system, without its clefs. */
export function SystemView({ layout, system, staffSpace, underlay, children }: SystemViewProps) {
  const { height } = layout.staves;
  return (
    <View style={{ width: system.width * staffSpace, height: height * staffSpace }}>
      {underlay}
      {renderStaffLines(layout.staves, staffSpace)}
      {system.bars.map(({ bar, x, width, overhang, shapes }) => (
        <ShapeCanvas
          key={bar}
          testID={`bar-${bar}`}
          shapes={shapes}
          left={x}
          width={width + overhang}
          height={height}
          staffSpace={staffSpace}
        />
      ))}
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  staffLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    backgroundColor: colors.staffLine,
    pointerEvents: 'none',
  },
}));
