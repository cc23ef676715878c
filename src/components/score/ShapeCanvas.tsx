import { memo } from 'react';
import { View } from 'react-native';
import { Circle, Path, Rect, Svg } from 'react-native-svg';
import { shallowEqual } from 'react-redux';

import { OPACITIES } from '../../config/theme';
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

const ShapeElement = memo(function ShapeElement(shape: Shape) {
  const colors = useColors();
  const color = colors[shape.color];
  switch (shape.kind) {
    case 'glyph':
      return <Path d={shape.glyph.path} transform={[1, 0, 0, 1, shape.x, shape.y]} fill={color} />;
    case 'path':
      return <Path d={shape.path} fill={color} />;
    case 'rectangle':
      return (
        <Rect x={shape.x} y={shape.y} width={shape.width} height={shape.height} fill={color} />
      );
    case 'circle':
      return (
        <Circle
          cx={shape.x}
          cy={shape.y}
          r={shape.radius}
          stroke={color}
          strokeWidth={shape.strokeWidth}
          strokeDasharray={shape.dash}
          fill={shape.fill ? colors[shape.fill] : 'none'}
          fillOpacity={OPACITIES.markFill}
        />
      );
  }
});

/** Keyed by geometry, an unchanged shape keeps its element when others come and go. */
function getShapeKey(shape: Shape): string {
  if (shape.kind === 'path') return shape.path;
  return `${shape.kind === 'glyph' ? shape.glyph.width : shape.kind}:${shape.x}:${shape.y}`;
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
        {shapes.map((shape) => (
          <ShapeElement key={getShapeKey(shape)} {...shape} />
        ))}
      </Svg>
    </View>
  );
}, arePropsEqual);
