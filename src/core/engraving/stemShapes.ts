import { MAX_BEAM_RISE, MIN_BEAMED_STEM_LENGTH, STEM_LENGTH } from '../../config/engraving';
import { getItem } from '../collections';
import { clampNumber } from '../numbers';
import { getNoteheadRadius, type PositionedNote } from './noteShapes';
import { createGlyph, createVerticalLine, GLYPHS, METRICS, type Shape } from './shapes';
import type { Staff } from './staves';

/** Returns the sign of y along the stem: -1 for a stem up, 1 for a stem down. */
export function getStemDirection(y: number, staff: Staff): number {
  return y > staff.middleY ? -1 : 1;
}

function getStemLeft({ note, x }: PositionedNote, direction: number): number {
  return direction < 0
    ? x + getNoteheadRadius(note) - METRICS.stemThickness
    : x - getNoteheadRadius(note);
}

/** A stem that starts on a ledger line reaches at least to the middle line. */
function getStemEndY(y: number, length: number, direction: number, staff: Staff): number {
  return y + direction * Math.max(length, direction * (staff.middleY - y));
}

function createStem(positioned: PositionedNote, direction: number, endY: number): Shape {
  const start = {
    x: getStemLeft(positioned, direction),
    y: positioned.y + direction * METRICS.stemAnchorDistance,
  };
  return createVerticalLine(start, endY, METRICS.stemThickness, positioned.color);
}

function createSingleStem(positioned: PositionedNote, staff: Staff): Shape[] {
  const { note, y, color } = positioned;
  if (note.isRest || note.duration === 'whole') return [];
  const direction = getStemDirection(y, staff);
  const endY = getStemEndY(y, STEM_LENGTH, direction, staff);
  const stem = createStem(positioned, direction, endY);
  if (note.duration !== 'eighth') return [stem];
  const flag = direction < 0 ? GLYPHS.flag8thUp : GLYPHS.flag8thDown;
  return [stem, createGlyph(flag, { x: getStemLeft(positioned, direction), y: endY }, color)];
}

function createBeamedStems(first: PositionedNote, second: PositionedNote, staff: Staff): Shape[] {
  const direction = getStemDirection((first.y + second.y) / 2, staff);
  const rise = clampNumber((second.y - first.y) / 2, -MAX_BEAM_RISE, MAX_BEAM_RISE);
  const isFirstNearer = direction * (first.y - second.y) >= 0;
  const nearerEndY = getStemEndY(
    (isFirstNearer ? first : second).y,
    MIN_BEAMED_STEM_LENGTH,
    direction,
    staff,
  );
  const leftY = isFirstNearer ? nearerEndY : nearerEndY - rise;
  const rightY = leftY + rise;
  const leftX = getStemLeft(first, direction);
  const rightX = getStemLeft(second, direction) + METRICS.stemThickness;
  const depth = -direction * METRICS.beamThickness;
  const path = `M${leftX} ${leftY}L${rightX} ${rightY}L${rightX} ${rightY + depth}L${leftX} ${leftY + depth}Z`;
  return [
    createStem(first, direction, leftY + depth / 2),
    createStem(second, direction, rightY + depth / 2),
    { kind: 'path', path, color: first.color === second.color ? first.color : 'text' },
  ];
}

/** Returns the stems, flags and beams of the `notes` of one bar. */
export function createStems(notes: readonly PositionedNote[], staff: Staff): Shape[] {
  return notes.flatMap((positioned, index) => {
    if (positioned.beam === 'end') return [];
    return positioned.beam === 'begin'
      ? createBeamedStems(positioned, getItem(notes, index + 1), staff)
      : createSingleStem(positioned, staff);
  });
}
