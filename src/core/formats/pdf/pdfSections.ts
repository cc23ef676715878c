import { format as formatDate } from 'date-fns/format';

import { APP_NAME } from '../../../config/app';
import { CLEF_AREA_WIDTH } from '../../../config/engraving';
import {
  PDF_FONT_SIZES,
  PDF_LINE_HEIGHT_RATIO,
  PDF_NAME_LINE_WIDTH,
  PDF_PAGE,
  PDF_SPACING,
  PDF_STAFF_SPACE,
} from '../../../config/pdf';
import { SEVERITY_TEXT_COLORS, type ColorName } from '../../../config/theme';
import {
  createStaffLines,
  layoutScore,
  type ScoreLayout,
  type SystemLayout,
} from '../../engraving/layoutScore';
import { createScore } from '../../engraving/score';
import { createHorizontalLine, type Shape } from '../../engraving/shapes';
import { getCantus } from '../../exercise/cantus';
import type { Exercise, Note } from '../../exercise/model';
import { formatSpecies } from '../../exercise/species';
import { formatMode } from '../../music/mode';
import { getRule } from '../../rules/catalogue';
import {
  collectMarks,
  formatFindingCounts,
  formatRuleSource,
  type Finding,
} from '../../rules/finding';
import { capitalizeText } from '../../text';
import { drawShape } from './pdfShapes';
import { PDF_CONTENT_WIDTH, type PdfTextStyle, type PdfWriter } from './PdfWriter';

export function writeHeader(writer: PdfWriter, exercise: Exercise, title: string): void {
  const style: PdfTextStyle = { size: PDF_FONT_SIZES.body, color: 'textSecondary' };
  const details = [
    formatSpecies(exercise.species),
    `${formatMode(getCantus(exercise).mode)} mode`,
    `Counterpoint ${exercise.position} the cantus firmus`,
    formatDate(exercise.updatedAt, 'd MMMM yyyy'),
  ];
  writer.writeParagraph(title, { size: PDF_FONT_SIZES.title, color: 'text' });
  writer.writeParagraph(details.join(' · '), style);
  if (exercise.notes.some(({ isGenerated }) => isGenerated)) {
    writer.writeParagraph(`Blue notes marked * were written by ${APP_NAME}’s “Finish my line”.`, {
      ...style,
      color: 'accent',
    });
  }

  writer.y += PDF_SPACING.section;
  const lineStart = { x: writer.measureText('Name  ', style), y: style.size };
  drawShape(
    writer.page,
    createHorizontalLine(lineStart, PDF_NAME_LINE_WIDTH, 0.5, 'staffLine'),
    { x: PDF_PAGE.margin, y: writer.y },
    1,
  );
  writer.writeParagraph('Name', style);
  writer.y += PDF_SPACING.section;
}

/** Returns an asterisk for a generated note, and the number of each finding that ends on `note`. */
function listNoteLabels(
  note: Note,
  findings: readonly Finding[],
): { text: string; color: ColorName }[] {
  const numbers = findings.flatMap(({ noteIds, severity }, index) =>
    noteIds.at(-1) === note.id
      ? { text: String(index + 1), color: SEVERITY_TEXT_COLORS[severity] }
      : [],
  );
  return note.isGenerated && !note.isRest ? [{ text: '*', color: 'accent' }, ...numbers] : numbers;
}

/** Labels are stacked on the outer side of the line's staff. */
function writeSystem(
  writer: PdfWriter,
  layout: ScoreLayout,
  system: SystemLayout,
  findings: readonly Finding[],
): void {
  const size = PDF_FONT_SIZES.markNumber;
  const columns = system.bars.flatMap((bar) =>
    bar.notes.map(({ note, x }) => ({
      x: CLEF_AREA_WIDTH + bar.x + x,
      labels: listNoteLabels(note, findings),
    })),
  );
  const labelHeight = size * Math.max(0, ...columns.map(({ labels }) => labels.length));
  const systemHeight = layout.staves.height * PDF_STAFF_SPACE;
  const isLineOnTop = layout.score.position === 'above';
  writer.reserveHeight(labelHeight + systemHeight);

  const top = writer.y + (isLineOnTop ? labelHeight : 0);
  const drawShapes = (shapes: readonly Shape[], x: number) => {
    for (const shape of shapes) {
      drawShape(
        writer.page,
        shape,
        { x: PDF_PAGE.margin + x * PDF_STAFF_SPACE, y: top },
        PDF_STAFF_SPACE,
      );
    }
  };
  for (const { middleY } of layout.staves.orderedStaves) {
    drawShapes(createStaffLines(middleY, CLEF_AREA_WIDTH + system.width), 0);
  }
  drawShapes(layout.clefShapes, 0);
  for (const bar of system.bars) drawShapes(bar.shapes, CLEF_AREA_WIDTH + bar.x);

  for (const { x, labels } of columns) {
    labels.forEach(({ text, color }, row) => {
      const style = { size, color };
      writer.drawText(text, style, {
        x: PDF_PAGE.margin + x * PDF_STAFF_SPACE - writer.measureText(text, style) / 2,
        y: isLineOnTop ? top - row * size : top + systemHeight + (row + 1) * size,
      });
    });
  }
  writer.y += labelHeight + systemHeight + PDF_SPACING.system;
}

export function writeScore(
  writer: PdfWriter,
  exercise: Exercise,
  findings: readonly Finding[],
  showFigures: boolean,
): void {
  const layout = layoutScore(createScore(exercise), {
    systemWidth: PDF_CONTENT_WIDTH / PDF_STAFF_SPACE,
    marks: collectMarks(findings),
    showFigures,
  });
  for (const system of layout.systems) writeSystem(writer, layout, system, findings);
}

export function writeFindings(writer: PdfWriter, findings: readonly Finding[]): void {
  const bodyStyle: PdfTextStyle = { size: PDF_FONT_SIZES.body, color: 'text' };
  const entryHeight = 5 * bodyStyle.size * PDF_LINE_HEIGHT_RATIO;
  writer.y += PDF_SPACING.paragraph;
  writer.reserveHeight(entryHeight + 2 * PDF_SPACING.section);
  writer.writeParagraph(`Findings: ${formatFindingCounts(findings)}`, {
    size: PDF_FONT_SIZES.heading,
    color: 'text',
  });

  for (const [index, { ruleId, severity, bar, title, message, suggestion }] of findings.entries()) {
    const titleStyle = {
      size: PDF_FONT_SIZES.findingTitle,
      color: SEVERITY_TEXT_COLORS[severity],
    };
    const tags = `${capitalizeText(severity)} in bar ${bar} · ${formatRuleSource(getRule(ruleId))}`;
    writer.y += PDF_SPACING.paragraph;
    writer.reserveHeight(entryHeight);
    writer.drawLine(String(index + 1), titleStyle);
    writer.writeParagraph(title, titleStyle, PDF_SPACING.indent);
    writer.writeParagraph(tags, { ...bodyStyle, color: 'textSecondary' }, PDF_SPACING.indent);
    writer.writeParagraph(`${message} ${suggestion}`, bodyStyle, PDF_SPACING.indent);
  }
}
