import { CLEF_AREA_WIDTH, CLEF_X } from '../../config/engraving';
import { createRange, getItem } from '../collections';
import type { Severity } from '../rules/rule';
import { createBarline, createBarShapes } from './barShapes';
import { justifyBars, spaceBar, type BarSpacing } from './barSpacing';
import { notateLine } from './notateLine';
import type { PositionedNote } from './noteShapes';
import type { Score } from './score';
import {
  createGlyph,
  createHorizontalLine,
  METRICS,
  type RectangleShape,
  type Shape,
} from './shapes';
import {
  CLEF_GLYPHS,
  getStepY,
  layoutStaves,
  STAFF_HALF_HEIGHT,
  type Staff,
  type Staves,
} from './staves';

export interface BarRange {
  readonly firstBar: number;
  readonly lastBar: number;
}

export interface LayoutOptions {
  /** Wraps the score into justified systems of this width. Without it there is one system. */
  readonly systemWidth?: number;
  /** Spaces the slots for a finger and reserves room for every writable note. */
  readonly isEditable?: boolean;
  readonly showFigures?: boolean;
  /** The severity to mark on each note, by note id. */
  readonly marks?: ReadonlyMap<string, Severity>;
  /** Defaults to every bar. */
  readonly barRange?: BarRange;
}

export interface BarLayout {
  readonly bar: number;
  /** From the end of the clef area. Everything else in the bar is relative to this. */
  readonly x: number;
  readonly width: number;
  readonly slotXs: readonly number[];
  readonly notes: readonly PositionedNote[];
  readonly shapes: readonly Shape[];
  /** How far past `width` a tie can reach. */
  readonly overhang: number;
}

export interface SystemLayout {
  readonly bars: readonly BarLayout[];
  /** Without the clef area. */
  readonly width: number;
}

export interface ScoreLayout {
  readonly score: Score;
  readonly staves: Staves;
  /** The opening barline and the clefs, which fill `CLEF_AREA_WIDTH` before every system. */
  readonly clefShapes: readonly Shape[];
  readonly systems: readonly SystemLayout[];
}

export function createStaffLines(middleY: number, width: number): RectangleShape[] {
  return createRange(-STAFF_HALF_HEIGHT, STAFF_HALF_HEIGHT).map((offset) =>
    createHorizontalLine(
      { x: 0, y: middleY + offset },
      width,
      METRICS.staffLineThickness,
      'staffLine',
    ),
  );
}

function createClefShapes(staves: Staves): Shape[] {
  const clefs = staves.orderedStaves.map(({ clef, middleY }) =>
    createGlyph(
      CLEF_GLYPHS[clef].glyph,
      { x: CLEF_X, y: middleY + CLEF_GLYPHS[clef].offsetY },
      'text',
    ),
  );
  return [createBarline(0, staves), ...clefs];
}

function positionNotes(
  { notes }: BarSpacing,
  staff: Staff,
  marks: LayoutOptions['marks'],
): PositionedNote[] {
  return notes.map((spaced) => {
    const { id, step, isRest, isGenerated } = spaced.note;
    const mark = marks?.get(id);
    return {
      ...spaced,
      y: isRest ? staff.middleY : getStepY(staff, step),
      mark,
      color: mark ?? (isGenerated ? 'accent' : 'text'),
    };
  });
}

function layoutSystem(
  score: Score,
  row: readonly BarSpacing[],
  staves: Staves,
  { marks, showFigures = true }: LayoutOptions,
): SystemLayout {
  let systemWidth = 0;
  const bars = row.map((spacing, index) => {
    const { bar, width, slotXs } = spacing;
    const nextSpacing = row[index + 1];
    const notes = positionNotes(spacing, staves.lineStaff, marks);
    const shapes = createBarShapes(
      score,
      { spacing, notes, nextSpacing, isFirstInSystem: index === 0 },
      staves,
      showFigures,
    );
    const x = systemWidth;
    systemWidth += width;
    return { bar, x, width, slotXs, notes, shapes, overhang: nextSpacing?.slotXs[0] ?? 0 };
  });
  return { bars, width: systemWidth };
}

/** Turns `score` into positioned shapes, in staff spaces. */
export function layoutScore(score: Score, options: LayoutOptions = {}): ScoreLayout {
  const { notes, barCount } = score.line;
  const {
    systemWidth,
    isEditable = false,
    barRange = { firstBar: 1, lastBar: barCount },
  } = options;
  const staves = layoutStaves(score, isEditable);
  const notatedBars = notateLine(notes, barCount);
  const spacings = createRange(barRange.firstBar, barRange.lastBar).map((bar) =>
    spaceBar(score, bar, getItem(notatedBars, bar - 1), isEditable),
  );
  const rows =
    systemWidth === undefined ? [spacings] : justifyBars(spacings, systemWidth - CLEF_AREA_WIDTH);
  return {
    score,
    staves,
    clefShapes: createClefShapes(staves),
    systems: rows.map((row) => layoutSystem(score, row, staves, options)),
  };
}
