import { useEffect, useState } from 'react';
import { Platform, View } from 'react-native';
import { Marker } from 'react-native-maps';

const BOTTOM_CENTER = { x: 0.5, y: 1 };
// Android copies the view into a bitmap. Icon glyphs are drawn a few frames after the layout.
const REDRAW_DURATION_MS = 500;

/** One entry of MapView's `markers`. It draws `marker.element` once; remount it to redraw. */
export function NativeMarker({ marker, onTouchStart, onPress, onDragEnd }) {
  const { id, latitude, longitude, anchor = BOTTOM_CENTER } = marker;
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [tracksViewChanges, setTracksViewChanges] = useState(Platform.OS === 'android');

  useEffect(() => {
    if (!tracksViewChanges) return undefined;
    const timer = setTimeout(() => setTracksViewChanges(false), REDRAW_DURATION_MS);
    return () => clearTimeout(timer);
  }, [tracksViewChanges]);

  // Apple Maps ignores `anchor` and centres the view on the coordinate.
  const centerOffset = { x: (0.5 - anchor.x) * size.width, y: (0.5 - anchor.y) * size.height };

  return (
    <Marker
      coordinate={{ latitude, longitude }}
      anchor={anchor}
      centerOffset={centerOffset}
      draggable={marker.draggable}
      zIndex={marker.zIndex}
      tracksViewChanges={tracksViewChanges}
      onPress={() => onPress(id)}
      onDragEnd={({ nativeEvent }) => onDragEnd?.(id, nativeEvent.coordinate)}
    >
      <View
        collapsable={false}
        accessible
        accessibilityRole="button"
        accessibilityLabel={marker.accessibilityLabel}
        onAccessibilityTap={() => onPress(id)}
        onTouchStart={onTouchStart}
        onLayout={Platform.select({ ios: ({ nativeEvent }) => setSize(nativeEvent.layout) })}
      >
        {marker.element}
      </View>
    </Marker>
  );
}
