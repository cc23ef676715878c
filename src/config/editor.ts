export const VALIDATION_DELAY_MS = 150;

/** From an edit to its save. Further edits do not restart the delay. */
export const AUTOSAVE_DELAY_MS = 400;

export const SEARCH_PROGRESS_DELAY_MS = 200;
export const NOTICE_DURATION_MS = 3500;
export const LONG_PRESS_DURATION_MS = 500;

/** Points that a touch moves before it becomes a pitch drag or a sideways scroll. */
export const DRAG_ACTIVATION_DISTANCE = 6;
export const SCROLL_ACTIVATION_DISTANCE = 10;

/** Points kept between a revealed slot and the edge of the visible score. */
export const REVEAL_MARGIN = 28;
/** The share of the spare width that lies before a revealed slot, showing what leads up to it. */
export const REVEAL_LEADING_SHARE = 0.56;
export const SCROLL_EVENT_INTERVAL_MS = 16;

/** In staff spaces. */
export const CURSOR_SIZE = { width: 2.3, height: 5.6 };
export const SELECTION_PADDING = 0.36;
export const STAFF_LABEL_OFFSETS = { above: -4.1, below: 3.3 };
export const RELATION_THICKNESS = 0.38;
export const PREVIEW_NOTE_HALF_WIDTH = 2.6;

/** In points. `rise` lifts the label clear of a fingertip. */
export const PREVIEW_LABEL = { width: 190, rise: 76 };

/** In points: the width of the element that stands for a slot in a screen reader. */
export const SLOT_ELEMENT_WIDTH = 24;

export const COMMAND_KEYS = {
  '-': 'flat',
  '=': 'sharp',
  '0': 'natural',
  Backspace: 'delete',
} as const;
export const DURATION_KEYS = { '1': 'whole', '2': 'half', '4': 'quarter', '8': 'eighth' } as const;
