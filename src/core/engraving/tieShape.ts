import { TIE } from '../../config/engraving';
import type { ColorName } from '../../config/theme';
import { clampNumber } from '../numbers';
import type { PositionedNote } from './noteShapes';
import { METRICS, type Point, type Shape } from './shapes';
import type { Staff } from './staves';
import { getStemDirection } from './stemShapes';

/** A cubic curve reaches this share of the height of its control points. */
const CURVE_HEIGHT_RATIO = 0.75;

/** Returns a tie for noteheads at height `y`. `direction` is -1 for above and 1 for below. */
export function createTieCurve(
  { x: startX, y }: Point,
  endX: number,
  direction: number,
  color: ColorName,
): Shape {
  const length = endX - startX;
  const height = clampNumber(length * TIE.heightPerLength, TIE.minHeight, TIE.maxHeight);
  const innerY = y + direction * TIE.insetY;
  const outerY = innerY + (direction * METRICS.tieEndpointThickness) / 2;
  const outerControlY = innerY + (direction * height) / CURVE_HEIGHT_RATIO;
  const innerControlY =
    outerControlY - (direction * METRICS.tieMidpointThickness) / CURVE_HEIGHT_RATIO;
  const leftX = startX + length / 4;
  const rightX = endX - length / 4;
  return {
    kind: 'path',
    color,
    path:
      `M${startX} ${outerY}C${leftX} ${outerControlY} ${rightX} ${outerControlY} ${endX} ${outerY}` +
      `L${endX} ${innerY}C${rightX} ${innerControlY} ${leftX} ${innerControlY} ${startX} ${innerY}Z`,
  };
}

/** Returns a tie from `startX` to `endX` at the pitch of a note, on the side opposite its stem. */
export function createTie(
  { note, y }: PositionedNote,
  startX: number,
  endX: number,
  staff: Staff,
): Shape {
  return createTieCurve(
    { x: startX, y },
    endX,
    -getStemDirection(y, staff),
    note.isGenerated ? 'accent' : 'text',
  );
}
