import { TIE } from '../../config/engraving';
import type { ColorName } from '../../config/theme';
import { sumBy } from '../../core/collections';
import { createGlyph, GLYPHS, type GlyphName, type Shape } from '../../core/engraving/shapes';
import { createTieCurve } from '../../core/engraving/tieShape';
import { ShapeCanvas } from './ShapeCanvas';

interface GlyphRowProps {
  names: readonly GlyphName[];
  staffSpace: number;
  color?: ColorName;
  /** Joins the first two notes with a tie. */
  isTied?: boolean;
}

const GLYPH_GAP = 0.45;
const TIED_GLYPH_GAP = 1.8;
const TIE_DEPTH = 1.3;

/** Music symbols side by side, for buttons and list rows. */
export function GlyphRow({ names, staffSpace, color = 'text', isTied }: GlyphRowProps) {
  const glyphs = names.map((name) => GLYPHS[name]);
  const y = -Math.min(...glyphs.map(({ top }) => top));
  const gap = isTied ? TIED_GLYPH_GAP : GLYPH_GAP;
  const getX = (index: number) => sumBy(glyphs.slice(0, index), ({ width }) => width + gap);
  const shapes: Shape[] = glyphs.map((glyph, index) =>
    createGlyph(glyph, { x: getX(index), y }, color),
  );
  if (isTied) {
    shapes.push(createTieCurve({ x: TIE.insetX * 2, y }, getX(1) + TIE.insetX / 2, 1, color));
  }
  const depth = isTied ? TIE_DEPTH : Math.max(...glyphs.map(({ bottom }) => bottom));
  return (
    <ShapeCanvas
      shapes={shapes}
      width={getX(glyphs.length) - gap}
      height={y + depth}
      staffSpace={staffSpace}
    />
  );
}
