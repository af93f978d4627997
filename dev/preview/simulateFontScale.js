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

  // As on a phone, `display` text and tab labels have a limit, and icons and drawings do not scale.
  const cappedScale = Math.min(fontScale, CAPPED_FONT_SCALE);
  const style = document.createElement('style');
  style.textContent = `
    body { text-size-adjust: ${fontScale * 100}% }
    ${findFontSelector(FONTS.extraBold)}, [role='tab'] ${findFontSelector(FONTS.monoMedium)} {
      text-size-adjust: ${cappedScale * 100}%
    }
    svg, [style*='ionicons'], #system-bars { text-size-adjust: 100% }`;
  document.head.append(style);
}
