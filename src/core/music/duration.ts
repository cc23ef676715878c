import { addArticle } from '../text';

export const DURATIONS = ['whole', 'half', 'quarter', 'eighth'] as const;
export type Duration = (typeof DURATIONS)[number];

/**
 * Time is counted in ticks of one eighth note. A `tick` counts from the start of the piece,
 * and an `offset` counts ticks from the start of a bar.
 */
export const TICKS_PER_BAR = 8;

export const DURATION_TICKS: Readonly<Record<Duration, number>> = {
  whole: 8,
  half: 4,
  quarter: 2,
  eighth: 1,
};

/** The offset of each quarter-note beat. */
export const BEAT_OFFSETS = { first: 0, second: 2, third: 4, fourth: 6 } as const;

export interface Onset {
  /** Starts at 1. */
  readonly bar: number;
  /** Fraction of the bar: 0, 0.125, … 0.875. */
  readonly beat: number;
}

export function getBarStartTick(bar: number): number {
  return (bar - 1) * TICKS_PER_BAR;
}

export function getStartTick({ bar, beat }: Onset): number {
  return Math.round((bar - 1 + beat) * TICKS_PER_BAR);
}

export function getEndTick(note: Onset & { readonly duration: Duration }): number {
  return getStartTick(note) + DURATION_TICKS[note.duration];
}

export function getOnset(tick: number): Onset {
  return {
    bar: Math.floor(tick / TICKS_PER_BAR) + 1,
    beat: (tick % TICKS_PER_BAR) / TICKS_PER_BAR,
  };
}

/** Returns undefined when no single value lasts `tickCount`. */
export function findDuration(tickCount: number): Duration | undefined {
  return DURATIONS.find((duration) => DURATION_TICKS[duration] === tickCount);
}

/** Returns "a half note". */
export function formatDuration(duration: Duration): string {
  return addArticle(`${duration} note`);
}

/** Returns "beat 2" or "beat 2½", counting in quarters. `beat` is a fraction of the bar. */
export function formatBeat(beat: number): string {
  const beatNumber = beat * 4 + 1;
  return `beat ${Math.floor(beatNumber)}${Number.isInteger(beatNumber) ? '' : '½'}`;
}

/** Returns "bar 3" for a downbeat, otherwise "bar 3, beat 2". */
export function formatOnset({ bar, beat }: Onset): string {
  return beat === 0 ? `bar ${bar}` : `bar ${bar}, ${formatBeat(beat)}`;
}

/** Returns "bar 3" or "bars 3–5". */
export function formatBarRange(firstBar: number, lastBar: number): string {
  return firstBar === lastBar ? `bar ${firstBar}` : `bars ${firstBar}–${lastBar}`;
}

/** Returns "bar 3" or "bars 1, 4, 8". */
export function formatBarList(bars: readonly number[]): string {
  const distinctBars = [...new Set(bars)];
  return `${distinctBars.length === 1 ? 'bar' : 'bars'} ${distinctBars.join(', ')}`;
}
