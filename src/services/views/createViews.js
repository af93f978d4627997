import { Platform } from 'react-native';

import { AndroidDatePicker } from './AndroidDatePicker';
import { AppleSignInButton } from './AppleSignInButton';
import { HtmlView } from './HtmlView';
import { IosDatePicker } from './IosDatePicker';
import { MapView } from './MapView';
import { PlainSignInButton } from './PlainSignInButton';
import { TilelessMapView } from './TilelessMapView';

export function createViews({ hasGoogleMapsApiKey }) {
  const isIos = Platform.OS === 'ios';
  // Google's map crashes the app when it mounts without a key. Apple's needs none.
  const hasMapTiles = isIos || hasGoogleMapsApiKey;

  return {
    hasMapTiles,
    MapView: hasMapTiles ? MapView : TilelessMapView,
    HtmlView,
    DatePicker: isIos ? IosDatePicker : AndroidDatePicker,
    SignInButton: isIos ? AppleSignInButton : PlainSignInButton,
  };
}
