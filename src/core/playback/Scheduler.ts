import { LOOKAHEAD_SECONDS, SCHEDULER_INTERVAL_MS, START_DELAY_SECONDS } from '../../config/audio';
import { createRange } from '../collections';
import type { TickRange } from '../exercise/line';
import type { Counterpoint } from '../exercise/model';
import { TICKS_PER_BAR } from '../music/duration';
import type { Settings } from '../storage/settings';
import type { AudioGraph } from './audioGraph';
import { Mixer } from './Mixer';
import type { Sample, SampleCache } from './SampleCache';
import { getTickSeconds, listTones, PARTS, type Tone } from './tones';

export interface Schedule extends TickRange {
  readonly delaySeconds: number;
  /** Read again for every tick, which is how edits and settings apply without a restart. */
  readonly getCounterpoint: () => Counterpoint;
  readonly getSettings: () => Settings;
  /** Called when the audio clock reaches `tick`. */
  readonly onTick: (tick: number) => void;
  readonly onEnd: () => void;
}

/** Plays one `Schedule`, a short lookahead at a time, on the audio clock. */
export class Scheduler {
  private readonly mixer: Mixer;
  private readonly timer: ReturnType<typeof setInterval>;
  /** Ticks that are scheduled and not yet reached. */
  private readonly timeline: { tick: number; time: number }[] = [];
  private nextTick: number;
  private nextTime: number;

  constructor(
    private readonly graph: AudioGraph,
    private readonly samples: SampleCache,
    private readonly schedule: Schedule,
    onError: () => void,
  ) {
    this.mixer = new Mixer(graph);
    this.nextTick = schedule.startTick;
    this.nextTime = graph.currentTime + schedule.delaySeconds;
    this.scheduleAhead();
    this.timer = setInterval(() => {
      try {
        this.scheduleAhead();
      } catch {
        return onError();
      }
      this.reportProgress();
    }, SCHEDULER_INTERVAL_MS);
  }

  stopPlayback(): void {
    clearInterval(this.timer);
    for (const part of PARTS) {
      this.mixer.releasePart(part, Math.max(this.nextTime, this.graph.currentTime));
    }
    this.mixer.silenceOutput();
  }

  private listTonesAt(tick: number): Tone[] {
    const { endTick, getCounterpoint, getSettings } = this.schedule;
    return tick < endTick ? listTones(getCounterpoint(), getSettings(), tick) : [];
  }

  private requestSample({ instrument, midiNumber }: Tone): Sample | undefined {
    return instrument && this.samples.requestSample(instrument, midiNumber);
  }

  /** `endTick` is scheduled too: it has no tones, so it releases the last notes. */
  private scheduleAhead(): void {
    const { currentTime } = this.graph;
    while (
      this.nextTick <= this.schedule.endTick &&
      this.nextTime < currentTime + LOOKAHEAD_SECONDS
    ) {
      const tones = this.listTonesAt(this.nextTick);
      const newTones = tones.filter((tone) => !this.mixer.isSustaining(tone));
      const undecodedTones = newTones.filter(
        (tone) => tone.instrument && !this.requestSample(tone),
      );
      if (undecodedTones.length > 0) return;

      // After a wait for samples or a stalled timer, the music continues late and skips nothing.
      if (this.nextTime <= currentTime) this.nextTime = currentTime + START_DELAY_SECONDS;
      for (const part of PARTS) {
        if (!tones.some((tone) => tone.part === part)) this.mixer.releasePart(part, this.nextTime);
      }
      for (const tone of newTones) {
        this.mixer.startTone(tone, this.requestSample(tone), this.nextTime);
      }

      this.timeline.push({ tick: this.nextTick, time: this.nextTime });
      this.nextTick += 1;
      this.nextTime += getTickSeconds(this.schedule.getSettings().tempo);
      this.prefetchSamples();
    }
  }

  private prefetchSamples(): void {
    for (const tick of createRange(this.nextTick, this.nextTick + TICKS_PER_BAR)) {
      for (const tone of this.listTonesAt(tick)) this.requestSample(tone);
    }
  }

  private reportProgress(): void {
    const { currentTime } = this.graph;
    const reachedCount = this.timeline.filter(({ time }) => time <= currentTime).length;
    const tick = this.timeline.splice(0, reachedCount).at(-1)?.tick;
    if (tick === this.schedule.endTick) this.schedule.onEnd();
    else if (tick !== undefined) this.schedule.onTick(tick);
  }
}
