// Lengths in this module are in staff spaces.

/**
 * By species: `lead` runs from the barline to the centre of the downbeat, and each of `advances`
 * from one tick to the next, the last one to the closing barline.
 */
export const BAR_SPACINGS = {
  1: { lead: 2.9, advances: [0.34, 0.34, 0.34, 0.34, 0.34, 0.34, 0.33, 0.33] },
  2: { lead: 2.4, advances: [0.825, 0.825, 0.825, 0.825, 0.5, 0.5, 0.5, 0.5] },
  3: { lead: 2.4, advances: [1.575, 1.575, 1.575, 1.575, 1.575, 1.575, 0.9, 0.9] },
  4: { lead: 2.4, advances: [0.825, 0.825, 0.825, 0.825, 0.5, 0.5, 0.5, 0.5] },
  5: { lead: 2.4, advances: [1.575, 1.575, 1.9, 1.9, 1.575, 1.575, 1.9, 1.7] },
};

/** By species: scales `BAR_SPACINGS` in a score that is read and not touched. */
export const READING_DENSITIES = { 1: 0.85, 2: 0.85, 3: 0.72, 4: 0.88, 5: 0.66 };

/** A lone system is stretched by at most this factor, so a short example does not sprawl. */
export const MAX_SINGLE_SYSTEM_STRETCH = 2.6;

export const CLEF_X = 0.8;
export const CLEF_AREA_WIDTH = 3.9;
export const TIME_SIGNATURE_X = 0.3;
export const TIME_SIGNATURE_WIDTH = 2.1;
export const FINAL_BARLINE_WIDTH = 0.8;

/** Lighter than Bravura's barline, which looks heavy at the editor's large staff size. */
export const INNER_BARLINE_THICKNESS = 0.1;

export const STEM_LENGTH = 3.5;
export const MIN_BEAMED_STEM_LENGTH = 3;
export const MAX_BEAM_RISE = 0.5;

export const NOTE_GAP = 0.35;
export const ACCIDENTAL_GAP = 0.22;

/** From the edge of a notehead to the ring of a fault or caution mark. */
export const MARK_PADDING = 0.42;
export const MARK_STROKE_WIDTH = 0.1;
export const CAUTION_DASH = [0.28, 0.22];

export const FIGURE_RING_RADIUS = 0.7;
export const FIGURE_RING_STROKE_WIDTH = 0.07;
export const FIGURE_ROW_HEIGHT = 1.5;
export const BAR_NUMBER_ROW_HEIGHT = 1.1;
export const BAR_NUMBER_CENTER = { x: 0.65, y: 0.8 };

export const TIE = {
  insetX: 0.5,
  insetY: 0.62,
  minHeight: 0.35,
  maxHeight: 0.75,
  heightPerLength: 0.16,
};

/** Room kept beyond the centre of the outermost note, and around a staff of notes with stems. */
export const NOTE_CLEARANCE = { editing: 0.8, reading: 1.8, cantus: 0.9 };
export const STEM_CLEARANCE = 3.9;
export const STAFF_CLEARANCE = 2.6;
export const SYSTEM_MARGIN = 0.5;

/** Half the width and height of the area in which a touch hits a notehead. */
export const NOTEHEAD_HIT_RADIUS = { x: 0.95, y: 0.75 };
