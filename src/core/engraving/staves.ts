import {
  BAR_NUMBER_ROW_HEIGHT,
  FIGURE_ROW_HEIGHT,
  NOTE_CLEARANCE,
  STAFF_CLEARANCE,
  STEM_CLEARANCE,
  SYSTEM_MARGIN,
} from '../../config/engraving';
import { getSoundingNotes } from '../exercise/note';
import { getWritableRange, MIDDLE_LINE_STEPS, type Clef, type StepRange } from '../music/clef';
import type { Score } from './score';
import { GLYPHS, type Glyph } from './shapes';

export interface Staff {
  readonly clef: Clef;
  readonly middleY: number;
}

/** The vertical layout, which every system of a score shares. */
export interface Staves {
  readonly lineStaff: Staff;
  readonly cantusStaff: Staff | undefined;
  /** Top to bottom. */
  readonly orderedStaves: readonly Staff[];
  /** The steps that the line's staff has room for. */
  readonly lineRange: StepRange;
  /** The middle of the row of interval figures, which divides the two staves. */
  readonly figureY: number;
  readonly height: number;
}

export const CLEF_GLYPHS: Readonly<Record<Clef, { glyph: Glyph; offsetY: number }>> = {
  treble: { glyph: GLYPHS.gClef, offsetY: 1 },
  treble8vb: { glyph: GLYPHS.gClef8vb, offsetY: 1 },
  bass: { glyph: GLYPHS.fClef, offsetY: -1 },
};

export const STAFF_HALF_HEIGHT = 2;

export function getStepY({ clef, middleY }: Staff, step: number): number {
  return middleY - (step - MIDDLE_LINE_STEPS[clef]) / 2;
}

/** The room that a staff needs above and below its middle line. */
interface StaffExtent {
  readonly clef: Clef;
  readonly above: number;
  readonly below: number;
}

function measureStaff(
  clef: Clef,
  steps: readonly number[],
  noteClearance: number,
  minimum: number,
): StaffExtent {
  const offsets = steps.map((step) => getStepY({ clef, middleY: 0 }, step));
  return {
    clef,
    above: Math.max(minimum, ...offsets.map((offset) => noteClearance - offset)),
    below: Math.max(minimum, ...offsets.map((offset) => noteClearance + offset)),
  };
}

/** An editable score reserves room for every writable note, so that writing moves nothing. */
export function layoutStaves(
  { line, lineClef, position, cantus }: Score,
  isEditable: boolean,
): Staves {
  const notes = getSoundingNotes(line.notes);
  const lineRange = getWritableRange(lineClef, notes);
  const lineExtent = isEditable
    ? measureStaff(
        lineClef,
        [lineRange.lowestStep, lineRange.highestStep],
        NOTE_CLEARANCE.editing,
        STEM_CLEARANCE,
      )
    : measureStaff(
        lineClef,
        notes.map(({ step }) => step),
        NOTE_CLEARANCE.reading,
        notes.every(({ duration }) => duration === 'whole') ? STAFF_CLEARANCE : STEM_CLEARANCE,
      );
  const cantusExtent =
    cantus &&
    measureStaff(
      cantus.clef,
      cantus.notes.map(({ step }) => step),
      NOTE_CLEARANCE.cantus,
      STAFF_CLEARANCE,
    );
  const isLineOnTop = position === 'above' || !cantusExtent;
  const [upperExtent, lowerExtent] = isLineOnTop
    ? [lineExtent, cantusExtent]
    : [cantusExtent, lineExtent];

  const upperStaff = { clef: upperExtent.clef, middleY: BAR_NUMBER_ROW_HEIGHT + upperExtent.above };
  const figureY = upperStaff.middleY + upperExtent.below + FIGURE_ROW_HEIGHT / 2;
  const lowerStaff = lowerExtent && {
    clef: lowerExtent.clef,
    middleY: figureY + FIGURE_ROW_HEIGHT / 2 + lowerExtent.above,
  };
  const bottomStaff = lowerStaff ?? upperStaff;
  const { glyph, offsetY } = CLEF_GLYPHS[bottomStaff.clef];
  const depth = Math.max((lowerExtent ?? upperExtent).below, offsetY + glyph.bottom);

  return {
    lineStaff: isLineOnTop ? upperStaff : bottomStaff,
    cantusStaff: isLineOnTop ? lowerStaff : upperStaff,
    orderedStaves: lowerStaff ? [upperStaff, lowerStaff] : [upperStaff],
    lineRange,
    figureY,
    height: bottomStaff.middleY + depth + SYSTEM_MARGIN,
  };
}
