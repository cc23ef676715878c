// Lengths in this module are in points.

/** The widest that a column of text or a list becomes. */
export const MAX_CONTENT_WIDTH = 680;
export const MAX_DIALOG_WIDTH = 400;
export const MAX_SHEET_WIDTH = 520;

/** A window at least this large in both directions is laid out as a tablet. */
export const MIN_TABLET_SIZE = 600;
export const MIN_REGULAR_PHONE_WIDTH = 390;

/** Below this height a phone's findings collapse to one line. */
export const MIN_FULL_EDITOR_HEIGHT = 740;

export const FINDINGS_SHEET_HEIGHT_SHARE = 0.6;

export const SIDE_PANEL_WIDTHS = { landscape: 356, tablet: 380 };
export const TABLET_BOTTOM_PANEL_HEIGHT = 270;

export const STAFF_SPACES = {
  editor: 14,
  minimumEditor: 9,
  example: 8.5,
  solution: 8,
  wideReading: 10.5,
  listGlyph: 5.6,
  valueButton: 8,
  accidentalButton: 9.5,
};

export const OVERVIEW_STRIP_HEIGHT = 44;
export const THUMBNAIL_SIZE = { width: 84, height: 68 };
export const CANTUS_CHART_SIZE = { width: 92, height: 40 };
export const CONTOUR_CHART = { padding: 7, strokeWidth: 1.6, markerRadius: 2.8 };
export const HEADER_HEIGHT = 48;
export const ROW_LEADING_WIDTH = 40;
export const TEMPO_LABEL_WIDTH = 68;
export const COURSE_LABEL_WIDTH = 42;

/** The least width of a group of toolbar buttons. Groups share a row where several fit. */
export const TOOLBAR_GROUP_WIDTH = 310;

export const MIN_SEARCHABLE_EXERCISE_COUNT = 8;
export const LIST_RENDERING = { initialRowCount: 7, batchRowCount: 4, windowScreenCount: 7 };
export const CLOCK_INTERVAL_MS = 30_000;
export const FREQUENT_RULE_COUNT = 4;
export const MAX_UNFOLDED_CAUTION_COUNT = 4;
export const TRANSITION_DURATION_MS = 220;
