import { useImperativeHandle } from 'react';
import { View } from 'react-native';

const MAP_HANDLE = { animateToRegion: () => {}, takeSnapshot: async () => null };

/** Replaces MapView where no map can be mounted. It draws only `fallback`. */
export function TilelessMapView({ ref, style, fallback }) {
  useImperativeHandle(ref, () => MAP_HANDLE, []);
  return <View style={style}>{fallback}</View>;
}
