import { useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS } from './colors';

/** Returns the color tokens of the system's color scheme. */
export function useColors() {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}
