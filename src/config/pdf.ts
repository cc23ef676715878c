// Lengths in this module are in points.

/** The width of A4 and the height of US Letter, so that the page prints unscaled on both. */
export const PDF_PAGE = { width: 595, height: 792, margin: 54 };

export const PDF_STAFF_SPACE = 6.2;
export const PDF_FONT_SIZES = {
  title: 24,
  heading: 15,
  findingTitle: 12.5,
  body: 10.5,
  markNumber: 8,
};
export const PDF_LINE_HEIGHT_RATIO = 1.4;
export const PDF_SPACING = { paragraph: 7, system: 8, section: 20, indent: 22 };
export const PDF_NAME_LINE_WIDTH = 220;

/** The size of one staff space of an inline ♭, ♮ or ♯, as a share of the font size. */
export const PDF_INLINE_SIGN_SCALE = 0.36;
