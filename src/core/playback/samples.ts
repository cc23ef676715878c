import { SAMPLED_NOTES } from '../../config/audio';
import { SEMITONES_PER_OCTAVE } from '../music/pitch';
import { clampNumber } from '../numbers';
import type { Instrument } from '../storage/settings';

export function getFrequency(midiNumber: number): number {
  const concertA = { midiNumber: 69, frequency: 440 };
  return concertA.frequency * 2 ** ((midiNumber - concertA.midiNumber) / SEMITONES_PER_OCTAVE);
}

export function getSampleName(instrument: Instrument, midiNumber: number): string {
  return `${instrument}_${midiNumber}`;
}

/** Returns the sampled MIDI note nearest to `midiNumber`. */
export function findSampledNote(midiNumber: number): number {
  const { lowest, highest, spacing } = SAMPLED_NOTES;
  return clampNumber(
    lowest + Math.round((midiNumber - lowest) / spacing) * spacing,
    lowest,
    highest,
  );
}
