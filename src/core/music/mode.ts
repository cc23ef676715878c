import { capitalizeText } from '../text';
import { formatPitchClass, getLetter, type Pitch } from './pitch';

export const MODES = ['dorian', 'phrygian', 'lydian', 'mixolydian', 'aeolian', 'ionian'] as const;
export type Mode = (typeof MODES)[number];

interface ModeDefinition {
  readonly finalLetter: string;
  readonly allowsBFlat: boolean;
  /** Letters that may be sharpened on the way to the cadence. */
  readonly cadenceSharps: readonly string[];
}

export const MODE_DEFINITIONS: Readonly<Record<Mode, ModeDefinition>> = {
  dorian: { finalLetter: 'D', allowsBFlat: true, cadenceSharps: ['C'] },
  phrygian: { finalLetter: 'E', allowsBFlat: false, cadenceSharps: [] },
  lydian: { finalLetter: 'F', allowsBFlat: true, cadenceSharps: [] },
  mixolydian: { finalLetter: 'G', allowsBFlat: false, cadenceSharps: ['F'] },
  aeolian: { finalLetter: 'A', allowsBFlat: false, cadenceSharps: ['F', 'G'] },
  ionian: { finalLetter: 'C', allowsBFlat: false, cadenceSharps: [] },
};

const CADENCE_BAR_COUNT = 4;

export function formatMode(mode: Mode): string {
  return capitalizeText(mode);
}

/** Returns the mode whose final is `pitch`, if there is one. */
export function findModeByFinal(pitch: Pitch): Mode | undefined {
  return MODES.find((mode) => MODE_DEFINITIONS[mode].finalLetter === formatPitchClass(pitch));
}

/** `remainingBarCount` is the number of bars after the one that holds `pitch`. */
export function isPitchInMode(pitch: Pitch, mode: Mode, remainingBarCount: number): boolean {
  if (pitch.accidental === 'flat') {
    return MODE_DEFINITIONS[mode].allowsBFlat && getLetter(pitch.step) === 'B';
  }
  if (pitch.accidental === 'sharp') {
    return (
      remainingBarCount < CADENCE_BAR_COUNT &&
      MODE_DEFINITIONS[mode].cadenceSharps.includes(getLetter(pitch.step))
    );
  }
  return true;
}

/** Returns the note that leads up to `finalStep` at the cadence. */
export function getLeadingTone(mode: Mode, finalStep: number): Pitch {
  const step = finalStep - 1;
  const isRaised = MODE_DEFINITIONS[mode].cadenceSharps.includes(getLetter(step));
  return { step, accidental: isRaised ? 'sharp' : 'none' };
}
