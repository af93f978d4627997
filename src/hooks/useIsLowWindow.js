import { useWindowDimensions } from 'react-native';

import { LAYOUT } from '../design/spacing';

/** True on a phone in landscape, where bars and illustrations give up their height. */
export function useIsLowWindow() {
  return useWindowDimensions().height < LAYOUT.lowWindowHeight;
}
