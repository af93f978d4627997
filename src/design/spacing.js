export const SPACING = {
  xxs: 4,
  xs: 6,
  sm: 8,
  md: 12,
  lg: 14,
  xl: 18,
  xxl: 22,
  xxxl: 28,
  huge: 32,
};

export const RADII = { small: 6, medium: 10, large: 16, sheet: 22, full: 999 };

export const LAYOUT = {
  gutter: 22,
  floatingGutter: 16,
  minTargetSize: 44,
  navigationBarHeight: 60,
  heroTitleOverlap: 56,
  wideWindowWidth: 700,
  lowWindowHeight: 500,
  contentMaxWidth: 640,
  threeColumnWindowWidth: 1050,
  gridMaxWidth: 1100,
  dialogWidth: 480,
};
