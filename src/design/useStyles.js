import { DARK_COLORS, LIGHT_COLORS } from './colors';
import { useColors } from './useColors';

const STYLE_CACHES = new Map([
  [LIGHT_COLORS, new WeakMap()],
  [DARK_COLORS, new WeakMap()],
]);

function getStyles(createStyles, colors) {
  const cache = STYLE_CACHES.get(colors);
  if (!cache.has(createStyles)) cache.set(createStyles, createStyles(colors));
  return cache.get(createStyles);
}

/** Returns `createStyles(colors)`, computed once per color scheme for all instances. */
export function useStyles(createStyles) {
  return getStyles(createStyles, useColors());
}
