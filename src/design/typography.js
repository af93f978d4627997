/** Each weight is its own family: Android ignores `fontWeight` for fonts loaded at run time. */
export const FONTS = {
  regular: 'Geist_400Regular',
  medium: 'Geist_500Medium',
  semibold: 'Geist_600SemiBold',
  bold: 'Geist_700Bold',
  extraBold: 'Geist_800ExtraBold',
  mono: 'GeistMono_400Regular',
  monoMedium: 'GeistMono_500Medium',
};

function createVariant(fontFamily, fontSize, lineHeight, letterSpacing = 0) {
  return { fontFamily, fontSize, lineHeight, letterSpacing };
}

export const TYPOGRAPHY = {
  display: createVariant(FONTS.extraBold, 34, 40, -0.68),
  titleLarge: createVariant(FONTS.bold, 28, 36, -0.56),
  title: createVariant(FONTS.bold, 22, 28, -0.22),
  heading: createVariant(FONTS.bold, 19, 24, -0.19),
  subheading: createVariant(FONTS.bold, 16, 21, -0.08),
  input: createVariant(FONTS.regular, 18, 24),
  body: createVariant(FONTS.regular, 15, 22),
  caption: createVariant(FONTS.regular, 13, 19),
  button: createVariant(FONTS.semibold, 15, 20, 0.28),
  buttonSmall: createVariant(FONTS.semibold, 13, 18, 0.28),
  chip: createVariant(FONTS.medium, 13, 18),
  label: { ...createVariant(FONTS.mono, 11, 16, 1.5), textTransform: 'uppercase' },
  // For labels that the user typed, which are never uppercased.
  userLabel: createVariant(FONTS.mono, 12, 16, 0.3),
  tabLabel: { ...createVariant(FONTS.monoMedium, 11, 14, 0.8), textTransform: 'uppercase' },
};

/** The font scale limit of the tab bar, the navigation bar and `display`. All other text scales freely. */
export const CAPPED_FONT_SCALE = 1.3;
