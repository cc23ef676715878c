import { capitalizeText } from '../text';
import { formatPitchClass, getLetter, type Accidental, type Pitch } from './pitch';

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

/** Returns the accidental that `mode` permits on `step`, with `remainingBarCount` bars to come. */
export function findModalAccidental(
  step: number,
  mode: Mode,
  remainingBarCount: number,
): Accidental | undefined {
  const { allowsBFlat, cadenceSharps } = MODE_DEFINITIONS[mode];
  const letter = getLetter(step);
  if (allowsBFlat && letter === 'B') return 'flat';
  return remainingBarCount < CADENCE_BAR_COUNT && cadenceSharps.includes(letter)
    ? 'sharp'
    : undefined;
}

/** Returns the note that leads up to `finalStep` at the cadence. */
export function getLeadingTone(mode: Mode, finalStep: number): Pitch {
  const step = finalStep - 1;
  const isRaised = MODE_DEFINITIONS[mode].cadenceSharps.includes(getLetter(step));
  return { step, accidental: isRaised ? 'sharp' : 'none' };
}
