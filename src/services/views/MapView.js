import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import NativeMapView from 'react-native-maps';

import { NativeMarker } from './NativeMarker';
import { takeMapSnapshot } from './takeMapSnapshot';

const ANIMATION_DURATION_MS = 350;
// A marker press also reaches the map: at once, and on iOS again after the double-tap interval.
const MARKER_PRESS_ECHO_MS = 500;
// On iOS, holding a marker to drag it is also a long press on the map, half a second later.
const MARKER_HOLD_ECHO_MS = 1000;

const getMarkerKey = ({ id, appearanceKey }) => `${id}:${appearanceKey}`;

// Android cannot move a mounted marker to another index: it stays on the map after its removal.
function sortByKey(markers) {
  return [...markers].sort((first, second) =>
    getMarkerKey(first) < getMarkerKey(second) ? -1 : 1,
  );
}

// MapKit raises an exception for a larger span, and Google's bounds wrap around at 360 degrees.
function clampRegion(region) {
  return {
    ...region,
    latitudeDelta: Math.min(region.latitudeDelta, 170),
    longitudeDelta: Math.min(region.longitudeDelta, 359),
  };
}

/**
 * The platform's map. Each of `markers` is `{ id, latitude, longitude, element, anchor,
 * appearanceKey, draggable, zIndex, accessibilityLabel }` and is redrawn when its `appearanceKey`
 * changes. The ref has `animateToRegion(region)` and `takeSnapshot({ region, width, height })`.
 */
export function MapView({
  ref,
  initialRegion,
  interactive = true,
  showsUserLocation = false,
  padding,
  markers = [],
  style,
  accessibilityLabel,
  onMarkerPress,
  onMarkerDragEnd,
  onPress,
  onLongPress,
  onRegionChangeComplete,
}) {
  const mapRef = useRef(null);
  const pendingRegionRef = useRef(null);
  const markerPressTimeRef = useRef(-Infinity);
  const markerTouchTimeRef = useRef(-Infinity);
  const [isReady, setIsReady] = useState(false);

  function animateToRegion(region) {
    mapRef.current.animateToRegion(clampRegion(region), ANIMATION_DURATION_MS);
  }

  useImperativeHandle(ref, () => ({
    // The native map drops camera moves until it is ready.
    animateToRegion(region) {
      if (isReady) animateToRegion(region);
      else pendingRegionRef.current = region;
    },
    takeSnapshot: (options) => takeMapSnapshot(mapRef.current, options),
  }));

  function handleMapReady() {
    setIsReady(true);
    if (pendingRegionRef.current) animateToRegion(pendingRegionRef.current);
    pendingRegionRef.current = null;
  }

  function handleMarkerPress(id) {
    markerPressTimeRef.current = performance.now();
    onMarkerPress?.(id);
  }

  function handlePress() {
    if (performance.now() - markerPressTimeRef.current > MARKER_PRESS_ECHO_MS) onPress?.();
  }

  function handleMarkerTouch() {
    markerTouchTimeRef.current = performance.now();
  }

  function handleLongPress({ nativeEvent }) {
    if (performance.now() - markerTouchTimeRef.current > MARKER_HOLD_ECHO_MS) {
      onLongPress?.(nativeEvent.coordinate);
    }
  }

  const isStatic = !interactive && !onPress && !markers.some((marker) => marker.draggable);

  return (
    <View
      style={style}
      pointerEvents={isStatic ? 'none' : 'auto'}
      accessible={isStatic}
      accessibilityRole={isStatic ? 'image' : undefined}
      accessibilityLabel={accessibilityLabel}
    >
      <NativeMapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={initialRegion && clampRegion(initialRegion)}
        mapPadding={padding}
        scrollEnabled={interactive}
        zoomEnabled={interactive}
        rotateEnabled={false}
        pitchEnabled={false}
        showsUserLocation={showsUserLocation}
        showsMyLocationButton={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={handleMapReady}
        onPress={handlePress}
        onLongPress={handleLongPress}
        onRegionChangeComplete={(region) => onRegionChangeComplete?.(region)}
      >
        {sortByKey(markers).map((marker) => (
          <NativeMarker
            key={getMarkerKey(marker)}
            marker={marker}
            onTouchStart={handleMarkerTouch}
            onPress={handleMarkerPress}
            onDragEnd={onMarkerDragEnd}
          />
        ))}
      </NativeMapView>
    </View>
  );
}
