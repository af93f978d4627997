import { Platform } from 'react-native';

/**
 * Whether a modal screen is a sheet that starts below the status bar. An iPad's sheet would float
 * above the window's lower edge, from which FormFooter follows the keyboard, so it gets none.
 */
export function isModalSheet() {
  return Platform.OS === 'ios' && !Platform.isPad;
}

/** Before iOS 26, the status bar above a sheet has a black background in both color schemes. */
export function isStatusBarBlackAboveSheet() {
  return isModalSheet() && Number.parseInt(Platform.Version, 10) < 26;
}
