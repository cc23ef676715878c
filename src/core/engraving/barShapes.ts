import {
  BAR_NUMBER_CENTER,
  FIGURE_RING_RADIUS,
  FIGURE_RING_STROKE_WIDTH,
  INNER_BARLINE_THICKNESS,
  TIE,
  TIME_SIGNATURE_X,
} from '../../config/engraving';
import { SEVERITY_TEXT_COLORS, type ColorName } from '../../config/theme';
import { getItem } from '../collections';
import type { CantusNote, Note } from '../exercise/model';
import { getInterval, getIntervalFigure } from '../music/interval';
import type { BarSpacing } from './barSpacing';
import { createMark, createNoteBody, type PositionedNote } from './noteShapes';
import { convertCantusNote, type Score } from './score';
import {
  createGlyph,
  createNumber,
  createVerticalLine,
  GLYPHS,
  METRICS,
  type Shape,
} from './shapes';
import { getStepY, STAFF_HALF_HEIGHT, type Staff, type Staves } from './staves';
import { createStems } from './stemShapes';
import { createTie } from './tieShape';

export interface BarContent {
  readonly spacing: BarSpacing;
  readonly notes: readonly PositionedNote[];
  /** The following bar, when it is in the same system. */
  readonly nextSpacing: BarSpacing | undefined;
  readonly isFirstInSystem: boolean;
}

/** The gap between a barline and the open end of a tie that continues in another system. */
const OPEN_TIE_MARGIN = 0.15;

export function createBarline(
  x: number,
  { orderedStaves }: Staves,
  thickness = INNER_BARLINE_THICKNESS,
  color: ColorName = 'staffLine',
): Shape {
  const overhang = STAFF_HALF_HEIGHT + METRICS.staffLineThickness / 2;
  return createVerticalLine(
    { x, y: getItem(orderedStaves, 0).middleY - overhang },
    getItem(orderedStaves, -1).middleY + overhang,
    thickness,
    color,
  );
}

function createClosingBarlines(width: number, isFinal: boolean, staves: Staves): Shape[] {
  const { thinBarlineThickness: thin, thickBarlineThickness: thick, barlineSeparation } = METRICS;
  if (!isFinal) return [createBarline(width - INNER_BARLINE_THICKNESS, staves)];
  return [
    createBarline(width - thick - barlineSeparation - thin, staves, thin, 'text'),
    createBarline(width - thick, staves, thick, 'text'),
  ];
}

function createTimeSignatures({ orderedStaves }: Staves): Shape[] {
  return orderedStaves.map(({ middleY }) =>
    createGlyph(GLYPHS.timeSigCutCommon, { x: TIME_SIGNATURE_X, y: middleY }, 'text'),
  );
}

/** A tie belongs to the bar in which it starts, and reaches into the next one. */
function createTies(
  { spacing, notes, nextSpacing, isFirstInSystem }: BarContent,
  staff: Staff,
): Shape[] {
  const nextBarNote = nextSpacing?.notes[0];
  const barEndX = nextBarNote
    ? spacing.width + nextBarNote.x - TIE.insetX
    : spacing.width - OPEN_TIE_MARGIN;
  const ties = notes.flatMap((note, index) => {
    const next = notes[index + 1];
    return note.isTieStart
      ? [createTie(note, note.x + TIE.insetX, next ? next.x - TIE.insetX : barEndX, staff)]
      : [];
  });
  const [first] = notes;
  return isFirstInSystem && first?.isTieEnd
    ? [createTie(first, OPEN_TIE_MARGIN, first.x - TIE.insetX, staff), ...ties]
    : ties;
}

function createFigure(
  { note, x, mark }: PositionedNote,
  cantusNote: CantusNote,
  y: number,
): Shape[] {
  if (note.isRest) return [];
  const interval = getInterval(note, cantusNote);
  const color = mark ? SEVERITY_TEXT_COLORS[mark] : 'textSecondary';
  const digits = createNumber(getIntervalFigure(interval), 'figureDigits', { x, y }, color);
  if (interval.isConsonant) return digits;
  return [
    ...digits,
    {
      kind: 'circle',
      x,
      y,
      radius: FIGURE_RING_RADIUS,
      color,
      strokeWidth: FIGURE_RING_STROKE_WIDTH,
    },
  ];
}

export function positionCantusNote(
  cantusNote: CantusNote,
  x: number,
  staff: Staff,
): PositionedNote {
  return positionLoneNote(convertCantusNote(cantusNote), x, staff, 'textSecondary');
}

/** Positions a note that has no tie, beam or mark, and always shows its accidental. */
export function positionLoneNote(
  note: Note,
  x: number,
  staff: Staff,
  color: ColorName,
): PositionedNote {
  const sign = note.accidental === 'none' ? undefined : note.accidental;
  return {
    note,
    sign,
    isTieEnd: false,
    isTieStart: false,
    beam: undefined,
    x,
    y: getStepY(staff, note.step),
    color,
    mark: undefined,
  };
}

export function createBarShapes(
  score: Score,
  content: BarContent,
  staves: Staves,
  showFigures: boolean,
): Shape[] {
  const { bar, width, slotXs } = content.spacing;
  const { notes } = content;
  const { lineStaff, cantusStaff, figureY } = staves;
  const shapes = [
    ...notes.flatMap(createMark),
    ...createClosingBarlines(width, bar === score.line.barCount, staves),
    ...createNumber(bar, 'barNumberDigits', BAR_NUMBER_CENTER, 'textSecondary'),
    ...notes.flatMap((note) => createNoteBody(note, lineStaff)),
    ...createStems(notes, lineStaff),
    ...createTies(content, lineStaff),
  ];
  if (bar === 1) shapes.push(...createTimeSignatures(staves));
  const cantusNote = score.cantus?.notes[bar - 1];
  if (!cantusNote || !cantusStaff) return shapes;
  shapes.push(
    ...createNoteBody(positionCantusNote(cantusNote, getItem(slotXs, 0), cantusStaff), cantusStaff),
  );
  if (showFigures) shapes.push(...notes.flatMap((note) => createFigure(note, cantusNote, figureY)));
  return shapes;
}
