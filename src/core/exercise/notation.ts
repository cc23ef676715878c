import { DURATION_TICKS, getOnset, TICKS_PER_BAR, type Duration } from '../music/duration';
import type { Mode } from '../music/mode';
import { parsePitch } from '../music/pitch';
import { createCantusReference, parseCantus } from './cantus';
import type { Counterpoint, Note, Position, Species } from './model';
import { createNote, createRest } from './note';

const DURATIONS_BY_CODE: Record<string, Duration> = {
  w: 'whole',
  h: 'half',
  q: 'quarter',
  e: 'eighth',
};
const TOKEN_PATTERN = /^(~?)([^:]+)(?::([whqe]))?$/;

/**
 * Parses the notation of bundled music and tests, such as `r:h A4 | ~A4:q G4:e F#4 Bb4:h`.
 *
 * `|` is a barline, `r` a rest, `_` unwritten time and `~` a tie from the previous note.
 * `:w`, `:h`, `:q` or `:e` sets the value for that token and those after it; the first is whole.
 * Each note's id is derived from its start tick.
 */
export function parseLine(text: string): Note[] {
  const notes: Note[] = [];
  let duration: Duration = 'whole';
  for (const [barIndex, barText] of text.split('|').entries()) {
    let tick = barIndex * TICKS_PER_BAR;
    for (const token of barText.match(/\S+/g) ?? []) {
      const [, tieMark, name, durationCode = ''] = TOKEN_PATTERN.exec(token) ?? [];
      if (!name) throw new SyntaxError(`token "${token}" in bar ${barIndex + 1} is malformed`);
      duration = DURATIONS_BY_CODE[durationCode] ?? duration;
      const id = `tick-${tick}`;
      if (name === 'r') {
        notes.push(createRest(getOnset(tick), duration, id));
      } else if (name !== '_') {
        const tiedFromPrevious = tieMark === '~';
        notes.push(
          createNote({ ...getOnset(tick), ...parsePitch(name), duration, tiedFromPrevious }, id),
        );
      }
      tick += DURATION_TICKS[duration];
    }
  }
  return notes;
}

export interface CounterpointNotation {
  readonly species: Species;
  readonly line: string;
  /** Defaults to `dorian`. */
  readonly mode?: Mode;
  /** Defaults to `above`. */
  readonly position?: Position;
  /** Defaults to the bundled cantus of `mode`. */
  readonly cantus?: string;
  /** The bar in which `line` starts. Defaults to 1. */
  readonly firstBar?: number;
}

export function parseCounterpoint({
  species,
  line,
  mode = 'dorian',
  position = 'above',
  cantus,
  firstBar = 1,
}: CounterpointNotation): Counterpoint {
  const cantusReference = cantus
    ? createCantusReference(parseCantus(mode, cantus))
    : { cantusId: mode };
  return {
    species,
    position,
    ...cantusReference,
    notes: parseLine('|'.repeat(firstBar - 1) + line),
  };
}
