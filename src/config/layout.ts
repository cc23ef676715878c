// Lengths in this module are in points.

/** The widest that a column of text or a list becomes. */
export const MAX_CONTENT_WIDTH = 680;
export const MAX_DIALOG_WIDTH = 400;
export const MAX_SHEET_WIDTH = 520;

/** A window at least this large in both directions is laid out as a tablet. */
export const MIN_TABLET_SIZE = 600;

/** Below this height, divided by the text scale, a phone's findings collapse to one line. */
export const MIN_FULL_EDITOR_HEIGHT = 740;

/** From this width the editor's toolbar is one row. */
export const MIN_SINGLE_ROW_TOOLBAR_WIDTH = 1000;

export const SIDE_PANEL_WIDTHS = { landscape: 340, tablet: 380 };
export const TABLET_BOTTOM_PANEL_HEIGHT = 270;

export const STAFF_SPACES = {
  editor: 14,
  minimumEditor: 9,
  example: 8.5,
  solution: 8,
  wideReading: 10.5,
};

export const OVERVIEW_STRIP_HEIGHT = 44;
export const THUMBNAIL_SIZE = { width: 84, height: 68 };
export const HEADER_HEIGHT = 52;

export const MIN_SEARCHABLE_EXERCISE_COUNT = 8;
export const FREQUENT_RULE_COUNT = 4;
export const TRANSITION_DURATION_MS = 220;
