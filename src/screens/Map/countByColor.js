import { selectPlaceTheme } from '../../store/selectors';

/** Sorted, so that the ring of a cluster does not depend on the order of its places. */
export function countByColor(collection, places) {
  const countByThemeColor = new Map();
  for (const place of places) {
    const { color } = selectPlaceTheme(collection, place);
    countByThemeColor.set(color, (countByThemeColor.get(color) ?? 0) + 1);
  }
  return [...countByThemeColor.keys()]
    .sort()
    .map((color) => ({ color, count: countByThemeColor.get(color) }));
}
