/** `name` is an Ionicons glyph without its "-outline" suffix, and is what a theme stores. */
export const THEME_ICONS = [
  { name: 'location', label: 'Pin' },
  { name: 'cafe', label: 'Coffee' },
  { name: 'restaurant', label: 'Restaurant' },
  { name: 'pizza', label: 'Pizza' },
  { name: 'ice-cream', label: 'Ice cream' },
  { name: 'wine', label: 'Wine' },
  { name: 'beer', label: 'Beer' },
  { name: 'bed', label: 'Hotel' },
  { name: 'airplane', label: 'Plane' },
  { name: 'trail-sign', label: 'Trail' },
  { name: 'leaf', label: 'Nature' },
  { name: 'water', label: 'Water' },
  { name: 'sunny', label: 'Sun' },
  { name: 'bonfire', label: 'Camping' },
  { name: 'bicycle', label: 'Bicycle' },
  { name: 'book', label: 'Book' },
  { name: 'color-palette', label: 'Art' },
  { name: 'musical-notes', label: 'Music' },
  { name: 'camera', label: 'Camera' },
  { name: 'business', label: 'Buildings' },
  { name: 'bag-handle', label: 'Shopping' },
  { name: 'paw', label: 'Pets' },
  { name: 'heart', label: 'Heart' },
  { name: 'star', label: 'Star' },
];

export const THEME_COLORS = [
  { value: '#E8743A', label: 'Orange' },
  { value: '#D9788A', label: 'Pink' },
  { value: '#C9A24B', label: 'Yellow' },
  { value: '#8FB07A', label: 'Green' },
  { value: '#6FB5A0', label: 'Teal' },
  { value: '#6FAFC9', label: 'Blue' },
  { value: '#8F9BE0', label: 'Indigo' },
  { value: '#B48FD0', label: 'Purple' },
  { value: '#D9A777', label: 'Tan' },
  { value: '#A9A49B', label: 'Grey' },
];

export const DEFAULT_THEME_ICON = THEME_ICONS[0].name;

/** Files and newer app versions can carry icons that this version does not offer. */
export function resolveThemeIcon(icon) {
  return THEME_ICONS.some(({ name }) => name === icon) ? icon : DEFAULT_THEME_ICON;
}

/** Cycles through the swatches, so that consecutive new themes differ on the map. */
export function suggestThemeColor(themeCount) {
  return THEME_COLORS[themeCount % THEME_COLORS.length].value;
}
