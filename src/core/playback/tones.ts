import { PART_GAINS, SHORT_NOTE_SECONDS } from '../../config/audio';
import { getItem } from '../collections';
import { convertCantusNote } from '../engraving/score';
import { getCantus } from '../exercise/cantus';
import type { Counterpoint } from '../exercise/model';
import { findNoteAt, isTiedFrom } from '../exercise/note';
import { DURATION_TICKS, getOnset, getStartTick } from '../music/duration';
import { getMidiNumber } from '../music/pitch';
import type { Instrument, Settings } from '../storage/settings';

export const PARTS = ['cantus', 'line'] as const;
export type Part = (typeof PARTS)[number];

/** What one part sounds during one tick. */
export interface Tone {
  readonly part: Part;
  readonly midiNumber: number;
  /** False while a note is held, also through a tie. */
  readonly isStruck: boolean;
  readonly isShort: boolean;
  readonly gain: number;
  /** Undefined for a pure tone. */
  readonly instrument: Instrument | undefined;
}

/** `tempo` counts half notes a minute. */
export function getTickSeconds(tempo: number): number {
  return 60 / tempo / DURATION_TICKS.half;
}

function getPartGain(part: Part, { emphasize, plays }: Settings): number {
  if (emphasize === 'none' || plays !== 'both') return PART_GAINS.normal;
  return emphasize === part ? PART_GAINS.emphasized : PART_GAINS.reduced;
}

/** Returns a tone for each part that is written and not muted at `tick`. */
export function listTones(counterpoint: Counterpoint, settings: Settings, tick: number): Tone[] {
  const cantusNote = getItem(getCantus(counterpoint).notes, getOnset(tick).bar - 1);
  const notesByPart = { cantus: [convertCantusNote(cantusNote)], line: counterpoint.notes };
  return PARTS.filter((part) => settings.plays === 'both' || settings.plays === part).flatMap(
    (part) => {
      const notes = notesByPart[part];
      const note = findNoteAt(notes, tick);
      if (!note) return [];
      return {
        part,
        midiNumber: getMidiNumber(note),
        isStruck: getStartTick(note) === tick && !isTiedFrom(notes[notes.indexOf(note) - 1], note),
        isShort:
          DURATION_TICKS[note.duration] * getTickSeconds(settings.tempo) < SHORT_NOTE_SECONDS,
        gain: getPartGain(part, settings),
        instrument: settings.sound === 'pure' ? undefined : settings[`${part}Instrument`],
      };
    },
  );
}
