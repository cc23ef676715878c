import { getItem } from '../collections';
import { getRule } from '../rules/catalogue';
import type { Finding } from '../rules/finding';
import { positionCantusNote } from './barShapes';
import type { ScoreLayout, SystemLayout } from './layoutScore';
import type { PositionedNote } from './noteShapes';
import type { Point } from './shapes';

export interface Segment {
  readonly start: Point;
  readonly end: Point;
}

/** The distance that a stroke keeps from the centre of each note. */
const STROKE_INSET = 1.25;

function connectPoints(points: readonly Point[]): Segment[] {
  return points.slice(1).flatMap((end, index) => {
    const start = getItem(points, index);
    const share = STROKE_INSET / Math.hypot(end.x - start.x, end.y - start.y);
    const interpolatePoint = (fraction: number) => ({
      x: start.x + (end.x - start.x) * fraction,
      y: start.y + (end.y - start.y) * fraction,
    });
    return share < 0.5
      ? [{ start: interpolatePoint(share), end: interpolatePoint(1 - share) }]
      : [];
  });
}

/** Returns strokes that join the notes of `finding` and, for a motion rule, their cantus notes. */
export function layoutRelation(
  { score, staves }: ScoreLayout,
  system: SystemLayout,
  finding: Finding,
): Segment[] {
  const isInvolved = ({ note }: PositionedNote) => finding.noteIds.includes(note.id);
  const bars = system.bars.filter(({ notes }) => notes.some(isInvolved));
  const linePoints = bars.flatMap((bar) =>
    bar.notes.filter(isInvolved).map(({ x, y }) => ({ x: bar.x + x, y })),
  );
  const { cantusStaff } = staves;
  const { cantus } = score;
  if (getRule(finding.ruleId).topic !== 'motion' || !cantus || !cantusStaff) {
    return connectPoints(linePoints);
  }
  const cantusPoints = bars.map(({ bar, x, slotXs }) =>
    positionCantusNote(getItem(cantus.notes, bar - 1), x + getItem(slotXs, 0), cantusStaff),
  );
  return [...connectPoints(linePoints), ...connectPoints(cantusPoints)];
}
