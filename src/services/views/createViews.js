import { Platform } from 'react-native';

import { AndroidDatePicker } from './AndroidDatePicker';
import { HtmlView } from './HtmlView';
import { IosDatePicker } from './IosDatePicker';
import { TilelessMapView } from './TilelessMapView';
import { MapView } from './MapView';

export function createViews({ hasGoogleMapsApiKey }) {
  const isIos = Platform.OS === 'ios';
  // Google's map crashes the app when it mounts without a key. Apple's needs none.
  const hasMapTiles = isIos || hasGoogleMapsApiKey;

  return {
    hasMapTiles,
    MapView: hasMapTiles ? MapView : TilelessMapView,
    HtmlView,
    DatePicker: isIos ? IosDatePicker : AndroidDatePicker,
  };
}
