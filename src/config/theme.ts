export const LIGHT_COLORS = {
  background: '#F6F2E9',
  surface: '#FFFDF8',
  surfaceVariant: '#EDE7DA',
  border: '#E0D9C9',
  text: '#1D1A16',
  textSecondary: '#6B6457',
  staffLine: '#948C7C',
  accent: '#24417E',
  accentContainer: '#E4E9F4',
  onAccent: '#FFFFFF',
  fault: '#B92B22',
  faultContainer: '#FAE5E1',
  caution: '#C27400',
  cautionText: '#875200',
  cautionContainer: '#FBEDCF',
  success: '#2A6B47',
  successContainer: '#E0EFE4',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Readonly<Record<ColorName, string>>;

export const DARK_COLORS: Colors = {
  background: '#131418',
  surface: '#1C1E24',
  surfaceVariant: '#2A2D36',
  border: '#33363F',
  text: '#F1EDE4',
  textSecondary: '#A6A399',
  staffLine: '#6F717A',
  accent: '#9DB8F2',
  accentContainer: '#232D45',
  onAccent: '#101A30',
  fault: '#FF8F85',
  faultContainer: '#41211F',
  caution: '#F2B13D',
  cautionText: '#F2B13D',
  cautionContainer: '#3A2E14',
  success: '#84D3A4',
  successContainer: '#193225',
};

/** Amber is too light for text, so a caution has a darker colour for it. */
export const SEVERITY_TEXT_COLORS = { fault: 'fault', caution: 'cautionText' } as const;

/** PostScript names, which are also the file names in assets/fonts. */
export const FONTS = {
  sans: 'Inter-Regular',
  sansMedium: 'Inter-Medium',
  sansSemiBold: 'Inter-SemiBold',
  serif: 'SourceSerif4-Regular',
  serifSemiBold: 'SourceSerif4-SemiBold',
} as const;

export type FontName = (typeof FONTS)[keyof typeof FONTS];

/** `fontFamily` alone selects the face: on Android, `fontWeight` falls back to the system font. */
export const TEXT_STYLES = {
  display: { fontFamily: FONTS.serifSemiBold, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: FONTS.serifSemiBold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: FONTS.serifSemiBold, fontSize: 17, lineHeight: 22 },
  prose: { fontFamily: FONTS.serif, fontSize: 17, lineHeight: 25 },
  body: { fontFamily: FONTS.sans, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.sansSemiBold, fontSize: 15, lineHeight: 20 },
  detail: { fontFamily: FONTS.sans, fontSize: 14, lineHeight: 20 },
  detailStrong: { fontFamily: FONTS.sansSemiBold, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONTS.sansMedium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.sans, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: FONTS.sans, fontSize: 12, lineHeight: 16 },
  tag: { fontFamily: FONTS.sansMedium, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: FONTS.sansSemiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} as const;

export const SPACING = { tiny: 4, small: 8, medium: 12, gutter: 16, large: 24, huge: 32 };
export const RADII = { card: 16, control: 12, inner: 9, sheet: 24, pill: 999 };
export const BORDER_WIDTH = 1;
export const SEGMENT_INSET = 3;
export const ICON_SIZES = { small: 14, medium: 18, large: 22, huge: 32 };
export const OPACITIES = {
  pressed: 0.6,
  disabled: 0.35,
  scrim: 0.35,
  previewNote: 0.6,
  relation: 0.3,
  highlight: 0.12,
  selection: 0.2,
  markFill: 0.7,
  track: 0.28,
};

export const TOUCH_TARGET_SIZE = 44;
export const LARGE_CONTROL_HEIGHT = 52;

/** Caps on the system text size: for text in fixed bars, and for titles that are already large. */
export const MAX_FONT_SCALES = { bar: 1.3, display: 1.5 };
