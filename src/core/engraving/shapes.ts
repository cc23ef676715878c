import type { ColorName } from '../../config/theme';
import { getItem, sumBy } from '../collections';
import glyphData from './glyphs.json';

export const METRICS = glyphData.metrics;
export const GLYPHS = glyphData.music;
export type GlyphName = keyof typeof GLYPHS;

export interface Glyph {
  /** SVG path data. */
  readonly path: string;
  readonly width: number;
  readonly top: number;
  readonly bottom: number;
}

export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface RectangleShape extends Point {
  readonly kind: 'rectangle';
  readonly width: number;
  readonly height: number;
  readonly color: ColorName;
}

export interface GlyphShape extends Point {
  readonly kind: 'glyph';
  readonly glyph: Glyph;
  readonly color: ColorName;
}

export interface CircleShape extends Point {
  readonly kind: 'circle';
  readonly radius: number;
  readonly color: ColorName;
  readonly strokeWidth: number;
  readonly fill?: ColorName;
  readonly dash?: readonly number[];
}

export interface PathShape {
  readonly kind: 'path';
  readonly path: string;
  readonly color: ColorName;
}

/** Plain data that the screen and the PDF both draw. Units are staff spaces; y points down. */
export type Shape = RectangleShape | GlyphShape | CircleShape | PathShape;

export function createGlyph(glyph: Glyph, { x, y }: Point, color: ColorName): GlyphShape {
  return { kind: 'glyph', glyph, x, y, color };
}

/** Returns a line of `thickness` that runs `length` to the right from `start`. */
export function createHorizontalLine(
  start: Point,
  length: number,
  thickness: number,
  color: ColorName,
): RectangleShape {
  return {
    kind: 'rectangle',
    x: start.x,
    y: start.y - thickness / 2,
    width: length,
    height: thickness,
    color,
  };
}

/** Returns a line of `thickness` whose left edge runs from `start` to `endY`. */
export function createVerticalLine(
  start: Point,
  endY: number,
  thickness: number,
  color: ColorName,
): RectangleShape {
  return {
    kind: 'rectangle',
    x: start.x,
    y: Math.min(start.y, endY),
    width: thickness,
    height: Math.abs(endY - start.y),
    color,
  };
}

/** Returns the digits of `value` as outlines around `center`. SVG text is slow on Android. */
export function createNumber(
  value: number,
  face: 'figureDigits' | 'barNumberDigits',
  center: Point,
  color: ColorName,
): GlyphShape[] {
  const digits = [...String(value)].map((digit) => getItem(glyphData[face], Number(digit)));
  const baselineY = center.y - getItem(glyphData[face], 1).top / 2;
  let x = center.x - sumBy(digits, ({ width }) => width) / 2;
  return digits.map((digit) => {
    const shape = createGlyph(digit, { x, y: baselineY }, color);
    x += digit.width;
    return shape;
  });
}
