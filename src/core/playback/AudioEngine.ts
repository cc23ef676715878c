import { NOTE_PREVIEW_SECONDS, PASSAGE_GAP_SECONDS, START_DELAY_SECONDS } from '../../config/audio';
import { getLine } from '../exercise/line';
import type { Counterpoint } from '../exercise/model';
import { getBarStartTick, getOnset } from '../music/duration';
import { clampNumber } from '../numbers';
import type { AudioOutput } from '../services';
import type { Settings } from '../storage/settings';
import { yieldToEventLoop } from '../yieldToEventLoop';
import type { AudioGraph } from './audioGraph';
import { createPassage, type Passage } from './passage';
import { SampleCache } from './SampleCache';
import { Scheduler, type Schedule } from './Scheduler';
import { getTickSeconds } from './tones';

export interface PlaybackState {
  readonly status: 'stopped' | 'loading' | 'playing' | 'paused';
  /** The bar to highlight: the one that sounds, or the one at which playback is paused. */
  readonly bar: number | undefined;
  /** The `id` of the excerpt that is sounding, and its current bar. */
  readonly excerptId: string | undefined;
  readonly excerptBar: number | undefined;
  /** True from a failure of the engine or a sample until something sounds again. */
  readonly hasFailed: boolean;
}

const NOTE_PREVIEW_TEMPO = getTickSeconds(1) / NOTE_PREVIEW_SECONDS;

/**
 * Plays one thing at a time: the loaded counterpoint, under transport control, or an excerpt such
 * as a note preview or a guide's example. An excerpt leaves the transport's position as it is.
 */
export class AudioEngine {
  private state: PlaybackState = {
    status: 'stopped',
    bar: undefined,
    excerptId: undefined,
    excerptBar: undefined,
    hasFailed: false,
  };
  private readonly listeners = new Set<() => void>();
  private readonly samples: SampleCache;
  private counterpoint: Counterpoint | undefined;
  private positionTick = 0;
  private cuedBar: number | undefined;
  private graph: AudioGraph | undefined;
  private scheduler: Scheduler | undefined;
  /** The latest request. An earlier one that is still awaiting the context must not start. */
  private requestedSchedule: Schedule | undefined;

  constructor(
    private readonly output: AudioOutput,
    private readonly getSettings: () => Settings,
  ) {
    this.samples = new SampleCache(output, () => this.reportFailure());
    output.setInterruptionListener(() => this.pausePlayback());
  }

  readonly getState = (): PlaybackState => this.state;

  readonly subscribeToState = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  get isRunning(): boolean {
    return this.state.status === 'playing' || this.state.status === 'loading';
  }

  /** Sets what the transport plays. During playback it applies from the next scheduled note. */
  loadCounterpoint(counterpoint: Counterpoint): void {
    this.counterpoint = counterpoint;
  }

  /** Makes the next start or step go from `bar`. Ignored while the transport runs. */
  cueBar(bar: number | undefined): void {
    if (!this.isRunning) this.cuedBar = bar;
  }

  /** Plays from the cued bar, or else from where playback was paused, or else from the start. */
  startPlayback(): void {
    const { counterpoint } = this;
    if (!counterpoint) return;
    if (this.cuedBar) this.positionTick = getBarStartTick(this.cuedBar);
    this.cuedBar = undefined;
    this.updateState({ status: 'loading', excerptId: undefined, excerptBar: undefined });
    void this.runSchedule({
      startTick: this.positionTick,
      endTick: createPassage(counterpoint).endTick,
      delaySeconds: START_DELAY_SECONDS,
      getCounterpoint: () => this.counterpoint ?? counterpoint,
      getSettings: this.getSettings,
      onTick: (tick) => {
        this.positionTick = tick;
        this.updateState({ status: 'playing', bar: getOnset(tick).bar, hasFailed: false });
      },
      onEnd: () => this.stopPlayback(),
    });
  }

  /** Silences everything. A running transport keeps its position. */
  pausePlayback(): void {
    this.cancelSchedule();
    this.updateState({
      status: this.isRunning ? 'paused' : this.state.status,
      excerptId: undefined,
      excerptBar: undefined,
    });
  }

  togglePlayback(): void {
    if (this.isRunning) this.pausePlayback();
    else this.startPlayback();
  }

  stopPlayback(): void {
    this.cancelSchedule();
    this.positionTick = 0;
    this.cuedBar = undefined;
    this.updateState({
      status: 'stopped',
      bar: undefined,
      excerptId: undefined,
      excerptBar: undefined,
      hasFailed: false,
    });
  }

  /** Pauses and releases the audio hardware, for when the app leaves the foreground. */
  suspendOutput(): void {
    this.pausePlayback();
    // A context that fails to suspend only stays active, and the next sound resumes it anyway.
    this.graph?.suspend().catch(() => undefined);
  }

  /** Moves by one bar. Running playback continues there; otherwise that bar sounds once. */
  stepBar(direction: 1 | -1): void {
    if (!this.counterpoint) return;
    const bar = clampNumber(
      (this.cuedBar ?? this.state.bar ?? 0) + direction,
      1,
      getLine(this.counterpoint).barCount,
    );
    this.cuedBar = undefined;
    this.positionTick = getBarStartTick(bar);
    this.updateState({ bar, status: this.isRunning ? this.state.status : 'paused' });
    if (this.isRunning) this.startPlayback();
    else this.playPassages(undefined, [createPassage(this.counterpoint, bar, bar)], {});
  }

  /** Plays `passages` in turn with both parts, whichever part is muted. */
  playExcerpt(id: string, passages: readonly Passage[]): void {
    this.pausePlayback();
    this.playPassages(id, passages, { plays: 'both' });
  }

  /** Sounds the note at `tick` with its cantus note, unless the transport is running. */
  previewNote(counterpoint: Counterpoint, tick: number): void {
    if (this.isRunning) return;
    this.playPassages(undefined, [{ counterpoint, startTick: tick, endTick: tick + 1 }], {
      plays: 'both',
      tempo: NOTE_PREVIEW_TEMPO,
    });
  }

  private playPassages(
    id: string | undefined,
    [passage, ...laterPassages]: readonly Passage[],
    overrides: Partial<Settings>,
    delaySeconds = START_DELAY_SECONDS,
  ): void {
    if (!passage) return this.pausePlayback();
    this.updateState({ excerptId: id, excerptBar: undefined });
    void this.runSchedule({
      ...passage,
      delaySeconds,
      getCounterpoint: () => passage.counterpoint,
      getSettings: () => ({ ...this.getSettings(), ...overrides }),
      onTick: (tick) =>
        this.updateState({ excerptBar: id ? getOnset(tick).bar : undefined, hasFailed: false }),
      onEnd: () => this.playPassages(id, laterPassages, overrides, PASSAGE_GAP_SECONDS),
    });
  }

  private async runSchedule(schedule: Schedule): Promise<void> {
    this.cancelSchedule();
    this.requestedSchedule = schedule;
    try {
      // Creating the context blocks the thread, so the edit that caused this sound is drawn first.
      if (!this.graph) await yieldToEventLoop();
      this.graph = await this.output.acquireContext();
      await this.graph.resume();
      if (this.requestedSchedule === schedule) {
        this.scheduler = new Scheduler(this.graph, this.samples, schedule, () =>
          this.reportFailure(),
        );
      }
    } catch {
      if (this.requestedSchedule === schedule) this.reportFailure();
    }
  }

  private cancelSchedule(): void {
    this.scheduler?.stopPlayback();
    this.scheduler = undefined;
    this.requestedSchedule = undefined;
  }

  private reportFailure(): void {
    this.pausePlayback();
    this.updateState({ hasFailed: true });
  }

  private updateState(changes: Partial<PlaybackState>): void {
    this.state = { ...this.state, ...changes };
    this.listeners.forEach((listener) => listener());
  }
}
