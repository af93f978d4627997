import { getContrastRatio, mixColors, withAlpha } from './colorUtils';

const NAVY = '#14161D';
const CREAM = '#F4EFE6';
const ORANGE = '#E8743A';
const BLACK = '#000000';
const WHITE = '#FFFFFF';

const COMMON_COLORS = {
  accent: ORANGE,
  onAccent: NAVY,
  textSelection: withAlpha(ORANGE, 0.35),
  imageOverlay: withAlpha(NAVY, 0.72),
  imageScrim: NAVY,
  onImage: CREAM,
  backdrop: withAlpha(BLACK, 0.6),
  markerBorder: NAVY,
  viewerBackground: '#0B0C11',
  viewerControl: withAlpha(WHITE, 0.1),
  viewerControlBorder: withAlpha(WHITE, 0.18),
  transparent: 'transparent',
};

/** `accent` is only a fill. Use `accentText` for text and `accentIcon` for glyphs and borders. */
export const LIGHT_COLORS = {
  ...COMMON_COLORS,
  background: CREAM,
  surface: '#E8DFD0',
  surfaceRaised: '#FBF8F2',
  text: NAVY,
  textSecondary: '#4A4A4D',
  textMuted: '#5E5D5E',
  accentText: '#9F4318',
  accentIcon: '#C4551C',
  highlightText: '#9F4318',
  danger: '#A23548',
  onDanger: '#FFF8F1',
  success: '#43632F',
  warning: '#75590F',
  borderStrong: '#7F7C78',
  border: withAlpha(NAVY, 0.14),
  divider: withAlpha(NAVY, 0.08),
  accentSubtle: '#EADACD',
  dangerSubtle: '#EAD9D3',
  successSubtle: '#DFDED0',
  warningSubtle: '#E5DDCC',
};

export const DARK_COLORS = {
  ...COMMON_COLORS,
  background: NAVY,
  surface: '#1B1E27',
  surfaceRaised: '#262A35',
  text: CREAM,
  textSecondary: '#B5B2AE',
  textMuted: '#9A9895',
  accentText: ORANGE,
  accentIcon: ORANGE,
  highlightText: '#F4B68E',
  danger: '#E07F8C',
  onDanger: NAVY,
  success: '#8FB07A',
  warning: '#C9A24B',
  borderStrong: '#74757A',
  border: withAlpha(CREAM, 0.14),
  divider: withAlpha(CREAM, 0.08),
  accentSubtle: '#2D2120',
  dangerSubtle: '#2C232A',
  successSubtle: '#232828',
  warningSubtle: '#2A2723',
};

/** Values for the `boxShadow` style. Only what floats over other content has a shadow. */
export const SHADOWS = {
  floating: `0 6px 12px ${withAlpha(BLACK, 0.25)}`,
  small: `0 1px 3px ${withAlpha(BLACK, 0.35)}`,
};

/** Returns a glyph color that is legible on `themeColor`, which a file can set to any value. */
export function getOnThemeColor(themeColor) {
  return getContrastRatio(themeColor, NAVY) >= getContrastRatio(themeColor, WHITE) ? NAVY : WHITE;
}

/** Returns the three stops of the gradient that replaces a missing photo. */
export function getThemeGradient(themeColor) {
  return [mixColors(NAVY, themeColor, 0.18), mixColors(NAVY, themeColor, 0.5), themeColor];
}
