import Color from 'color';

/** Returns `color` with the opacity `alpha`, from 0 to 1. */
export function withAlpha(color, alpha) {
  return Color(color).alpha(alpha).rgb().string();
}

/** Returns `baseColor` with the share `weight`, from 0 to 1, of `color` mixed in. */
export function mixColors(baseColor, color, weight) {
  return Color(baseColor).mix(Color(color), weight).hex();
}

/** Returns the WCAG 2 contrast ratio, from 1 to 21. */
export function getContrastRatio(firstColor, secondColor) {
  return Color(firstColor).contrast(Color(secondColor));
}
