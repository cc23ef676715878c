import {
  BAR_SPACINGS,
  FINAL_BARLINE_WIDTH,
  MAX_SINGLE_SYSTEM_STRETCH,
  NOTE_GAP,
  READING_DENSITIES,
  TIME_SIGNATURE_WIDTH,
} from '../../config/engraving';
import { getItem, sumBy } from '../collections';
import { countLedgerLines, MIDDLE_LINE_STEPS, type Clef } from '../music/clef';
import { TICKS_PER_BAR } from '../music/duration';
import type { NotatedNote } from './notateLine';
import { getMarkRadius, getNoteheadRadius, SIGN_GLYPHS } from './noteShapes';
import type { Score } from './score';
import { GLYPHS, METRICS } from './shapes';

/** The horizontal layout of one bar, from its opening barline. */
export interface BarSpacing {
  readonly bar: number;
  readonly width: number;
  /** The centre of the slot at each offset. */
  readonly slotXs: readonly number[];
  readonly notes: readonly (NotatedNote & { readonly x: number })[];
}

/** Includes room for a mark, so that a new finding never moves a note. */
function getLeftExtent({ note, sign }: NotatedNote): number {
  return sign ? getMarkRadius(note) + SIGN_GLYPHS[sign].width : getNoteheadRadius(note);
}

function getRightExtent({ note, beam }: NotatedNote, clef: Clef): number {
  const hasFlagOnRight = note.duration === 'eighth' && !beam && note.step < MIDDLE_LINE_STEPS[clef];
  if (hasFlagOnRight) return getNoteheadRadius(note) + GLYPHS.flag8thUp.width;
  return (
    getNoteheadRadius(note) +
    (countLedgerLines(note.step, clef) > 0 ? METRICS.ledgerLineExtension : 0)
  );
}

/** Slots are fixed by the species. A note leaves its slot only as far as a collision requires. */
export function spaceBar(
  { line, lineClef }: Score,
  bar: number,
  notatedNotes: readonly NotatedNote[],
  isEditable: boolean,
): BarSpacing {
  const isLastBar = bar === line.barCount;
  const species = isLastBar ? 1 : line.species;
  const { lead, advances } = BAR_SPACINGS[species];
  const density = isEditable ? 1 : READING_DENSITIES[species];
  const startX = bar === 1 ? TIME_SIGNATURE_WIDTH : 0;

  // The cantus stands on the first slot, so the slot itself makes room for an accidental.
  const [firstNote] = notatedNotes;
  let slotX =
    startX + Math.max(lead * density, firstNote ? NOTE_GAP + getLeftExtent(firstNote) : 0);
  const slotXs = advances.map((advance) => {
    const x = slotX;
    slotX += advance * density;
    return x;
  });

  let freeX = startX;
  const notes = notatedNotes.map((notated) => {
    const x = Math.max(
      getItem(slotXs, notated.note.beat * TICKS_PER_BAR),
      freeX + NOTE_GAP + getLeftExtent(notated),
    );
    freeX = x + getRightExtent(notated, lineClef);
    return { ...notated, x };
  });

  const width = Math.max(slotX, freeX + 2 * NOTE_GAP) + (isLastBar ? FINAL_BARLINE_WIDTH : 0);
  return { bar, width, slotXs, notes };
}

function stretchBar({ bar, width, slotXs, notes }: BarSpacing, factor: number): BarSpacing {
  return {
    bar,
    width: width * factor,
    slotXs: slotXs.map((x) => x * factor),
    notes: notes.map((note) => ({ ...note, x: note.x * factor })),
  };
}

function getTotalWidth(bars: readonly BarSpacing[]): number {
  return sumBy(bars, ({ width }) => width);
}

function wrapBars(bars: readonly BarSpacing[], maxWidth: number): BarSpacing[][] {
  const rows: BarSpacing[][] = [];
  for (const bar of bars) {
    const row = rows.at(-1);
    if (row && getTotalWidth(row) + bar.width <= maxWidth) row.push(bar);
    else rows.push([bar]);
  }
  return rows;
}

/** Breaks `bars` into the fewest rows of `width`, filled evenly, and justifies each row. */
export function justifyBars(bars: readonly BarSpacing[], width: number): BarSpacing[][] {
  const rowCount = wrapBars(bars, width).length;
  let balancedWidth = getTotalWidth(bars) / rowCount;
  while (balancedWidth < width && wrapBars(bars, balancedWidth).length > rowCount) {
    balancedWidth += 1;
  }
  return wrapBars(bars, Math.min(width, balancedWidth)).map((row) => {
    const factor = Math.min(
      width / getTotalWidth(row),
      rowCount === 1 ? MAX_SINGLE_SYSTEM_STRETCH : Infinity,
    );
    return row.map((bar) => stretchBar(bar, factor));
  });
}
