import {
  concatTransformationMatrix,
  drawObject,
  drawSvgPath,
  fill,
  popGraphicsState,
  pushGraphicsState,
  rectangle,
  rgb,
  setFillingColor,
  type Color,
  type PDFName,
  type PDFPage,
} from '@cantoo/pdf-lib';

import { PDF_PAGE } from '../../../config/pdf';
import { LIGHT_COLORS, type ColorName } from '../../../config/theme';
import type { GlyphShape, Point, Shape } from '../../engraving/shapes';

export function getPdfColor(name: ColorName): Color {
  const getChannel = (index: number) =>
    parseInt(LIGHT_COLORS[name].slice(1 + index * 2, 3 + index * 2), 16) / 255;
  return rgb(getChannel(0), getChannel(1), getChannel(2));
}

const glyphObjectsByPage = new WeakMap<PDFPage, Map<string, PDFName>>();

/** Returns the name of a form that holds the glyph, so that a page stores each outline once. */
function getGlyphObject(page: PDFPage, { glyph, color }: GlyphShape): PDFName {
  const objects = glyphObjectsByPage.get(page) ?? new Map<string, PDFName>();
  const key = color + glyph.path;
  let name = objects.get(key);
  if (!name) {
    const { context } = page.doc;
    const operators = drawSvgPath(glyph.path, {
      x: 0,
      y: 0,
      scale: 1,
      color: getPdfColor(color),
      borderColor: undefined,
      borderWidth: 0,
    });
    // Left uncompressed: each deflate call has a fixed cost that outweighs these few bytes.
    const form = context.stream(operators.join('\n'), {
      Type: 'XObject',
      Subtype: 'Form',
      Resources: {},
      BBox: [-1, -glyph.bottom - 1, glyph.width + 1, 1 - glyph.top],
    });
    name = page.node.newXObject('Glyph', context.register(form));
    glyphObjectsByPage.set(page, objects.set(key, name));
  }
  return name;
}

/** A hundredth of a point is invisible, and longer numbers slow the compression of the page. */
function roundLength(points: number): number {
  return Math.round(points * 100) / 100;
}

/** Draws `shape` at `scale` points to the staff space. `origin` is measured from the top left. */
export function drawShape(page: PDFPage, shape: Shape, origin: Point, scale: number): void {
  const color = getPdfColor(shape.color);
  const convertPoint = (x: number, y: number) => ({
    x: roundLength(origin.x + x * scale),
    y: roundLength(PDF_PAGE.height - origin.y - y * scale),
  });
  switch (shape.kind) {
    case 'glyph': {
      const { x, y } = convertPoint(shape.x, shape.y);
      return page.pushOperators(
        pushGraphicsState(),
        concatTransformationMatrix(scale, 0, 0, scale, x, y),
        drawObject(getGlyphObject(page, shape)),
        popGraphicsState(),
      );
    }
    case 'path':
      return page.drawSvgPath(shape.path, { ...convertPoint(0, 0), scale, color });
    case 'rectangle': {
      const { x, y } = convertPoint(shape.x, shape.y + shape.height);
      return page.pushOperators(
        setFillingColor(color),
        rectangle(x, y, roundLength(shape.width * scale), roundLength(shape.height * scale)),
        fill(),
      );
    }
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
