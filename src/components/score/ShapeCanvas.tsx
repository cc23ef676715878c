import { memo } from 'react';
import { Circle, Path, Rect, Svg } from 'react-native-svg';
import { shallowEqual } from 'react-redux';

import { OPACITIES, type Colors } from '../../config/theme';
import type { Shape } from '../../core/engraving/shapes';
import { useColors } from '../hooks/useTheme';

interface ShapeCanvasProps {
  shapes: readonly Shape[];
  /** In staff spaces. */
  width: number;
  height: number;
  /** Points to the staff space. */
  staffSpace: number;
}

function renderShape(shape: Shape, index: number, colors: Colors) {
  const color = colors[shape.color];
  switch (shape.kind) {
    case 'glyph':
      return (
        <Path
          key={index}
          d={shape.glyph.path}
          transform={[1, 0, 0, 1, shape.x, shape.y]}
          fill={color}
        />
      );
    case 'path':
      return <Path key={index} d={shape.path} fill={color} />;
    case 'rectangle':
      return (
        <Rect
          key={index}
          x={shape.x}
          y={shape.y}
          width={shape.width}
          height={shape.height}
          fill={color}
        />
      );
    case 'circle':
      return (
        <Circle
          key={index}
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
}: ShapeCanvasProps) {
  const colors = useColors();
  // react-native-svg truncates its size to whole points, which would rescale the drawing.
  const pointWidth = Math.ceil(width * staffSpace);
  const pointHeight = Math.ceil(height * staffSpace);
  return (
    <Svg
      width={pointWidth}
      height={pointHeight}
      viewBox={`0 0 ${pointWidth / staffSpace} ${pointHeight / staffSpace}`}
    >
      {shapes.map((shape, index) => renderShape(shape, index, colors))}
    </Svg>
  );
}, arePropsEqual);
