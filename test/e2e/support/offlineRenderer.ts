import { LOOKAHEAD_SECONDS, SCHEDULER_INTERVAL_MS } from '../../../src/config/audio';
import { DEFAULT_SETTINGS } from '../../../src/config/settings';
import { createRange, getItem } from '../../../src/core/collections';
import { parseCounterpoint, type CounterpointNotation } from '../../../src/core/exercise/notation';
import { AudioEngine } from '../../../src/core/playback/AudioEngine';
import type { AudioGraph } from '../../../src/core/playback/audioGraph';
import type { AudioOutput } from '../../../src/core/services';
import type { Settings } from '../../../src/core/storage/settings';

// Runs in the browser: plays the real engine into an OfflineAudioContext.

export interface RenderRequest {
  readonly notation: CounterpointNotation;
  readonly settings: Partial<Settings>;
  readonly seconds: number;
  readonly sampleRate: number;
}

/** Rendering pauses this often, so that the scheduler's real timer can run. */
const PAUSE_INTERVAL_SECONDS = LOOKAHEAD_SECONDS / 2;

async function decodeSample(context: BaseAudioContext, name: string): Promise<AudioBuffer> {
  return context.decodeAudioData(await (await fetch(`/samples/${name}.mp3`)).arrayBuffer());
}

/** Returns the left and the right channel. */
export async function renderPlayback({
  notation,
  settings,
  seconds,
  sampleRate,
}: RenderRequest): Promise<Float32Array[]> {
  const context = new OfflineAudioContext(2, seconds * sampleRate, sampleRate);
  const continueRendering = context.resume.bind(context);
  context.resume = async () => undefined;
  const decodings: Promise<AudioBuffer>[] = [];
  const output: AudioOutput = {
    acquireContext: async () => context as unknown as AudioGraph,
    loadSample: (name) => getItem(decodings, decodings.push(decodeSample(context, name)) - 1),
    setInterruptionListener: () => undefined,
  };
  const waitForScheduler = async () => {
    await Promise.all(decodings);
    await new Promise((resolve) => setTimeout(resolve, 2 * SCHEDULER_INTERVAL_MS));
  };

  const engine = new AudioEngine(output, () => ({ ...DEFAULT_SETTINGS, ...settings }));
  engine.loadCounterpoint(parseCounterpoint(notation));
  engine.startPlayback();
  await waitForScheduler();
  for (const index of createRange(0, seconds / PAUSE_INTERVAL_SECONDS - 1)) {
    void context
      .suspend(index * PAUSE_INTERVAL_SECONDS)
      .then(waitForScheduler)
      .then(continueRendering);
  }
  const buffer = await context.startRendering();
  engine.stopPlayback();
  return [buffer.getChannelData(0), buffer.getChannelData(1)];
}

export async function readSampleFrames(
  name: string,
  sampleRate: number,
  seconds: number,
): Promise<Float32Array> {
  const buffer = await decodeSample(new OfflineAudioContext(1, 1, sampleRate), name);
  return buffer.getChannelData(0).slice(0, seconds * sampleRate);
}
