import { getItem } from '../collections';
import { addArticle } from '../text';
import {
  getMidiNumber,
  getPitchKey,
  MAJOR_SCALE_SEMITONES,
  SEMITONES_PER_OCTAVE,
  STEPS_PER_OCTAVE,
  type Pitch,
} from './pitch';

export type IntervalQuality = 'perfect' | 'major' | 'minor' | 'augmented' | 'diminished';

/** The two classes of perfect consonance. `octave` includes the unison. */
export type PerfectClass = 'fifth' | 'octave';

export interface Interval {
  /** Diatonic distance: 0 for a unison, 9 for a tenth. */
  readonly stepCount: number;
  readonly semitoneCount: number;
  /** `stepCount` reduced to within one octave: 0 to 6. */
  readonly simpleStepCount: number;
  readonly quality: IntervalQuality;
  readonly isConsonant: boolean;
  /** Undefined unless the interval is a perfect consonance. */
  readonly perfectClass: PerfectClass | undefined;
}

/** The `stepCount` of each named interval. */
export const STEPS = {
  unison: 0,
  second: 1,
  third: 2,
  fourth: 3,
  fifth: 4,
  sixth: 5,
  seventh: 6,
  octave: 7,
  tenth: 9,
  twelfth: 11,
} as const;

const SIZE_NAMES = [
  'unison',
  'second',
  'third',
  'fourth',
  'fifth',
  'sixth',
  'seventh',
  'octave',
  'ninth',
  'tenth',
  'eleventh',
  'twelfth',
  'thirteenth',
  'fourteenth',
  'double octave',
];
const PERFECT_SIZES: readonly number[] = [STEPS.unison, STEPS.fourth, STEPS.fifth];
const IMPERFECT_SIZES: readonly number[] = [STEPS.third, STEPS.sixth];
const PERFECT_CLASSES: Record<number, PerfectClass> = {
  [STEPS.unison]: 'octave',
  [STEPS.fifth]: 'fifth',
};

/** `deviation` is in semitones from the major or perfect interval of the same size. */
function getQuality(simpleStepCount: number, deviation: number): IntervalQuality {
  if (deviation > 0) return 'augmented';
  if (PERFECT_SIZES.includes(simpleStepCount)) return deviation === 0 ? 'perfect' : 'diminished';
  if (deviation === 0) return 'major';
  return deviation === -1 ? 'minor' : 'diminished';
}

function computeInterval(lower: Pitch, upper: Pitch): Interval {
  const stepCount = upper.step - lower.step;
  const semitoneCount = getMidiNumber(upper) - getMidiNumber(lower);
  const simpleStepCount = stepCount % STEPS_PER_OCTAVE;
  const simpleSemitoneCount =
    semitoneCount - Math.floor(stepCount / STEPS_PER_OCTAVE) * SEMITONES_PER_OCTAVE;
  const quality = getQuality(
    simpleStepCount,
    simpleSemitoneCount - getItem(MAJOR_SCALE_SEMITONES, simpleStepCount),
  );
  const perfectClass = quality === 'perfect' ? PERFECT_CLASSES[simpleStepCount] : undefined;
  const isImperfect =
    IMPERFECT_SIZES.includes(simpleStepCount) && (quality === 'major' || quality === 'minor');
  const isConsonant = isImperfect || perfectClass !== undefined;
  return { stepCount, semitoneCount, simpleStepCount, quality, isConsonant, perfectClass };
}

/** Exceeds the number of distinct pitch keys, so that a pair of keys maps to one integer. */
const PITCH_KEY_RADIX = 1024;
const intervalCache = new Map<number, Interval>();

/** Returns the interval from the lower of two pitches to the higher. Memoised for the solver. */
export function getInterval(first: Pitch, second: Pitch): Interval {
  const firstKey = getPitchKey(first);
  const secondKey = getPitchKey(second);
  const cacheKey = firstKey * PITCH_KEY_RADIX + secondKey;
  let interval = intervalCache.get(cacheKey);
  if (!interval) {
    interval =
      firstKey <= secondKey ? computeInterval(first, second) : computeInterval(second, first);
    intervalCache.set(cacheKey, interval);
  }
  return interval;
}

export function isAugmentedOrDiminished({ quality }: Interval): boolean {
  return quality === 'augmented' || quality === 'diminished';
}

/** Returns the size without quality or article, such as "sixth". */
export function formatIntervalSize({ stepCount, simpleStepCount }: Interval): string {
  return (
    SIZE_NAMES[stepCount] ?? `compound ${getItem(SIZE_NAMES, simpleStepCount || STEPS.octave)}`
  );
}

/** Returns "a major sixth". */
export function formatQualifiedInterval(interval: Interval): string {
  return addArticle(`${interval.quality} ${formatIntervalSize(interval)}`);
}

/** Returns "a sixth", naming the quality only when it is augmented or diminished. */
export function formatInterval(interval: Interval): string {
  return isAugmentedOrDiminished(interval)
    ? formatQualifiedInterval(interval)
    : addArticle(formatIntervalSize(interval));
}

/** Returns "a sixth above the cantus" or "a unison with the cantus". */
export function formatIntervalToCantus(pitch: Pitch, cantusPitch: Pitch): string {
  const intervalName = formatInterval(getInterval(pitch, cantusPitch));
  if (pitch.step === cantusPitch.step) return `${intervalName} with the cantus`;
  return `${intervalName} ${pitch.step > cantusPitch.step ? 'above' : 'below'} the cantus`;
}

/** Returns the number printed between the staves: 1 to 10, with wider intervals reduced. */
export function getIntervalFigure({ stepCount, simpleStepCount }: Interval): number {
  return 1 + (stepCount <= STEPS.tenth ? stepCount : simpleStepCount || STEPS.octave);
}
