import {
  ATTACK_SECONDS,
  FADE_TAIL_SECONDS,
  PART_PANS,
  RELEASE_SECONDS,
  SAMPLE_RMS_LEVEL,
  SHORT_NOTE_SKIP_SECONDS,
  STOP_FADE_SECONDS,
} from '../../config/audio';
import type { AudioGraph, GraphGain, GraphNode, GraphSource } from './audioGraph';
import type { Sample } from './SampleCache';
import { getFrequency } from './samples';
import type { Part, Tone } from './tones';

interface Voice {
  readonly midiNumber: number;
  readonly source: GraphSource;
  readonly envelope: GraphGain;
}

/**
 * The audio nodes of one playback. Each note has a gain node of its own, because the phone's
 * engine drops a parameter's events past 64.
 */
export class Mixer {
  private readonly master: GraphGain;
  private readonly panners: Readonly<Record<Part, GraphNode>>;
  private readonly voices = new Map<Part, Voice>();

  constructor(private readonly graph: AudioGraph) {
    this.master = graph.createGain();
    this.master.connect(graph.destination);
    this.panners = { cantus: this.createPanner('cantus'), line: this.createPanner('line') };
  }

  /** True when `tone` continues what its part already sounds. */
  isSustaining({ part, midiNumber, isStruck }: Tone): boolean {
    return !isStruck && this.voices.get(part)?.midiNumber === midiNumber;
  }

  /** Cross-fades from the part's current note. Without a `sample` the tone is a sine wave. */
  startTone(tone: Tone, sample: Sample | undefined, time: number): void {
    this.releasePart(tone.part, time);
    const envelope = this.graph.createGain();
    envelope.gain.value = 0;
    envelope.gain.setTargetAtTime(
      sample ? tone.gain : tone.gain * SAMPLE_RMS_LEVEL * Math.SQRT2,
      time,
      ATTACK_SECONDS,
    );
    envelope.connect(this.panners[tone.part]);
    const source = sample ? this.startSample(tone, sample, time) : this.startOscillator(tone, time);
    source.connect(envelope);
    this.voices.set(tone.part, { midiNumber: tone.midiNumber, source, envelope });
  }

  releasePart(part: Part, time: number): void {
    const voice = this.voices.get(part);
    voice?.envelope.gain.setTargetAtTime(0, time, RELEASE_SECONDS);
    voice?.source.stop(time + FADE_TAIL_SECONDS);
    this.voices.delete(part);
  }

  /** Fades everything out now, including notes that are scheduled but have not started. */
  silenceOutput(): void {
    this.master.gain.setTargetAtTime(0, this.graph.currentTime, STOP_FADE_SECONDS);
    setTimeout(() => this.master.disconnect(), FADE_TAIL_SECONDS * 1000);
  }

  private createPanner(part: Part): GraphNode {
    const panner = this.graph.createStereoPanner();
    panner.pan.value = PART_PANS[part];
    panner.connect(this.master);
    return panner;
  }

  private startSample({ midiNumber, isShort }: Tone, sample: Sample, time: number): GraphSource {
    const source = this.graph.createBufferSource();
    source.buffer = sample.buffer;
    source.playbackRate.value = getFrequency(midiNumber) / getFrequency(sample.midiNumber);
    source.start(time, sample.onsetSeconds + (isShort ? SHORT_NOTE_SKIP_SECONDS : 0));
    return source;
  }

  private startOscillator({ midiNumber }: Tone, time: number): GraphSource {
    const source = this.graph.createOscillator();
    source.frequency.value = getFrequency(midiNumber);
    source.start(time);
    return source;
  }
}
