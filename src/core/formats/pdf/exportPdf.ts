import { create as createFont, type Font } from '@cantoo/fontkit';
import { PDFDocument, type PDFFont } from '@cantoo/pdf-lib';

import { APP_NAME } from '../../../config/app';
import { FONTS } from '../../../config/theme';
import { formatDescription } from '../../exercise/exercise';
import type { Exercise } from '../../exercise/model';
import type { Finding } from '../../rules/finding';
import type { FontLoader } from '../../services';
import { replaceUnprintable } from '../../text';
import { writeFindings, writeHeader, writeScore } from './pdfSections';
import { INLINE_SIGNS, PdfWriter } from './PdfWriter';

export interface PdfOptions {
  /** When given, the findings are marked on the score and listed after it. */
  readonly findings?: readonly Finding[];
  readonly showFigures?: boolean;
}

/**
 * Opens a font that maps characters straight to glyphs. The scripts that the font covers need no
 * OpenType shaping, which would take most of an export's time.
 */
function openUnshapedFont(bytes: Uint8Array): Font {
  const font = createFont(bytes) as Font;
  return Object.assign(font, {
    layout: (text: string) => ({ glyphs: font.glyphsForString(text) }),
  });
}

function canDrawText(text: string, font: PDFFont): boolean {
  const codePoints = new Set<number | undefined>(font.getCharacterSet());
  return [...text].every(
    (character) => INLINE_SIGNS.has(character) || codePoints.has(character.codePointAt(0)),
  );
}

export async function exportPdf(
  exercise: Exercise,
  loadFontBytes: FontLoader,
  { findings, showFigures = true }: PdfOptions = {},
): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  pdf.registerFontkit({ create: openUnshapedFont });
  pdf.setTitle(exercise.title);
  pdf.setCreator(APP_NAME);
  // One face serves the whole page: reading and subsetting a font is the largest fixed cost.
  const font = await pdf.embedFont(await loadFontBytes(FONTS.serif), { subset: true });

  const writer = new PdfWriter(pdf, font);
  const title = replaceUnprintable(exercise.title).normalize('NFC');
  writeHeader(writer, exercise, canDrawText(title, font) ? title : formatDescription(exercise));
  writeScore(writer, exercise, findings ?? [], showFigures);
  if (findings) writeFindings(writer, findings);
  return pdf.save({ objectsPerTick: Infinity, useObjectStreams: false });
}
