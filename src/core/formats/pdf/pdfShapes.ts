import { rgb, type Color, type PDFPage } from '@cantoo/pdf-lib';

import { PDF_PAGE } from '../../../config/pdf';
import { LIGHT_COLORS, type ColorName } from '../../../config/theme';
import type { Point, Shape } from '../../engraving/shapes';

export function getPdfColor(name: ColorName): Color {
  const getChannel = (index: number) =>
    parseInt(LIGHT_COLORS[name].slice(1 + index * 2, 3 + index * 2), 16) / 255;
  return rgb(getChannel(0), getChannel(1), getChannel(2));
}

/** Draws `shape` at `scale` points to the staff space. `origin` is measured from the top left. */
export function drawShape(page: PDFPage, shape: Shape, origin: Point, scale: number): void {
  const color = getPdfColor(shape.color);
  const convertPoint = (x: number, y: number) => ({
    x: origin.x + x * scale,
    y: PDF_PAGE.height - origin.y - y * scale,
  });
  switch (shape.kind) {
    case 'glyph':
      return page.drawSvgPath(shape.glyph.path, {
        ...convertPoint(shape.x, shape.y),
        scale,
        color,
      });
    case 'path':
      return page.drawSvgPath(shape.path, { ...convertPoint(0, 0), scale, color });
    case 'rectangle':
      return page.drawRectangle({
        ...convertPoint(shape.x, shape.y + shape.height),
        width: shape.width * scale,
        height: shape.height * scale,
        color,
      });
    case 'circle':
      return page.drawCircle({
        ...convertPoint(shape.x, shape.y),
        size: shape.radius * scale,
        borderColor: color,
        borderWidth: shape.strokeWidth * scale,
        borderDashArray: shape.dash?.map((length) => length * scale),
      });
  }
}
