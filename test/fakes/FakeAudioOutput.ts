import { SEMITONES_PER_OCTAVE } from '../../src/core/music/pitch';
import type {
  AudioGraph,
  GraphParameter,
  GraphSource,
  SampleBuffer,
} from '../../src/core/playback/audioGraph';
import { getFrequency } from '../../src/core/playback/samples';
import type { Part } from '../../src/core/playback/tones';
import type { AudioOutput } from '../../src/core/services';

/** The phone's engine silently drops a parameter's events past this count. */
const MAX_PARAMETER_EVENT_COUNT = 64;
const SAMPLE_RATE = 1000;
export const ENCODER_DELAY_SECONDS = 0.051;

/**
 * The fake nodes are sealed and have only the members that are safe on the phone. Using
 * `loopStart`, `onended` or `cancelAndHoldAtTime` therefore throws a TypeError.
 */
class FakeParameter implements GraphParameter {
  value = 1;
  readonly targets: { value: number; time: number }[] = [];

  setTargetAtTime(value: number, time: number): void {
    if (this.targets.push({ value, time }) > MAX_PARAMETER_EVENT_COUNT) {
      throw new RangeError(`parameter has over ${MAX_PARAMETER_EVENT_COUNT} events`);
    }
  }
}

class FakeNode implements GraphSource {
  readonly gain = new FakeParameter();
  readonly pan = new FakeParameter();
  readonly frequency = new FakeParameter();
  readonly playbackRate = new FakeParameter();
  buffer: (SampleBuffer & { name?: string }) | null = null;
  output: FakeNode | undefined = undefined;
  startTime = NaN;
  stopTime = Infinity;
  offset = 0;

  constructor() {
    Object.seal(this);
  }

  connect(destination: FakeNode): void {
    if (this.output) throw new Error('a node with two outputs has the wrong level on the phone');
    this.output = destination;
  }

  disconnect(): void {
    this.output = undefined;
  }

  start(time: number, offset = 0, duration?: number): void {
    if (time === 0 || duration !== undefined) {
      throw new Error('start() needs an absolute time and no duration');
    }
    this.startTime = time;
    this.offset = offset;
  }

  stop(time: number): void {
    this.stopTime = time;
  }

  /** The earliest time at which a gain between this node and the destination fades to zero. */
  get silenceTime(): number {
    return Math.min(
      this.gain.targets.find(({ value }) => value === 0)?.time ?? Infinity,
      this.output?.silenceTime ?? Infinity,
    );
  }
}

export interface RecordedNote {
  readonly part: Part;
  /** An instrument, or `sine`. */
  readonly timbre: string;
  readonly midiNumber: number;
  readonly startTime: number;
  readonly endTime: number;
  readonly sampleOffset: number;
  readonly gain: number;
}

function describeSource(source: FakeNode): RecordedNote {
  const [timbre = 'sine', sampledNote] = source.buffer?.name?.split('_') ?? [];
  const frequency = sampledNote
    ? getFrequency(Number(sampledNote)) * source.playbackRate.value
    : source.frequency.value;
  return {
    part: (source.output?.output?.pan.value ?? 0) < 0 ? 'cantus' : 'line',
    timbre,
    midiNumber: Math.round(SEMITONES_PER_OCTAVE * Math.log2(frequency / getFrequency(0))),
    startTime: source.startTime,
    endTime: source.silenceTime,
    sampleOffset: source.offset,
    gain: source.output?.gain.targets[0]?.value ?? 0,
  };
}

/** Records scheduled notes. Its audio clock follows `Date.now`, and so Jest's fake timers. */
export class FakeAudioOutput implements AudioOutput, AudioGraph {
  readonly destination = new FakeNode();
  readonly loadedSampleNames: string[] = [];
  failingOperation: 'resume' | 'loadSample' | undefined;
  isSuspended = true;
  interruptAudio: () => void = () => undefined;
  private readonly sources: FakeNode[] = [];
  private readonly startMs = Date.now();

  get currentTime(): number {
    return (Date.now() - this.startMs) / 1000;
  }

  /** Returns the notes that are audible at all, in order of scheduling. */
  listNotes(part?: Part): RecordedNote[] {
    return this.sources
      .map(describeSource)
      .filter((note) => note.startTime < note.endTime && (!part || note.part === part));
  }

  countRunningSources(): number {
    return this.sources.filter(({ stopTime }) => stopTime > this.currentTime).length;
  }

  async acquireContext(): Promise<AudioGraph> {
    return this;
  }

  async loadSample(name: string): Promise<SampleBuffer> {
    if (this.failingOperation === 'loadSample') {
      throw new Error(`sample "${name}" failed to decode`);
    }
    this.loadedSampleNames.push(name);
    const frames = new Float32Array(SAMPLE_RATE).fill(
      0.5,
      Math.round(ENCODER_DELAY_SECONDS * SAMPLE_RATE),
    );
    const buffer = { name, sampleRate: SAMPLE_RATE, getChannelData: () => frames };
    return buffer;
  }

  setInterruptionListener(listener: () => void): void {
    this.interruptAudio = listener;
  }

  async resume(): Promise<void> {
    if (this.failingOperation === 'resume') throw new Error('the audio session is unavailable');
    this.isSuspended = false;
  }

  async suspend(): Promise<void> {
    this.isSuspended = true;
  }

  createGain = () => new FakeNode();
  createStereoPanner = () => new FakeNode();
  createOscillator = () => this.createBufferSource();

  createBufferSource(): FakeNode {
    if (this.isSuspended) throw new Error('a source was created before resume()');
    const source = new FakeNode();
    this.sources.push(source);
    return source;
  }
}
