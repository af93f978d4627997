import {
  DARK_COLORS,
  getOnThemeColor,
  getThemeGradient,
  LIGHT_COLORS,
} from '../../src/design/colors';
import { getContrastRatio } from '../../src/design/colorUtils';
import { THEME_COLORS } from '../../src/domain/themeAppearance';

const SURFACES = ['background', 'surface', 'surfaceRaised'];
const TEXT_TOKENS = [
  'text',
  'textSecondary',
  'textMuted',
  'accentText',
  'highlightText',
  'danger',
  'success',
  'warning',
];

function pairWithSurfaces(tokens) {
  return tokens.flatMap((token) => SURFACES.map((surface) => [token, surface]));
}

const TEXT_PAIRS = [
  ...pairWithSurfaces(TEXT_TOKENS),
  ['background', 'text'],
  ['onAccent', 'accent'],
  ['onDanger', 'danger'],
  ['onImage', 'viewerBackground'],
  ['accentText', 'accentSubtle'],
  ['textSecondary', 'accentSubtle'],
  ['danger', 'dangerSubtle'],
  ['success', 'successSubtle'],
  ['warning', 'warningSubtle'],
  // The action of a Banner.
  ['accentText', 'dangerSubtle'],
  ['accentText', 'successSubtle'],
  ['accentText', 'warningSubtle'],
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s color scheme', (_, colors) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(pairWithSurfaces(['accentIcon', 'borderStrong']))(
    '%s on %s has a contrast of at least 3',
    (foreground, background) => {
      expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(3);
    },
  );
});

test('both color schemes define the same tokens', () => {
  expect(Object.keys(DARK_COLORS).sort()).toEqual(Object.keys(LIGHT_COLORS).sort());
});

test.each(THEME_COLORS)(
  'the icon on the $label swatch has a contrast of at least 4.5',
  ({ value }) => {
    expect(getContrastRatio(getOnThemeColor(value), value)).toBeGreaterThanOrEqual(4.5);
  },
);

test('the icon on a dark imported color is white', () => {
  expect(getOnThemeColor('#102040')).toBe('#FFFFFF');
});

test('the placeholder gradient runs from nearly black to the theme color', () => {
  expect(getThemeGradient('#E8743A')).toEqual(['#3A2722', '#7E452C', '#E8743A']);
});
