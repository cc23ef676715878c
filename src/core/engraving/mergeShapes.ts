import { getItem, groupBy, sortBy } from '../collections';
import type { CircleShape, PathShape, Point, Shape } from './shapes';

function translatePath(pathData: string, { x, y }: Point): string {
  return pathData.replace(
    /(-?[\d.]+) (-?[\d.]+)/g,
    (_, pointX, pointY) => `${(Number(pointX) + x).toFixed(3)} ${(Number(pointY) + y).toFixed(3)}`,
  );
}

function getOutline(shape: Exclude<Shape, CircleShape>): string {
  if (shape.kind === 'glyph') return translatePath(shape.glyph.path, shape);
  if (shape.kind === 'path') return shape.path;
  return `M${shape.x} ${shape.y}h${shape.width}v${shape.height}h${-shape.width}Z`;
}

/**
 * Returns the filled `shapes` as one path for each kind and colour, so that a bar needs a few
 * native views and not dozens. Kinds stay apart because opposite windings would cancel.
 */
export function mergeShapes(shapes: readonly Shape[]): (PathShape & { key: string })[] {
  const groups = groupBy(
    shapes.filter((shape) => shape.kind !== 'circle'),
    ({ kind, color }) => `${kind}:${color}`,
  );
  const paths = [...groups].map(([key, group]) => ({
    key,
    kind: 'path' as const,
    color: getItem(group, 0).color,
    path: group.map(getOutline).join(''),
  }));
  // Ledger lines lie under their noteheads.
  return sortBy(paths, ({ key }) => Number(!key.startsWith('rectangle')));
}
