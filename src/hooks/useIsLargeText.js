import { useWindowDimensions } from 'react-native';

import { CAPPED_FONT_SCALE } from '../design/typography';

/** True when the system's text size is too large for a text and a button to share a row. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale > CAPPED_FONT_SCALE;
}
