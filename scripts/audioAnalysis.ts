import { PitchDetector } from 'pitchy';

import { getItem, sortBy, sumBy } from '../src/core/collections';

const WINDOW_FRAME_COUNT = 4096;
const HOP_FRAME_COUNT = 1024;
const CENTS_PER_OCTAVE = 1200;

/** Returns the mean deviation of `frames` from `frequency`, which averages out vibrato. */
export function measureCents(frames: Float32Array, sampleRate: number, frequency: number): number {
  const detector = PitchDetector.forFloat32Array(WINDOW_FRAME_COUNT);
  const deviations: number[] = [];
  for (let start = 0; start + WINDOW_FRAME_COUNT <= frames.length; start += HOP_FRAME_COUNT) {
    const [pitch] = detector.findPitch(
      frames.subarray(start, start + WINDOW_FRAME_COUNT),
      sampleRate,
    );
    deviations.push(CENTS_PER_OCTAVE * Math.log2(pitch / frequency));
  }
  // A window in which the detector locks on to an overtone lies far from the median.
  const median = getItem(sortBy(deviations, Number), Math.floor(deviations.length / 2));
  const inliers = deviations.filter((cents) => Math.abs(cents - median) < 100);
  return sumBy(inliers, Number) / inliers.length;
}

export function measureRms(frames: Float32Array): number {
  return Math.sqrt(frames.reduce((total, value) => total + value * value, 0) / frames.length);
}

export function measurePeak(frames: Float32Array): number {
  return frames.reduce((peak, value) => Math.max(peak, Math.abs(value)), 0);
}
