import { Dimensions } from 'react-native';

import { CAPPED_FONT_SCALE, FONTS } from '../../src/design/typography';

/** react-native-web gives each font family a class of its own. */
function findFontSelector(fontFamily) {
  const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
  return rules.find((rule) => rule.style?.fontFamily === fontFamily).selectorText;
}

/**
 * Stands in for the system's text size setting, which react-native-web lacks. Chromium applies
 * `text-size-adjust` only while it emulates a mobile device.
 */
export function simulateFontScale(fontScale) {
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));

  // The texts with a `maxFontSizeMultiplier`: `display`, tab labels and navigation bar titles.
  const cappedSelectors = [
    findFontSelector(FONTS.extraBold),
    `[role='tab'] ${findFontSelector(FONTS.monoMedium)}`,
    `:has(> [aria-label='Back'], > [aria-label='Close']) + * > [role='heading']`,
  ];
  const cappedScale = Math.min(fontScale, CAPPED_FONT_SCALE);
  const style = document.createElement('style');
  style.textContent = `
    body { text-size-adjust: ${fontScale * 100}% }
    ${cappedSelectors.join()} { text-size-adjust: ${cappedScale * 100}% }
    svg, [style*='ionicons'], [data-testid='map'], #system-bars { text-size-adjust: 100% }`;
  document.head.append(style);
}
