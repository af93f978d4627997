import { StyleSheet } from 'react-native';

import { formatCoordinates } from '../../domain/geo';
import { getRegionAround } from '../../domain/regions';
import { useServices } from '../../store/AppContext';
import { Card } from '../primitives/Card';
import { MapFallback } from './MapFallback';
import { MAP_MARKER_ANCHOR, MapMarker } from './MapMarker';

/** A still map around `position` with one marker. `ref` is the MapView's, for snapshots. */
export function MapPreview({ ref, position, theme, label = 'Map' }) {
  const { MapView } = useServices().views;
  const { latitude, longitude } = position;
  const markerElement = <MapMarker theme={theme} />;
  const marker = {
    id: 'preview',
    latitude,
    longitude,
    element: markerElement,
    anchor: MAP_MARKER_ANCHOR,
    appearanceKey: `${theme.icon}:${theme.color}`,
    accessibilityLabel: 'Pin',
  };

  return (
    <Card isPadded={false} style={styles.frame}>
      <MapView
        // The map reads its region only on mount.
        key={`${latitude},${longitude}`}
        ref={ref}
        interactive={false}
        accessibilityLabel={label}
        initialRegion={getRegionAround(position)}
        markers={[marker]}
        fallback={<MapFallback caption={formatCoordinates(position)}>{markerElement}</MapFallback>}
        style={styles.map}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 16 / 10 },
  map: { flex: 1 },
});
