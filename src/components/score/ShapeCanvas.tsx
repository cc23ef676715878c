import { memo } from 'react';
import { View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';
import { shallowEqual } from 'react-redux';

import { OPACITIES } from '../../config/theme';
import { mergeShapes } from '../../core/engraving/mergeShapes';
import type { Shape } from '../../core/engraving/shapes';
import { commonStyles } from '../controls/commonStyles';
import { useColors } from '../hooks/useTheme';

interface ShapeCanvasProps {
  shapes: readonly Shape[];
  /** In staff spaces. */
  width: number;
  height: number;
  /** Points to the staff space. */
  staffSpace: number;
  /** When given, the canvas lies over its parent, this many staff spaces from the left. */
  left?: number;
  testID?: string;
}

function arePropsEqual(
  { shapes: previousShapes, ...previous }: ShapeCanvasProps,
  { shapes, ...next }: ShapeCanvasProps,
): boolean {
  return (
    shallowEqual(previous, next) &&
    previousShapes.length === shapes.length &&
    shapes.every((shape, index) => shallowEqual(shape, previousShapes[index]))
  );
}

/** One `Svg`. Android reallocates its bitmap on every change, so equal shapes skip the render. */
export const ShapeCanvas = memo(function ShapeCanvas({
  shapes,
  width,
  height,
  staffSpace,
  left,
  testID,
}: ShapeCanvasProps) {
  const colors = useColors();
  // react-native-svg truncates its size to whole points, which would rescale the drawing.
  const pointWidth = Math.ceil(width * staffSpace);
  const pointHeight = Math.ceil(height * staffSpace);
  return (
    <View
      aria-hidden
      testID={testID}
      style={left !== undefined && [commonStyles.overlay, { top: 0, left: left * staffSpace }]}
    >
      <Svg
        width={pointWidth}
        height={pointHeight}
        viewBox={`0 0 ${pointWidth / staffSpace} ${pointHeight / staffSpace}`}
      >
        {shapes
          .filter((shape) => shape.kind === 'circle')
          .map(({ x, y, radius, color, strokeWidth, dash, fill }, index) => (
            <Circle
              key={index}
              cx={x}
              cy={y}
              r={radius}
              stroke={colors[color]}
              strokeWidth={strokeWidth}
              strokeDasharray={dash}
              fill={fill ? colors[fill] : 'none'}
              fillOpacity={OPACITIES.markFill}
            />
          ))}
        {mergeShapes(shapes).map((shape) => (
          <Path key={shape.key} d={shape.path} fill={colors[shape.color]} />
        ))}
      </Svg>
    </View>
  );
}, arePropsEqual);
