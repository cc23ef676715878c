export const COMPLETION_TIMEOUT_MS = 2000;

/** Computing time after which the search yields to the event loop. */
export const TIME_SLICE_MS = 12;

/** By species. The species with more notes to the bar have more choice and need less width. */
export const BEAM_WIDTHS = { 1: 14, 2: 8, 3: 5, 4: 12, 5: 4 };

/** For each retry, the number of bars before the first caution at which the beam starts again. */
export const REWIND_BAR_COUNTS = [3, 6, 14];

/** A beam drops a branch that costs this much more than its best node. */
export const BEAM_COST_MARGIN = 14;

/** Notes that one backtracking search may evaluate before it gives up. */
export const MAX_BACKTRACKING_EVALUATIONS = 5000;

/** Lengths in ticks of the gap endings that are tested for a dead end. */
export const PROBE_TICK_COUNTS = [4, 8, 16];

/** A hint compares its cheapest candidates by a narrow beam over the next few notes. */
export const HINT_CANDIDATE_COUNT = 5;
export const HINT_BEAM_WIDTH = 3;
export const HINT_LOOKAHEAD_TICK_COUNTS = { 1: 48, 2: 24, 3: 8, 4: 24, 5: 12 };

/** Candidate edits that one fix may evaluate. */
export const MAX_FIX_CANDIDATES = 250;

/** Candidate edits that one fix may check against the whole line. */
export const MAX_FIX_VERIFICATIONS = 10;

/** Notes on each side of an edit that are evaluated before the whole line is checked. */
export const FIX_WINDOW_NOTE_COUNT = 3;

/** Seeds that "Another ending" tries in search of a different line. */
export const MAX_ALTERNATIVE_SEEDS = 6;

/** Costs that rank legal lines. One unit is about the cost of a leap of a third. */
export const STYLE_WEIGHTS = {
  caution: 25,
  /** Indexed by the size of a move in steps, from a repeated note to an octave. */
  move: [5, 0, 1, 1.3, 2, 3.5, 8, 5],
  consecutiveLeaps: 1.2,
  leapWithoutTurn: 0.8,
  undoneMove: 2.2,
  repeatedFigure: 1.2,
  repeatedPeak: 4,
  /** For each step of distance from the planned contour, over one bar. */
  contourDeviation: 1.2,
  /** For each step beyond the first ledger line or under `LOWEST_COMFORTABLE_STEP`. */
  extremeRegister: 2,
  unneededAccidental: 6,
  similarMotion: 0.6,
  downbeatFifth: 1.2,
  downbeatOctave: 2,
  unison: 2,
  stepBeyondTenth: 0.8,
  slowNeighborNote: 2.5,
  missedTie: 9,
  consonantTie: 1.6,
  changedWrittenTie: 60,
  rhythmDeviation: 3.5,
  missingOpeningRest: 5,
  cadenceDeviation: 6,
  missedLeadingTone: 25,
  /** Times the square of the steps beyond a second. */
  leapDownAtCadence: 1.5,
  /** The largest random cost of a note, which makes seeds differ. */
  jitter: 1.3,
};

/** A2. Lower notes are hard to sing and blur the harmony. */
export const LOWEST_COMFORTABLE_STEP = -9;

export const CONTOUR = {
  /** Steps between the mean of the cantus and the middle of the contour. */
  distanceFromCantus: { above: 5.5, below: -4.5 },
  amplitude: 4,
  minPeriodBarCount: 8,
  maxPeriodBarCount: 13,
  approachBarCount: 3,
  /** The share of lines below that close on the octave, when it is comfortable and when it is low. */
  octaveCloseShare: 0.4,
  lowOctaveCloseShare: 0.25,
};

/**
 * Bar rhythms of Fux's florid lines, as lengths in ticks. A line draws them without replacement,
 * so a repeated entry is a more frequent rhythm.
 */
export const FLORID_RHYTHMS = [
  [2, 2, 4],
  [2, 2, 4],
  [2, 2, 4],
  [2, 1, 1, 4],
  [4, 4],
  [2, 2, 2, 2],
  [4, 2, 2],
  [2, 1, 1, 2, 2],
  [2, 2, 2, 1, 1],
];

/** The half rest and half note of the first bar. */
export const FLORID_OPENING_RHYTHM = [4, 4];

/** The rhythms of the two bars that prepare and resolve the cadential suspension. */
export const FLORID_CADENCE_RHYTHMS = [
  [2, 2, 4],
  [4, 4],
];

/**
 * Fux's cadences: the notes before the last one, as steps from the final, each lasting the
 * species' default value.
 */
export const CADENCE_FORMULAS = {
  1: { above: [-1], below: [-1] },
  2: { above: [-2, -1], below: [-3, -1] },
  3: { above: [-4, -3, -2, -1], below: [-1, -3, -2, -1] },
  4: { above: [0, 0, -1], below: [0, 0, -1] },
  5: { above: [0, 0, -1], below: [0, 0, -1] },
};
