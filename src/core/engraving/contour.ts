import type { Cantus, Note } from '../exercise/model';
import { getSoundingNotes } from '../exercise/note';
import { getBarStartTick, getEndTick, getStartTick } from '../music/duration';
import { collectMarks, type Finding } from '../rules/finding';
import type { Severity } from '../rules/rule';
import { convertCantusNote } from './score';
import type { Point } from './shapes';

export interface Contour {
  readonly cantusPath: string;
  /** Broken wherever the line has a gap. */
  readonly linePath: string;
  readonly markers: readonly (Point & { readonly severity: Severity })[];
}

/** Plots both melodies as SVG path data in a box of `width` and `height`, less `padding`. */
export function layoutContour(
  cantus: Cantus,
  notes: readonly Note[],
  findings: readonly Finding[],
  box: { width: number; height: number; padding: number },
): Contour {
  const { width, height, padding } = box;
  const cantusNotes = cantus.notes.map(convertCantusNote);
  const lineNotes = getSoundingNotes(notes);
  const steps = [...cantusNotes, ...lineNotes].map(({ step }) => step);
  const highestStep = Math.max(...steps);
  const stepSpan = Math.max(1, highestStep - Math.min(...steps));
  const getPoint = (note: Note) => ({
    x: padding + (getStartTick(note) / getBarStartTick(cantusNotes.length)) * (width - 2 * padding),
    y: padding + ((highestStep - note.step) / stepSpan) * (height - 2 * padding),
  });

  const createPath = (melody: readonly Note[]) =>
    melody
      .map((note, index) => {
        const { x, y } = getPoint(note);
        const previous = melody[index - 1];
        // A segment of no length draws a lone note as a dot.
        return previous && getEndTick(previous) >= getStartTick(note)
          ? `L${x} ${y}`
          : `M${x} ${y}l0 0`;
      })
      .join('');

  const marks = collectMarks(
    findings.map((finding) => ({ ...finding, noteIds: finding.noteIds.slice(-1) })),
  );
  const markers = lineNotes.flatMap((note) => {
    const severity = marks.get(note.id);
    return severity ? { ...getPoint(note), severity } : [];
  });
  return { cantusPath: createPath(cantusNotes), linePath: createPath(lineNotes), markers };
}
