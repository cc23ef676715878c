import {
  ACCIDENTAL_GAP,
  CAUTION_DASH,
  MARK_PADDING,
  MARK_STROKE_WIDTH,
} from '../../config/engraving';
import type { ColorName } from '../../config/theme';
import { createRange } from '../collections';
import type { Note } from '../exercise/model';
import { countLedgerLines } from '../music/clef';
import type { Duration } from '../music/duration';
import type { Severity } from '../rules/rule';
import type { AccidentalSign, NotatedNote } from './notateLine';
import {
  createGlyph,
  createHorizontalLine,
  GLYPHS,
  METRICS,
  type Glyph,
  type Point,
  type Shape,
} from './shapes';
import { STAFF_HALF_HEIGHT, type Staff } from './staves';

/** A note at the centre of its notehead. */
export interface PositionedNote extends NotatedNote, Point {
  readonly color: ColorName;
  readonly mark: Severity | undefined;
}

const NOTEHEADS: Readonly<Record<Duration, Glyph>> = {
  whole: GLYPHS.noteheadWhole,
  half: GLYPHS.noteheadHalf,
  quarter: GLYPHS.noteheadBlack,
  eighth: GLYPHS.noteheadBlack,
};
const RESTS: Readonly<Record<Duration, Glyph>> = {
  whole: GLYPHS.restWhole,
  half: GLYPHS.restHalf,
  quarter: GLYPHS.restQuarter,
  eighth: GLYPHS.rest8th,
};

export const SIGN_GLYPHS: Readonly<Record<AccidentalSign, Glyph>> = {
  flat: GLYPHS.accidentalFlat,
  natural: GLYPHS.accidentalNatural,
  sharp: GLYPHS.accidentalSharp,
};

export function getNoteheadRadius(note: Note): number {
  return NOTEHEADS[note.duration].width / 2;
}

export function getMarkRadius(note: Note): number {
  return getNoteheadRadius(note) + MARK_PADDING;
}

export function createMark({ note, x, y, mark }: PositionedNote): Shape[] {
  if (!mark) return [];
  const ring = {
    kind: 'circle',
    x,
    y,
    radius: getMarkRadius(note),
    color: mark,
    strokeWidth: MARK_STROKE_WIDTH,
  } as const;
  return [
    mark === 'fault'
      ? { ...ring, fill: 'faultContainer' }
      : { ...ring, fill: 'cautionContainer', dash: CAUTION_DASH },
  ];
}

function createLedgerLines({ note, x, y }: PositionedNote, staff: Staff): Shape[] {
  const halfLength = getNoteheadRadius(note) + METRICS.ledgerLineExtension;
  return createRange(1, countLedgerLines(note.step, staff.clef)).map((count) => {
    const lineY = staff.middleY + Math.sign(y - staff.middleY) * (STAFF_HALF_HEIGHT + count);
    return createHorizontalLine(
      { x: x - halfLength, y: lineY },
      2 * halfLength,
      METRICS.ledgerLineThickness,
      'textSecondary',
    );
  });
}

/** The sign keeps clear of a ledger line and of a mark's ring, which reach equally far. */
function createSign({ note, sign, x, y, color, mark }: PositionedNote, staff: Staff): Shape[] {
  if (!sign) return [];
  const hasSurround = mark !== undefined || countLedgerLines(note.step, staff.clef) > 0;
  const clearance = hasSurround
    ? getMarkRadius(note) + MARK_STROKE_WIDTH
    : getNoteheadRadius(note) + ACCIDENTAL_GAP;
  return [createGlyph(SIGN_GLYPHS[sign], { x: x - clearance - SIGN_GLYPHS[sign].width, y }, color)];
}

/** Returns a rest, or a notehead with its ledger lines and accidental. */
export function createNoteBody(positioned: PositionedNote, staff: Staff): Shape[] {
  const { note, x, y, color } = positioned;
  if (note.isRest) {
    // A whole rest hangs from the fourth line.
    const restY = note.duration === 'whole' ? y - 1 : y;
    return [
      createGlyph(RESTS[note.duration], { x: x - RESTS[note.duration].width / 2, y: restY }, color),
    ];
  }
  return [
    ...createLedgerLines(positioned, staff),
    ...createSign(positioned, staff),
    createGlyph(NOTEHEADS[note.duration], { x: x - getNoteheadRadius(note), y }, color),
  ];
}
