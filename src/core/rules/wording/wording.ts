import { formatBarRange, formatBeat } from '../../music/duration';
import { formatInterval, formatIntervalToCantus, getInterval } from '../../music/interval';
import { formatPitch, type Pitch } from '../../music/pitch';
import type { AnalyzedNote, LineContext } from '../analysis';
import type { RuleId } from '../catalogue';
import { isReachedByStep } from '../queries';
import type { Violation } from '../violations';

export interface WordingInput extends Pick<Violation, 'anchor' | 'notes'> {
  /** The first and last of `notes`. */
  readonly first: AnalyzedNote;
  readonly last: AnalyzedNote;
  /** The note adjacent after `anchor`, if it is written. */
  readonly next: AnalyzedNote | undefined;
  readonly context: LineContext;
}

export interface Explanation {
  /** Overrides the rule's title for this finding. */
  readonly title?: string;
  readonly message: string;
  readonly suggestion: string;
}

export interface Wording {
  readonly title: string;
  readonly describe: (input: WordingInput) => Explanation;
}

export type WordingTable = Partial<Record<RuleId, Wording>>;

/** Returns "A4 in bar 3" or "A4 in bar 3 (beat 2)". */
export function formatNote(note: AnalyzedNote): string {
  const beat = note.offset === 0 ? '' : ` (${formatBeat(note.source.beat)})`;
  return `${formatPitch(note)} in bar ${note.bar}${beat}`;
}

/** Returns "a sixth above the cantus". */
export function formatHarmony(note: AnalyzedNote): string {
  return formatIntervalToCantus(note, note.cantusNote);
}

export function formatBars({ first, last }: WordingInput): string {
  return formatBarRange(first.bar, last.bar);
}

/** Returns "from A4 to C5". */
export function formatSpan(from: Pitch, to: Pitch): string {
  return `from ${formatPitch(from)} to ${formatPitch(to)}`;
}

/** Returns the size of the move into `note`, such as "a fourth". */
export function formatMoveSize(note: AnalyzedNote): string {
  return formatInterval(getInterval(note.previous ?? note, note));
}

/** Returns "steps down to C5", "leaps up a third to E5" or "stays on C5". */
export function formatMove(note: AnalyzedNote): string {
  if (note.move === 0) return `stays on ${formatPitch(note)}`;
  const direction = note.move > 0 ? 'up' : 'down';
  const verbPhrase = isReachedByStep(note)
    ? `steps ${direction}`
    : `leaps ${direction} ${formatMoveSize(note)}`;
  return `${verbPhrase} to ${formatPitch(note)}`;
}

/** Returns the name of the natural note `stepCount` steps from `pitch`. */
export function formatNeighbor(pitch: Pitch, stepCount: number): string {
  return formatPitch({ step: pitch.step + stepCount, accidental: 'none' });
}
