import type { PDFDocument, PDFFont, PDFPage } from '@cantoo/pdf-lib';

import { PDF_INLINE_SIGN_SCALE, PDF_LINE_HEIGHT_RATIO, PDF_PAGE } from '../../../config/pdf';
import type { ColorName } from '../../../config/theme';
import { sumBy } from '../../collections';
import { createGlyph, GLYPHS, type Point } from '../../engraving/shapes';
import { drawShape, getPdfColor } from './pdfShapes';

export interface PdfTextStyle {
  readonly size: number;
  readonly color: ColorName;
}

export const PDF_CONTENT_WIDTH = PDF_PAGE.width - 2 * PDF_PAGE.margin;

/** The text font lacks these signs. `rise` lifts each from the baseline, in staff spaces. */
export const INLINE_SIGNS = new Map([
  ['♭', { glyph: GLYPHS.accidentalFlat, rise: 0.6 }],
  ['♮', { glyph: GLYPHS.accidentalNatural, rise: 1 }],
  ['♯', { glyph: GLYPHS.accidentalSharp, rise: 1 }],
]);
const INLINE_SIGN_PADDING = 0.15;

function splitRuns(text: string): string[] {
  return text.split(/([♭♮♯])/).filter(Boolean);
}

/** Flows text and music down the pages of `pdf`. */
export class PdfWriter {
  page: PDFPage;
  /** Distance from the top of the page to the next free line. */
  y = PDF_PAGE.margin;
  /** Advance widths at size 1, by character. */
  private readonly characterWidths = new Map<string, number>();

  constructor(
    private readonly pdf: PDFDocument,
    private readonly font: PDFFont,
  ) {
    this.page = this.addPage();
  }

  /** Starts a new page unless `height` fits on this one. */
  reserveHeight(height: number): void {
    if (this.y + height <= PDF_PAGE.height - PDF_PAGE.margin) return;
    this.page = this.addPage();
    this.y = PDF_PAGE.margin;
  }

  measureText(text: string, { size }: PdfTextStyle): number {
    return size * sumBy([...text], (character) => this.measureCharacter(character));
  }

  /** Draws one line with its baseline at `start`, leaving `y` as it is. */
  drawText(text: string, style: PdfTextStyle, start: Point): void {
    const { size, color } = style;
    let { x } = start;
    for (const run of splitRuns(text)) {
      const sign = INLINE_SIGNS.get(run);
      if (sign) {
        drawShape(
          this.page,
          createGlyph(sign.glyph, { x: INLINE_SIGN_PADDING, y: -sign.rise }, color),
          { x, y: start.y },
          size * PDF_INLINE_SIGN_SCALE,
        );
      } else {
        this.page.drawText(run, {
          x,
          y: PDF_PAGE.height - start.y,
          font: this.font,
          size,
          color: getPdfColor(color),
        });
      }
      x += this.measureText(run, style);
    }
  }

  /** Draws `text` at the height of the next line, `indent` from the margin, leaving `y` as it is. */
  drawLine(text: string, style: PdfTextStyle, indent = 0): void {
    this.drawText(text, style, { x: PDF_PAGE.margin + indent, y: this.y + style.size });
  }

  /** Wraps `text`, draws it and advances `y` past it. */
  writeParagraph(text: string, style: PdfTextStyle, indent = 0): void {
    const lineHeight = style.size * PDF_LINE_HEIGHT_RATIO;
    for (const line of this.wrapText(text, style, PDF_CONTENT_WIDTH - indent)) {
      this.reserveHeight(lineHeight);
      this.drawLine(line, style, indent);
      this.y += lineHeight;
    }
  }

  private addPage(): PDFPage {
    return this.pdf.addPage([PDF_PAGE.width, PDF_PAGE.height]);
  }

  private measureCharacter(character: string): number {
    const sign = INLINE_SIGNS.get(character);
    if (sign) return (sign.glyph.width + 2 * INLINE_SIGN_PADDING) * PDF_INLINE_SIGN_SCALE;
    const width = this.characterWidths.get(character) ?? this.font.widthOfTextAtSize(character, 1);
    this.characterWidths.set(character, width);
    return width;
  }

  private wrapText(text: string, style: PdfTextStyle, maxWidth: number): string[] {
    const words = text.match(/\S+\s*/g) ?? [];
    const pieces = words.flatMap((word) =>
      this.measureText(word, style) > maxWidth ? [...word] : word,
    );
    const lines: string[] = [];
    let lineWidth = Infinity;
    for (const piece of pieces) {
      const width = this.measureText(piece, style);
      const fitsLine = lineWidth + width <= maxWidth;
      lines.push(fitsLine ? `${lines.pop()}${piece}` : piece);
      lineWidth = fitsLine ? lineWidth + width : width;
    }
    return lines;
  }
}
