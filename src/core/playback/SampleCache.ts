import { MAX_CACHED_SAMPLE_COUNT, SILENCE_THRESHOLD } from '../../config/audio';
import { getItem } from '../collections';
import type { AudioOutput } from '../services';
import type { Instrument } from '../storage/settings';
import type { SampleBuffer } from './audioGraph';
import { findSampledNote, getSampleName } from './samples';

export interface Sample {
  readonly buffer: SampleBuffer;
  readonly midiNumber: number;
  /** Seconds of silence at the start of `buffer`. */
  readonly onsetSeconds: number;
}

function findOnsetSeconds(buffer: SampleBuffer): number {
  const frameIndex = buffer
    .getChannelData(0)
    .findIndex((value) => Math.abs(value) > SILENCE_THRESHOLD);
  return Math.max(0, frameIndex) / buffer.sampleRate;
}

/** Decodes samples on request and keeps the most recently used ones. */
export class SampleCache {
  /** Least recently used first. */
  private readonly samples = new Map<string, Sample>();
  private readonly loadingNames = new Set<string>();

  constructor(
    private readonly output: AudioOutput,
    private readonly onError: () => void,
  ) {}

  /** Returns the sample for `midiNumber` if it is decoded, and otherwise starts decoding it. */
  requestSample(instrument: Instrument, midiNumber: number): Sample | undefined {
    const sampledNote = findSampledNote(midiNumber);
    const name = getSampleName(instrument, sampledNote);
    const sample = this.samples.get(name);
    if (sample) this.storeSample(name, sample);
    else if (!this.loadingNames.has(name)) this.loadSample(name, sampledNote).catch(this.onError);
    return sample;
  }

  private async loadSample(name: string, midiNumber: number): Promise<void> {
    this.loadingNames.add(name);
    try {
      const buffer = await this.output.loadSample(name);
      this.storeSample(name, { buffer, midiNumber, onsetSeconds: findOnsetSeconds(buffer) });
    } finally {
      this.loadingNames.delete(name);
    }
  }

  private storeSample(name: string, sample: Sample): void {
    this.samples.delete(name);
    this.samples.set(name, sample);
    if (this.samples.size > MAX_CACHED_SAMPLE_COUNT) {
      this.samples.delete(getItem([...this.samples.keys()], 0));
    }
  }
}
