import { useWindowDimensions } from 'react-native';

import { LAYOUT } from '../design/spacing';

export function useIsWideWindow() {
  return useWindowDimensions().width >= LAYOUT.wideWindowWidth;
}
