import { getItem, groupBy } from '../collections';
import type { Mode } from '../music/mode';
import { formatPitch, parsePitch, type Pitch } from '../music/pitch';
import type { Cantus, ExerciseSetup } from './model';

export function createCantus(mode: Mode, pitches: readonly Pitch[]): Cantus {
  return {
    mode,
    notes: pitches.map(({ step, accidental }, index) => ({ bar: index + 1, step, accidental })),
  };
}

/** Parses space-separated pitches, one for each bar. */
export function parseCantus(mode: Mode, text: string): Cantus {
  return createCantus(mode, text.split(' ').map(parsePitch));
}

export const CANTUS_FIRMI: Readonly<Record<Mode, Cantus>> = {
  dorian: parseCantus('dorian', 'D4 F4 E4 D4 G4 F4 A4 G4 F4 E4 D4'),
  phrygian: parseCantus('phrygian', 'E4 C4 D4 C4 A3 A4 G4 E4 F4 E4'),
  lydian: parseCantus('lydian', 'F3 G3 A3 F3 D3 E3 F3 C4 A3 F3 G3 F3'),
  mixolydian: parseCantus('mixolydian', 'G3 C4 B3 G3 C4 E4 D4 G4 E4 C4 D4 B3 A3 G3'),
  aeolian: parseCantus('aeolian', 'A3 C4 B3 D4 C4 E4 F4 E4 D4 C4 B3 A3'),
  ionian: parseCantus('ionian', 'C4 E4 F4 G4 E4 A4 G4 E4 F4 E4 D4 C4'),
};

export type CantusReference = Pick<ExerciseSetup, 'cantusId' | 'customCantus'>;

export function getCantus({ cantusId, customCantus }: CantusReference): Cantus {
  if (cantusId !== 'custom') return CANTUS_FIRMI[cantusId];
  if (!customCantus) throw new TypeError('customCantus is required when cantusId is "custom"');
  return customCantus;
}

/** Returns the pitch names, such as "D4 F4 E4 D4". Equal melodies give equal text. */
export function formatCantus(cantus: Cantus): string {
  return cantus.notes.map(formatPitch).join(' ');
}

/** Refers to a bundled cantus by id, and embeds any other. */
export function createCantusReference(cantus: Cantus): CantusReference {
  const isBundled = formatCantus(cantus) === formatCantus(CANTUS_FIRMI[cantus.mode]);
  return isBundled ? { cantusId: cantus.mode } : { cantusId: 'custom', customCantus: cantus };
}

/** Returns each distinct custom cantus of `setups`, in order of first use. */
export function listCustomCantusFirmi(setups: readonly CantusReference[]): Cantus[] {
  const cantusFirmi = setups.filter(({ cantusId }) => cantusId === 'custom').map(getCantus);
  return [...groupBy(cantusFirmi, formatCantus).values()].map((group) => getItem(group, 0));
}
