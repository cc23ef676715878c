import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { CLEF_AREA_WIDTH } from '../../config/engraving';
import {
  createStaffLines,
  type ScoreLayout,
  type SystemLayout,
} from '../../core/engraving/layoutScore';
import type { Staves } from '../../core/engraving/staves';
import { commonStyles } from '../controls/commonStyles';
import { createStylesHook } from '../hooks/useTheme';
import { ShapeCanvas } from './ShapeCanvas';

export interface SystemProps {
  layout: ScoreLayout;
  system: SystemLayout;
  /** Points to the staff space. */
  staffSpace: number;
}

/** Staff lines are views under the bars, so that they have no seams at the barlines. */
function StaffLines({ staves, staffSpace }: { staves: Staves; staffSpace: number }) {
  const styles = useStyles();
  return createStaffLines(staves, 0).map(({ y, height }, index) => (
    <View
      key={index}
      style={[
        styles.staffLine,
        { top: y * staffSpace, height: Math.max(1, Math.floor(height * staffSpace)) },
      ]}
    />
  ));
}

export function ClefArea({ layout, staffSpace }: Omit<SystemProps, 'system'>) {
  return (
    <View
      style={{ width: CLEF_AREA_WIDTH * staffSpace, height: layout.staves.height * staffSpace }}
    >
      <StaffLines staves={layout.staves} staffSpace={staffSpace} />
      <View style={commonStyles.overlay}>
        <ShapeCanvas
          shapes={layout.clefShapes}
          width={CLEF_AREA_WIDTH}
          height={layout.staves.height}
          staffSpace={staffSpace}
        />
      </View>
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
      <StaffLines staves={layout.staves} staffSpace={staffSpace} />
      {system.bars.map(({ bar, x, width, overhang, shapes }) => (
        <View
          key={bar}
          testID={`bar-${bar}`}
          style={[commonStyles.overlay, { left: x * staffSpace }]}
        >
          <ShapeCanvas
            shapes={shapes}
            width={width + overhang}
            height={height}
            staffSpace={staffSpace}
          />
        </View>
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
